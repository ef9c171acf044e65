import Construction from 'lucide-react-native/icons/construction';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../ui/Button';
import { Logo } from '../../ui/Logo';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/ScreenHeader';
import { StatusView } from '../../ui/StatusView';
import { SCREEN_MARGIN } from '../../ui/theme';

export function CrashScreen({ onBackToJobs }: { onBackToJobs: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('startup.appName')} leading={<Logo size={36} />} />
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'center',
          padding: SCREEN_MARGIN,
          paddingBottom: 120,
        }}
      >
        <StatusView icon={Construction} title={t('crash.title')} message={t('crash.message')}>
          <Button variant="primary" label={t('crash.backToJobs')} onPress={onBackToJobs} />
        </StatusView>
      </ScrollView>
    </Screen>
  );
}
