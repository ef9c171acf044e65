import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PlanSheet, TitleStrip } from './illustrationParts';

const SAMPLE_LINES = ['concrete', 'rebar', 'forms'] as const;

/** Three priced materials and their total. */
export function BudgetIllustration(): ReactElement {
  const { t } = useTranslation();
  return (
    <PlanSheet style={{ width: 272 }}>
      <Column gap={8} style={{ padding: 14 }}>
        {SAMPLE_LINES.map((line) => (
          <Row key={line} justify="space-between">
            <Text color="canvasMuted" allowFontScaling={false}>
              {t(`paywall.sampleBudget.${line}.label`)}
            </Text>
            <Text variant="bodyStrong" color="canvasLine" allowFontScaling={false}>
              {t(`paywall.sampleBudget.${line}.cost`)}
            </Text>
          </Row>
        ))}
      </Column>
      <TitleStrip style={{ paddingHorizontal: 14 }}>
        <Text variant="bodyStrong" color="canvasLine" allowFontScaling={false}>
          {t('paywall.sampleBudget.total.label')}
        </Text>
        <Text variant="number" color="rebar" allowFontScaling={false}>
          {t('paywall.sampleBudget.total.cost')}
        </Text>
      </TitleStrip>
    </PlanSheet>
  );
}
