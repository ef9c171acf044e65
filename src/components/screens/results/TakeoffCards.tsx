import { useNavigation } from '@react-navigation/native';
import { Fragment, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { jobChanged } from '../../../state/jobs/jobsSlice';
import { selectShortLoadYd } from '../../../state/settings/settingsSlice';
import type { Job } from '../../../utils/api/generated/types.gen';
import { updatePourDetails } from '../../../utils/job/updatePourDetails';
import { calculateTakeoff } from '../../../utils/takeoff/calculateTakeoff';
import type { PourOrder } from '../../../utils/takeoff/takeoff';
import type { RootNavigation } from '../../navigation/routes';
import { useOpenElement } from '../../shared/useOpenElement';
import { Banner } from '../../ui/Banner';
import { AdviceNotices } from './AdviceNotices';
import { BagsCard } from './BagsCard';
import { ElementsCard } from './ElementsCard';
import { MaterialsCard } from './MaterialsCard';
import { PourHero } from './PourHero';
import { RebarCard } from './RebarCard';
import { SlabLayoutCard } from './SlabLayoutCard';

/** Calculates the takeoff of `job` and renders its cards, the concrete order first. */
export function TakeoffCards({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const openElement = useOpenElement(job.id);
  const shortLoadYd = useAppSelector(selectShortLoadYd);
  const takeoff = useMemo(() => calculateTakeoff(job), [job]);

  function changeJob(changes: Partial<Job>): void {
    dispatch(jobChanged({ jobId: job.id, changes }));
  }

  function getPourTitle({ name, pourNumber }: PourOrder): string {
    if (takeoff.pours.length === 1) return t('results.order.title');
    return name || t('results.order.pourTitle', { pourNumber });
  }

  return (
    <>
      {takeoff.pours.map((pour) => (
        <Fragment key={pour.pourNumber}>
          <PourHero
            title={getPourTitle(pour)}
            pour={pour}
            truckCapacityYd={job.truckCapacityYd}
            shortLoadYd={shortLoadYd}
            onWastePress={() =>
              navigation.navigate('JobDetails', { jobId: job.id, field: 'waste' })
            }
            onSplitChange={(isSplitEvenly) =>
              changeJob({ pours: updatePourDetails(job.pours, pour.pourNumber, { isSplitEvenly }) })
            }
          />
          {pour.isBagMixPractical && <BagsCard pour={pour} />}
        </Fragment>
      ))}
      <AdviceNotices elements={job.elements} onElementPress={openElement} />
      <ElementsCard elements={job.elements} order={takeoff} onElementPress={openElement} />
      {takeoff.rebar.map((rebar) => (
        <RebarCard
          key={rebar.barSize}
          rebar={rebar}
          stickBasis={job.stickBasis}
          onStickBasisChange={(stickBasis) => changeJob({ stickBasis })}
        />
      ))}
      <MaterialsCard materials={takeoff} />
      {job.elements.map(({ id, name, type, params }, index) => {
        const details = takeoff.elements[index]?.details;
        if (type !== 'slab' || details?.type !== 'slab') return null;
        const title =
          job.elements.length === 1
            ? t('results.layout.title')
            : t('results.layout.elementTitle', { name });
        return <SlabLayoutCard key={id} title={title} params={params} details={details} />;
      })}
      <Banner message={t('results.disclaimer')} />
    </>
  );
}
