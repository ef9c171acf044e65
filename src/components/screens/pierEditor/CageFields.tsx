import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PierForm } from '../../../utils/job/forms/pier/pierForm';
import { TIE_BAR_SIZE } from '../../../utils/takeoff/pier/pierBars';
import { COVER_NM } from '../../../utils/takeoff/rebar/barSet';
import { convertNmToInches } from '../../../utils/units/nanometers';
import { NumberFieldRow } from '../../shared/form/NumberFieldRow';
import { useFormatter } from '../../ui/FormatterContext';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { BarSizePicker } from '../elementEditor/BarSizePicker';

interface CageFieldsProps {
  form: PierForm;
  onChange: (form: PierForm) => void;
}

export function CageFields({ form, onChange }: CageFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatSectionLength } = useFormatter();
  const cover = formatSectionLength(convertNmToInches(COVER_NM));
  return (
    <>
      <SectionTitle>{t('pierEditor.rebar')}</SectionTitle>
      <BarSizePicker
        value={form.isReinforced ? form.barSize : null}
        onChange={(barSize) =>
          onChange({ ...form, isReinforced: barSize !== null, barSize: barSize ?? form.barSize })
        }
      />
      {form.isReinforced && (
        <>
          <NumberFieldRow
            fields={[
              { path: 'verticalBarCount', label: t('pierEditor.verticalBarCount') },
              { path: 'tieSpacingIn', label: t('pierEditor.tieSpacing') },
            ]}
          />
          <Text variant="caption" color="textMuted">
            {t('pierEditor.cageHint', { cover, barSize: TIE_BAR_SIZE })}
          </Text>
        </>
      )}
    </>
  );
}
