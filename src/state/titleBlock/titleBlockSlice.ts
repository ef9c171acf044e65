import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { FORMAT_VERSION } from '../persistence/storageFormat';
import { phoneWiped } from '../persistence/wipeActions';
import { rejectionsCleared } from '../savedJobs/savedJobsSlice';
import {
  EMPTY_TITLE_BLOCK,
  type LogoChange,
  type LogoFile,
  type TitleBlock,
  type TitleBlockState,
  type UserTitleBlock,
} from './titleBlockState';

type UserAction<Fields = object> = PayloadAction<{ userId: string } & Fields>;

interface ReceivedLogo {
  logo: UserTitleBlock['confirmedLogo'];
  /** The `logoChange` that produced `logo`. Null for a pull. */
  changeId: string | null;
}

const initialState: TitleBlockState = {
  formatVersion: FORMAT_VERSION,
  byUserId: {},
  obsoleteFileNames: [],
};

function getOrCreateBlock(state: TitleBlockState, userId: string): UserTitleBlock {
  state.byUserId[userId] ??= { ...EMPTY_TITLE_BLOCK };
  return state.byUserId[userId];
}

function markObsolete(state: TitleBlockState, file: LogoFile | null | undefined): void {
  if (file) state.obsoleteFileNames.push(file.fileName);
}

function setLogoChange(state: TitleBlockState, userId: string, change: LogoChange | null): void {
  const block = getOrCreateBlock(state, userId);
  markObsolete(state, block.logoChange?.file);
  block.logoChange = change;
}

export const titleBlockSlice = createSlice({
  name: 'titleBlock',
  initialState,
  reducers: {
    fieldsEdited(state, { payload }: UserAction<{ changes: Partial<TitleBlock> }>) {
      const block = getOrCreateBlock(state, payload.userId);
      block.unsent = { ...block.unsent, ...payload.changes };
      block.isRejected = false;
    },
    /** Does nothing while an earlier mutation awaits its answer. */
    fieldMutationStarted(state, { payload }: UserAction<{ mutationId: string }>) {
      const block = getOrCreateBlock(state, payload.userId);
      if (block.sent) return;
      block.sent = { mutationId: payload.mutationId, changes: block.unsent };
      block.unsent = {};
    },
    fieldMutationConfirmed(state, { payload }: UserAction<{ fields: TitleBlock }>) {
      const block = getOrCreateBlock(state, payload.userId);
      block.confirmedFields = payload.fields;
      block.sent = null;
    },
    fieldMutationRejected(state, { payload }: UserAction) {
      const block = getOrCreateBlock(state, payload.userId);
      // An edit made during the request may have removed the cause.
      block.isRejected = Object.keys(block.unsent).length === 0;
      block.unsent = { ...block.sent?.changes, ...block.unsent };
      block.sent = null;
    },
    fieldsPulled(state, { payload }: UserAction<{ fields: TitleBlock }>) {
      getOrCreateBlock(state, payload.userId).confirmedFields = payload.fields;
    },
    logoEdited(state, { payload: { userId, change } }: UserAction<{ change: LogoChange }>) {
      setLogoChange(state, userId, change);
      getOrCreateBlock(state, userId).isLogoRejected = false;
    },
    logoReceived(state, { payload: { userId, logo, changeId } }: UserAction<ReceivedLogo>) {
      const block = getOrCreateBlock(state, userId);
      markObsolete(state, block.confirmedLogo?.file);
      block.confirmedLogo = logo;
      if (block.logoChange?.id === changeId) setLogoChange(state, userId, null);
    },
    logoRejected(state, { payload: { userId, changeId } }: UserAction<{ changeId: string }>) {
      const block = state.byUserId[userId];
      if (block?.logoChange?.id !== changeId) return;
      setLogoChange(state, userId, null);
      block.isLogoRejected = true;
    },
    logoRejectionDismissed(state, { payload }: UserAction) {
      getOrCreateBlock(state, payload.userId).isLogoRejected = false;
    },
    logoFileDiscarded(state, { payload: file }: PayloadAction<LogoFile>) {
      markObsolete(state, file);
    },
    logoFileRemoved(state, { payload: fileName }: PayloadAction<string>) {
      state.obsoleteFileNames = state.obsoleteFileNames.filter((name) => name !== fileName);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(rejectionsCleared, (state, { payload: userId }) => {
        getOrCreateBlock(state, userId).isRejected = false;
      })
      .addCase(phoneWiped, (state, { payload: { userId } }) => {
        markObsolete(state, state.byUserId[userId]?.confirmedLogo?.file);
        markObsolete(state, state.byUserId[userId]?.logoChange?.file);
        delete state.byUserId[userId];
      });
  },
});

export const {
  fieldsEdited,
  fieldMutationStarted,
  fieldMutationConfirmed,
  fieldMutationRejected,
  fieldsPulled,
  logoEdited,
  logoReceived,
  logoRejected,
  logoRejectionDismissed,
  logoFileDiscarded,
  logoFileRemoved,
} = titleBlockSlice.actions;
