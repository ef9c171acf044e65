import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { pourChanged } from '../../../state/jobs/jobsSlice';
import { selectShortLoadYd } from '../../../state/settings/settingsSlice';
import type { Job } from '../../../utils/api/generated/types.gen';
import { getPourDetails, getPourName, hasPourControls } from '../../../utils/job/pours';
import { calculateTakeoff } from '../../../utils/takeoff/calculateTakeoff';
import type { RootNavigation } from '../../navigation/routes';
import { useRequireEditable } from '../../shared/useRequireEditable';
import { BagsCard } from './BagsCard';
import { DispatchButton } from './DispatchButton';
import { PourDetailsLink } from './PourDetailsLink';
import { PourHero } from './PourHero';
import { PourSchedule } from './PourSchedule';
import { QuantityCards } from './QuantityCards';
import { PourWorkingSheet } from './working/PourWorkingSheet';

/** Calculates the takeoff of `job` and renders its cards, the concrete order first. */
export function TakeoffCards({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const requireEditable = useRequireEditable(job.id);
  const shortLoadYd = useAppSelector(selectShortLoadYd);
  const takeoff = useMemo(() => calculateTakeoff(job), [job]);
  const [workingPourNumber, setWorkingPourNumber] = useState<number | null>(null);
  const jobId = job.id;
  const singlePour = takeoff.pours.length === 1 ? takeoff.pours[0] : undefined;
  const workingPour = takeoff.pours.find(({ pourNumber }) => pourNumber === workingPourNumber);

  function openPour(pourNumber: number): void {
    navigation.navigate('Pour', { jobId, pourNumber });
  }

  function openWaste(pourNumber: number): void {
    const hasOwnWaste = getPourDetails(job.pours, pourNumber).wastePct !== null;
    if (hasOwnWaste) openPour(pourNumber);
    else navigation.navigate('JobDetails', { jobId, field: 'waste' });
  }

  function changeSplit(pourNumber: number, isSplitEvenly: boolean): void {
    requireEditable(() => dispatch(pourChanged({ jobId, pourNumber, changes: { isSplitEvenly } })));
  }

  function getBagsTitle(pourNumber: number): string {
    if (singlePour) return t('results.bags.title');
    return t('pours.bagsTitle', { name: getPourName(job, pourNumber, t) });
  }

  return (
    <>
      {singlePour ? (
        <PourHero
          pour={singlePour}
          truckCapacityYd={job.truckCapacityYd}
          shortLoadYd={shortLoadYd}
          onFigurePress={() => setWorkingPourNumber(singlePour.pourNumber)}
          onWastePress={() => openWaste(singlePour.pourNumber)}
          onSplitChange={(isSplitEvenly) => changeSplit(singlePour.pourNumber, isSplitEvenly)}
          action={<DispatchButton isPrimary job={job} pourNumber={singlePour.pourNumber} />}
        >
          {hasPourControls(job) && (
            <PourDetailsLink
              job={job}
              pourNumber={singlePour.pourNumber}
              onPress={() => openPour(singlePour.pourNumber)}
            />
          )}
        </PourHero>
      ) : (
        <PourSchedule
          job={job}
          order={takeoff}
          shortLoadYd={shortLoadYd}
          onDetailsPress={openPour}
          onFigurePress={setWorkingPourNumber}
          onSplitChange={changeSplit}
        />
      )}
      {takeoff.pours
        .filter((pour) => pour.isBagMixPractical)
        .map((pour) => (
          <BagsCard
            key={pour.pourNumber}
            title={getBagsTitle(pour.pourNumber)}
            pour={pour}
            onFigurePress={() => setWorkingPourNumber(pour.pourNumber)}
          />
        ))}
      <QuantityCards job={job} takeoff={takeoff} />
      {workingPour && (
        <PourWorkingSheet
          job={job}
          takeoff={takeoff}
          pour={workingPour}
          onClose={() => setWorkingPourNumber(null)}
        />
      )}
    </>
  );
}
