import type { ReactElement } from 'react';
import { selectJobRisk } from '../../../state/forecast/forecastSelectors';
import { useAppSelector } from '../../../state/hooks';
import { useCurrentTimeMs } from '../../shared/useCurrentTimeMs';
import { WeatherCredit } from '../../shared/WeatherCredit';
import type { JobListItem } from './jobListItems';

/** Credits the forecast provider if any of `items` shows a rating. */
export function JobListCredit({ items }: { items: JobListItem[] }): ReactElement | null {
  const nowMs = useCurrentTimeMs();
  const hasRating = useAppSelector((state) =>
    items.some(
      (item) => item.syncStatus !== 'needsUpdate' && selectJobRisk(state, item.job, nowMs) !== null,
    ),
  );
  return hasRating ? <WeatherCredit /> : null;
}
