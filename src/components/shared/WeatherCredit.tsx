import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useServices } from './ServicesContext';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PROVIDER_URL = 'https://open-meteo.com/';

/** The attribution that the data's CC BY 4.0 license requires wherever a forecast appears. */
export function WeatherCredit(): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useServices();

  function openProviderSite(): void {
    Linking.openURL(PROVIDER_URL).catch((error) => crashReporter.reportError(error));
  }

  return (
    <Touchable
      role="link"
      label={t('weather.credit')}
      onPress={openProviderSite}
      style={{ justifyContent: 'center' }}
    >
      <Text
        variant="caption"
        color="textMuted"
        align="center"
        style={{ textDecorationLine: 'underline' }}
      >
        {t('weather.credit')}
      </Text>
    </Touchable>
  );
}
