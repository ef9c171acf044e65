import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useAppDispatch, useAppSelector, useAppStore } from '../../../state/hooks';
import { selectSavedJobs } from '../../../state/jobs/jobSelectors';
import { deleteJob, duplicateJob } from '../../../state/jobs/jobThunks';
import { selectUserId } from '../../../state/session/sessionSelectors';
import type { Job } from '../../../utils/api/generated/types.gen';
import { createUniqueName } from '../../../utils/job/createUniqueName';
import { useCopyToDraft } from '../../shared/useCopyToDraft';
import { useRequirePaid } from '../../shared/useRequirePaid';
import { Column } from '../../ui/Stack';
import { SCREEN_MARGIN } from '../../ui/theme';
import { JobListCell } from './JobListCell';
import { JobListCredit } from './JobListCredit';
import type { JobListItem } from './jobListItems';
import { JobMenu } from './JobMenu';

interface JobListProps {
  items: JobListItem[];
  /** The search that produced `items`. A change scrolls to the top. */
  query: string;
  header: ReactElement;
  /** Rendered under the last row. */
  children: ReactNode;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function JobList({
  items,
  query,
  header,
  children,
  isRefreshing,
  onRefresh,
}: JobListProps): ReactElement {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const requirePaid = useRequirePaid();
  const { copyToDraft, sheet } = useCopyToDraft();
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const [menuJob, setMenuJob] = useState<Job | null>(null);
  const listRef = useRef<FlashListRef<JobListItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function handleDuplicate({ id, name }: Job): void {
    requirePaid('savedJobs', () => {
      const usedNames = selectSavedJobs(store.getState()).map(({ job }) => job.name);
      dispatch(duplicateJob(id, createUniqueName(name, usedNames)));
      listRef.current?.scrollToOffset({ offset: 0 });
    });
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ job }) => job.id}
        renderItem={({ item, index }) => (
          <JobListCell
            item={item}
            isFirst={index === 0}
            isLast={index === items.length - 1}
            onOpenMenu={setMenuJob}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          <Column gap={10} style={{ paddingTop: items.length > 0 ? 10 : 0 }}>
            {children}
            <JobListCredit items={items} />
          </Column>
        }
        refreshControl={isSignedIn ? refreshControl : undefined}
        // Anchoring would insert a new job above the viewport, where it is not seen.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN }}
      />
      {menuJob && (
        <JobMenu
          jobName={menuJob.name}
          onDuplicate={() => handleDuplicate(menuJob)}
          onCopyToDraft={() => copyToDraft(menuJob.id)}
          onDelete={() => dispatch(deleteJob(menuJob.id))}
          onClose={() => setMenuJob(null)}
        />
      )}
      {sheet}
    </>
  );
}
