import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeFormError } from '../../../utils/job/forms/describeFormError';
import type { FieldState } from '../../../utils/job/forms/formReader';
import type { Formatter } from '../../../utils/i18n/createFormatter';
import { FieldError } from '../../ui/FieldError';
import { useFormatter } from '../../ui/FormatterContext';
import { NumberTile } from '../../ui/NumberTile';
import { Row } from '../../ui/Stack';
import { useKeypadFormContext } from './KeypadFormContext';

export interface NumberFieldProps {
  path: string;
  label: string;
  /** The name in errors and for screen readers, where `label` repeats in a list. */
  name?: string;
  /** What an empty optional field means. */
  placeholder?: string;
  flex?: number;
}

/** Raw text that needs no echo: whole numbers, with at most a unit. */
const PLAIN_TEXT = /^-?\d*['"]?$/;

function getTypedText({ input }: FieldState): string {
  return input === null || typeof input === 'number' ? '' : input.text;
}

function getEchoText(field: FieldState, formatter: Formatter): string {
  return field.value === null
    ? getTypedText(field)
    : formatter.formatField(field.value, field.rule.kind);
}

/** One tile, without its error text. It renders nothing when the form did not read `path`. */
export function NumberField({
  path,
  label,
  name = label,
  placeholder,
  flex = 1,
}: NumberFieldProps): ReactElement | null {
  const formatter = useFormatter();
  const { fields, focusedPath, isReplacing, getVisibleError, focusField } = useKeypadFormContext();
  const field = fields[path];
  if (!field) return null;

  const isFocused = path === focusedPath;
  const isTyping = isFocused && !isReplacing;
  const typedText = getTypedText(field);
  const echoText = getEchoText(field, formatter);
  const hasEcho = isTyping && field.value !== null && !PLAIN_TEXT.test(typedText);
  const valueText = echoText || placeholder;

  return (
    <NumberTile
      path={path}
      caption={hasEcho ? `= ${echoText}` : label}
      isEcho={hasEcho}
      text={isTyping ? typedText : echoText}
      placeholder={placeholder}
      accessibilityLabel={valueText ? `${name}, ${valueText}` : name}
      focus={isTyping ? 'typing' : isFocused ? 'selected' : 'none'}
      isInvalid={getVisibleError(path) !== undefined}
      flex={flex}
      onPress={focusField}
    />
  );
}

interface FieldGroupProps {
  /** The fields inside `children`, and any part of the form whose error belongs here. */
  fields: readonly Pick<NumberFieldProps, 'path' | 'label' | 'name'>[];
  children?: ReactNode;
}

/** Shows the errors of `fields` under `children`, and scrolls into view when one gets focus. */
export function FieldGroup({ fields, children }: FieldGroupProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const form = useKeypadFormContext();
  const viewRef = useRef<View>(null);

  const messages = fields.flatMap(({ path, label, name = label }) => {
    const error = form.getVisibleError(path);
    const rule = form.fields[path]?.rule;
    return error ? [describeFormError({ error, name, rule }, t, formatter)] : [];
  });
  const { requestedPath, scrollIntoView } = form;
  const isRequested = fields.some(({ path }) => path === requestedPath);

  useEffect(() => {
    if (isRequested && viewRef.current) scrollIntoView(viewRef.current);
  }, [isRequested, requestedPath, messages.length, scrollIntoView]);

  if (!children && messages.length === 0) return null;
  return (
    <View ref={viewRef} style={{ gap: 6 }}>
      {children}
      {messages.map((message) => (
        <FieldError key={message} message={message} />
      ))}
    </View>
  );
}

/** Number fields side by side, with their errors below. */
export function NumberFieldRow({ fields }: { fields: readonly NumberFieldProps[] }): ReactElement {
  return (
    <FieldGroup fields={fields}>
      <Row gap={8} align="stretch">
        {fields.map((field) => (
          <NumberField key={field.path} {...field} />
        ))}
      </Row>
    </FieldGroup>
  );
}
