import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatter } from '../../ui/FormatterContext';
import { Keypad } from '../../ui/keypad/Keypad';
import { SCREEN_CONTENT_STYLE } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { SCREEN_MARGIN } from '../../ui/theme';
import { useTextScale } from '../../ui/useTextScale';
import { KeypadFormContext } from './KeypadFormContext';
import type { KeypadForm } from './useKeypadForm';
import { useScrollIntoView } from './useScrollIntoView';

const MIN_DRAWING_HEIGHT = 130;
const MAX_DRAWING_HEIGHT = 240;
/** Room for two rows of fields, at the default text size. */
const MIN_FIELDS_HEIGHT = 156;

interface KeypadFormLayoutProps {
  keypadForm: KeypadForm;
  /** Stays above the scrolling fields where both fit, and otherwise scrolls with them. */
  renderDrawing?: (height: number) => ReactNode;
  /** Rendered directly above the keypad. It pads the home bar itself by `bottomInset`. */
  renderFooter?: (bottomInset: number) => ReactNode;
  children: ReactNode;
}

/** The body of a screen with number fields: scrolling content, and the keypad while one has focus. */
export function KeypadFormLayout({
  keypadForm,
  renderDrawing,
  renderFooter,
  children,
}: KeypadFormLayoutProps): ReactElement {
  const { fields, focusedPath, blurField } = keypadForm;
  const { unitSystem } = useFormatter();
  const { bottom } = useSafeAreaInsets();
  const { scrollViewRef, contentRef, handleScroll, handleLayout, scrollIntoView } =
    useScrollIntoView();
  const [bodyHeight, setBodyHeight] = useState(Infinity);

  const focusedField = focusedPath === null ? undefined : fields[focusedPath];
  const isKeypadOpen = focusedField !== undefined;
  const bottomInset = isKeypadOpen ? 0 : bottom;
  const freeHeight = bodyHeight - MIN_FIELDS_HEIGHT * useTextScale();
  const isDrawingPinned = freeHeight >= MIN_DRAWING_HEIGHT;
  const drawing = renderDrawing?.(
    Math.max(MIN_DRAWING_HEIGHT, Math.min(MAX_DRAWING_HEIGHT, freeHeight, bodyHeight * 0.62)),
  );

  useEffect(() => {
    if (!isKeypadOpen || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      blurField();
      return true;
    });
    return () => subscription.remove();
  }, [isKeypadOpen, blurField]);

  return (
    <KeypadFormContext value={{ ...keypadForm, scrollIntoView }}>
      <Column flex={1} onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)}>
        {drawing && isDrawingPinned && (
          <View style={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10 }}>{drawing}</View>
        )}
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={handleScroll}
          onLayout={handleLayout}
        >
          <View
            ref={contentRef}
            style={[
              SCREEN_CONTENT_STYLE,
              !renderFooter && { paddingBottom: SCREEN_MARGIN + bottomInset },
            ]}
          >
            {!isDrawingPinned && drawing}
            {children}
          </View>
        </ScrollView>
      </Column>
      {renderFooter?.(bottomInset)}
      {focusedField && (
        <Keypad
          kind={focusedField.rule.kind}
          unitSystem={unitSystem}
          isLastField={keypadForm.isLastField}
          onKeyPress={keypadForm.pressKey}
          onNext={keypadForm.focusNextField}
          onHide={blurField}
        />
      )}
    </KeypadFormContext>
  );
}
