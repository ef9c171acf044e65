import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { EditorState } from './editor/editorState';
import type { JobsState } from './jobs/jobsState';
import type { NavigationState } from './navigation/navigationState';
import type { PersistenceState } from './persistence/persistenceSlice';
import type { SettingsState } from './settings/settingsState';
import type { UndoState } from './undo/undoEntry';

export interface PersistedSlices {
  jobs: JobsState;
  editor: EditorState;
  settings: SettingsState;
  navigation: NavigationState;
}

export interface RootState extends PersistedSlices {
  undo: UndoState;
  persistence: PersistenceState;
}

export type AppThunk = ThunkAction<void, RootState, undefined, UnknownAction>;
