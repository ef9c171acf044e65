import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { STICK_LENGTH_FT, sumOffcutsFt } from '../../../utils/takeoff/rebar/cutList';
import type { RebarTakeoff } from '../../../utils/takeoff/rebar/rebar';
import { preventQuantityBreaks } from '../../shared/preventQuantityBreaks';
import { useFormatter } from '../../ui/FormatterContext';
import { QuantityText } from '../../ui/QuantityText';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CORNER_RADIUS } from '../../ui/theme';

const Panel = styled(Row)`
  padding: 10px 14px;
  border-radius: ${CORNER_RADIUS}px;
  background-color: ${({ theme }) => theme.colors.canvas};
`;

export function BarSizeHeader({ rebar }: { rebar: RebarTakeoff }): ReactElement {
  const { t } = useTranslation();
  const { formatCompactLength, formatCount } = useFormatter();
  const { barSize, cutListStickCount: count, cuttingPatterns } = rebar;

  return (
    <Panel gap={12}>
      <Column flex={1}>
        <Text role="heading" variant="number" color="canvasLine">
          {t('cutList.barSize', { barSize })}
        </Text>
        <Text variant="caption" color="canvasMuted">
          {t('cutList.summary', {
            stickLength: formatCompactLength(STICK_LENGTH_FT),
            offcut: preventQuantityBreaks(formatCompactLength(sumOffcutsFt(cuttingPatterns))),
          })}
        </Text>
      </Column>
      <QuantityText
        quantity={{ value: formatCount(count), unit: t('results.rebar.stickUnit', { count }) }}
        variant="heading"
        color="canvasLine"
        unitColor="canvasMuted"
      />
    </Panel>
  );
}
