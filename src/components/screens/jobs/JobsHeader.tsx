import { useNavigation } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../state/hooks';
import { selectUserId } from '../../../state/session/sessionSelectors';
import type { RootNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Logo } from '../../ui/Logo';
import { TabHeader } from '../../ui/ScreenHeader';
import { Row } from '../../ui/Stack';
import { useScaledWindowWidth } from '../../ui/useTextScale';

/** Below this scaled width, the title does not fit beside two labeled buttons. */
const COMPACT_WINDOW_WIDTH = 350;

export function JobsHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const isSignedOut = useAppSelector(selectUserId) === null;
  const isCompact = useScaledWindowWidth() < COMPACT_WINDOW_WIDTH;
  const lastTruckProps = {
    icon: Truck,
    label: t('lastTruck.title'),
    onPress: () => navigation.navigate('LastTruck'),
  };

  return (
    <TabHeader title={t('jobs.title')} leading={<Logo size={36} />}>
      <Row gap={isCompact ? 8 : 20}>
        {isSignedOut && isCompact ? (
          <IconButton {...lastTruckProps} color="accentText" />
        ) : (
          <Button {...lastTruckProps} variant="text" />
        )}
        {isSignedOut && (
          <Button
            variant="text"
            label={t('jobs.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </Row>
    </TabHeader>
  );
}
