import { createContext, useContext } from 'react';
import type { View } from 'react-native';
import type { KeypadForm } from './useKeypadForm';

export interface KeypadFormContextValue extends KeypadForm {
  /** Scrolls `view` into sight, and keeps it there while the keypad changes the layout. */
  scrollIntoView: (view: View) => void;
}

export const KeypadFormContext = createContext<KeypadFormContextValue | null>(null);

export function useKeypadFormContext(): KeypadFormContextValue {
  const context = useContext(KeypadFormContext);
  if (!context) throw new Error('useKeypadFormContext requires a KeypadFormLayout ancestor.');
  return context;
}
