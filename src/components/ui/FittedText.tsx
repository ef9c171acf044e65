import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Text, type TextProps } from './Text';
import type { TextVariant } from './theme';

/** Upper estimate of the mean advance width of Barlow Semi Condensed figures, in em. */
const CHARACTER_WIDTH_EM = 0.5;
/** The same estimate for the `label` variant's capitals, with their letter spacing. */
const LABEL_CHARACTER_WIDTH_EM = 0.56;
const MIN_FONT_SIZE = 12;

interface FittedTextProps extends TextProps {
  variant: TextVariant;
  children: string;
}

/** One line of text whose font size shrinks until it fits the parent's width. */
export function FittedText({ children, style, ...props }: FittedTextProps): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const { fontScale } = useWindowDimensions();
  const { fontSize } = useTheme().typography[props.variant];
  const characterWidthEm =
    props.variant === 'label' ? LABEL_CHARACTER_WIDTH_EM : CHARACTER_WIDTH_EM;
  const fittedSize = width / (Math.max(children.length, 1) * characterWidthEm * fontScale);

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Text
        numberOfLines={1}
        ellipsizeMode="head"
        {...props}
        style={[{ fontSize: Math.max(MIN_FONT_SIZE, Math.min(fontSize, fittedSize)) }, style]}
      >
        {children}
      </Text>
    </View>
  );
}
