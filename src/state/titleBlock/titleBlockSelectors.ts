import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../rootState';
import { selectUserId } from '../session/sessionSelectors';
import {
  EMPTY_TITLE_BLOCK,
  type LogoFile,
  type TitleBlock,
  type UserTitleBlock,
} from './titleBlockState';

/** The signed-in user's title block. Nothing else reads those of other users. */
export function selectUserTitleBlock(state: RootState): UserTitleBlock {
  const userId = selectUserId(state);
  return (userId === null ? undefined : state.titleBlock.byUserId[userId]) ?? EMPTY_TITLE_BLOCK;
}

/** The server's fields with this phone's unconfirmed changes applied. */
export const selectTitleBlock = createSelector(
  [selectUserTitleBlock],
  ({ confirmedFields, sent, unsent }): TitleBlock => ({
    ...confirmedFields,
    ...sent?.changes,
    ...unsent,
  }),
);

export function selectLogo(state: RootState): LogoFile | null {
  const { logoChange, confirmedLogo } = selectUserTitleBlock(state);
  return (logoChange ?? confirmedLogo)?.file ?? null;
}

export function selectHasUnsentFields(state: RootState): boolean {
  const { sent, unsent } = selectUserTitleBlock(state);
  return sent !== null || Object.keys(unsent).length > 0;
}

/** The text fields count as one change, and the logo as another. */
export function selectUnsentTitleBlockCount(state: RootState): number {
  const { logoChange } = selectUserTitleBlock(state);
  return Number(selectHasUnsentFields(state)) + Number(logoChange !== null);
}
