import MapPin from 'lucide-react-native/icons/map-pin';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '../../../utils/api/generated/types.gen';
import { Banner } from '../../ui/Banner';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { LIST_ROW_STYLE, ListRow } from '../../ui/ListRow';
import { Skeleton } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { StatusView } from '../../ui/StatusView';
import { usePlaceSearch } from './usePlaceSearch';

const SKELETON_WIDTHS = ['45%', '60%', '35%'] as const;

interface PlaceResultsProps {
  query: string;
  onSelect: (place: Place) => void;
}

export function PlaceResults({ query, onSelect }: PlaceResultsProps): ReactElement {
  const { t } = useTranslation();
  const search = usePlaceSearch(query);

  switch (search.status) {
    case 'offline':
      return <Banner tone="warning" icon={WifiOff} message={t('location.searchOffline')} />;
    case 'failed':
      return (
        <Banner
          tone="error"
          message={t('location.searchFailed')}
          actions={[{ label: t('common.retry'), onPress: search.retry }]}
        />
      );
    case 'searching':
      return (
        <Column accessible role="progressbar" aria-label={t('location.searching')}>
          <ListCard>
            {SKELETON_WIDTHS.map((width) => (
              <Row key={width} style={LIST_ROW_STYLE}>
                <Icon glyph={MapPin} color="border" />
                <Skeleton $height={16} style={{ width }} />
              </Row>
            ))}
          </ListCard>
        </Column>
      );
    case 'ready':
      if (search.places.length === 0) {
        return (
          <StatusView title={t('location.noMatchTitle')} message={t('location.noMatchMessage')} />
        );
      }
      return (
        <ListCard>
          {search.places.map((place) => (
            <ListRow
              key={`${place.label} ${place.lat} ${place.lon}`}
              title={place.label}
              leading={<Icon glyph={MapPin} color="textMuted" />}
              onPress={() => onSelect(place)}
            />
          ))}
        </ListCard>
      );
  }
}
