import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../state/hooks';
import { selectIsPaid } from '../../../state/session/sessionSelectors';
import {
  selectTitleBlock,
  selectUserTitleBlock,
} from '../../../state/titleBlock/titleBlockSelectors';
import type { RootNavigation } from '../../navigation/routes';
import { useRequirePaid } from '../../shared/useRequirePaid';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

export function TitleBlockRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const requirePaid = useRequirePaid();
  const isPaid = useAppSelector(selectIsPaid);
  const { company } = useAppSelector(selectTitleBlock);
  const { isLogoRejected } = useAppSelector(selectUserTitleBlock);

  return (
    <Card>
      <ListRow
        title={t('titleBlock.title')}
        subtitle={company || t('titleBlock.rowHint')}
        accessibilityLabel={isPaid ? undefined : t('titleBlock.lockedRow')}
        leading={<Icon glyph={IdCard} />}
        trailing={<Icon glyph={isPaid ? ChevronRight : Lock} color="textMuted" />}
        onPress={() => requirePaid('planSheets', () => navigation.navigate('TitleBlock'))}
      >
        {isLogoRejected && <Badge tone="error" label={t('titleBlock.logo.rejectedBadge')} />}
      </ListRow>
    </Card>
  );
}
