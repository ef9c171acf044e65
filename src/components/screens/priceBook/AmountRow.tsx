import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface AmountRowProps {
  title: string;
  detail: string;
  /** Null shows "Not priced" and "Add price". */
  amount: string | null;
  warning?: string;
  onPress: () => void;
}

/** A row of the price book or of a budget. It reads as "Concrete: $165.00, per yd³". */
export function AmountRow({
  title,
  detail,
  amount,
  warning,
  onPress,
}: AmountRowProps): ReactElement {
  const { t } = useTranslation();
  const value = [amount ?? t('budget.notPriced'), detail, warning].filter(Boolean).join(', ');

  return (
    <ListRow
      title={title}
      subtitle={detail}
      accessibilityLabel={t('results.labeledValue', { label: title, value })}
      onPress={onPress}
      trailing={
        amount === null ? (
          <Column align="flex-end" gap={1}>
            <Text color="textMuted">{t('budget.notPriced')}</Text>
            <Row gap={2}>
              <Icon glyph={Plus} color="accentText" size={14} />
              <Text variant="captionStrong" color="accentText">
                {t('budget.addPrice')}
              </Text>
            </Row>
          </Column>
        ) : (
          <Text variant="number" style={{ flexShrink: 0 }}>
            {amount}
          </Text>
        )
      }
    >
      {warning && <Badge tone="warning" label={warning} />}
    </ListRow>
  );
}
