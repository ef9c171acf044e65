import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';
import { IconButton } from './IconButton';
import { ScreenContent, ScreenFooter } from './Screen';
import { Row } from './Stack';
import { Text } from './Text';
import { SCREEN_MARGIN } from './theme';
import { useReducedMotion } from './useReducedMotion';

const Panel = styled.View`
  flex-shrink: 1;
  border-top-left-radius: 22px;
  border-top-right-radius: 22px;
  background-color: ${({ theme }) => theme.colors.background};
`;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
}

/** A modal panel at the bottom edge. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.scrim }}>
        <Pressable
          accessible={false}
          focusable={false}
          onPress={onClose}
          style={{ flexGrow: 1, minHeight: top + 24 }}
        />
        <Panel>
          <Row style={{ paddingLeft: SCREEN_MARGIN, paddingRight: 4, paddingVertical: 8 }}>
            <Text role="heading" variant="number" numberOfLines={2} style={{ flex: 1 }}>
              {title}
            </Text>
            <IconButton label={t('common.close')} icon={X} color="textMuted" onPress={onClose} />
          </Row>
          <ScreenContent hasBottomInset={!footer}>{children}</ScreenContent>
          {footer && <ScreenFooter>{footer}</ScreenFooter>}
        </Panel>
      </KeyboardAvoidingView>
    </Modal>
  );
}
