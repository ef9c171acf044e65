import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import type { Job, JobElement } from '../../../utils/api/generated/types.gen';
import { upsertElement } from '../../../utils/job/upsertElement';
import { calculateOrder } from '../../../utils/takeoff/calculateOrder';
import { useFormatter } from '../../ui/FormatterContext';
import { QuantityText } from '../../ui/QuantityText';
import { Text } from '../../ui/Text';
import { SCREEN_MARGIN } from '../../ui/theme';

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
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

/** The order of the element's pour, with the element as it is being typed. */
export function OrderBar({ job, element, isIncomplete, bottomInset }: OrderBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatArea, formatOrderedVolume, formatVolume } = useFormatter();
  const order = useMemo(
    () => element && calculateOrder(upsertElement(job, element)),
    [job, element],
  );
  const own = order?.elements.find(({ elementId }) => elementId === element?.id);
  const pour = order?.pours.find(({ pourNumber }) => pourNumber === element?.pourNumber);
  const { value, unit } = formatOrderedVolume(pour?.orderedYd ?? 0);

  const detail = own
    ? t('elementEditor.slabDetail', {
        area: formatArea(own.areaSqFt).text,
        exact: formatVolume(own.exactYd).value,
      })
    : t(isIncomplete ? 'elementEditor.incomplete' : 'elementEditor.invalid');
  const isShared = pour !== undefined && pour.elementIds.length > 1;

  return (
    <Bar role="status" style={{ paddingBottom: 6 + bottomInset }}>
      <QuantityText
        variant="heading"
        color={pour ? 'canvasLine' : 'canvasMuted'}
        unitColor="canvasMuted"
        quantity={{
          value: pour ? value : '–',
          unit: t(isShared ? 'elementEditor.pourToOrder' : 'elementEditor.toOrder', { unit }),
        }}
      />
      <Text variant="caption" color="canvasMuted" align="right">
        {detail}
      </Text>
    </Bar>
  );
}
