import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIST_ROW_STYLE } from '../../../ui/ListRow';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

interface WorkingRowProps {
  label: string;
  formula?: string;
  text: string;
}

/** A figure with its formula under it. It opens nothing. */
export function WorkingRow({ label, formula, text }: WorkingRowProps): ReactElement {
  const { t } = useTranslation();
  const phrase = t('results.labeledValue', { label, value: text });

  return (
    <Row
      accessible
      role="group"
      aria-label={formula ? `${phrase}, ${formula}` : phrase}
      style={LIST_ROW_STYLE}
    >
      <Column flex={1} gap={1}>
        <Row gap={12} justify="space-between" align="baseline">
          <Text>{label}</Text>
          <Text variant="title" style={{ flexShrink: 0 }}>
            {text}
          </Text>
        </Row>
        {formula && (
          <Text variant="caption" color="textMuted">
            {formula}
          </Text>
        )}
      </Column>
    </Row>
  );
}
