import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { View } from 'react-native';
import type { Billing } from '../api/billing';
import type { ApiClient } from '../api/createApiClient';

export interface Configuration {
  /** Multiplies every font size, on top of the system's text size. 1 on a phone. */
  textScale: number;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
  /** Maps each of `keys` to its value, or to null if it has none. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  clear(): Promise<void>;
}

/** Secure storage for the session token. Each method rejects if the storage is inaccessible. */
export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export type GoogleSignInResult =
  { status: 'signedIn'; idToken: string } | { status: 'cancelled' } | { status: 'unavailable' };

/** Neither method rejects. */
export interface GoogleSignIn {
  requestIdToken(): Promise<GoogleSignInResult>;
  /** Makes the next `requestIdToken` show the account chooser. */
  signOut(): Promise<void>;
}

export interface Network {
  /** Calls `listener` with the current status and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface CrashReporter {
  reportError(error: unknown): void;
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

export type GeolocationFailure = 'denied' | 'timedOut' | 'unavailable';

export type GeolocationResult =
  { status: 'located'; lat: number; lon: number } | { status: GeolocationFailure };

export interface Geolocation {
  /** Requests the permission if needed. Does not reject. */
  getPosition(): Promise<GeolocationResult>;
}

/** A site map fills its parent's width and sets its own height. `label` is its accessible name. */
export interface SiteMapProps {
  lat: number;
  lon: number;
  label: string;
}

/** Private files that persist across launches. `name` has no directory part. */
export interface FileStore {
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
  /** Rejects if the file does not exist. */
  readFile(name: string): Promise<Uint8Array>;
  /** Resolves also if the file does not exist. */
  removeFile(name: string): Promise<void>;
  /** Returns a URI for an image source. It can change between launches, so do not store it. */
  getUri(name: string): string;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface ShareResult {
  status: 'shared' | 'cancelled' | 'diskFull' | 'failed';
}

/** Opens the system's share sheet. Only `removeSharedFile` rejects. */
export interface Share {
  shareFile(file: SharedFile): Promise<ShareResult>;
  shareText(text: string): Promise<ShareResult>;
  /** Deletes the copy that `shareFile` leaves in the cache for the receiving app. */
  removeSharedFile(): Promise<void>;
}

export type ImageMimeType = 'image/jpeg' | 'image/png';

export type ImagePickerResult =
  | { status: 'picked'; bytes: Uint8Array; mimeType: ImageMimeType }
  | { status: 'cancelled' | 'denied' | 'failed' };

export interface ImagePicker {
  /** Scales the image down to at most 600 px a side. Does not reject. */
  pickImage(): Promise<ImagePickerResult>;
}

export type DocumentPickerResult =
  { status: 'picked'; text: string } | { status: 'cancelled' | 'tooLarge' | 'failed' };

export interface DocumentPicker {
  /** Decodes the file as UTF-8. Does not reject. */
  pickTextFile(maxBytes: number): Promise<DocumentPickerResult>;
}

export interface RecordingProgress {
  durationMs: number;
  /** The input level, from 0 (silence) to 1. */
  level: number;
}

/** An m4a file that persists across launches, until `removeRecording`. */
export interface Recording {
  fileName: string;
  durationMs: number;
}

export interface RecordingStartResult {
  status: 'started' | 'denied' | 'failed';
}

/** Makes one recording at a time. Only `appendRecording` rejects. */
export interface AudioRecorder {
  /** Requests the permission if needed, then calls `onProgress` about every 100 ms. */
  startRecording(onProgress: (progress: RecordingProgress) => void): Promise<RecordingStartResult>;
  /** Returns null if no recording is in progress or no audio was captured. */
  stopRecording(): Promise<Recording | null>;
  /** Adds the file as a multipart field. Rejects if the file does not exist. */
  appendRecording(formData: FormData, fieldName: string, recording: Recording): Promise<void>;
  removeRecording(recording: Recording): Promise<void>;
}

/** Everything that the app needs from the device. An entry point creates it and passes it to App. */
export interface Services {
  configuration: Configuration;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  /** Has the API server's base URL and the request timeout. */
  http: AxiosInstance;
  network: Network;
  googleSignIn: GoogleSignIn;
  createBilling(api: ApiClient): Billing;
  crashReporter: CrashReporter;
  haptics: Haptics;
  clock: Clock;
  geolocation: Geolocation;
  fileStore: FileStore;
  share: Share;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  audioRecorder: AudioRecorder;
  /** Returns a PNG of `view`, which must be mounted and have `collapsable={false}`. */
  captureView(view: View, options: { widthPx: number }): Promise<Uint8Array>;
  SiteMap: ComponentType<SiteMapProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Returns a random UUID. */
  generateId(): string;
}
