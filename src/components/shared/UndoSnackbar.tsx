import { useIsFocused } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import type { UndoEntry } from '../../state/undo/undoEntry';
import { selectUndoEntry, undoDismissed } from '../../state/undo/undoSlice';
import { undoLastRemoval } from '../../state/undo/undoThunks';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CORNER_RADIUS, SCREEN_MARGIN } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const DISMISS_DELAY_MS = 15_000;

const Bar = styled(Row)`
  margin: 8px ${SCREEN_MARGIN}px;
  padding: 2px 0 2px 14px;
  border-radius: ${CORNER_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.canvas};
`;

function describeEntry(entry: UndoEntry, t: TFunction): string {
  switch (entry.type) {
    case 'jobReplaced':
      return t('jobs.replaced', { name: entry.snapshot.job.name });
    case 'elementDeleted':
      return t('jobEditor.deleted', { name: entry.deleted.element.name });
    case 'draftDiscarded':
      return t('jobEditor.discarded', { name: entry.draft.name });
  }
}

interface UndoSnackbarProps {
  /** Called after Undo has replaced the draft job, for a screen that shows that job. */
  onJobRestored?: () => void;
}

/**
 * Takes part in the layout, so it covers no control. Its timer runs only while its screen has
 * focus: an offer made just before an editor opens is still there on return.
 */
export function UndoSnackbar({ onJobRestored }: UndoSnackbarProps): ReactElement | null {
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

  function handleUndo(): void {
    dispatch(undoLastRemoval());
    if (entry?.type === 'jobReplaced') onJobRestored?.();
  }

  return (
    <Bar role="status" aria-live="polite">
      <Text color="canvasLine" numberOfLines={2} style={{ flex: 1 }}>
        {describeEntry(entry, t)}
      </Text>
      <Touchable
        label={t('common.undo')}
        onPress={handleUndo}
        style={{ justifyContent: 'center', paddingLeft: 12, paddingRight: 4 }}
      >
        <Text variant="title" color="rebar">
          {t('common.undo')}
        </Text>
      </Touchable>
      <IconButton
        label={t('jobs.dismissUndo')}
        icon={X}
        color="canvasMuted"
        onPress={() => dispatch(undoDismissed())}
      />
    </Bar>
  );
}
