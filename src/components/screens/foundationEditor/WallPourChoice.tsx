import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../utils/api/generated/types.gen';
import { findUnusedPourNumber } from '../../../utils/job/pours';
import { SegmentedControl } from '../../ui/SegmentedControl';

interface WallPourChoiceProps {
  job: Job;
  footingPourNumber: number;
  wallPourNumber: number;
  /** Null pours the wall with the footing. */
  onChange: (wallPourNumber: number | null) => void;
}

export function WallPourChoice({
  job,
  footingPourNumber,
  wallPourNumber,
  onChange,
}: WallPourChoiceProps): ReactElement {
  const { t } = useTranslation();
  const isSeparate = wallPourNumber !== footingPourNumber;

  function changeDays(isNextSeparate: boolean): void {
    if (isNextSeparate === isSeparate) return;
    // With every pour number in use, the wall joins an existing pour that is not the footing's.
    const existingPourNumber = footingPourNumber === 1 ? 2 : 1;
    const laterPourNumber = findUnusedPourNumber(job, [footingPourNumber]) ?? existingPourNumber;
    onChange(isNextSeparate ? laterPourNumber : null);
  }

  return (
    <SegmentedControl
      label={t('foundationEditor.pourDays')}
      options={[
        { value: false, label: t('foundationEditor.sameDay') },
        { value: true, label: t('foundationEditor.separateDays') },
      ]}
      value={isSeparate}
      onChange={changeDays}
    />
  );
}
