import { useEffect, useRef, useState } from 'react';
import { useAppDispatch } from '../../../state/hooks';
import { jobLocationChanged } from '../../../state/jobs/jobsSlice';
import type { Place } from '../../../utils/api/generated/types.gen';
import type { GeolocationFailure } from '../../../utils/platform/services';
import type { Coordinates } from '../../../utils/weather/coordinates';
import { useServices } from '../../shared/ServicesContext';

type EditorState =
  | { status: 'idle' | 'locating' }
  | { status: 'failed'; failure: GeolocationFailure }
  | { status: 'removed'; place: Place };

export interface LocationEditor {
  state: EditorState;
  setPlace: (place: Place) => void;
  setCoordinates: (coordinates: Coordinates) => Promise<void>;
  setCurrentPosition: () => Promise<void>;
  removePlace: (place: Place) => void;
}

/** Changes a job's location. A later change, or unmounting, discards a lookup in flight. */
export function useLocationEditor(jobId: string): LocationEditor {
  const dispatch = useAppDispatch();
  const { geolocation } = useServices();
  const [state, setState] = useState<EditorState>({ status: 'idle' });
  const activeLookup = useRef<symbol | null>(null);

  useEffect(
    () => () => {
      activeLookup.current = null;
    },
    [],
  );

  function startLookup(): symbol {
    activeLookup.current = Symbol();
    setState({ status: 'locating' });
    return activeLookup.current;
  }

  function commitPlace(place: Place | null, nextState: EditorState = { status: 'idle' }): void {
    activeLookup.current = null;
    dispatch(jobLocationChanged({ jobId, place }));
    setState(nextState);
  }

  /** Keeps the exact coordinates. The label is the nearest place's, or empty if the request fails. */
  async function setCoordinates({ lat, lon }: Coordinates): Promise<void> {
    const lookup = startLookup();
    const body = await dispatch((_dispatch, _getState, { api }) =>
      api.getNearestPlace({ lat, lon }),
    ).catch(() => null);
    if (lookup === activeLookup.current) commitPlace({ lat, lon, label: body?.place?.label ?? '' });
  }

  async function setCurrentPosition(): Promise<void> {
    const lookup = startLookup();
    const result = await geolocation.getPosition();
    if (lookup !== activeLookup.current) return;
    if (result.status === 'located') await setCoordinates(result);
    else setState({ status: 'failed', failure: result.status });
  }

  return {
    state,
    setPlace: (place) => commitPlace(place),
    setCoordinates,
    setCurrentPosition,
    removePlace: (place) => commitPlace(null, { status: 'removed', place }),
  };
}
