import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Logo } from '../ui/Logo';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { StatusView } from '../ui/StatusView';
import { SCREEN_MARGIN } from '../ui/theme';

/** A full-screen `StatusView` under the app's name. It needs neither the store nor a navigator. */
export function AppStatusScreen(props: ComponentProps<typeof StatusView>): ReactElement {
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
        <StatusView {...props} />
      </ScrollView>
    </Screen>
  );
}
