import type { ReactElement } from 'react';
import { selectElementDraft } from '../../../state/editor/editorSelectors';
import { useAppSelector } from '../../../state/hooks';
import { selectJob } from '../../../state/jobs/jobSelectors';
import type { RootScreenProps } from '../../navigation/routes';
import { SketchEditor } from './SketchEditor';

export function SketchPadScreen({
  navigation,
  route,
}: RootScreenProps<'SketchPad'>): ReactElement | null {
  const draft = useAppSelector((state) => selectElementDraft(state, route.params.elementId));
  const job = useAppSelector((state) => draft && selectJob(state, draft.jobId));
  if (draft?.type !== 'slab' || !job) return null;

  function closeScreen(): void {
    // A second tap can arrive while the screen slides away.
    if (navigation.isFocused()) navigation.goBack();
  }

  return <SketchEditor draft={draft} job={job} onClose={closeScreen} />;
}
