import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../ui/FormatterContext';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useScaledWindowWidth } from '../../ui/useTextScale';

/** Mean advance width of a figure in the `hero` variant, in points. */
const HERO_CHARACTER_WIDTH = 34;
/** The screen margins, the hero's padding and the unit, in points. */
const RESERVED_WIDTH = 90;

interface OrderFiguresProps {
  title: string;
  orderedYd: number;
  truckCount: number;
  onPress?: () => void;
}

export function OrderFigures({
  title,
  orderedYd,
  truckCount,
  onPress,
}: OrderFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { formatOrderedVolume, formatCount } = useFormatter();
  const order = formatOrderedVolume(orderedYd);
  const availableWidth = useScaledWindowWidth() - RESERVED_WIDTH;
  const isHeroSizeFitting = order.value.length * HERO_CHARACTER_WIDTH <= availableWidth;
  const trucks = t('common.truckCount', { count: truckCount });

  const label = t('results.labeledValue', { label: title, value: `${order.text}, ${trucks}` });
  const figures = (
    <Row isWrapping align="baseline" justify="space-between" style={{ columnGap: 12 }}>
      <Text variant={isHeroSizeFitting ? 'hero' : 'heading'} color="canvasLine">
        {order.value}
        <Text variant="number" color="canvasMuted" style={{ lineHeight: undefined }}>
          {` ${order.unit}`}
        </Text>
      </Text>
      <Text variant="heading" color="canvasLine">
        {formatCount(truckCount)}
        <Text variant="title" color="canvasMuted" style={{ lineHeight: undefined }}>
          {` ${t('results.order.truckUnit', { count: truckCount })}`}
        </Text>
      </Text>
    </Row>
  );

  return onPress ? (
    <Touchable label={label} accessibilityHint={t('working.open')} onPress={onPress}>
      {figures}
    </Touchable>
  ) : (
    <Column accessible role="group" aria-label={label}>
      {figures}
    </Column>
  );
}
