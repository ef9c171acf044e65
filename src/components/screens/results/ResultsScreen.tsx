import Calculator from 'lucide-react-native/icons/calculator';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../navigation/routes';
import { ReadOnlyNotice } from '../../shared/ReadOnlyNotice';
import { useVisibleJob } from '../../shared/useVisibleJob';
import { Button } from '../../ui/Button';
import { Screen, ScreenContent, ScreenFooter } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Column } from '../../ui/Stack';
import { StatusView } from '../../ui/StatusView';
import { EditActions } from './EditActions';
import { ResultsActions } from './ResultsActions';
import { TakeoffCards } from './TakeoffCards';
import { UnfinishedNotices } from './UnfinishedNotices';

export function ResultsScreen({ navigation, route }: RootScreenProps<'Results'>): ReactElement {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const job = useVisibleJob(jobId);

  // After a shortcut the stack has no JobEditor, and `popTo` replaces this screen with it.
  function openJobEditor(): void {
    navigation.popTo('JobEditor', { jobId });
  }

  return (
    <Screen>
      <ScreenHeader title={job?.name ?? t('results.title')} onBack={navigation.goBack}>
        {job && job.elements.length > 0 && <EditActions job={job} onEditJob={openJobEditor} />}
      </ScreenHeader>
      {job && (
        <>
          <ScreenContent>
            <ReadOnlyNotice jobId={jobId} />
            <UnfinishedNotices job={job} />
            {job.elements.length > 0 ? (
              <TakeoffCards job={job} />
            ) : (
              <Column style={{ paddingTop: 96 }}>
                <StatusView
                  icon={Calculator}
                  title={t('results.empty.title')}
                  message={t('results.empty.message')}
                />
              </Column>
            )}
          </ScreenContent>
          {job.elements.length > 0 ? (
            <ResultsActions job={job} />
          ) : (
            <ScreenFooter>
              <Button
                variant="primary"
                icon={Plus}
                label={t('results.empty.action')}
                onPress={openJobEditor}
              />
            </ScreenFooter>
          )}
        </>
      )}
    </Screen>
  );
}
