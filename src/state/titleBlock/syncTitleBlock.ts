import { shallowEqual } from 'react-redux';
import type { AppThunk } from '../rootState';
import { selectIsPaid, selectUserId } from '../session/sessionSelectors';
import { callApiAsUser, getRefusal } from '../sync/syncStep';
import { pullLogo } from './syncLogo';
import { selectHasUnsentFields, selectUserTitleBlock } from './titleBlockSelectors';
import {
  fieldMutationConfirmed,
  fieldMutationRejected,
  fieldMutationStarted,
  fieldsPulled,
} from './titleBlockSlice';
import { titleBlockSchema } from './titleBlockState';

/** Sends only the edited fields, so that edits of different fields on two phones both survive. */
export function pushTitleBlock(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    while (selectUserId(getState()) === userId && selectIsPaid(getState())) {
      if (!selectHasUnsentFields(getState()) || selectUserTitleBlock(getState()).isRejected) return;
      dispatch(fieldMutationStarted({ userId, mutationId: services.generateId() }));
      const { sent } = selectUserTitleBlock(getState());
      if (!sent) throw new Error('fieldMutationStarted left sent null.');
      try {
        const reply = await dispatch(callApiAsUser(userId, (api) => api.saveTitleBlock(sent)));
        dispatch(fieldMutationConfirmed({ userId, fields: titleBlockSchema.parse(reply) }));
      } catch (error) {
        if (getRefusal(error) === 'needsSubscription') return;
        dispatch(fieldMutationRejected({ userId }));
      }
    }
  };
}

export function pullTitleBlock(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { logoVersion, ...fields } = await dispatch(
      callApiAsUser(userId, (api) => api.getTitleBlock()),
    );
    if (!shallowEqual(fields, selectUserTitleBlock(getState()).confirmedFields)) {
      dispatch(fieldsPulled({ userId, fields }));
    }
    await dispatch(pullLogo(userId, logoVersion));
  };
}
