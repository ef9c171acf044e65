import { useEffect, useState } from 'react';
import type { Bounds } from '../../../utils/geometry/bounds';
import type { Contour } from '../../../utils/geometry/contour';
import type { Point } from '../../../utils/geometry/point';
import type { DraftOf } from '../../../utils/job/forms/elementDraft';
import { applyEdit, type SketchEdit } from '../../../utils/sketch/applyEdit';
import { fitOutline } from '../../../utils/sketch/fitOutline';
import {
  pushSketch,
  redoSketch,
  undoSketch,
  type SketchHistory,
} from '../../../utils/sketch/history';
import { moveToOrigin } from '../../../utils/sketch/moveToOrigin';
import type { Sketch } from '../../../utils/sketch/sketch';
import { adoptFormDetails } from '../../../utils/sketch/slabSketch';
import { startAtBottomLeft } from '../../../utils/sketch/startAtBottomLeft';
import { useServices } from '../../shared/ServicesContext';
import type { SketchTool } from './sketchDrag';
import { isCornerMode } from './sketchEntry';
import type { SketchFocus } from './SketchOutline';
import { getSketchBounds } from './sketchView';
import { useSketchDraft } from './useSketchDraft';
import { useSketchEntry, type SketchEntryControls } from './useSketchEntry';

const REFUSED_OUTLINE_DURATION_MS = 900;
const MIN_CORNER_COUNT = 3;

type SketchError = 'stroke' | 'crossing' | 'tooFewCorners';

export interface SketchPad {
  sketch: Sketch;
  isEmpty: boolean;
  /** True from a stroke until the next edit, while the size is only a guess. */
  isUnscaled: boolean;
  tool: SketchTool;
  focus: SketchFocus | null;
  error: SketchError | null;
  /** The result of the last invalid edit, for a moment. */
  refusedSketch: Sketch | null;
  visibleBounds: Bounds;
  isZoomed: boolean;
  entryControls: SketchEntryControls;
  /** Null when there is no step to undo. */
  undoEdit: (() => void) | null;
  redoEdit: (() => void) | null;
  selectTool: (tool: SketchTool) => void;
  commitEdit: (edit: SketchEdit) => void;
  commitStroke: (points: Point[]) => void;
  replaceOutline: (contour: Contour) => void;
  openEdge: (edgeIndex: number) => void;
  changeView: (transformBounds: (bounds: Bounds) => Bounds) => void;
  resetView: () => void;
}

export function useSketchPad(draft: DraftOf<'slab'>): SketchPad {
  const { haptics } = useServices();
  const { history, saveHistory } = useSketchDraft(draft);
  const sketch = history.present;
  const isEmpty = sketch.outline.length === 0;
  const [selectedTool, setSelectedTool] = useState<SketchTool>('move');
  const [drawnSketch, setDrawnSketch] = useState<Sketch | null>(null);
  const [error, setError] = useState<SketchError | null>(null);
  const [refusedSketch, setRefusedSketch] = useState<Sketch | null>(null);
  const [zoomedBounds, setZoomedBounds] = useState<Bounds | null>(null);
  const entryControls = useSketchEntry(history, (nextHistory) => {
    setError(null);
    saveHistory(nextHistory);
  });
  const { entry, openEntry, closeEntry, resetEntry } = entryControls;
  const tool = isEmpty ? 'draw' : selectedTool;
  const isUnscaled = sketch === drawnSketch;

  useEffect(() => {
    if (!refusedSketch) return undefined;
    const timeoutId = setTimeout(() => setRefusedSketch(null), REFUSED_OUTLINE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [refusedSketch]);

  function commitHistory(nextHistory: SketchHistory): void {
    resetEntry();
    setError(null);
    setRefusedSketch(null);
    saveHistory(nextHistory);
  }

  function showError(nextError: SketchError): void {
    haptics.playCue('error');
    closeEntry();
    setError(nextError);
  }

  function commitEdit(edit: SketchEdit): void {
    const result = applyEdit(sketch, edit);
    if (result.isValid) {
      commitHistory(pushSketch(history, result.sketch));
    } else if (edit.type === 'removeCorner' && sketch.outline.length <= MIN_CORNER_COUNT) {
      showError('tooFewCorners');
    } else {
      setRefusedSketch(result.sketch);
      showError('crossing');
    }
  }

  function replaceOutline(contour: Contour): void {
    const result = applyEdit(sketch, { type: 'replaceOutline', contour });
    if (!result.isValid) {
      showError('crossing');
      return;
    }
    const nextSketch = isEmpty ? adoptFormDetails(draft.form, result.sketch) : result.sketch;
    commitHistory(pushSketch(history, nextSketch));
    setDrawnSketch(nextSketch);
    setSelectedTool('move');
    setZoomedBounds(null);
  }

  function commitStroke(points: Point[]): void {
    const fittedContour = fitOutline(points);
    if (!fittedContour) {
      showError('stroke');
      return;
    }
    const contour = startAtBottomLeft(fittedContour);
    // An outline that is drawn around cutouts keeps its position relative to them.
    replaceOutline(sketch.cutouts.length > 0 ? contour : moveToOrigin(contour));
  }

  function selectTool(nextTool: SketchTool): void {
    setError(null);
    setSelectedTool(nextTool);
  }

  function openEdge(edgeIndex: number): void {
    if (tool === 'curve') openEntry('bow', edgeIndex);
    else openEntry(isUnscaled ? 'scale' : 'length', edgeIndex);
  }

  return {
    sketch,
    isEmpty,
    isUnscaled,
    tool,
    focus: entry && { type: isCornerMode(entry.mode) ? 'corner' : 'edge', index: entry.index },
    error,
    refusedSketch,
    visibleBounds: zoomedBounds ?? getSketchBounds(sketch),
    isZoomed: zoomedBounds !== null,
    entryControls,
    undoEdit: history.past.length > 0 ? () => commitHistory(undoSketch(history)) : null,
    redoEdit: history.future.length > 0 ? () => commitHistory(redoSketch(history)) : null,
    selectTool,
    commitEdit,
    commitStroke,
    replaceOutline,
    openEdge,
    changeView: (transformBounds) =>
      setZoomedBounds((bounds) => transformBounds(bounds ?? getSketchBounds(sketch))),
    resetView: () => setZoomedBounds(null),
  };
}
