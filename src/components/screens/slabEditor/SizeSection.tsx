import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SlabShape } from '../../../utils/api/generated/types.gen';
import { zSlabShape } from '../../../utils/api/generated/zod.gen';
import { changeShape } from '../../../utils/job/forms/slab/editOutline';
import { OUTLINE_PATH } from '../../../utils/job/forms/slab/readSlabForm';
import { useKeypadFormContext } from '../../shared/form/KeypadFormContext';
import { FieldGroup, NumberFieldRow } from '../../shared/form/NumberFieldRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { PolygonFields } from './PolygonFields';
import type { ListSectionProps } from './sectionProps';

const FIELD_ROWS = {
  rectangle: [['length', 'width', 'thickness']],
  lShape: [
    ['length', 'width'],
    ['notchLength', 'notchWidth', 'thickness'],
  ],
  circle: [['diameter', 'thickness']],
  polygon: [['thickness']],
} as const;

/** Fits the longest label of a three-field row at 320 pt with 130% text. */
const THICKNESS_FLEX = 1.2;

export function SizeSection(props: ListSectionProps): ReactElement {
  const { form, onChange } = props;
  const { t } = useTranslation();
  const { focusFirstEmptyField } = useKeypadFormContext();
  const { shape } = form.size;

  function selectShape(nextShape: SlabShape): void {
    onChange(changeShape(form, nextShape));
    focusFirstEmptyField();
  }

  return (
    <>
      <SegmentedControl
        label={t('slabEditor.shape')}
        options={zSlabShape.options.map((value) => ({
          value,
          label: t(`slabEditor.shapes.${value}`),
        }))}
        value={shape}
        onChange={selectShape}
      />
      {shape === 'polygon' && <PolygonFields {...props} />}
      <FieldGroup fields={[{ path: OUTLINE_PATH, label: t('slabEditor.outline') }]} />
      {FIELD_ROWS[shape].map((names) => (
        <NumberFieldRow
          key={names[0]}
          fields={names.map((name) => ({
            path: `size.${name}`,
            label: t(`slabEditor.${name}`),
            flex: name === 'thickness' ? THICKNESS_FLEX : 1,
          }))}
        />
      ))}
    </>
  );
}
