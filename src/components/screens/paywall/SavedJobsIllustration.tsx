import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SAMPLE_ELEMENTS } from '../../../utils/drawing/sampleElements';
import { getEdgeTargetId } from '../../../utils/drawing/targetIds';
import { DrawingCanvas } from '../../drawing/DrawingCanvas';
import { ElementThumbnail } from '../../drawing/ElementThumbnail';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { drawSamplePlan, PlanSheet, TitleStrip } from './illustrationParts';

const HIGHLIGHTED_TARGET_IDS = [getEdgeTargetId(0)];

function BackSheet({ type, side }: { type: 'slab' | 'steps'; side: -1 | 1 }): ReactElement {
  const { t } = useTranslation();
  const transform = [{ translateX: side * 122 }, { rotate: `${side * 9}deg` }];
  return (
    <PlanSheet style={{ position: 'absolute', opacity: 0.7, transform }}>
      <ElementThumbnail element={SAMPLE_ELEMENTS[type]} size={104} />
      <TitleStrip style={{ justifyContent: side < 0 ? 'flex-start' : 'flex-end' }}>
        <Text variant="captionStrong" color="canvasLine" allowFontScaling={false}>
          {t(`paywall.sampleJobs.${type}`)}
        </Text>
      </TitleStrip>
    </PlanSheet>
  );
}

/** Three saved jobs as a fan of plan sheets. */
export function SavedJobsIllustration(): ReactElement {
  const { t } = useTranslation();
  const jobName = t('paywall.sampleJobs.foundation');
  return (
    <Row justify="center" style={{ alignSelf: 'stretch' }}>
      <BackSheet type="slab" side={-1} />
      <BackSheet type="steps" side={1} />
      <PlanSheet style={{ width: 204 }}>
        <DrawingCanvas
          height={152}
          accessibilityLabel={jobName}
          createDrawing={drawSamplePlan}
          highlightedTargetIds={HIGHLIGHTED_TARGET_IDS}
        />
        <TitleStrip>
          <Text variant="captionStrong" color="canvasLine" allowFontScaling={false}>
            {jobName}
          </Text>
          <Icon glyph={CloudCheck} color="rebar" size={18} />
        </TitleStrip>
      </PlanSheet>
    </Row>
  );
}
