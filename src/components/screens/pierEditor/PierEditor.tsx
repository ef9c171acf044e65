import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { zPierParams } from '../../../utils/api/generated/zod.gen';
import type { PierForm } from '../../../utils/job/forms/pier/pierForm';
import { readPierDraft } from '../../../utils/job/forms/pier/readPierDraft';
import { NumberFieldRow } from '../../shared/form/NumberFieldRow';
import { findFirstEmptyPath, useKeypadForm } from '../../shared/form/useKeypadForm';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { EditorFrame } from '../elementEditor/EditorFrame';
import type { EditorProps } from '../elementEditor/editorProps';
import { CageFields } from './CageFields';
import { PierDrawing } from './PierDrawing';

export function PierEditor({ draft, job, actions }: EditorProps<'pier'>): ReactElement {
  const { t } = useTranslation();
  const { form } = draft;
  const reading = useMemo(() => readPierDraft(draft), [draft]);
  const onChange = (nextForm: PierForm): void => actions.onChange({ ...draft, form: nextForm });
  const keypadForm = useKeypadForm({
    form,
    state: reading,
    onChange,
    initialPath: findFirstEmptyPath(reading),
  });

  return (
    <EditorFrame
      draft={draft}
      job={job}
      element={reading.element}
      actions={actions}
      keypadForm={keypadForm}
      renderDrawing={(height) => <PierDrawing height={height} params={reading.params} />}
    >
      <SegmentedControl
        label={t('pierEditor.shape')}
        options={zPierParams.shape.shape.options.map((value) => ({
          value,
          label: t(`pierEditor.shapes.${value}`),
        }))}
        value={form.shape}
        onChange={(shape) => onChange({ ...form, shape })}
      />
      <NumberFieldRow
        fields={[
          { path: 'pierCount', label: t('pierEditor.pierCount'), flex: 4 },
          { path: 'depthFt', label: t('pierEditor.depth'), flex: 5 },
          { path: 'sizeIn', label: t(`pierEditor.size.${form.shape}`), flex: 6 },
        ]}
      />
      <CageFields form={form} onChange={onChange} />
    </EditorFrame>
  );
}
