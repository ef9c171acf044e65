import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/createFormatter';

/** One term of a sum. `amount` is in the stored imperial unit of its working. */
export interface WorkingLine {
  label: string;
  formula?: string;
  amount: number;
}

export interface WorkingSection {
  title?: string;
  lines: WorkingLine[];
}

/** A figure that follows from the total or describes it, and is no term of the sum. */
export interface RelatedFigure {
  label: string;
  formula: string;
  text: string;
}

export type WorkingUnit =
  'count' | 'volume' | 'orderedVolume' | 'planLength' | 'linearLength' | 'area' | 'tons';

/** How a quantity is calculated. `total` is the takeoff's figure, and the lines add up to it. */
export interface Working {
  title: string;
  unit: WorkingUnit;
  total: number;
  totalLabel?: string;
  sections: WorkingSection[];
  relatedFigures?: RelatedFigure[];
  note?: string;
}

export interface WorkingContext {
  t: TFunction;
  formatter: Formatter;
}

/** A row of Results: the title and total of `working`, with `detail` under the title. */
export interface Figure {
  working: Working;
  detail?: string;
}
