import type { Layer } from '../../utils/drawing/drawing';
import type { ColorName } from '../ui/theme';

interface LayerStyle {
  color: ColorName;
  textColor?: ColorName;
  strokeWidthPt: number;
  opacity?: number;
  /** Alternating dash and gap lengths in points. Round caps turn a short dash into a dot. */
  dashPattern?: number[];
}

export const LAYER_STYLES: Record<Layer, LayerStyle> = {
  concrete: { color: 'canvasLine', strokeWidthPt: 0, opacity: 0.11 },
  rebar: { color: 'rebar', strokeWidthPt: 0.75, opacity: 0.55 },
  thickenedEdge: { color: 'canvasLine', strokeWidthPt: 1.25, dashPattern: [4, 4] },
  outline: { color: 'canvasLine', strokeWidthPt: 2 },
  unformedEdge: { color: 'canvasMuted', strokeWidthPt: 2.25, dashPattern: [0.1, 5.5] },
  incompleteOutline: { color: 'canvasLine', strokeWidthPt: 2, dashPattern: [5, 6] },
  invalidOutline: { color: 'canvasError', strokeWidthPt: 2 },
  extensionLine: { color: 'canvasMuted', strokeWidthPt: 0.75, opacity: 0.45 },
  diagonal: {
    color: 'canvasMuted',
    textColor: 'canvasLine',
    strokeWidthPt: 1,
    dashPattern: [4, 4],
  },
  dimension: { color: 'canvasMuted', textColor: 'canvasLine', strokeWidthPt: 1 },
  corner: { color: 'canvasLine', textColor: 'canvasMuted', strokeWidthPt: 0 },
  wall: { color: 'canvasLine', strokeWidthPt: 0 },
  hidden: { color: 'canvasMuted', strokeWidthPt: 0.9, dashPattern: [3, 3.5] },
  gap: { color: 'canvasError', strokeWidthPt: 2.25, dashPattern: [0.1, 5] },
  grade: { color: 'canvasMuted', strokeWidthPt: 1, opacity: 0.7 },
  bar: { color: 'rebar', strokeWidthPt: 2 },
  bolt: { color: 'canvasLine', strokeWidthPt: 2 },
  joint: { color: 'canvasMuted', strokeWidthPt: 1, dashPattern: [10, 4] },
  note: { color: 'canvasMuted', textColor: 'canvasLine', strokeWidthPt: 0.75 },
};
