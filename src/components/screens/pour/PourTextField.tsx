import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ZodString } from 'zod';
import { useKeypadFormContext } from '../../shared/form/KeypadFormContext';
import { getTextError } from '../../shared/getTextError';
import { TextField } from '../../ui/TextField';

interface PourTextFieldProps {
  label: string;
  placeholder: string;
  initialText: string;
  schema: ZodString;
  /** Called with the trimmed text on each key that leaves it valid. */
  onChange: (text: string) => void;
}

export function PourTextField({
  initialText,
  schema,
  onChange,
  ...fieldProps
}: PourTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { blurField, scrollIntoView } = useKeypadFormContext();
  const [text, setText] = useState(initialText);
  const viewRef = useRef<View>(null);

  function handleFocus(): void {
    blurField();
    if (viewRef.current) scrollIntoView(viewRef.current);
  }

  function handleChangeText(input: string): void {
    setText(input);
    if (getTextError(input, schema, t) === undefined) onChange(input.trim());
  }

  return (
    <View ref={viewRef}>
      <TextField
        {...fieldProps}
        value={text}
        maxLength={schema.maxLength ?? undefined}
        error={getTextError(text, schema, t)}
        returnKeyType="done"
        onFocus={handleFocus}
        onChangeText={handleChangeText}
      />
    </View>
  );
}
