import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeBudgetLine } from '../../../../utils/budget/describeBudget';
import type { Budget } from '../../../../utils/budget/calculateBudget';
import type { RootNavigation } from '../../../navigation/routes';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { LockedRows } from '../../priceBook/LockedRows';
import { useWorkingContext } from '../working/useWorkingContext';

const PREVIEW_LINE_COUNT = 2;

export function LockedBudget({ budget }: { budget: Budget }): ReactElement {
  const { t } = useTranslation();
  const context = useWorkingContext();
  const navigation = useNavigation<RootNavigation>();
  const rows = budget.lines
    .slice(0, PREVIEW_LINE_COUNT)
    .map((line) => describeBudgetLine(line, context));

  return (
    <LockedRows rows={rows}>
      <Column gap={12} padding={14}>
        <Column gap={2}>
          <Text variant="number">{t('budget.locked.title')}</Text>
          <Text variant="caption" color="textMuted">
            {t('budget.locked.message')}
          </Text>
        </Column>
        <Button
          icon={Lock}
          label={t('budget.locked.action')}
          onPress={() => navigation.navigate('Paywall', { feature: 'budget' })}
        />
      </Column>
    </LockedRows>
  );
}
