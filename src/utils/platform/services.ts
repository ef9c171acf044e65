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

/** Everything that the app needs from the device. An entry point creates it and passes it to App. */
export interface Services {
  configuration: Configuration;
  storage: KeyValueStorage;
  haptics: Haptics;
  /** Returns a random UUID. */
  generateId(): string;
}
