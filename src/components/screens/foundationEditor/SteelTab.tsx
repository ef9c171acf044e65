import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoundationForm } from '../../../utils/job/forms/foundation/foundationForm';
import { NumberFieldRow } from '../../shared/form/NumberFieldRow';
import { CheckRow } from '../../ui/CheckRow';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { BarSizePicker } from '../elementEditor/BarSizePicker';
import type { TabProps } from './tabProps';

export function SteelTab({ form, onChange }: TabProps): ReactElement {
  const { t } = useTranslation();
  const { steel } = form;

  function changeSteel(changes: Partial<FoundationForm['steel']>): void {
    onChange({ ...form, steel: { ...steel, ...changes } });
  }

  return (
    <>
      <BarSizePicker value={steel.barSize} onChange={(barSize) => changeSteel({ barSize })} />
      {steel.barSize && (
        <>
          <NumberFieldRow
            fields={(['horizontalBarCount', 'uprightSpacing'] as const).map((name) => ({
              path: `steel.${name}`,
              label: t(`foundationEditor.${name}`),
            }))}
          />
          <Text variant="caption" color="textMuted">
            {t('foundationEditor.horizontalBarsHint')}
          </Text>
          <CheckRow
            label={t('foundationEditor.cornerBars')}
            hint={t('foundationEditor.cornerBarsHint')}
            isChecked={steel.hasCornerBars}
            onChange={(hasCornerBars) => changeSteel({ hasCornerBars })}
          />
        </>
      )}
      <Row gap={8}>
        <Column flex={1}>
          <CheckRow
            label={t('foundationEditor.bolts')}
            isChecked={steel.hasBolts}
            onChange={(hasBolts) => changeSteel({ hasBolts })}
          />
        </Column>
        {steel.hasBolts && (
          <Column flex={1}>
            <NumberFieldRow
              fields={[{ path: 'steel.boltSpacing', label: t('foundationEditor.boltSpacing') }]}
            />
          </Column>
        )}
      </Row>
    </>
  );
}
