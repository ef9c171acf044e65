import { useEffect, useState, type ReactElement } from 'react';
import { selectElementDraft } from '../../../state/editor/editorSelectors';
import { elementDraftChanged, elementDraftDiscarded } from '../../../state/editor/editorSlice';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectJob } from '../../../state/jobs/jobSelectors';
import { elementCommitted } from '../../../state/jobs/jobsSlice';
import type { RootScreenProps } from '../../navigation/routes';
import { SlabEditor } from '../slabEditor/SlabEditor';
import type { EditorActions } from './editorProps';

/** Returns the last defined `value`, so that the editor stays drawn while it slides away. */
function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}

export function ElementEditorScreen({
  navigation,
  route: { params },
}: RootScreenProps<'ElementEditor'>): ReactElement | null {
  const { elementId, isShortcut } = params;
  const dispatch = useAppDispatch();
  const draft = useLastDefined(useAppSelector((state) => selectElementDraft(state, elementId)));
  const job = useAppSelector((state) => draft && selectJob(state, draft.jobId));
  const isEdited = draft?.isEdited;

  useEffect(() => {
    if (isEdited) return undefined;
    return navigation.addListener('beforeRemove', () => dispatch(elementDraftDiscarded(elementId)));
  }, [dispatch, elementId, isEdited, navigation]);

  if (!draft || !job) return null;

  const actions: EditorActions = {
    onChange: (nextDraft) => dispatch(elementDraftChanged({ ...nextDraft, isEdited: true })),
    onBack: () => navigation.goBack(),
    onCommit: (element) => {
      dispatch(elementCommitted({ jobId: job.id, element }));
      if (isShortcut) navigation.replace('Results', { jobId: job.id });
      else navigation.goBack();
    },
  };
  return <SlabEditor draft={draft} job={job} actions={actions} />;
}
