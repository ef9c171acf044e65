import Construction from 'lucide-react-native/icons/construction';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppStatusScreen } from '../../shared/AppStatusScreen';
import { Button } from '../../ui/Button';

export function CrashScreen({ onBackToJobs }: { onBackToJobs: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppStatusScreen icon={Construction} title={t('crash.title')} message={t('crash.message')}>
      <Button variant="primary" label={t('crash.backToJobs')} onPress={onBackToJobs} />
    </AppStatusScreen>
  );
}
