import { memo, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { getFieldFrameStyle } from './fieldFrame';
import { FittedText } from './FittedText';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `selected`: the next digit replaces the text. `typing`: it is appended. */
export type TileFocus = 'none' | 'selected' | 'typing';

interface NumberTileProps {
  /** Passed to `onPress`, so that every tile of a form can share one stable handler. */
  path: string;
  caption: string;
  /** True when `caption` is the length that was understood, whose units keep their case. */
  isEcho: boolean;
  text: string;
  placeholder?: string;
  accessibilityLabel: string;
  focus: TileFocus;
  isInvalid: boolean;
  flex: number;
  onPress: (path: string) => void;
}

/** A field that the keypad edits. */
export const NumberTile = memo(function NumberTile({
  path,
  caption,
  isEcho,
  text,
  placeholder = '–',
  accessibilityLabel,
  focus,
  isInvalid,
  flex,
  onPress,
}: NumberTileProps): ReactElement {
  const theme = useTheme();
  const isFocused = focus !== 'none';
  const isSelected = focus === 'selected' && text !== '';
  const isOneWordLabel = !isEcho && !caption.includes(' ');
  const isPlaceholder = !isFocused && text === '';

  return (
    <Touchable
      label={accessibilityLabel}
      aria-expanded={isFocused}
      onPress={() => onPress(path)}
      style={[
        getFieldFrameStyle(theme, isFocused, isInvalid),
        { flex, justifyContent: 'space-between' },
      ]}
    >
      {isOneWordLabel ? (
        <FittedText variant="label" color="textMuted" ellipsizeMode="tail">
          {caption}
        </FittedText>
      ) : (
        <Text
          variant="label"
          color={isEcho ? 'accentText' : 'textMuted'}
          numberOfLines={isEcho ? 1 : 2}
          style={isEcho && { textTransform: 'none', letterSpacing: 0 }}
        >
          {caption}
        </Text>
      )}
      <FittedText
        variant="number"
        color={isPlaceholder ? 'textMuted' : isSelected ? 'accentText' : 'text'}
        style={[
          { alignSelf: 'flex-start', maxWidth: '100%' },
          isSelected && { backgroundColor: theme.colors.accentTint },
          isFocused && { borderRightWidth: 2, borderColor: theme.colors.accent, paddingRight: 1 },
        ]}
      >
        {/* A zero-width space keeps the line height of an empty, focused field. */}
        {isPlaceholder ? placeholder : text || '\u200B'}
      </FittedText>
    </Touchable>
  );
});
