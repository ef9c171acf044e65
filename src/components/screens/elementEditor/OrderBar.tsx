import type { TFunction } from 'i18next';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import type { Job, JobElement } from '../../../utils/api/generated/types.gen';
import type { Formatter } from '../../../utils/i18n/createFormatter';
import { getPourName } from '../../../utils/job/pours';
import { upsertElement } from '../../../utils/job/upsertElement';
import { calculateOrder } from '../../../utils/takeoff/calculateOrder';
import type { Order } from '../../../utils/takeoff/order/order';
import { useFormatter } from '../../ui/FormatterContext';
import { QuantityText } from '../../ui/QuantityText';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { useScaledWindowWidth } from '../../ui/useTextScale';

/** Below this scaled window width, two pours do not fit beside the headline. */
const MIN_SIDE_BY_SIDE_WIDTH = 310;

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  column-gap: 12px;
  padding: 6px ${SCREEN_MARGIN}px;
  background-color: ${({ theme }) => theme.colors.canvas};
`;

interface OrderBarProps {
  job: Job;
  element: JobElement | null;
  /** True when `element` is null for want of input, and not for invalid input. */
  isIncomplete: boolean;
  bottomInset: number;
}

interface OrderSummary {
  headline: { value: string; unit: string };
  details: string[];
}

/** One pour headlines its order. An element in two pours headlines its own exact volume. */
function summarizeOrder(
  job: Job,
  order: Order,
  elementId: string,
  t: TFunction,
  { formatArea, formatOrderedVolume, formatVolume }: Formatter,
): OrderSummary {
  const own = order.elements.find((element) => element.elementId === elementId);
  const pours = order.pours.filter(({ elementIds }) => elementIds.includes(elementId));
  const exact = formatVolume(own?.exactYd ?? 0);
  const [pour] = pours;

  if (!pour || pours.length > 1) {
    return {
      headline: { value: exact.value, unit: t('elementEditor.exact', { unit: exact.unit }) },
      details: pours.map(({ pourNumber, orderedYd }) =>
        t('elementEditor.pourOrder', {
          pour: getPourName(job, pourNumber, t),
          ordered: formatOrderedVolume(orderedYd).value,
        }),
      ),
    };
  }
  const { value, unit } = formatOrderedVolume(pour.orderedYd);
  const unitKey = pour.elementIds.length > 1 ? 'pourToOrder' : 'toOrder';
  const detail = own?.areaSqFt
    ? t('elementEditor.slabDetail', { area: formatArea(own.areaSqFt).text, exact: exact.value })
    : t('elementEditor.exactDetail', { exact: exact.value });
  return { headline: { value, unit: t(`elementEditor.${unitKey}`, { unit }) }, details: [detail] };
}

/** The order of the element's pours, with the element as it is being typed. */
export function OrderBar({ job, element, isIncomplete, bottomInset }: OrderBarProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isNarrow = useScaledWindowWidth() < MIN_SIDE_BY_SIDE_WIDTH;
  const summary = useMemo(() => {
    if (!element) return null;
    const order = calculateOrder(upsertElement(job, element));
    return summarizeOrder(job, order, element.id, t, formatter);
  }, [job, element, t, formatter]);

  const { headline, details } = summary ?? {
    headline: {
      value: '–',
      unit: t('elementEditor.toOrder', { unit: formatter.formatVolume(0).unit }),
    },
    details: [t(isIncomplete ? 'elementEditor.incomplete' : 'elementEditor.invalid')],
  };
  const isStacked = isNarrow && details.length > 1;
  const detailTexts = details.map((detail, index) => (
    <Text key={index} variant="caption" color="canvasMuted" align="right" numberOfLines={2}>
      {detail}
    </Text>
  ));

  return (
    <Bar
      role="status"
      style={{ paddingBottom: 6 + bottomInset, flexWrap: isStacked ? 'wrap' : 'nowrap' }}
    >
      <QuantityText
        variant="heading"
        color={summary ? 'canvasLine' : 'canvasMuted'}
        unitColor="canvasMuted"
        quantity={headline}
      />
      {isStacked ? (
        <Row isWrapping style={{ width: '100%', justifyContent: 'space-between', columnGap: 8 }}>
          {detailTexts}
        </Row>
      ) : (
        <Column flex={1}>{detailTexts}</Column>
      )}
    </Bar>
  );
}
