import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectElementDraft, selectIsUnderReview } from '../../../state/editor/editorSelectors';
import { elementDraftChanged, elementDraftDiscarded } from '../../../state/editor/editorSlice';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectJob } from '../../../state/jobs/jobSelectors';
import { elementCommitted, jobChanged } from '../../../state/jobs/jobsSlice';
import type { Job, JobElement } from '../../../utils/api/generated/types.gen';
import type { ElementDraft } from '../../../utils/job/forms/elementDraft';
import { suggestJobName } from '../../../utils/takeoff/suggestJobName';
import type { RootScreenProps } from '../../navigation/routes';
import { useLastDefined } from '../../shared/useLastDefined';
import { useFormatter } from '../../ui/FormatterContext';
import { FoundationEditor } from '../foundationEditor/FoundationEditor';
import { PierEditor } from '../pierEditor/PierEditor';
import { SlabEditor } from '../slabEditor/SlabEditor';
import { StepsEditor } from '../stepsEditor/StepsEditor';
import type { EditorActions } from './editorProps';

export function ElementEditorScreen({
  navigation,
  route: { params },
}: RootScreenProps<'ElementEditor'>): ReactElement | null {
  const { elementId, isShortcut } = params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const dispatch = useAppDispatch();
  const draft = useLastDefined(useAppSelector((state) => selectElementDraft(state, elementId)));
  const job = useAppSelector((state) => draft && selectJob(state, draft.jobId));
  const isUnderReview = useAppSelector((state) => selectIsUnderReview(state, elementId));
  const [removal, setRemoval] = useState<{ previous: ElementDraft; entryName: string } | null>(
    null,
  );
  const isEdited = draft?.isEdited;

  useEffect(() => {
    if (isEdited) return undefined;
    return navigation.addListener('beforeRemove', () => dispatch(elementDraftDiscarded(elementId)));
  }, [dispatch, elementId, isEdited, navigation]);

  if (!draft || !job) return null;

  function changeDraft(nextDraft: ElementDraft): void {
    setRemoval(null);
    dispatch(elementDraftChanged({ ...nextDraft, isEdited: true }));
  }

  /** A shortcut names its job after the element, and that name follows later edits of the size. */
  function commitElement(targetJob: Job, element: JobElement): void {
    const { id: jobId, name: currentName, elements } = targetJob;
    const previous = elements.find(({ id }) => id === element.id);
    const hasAutomaticName = previous
      ? currentName === suggestJobName(targetJob, previous, formatter, t)
      : isShortcut && currentName === t('jobs.defaultName');
    dispatch(elementCommitted({ jobId, element }));
    if (hasAutomaticName) {
      const name = suggestJobName(targetJob, element, formatter, t);
      dispatch(jobChanged({ jobId, changes: { name } }));
    }
  }

  const actions: EditorActions = {
    onChange: changeDraft,
    onRemove: (nextDraft, entryName) => {
      changeDraft(nextDraft);
      setRemoval({ previous: draft, entryName });
    },
    undoOffer: removal && {
      entryName: removal.entryName,
      onUndo: () => changeDraft(removal.previous),
      onDismiss: () => setRemoval(null),
    },
    onBack: () => navigation.goBack(),
    onCommit: (element) => {
      // A second tap can arrive while the screen slides away.
      if (!navigation.isFocused()) return;
      if (!isUnderReview) commitElement(job, element);
      if (isShortcut) navigation.replace('Results', { jobId: job.id });
      else navigation.goBack();
    },
  };
  switch (draft.type) {
    case 'slab':
      return <SlabEditor draft={draft} job={job} actions={actions} />;
    case 'foundation':
      return <FoundationEditor draft={draft} job={job} actions={actions} />;
    case 'steps':
      return <StepsEditor draft={draft} job={job} actions={actions} />;
    case 'pier':
      return <PierEditor draft={draft} job={job} actions={actions} />;
  }
}
