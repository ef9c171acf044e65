import Activity from 'lucide-react-native/icons/activity';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectSeismicCategory } from '../../../state/forecast/forecastSelectors';
import { useAppSelector } from '../../../state/hooks';
import type { Job, Place } from '../../../utils/api/generated/types.gen';
import { formatCoordinates, getPlaceName } from '../../../utils/location/coordinates';
import { getSiteKey } from '../../../utils/weather/coordinates';
import { useServices } from '../../shared/ServicesContext';
import { useSeismicLookup } from '../../shared/useSeismicLookup';
import { Badge } from '../../ui/Badge';
import { Card, Divider } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

export function SiteCard({ job, place }: { job: Job; place: Place }): ReactElement {
  const { t } = useTranslation();
  const { SiteMap } = useServices();
  const category = useAppSelector((state) => selectSeismicCategory(state, job));
  const isLookupPending = useAppSelector((state) =>
    state.forecastStatus.pendingSeismicSiteKeys.includes(getSiteKey(place)),
  );
  useSeismicLookup(job);

  return (
    <Card>
      <SiteMap
        lat={place.lat}
        lon={place.lon}
        label={t('location.map', { name: getPlaceName(place) })}
      />
      <ListRow
        title={place.label || t('location.site')}
        subtitle={formatCoordinates(place)}
        leading={<Icon glyph={MapPin} color="textMuted" />}
      />
      <Divider />
      <ListRow
        title={t('location.seismic.title')}
        subtitle={t('location.seismic.standard')}
        leading={<Icon glyph={Activity} color="textMuted" />}
        trailing={
          category && (
            <Text variant="heading" aria-label={t('location.seismic.category', { category })}>
              {category}
            </Text>
          )
        }
      >
        {!category && (
          <Badge
            label={t(isLookupPending ? 'location.seismic.pending' : 'location.seismic.unknown')}
          />
        )}
      </ListRow>
    </Card>
  );
}
