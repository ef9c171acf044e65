import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { syncAccountData } from '../../../state/sync/syncThunks';
import {
  selectLogo,
  selectTitleBlock,
  selectUnsentTitleBlockCount,
  selectUserTitleBlock,
} from '../../../state/titleBlock/titleBlockSelectors';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** Says where the title block is saved, or what it is for while it is empty. */
export function TitleBlockStatus(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const fields = useAppSelector(selectTitleBlock);
  const logo = useAppSelector(selectLogo);
  const isUnsent = useAppSelector(selectUnsentTitleBlockCount) > 0;
  const { isRejected } = useAppSelector(selectUserTitleBlock);
  const isEmpty = !logo && Object.values(fields).every((text) => text === '');

  if (isRejected) {
    return (
      <Banner
        tone="error"
        message={t('titleBlock.status.rejected')}
        actions={[{ label: t('common.retry'), onPress: () => void dispatch(syncAccountData()) }]}
      />
    );
  }
  if (isEmpty && !isUnsent) {
    return (
      <Text variant="caption" color="textMuted">
        {t('titleBlock.hint')}
      </Text>
    );
  }
  return (
    <Row gap={6}>
      <Icon glyph={isUnsent ? Smartphone : CloudCheck} color="textMuted" size={16} />
      <Text variant="caption" color="textMuted">
        {t(isUnsent ? 'titleBlock.status.unsent' : 'titleBlock.status.synced')}
      </Text>
    </Row>
  );
}
