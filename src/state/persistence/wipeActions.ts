import { createAction } from '@reduxjs/toolkit';

/** The account `userId` is deleted. `keptJobIds` are the jobs of other users on this phone. */
export const phoneWiped = createAction<{
  userId: string;
  keptJobIds: string[];
  isOtherUserSignedIn: boolean;
}>('persistence/phoneWiped');
