import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Icon } from '../Icon';
import { getKeyAppearance } from './getKeyAppearance';
import type { KeypadButtonId } from './keypadLayout';

/** The largest text scale at which "Clear" fits its key on a 320 pt screen. */
const MAX_TEXT_SCALE = 1.15;

interface KeypadButtonProps {
  id: KeypadButtonId;
  /** The key's share of its row or column. */
  span: number;
  onPress: (id: KeypadButtonId) => void;
}

/** The touch target includes the gap around the visible face, so no tap falls between two keys. */
export function KeypadButton({ id, span, onPress }: KeypadButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors, fonts, textScale } = useTheme();
  const { label, content, fill, color, fontSize } = getKeyAppearance(id, t);
  const textStyle = {
    color: colors[color],
    fontFamily: fill === 'accent' ? fonts.numberBold : fonts.numberSemiBold,
    fontSize: fontSize * Math.min(textScale, MAX_TEXT_SCALE),
  };

  return (
    <Pressable role="button" aria-label={label} onPress={() => onPress(id)} style={{ flex: span }}>
      {({ pressed }) => (
        <View style={[styles.face, { backgroundColor: colors[fill] }, pressed && styles.pressed]}>
          {typeof content === 'string' ? (
            <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} selectable={false} style={textStyle}>
              {content}
            </Text>
          ) : (
            <Icon glyph={content} color={color} size={24} />
          )}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, margin: 3, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.55, transform: [{ scale: 0.95 }] },
});
