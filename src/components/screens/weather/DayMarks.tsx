import Star from 'lucide-react-native/icons/star';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../utils/api/generated/types.gen';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Stack';
import { listPourNamesOnDate } from './describeDay';

interface DayMarksProps {
  job: Job;
  date: string;
  isBest: boolean;
}

/** Marks the best day and the pours that are set for `date`. */
export function DayMarks({ job, date, isBest }: DayMarksProps): ReactElement | null {
  const { t } = useTranslation();
  const pourNames = listPourNamesOnDate(job, date, t);
  if (!isBest && pourNames.length === 0) return null;
  return (
    <Row isWrapping gap={6}>
      {isBest && <Badge tone="success" icon={Star} label={t('weather.bestDay')} />}
      {pourNames.length > 0 && <Badge icon={Truck} label={pourNames.join(', ')} />}
    </Row>
  );
}
