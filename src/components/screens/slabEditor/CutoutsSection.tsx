import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_LIST_LENGTH, removeAt } from '../../../utils/job/forms/lists';
import type { CutoutForm } from '../../../utils/job/forms/slab/slabForm';
import { useKeypadFormContext } from '../../shared/form/KeypadFormContext';
import { FieldGroup, NumberFieldRow } from '../../shared/form/NumberFieldRow';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stack';
import { EntryHeader } from '../elementEditor/EntryHeader';
import type { ListSectionProps } from './sectionProps';

const FIELD_NAMES = {
  rectangle: { size: ['length', 'width'], position: ['left', 'bottom'] },
  circle: { size: ['diameter'], position: ['left', 'bottom'] },
} as const;

const EMPTY_CUTOUTS = {
  rectangle: { shape: 'rectangle', length: null, width: null, left: null, bottom: null },
  circle: { shape: 'circle', diameter: null, left: null, bottom: null },
} as const;

interface CutoutFieldsProps {
  index: number;
  shape: CutoutForm['shape'];
  onRemove: () => void;
}

function CutoutFields({ index, shape, onRemove }: CutoutFieldsProps): ReactElement {
  const { t } = useTranslation();
  const path = `cutouts.${index}`;
  const name = t('slabEditor.cutout', { number: index + 1 });
  const rows = shape === 'custom' ? [] : [FIELD_NAMES[shape].size, FIELD_NAMES[shape].position];

  return (
    <FieldGroup fields={[{ path, label: name }]}>
      <EntryHeader name={name} onRemove={onRemove} />
      {rows.map((fieldNames, rowIndex) => (
        <NumberFieldRow
          key={rowIndex}
          fields={fieldNames.map((fieldName) => {
            const label = t(`slabEditor.cutoutFields.${fieldName}`);
            return {
              path: `${path}.${fieldName}`,
              label,
              name: t('elementEditor.entryField', { name, field: label.toLowerCase() }),
              placeholder: rowIndex > 0 ? t('slabEditor.centered') : undefined,
            };
          })}
        />
      ))}
    </FieldGroup>
  );
}

export function CutoutsSection({ form, onChange, onRemove }: ListSectionProps): ReactElement {
  const { t } = useTranslation();
  const { focusField, blurField } = useKeypadFormContext();
  const { cutouts } = form;

  function addCutout(shape: 'rectangle' | 'circle'): void {
    onChange({ ...form, cutouts: [...cutouts, EMPTY_CUTOUTS[shape]] });
    focusField(`cutouts.${cutouts.length}.${FIELD_NAMES[shape].size[0]}`);
  }

  return (
    <>
      {cutouts.map(({ shape }, index) => (
        <CutoutFields
          key={index}
          index={index}
          shape={shape}
          onRemove={() => {
            blurField();
            onRemove(
              { ...form, cutouts: removeAt(cutouts, index) },
              t('slabEditor.cutout', { number: index + 1 }),
            );
          }}
        />
      ))}
      <Row gap={8} align="stretch">
        {(['rectangle', 'circle'] as const).map((shape) => (
          <Button
            key={shape}
            flex={1}
            icon={Plus}
            label={t(`slabEditor.cutoutShapes.${shape}`)}
            accessibilityLabel={t(`slabEditor.addCutout.${shape}`)}
            isDisabled={cutouts.length >= MAX_LIST_LENGTH}
            onPress={() => addCutout(shape)}
          />
        ))}
      </Row>
    </>
  );
}
