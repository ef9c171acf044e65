import type { DescriptionReader } from '../features/ai/descriptionReader.js';
import type { SeismicCategory } from '../features/seismic/schemas.js';

export interface GoogleIdentity {
  /** The `sub` claim, which stays the same when the email address changes. */
  googleId: string;
  email: string;
}

export interface GoogleTokenVerifier {
  /** Resolves to null for an invalid token. Rejects if Google's key set is unavailable. */
  verifyIdToken(idToken: string): Promise<GoogleIdentity | null>;
}

export interface Purchase {
  /** The store's identifier of the subscription, which stays the same across renewals. */
  id: string;
  expiresAt: Date;
}

export interface ReceiptVerifier {
  /** Resolves to null for an invalid receipt. Rejects if the store is unavailable. */
  verifyReceipt(receipt: string): Promise<Purchase | null>;
}

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface WeatherDay {
  /** YYYY-MM-DD at the site. */
  date: string;
  tMinF: number | null;
  tMaxF: number | null;
  precipPct: number | null;
  windMph: number | null;
  /** Null if unknown, and in polar night and polar day. */
  sunrise: Date | null;
  sunset: Date | null;
}

export interface WeatherHour {
  time: Date;
  tempF: number | null;
  humidityPct: number | null;
  precipPct: number | null;
  windMph: number | null;
}

/** Unrounded values in chronological order. Wind speeds are at 10 m. */
export interface Weather {
  /** The site's IANA time zone. */
  timeZone: string;
  days: WeatherDay[];
  hours: WeatherHour[];
}

export interface WeatherProvider {
  /** Resolves to 16 days from the site's today. Rejects on any failure. */
  fetchWeather(coordinates: Coordinates): Promise<Weather>;
}

export interface SeismicProvider {
  /** Resolves to null if the site has no category. Rejects if a retry could succeed. */
  fetchCategory(coordinates: Coordinates): Promise<SeismicCategory | null>;
}

/** The external services. Each entry point supplies its own implementations. */
export interface Providers {
  googleTokenVerifier: GoogleTokenVerifier;
  /** Null when no store is integrated. */
  receiptVerifier: ReceiptVerifier | null;
  weatherProvider: WeatherProvider;
  seismicProvider: SeismicProvider;
  /** Null without an API key. */
  descriptionReader: DescriptionReader | null;
}
