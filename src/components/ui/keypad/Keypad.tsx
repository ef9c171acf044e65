import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import type { FieldKind } from '../../../utils/units/fieldKind';
import type { KeypadKey } from '../../../utils/units/keypadKeys';
import type { UnitSystem } from '../../../utils/units/unitSystem';
import { TOUCH_TARGET_SIZE } from '../theme';
import { KeypadButton } from './KeypadButton';
import { getKeypadLayout, type KeypadButtonId, type KeypadCell } from './keypadLayout';

const PADDING_PT = 4;
const ROW_HEIGHT_PT = 56;
/** Below this window height, rows shrink to the minimum touch target to leave room for the form. */
const SHORT_WINDOW_HEIGHT_PT = 740;

interface KeypadProps {
  kind: FieldKind;
  unitSystem: UnitSystem;
  /** Labels the Next key "OK". It calls `onNext` either way. */
  isLastField: boolean;
  onKeyPress: (key: KeypadKey) => void;
  onNext: () => void;
  onHide: () => void;
}

/** Replaces the system keyboard for numeric fields. Pads the bottom safe area itself. */
export const Keypad = memo(function Keypad({
  kind,
  unitSystem,
  isLastField,
  onKeyPress,
  onNext,
  onHide,
}: KeypadProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const rowHeightPt = height < SHORT_WINDOW_HEIGHT_PT ? TOUCH_TARGET_SIZE : ROW_HEIGHT_PT;
  const { fractionRow, digitRows, functionColumns } = getKeypadLayout({
    kind,
    unitSystem,
    isLastField,
    widthPt: width - 2 * PADDING_PT,
  });

  function handlePress(id: KeypadButtonId): void {
    if (id === 'next' || id === 'ok') {
      onNext();
    } else if (id === 'hide') {
      onHide();
    } else {
      onKeyPress(id);
    }
  }

  function renderCell({ id, span }: KeypadCell): ReactElement {
    return <KeypadButton key={id} id={id} span={span} onPress={handlePress} />;
  }

  return (
    <View
      style={{
        backgroundColor: colors.keypad,
        padding: PADDING_PT,
        paddingBottom: Math.max(insets.bottom, PADDING_PT),
      }}
    >
      {fractionRow.length > 0 && (
        <View style={[styles.row, { height: TOUCH_TARGET_SIZE }]}>
          {fractionRow.map((id) => renderCell({ id, span: 1 }))}
        </View>
      )}
      <View style={[styles.row, { height: digitRows.length * rowHeightPt }]}>
        <View style={styles.digitBlock}>
          {digitRows.map((cells, rowIndex) => (
            <View key={rowIndex} style={[styles.row, styles.fill]}>
              {cells.map(renderCell)}
            </View>
          ))}
        </View>
        {functionColumns.map((cells, columnIndex) => (
          <View key={columnIndex} style={styles.fill}>
            {cells.map(renderCell)}
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  digitBlock: { flex: 3 },
});
