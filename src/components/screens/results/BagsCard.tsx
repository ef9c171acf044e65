import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PourOrder } from '../../../utils/takeoff/order/order';
import { Card } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterContext';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { CardHeading } from './CardHeading';

interface BagsCardProps {
  title: string;
  pour: PourOrder;
  onFigurePress: () => void;
}

export function BagsCard({ title, pour, onFigurePress }: BagsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatWeight } = useFormatter();
  const bags = [
    { weightLb: 80, bagCount: pour.bagCount80Lb },
    { weightLb: 60, bagCount: pour.bagCount60Lb },
    { weightLb: 40, bagCount: pour.bagCount40Lb },
  ];

  return (
    <Card style={{ padding: 14, gap: 10 }}>
      <CardHeading title={title} detail={t('results.bags.hint')} />
      <Row gap={8} align="flex-end">
        {bags.map(({ weightLb, bagCount }) => {
          const label = t('results.bags.size', { weight: formatWeight(weightLb).text });
          const value = formatCount(bagCount);
          return (
            <Touchable
              key={weightLb}
              label={t('results.labeledValue', { label, value })}
              accessibilityHint={t('working.open')}
              onPress={onFigurePress}
              style={{ flex: 1 }}
            >
              <Text variant="label" color="textMuted">
                {label}
              </Text>
              <Text variant="number">{value}</Text>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
}
