import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberFieldRow } from '../../shared/form/NumberFieldRow';
import { CheckRow } from '../../ui/CheckRow';
import { BarSizePicker } from '../elementEditor/BarSizePicker';
import type { SectionProps } from './sectionProps';

export function RebarSection({ form, onChange }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { rebar } = form;
  const fields = rebar.isEvenGrid
    ? [{ path: 'rebar.spacingX', label: t('slabEditor.spacing') }]
    : [
        { path: 'rebar.spacingX', label: t('slabEditor.spacingX') },
        { path: 'rebar.spacingY', label: t('slabEditor.spacingY') },
      ];

  return (
    <>
      <BarSizePicker
        value={rebar.barSize}
        onChange={(barSize) => onChange({ ...form, rebar: { ...rebar, barSize } })}
      />
      {rebar.barSize && (
        <>
          <NumberFieldRow fields={fields} />
          <CheckRow
            label={t('slabEditor.evenGrid')}
            isChecked={rebar.isEvenGrid}
            onChange={(isEvenGrid) =>
              onChange({ ...form, rebar: { ...rebar, isEvenGrid, spacingY: rebar.spacingX } })
            }
          />
        </>
      )}
    </>
  );
}
