import type { Job, JobElement } from '../../api/generated/types.gen';
import type { Drawing, Layer, TextEntity } from '../../drawing/drawing';
import { drawElementPlan } from '../../drawing/sheet/drawElementPlan';
import type { ExportContext } from '../exportContext';
import { getDrawingBounds } from './getDrawingBounds';
import { writeDxf } from './writeDxf';

const TITLE_FONT_SIZE_PT = 14;
const NOTE_FONT_SIZE_PT = 8;
const CAPTION_OFFSET_PT = 24;
const LINE_HEIGHT_PT = 16;

/** Centers `lines` below `drawing`, with the first as a title. */
function addCaption(drawing: Drawing, lines: string[], { measureText }: ExportContext): Drawing {
  const { minX, maxX, minY } = getDrawingBounds(drawing);
  const caption = lines.map((text, index): TextEntity => {
    const fontSizePt = index === 0 ? TITLE_FONT_SIZE_PT : NOTE_FONT_SIZE_PT;
    const offsetFt = (CAPTION_OFFSET_PT + index * LINE_HEIGHT_PT) / drawing.frame.pointsPerFoot;
    return {
      type: 'text',
      layer: 'note',
      text,
      center: { x: (minX + maxX) / 2, y: minY - offsetFt },
      direction: { x: 1, y: 0 },
      fontSizePt,
      boxWidthPt: measureText(text, fontSizePt),
      boxHeightPt: LINE_HEIGHT_PT,
    };
  });
  return { ...drawing, entities: [...drawing.entities, ...caption] };
}

/** A foundation's outline is its wall or, without one, its footing; each has its own DXF layer. */
function assignOutlineLayer(drawing: Drawing, element: JobElement): Drawing {
  if (element.type !== 'foundation') return drawing;
  const layer: Layer = element.params.wallHeightIn > 0 ? 'wall' : 'hidden';
  const entities = drawing.entities.map((entity) =>
    entity.layer === 'outline' ? { ...entity, layer } : entity,
  );
  return { ...drawing, entities };
}

/** Each plan's caption states the units, because many importers ignore `$INSUNITS`. */
export function createPlanDxf(job: Job, company: string, context: ExportContext): string {
  const notes = [
    job.name,
    company,
    context.translate('exportFile.dxf.units'),
    context.translate('exportFile.dxf.disclaimer'),
  ].filter(Boolean);
  return writeDxf(
    job.elements.map((element) => {
      const plan = assignOutlineLayer(drawElementPlan(element, job, context), element);
      return addCaption(plan, [element.name, ...notes], context);
    }),
  );
}
