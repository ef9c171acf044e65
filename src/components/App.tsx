import { type ReactElement, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { createI18n } from '../utils/i18n/createI18n';
import type { Services } from '../utils/platform/services';
import { RootNavigator } from './navigation/RootNavigator';
import { NavigatorErrorBoundary } from './screens/crash/NavigatorErrorBoundary';
import { StoreGate } from './screens/startup/StoreGate';
import { FormatterProvider } from './shared/FormatterProvider';
import { ServicesContext } from './shared/ServicesContext';
import { WriteFailureNotice } from './shared/WriteFailureNotice';
import { createTheme } from './ui/theme';

export function App({ services }: { services: Services }): ReactElement {
  const [i18n] = useState(createI18n);
  const isDark = useColorScheme() === 'dark';
  const { textScale } = services.configuration;
  const theme = useMemo(
    () => createTheme(isDark ? 'dark' : 'light', textScale),
    [isDark, textScale],
  );

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider theme={theme}>
          <SafeAreaProvider
            initialMetrics={initialWindowMetrics}
            style={{ backgroundColor: theme.colors.background }}
          >
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <GestureHandlerRootView>
              <StoreGate>
                <FormatterProvider>
                  <WriteFailureNotice>
                    <NavigatorErrorBoundary>
                      <RootNavigator />
                    </NavigatorErrorBoundary>
                  </WriteFailureNotice>
                </FormatterProvider>
              </StoreGate>
            </GestureHandlerRootView>
          </SafeAreaProvider>
        </ThemeProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
