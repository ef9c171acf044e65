import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import type { PriceItem } from '../../../utils/api/generated/types.gen';
import { CanvasPanel } from '../../ui/CanvasPanel';
import { QuantityText } from '../../ui/QuantityText';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PRICE_SECTIONS } from './priceSections';

const MATERIALS = PRICE_SECTIONS.flatMap(({ materials }) => materials);

const Segment = styled.View<{ $isFilled: boolean }>`
  flex: 1;
  height: 8px;
  border-radius: 2px;
  background-color: ${({ theme, $isFilled }) => theme.colors[$isFilled ? 'accent' : 'canvasTrack']};
`;

export function PricedCountPanel({ items }: { items: readonly PriceItem[] }): ReactElement {
  const { t } = useTranslation();
  const pricedCount = MATERIALS.filter((material) =>
    items.some((item) => item.material === material),
  ).length;

  return (
    <CanvasPanel style={{ gap: 10 }}>
      <Row gap={8} justify="space-between" align="baseline">
        <Text variant="label" color="canvasMuted">
          {t('priceBook.progress.label')}
        </Text>
        <QuantityText
          color="canvasLine"
          unitColor="canvasMuted"
          quantity={{
            value: String(pricedCount),
            unit: t('priceBook.progress.total', { total: MATERIALS.length }),
          }}
        />
      </Row>
      <Row gap={3} aria-hidden>
        {MATERIALS.map((material, index) => (
          <Segment key={material} $isFilled={index < pricedCount} />
        ))}
      </Row>
      <Text variant="caption" color="canvasLine">
        {t(pricedCount === 0 ? 'priceBook.progress.empty' : 'priceBook.progress.started')}
      </Text>
    </CanvasPanel>
  );
}
