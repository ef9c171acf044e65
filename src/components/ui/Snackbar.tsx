import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { CORNER_RADIUS, SCREEN_MARGIN } from './theme';
import { Touchable } from './Touchable';

const Bar = styled(Row)`
  margin: 8px ${SCREEN_MARGIN}px;
  padding: 2px 0 2px 14px;
  border-radius: ${CORNER_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.canvas};
`;

interface SnackbarProps {
  message: string;
  onUndo: () => void;
  onDismiss: () => void;
}

/** An Undo offer. It takes part in the layout, so it covers no control. */
export function Snackbar({ message, onUndo, onDismiss }: SnackbarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Bar role="status" aria-live="polite">
      <Text color="canvasLine" numberOfLines={2} style={{ flex: 1 }}>
        {message}
      </Text>
      <Touchable
        label={t('common.undo')}
        onPress={onUndo}
        style={{ justifyContent: 'center', paddingLeft: 12, paddingRight: 4 }}
      >
        <Text variant="title" color="rebar">
          {t('common.undo')}
        </Text>
      </Touchable>
      <IconButton label={t('common.dismiss')} icon={X} color="canvasMuted" onPress={onDismiss} />
    </Bar>
  );
}
