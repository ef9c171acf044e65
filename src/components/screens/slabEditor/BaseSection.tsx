import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberFieldRow } from '../../shared/form/NumberFieldRow';
import { CheckRow } from '../../ui/CheckRow';
import type { SectionProps } from './sectionProps';

export function BaseSection({ form, onChange }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { base } = form;
  return (
    <>
      <NumberFieldRow
        fields={[
          {
            path: 'base.gravelDepth',
            label: t('slabEditor.gravelDepth'),
            placeholder: t('common.none'),
          },
        ]}
      />
      <CheckRow
        label={t('slabEditor.vaporBarrier')}
        isChecked={base.hasVaporBarrier}
        onChange={(hasVaporBarrier) => onChange({ ...form, base: { ...base, hasVaporBarrier } })}
      />
      <CheckRow
        label={t('slabEditor.wireMesh')}
        isChecked={base.hasWireMesh}
        onChange={(hasWireMesh) => onChange({ ...form, base: { ...base, hasWireMesh } })}
      />
    </>
  );
}
