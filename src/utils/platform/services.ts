import type { ComponentType } from 'react';

export interface Configuration {
  /** Multiplies every font size, on top of the system's text size. 1 on a phone. */
  textScale: number;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type HapticCue = 'selection' | 'error' | 'limit';

export interface Haptics {
  playCue(cue: HapticCue): void;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
}

/** A date picker is open for as long as it is rendered. Its dates are YYYY-MM-DD. */
export interface DatePickerProps {
  label: string;
  value: string;
  accentColor: string;
  onChange: (date: string) => void;
  onDismiss: () => void;
}

/** Everything that the app needs from the device. An entry point creates it and passes it to App. */
export interface Services {
  configuration: Configuration;
  storage: KeyValueStorage;
  haptics: Haptics;
  clock: Clock;
  DatePicker: ComponentType<DatePickerProps>;
  /** Returns a random UUID. */
  generateId(): string;
}
