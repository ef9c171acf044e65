import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job, JobElement } from '../../../utils/api/generated/types.gen';
import type { ElementTakeoff } from '../../../utils/takeoff/takeoff';
import { listFoundationFigures } from '../../../utils/takeoff/working/listFoundationFigures';
import { listPierFigures } from '../../../utils/takeoff/working/listPierFigures';
import { ListCard } from '../../ui/Card';
import { SectionTitle } from '../../ui/SectionTitle';
import { FiguresCard } from './FiguresCard';
import { SlabLayoutCard } from './SlabLayoutCard';
import { useWorkingContext } from './working/useWorkingContext';
import { WorkingRow } from './working/WorkingRow';

interface ElementQuantitiesProps {
  job: Job;
  element: JobElement;
  takeoff: ElementTakeoff;
}

/** The card of the quantities that belong to one element. */
export function ElementQuantities({
  job,
  element,
  takeoff,
}: ElementQuantitiesProps): ReactElement | null {
  const { t } = useTranslation();
  const context = useWorkingContext();
  const { name, type, params } = element;

  switch (type) {
    case 'slab': {
      if (takeoff.details.type !== 'slab') return null;
      const title =
        job.elements.length === 1
          ? t('results.layout.title')
          : t('results.layout.elementTitle', { name });
      return <SlabLayoutCard title={title} params={params} details={takeoff.details} />;
    }
    case 'foundation':
      return (
        <FiguresCard title={name} figures={listFoundationFigures(params, takeoff, job, context)} />
      );
    case 'pier':
      return <FiguresCard title={name} figures={listPierFigures(params, takeoff, context)} />;
    case 'steps':
      return (
        <>
          <SectionTitle>{name}</SectionTitle>
          <ListCard>
            <WorkingRow label={t('results.steps.rebar')} text={t('results.steps.notIncluded')} />
            <WorkingRow label={t('results.steps.forms')} text={t('results.steps.notIncluded')} />
          </ListCard>
        </>
      );
  }
}
