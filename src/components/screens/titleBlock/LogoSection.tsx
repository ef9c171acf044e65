import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectLogo, selectUserTitleBlock } from '../../../state/titleBlock/titleBlockSelectors';
import {
  dismissLogoRejection,
  pickLogo,
  type PickLogoResult,
  removeLogo,
} from '../../../state/titleBlock/titleBlockThunks';
import { ConfirmSheet } from '../../shared/ConfirmSheet';
import { Banner } from '../../ui/Banner';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';

export function LogoSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasLogo = useAppSelector(selectLogo) !== null;
  const { isLogoRejected } = useAppSelector(selectUserTitleBlock);
  const [pickStatus, setPickStatus] = useState<PickLogoResult['status'] | 'pending' | null>(null);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  async function handlePickPress(): Promise<void> {
    if (pickStatus === 'pending') return;
    setPickStatus('pending');
    setPickStatus((await dispatch(pickLogo())).status);
  }

  function handleRemovalConfirm(): void {
    setPickStatus(null);
    dispatch(removeLogo());
  }

  return (
    <>
      <SectionTitle>{t('titleBlock.logo.title')}</SectionTitle>
      {pickStatus === 'denied' && (
        <Banner
          tone="warning"
          message={t('titleBlock.logo.denied')}
          actions={[
            {
              label: t('titleBlock.logo.openSettings'),
              onPress: () => void Linking.openSettings(),
            },
          ]}
        />
      )}
      {(pickStatus === 'failed' || pickStatus === 'writeFailed') && (
        <Banner tone="error" message={t(`titleBlock.logo.${pickStatus}`)} />
      )}
      {isLogoRejected && (
        <Banner
          tone="error"
          message={t('titleBlock.logo.rejected')}
          actions={[
            { label: t('common.dismiss'), onPress: () => dispatch(dismissLogoRejection()) },
          ]}
        />
      )}
      <ListCard>
        <ListRow
          title={t(hasLogo ? 'titleBlock.logo.replace' : 'titleBlock.logo.add')}
          subtitle={hasLogo ? undefined : t('titleBlock.logo.hint')}
          leading={<Icon glyph={ImagePlus} />}
          isBusy={pickStatus === 'pending'}
          onPress={() => void handlePickPress()}
        />
        {hasLogo && (
          <ListRow
            title={t('titleBlock.logo.remove')}
            titleColor="riskHigh"
            leading={<Icon glyph={Trash} color="riskHigh" />}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )}
      </ListCard>
      {isConfirmingRemoval && (
        <ConfirmSheet
          title={t('titleBlock.logo.removeTitle')}
          message={t('titleBlock.logo.removeMessage')}
          confirmLabel={t('titleBlock.logo.remove')}
          cancelLabel={t('titleBlock.logo.keep')}
          onConfirm={handleRemovalConfirm}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}
