import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { selectElementDraft } from '../editor/editorSelectors';
import { selectJob } from '../jobs/jobSelectors';
import { FORMAT_VERSION } from '../persistence/storageFormat';
import type { RootState } from '../rootState';
import {
  type NavigationState,
  type RestorableRoute,
  restorableRouteSchema,
} from './navigationState';

const initialState: NavigationState = { formatVersion: FORMAT_VERSION, routes: [] };

export const navigationSlice = createSlice({
  name: 'navigation',
  initialState,
  reducers: {
    stackChanged: {
      prepare: (routes: readonly { name: string; params?: object }[]) => ({
        payload: routes.flatMap((route) => restorableRouteSchema.safeParse(route).data ?? []),
      }),
      reducer(state, { payload }: PayloadAction<RestorableRoute[]>) {
        state.routes = payload;
      },
    },
  },
});

export const { stackChanged } = navigationSlice.actions;

/** The stored stack without routes whose job or draft is gone: `navigation` is written last. */
export function selectRestorableRoutes(state: RootState): RestorableRoute[] {
  return state.navigation.routes.filter((route) => {
    const jobId =
      route.name === 'ElementEditor'
        ? selectElementDraft(state, route.params.elementId)?.jobId
        : route.params.jobId;
    return jobId !== undefined && selectJob(state, jobId) !== undefined;
  });
}
