import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useAppSelector } from '../../../state/hooks';
import { selectLastJobSettings } from '../../../state/jobs/jobSelectors';
import type { FieldInput } from '../../../utils/job/forms/fieldInput';
import { PLAN_LENGTH, SECTION_SIZE, WASTE } from '../../../utils/job/forms/fieldRules';
import { createFormReader } from '../../../utils/job/forms/formReader';
import { calculateLastTruckOrder } from '../../../utils/takeoff/order/lastTruckOrder';
import type { RootScreenProps } from '../../navigation/routes';
import { KeypadFormLayout } from '../../shared/form/KeypadFormLayout';
import { FieldGroup, NumberField, NumberFieldRow } from '../../shared/form/NumberFieldRow';
import { useKeypadForm } from '../../shared/form/useKeypadForm';
import { useFormatter } from '../../ui/FormatterContext';
import { OrderedVolumeBar } from '../../ui/OrderedVolumeBar';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTextScale } from '../../ui/useTextScale';
import { CallInPanel } from './CallInPanel';

type LastTruckForm = Record<'length' | 'width' | 'depth' | 'waste', FieldInput>;

/** The least window height, at the default text size, that fits the panel, fields and keypad. */
const MIN_PANEL_WINDOW_HEIGHT = 760;
const SIZE_PATHS = ['length', 'width', 'depth'] as const;

/** A calculator whose form is local state: it never writes to the store. */
export function LastTruckScreen({ navigation }: RootScreenProps<'LastTruck'>): ReactElement {
  const { t } = useTranslation();
  const { wastePct, truckCapacityYd } = useAppSelector(selectLastJobSettings);
  const hasPanel = useWindowDimensions().height >= MIN_PANEL_WINDOW_HEIGHT * useTextScale();
  const [form, setForm] = useState<LastTruckForm>({
    length: null,
    width: null,
    depth: null,
    waste: wastePct,
  });

  const reader = createFormReader(form);
  const params = {
    lengthFt: reader.readField('length', PLAN_LENGTH),
    widthFt: reader.readField('width', PLAN_LENGTH),
    depthIn: reader.readField('depth', SECTION_SIZE),
    wastePct: reader.readOptionalField('waste', { ...WASTE, isSkippedByNext: true }) ?? wastePct,
    truckCapacityYd,
  };
  const order = reader.hasErrors() ? null : calculateLastTruckOrder(params);
  const keypadForm = useKeypadForm({
    form,
    state: reader,
    onChange: setForm,
    initialPath: 'length',
  });
  const hasVisibleError = Object.keys(form).some((path) => keypadForm.getVisibleError(path));
  const prompt = t(hasVisibleError ? 'lastTruck.fixEntry' : 'lastTruck.prompt');
  const wastePlaceholder = useFormatter().formatPercent(wastePct);

  function renderBar(bottomInset: number): ReactElement {
    const caption = order ? t('lastTruck.callIn') : prompt;
    return (
      <OrderedVolumeBar orderedYd={order?.orderedYd} caption={caption} bottomInset={bottomInset} />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('lastTruck.title')} onBack={navigation.goBack} />
      <KeypadFormLayout keypadForm={keypadForm} renderFooter={hasPanel ? undefined : renderBar}>
        {hasPanel && (
          <CallInPanel order={order} prompt={prompt} truckCapacityYd={truckCapacityYd} />
        )}
        <NumberFieldRow
          fields={SIZE_PATHS.map((path) => ({ path, label: t(`lastTruck.${path}`) }))}
        />
        <FieldGroup fields={[{ path: 'waste', label: t('lastTruck.waste') }]}>
          <Row gap={12}>
            <NumberField path="waste" label={t('lastTruck.waste')} placeholder={wastePlaceholder} />
            <Column flex={2}>
              <Text variant="caption" color="textMuted">
                {t('lastTruck.hint')}
              </Text>
            </Column>
          </Row>
        </FieldGroup>
      </KeypadFormLayout>
    </Screen>
  );
}
