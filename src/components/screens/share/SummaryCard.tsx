import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled, ThemeProvider } from 'styled-components/native';
import type { Job } from '../../../utils/api/generated/types.gen';
import { getPourName } from '../../../utils/job/pours';
import { calculateTakeoff } from '../../../utils/takeoff/calculateTakeoff';
import { describeOrder } from '../../shared/describeOrder';
import { useDateText } from '../../shared/useDateText';
import { Divider } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterContext';
import { Logo } from '../../ui/Logo';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createTheme } from '../../ui/theme';
import { OrderFigures } from '../results/OrderFigures';
import { listSummaryMaterials } from './listSummaryMaterials';
import { SummaryDrawing } from './SummaryDrawing';

/** The shared image has the same colors in both color schemes. */
const CARD_THEME = createTheme('light', 1);

const CanvasSection = styled.View`
  padding: 14px 0;
  gap: 8px;
  border-bottom-width: 4px;
  border-bottom-color: ${({ theme }) => theme.colors.accent};
  background-color: ${({ theme }) => theme.colors.canvas};
`;

const PaperSection = styled.View`
  padding: 12px 16px;
  gap: 10px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

export function SummaryCard({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dateText = useDateText();
  const takeoff = useMemo(() => calculateTakeoff(job), [job]);
  const materials = listSummaryMaterials(takeoff, { t, formatter });
  const title = t('results.order.title');

  return (
    <ThemeProvider theme={CARD_THEME}>
      <CanvasSection>
        <Column style={{ paddingHorizontal: 16 }}>
          <Text variant="number" color="canvasLine" numberOfLines={2}>
            {job.name}
          </Text>
          <Text variant="caption" color="canvasMuted" numberOfLines={2}>
            {[job.address || job.placeLabel, dateText].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <SummaryDrawing elements={job.elements} />
        <Column style={{ paddingHorizontal: 16 }}>
          <Text variant="label" color="rebar">
            {title}
          </Text>
          <OrderFigures
            title={title}
            orderedYd={takeoff.orderedYd}
            truckCount={takeoff.truckCount}
          />
          {takeoff.pours.map((pour) =>
            takeoff.pours.length === 1 ? (
              <Text key={pour.pourNumber} variant="caption" color="canvasMuted">
                {describeOrder(pour, formatter, t)}
              </Text>
            ) : (
              <Row key={pour.pourNumber} justify="space-between" gap={12}>
                <Text color="canvasMuted" numberOfLines={1}>
                  {getPourName(job, pour.pourNumber, t)}
                </Text>
                <Text variant="bodyStrong" color="canvasLine" style={{ flexShrink: 0 }}>
                  {formatter.formatOrderedVolume(pour.orderedYd).text}
                </Text>
              </Row>
            ),
          )}
        </Column>
      </CanvasSection>
      <PaperSection>
        {materials.length > 0 && (
          <>
            <Row isWrapping align="flex-start" justify="space-between" style={{ rowGap: 6 }}>
              {materials.map(({ label, amount }) => (
                <Column key={label} style={{ width: '48%' }}>
                  <Text variant="number">{amount}</Text>
                  <Text variant="caption" color="textMuted" style={{ marginTop: -3 }}>
                    {label}
                  </Text>
                </Column>
              ))}
            </Row>
            <Divider />
          </>
        )}
        <Row gap={10}>
          <Logo size={34} />
          <Column flex={1}>
            <Text variant="bodyStrong">{t('share.card.brand')}</Text>
            <Text variant="caption" color="textMuted" style={{ fontSize: 12, lineHeight: 15 }}>
              {t('results.disclaimer')}
            </Text>
          </Column>
        </Row>
      </PaperSection>
    </ThemeProvider>
  );
}
