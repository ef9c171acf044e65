import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../utils/api/generated/types.gen';
import { formatCalendarDate } from '../../../utils/i18n/calendarDate';
import { getPourDetails, getPourName } from '../../../utils/job/pours';
import { calculateOrder } from '../../../utils/takeoff/calculateOrder';
import { ReadOnlyFields } from '../../shared/ReadOnlyFields';
import { ReadOnlyNotice } from '../../shared/ReadOnlyNotice';
import { useFormatter } from '../../ui/FormatterContext';
import { Screen, ScreenContent } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { PourContents } from './PourContents';

interface ReadOnlyPourProps {
  job: Job;
  pourNumber: number;
  onClose: () => void;
}

export function ReadOnlyPour({ job, pourNumber, onClose }: ReadOnlyPourProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { formatPercent } = useFormatter();
  const order = useMemo(() => calculateOrder(job), [job]);
  const { date, mixNote, wastePct } = getPourDetails(job.pours, pourNumber);
  const fields = [
    { label: t('pours.date'), value: date ? formatCalendarDate(date, i18n.language) : '' },
    { label: t('pours.mixNote'), value: mixNote ?? job.strengthNote },
    { label: t('pours.waste'), value: formatPercent(wastePct ?? job.wastePct) },
  ];

  return (
    <Screen>
      <ScreenHeader title={getPourName(job, pourNumber, t)} onBack={onClose} />
      <ScreenContent hasBottomInset>
        <ReadOnlyNotice jobId={job.id} />
        <ReadOnlyFields fields={fields} />
        <PourContents elements={order.elements} pourNumber={pourNumber} />
      </ScreenContent>
    </Screen>
  );
}
