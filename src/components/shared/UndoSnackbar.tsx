import { useIsFocused } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import type { UndoEntry } from '../../state/undo/undoEntry';
import { selectUndoEntry, undoDismissed } from '../../state/undo/undoSlice';
import { undoLastRemoval } from '../../state/undo/undoThunks';
import { getPriceTitle } from '../../utils/budget/describeBudget';
import { Snackbar } from '../ui/Snackbar';

const DISMISS_DELAY_MS = 15_000;

function describeEntry(entry: UndoEntry, t: TFunction): string {
  switch (entry.type) {
    case 'jobReplaced':
      return t('jobs.replaced', { name: entry.snapshot.job.name });
    case 'jobDeleted':
      return t('jobEditor.deleted', { name: entry.snapshot.job.name });
    case 'elementDeleted':
      return t('jobEditor.deleted', { name: entry.deleted.element.name });
    case 'draftDiscarded':
      return t('jobEditor.discarded', { name: entry.draft.name });
    case 'priceItemDeleted':
      return t('jobEditor.deleted', { name: getPriceTitle(entry.item.material, entry.item, t) });
  }
}

/**
 * Its timer runs only while its screen has
 * focus: an offer made just before an editor opens is still there on return.
 */
export function UndoSnackbar(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const entry = useAppSelector(selectUndoEntry);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!entry || !isFocused) return;
    const timer = setTimeout(() => dispatch(undoDismissed()), DISMISS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, entry, isFocused]);

  if (!entry || !isFocused) return null;

  return (
    <Snackbar
      message={describeEntry(entry, t)}
      onUndo={() => dispatch(undoLastRemoval())}
      onDismiss={() => dispatch(undoDismissed())}
    />
  );
}
