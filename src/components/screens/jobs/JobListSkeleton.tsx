import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROW_THUMBNAIL_SIZE } from '../../shared/TakeoffRow';
import { ListCard } from '../../ui/Card';
import { LIST_ROW_STYLE } from '../../ui/ListRow';
import { Skeleton } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';

const TITLE_WIDTHS = ['80%', '60%', '90%', '70%'] as const;

export function JobListSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('jobs.loading')}>
      <ListCard>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={LIST_ROW_STYLE}>
            <Skeleton $height={ROW_THUMBNAIL_SIZE} style={{ width: ROW_THUMBNAIL_SIZE }} />
            <Column flex={1} gap={8}>
              <Skeleton $height={16} style={{ width }} />
              <Skeleton $height={12} style={{ width: '45%' }} />
            </Column>
            <Skeleton $height={22} style={{ width: 64 }} />
          </View>
        ))}
      </ListCard>
    </View>
  );
}
