import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BarSize } from '../../../utils/api/generated/types.gen';
import { STICK_LENGTH_FT } from '../../../utils/takeoff/rebar/cutList';
import type { CuttingPattern } from '../../../utils/takeoff/rebar/rebar';
import { Card } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterContext';
import { QuantityText } from '../../ui/QuantityText';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { StickDiagram } from './StickDiagram';

interface PatternCardProps {
  barSize: BarSize;
  pattern: CuttingPattern;
}

export function PatternCard({ barSize, pattern }: PatternCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatCompactLength, formatCount } = useFormatter();
  const { stickCount, offcutFt } = pattern;
  const sticks = {
    value: formatCount(stickCount),
    unit: t('results.rebar.stickUnit', { count: stickCount }),
  };
  const pieces = pattern.pieces
    .map(({ count, lengthFt }) =>
      lengthFt === STICK_LENGTH_FT
        ? t('cutList.uncut')
        : t('cutList.pieces', { count, length: formatCompactLength(lengthFt) }),
    )
    .join(', ');
  const offcut =
    offcutFt > 0
      ? t('cutList.offcut', { length: formatCompactLength(offcutFt) })
      : t('cutList.noOffcut');

  return (
    <Card
      accessible
      role="group"
      aria-label={t('cutList.pattern', {
        barSize,
        sticks: `${sticks.value} ${sticks.unit}`,
        pieces,
        offcut,
      })}
      style={{ padding: 12, gap: 6 }}
    >
      <Row isWrapping align="baseline" justify="space-between">
        <QuantityText quantity={sticks} />
        <Text variant="caption" color="textMuted">
          {offcut}
        </Text>
      </Row>
      <StickDiagram pieces={pattern.pieces} />
      <Text variant="bodyStrong">{pieces}</Text>
    </Card>
  );
}
