import { useDeferredValue, type ReactElement } from 'react';
import type { Job } from '../../../utils/api/generated/types.gen';
import type { Takeoff } from '../../../utils/takeoff/takeoff';
import { ElementQuantities } from './ElementQuantities';

/** Later cards are several screens down, and mount in an interruptible render after the first. */
const INITIAL_CARD_COUNT = 4;

interface ElementQuantitiesListProps {
  job: Job;
  takeoff: Takeoff;
}

export function ElementQuantitiesList({ job, takeoff }: ElementQuantitiesListProps): ReactElement {
  const isComplete = useDeferredValue(true, job.elements.length <= INITIAL_CARD_COUNT);
  const elements = isComplete ? job.elements : job.elements.slice(0, INITIAL_CARD_COUNT);

  return (
    <>
      {elements.map((element, index) => {
        const elementTakeoff = takeoff.elements[index];
        return (
          elementTakeoff && (
            <ElementQuantities
              key={element.id}
              job={job}
              element={element}
              takeoff={elementTakeoff}
            />
          )
        );
      })}
    </>
  );
}
