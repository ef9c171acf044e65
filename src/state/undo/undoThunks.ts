import { selectElementDraft } from '../editor/editorSelectors';
import { elementDraftChanged, elementDraftDiscarded } from '../editor/editorSlice';
import { elementRestored } from '../jobs/jobsSlice';
import { replaceDraftJob, restoreJob } from '../jobs/jobThunks';
import { savePriceItem } from '../priceBook/priceBookThunks';
import type { AppThunk } from '../rootState';
import { selectUndoEntry, undoDismissed, undoOffered } from './undoSlice';

export function discardDraftWithUndo(elementId: string): AppThunk {
  return (dispatch, getState) => {
    const draft = selectElementDraft(getState(), elementId);
    if (!draft) return;
    dispatch(elementDraftDiscarded(elementId));
    dispatch(undoOffered({ type: 'draftDiscarded', draft }));
  };
}

export function undoLastRemoval(): AppThunk {
  return (dispatch, getState) => {
    const entry = selectUndoEntry(getState());
    if (!entry) return;
    dispatch(undoDismissed());
    switch (entry.type) {
      case 'jobReplaced':
        // This is itself a replacement, so content in the newer job gets its own undo entry.
        dispatch(replaceDraftJob(entry.snapshot));
        break;
      case 'jobDeleted':
        dispatch(restoreJob(entry.snapshot));
        break;
      case 'elementDeleted':
        dispatch(elementRestored(entry.deleted));
        break;
      case 'draftDiscarded':
        dispatch(elementDraftChanged(entry.draft));
        break;
      case 'priceItemDeleted':
        dispatch(savePriceItem(entry.item));
        break;
    }
  };
}
