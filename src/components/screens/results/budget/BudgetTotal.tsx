import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Budget } from '../../../../utils/budget/calculateBudget';
import { describeBudgetTotal } from '../../../../utils/budget/describeBudget';
import { CanvasPanel } from '../../../ui/CanvasPanel';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

export function BudgetTotal({ budget }: { budget: Budget }): ReactElement {
  const { t } = useTranslation();
  const { amount, omissionNote } = describeBudgetTotal(budget, t);
  const isEmpty = budget.totalCents === null;
  const label = t(omissionNote === null || isEmpty ? 'budget.total' : 'budget.partialTotal');
  const note = isEmpty ? t('budget.empty') : (omissionNote ?? t('budget.complete'));

  return (
    <CanvasPanel
      accessible
      role="group"
      aria-label={t('results.labeledValue', { label, value: `${amount}. ${note}` })}
      style={{ gap: 4, borderRadius: 0, paddingHorizontal: 14, paddingTop: 12 }}
    >
      <Row isWrapping align="baseline" justify="space-between" style={{ columnGap: 8 }}>
        <Text variant="label" color="canvasMuted">
          {label}
        </Text>
        <Text variant={isEmpty ? 'number' : 'heading'} color="canvasLine">
          {amount}
        </Text>
      </Row>
      <Text variant="caption" color={omissionNote === null || isEmpty ? 'canvasMuted' : 'rebar'}>
        {note}
      </Text>
    </CanvasPanel>
  );
}
