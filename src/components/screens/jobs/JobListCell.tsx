import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../utils/api/generated/types.gen';
import { CardCell } from '../../ui/CardCell';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/Stack';
import type { JobListItem } from './jobListItems';
import { JobRow } from './JobRow';

interface JobListCellProps {
  item: JobListItem;
  isFirst: boolean;
  isLast: boolean;
  onOpenMenu: (job: Job) => void;
}

export const JobListCell = memo(function JobListCell({
  item,
  isFirst,
  isLast,
  onOpenMenu,
}: JobListCellProps): ReactElement {
  const { t } = useTranslation();
  const menuJob =
    item.syncStatus === 'draft' || item.syncStatus === 'needsUpdate' ? null : item.job;

  return (
    <CardCell $isFirst={isFirst} $isLast={isLast}>
      {/* The negative margin cancels the row's end padding, which the button supplies. */}
      <Column flex={1} style={menuJob && { marginRight: -22 }}>
        <JobRow item={item} />
      </Column>
      {menuJob && (
        <IconButton
          label={t('jobEditor.moreFor', { name: menuJob.name })}
          icon={EllipsisVertical}
          color="textMuted"
          onPress={() => onOpenMenu(menuJob)}
        />
      )}
    </CardCell>
  );
});
