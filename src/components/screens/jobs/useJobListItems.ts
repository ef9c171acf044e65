import { useIsFocused } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import { useAppSelector } from '../../../state/hooks';
import { selectDraftJobWithContent, selectSavedJobs } from '../../../state/jobs/jobSelectors';
import type { JobListItem } from './jobListItems';

const selectJobListItems = createSelector(
  [selectDraftJobWithContent, selectSavedJobs],
  (draft, savedJobs): JobListItem[] =>
    draft ? [{ syncStatus: 'draft', job: draft }, ...savedJobs] : savedJobs,
);

/** The draft, then the saved jobs. Keystrokes on a screen above Jobs do not render the list. */
export function useJobListItems(): JobListItem[] {
  const isFocused = useIsFocused();
  return useAppSelector(selectJobListItems, (previous, next) => !isFocused || previous === next);
}
