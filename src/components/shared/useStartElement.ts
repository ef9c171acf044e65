import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { selectElementNames } from '../../state/editor/editorSelectors';
import { elementDraftChanged } from '../../state/editor/editorSlice';
import { useAppStore } from '../../state/hooks';
import { selectUnitSystem } from '../../state/settings/settingsSlice';
import type { JobElement } from '../../utils/api/generated/types.gen';
import { createUniqueName } from '../../utils/job/createUniqueName';
import { createEmptyDraft } from '../../utils/job/forms/elementDraft';
import type { RootNavigation } from '../navigation/routes';
import { useServices } from './ServicesContext';

type StartElement = (options: {
  jobId: string;
  type: JobElement['type'];
  isShortcut: boolean;
}) => void;

/** Returns a function that creates the draft of a new element and opens its editor. */
export function useStartElement(): StartElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation<RootNavigation>();
  const services = useServices();

  return ({ jobId, type, isShortcut }) => {
    const state = store.getState();
    const draft = createEmptyDraft({
      id: services.generateId(),
      jobId,
      name: createUniqueName(
        t(`elementEditor.typeNames.${type}`),
        selectElementNames(state, jobId),
      ),
      type,
      unitSystem: selectUnitSystem(state),
    });
    store.dispatch(elementDraftChanged(draft));
    navigation.navigate('ElementEditor', { elementId: draft.id, isShortcut });
  };
}
