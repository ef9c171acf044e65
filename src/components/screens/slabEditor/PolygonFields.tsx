import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listEdges } from '../../../utils/geometry/contour';
import { MAX_LIST_LENGTH, replaceAt } from '../../../utils/job/forms/lists';
import {
  changePointEntry,
  getPointCount,
  insertPoint,
  removePoint,
} from '../../../utils/job/forms/slab/editOutline';
import { useKeypadFormContext } from '../../shared/form/KeypadFormContext';
import { NumberField } from '../../shared/form/NumberFieldRow';
import type { SheetAction } from '../../ui/ActionSheet';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useFormatter } from '../../ui/FormatterContext';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { EntryRow } from '../elementEditor/EntryRow';
import { LegRow } from '../elementEditor/LegRow';
import type { ListSectionProps } from './sectionProps';

/** Two sides and the closing one make a triangle. */
const MIN_POINT_COUNTS = { sides: 2, corners: 3 };

export function PolygonFields({
  form,
  params,
  onChange,
  onRemove,
}: ListSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatPlanLength } = useFormatter();
  const { focusField, blurField, fields } = useKeypadFormContext();
  const { size } = form;
  const { pointEntry } = size;
  const pointCount = getPointCount(size);
  const canAdd = pointCount < MAX_LIST_LENGTH - 1;

  function addPoint(index: number): void {
    onChange(insertPoint(form, index));
    focusField(`size.${pointEntry}.${index}.${pointEntry === 'sides' ? 'length' : 'x'}`);
  }

  function listActions(index: number): SheetAction[] {
    const insert = {
      label: t('elementEditor.insertBefore'),
      icon: BetweenHorizontalStart,
      onPress: () => addPoint(index),
    };
    const remove = {
      label: t('elementEditor.remove'),
      icon: Trash,
      isDestructive: true,
      onPress: () => {
        blurField();
        const nameKey = pointEntry === 'sides' ? 'slabEditor.side' : 'slabEditor.corner';
        onRemove(removePoint(form, index), t(nameKey, { number: index + 1 }));
      },
    };
    return [
      ...(canAdd ? [insert] : []),
      ...(pointCount > MIN_POINT_COUNTS[pointEntry] ? [remove] : []),
    ];
  }

  function describeClosing(): string {
    if (pointEntry === 'corners') return t('slabEditor.cornersHint');
    const isMeasured = Object.entries(fields).every(
      ([path, { rule, value }]) =>
        !path.startsWith('size.sides') || rule.range.safeParse(value).success,
    );
    if (!isMeasured) return t('slabEditor.sidesHint');
    const closingEdge = listEdges(params)[pointCount];
    return closingEdge
      ? t('slabEditor.closingSide', { length: formatPlanLength(closingEdge.lengthFt) })
      : t('slabEditor.outlineCloses');
  }

  const addButton = (
    <Button
      label={t(pointEntry === 'sides' ? 'slabEditor.addSideShort' : 'slabEditor.addCorner')}
      accessibilityLabel={t(pointEntry === 'sides' ? 'slabEditor.addSide' : 'slabEditor.addCorner')}
      icon={Plus}
      isDisabled={!canAdd}
      onPress={() => addPoint(pointCount)}
    />
  );

  return (
    <>
      <SegmentedControl
        label={t('slabEditor.pointEntry')}
        options={
          [
            { value: 'sides', label: t('slabEditor.bySides') },
            { value: 'corners', label: t('slabEditor.byCorners') },
          ] as const
        }
        value={pointEntry}
        onChange={(value) => onChange(changePointEntry(form, value))}
      />
      {pointEntry === 'sides'
        ? size.sides.map((side, index) => (
            <LegRow
              key={index}
              path={`size.sides.${index}`}
              index={index}
              name={t('slabEditor.side', { number: index + 1 })}
              turn={side.turn}
              addButton={index === pointCount - 1 ? addButton : undefined}
              actions={listActions(index)}
              onTurnChange={(turn) => {
                const sides = replaceAt(size.sides, index, { ...side, turn });
                onChange({ ...form, size: { ...size, sides } });
              }}
            />
          ))
        : size.corners.map((_, index) => (
            <CornerRow key={index} index={index} actions={listActions(index)} />
          ))}
      {pointEntry === 'corners' && addButton}
      <Banner message={describeClosing()} />
    </>
  );
}

function CornerRow({ index, actions }: { index: number; actions: SheetAction[] }): ReactElement {
  const { t } = useTranslation();
  const name = t('slabEditor.corner', { number: index + 1 });
  const fields = (['x', 'y'] as const).map((axis) => ({
    path: `size.corners.${index}.${axis}`,
    label: t(`slabEditor.axes.${axis}`),
    name: t(`slabEditor.cornerAxes.${axis}`, { name }),
  }));
  return (
    <EntryRow index={index} name={name} fields={fields} actions={actions}>
      {fields.map((field) => (
        <NumberField key={field.path} {...field} />
      ))}
    </EntryRow>
  );
}
