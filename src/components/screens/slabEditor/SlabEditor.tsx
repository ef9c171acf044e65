import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { readSlabDraft } from '../../../utils/job/forms/slab/readSlabDraft';
import { toggleEdge, type EdgeTool } from '../../../utils/job/forms/slab/markEdges';
import type { SlabForm } from '../../../utils/job/forms/slab/slabForm';
import { findFirstEmptyPath, useKeypadForm } from '../../shared/form/useKeypadForm';
import { ListCard } from '../../ui/Card';
import { useFormatter } from '../../ui/FormatterContext';
import { AdviceList } from '../elementEditor/AdviceList';
import { CollapsibleSection } from '../elementEditor/CollapsibleSection';
import { EditorFrame } from '../elementEditor/EditorFrame';
import type { EditorProps } from '../elementEditor/editorProps';
import { useOpenSection } from '../elementEditor/useOpenSection';
import { BaseSection } from './BaseSection';
import { CutoutsSection } from './CutoutsSection';
import { EdgesSection } from './EdgesSection';
import { RebarSection } from './RebarSection';
import { SizeSection } from './SizeSection';
import { SketchButton } from './SketchButton';
import { SlabDrawing } from './SlabDrawing';
import { summarizeSection } from './summarizeSection';

export function SlabEditor({ draft, job, actions }: EditorProps<'slab'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { form } = draft;
  const reading = useMemo(() => readSlabDraft(draft), [draft]);
  const onChange = (nextForm: SlabForm): void => actions.onChange({ ...draft, form: nextForm });
  const onRemove = (nextForm: SlabForm, entryName: string): void =>
    actions.onRemove({ ...draft, form: nextForm }, entryName);
  const keypadForm = useKeypadForm({
    form,
    state: reading,
    onChange,
    initialPath: findFirstEmptyPath(reading),
  });
  const [section, openSection] = useOpenSection(keypadForm, 'size');
  const [edgeTool, setEdgeTool] = useState<EdgeTool>('thickened');

  const sectionProps = { form, params: reading.params, onChange, onRemove };
  const sections = [
    { name: 'rebar', content: <RebarSection {...sectionProps} /> },
    {
      name: 'edges',
      content: <EdgesSection {...sectionProps} tool={edgeTool} onToolChange={setEdgeTool} />,
    },
    { name: 'cutouts', content: <CutoutsSection {...sectionProps} /> },
    { name: 'base', content: <BaseSection {...sectionProps} /> },
  ] as const;

  return (
    <EditorFrame
      draft={draft}
      job={job}
      element={reading.element}
      actions={actions}
      keypadForm={keypadForm}
      headerAction={<SketchButton elementId={draft.id} onOpen={keypadForm.blurField} />}
      renderDrawing={(height) => (
        <SlabDrawing
          height={height}
          form={form}
          reading={reading}
          edgeTool={section === 'edges' ? edgeTool : null}
          onEdgeToggle={(edgeIndex) =>
            onChange(toggleEdge(form, reading.params, edgeTool, edgeIndex))
          }
        />
      )}
    >
      <SizeSection {...sectionProps} />
      <AdviceList element={reading.element} />
      <ListCard>
        {sections.map(({ name, content }) => (
          <CollapsibleSection
            key={name}
            title={t(`slabEditor.sections.${name}`)}
            summary={summarizeSection(name, reading.params, t, formatter)}
            isExpanded={section === name}
            onToggle={() => openSection(section === name ? 'size' : name)}
          >
            {content}
          </CollapsibleSection>
        ))}
      </ListCard>
    </EditorFrame>
  );
}
