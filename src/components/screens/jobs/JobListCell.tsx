import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import type { Job } from '../../../utils/api/generated/types.gen';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/Stack';
import { CORNER_RADIUS } from '../../ui/theme';
import type { JobListItem } from './jobListItems';
import { JobRow } from './JobRow';

const Cell = styled.View<{ $isFirst: boolean; $isLast: boolean }>`
  flex-direction: row;
  align-items: center;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-top-width: ${({ $isFirst }) => ($isFirst ? 1 : 0)}px;
  border-top-left-radius: ${({ $isFirst }) => ($isFirst ? CORNER_RADIUS : 0)}px;
  border-top-right-radius: ${({ $isFirst }) => ($isFirst ? CORNER_RADIUS : 0)}px;
  border-bottom-left-radius: ${({ $isLast }) => ($isLast ? CORNER_RADIUS : 0)}px;
  border-bottom-right-radius: ${({ $isLast }) => ($isLast ? CORNER_RADIUS : 0)}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

interface JobListCellProps {
  item: JobListItem;
  isFirst: boolean;
  isLast: boolean;
  onOpenMenu: (job: Job) => void;
}

/** One row with its share of the card's border: a virtualized list has no view around its rows. */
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
    <Cell $isFirst={isFirst} $isLast={isLast}>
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
    </Cell>
  );
});
