import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useOpenUrl } from './useOpenUrl';

const PROVIDER_URL = 'https://open-meteo.com/';

/** The attribution that the data's CC BY 4.0 license requires wherever a forecast appears. */
export function WeatherCredit(): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <Touchable
      role="link"
      label={t('weather.credit')}
      onPress={() => openUrl(PROVIDER_URL)}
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
