import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { FieldError } from './FieldError';
import { getFieldFrameStyle } from './fieldFrame';
import { Column } from './Stack';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

/** A labeled field for the system keyboard. The input covers the whole frame, label included. */
export function TextField({
  label,
  error,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [labelHeight, setLabelHeight] = useState(17);
  const { fontFamily, fontSize } = theme.typography.title;
  const frameStyle = getFieldFrameStyle(theme, isFocused, error !== undefined);

  return (
    <Column gap={6}>
      <View>
        <TextInput
          {...props}
          aria-label={label}
          aria-invalid={error !== undefined}
          placeholderTextColor={theme.colors.textMuted}
          selectionColor={theme.colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            frameStyle,
            {
              fontFamily,
              fontSize,
              color: theme.colors.text,
              minHeight: props.multiline ? 112 : 63,
              paddingTop: labelHeight + 12 - (frameStyle.borderWidth ?? 0),
              textAlignVertical: 'top',
              outlineWidth: 0,
              outlineStyle: 'solid',
            },
          ]}
        />
        <Text
          aria-hidden
          variant="label"
          color="textMuted"
          numberOfLines={1}
          onLayout={(event) => setLabelHeight(event.nativeEvent.layout.height)}
          style={{ position: 'absolute', top: 9, left: 12, right: 12, pointerEvents: 'none' }}
        >
          {label}
        </Text>
      </View>
      {error !== undefined && <FieldError message={error} />}
    </Column>
  );
}
