import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard } from '../../ui/Card';
import { LIST_ROW_STYLE } from '../../ui/ListRow';
import { Skeleton } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';

const TITLE_WIDTHS = ['50%', '70%', '45%', '60%', '55%'] as const;

export function PriceListSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('priceBook.loading')} gap={20}>
      <Skeleton $height={120} />
      <ListCard>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={LIST_ROW_STYLE}>
            <Column flex={1} gap={8}>
              <Skeleton $height={18} style={{ width }} />
              <Skeleton $height={14} style={{ width: '30%' }} />
            </Column>
            <Skeleton $height={22} style={{ width: 64 }} />
          </View>
        ))}
      </ListCard>
    </Column>
  );
}
