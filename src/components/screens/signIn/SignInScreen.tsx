import Calculator from 'lucide-react-native/icons/calculator';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectIsSessionExpired, selectUserId } from '../../../state/session/sessionSelectors';
import { signIn } from '../../../state/session/sessionThunks';
import type { RootScreenProps } from '../../navigation/routes';
import { AccountRequestNotice } from '../../shared/AccountRequestNotice';
import { BlueprintScreen } from '../../shared/BlueprintScreen';
import { useAccountRequest } from '../../shared/useAccountRequest';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { DetailRow } from '../../ui/DetailRow';
import { GoogleButton } from './GoogleButton';
import { PhonesIllustration } from './PhonesIllustration';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const request = useAccountRequest({ signIn: () => dispatch(signIn()) });

  useEffect(() => {
    if (isSignedIn) navigation.popTo('Tabs', { screen: 'Jobs' });
  }, [isSignedIn, navigation]);

  return (
    <BlueprintScreen
      brand={t('signIn.brand')}
      title={t('signIn.title')}
      message={t('signIn.message')}
      illustration={<PhonesIllustration />}
      onClose={navigation.goBack}
      footer={
        <>
          <AccountRequestNotice request={request} />
          <GoogleButton
            labelKey="signIn.signInWithGoogle"
            isBusy={request.pendingName !== null}
            onPress={() => request.sendRequest('signIn')}
          />
          <Button variant="text" label={t('signIn.skip')} onPress={navigation.goBack} />
        </>
      }
    >
      {isSessionExpired && <Banner tone="warning" message={t('signIn.sessionExpired')} />}
      <DetailRow
        icon={Calculator}
        title={t('signIn.optional.title')}
        description={t('signIn.optional.description')}
      />
      <DetailRow
        icon={ShieldCheck}
        title={t('signIn.privacy.title')}
        description={t('signIn.privacy.description')}
      />
    </BlueprintScreen>
  );
}
