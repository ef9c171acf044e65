import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../state/hooks';
import { addImportedJob } from '../../../state/jobs/jobThunks';
import { describeImportFailure, MAX_IMPORT_BYTES } from '../../../utils/export/json/importFailure';
import { importJob } from '../../../utils/export/json/importJob';
import type { RootNavigation } from '../../navigation/routes';
import { useServices } from '../../shared/ServicesContext';
import { useRequirePaid } from '../../shared/useRequirePaid';

interface JobImport {
  /** Asks for a file, then saves its job and opens it. */
  startImport: () => void;
  isImporting: boolean;
  failureMessage: string | null;
  dismissFailure: () => void;
}

export function useImportJob(): JobImport {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const { documentPicker, generateId } = useServices();
  const requirePaid = useRequirePaid();
  const [isImporting, setIsImporting] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  function importText(text: string): void {
    const result = importJob(text, generateId);
    if (result.status === 'failed') setFailureMessage(describeImportFailure(result, t));
    else navigation.navigate('JobEditor', { jobId: dispatch(addImportedJob(result.job)) });
  }

  async function importPickedFile(): Promise<void> {
    setFailureMessage(null);
    setIsImporting(true);
    const file = await documentPicker.pickTextFile(MAX_IMPORT_BYTES);
    setIsImporting(false);
    switch (file.status) {
      case 'picked':
        return importText(file.text);
      case 'tooLarge':
        return setFailureMessage(describeImportFailure({ reason: 'tooLarge' }, t));
      case 'failed':
        return setFailureMessage(t('jobs.import.unreadable'));
      case 'cancelled':
        return;
    }
  }

  return {
    startImport: () => requirePaid('exports', () => void importPickedFile()),
    isImporting,
    failureMessage,
    dismissFailure: () => setFailureMessage(null),
  };
}
