import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../../state/hooks';
import { selectPriceItems } from '../../../../state/priceBook/priceBookSelectors';
import { selectIsPaid } from '../../../../state/session/sessionSelectors';
import { selectShortLoadYd } from '../../../../state/settings/settingsSlice';
import type { Job } from '../../../../utils/api/generated/types.gen';
import { calculateBudget } from '../../../../utils/budget/calculateBudget';
import { describeBudgetLine } from '../../../../utils/budget/describeBudget';
import type { PriceTarget } from '../../../../utils/budget/priceForm';
import type { Takeoff } from '../../../../utils/takeoff/takeoff';
import { useRequirePaid } from '../../../shared/useRequirePaid';
import { ListCard } from '../../../ui/Card';
import { SectionTitle } from '../../../ui/SectionTitle';
import { Text } from '../../../ui/Text';
import { AmountRow } from '../../priceBook/AmountRow';
import { PriceSheet } from '../../priceBook/PriceSheet';
import { useWorkingContext } from '../working/useWorkingContext';
import { BudgetTotal } from './BudgetTotal';
import { LockedBudget } from './LockedBudget';

export function BudgetCard({ job, takeoff }: { job: Job; takeoff: Takeoff }): ReactElement {
  const { t } = useTranslation();
  const context = useWorkingContext();
  const requirePaid = useRequirePaid();
  const isPaid = useAppSelector(selectIsPaid);
  const priceItems = useAppSelector(selectPriceItems);
  const shortLoadYd = useAppSelector(selectShortLoadYd);
  const [target, setTarget] = useState<PriceTarget | null>(null);
  const budget = calculateBudget(takeoff, isPaid ? priceItems : [], shortLoadYd);
  const hasSteps = job.elements.some(({ type }) => type === 'steps');

  return (
    <>
      <SectionTitle>{t('budget.title')}</SectionTitle>
      {isPaid ? (
        <ListCard>
          <BudgetTotal budget={budget} />
          {budget.lines.map((line) => {
            const { title, detail, amount } = describeBudgetLine(line, context);
            return (
              <AmountRow
                key={line.item?.id ?? line.material}
                title={title}
                detail={detail}
                amount={line.item && amount}
                onPress={() => requirePaid('budget', () => setTarget(line))}
              />
            );
          })}
        </ListCard>
      ) : (
        <LockedBudget budget={budget} />
      )}
      {isPaid && hasSteps && (
        <Text variant="caption" color="textMuted">
          {t('budget.stepsNote')}
        </Text>
      )}
      {target && <PriceSheet target={target} onClose={() => setTarget(null)} />}
    </>
  );
}
