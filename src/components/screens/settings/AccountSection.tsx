import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleUser from 'lucide-react-native/icons/circle-user';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../state/hooks';
import { selectAccount, selectIsSessionExpired } from '../../../state/session/sessionSelectors';
import type { RootNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { AccountCard } from './AccountCard';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const account = useAppSelector(selectAccount);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const [isDeleted, setIsDeleted] = useState(false);
  if (account && isDeleted) setIsDeleted(false);

  return (
    <>
      <SectionTitle>{t('settings.account.title')}</SectionTitle>
      {isDeleted && <Banner tone="success" message={t('settings.account.deleted')} />}
      {account ? (
        <AccountCard email={account.email} onDeleted={() => setIsDeleted(true)} />
      ) : (
        <Card>
          <ListRow
            title={t('settings.account.signIn')}
            subtitle={t(
              `settings.account.${isSessionExpired ? 'sessionExpiredHint' : 'signInHint'}`,
            )}
            leading={<Icon glyph={CircleUser} />}
            trailing={<Icon glyph={ChevronRight} color="textMuted" />}
            onPress={() => navigation.navigate('SignIn')}
          />
        </Card>
      )}
    </>
  );
}
