import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../state/hooks';
import { selectIsJobEditable } from '../../state/jobs/jobSelectors';
import type { RootNavigation } from '../navigation/routes';
import { Banner } from '../ui/Banner';
import { useCopyToDraft } from './useCopyToDraft';

/** Says why a saved job cannot be edited. Renders nothing for an editable job. */
export function ReadOnlyNotice({ jobId }: { jobId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const isEditable = useAppSelector((state) => selectIsJobEditable(state, jobId));
  const { copyToDraft, sheet } = useCopyToDraft();
  if (isEditable) return null;

  return (
    <>
      <Banner
        tone="warning"
        icon={Lock}
        message={t('jobEditor.readOnly')}
        actions={[
          {
            label: t('jobs.subscribe'),
            onPress: () => navigation.navigate('Paywall', { feature: 'savedJobs' }),
          },
          { label: t('jobs.copyToDraft'), onPress: () => copyToDraft(jobId) },
        ]}
      />
      {sheet}
    </>
  );
}
