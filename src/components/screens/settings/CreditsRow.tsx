import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootNavigation } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

export function CreditsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <Card>
      <ListRow
        title={t('credits.title')}
        subtitle={t('credits.rowHint')}
        leading={<Icon glyph={ScrollText} />}
        trailing={<Icon glyph={ChevronRight} color="textMuted" />}
        onPress={() => navigation.navigate('Credits')}
      />
    </Card>
  );
}
