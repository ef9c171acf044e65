import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIST_ROW_STYLE } from '../../ui/ListRow';
import { QuantityText } from '../../ui/QuantityText';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface QuantityRowProps {
  label: string;
  detail?: string;
  value: string;
  unit?: string;
}

/** A list row that a screen reader reads as one phrase: "Form board, 2×4: 100 lf". */
export function QuantityRow({ label, detail, value, unit = '' }: QuantityRowProps): ReactElement {
  const { t } = useTranslation();
  const phrase = t('results.labeledValue', { label, value: `${value} ${unit}`.trim() });

  return (
    <Row
      accessible
      role="group"
      aria-label={detail ? `${phrase}, ${detail}` : phrase}
      style={LIST_ROW_STYLE}
    >
      <Column flex={1}>
        <Text>{label}</Text>
        {detail && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </Column>
      <QuantityText quantity={{ value, unit }} />
    </Row>
  );
}
