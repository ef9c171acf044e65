import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { selectJobRisk } from '../../../state/forecast/forecastSelectors';
import { useAppSelector } from '../../../state/hooks';
import { selectIsJobEditable } from '../../../state/jobs/jobSelectors';
import type { Job } from '../../../utils/api/generated/types.gen';
import { formatCalendarDate } from '../../../utils/i18n/calendarDate';
import { getJobPlace, getPlaceName } from '../../../utils/location/coordinates';
import type { RootNavigation } from '../../navigation/routes';
import { RiskBadge } from '../../shared/RiskBadge';
import { useCurrentTimeMs } from '../../shared/useCurrentTimeMs';
import { useForecast } from '../../shared/useForecast';
import { useRequireEditable } from '../../shared/useRequireEditable';
import { useSeismicLookup } from '../../shared/useSeismicLookup';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

interface LocationRowProps {
  job: Job;
  /** Moves the risk badge under the text. */
  isCompact: boolean;
}

/** Opens Weather, or Location while the job has none. */
export function LocationRow({ job, isCompact }: LocationRowProps): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const nowMs = useCurrentTimeMs();
  const isEditable = useAppSelector((state) => selectIsJobEditable(state, job.id));
  const requireEditable = useRequireEditable(job.id);
  const forecast = useForecast(job);
  const risk = useAppSelector((state) => selectJobRisk(state, job, nowMs), shallowEqual);
  useSeismicLookup(job);
  const place = getJobPlace(job);

  if (!place) {
    return (
      <ListRow
        title={t('jobEditor.location.prompt')}
        titleColor="accentText"
        subtitle={t('jobEditor.location.promptHint')}
        leading={<Icon glyph={MapPin} color="accentText" />}
        trailing={<Icon glyph={isEditable ? ChevronRight : Lock} color="textMuted" />}
        onPress={() => requireEditable(() => navigation.navigate('Location', { jobId: job.id }))}
      />
    );
  }

  function describeForecast(): string {
    if (risk?.isPourDate) {
      const date = formatCalendarDate(risk.date, i18n.language);
      return t('jobEditor.location.riskOnDate', { date });
    }
    if (risk) return t('jobEditor.location.riskToday');
    if (forecast.status === 'loading') return t('jobEditor.location.loading');
    return t('jobEditor.location.noForecast');
  }

  const title = getPlaceName(place);
  const subtitle = describeForecast();
  const ratingText = risk && t(`weather.ratings.${risk.rating}`);
  const badge = risk && <RiskBadge rating={risk.rating} />;

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={[title, subtitle, ratingText].filter(Boolean).join(', ')}
      leading={<Icon glyph={MapPin} color="textMuted" />}
      trailing={
        <>
          {!isCompact && badge}
          <Icon glyph={ChevronRight} color="textMuted" />
        </>
      }
      onPress={() => navigation.navigate('Weather', { jobId: job.id })}
    >
      {isCompact && badge}
    </ListRow>
  );
}
