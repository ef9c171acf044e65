import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '../../utils/api/generated/types.gen';
import type { SessionState } from './sessionState';

interface AccountReply {
  account: Account;
  /** The device clock's reading when the reply arrived. Without it, the next tick supplies one. */
  deviceTimeMs?: number;
}

type ReadUsage = Pick<Account, 'aiReadsUsed' | 'aiReadsResetAt'> & { userId: string };

const initialState: SessionState = {
  account: null,
  expiredUserId: null,
  estimatedServerTimeMs: 0,
  deviceTimeMs: null,
  isOnline: true,
};

function storeAccount(state: SessionState, { account, deviceTimeMs }: AccountReply): void {
  state.account = account;
  state.expiredUserId = null;
  state.estimatedServerTimeMs = Date.parse(account.serverTime);
  state.deviceTimeMs = deviceTimeMs ?? null;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, { payload }: PayloadAction<AccountReply>) {
      storeAccount(state, payload);
    },
    /** Ignores a reply for another user, and one that a newer reply has overtaken. */
    accountReceived(state, { payload }: PayloadAction<AccountReply>) {
      if (state.account?.id !== payload.account.id) return;
      if (Date.parse(payload.account.serverTime) < Date.parse(state.account.serverTime)) return;
      storeAccount(state, payload);
    },
    readUsageReceived(state, { payload: { userId, ...usage } }: PayloadAction<ReadUsage>) {
      if (state.account?.id === userId) Object.assign(state.account, usage);
    },
    signedOut(state) {
      state.account = null;
      state.expiredUserId = null;
    },
    sessionExpired(state, { payload: { userId } }: PayloadAction<{ userId: string }>) {
      if (state.account?.id !== userId) return;
      state.account = null;
      state.expiredUserId = userId;
    },
    accountDeleted(state, { payload: { userId } }: PayloadAction<{ userId: string }>) {
      if (state.account?.id === userId) state.account = null;
      if (state.expiredUserId === userId) state.expiredUserId = null;
    },
    /** A backward step counts as 0 ms, and counting continues from the new reading. */
    clockTicked(state, { payload: { deviceTimeMs } }: PayloadAction<{ deviceTimeMs: number }>) {
      if (!state.account) return;
      const elapsedMs = deviceTimeMs - (state.deviceTimeMs ?? deviceTimeMs);
      state.estimatedServerTimeMs += Math.max(0, elapsedMs);
      state.deviceTimeMs = deviceTimeMs;
    },
    networkChanged(state, { payload }: PayloadAction<{ isOnline: boolean }>) {
      state.isOnline = payload.isOnline;
    },
  },
});

export const {
  signedIn,
  accountReceived,
  readUsageReceived,
  signedOut,
  sessionExpired,
  accountDeleted,
  clockTicked,
  networkChanged,
} = sessionSlice.actions;
