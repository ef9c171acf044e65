import type { Drawing, DrawingContext } from '../../../utils/drawing/drawing';
import { drawOutlinePreview } from '../../../utils/drawing/drawOutlinePreview';
import { drawFoundationPlan } from '../../../utils/drawing/foundation/drawFoundationPlan';
import { drawPierSection } from '../../../utils/drawing/pier/drawPierSection';
import { drawSlabPlan } from '../../../utils/drawing/slab/drawSlabPlan';
import { drawFlightSection } from '../../../utils/drawing/steps/drawFlightSection';
import type { DraftOf, ElementDraft } from '../../../utils/job/forms/elementDraft';
import { readFoundationDraft } from '../../../utils/job/forms/foundation/readFoundationDraft';
import { readPierDraft } from '../../../utils/job/forms/pier/readPierDraft';
import { readSlabDraft } from '../../../utils/job/forms/slab/readSlabDraft';
import { readStepsDraft } from '../../../utils/job/forms/steps/readStepsDraft';
import { listPlanTargets } from '../foundationEditor/planTargets';
import { listSlabTargets, listUnknownTargetIds } from '../slabEditor/slabTargets';

function drawSlab(draft: DraftOf<'slab'>, context: DrawingContext): Drawing {
  const reading = readSlabDraft(draft);
  const { params, element, fields } = reading;
  if (element) return drawSlabPlan(params, context);
  const targets = listSlabTargets(draft.form, params, Object.keys(fields));
  const unknownTargetIds = listUnknownTargetIds(targets, reading);
  return drawOutlinePreview(
    { ...params, isClosed: true, isInvalid: false, unknownTargetIds },
    context,
  );
}

function drawFoundation(draft: DraftOf<'foundation'>, context: DrawingContext): Drawing {
  const { params, errors } = readFoundationDraft(draft);
  const unknownTargetIds = listPlanTargets(draft.form.layout.shape, params)
    .filter(({ paths }) => paths.some((path) => path in errors))
    .map(({ targetId }) => targetId);
  return drawFoundationPlan(params, context, { unknownTargetIds, isInvalid: false });
}

/** Draws a draft with a question mark for each unknown size. Steps show their first flight. */
export function drawDraft(draft: ElementDraft, context: DrawingContext): Drawing {
  switch (draft.type) {
    case 'slab':
      return drawSlab(draft, context);
    case 'foundation':
      return drawFoundation(draft, context);
    case 'steps': {
      const [flight] = readStepsDraft(draft).params.flights;
      if (!flight) throw new Error(`Draft ${draft.id} has no flights.`);
      return drawFlightSection(flight, context);
    }
    case 'pier':
      return drawPierSection(readPierDraft(draft).params, context);
  }
}
