import type { Job, JobElement } from '../../api/generated/types.gen';
import type { Drawing, DrawingContext } from '../drawing';
import type { SectionCut } from './plan/callouts';
import { drawFoundationSheetPlan } from './plan/drawFoundationSheetPlan';
import { drawPierSheetPlan } from './plan/drawPierSheetPlan';
import { drawSlabSheetPlan } from './plan/drawSlabSheetPlan';
import { drawStepsSheetPlan } from './plan/drawStepsSheetPlan';
import { createViewContext } from './scales';
import { createSheetLayout } from './sheetLayout';
import type { SheetContext } from './sheetOptions';
import { splitViewPanel } from './views';

/** The plan of a valid element, fitted to `context.viewport`, with a mark for each of `cuts`. */
export function drawPlanView(
  element: JobElement,
  job: Job,
  cuts: readonly SectionCut[],
  context: DrawingContext,
): Drawing {
  switch (element.type) {
    case 'slab':
      return drawSlabSheetPlan(element.params, job, cuts, context);
    case 'foundation':
      return drawFoundationSheetPlan(element.params, job, cuts, context);
    case 'steps':
      return drawStepsSheetPlan(element.params, cuts, context);
    case 'pier':
      return drawPierSheetPlan(element.params, cuts, context);
  }
}

/**
 * The plan in model feet, annotated as on an 11 × 17 sheet, without section marks. A label is
 * `fontSizePt / frame.pointsPerFoot` feet high, and `frame.bounds` encloses every entity.
 */
export function drawElementPlan(element: JobElement, job: Job, context: SheetContext): Drawing {
  const layout = createSheetLayout('tabloid', true);
  const [panel] = splitViewPanel(layout.plan, layout);
  return drawPlanView(element, job, [], createViewContext(panel, layout.annotationScale, context));
}
