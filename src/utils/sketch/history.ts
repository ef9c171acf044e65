import type { Sketch } from './sketch';

export interface SketchHistory {
  /** Oldest first. */
  past: Sketch[];
  present: Sketch;
  /** The next redo first. */
  future: Sketch[];
}

export function createHistory(sketch: Sketch): SketchHistory {
  return { past: [], present: sketch, future: [] };
}

export function pushSketch({ past, present }: SketchHistory, sketch: Sketch): SketchHistory {
  return { past: [...past, present], present: sketch, future: [] };
}

export function undoSketch(history: SketchHistory): SketchHistory {
  const { past, present, future } = history;
  const previous = past[past.length - 1];
  if (!previous) return history;
  return { past: past.slice(0, -1), present: previous, future: [present, ...future] };
}

export function redoSketch(history: SketchHistory): SketchHistory {
  const [next, ...future] = history.future;
  if (!next) return history;
  return { past: [...history.past, history.present], present: next, future };
}
