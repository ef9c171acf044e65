import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import FileOutput from 'lucide-react-native/icons/file-output';
import Mic from 'lucide-react-native/icons/mic';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ComponentType } from 'react';
import type { PaidFeature } from '../../navigation/routes';
import type { IconGlyph } from '../../ui/Icon';
import { BudgetIllustration } from './BudgetIllustration';
import { DescribeJobIllustration } from './DescribeJobIllustration';
import { ExportsIllustration } from './ExportsIllustration';
import { ForecastIllustration } from './ForecastIllustration';
import { PlanSheetsIllustration } from './PlanSheetsIllustration';
import { SavedJobsIllustration } from './SavedJobsIllustration';
import { SketchPadIllustration } from './SketchPadIllustration';

interface PaidFeatureEntry {
  icon: IconGlyph;
  /** Heads the paywall that this feature opens. */
  Illustration: ComponentType;
}

/** In display order. A feature's text is under `paywall.features.<feature>`. */
export const PAID_FEATURES: Record<PaidFeature, PaidFeatureEntry> = {
  savedJobs: { icon: CloudCheck, Illustration: SavedJobsIllustration },
  planSheets: { icon: DraftingCompass, Illustration: PlanSheetsIllustration },
  exports: { icon: FileOutput, Illustration: ExportsIllustration },
  budget: { icon: Receipt, Illustration: BudgetIllustration },
  forecast: { icon: CloudSun, Illustration: ForecastIllustration },
  sketchPad: { icon: PencilLine, Illustration: SketchPadIllustration },
  describeJob: { icon: Mic, Illustration: DescribeJobIllustration },
};

export function listPaidFeatures(firstFeature: PaidFeature): PaidFeature[] {
  const features = Object.keys(PAID_FEATURES) as PaidFeature[];
  return [firstFeature, ...features.filter((feature) => feature !== firstFeature)];
}
