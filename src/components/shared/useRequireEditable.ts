import { useAppStore } from '../../state/hooks';
import { selectIsJobEditable } from '../../state/jobs/jobSelectors';
import { useRequirePaid } from './useRequirePaid';

/** Returns a function that runs `editJob` at once, or after the paywall if the job is read-only. */
export function useRequireEditable(jobId: string): (editJob: () => void) => void {
  const store = useAppStore();
  const requirePaid = useRequirePaid();

  return (editJob) => {
    if (selectIsJobEditable(store.getState(), jobId)) editJob();
    else requirePaid('savedJobs', editJob);
  };
}
