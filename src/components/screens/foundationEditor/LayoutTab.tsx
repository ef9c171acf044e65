import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoundationParams } from '../../../utils/api/generated/types.gen';
import { convertToRectangle } from '../../../utils/job/forms/foundation/createFoundationForm';
import { convertToWalls, openOutline } from '../../../utils/job/forms/foundation/editLayout';
import type {
  FoundationForm,
  LayoutForm,
} from '../../../utils/job/forms/foundation/foundationForm';
import type { DraftReading } from '../../../utils/job/forms/readDraft';
import { useKeypadFormContext } from '../../shared/form/KeypadFormContext';
import { NumberFieldRow } from '../../shared/form/NumberFieldRow';
import { CheckRow } from '../../ui/CheckRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { AddButtons } from './AddButtons';
import { InteriorFootings } from './InteriorFootings';
import { OutlineStatus } from './OutlineStatus';
import type { LayoutProps, TabProps } from './tabProps';
import { WallList } from './WallList';

interface LayoutTabProps extends TabProps {
  reading: DraftReading<FoundationParams>;
  selectedWallIndex: number | null;
  onWallSelect: (wallIndex: number) => void;
  onRemove: (form: FoundationForm, entryName: string) => void;
}

export function LayoutTab({
  form,
  reading,
  selectedWallIndex,
  onWallSelect,
  onChange,
  onRemove,
}: LayoutTabProps): ReactElement {
  const { t } = useTranslation();
  const { blurField, focusFirstEmptyField } = useKeypadFormContext();
  const { layout } = form;
  const { params } = reading;
  const isRectangle = layout.shape === 'rectangle';
  const hasPops = params.segments.some(({ pops }) => pops.length > 0);
  const layoutProps: LayoutProps = {
    layout,
    params,
    onChange: (nextLayout) => onChange({ ...form, layout: nextLayout }),
    onRemove: (nextLayout, entryName) => onRemove({ ...form, layout: nextLayout }, entryName),
  };

  function selectShape(shape: LayoutForm['shape']): void {
    if (shape === layout.shape) return;
    layoutProps.onChange(isRectangle ? convertToWalls(layout) : convertToRectangle(layout, params));
    focusFirstEmptyField();
  }

  function changeClosure(isClosed: boolean): void {
    blurField();
    layoutProps.onChange(isClosed ? { ...layout, isClosed } : openOutline(layout, params));
  }

  return (
    <>
      <SegmentedControl
        label={t('foundationEditor.shape')}
        options={(['rectangle', 'walls'] as const).map((value) => ({
          value,
          label: t(`foundationEditor.shapes.${value}`),
        }))}
        value={layout.shape}
        onChange={selectShape}
      />
      {isRectangle && (
        <NumberFieldRow
          fields={(['length', 'width'] as const).map((name) => ({
            path: `layout.${name}`,
            label: t(`foundationEditor.${name}`),
          }))}
        />
      )}
      {(!isRectangle || hasPops) && (
        <WallList {...layoutProps} selectedIndex={selectedWallIndex} onSelect={onWallSelect} />
      )}
      <OutlineStatus layout={layout} reading={reading} onChange={layoutProps.onChange} />
      <InteriorFootings {...layoutProps} />
      <AddButtons form={form} wallIndex={selectedWallIndex ?? 0} onChange={layoutProps.onChange} />
      {!isRectangle && (
        <CheckRow
          label={t('foundationEditor.closed')}
          hint={t('foundationEditor.closedHint')}
          isChecked={layout.isClosed}
          onChange={changeClosure}
        />
      )}
    </>
  );
}
