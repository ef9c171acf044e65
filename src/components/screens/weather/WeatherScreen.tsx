import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../state/hooks';
import { selectJob } from '../../../state/jobs/jobSelectors';
import type { Job } from '../../../utils/api/generated/types.gen';
import { getJobPlace, getPlaceName } from '../../../utils/location/coordinates';
import type { RootScreenProps } from '../../navigation/routes';
import { useForecast } from '../../shared/useForecast';
import { useRequireEditable } from '../../shared/useRequireEditable';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen, ScreenContent } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Column } from '../../ui/Stack';
import { StatusView } from '../../ui/StatusView';
import { ForecastAge } from './ForecastAge';
import { ForecastList } from './ForecastList';
import { ForecastSkeleton } from './ForecastSkeleton';

type WeatherScreenProps = RootScreenProps<'Weather'>;

function WeatherStatus(props: ComponentProps<typeof StatusView>): ReactElement {
  return (
    <ScreenContent hasBottomInset>
      <Column style={{ paddingTop: 96 }}>
        <StatusView {...props} />
      </Column>
    </ScreenContent>
  );
}

function JobWeather({
  job,
  navigation,
}: { job: Job } & Pick<WeatherScreenProps, 'navigation'>): ReactElement {
  const { t } = useTranslation();
  const forecast = useForecast(job);
  const requireEditable = useRequireEditable(job.id);
  const place = getJobPlace(job);

  function openLocation(): void {
    requireEditable(() => navigation.navigate('Location', { jobId: job.id }));
  }

  function renderContent(): ReactElement {
    if (forecast.status === 'loading') return <ForecastSkeleton />;
    if (forecast.status === 'noLocation') {
      return (
        <WeatherStatus
          icon={MapPin}
          title={t('weather.noLocation.title')}
          message={t('weather.noLocation.message')}
        >
          <Button variant="primary" label={t('weather.noLocation.action')} onPress={openLocation} />
        </WeatherStatus>
      );
    }
    if (forecast.status === 'failed') {
      return (
        <WeatherStatus
          icon={forecast.reason === 'offline' ? CloudOff : CloudAlert}
          title={t(`weather.failures.${forecast.reason}.title`)}
          message={t(`weather.failures.${forecast.reason}.message`)}
        >
          <Button variant="primary" label={t('common.retry')} onPress={forecast.retry} />
        </WeatherStatus>
      );
    }

    const { days, bestDate, hasAddOns, isRefreshing, refreshFailure, retry } = forecast;
    const [today, ...laterDays] = days;
    if (!today && isRefreshing) return <ForecastSkeleton />;
    if (!today) {
      return (
        <WeatherStatus
          icon={CalendarX}
          title={t('weather.expired.title')}
          message={t('weather.expired.message')}
        >
          <Button variant="primary" label={t('common.retry')} onPress={retry} />
        </WeatherStatus>
      );
    }

    const notice =
      refreshFailure === 'offline' ? (
        <Banner icon={CloudOff} message={t('weather.offlineNotice')} />
      ) : (
        refreshFailure && (
          <Banner
            tone="warning"
            message={t('weather.refreshFailed')}
            actions={[{ label: t('common.retry'), onPress: retry }]}
          />
        )
      );
    return (
      <ForecastList
        job={job}
        today={today}
        laterDays={laterDays}
        bestDate={bestDate}
        hasAddOns={hasAddOns}
        notice={notice}
      />
    );
  }

  return (
    <>
      <ScreenHeader
        title={place ? getPlaceName(place) : t('weather.title')}
        onBack={navigation.goBack}
      >
        {forecast.status === 'ready' && <ForecastAge fetchedAtMs={forecast.fetchedAtMs} />}
      </ScreenHeader>
      {renderContent()}
    </>
  );
}

export function WeatherScreen({ navigation, route }: WeatherScreenProps): ReactElement {
  const { t } = useTranslation();
  const job = useAppSelector((state) => selectJob(state, route.params.jobId));
  return (
    <Screen>
      {job ? (
        <JobWeather job={job} navigation={navigation} />
      ) : (
        <ScreenHeader title={t('weather.title')} onBack={navigation.goBack} />
      )}
    </Screen>
  );
}
