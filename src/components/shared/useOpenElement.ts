import { useNavigation } from '@react-navigation/native';
import { selectElementDraft } from '../../state/editor/editorSelectors';
import { elementDraftChanged } from '../../state/editor/editorSlice';
import { useAppStore } from '../../state/hooks';
import { selectJob } from '../../state/jobs/jobSelectors';
import { selectUnitSystem } from '../../state/settings/settingsSlice';
import { createDraftFromElement } from '../../utils/job/forms/elementDraft';
import type { RootNavigation } from '../navigation/routes';
import { useRequireEditable } from './useRequireEditable';

/** Returns a function that opens an element's editor, resuming its draft if it has one. */
export function useOpenElement(jobId: string): (elementId: string) => void {
  const store = useAppStore();
  const navigation = useNavigation<RootNavigation>();
  const requireEditable = useRequireEditable(jobId);

  return (elementId) =>
    requireEditable(() => {
      const state = store.getState();
      if (!selectElementDraft(state, elementId)) {
        const element = selectJob(state, jobId)?.elements.find(({ id }) => id === elementId);
        if (!element) return;
        const draft = createDraftFromElement(element, jobId, selectUnitSystem(state));
        store.dispatch(elementDraftChanged(draft));
      }
      navigation.navigate('ElementEditor', { elementId, isShortcut: false });
    });
}
