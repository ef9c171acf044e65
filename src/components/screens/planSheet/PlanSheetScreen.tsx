import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../state/hooks';
import { selectJob } from '../../../state/jobs/jobSelectors';
import { selectIsPaid } from '../../../state/session/sessionSelectors';
import type { RootScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Column } from '../../ui/Stack';
import { StatusView } from '../../ui/StatusView';
import { SCREEN_MARGIN } from '../../ui/theme';
import { PlanSheets } from './PlanSheets';
import { UpgradeLink } from './UpgradeLink';

export function PlanSheetScreen({ navigation, route }: RootScreenProps<'PlanSheet'>): ReactElement {
  const { t } = useTranslation();
  const job = useAppSelector((state) => selectJob(state, route.params.jobId));
  const isPaid = useAppSelector(selectIsPaid);

  return (
    <Screen>
      <ScreenHeader title={t('planSheet.title')} onBack={navigation.goBack}>
        {isPaid && (
          <Button
            variant="text"
            label={t('planSheet.titleBlock')}
            onPress={() => navigation.navigate('TitleBlock')}
          />
        )}
      </ScreenHeader>
      {!isPaid && (
        <UpgradeLink onPress={() => navigation.navigate('Paywall', { feature: 'planSheets' })} />
      )}
      {job && job.elements.length > 0 ? (
        <PlanSheets job={job} />
      ) : (
        <Column flex={1} justify="center" padding={SCREEN_MARGIN}>
          <StatusView
            icon={DraftingCompass}
            title={t('planSheet.empty.title')}
            message={t('planSheet.empty.message')}
          />
        </Column>
      )}
    </Screen>
  );
}
