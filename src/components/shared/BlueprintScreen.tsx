import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Svg } from 'react-native-svg';
import { styled } from 'styled-components/native';
import { BlueprintGrid } from '../drawing/BlueprintGrid';
import { IconButton } from '../ui/IconButton';
import { Logo } from '../ui/Logo';
import { ScreenFooter } from '../ui/Screen';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { SCREEN_MARGIN } from '../ui/theme';
import { useTextScale } from '../ui/useTextScale';

/** Below this scaled window height, the illustration would push the body out of view. */
const MIN_ILLUSTRATED_HEIGHT = 580;

const Backdrop = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.canvas};
`;

const Body = styled.View`
  gap: 14px;
  padding: 18px ${SCREEN_MARGIN}px ${SCREEN_MARGIN}px;
  border-top-left-radius: 22px;
  border-top-right-radius: 22px;
  background-color: ${({ theme }) => theme.colors.background};
`;

interface BlueprintScreenProps {
  brand: string;
  title: string;
  message: string;
  illustration: ReactNode;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A dismissible screen with an illustration on a full-bleed blueprint and a fixed footer. */
export function BlueprintScreen({
  brand,
  title,
  message,
  illustration,
  footer,
  onClose,
  children,
}: BlueprintScreenProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const hasIllustration = height / useTextScale() >= MIN_ILLUSTRATED_HEIGHT;

  return (
    <Backdrop>
      <StatusBar barStyle="light-content" />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height}>
          <BlueprintGrid widthPt={width} heightPt={height} />
        </Svg>
      </View>
      <Row gap={4} style={{ marginTop: top, paddingLeft: 10, paddingRight: 4 }}>
        <Logo size={36} />
        <Text variant="button" color="canvasLine" style={{ flex: 1 }}>
          {brand}
        </Text>
        <IconButton label={t('common.close')} icon={X} color="canvasLine" onPress={onClose} />
      </Row>
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <Column gap={12} justify="center" style={{ flexGrow: 1, paddingTop: 4, paddingBottom: 18 }}>
          {hasIllustration && (
            <Column aria-hidden align="center" style={{ overflow: 'hidden' }}>
              {illustration}
            </Column>
          )}
          <Column gap={2} style={{ paddingHorizontal: SCREEN_MARGIN }}>
            <Text role="heading" variant="heading" color="canvasLine" align="center">
              {title}
            </Text>
            <Text color="canvasMuted" align="center">
              {message}
            </Text>
          </Column>
        </Column>
        <Body>{children}</Body>
      </ScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </Backdrop>
  );
}
