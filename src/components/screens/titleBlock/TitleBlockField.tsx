import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectTitleBlock } from '../../../state/titleBlock/titleBlockSelectors';
import { type TitleBlock, titleBlockSchema } from '../../../state/titleBlock/titleBlockState';
import { editTitleBlock } from '../../../state/titleBlock/titleBlockThunks';
import { getTextError } from '../../shared/getTextError';
import { TextField } from '../../ui/TextField';

interface TitleBlockFieldProps extends TextInputProps {
  fieldName: keyof TitleBlock;
}

/** Stores valid text on each key. A pulled value never replaces text that is being typed. */
export function TitleBlockField({ fieldName, ...inputProps }: TitleBlockFieldProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const storedText = useAppSelector(selectTitleBlock)[fieldName];
  const [typedText, setTypedText] = useState<string | null>(null);
  const schema = titleBlockSchema.shape[fieldName];
  const text = typedText ?? storedText;
  const error = getTextError(text, schema, t);

  function handleChangeText(input: string): void {
    setTypedText(input);
    if (getTextError(input, schema, t) === undefined) {
      dispatch(editTitleBlock({ [fieldName]: input.trim() }));
    }
  }

  function handleBlur(): void {
    if (error === undefined) setTypedText(null);
  }

  return (
    <TextField
      {...inputProps}
      label={t(`titleBlock.fields.${fieldName}`)}
      value={text}
      error={error}
      maxLength={schema.maxLength ?? undefined}
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={handleChangeText}
      onBlur={handleBlur}
    />
  );
}
