import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import {
  selectShortLoadYd,
  selectUnitSystem,
  shortLoadChanged,
  unitSystemChanged,
} from '../../../state/settings/settingsSlice';
import { shortLoadYdSchema } from '../../../state/settings/settingsState';
import type { FieldRule } from '../../../utils/job/forms/fieldRules';
import type { UnitSystem } from '../../../utils/units/unitSystem';
import { KeypadFormLayout } from '../../shared/form/KeypadFormLayout';
import { NumberFieldRow } from '../../shared/form/NumberFieldRow';
import { useLiveNumberForm } from '../../shared/useLiveNumberForm';
import { Banner } from '../../ui/Banner';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/ScreenHeader';
import { SectionTitle } from '../../ui/SectionTitle';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { AccountSection } from './AccountSection';
import { CreditsRow } from './CreditsRow';
import { PlanCard } from './PlanCard';
import { TitleBlockRow } from './TitleBlockRow';

const SHORT_LOAD: FieldRule = { kind: 'volume', range: shortLoadYdSchema };
const UNIT_SYSTEMS: readonly UnitSystem[] = ['imperial', 'metric'];

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unitSystem = useAppSelector(selectUnitSystem);
  const shortLoadYd = useAppSelector(selectShortLoadYd);
  const numberForm = useLiveNumberForm({
    fields: [{ path: 'shortLoad', rule: SHORT_LOAD, value: shortLoadYd }],
    onChange: ({ value }) => dispatch(shortLoadChanged(value ?? shortLoadYd)),
  });

  // The tab bar occupies the bottom inset, which the keypad would add again. Sheets cover the bar.
  const windowInsets = useSafeAreaInsets();
  const keypadInsets = useMemo(() => ({ ...windowInsets, bottom: 0 }), [windowInsets]);

  const { blurField } = numberForm;

  // A tab stays mounted, and an open keypad would take Android's back button from the other tabs.
  useFocusEffect(useCallback(() => blurField, [blurField]));

  function changeUnitSystem(nextUnitSystem: UnitSystem): void {
    numberForm.resetFields(['shortLoad']);
    dispatch(unitSystemChanged(nextUnitSystem));
  }

  return (
    <Screen>
      <TabHeader title={t('settings.title')} />
      <SafeAreaInsetsContext value={keypadInsets}>
        <KeypadFormLayout keypadForm={numberForm}>
          <PlanCard />
          <SafeAreaInsetsContext value={windowInsets}>
            <AccountSection />
          </SafeAreaInsetsContext>
          <SectionTitle>{t('settings.units')}</SectionTitle>
          <SegmentedControl
            label={t('settings.units')}
            options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.${value}.name`) }))}
            value={unitSystem}
            onChange={changeUnitSystem}
          />
          <Text variant="caption" color="textMuted">
            {t(`settings.${unitSystem}.hint`)}
          </Text>
          <SectionTitle>{t('settings.trucks')}</SectionTitle>
          <NumberFieldRow fields={[{ path: 'shortLoad', label: t('settings.shortLoad') }]} />
          <Text variant="caption" color="textMuted">
            {t('settings.shortLoadHint')}
          </Text>
          <SectionTitle>{t('settings.planSheets')}</SectionTitle>
          <TitleBlockRow />
          <SectionTitle>{t('settings.about')}</SectionTitle>
          <CreditsRow />
          <Banner message={t('settings.disclaimer')} />
        </KeypadFormLayout>
      </SafeAreaInsetsContext>
    </Screen>
  );
}
