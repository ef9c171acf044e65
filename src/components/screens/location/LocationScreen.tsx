import Crosshair from 'lucide-react-native/icons/crosshair';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { useAppSelector } from '../../../state/hooks';
import { selectIsJobEditable, selectJob } from '../../../state/jobs/jobSelectors';
import { formatCoordinates, getJobPlace } from '../../../utils/location/coordinates';
import { parseCoordinates } from '../../../utils/location/parseCoordinates';
import type { RootScreenProps } from '../../navigation/routes';
import { ReadOnlyNotice } from '../../shared/ReadOnlyNotice';
import { useRequireEditable } from '../../shared/useRequireEditable';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenContent } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { StatusView } from '../../ui/StatusView';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { PlaceResults } from './PlaceResults';
import { SiteCard } from './SiteCard';
import { useLocationEditor } from './useLocationEditor';

const MAX_QUERY_LENGTH = 80;

export function LocationScreen({
  navigation,
  route,
}: RootScreenProps<'Location'>): ReactElement | null {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const job = useAppSelector((state) => selectJob(state, jobId));
  const isEditable = useAppSelector((state) => selectIsJobEditable(state, jobId));
  const requireEditable = useRequireEditable(jobId);
  const { state, setPlace, setCoordinates, setCurrentPosition, removePlace } =
    useLocationEditor(jobId);
  const [queryText, setQueryText] = useState('');
  const queryInput = useRef<TextInput>(null);

  useEffect(() => {
    if (state.status === 'failed') queryInput.current?.focus();
  }, [state]);

  if (!job) return null;

  const place = getJobPlace(job);
  const query = queryText.trim();
  const parsedQuery = parseCoordinates(query);
  const isLocating = state.status === 'locating';

  function editLocation(applyChange: () => void): void {
    Keyboard.dismiss();
    requireEditable(() => {
      setQueryText('');
      applyChange();
    });
  }

  return (
    <Screen>
      <ScreenHeader title={t('location.title')} onBack={navigation.goBack}>
        {place && !isLocating && (
          <Button variant="text" label={t('common.done')} onPress={navigation.goBack} />
        )}
      </ScreenHeader>
      <ScreenContent hasBottomInset>
        <ReadOnlyNotice jobId={jobId} />
        {isEditable && (
          <TextField
            ref={queryInput}
            role="searchbox"
            label={t('location.query')}
            placeholder={t('location.queryExample')}
            error={parsedQuery.status === 'outOfRange' ? t('location.outOfRange') : undefined}
            autoCorrect={false}
            clearButtonMode="while-editing"
            returnKeyType="search"
            maxLength={MAX_QUERY_LENGTH}
            value={queryText}
            onChangeText={setQueryText}
          />
        )}
        {parsedQuery.status === 'valid' && (
          <Card>
            <ListRow
              title={t('location.useCoordinates')}
              subtitle={formatCoordinates(parsedQuery.coordinates)}
              leading={<Icon glyph={Crosshair} color="accentText" />}
              onPress={() => editLocation(() => setCoordinates(parsedQuery.coordinates))}
            />
          </Card>
        )}
        {parsedQuery.status === 'notCoordinates' && query !== '' && (
          <PlaceResults query={query} onSelect={(match) => editLocation(() => setPlace(match))} />
        )}
        {state.status === 'failed' && query === '' && (
          <Banner tone="warning" message={t(`location.positionFailures.${state.failure}`)} />
        )}
        <Button
          variant={place || query || state.status === 'failed' ? 'secondary' : 'primary'}
          icon={isEditable ? LocateFixed : Lock}
          label={t(isLocating ? 'location.locating' : 'location.useCurrentPosition')}
          isBusy={isLocating}
          onPress={() => editLocation(setCurrentPosition)}
        />
        {state.status === 'removed' && (
          <Banner
            icon={MapPinOff}
            message={t('location.removed')}
            actions={[
              { label: t('common.undo'), onPress: () => editLocation(() => setPlace(state.place)) },
            ]}
          />
        )}
        {query === '' && !place && (
          <StatusView
            icon={MapPin}
            title={t('location.emptyTitle')}
            message={t('location.emptyMessage')}
          />
        )}
        {query === '' && place && (
          <>
            <SiteCard job={job} place={place} />
            <Button
              variant="text"
              icon={isEditable ? MapPinOff : Lock}
              label={t('location.remove')}
              onPress={() => editLocation(() => removePlace(place))}
            />
            <Text variant="caption" color="textMuted" align="center">
              {t('location.seismic.credit')}
            </Text>
          </>
        )}
        <Text variant="caption" color="textMuted" align="center">
          {t('location.placesCredit')}
        </Text>
      </ScreenContent>
    </Screen>
  );
}
