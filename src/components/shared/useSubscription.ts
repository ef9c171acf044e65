import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../state/hooks';
import { selectSubscription } from '../../state/session/sessionSelectors';

const END_DATE_FORMAT: Intl.DateTimeFormatOptions = {
  month: 'short',
  day: 'numeric',
  year: 'numeric',
};

export interface SubscriptionSummary {
  status: ReturnType<typeof selectSubscription>['status'];
  daysLeft: number;
  /** "Oct 6, 2027" in the device's time zone. Empty if the account has no end date. */
  endDate: string;
}

export function useSubscription(): SubscriptionSummary {
  const { i18n } = useTranslation();
  const { status, daysLeft, endsAtMs } = useAppSelector(selectSubscription, shallowEqual);
  const endDate =
    endsAtMs === null ? '' : new Date(endsAtMs).toLocaleDateString(i18n.language, END_DATE_FORMAT);
  return { status, daysLeft, endDate };
}
