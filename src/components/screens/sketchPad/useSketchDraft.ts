import { useState } from 'react';
import { elementDraftChanged } from '../../../state/editor/editorSlice';
import { useAppDispatch } from '../../../state/hooks';
import type { DraftOf } from '../../../utils/job/forms/elementDraft';
import { createHistory, type SketchHistory } from '../../../utils/sketch/history';
import type { Sketch } from '../../../utils/sketch/sketch';
import { applySketchToForm, createSketchFromForm } from '../../../utils/sketch/slabSketch';

const EMPTY_SKETCH: Sketch = {
  outline: [],
  arcs: [],
  cutouts: [],
  thickEdges: [],
  unformedEdgeIndexes: [],
};

interface SketchDraft {
  history: SketchHistory;
  /** Dispatches the present sketch of `nextHistory` to the element draft. */
  saveHistory: (nextHistory: SketchHistory) => void;
}

/** Undoing every edit restores the form as it was typed, including an incomplete one. */
export function useSketchDraft(draft: DraftOf<'slab'>): SketchDraft {
  const dispatch = useAppDispatch();
  const [initialDraft] = useState(draft);
  const [initialSketch] = useState(() => createSketchFromForm(draft.form) ?? EMPTY_SKETCH);
  const [history, setHistory] = useState(() => createHistory(initialSketch));

  function saveHistory(nextHistory: SketchHistory): void {
    setHistory(nextHistory);
    if (nextHistory.present === initialSketch) {
      dispatch(elementDraftChanged(initialDraft));
      return;
    }
    const form = applySketchToForm(initialDraft.form, nextHistory.present);
    dispatch(elementDraftChanged({ ...initialDraft, form, isEdited: true }));
  }

  return { history, saveHistory };
}
