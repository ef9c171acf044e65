import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Column } from './Stack';
import { Text } from './Text';
import type { ColorName } from './theme';
import { Touchable } from './Touchable';

export const LIST_ROW_STYLE: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  minHeight: 52,
  paddingHorizontal: 14,
  paddingVertical: 10,
};

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Rendered under the subtitle, such as a badge. */
  children?: ReactNode;
  onPress?: () => void;
  /** The accessible name of a pressable row. Defaults to the title and subtitle. */
  accessibilityLabel?: string;
  isExpanded?: boolean;
  /** Replaces `trailing` with a spinner. */
  isBusy?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  children,
  onPress,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
  isExpanded,
  isBusy,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const content = (
    <>
      {leading}
      <Column flex={1} gap={1} align="flex-start">
        <Text variant={subtitle ? 'title' : 'body'} color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {isBusy ? <ActivityIndicator color={colors.textMuted} aria-hidden /> : trailing}
    </>
  );

  if (!onPress) return <View style={LIST_ROW_STYLE}>{content}</View>;
  return (
    <Touchable
      label={accessibilityLabel}
      aria-expanded={isExpanded}
      aria-busy={isBusy}
      onPress={onPress}
      style={LIST_ROW_STYLE}
    >
      {content}
    </Touchable>
  );
}
