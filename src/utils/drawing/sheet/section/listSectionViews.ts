import type { JobElement } from '../../../api/generated/types.gen';
import { drawFoundationSection } from '../../foundation/drawFoundationSection';
import { drawFlightSection } from '../../steps/drawFlightSection';
import type { SectionCut } from '../plan/callouts';
import { listDistinctThickEdges } from '../plan/slabCallouts';
import type { SheetContext } from '../sheetOptions';
import type { View } from '../views';
import { drawPierElevation } from './drawPierElevation';
import { drawSlabEdgeSection } from './drawSlabEdgeSection';
import { addStipple } from './stipple';

type Section = Pick<View, 'title' | 'draw'> & Pick<SectionCut, 'partIndex'>;

const FIRST_MARK_CODE = 'A'.charCodeAt(0);

function listSections({ type, params }: JobElement, { translate }: SheetContext): Section[] {
  switch (type) {
    case 'slab': {
      const thickEdges = listDistinctThickEdges(params);
      return (thickEdges.length > 0 ? thickEdges : [null]).map((thickEdge) => ({
        title: translate('sheet.sectionTitles.slabEdge'),
        partIndex: thickEdge?.edgeIndex ?? 0,
        draw: (context) => drawSlabEdgeSection(params, thickEdge, context),
      }));
    }
    case 'foundation': {
      const title = translate(
        `sheet.sectionTitles.${params.wallHeightIn > 0 ? 'stemWall' : 'footing'}`,
      );
      return [{ title, partIndex: 0, draw: (context) => drawFoundationSection(params, context) }];
    }
    case 'steps':
      return params.flights.map((flight, flightIndex) => ({
        title: translate('sheet.sectionTitles.flight', { flightNumber: flightIndex + 1 }),
        partIndex: flightIndex,
        draw: (context) => drawFlightSection(flight, context),
      }));
    case 'pier': {
      const title = translate('sheet.sectionTitles.pier');
      return [{ title, partIndex: 0, draw: (context) => drawPierElevation(params, context) }];
    }
  }
}

/** The sections of `element`, lettered from A. */
export function listSectionViews(
  element: JobElement,
  context: SheetContext,
): (View & SectionCut)[] {
  return listSections(element, context).map((section, index) => ({
    ...section,
    mark: String.fromCharCode(FIRST_MARK_CODE + index),
    hasScaleBar: false,
    draw: (viewContext) => addStipple(section.draw(viewContext)),
  }));
}
