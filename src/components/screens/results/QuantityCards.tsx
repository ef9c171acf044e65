import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../state/hooks';
import { jobChanged } from '../../../state/jobs/jobsSlice';
import type { Job } from '../../../utils/api/generated/types.gen';
import type { Takeoff } from '../../../utils/takeoff/takeoff';
import type { RootNavigation } from '../../navigation/routes';
import { useOpenElement } from '../../shared/useOpenElement';
import { useRequireEditable } from '../../shared/useRequireEditable';
import { Banner } from '../../ui/Banner';
import { AdviceNotices } from './AdviceNotices';
import { BudgetCard } from './budget/BudgetCard';
import { ElementQuantitiesList } from './ElementQuantitiesList';
import { ElementsCard } from './ElementsCard';
import { MaterialsCard } from './MaterialsCard';
import { RebarCard } from './RebarCard';

/** Everything under the pours: the job's totals, then each element's own quantities. */
export function QuantityCards({ job, takeoff }: { job: Job; takeoff: Takeoff }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const openElement = useOpenElement(job.id);
  const requireEditable = useRequireEditable(job.id);
  const jobId = job.id;

  return (
    <>
      <AdviceNotices elements={job.elements} onElementPress={openElement} />
      <ElementsCard job={job} order={takeoff} onElementPress={openElement} />
      {takeoff.rebar.map((rebar) => (
        <RebarCard
          key={rebar.barSize}
          rebar={rebar}
          elements={takeoff.elements}
          stickBasis={job.stickBasis}
          onStickBasisChange={(stickBasis) =>
            requireEditable(() => dispatch(jobChanged({ jobId, changes: { stickBasis } })))
          }
          onCutListPress={() => navigation.navigate('CutList', { jobId, barSize: rebar.barSize })}
        />
      ))}
      <MaterialsCard elements={takeoff.elements} />
      <BudgetCard job={job} takeoff={takeoff} />
      <ElementQuantitiesList job={job} takeoff={takeoff} />
      <Banner message={t('results.disclaimer')} />
    </>
  );
}
