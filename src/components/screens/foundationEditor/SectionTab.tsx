import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberFieldRow } from '../../shared/form/NumberFieldRow';
import { CheckRow } from '../../ui/CheckRow';
import { Text } from '../../ui/Text';
import type { TabProps } from './tabProps';

const FIELD_ROWS = [
  ['footingWidth', 'footingDepth'],
  ['wallHeight', 'wallThickness'],
] as const;

export function SectionTab({ form, onChange }: TabProps): ReactElement {
  const { t } = useTranslation();
  const { section } = form;
  return (
    <>
      {FIELD_ROWS.map((names) => (
        <NumberFieldRow
          key={names[0]}
          fields={names.map((name) => ({
            path: `section.${name}`,
            label: t(`foundationEditor.${name}`),
          }))}
        />
      ))}
      <Text variant="caption" color="textMuted">
        {t('foundationEditor.footingOnlyHint')}
      </Text>
      <CheckRow
        label={t('foundationEditor.trenchPoured')}
        hint={t('foundationEditor.trenchPouredHint')}
        isChecked={section.isTrenchPoured}
        onChange={(isTrenchPoured) =>
          onChange({ ...form, section: { ...section, isTrenchPoured } })
        }
      />
    </>
  );
}
