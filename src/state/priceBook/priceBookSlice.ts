import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PriceItem } from '../../utils/api/generated/types.gen';
import { FORMAT_VERSION } from '../persistence/storageFormat';
import { phoneWiped } from '../persistence/wipeActions';
import { rejectionsCleared } from '../savedJobs/savedJobsSlice';
import {
  EMPTY_PRICE_BOOK,
  NO_PRICE_CHANGES,
  type PriceBookState,
  type PriceChanges,
  type UserPriceBook,
} from './priceBookState';
import { countPriceChanges, mergePriceChanges } from './priceChanges';

type UserAction<Fields = object> = PayloadAction<{ userId: string } & Fields>;

const initialState: PriceBookState = { formatVersion: FORMAT_VERSION, byUserId: {} };

function getOrCreateBook(state: PriceBookState, userId: string): UserPriceBook {
  state.byUserId[userId] ??= { ...EMPTY_PRICE_BOOK };
  return state.byUserId[userId];
}

export const priceBookSlice = createSlice({
  name: 'priceBook',
  initialState,
  reducers: {
    pricesEdited(state, { payload }: UserAction<{ changes: PriceChanges }>) {
      const book = getOrCreateBook(state, payload.userId);
      book.unsent = mergePriceChanges(book.unsent, payload.changes);
      book.isRejected = false;
    },
    /** Does nothing while an earlier mutation awaits its answer. */
    priceMutationStarted(state, { payload }: UserAction<{ mutationId: string }>) {
      const book = getOrCreateBook(state, payload.userId);
      if (book.sent) return;
      book.sent = { ...book.unsent, mutationId: payload.mutationId };
      book.unsent = NO_PRICE_CHANGES;
    },
    priceMutationConfirmed(state, { payload }: UserAction<{ items: PriceItem[] }>) {
      const book = getOrCreateBook(state, payload.userId);
      book.confirmedItems = payload.items;
      book.sent = null;
    },
    priceMutationRejected(state, { payload }: UserAction) {
      const book = getOrCreateBook(state, payload.userId);
      // An edit made during the request may have removed the cause.
      book.isRejected = countPriceChanges(book.unsent) === 0;
      book.unsent = mergePriceChanges(book.sent ?? NO_PRICE_CHANGES, book.unsent);
      book.sent = null;
    },
    priceItemsPulled(state, { payload }: UserAction<{ items: PriceItem[] }>) {
      getOrCreateBook(state, payload.userId).confirmedItems = payload.items;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(rejectionsCleared, (state, { payload: userId }) => {
        getOrCreateBook(state, userId).isRejected = false;
      })
      .addCase(phoneWiped, (state, { payload }) => {
        delete state.byUserId[payload.userId];
      });
  },
});

export const {
  pricesEdited,
  priceMutationStarted,
  priceMutationConfirmed,
  priceMutationRejected,
  priceItemsPulled,
} = priceBookSlice.actions;
