import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getInteriorFootingPath } from '../../../utils/job/forms/foundation/layoutPaths';
import { removeAt } from '../../../utils/job/forms/lists';
import { NumberFieldRow } from '../../shared/form/NumberFieldRow';
import { Column } from '../../ui/Stack';
import { EntryHeader } from '../elementEditor/EntryHeader';
import type { LayoutProps } from './tabProps';

const FIELD_NAMES = ['length', 'width', 'depth'] as const;

export function InteriorFootings({ layout, onRemove }: LayoutProps): ReactElement[] {
  const { t } = useTranslation();
  const { interiorFootings } = layout;

  return interiorFootings.map((_, index) => {
    const name = t('foundationEditor.interiorFooting', { number: index + 1 });
    const fields = FIELD_NAMES.map((fieldName) => {
      const label = t(`foundationEditor.interiorFootingFields.${fieldName}`);
      return {
        path: `${getInteriorFootingPath(index)}.${fieldName}`,
        label,
        name: t('elementEditor.entryField', { name, field: label.toLowerCase() }),
      };
    });
    return (
      <Column key={index} gap={6}>
        <EntryHeader
          name={name}
          onRemove={() =>
            onRemove({ ...layout, interiorFootings: removeAt(interiorFootings, index) }, name)
          }
        />
        <NumberFieldRow fields={fields} />
      </Column>
    );
  });
}
