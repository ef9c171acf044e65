import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';
import { SCREEN_MARGIN } from './theme';

/** The root of a screen: the background, clear of the status bar and the system keyboard. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  const { colors } = useTheme();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, paddingTop: top, backgroundColor: colors.background }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

export const SCREEN_CONTENT_STYLE: ViewStyle = {
  gap: 10,
  paddingHorizontal: SCREEN_MARGIN,
  paddingBottom: SCREEN_MARGIN,
};

interface ScreenContentProps {
  children: ReactNode;
  /** Set when no footer or tab bar keeps the content clear of the home bar. */
  hasBottomInset?: boolean;
}

/** The scrolling part of a screen. */
export function ScreenContent({ children, hasBottomInset }: ScreenContentProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        SCREEN_CONTENT_STYLE,
        hasBottomInset && { paddingBottom: SCREEN_MARGIN + bottom },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const FooterBar = styled.View`
  gap: 8px;
  padding: 12px ${SCREEN_MARGIN}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** A bar at the bottom edge of a screen, clear of the home bar. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <FooterBar style={{ paddingBottom: Math.max(bottom, 12) }}>{children}</FooterBar>;
}
