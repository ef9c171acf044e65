import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoundationForm } from '../../../utils/job/forms/foundation/foundationForm';
import { readFoundationDraft } from '../../../utils/job/forms/foundation/readFoundationDraft';
import { findFirstEmptyPath, useKeypadForm } from '../../shared/form/useKeypadForm';
import { PourPicker } from '../../shared/PourPicker';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { AdviceList } from '../elementEditor/AdviceList';
import { EditorFrame } from '../elementEditor/EditorFrame';
import type { EditorProps } from '../elementEditor/editorProps';
import { useOpenSection } from '../elementEditor/useOpenSection';
import { FoundationPlan } from './FoundationPlan';
import { FoundationSection } from './FoundationSection';
import { LayoutTab } from './LayoutTab';
import { SectionTab } from './SectionTab';
import { SteelTab } from './SteelTab';
import { useSelectedWall } from './useSelectedWall';
import { WallPourChoice } from './WallPourChoice';

const TAB_NAMES = ['layout', 'section', 'steel'] as const;

export function FoundationEditor({ draft, job, actions }: EditorProps<'foundation'>): ReactElement {
  const { t } = useTranslation();
  const { form } = draft;
  const reading = useMemo(() => readFoundationDraft(draft), [draft]);
  const onChange = (nextForm: FoundationForm): void =>
    actions.onChange({ ...draft, form: nextForm });
  const keypadForm = useKeypadForm({
    form,
    state: reading,
    onChange,
    initialPath: findFirstEmptyPath(reading),
  });
  const [tab, openTab] = useOpenSection(keypadForm, 'layout');
  const [wallIndex, selectWall] = useSelectedWall(keypadForm, reading.params.segments.length);
  const selectionProps = { reading, selectedWallIndex: wallIndex, onWallSelect: selectWall };
  const { wallPourNumber } = reading.params;

  function changeWallPour(pourNumber: number | null): void {
    onChange({ ...form, wallPourNumber: pourNumber === draft.pourNumber ? null : pourNumber });
  }

  return (
    <EditorFrame
      draft={draft}
      job={job}
      element={reading.element}
      actions={actions}
      keypadForm={keypadForm}
      pinnedControl={
        <WallPourChoice
          job={job}
          footingPourNumber={draft.pourNumber}
          wallPourNumber={wallPourNumber}
          onChange={changeWallPour}
        />
      }
      renderDrawing={(height) =>
        tab === 'layout' ? (
          <FoundationPlan {...selectionProps} height={height} shape={form.layout.shape} />
        ) : (
          <FoundationSection height={height} params={reading.params} />
        )
      }
    >
      <SegmentedControl<string>
        label={t('foundationEditor.tab')}
        options={TAB_NAMES.map((value) => ({ value, label: t(`foundationEditor.tabs.${value}`) }))}
        value={tab}
        onChange={openTab}
      />
      {tab === 'layout' && (
        <LayoutTab
          {...selectionProps}
          form={form}
          onChange={onChange}
          onRemove={(nextForm, entryName) => {
            keypadForm.blurField();
            actions.onRemove({ ...draft, form: nextForm }, entryName);
          }}
        />
      )}
      {tab === 'section' && <SectionTab form={form} onChange={onChange} />}
      {tab === 'steel' && <SteelTab form={form} onChange={onChange} />}
      <AdviceList element={reading.element} />
      {wallPourNumber !== draft.pourNumber && (
        <PourPicker
          label={t('foundationEditor.wallPour')}
          job={job}
          value={wallPourNumber}
          onChange={changeWallPour}
        />
      )}
    </EditorFrame>
  );
}
