import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../utils/api/generated/types.gen';
import { getJobPlace, getPlaceName } from '../../../utils/location/coordinates';
import type { RootNavigation } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

export function LocationLink({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const place = getJobPlace(job);
  return (
    <Card>
      <ListRow
        title={t('location.title')}
        subtitle={place ? getPlaceName(place) : t('location.notSet')}
        leading={<Icon glyph={MapPin} color="textMuted" />}
        trailing={<Icon glyph={ChevronRight} color="textMuted" />}
        onPress={() => navigation.navigate('Location', { jobId: job.id })}
      />
    </Card>
  );
}
