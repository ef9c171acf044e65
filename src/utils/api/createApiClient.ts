import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import type { Coordinates } from '../weather/coordinates';
import { ApiFailure } from './apiFailure';
import type {
  Account,
  AiRead,
  Forecast,
  Job,
  Logo,
  NearestPlace,
  PlaceList,
  PriceBook,
  SavedTitleBlock,
  SavePriceBookData,
  SaveTitleBlockData,
  Seismic,
  Session,
  TextReadRequest,
} from './generated/types.gen';
import {
  zAccount,
  zAiRead,
  zDeleteJobResponse,
  zForecast,
  zGetNearestPlaceResponse,
  zGetSeismicResponse,
  zLogo,
  zPriceBook,
  zSavedTitleBlock,
  zSaveJobResponse,
  zSearchPlacesResponse,
  zSession,
} from './generated/zod.gen';
import { type ReceivedJobChanges, receivedJobChangesSchema } from './receivedJobChanges';
import { sendRequest } from './sendRequest';

interface Mutation {
  mutationId: string;
  baseRevision: number;
}

/** A form has the fields `requestId` and `audio`. */
export type ReadRequest = TextReadRequest | FormData;

/** Allows for the upload of a full recording on a weak connection, plus the server's own deadline. */
const AUDIO_READ_TIMEOUT_MS = 45_000;

/** One method per operationId. Each resolves to a validated reply or throws `ApiFailure`. */
export interface ApiClient {
  signInWithGoogle(request: { idToken: string }): Promise<Session>;
  refreshSession(): Promise<Session>;
  deleteSession(): Promise<void>;
  getAccount(): Promise<Account>;
  deleteAccount(): Promise<void>;
  startTrial(): Promise<Account>;
  purchaseSubscription(request: { receipt: string }): Promise<Account>;
  listJobs(request: { cursor: number }): Promise<ReceivedJobChanges>;
  saveJob(request: Mutation & { job: Job }): Promise<{ revision: number }>;
  deleteJob(request: Mutation & { id: string }): Promise<{ revision: number }>;
  getPriceBook(): Promise<PriceBook>;
  savePriceBook(request: SavePriceBookData['body']): Promise<PriceBook>;
  getTitleBlock(): Promise<SavedTitleBlock>;
  saveTitleBlock(request: SaveTitleBlockData['body']): Promise<SavedTitleBlock>;
  getLogo(): Promise<Logo>;
  /** Resolves to the image as the server re-encoded it. */
  saveLogo(request: { base64: string }): Promise<Logo>;
  deleteLogo(): Promise<void>;
  /** Returns today only, unless the token is paid. */
  getForecast(request: Coordinates): Promise<Forecast>;
  searchPlaces(request: { query: string }): Promise<PlaceList>;
  getNearestPlace(request: Coordinates): Promise<NearestPlace>;
  getSeismic(request: Coordinates): Promise<Seismic>;
  readDescription(request: ReadRequest): Promise<AiRead>;
}

export function createApiClient(
  http: AxiosInstance,
  getToken: () => Promise<string | null>,
): ApiClient {
  async function addToken(config: AxiosRequestConfig): Promise<AxiosRequestConfig> {
    const token = await getToken();
    if (token === null) return config;
    return { ...config, headers: { ...config.headers, Authorization: `Bearer ${token}` } };
  }

  async function requestBody<Body>(
    schema: z.ZodType<Body>,
    config: AxiosRequestConfig,
  ): Promise<Body> {
    const { status, data } = await sendRequest(http, config);
    const result = schema.safeParse(data);
    if (!result.success) throw new ApiFailure({ kind: 'unavailable', status });
    return result.data;
  }

  async function requestUserBody<Body>(
    schema: z.ZodType<Body>,
    config: AxiosRequestConfig,
  ): Promise<Body> {
    return requestBody(schema, await addToken(config));
  }

  async function requestDeletion(url: string): Promise<void> {
    const { status } = await sendRequest(http, await addToken({ method: 'DELETE', url }));
    // A captive portal answers 200, which must not count as a deletion.
    if (status !== 204) throw new ApiFailure({ kind: 'unavailable', status });
  }

  return {
    signInWithGoogle: (data) =>
      requestBody(zSession, { method: 'POST', url: '/auth/google', data }),
    refreshSession: () => requestUserBody(zSession, { method: 'POST', url: '/auth/refresh' }),
    deleteSession: () => requestDeletion('/auth/session'),
    getAccount: () => requestUserBody(zAccount, { method: 'GET', url: '/account' }),
    deleteAccount: () => requestDeletion('/account'),
    startTrial: () => requestUserBody(zAccount, { method: 'POST', url: '/subscription/trial' }),
    purchaseSubscription: (data) =>
      requestUserBody(zAccount, { method: 'POST', url: '/subscription/purchase', data }),
    listJobs: (params) =>
      requestUserBody(receivedJobChangesSchema, { method: 'GET', url: '/jobs', params }),
    saveJob: (data) => requestUserBody(zSaveJobResponse, { method: 'PUT', url: '/jobs', data }),
    deleteJob: ({ id, ...params }) =>
      requestUserBody(zDeleteJobResponse, { method: 'DELETE', url: `/jobs/${id}`, params }),
    getPriceBook: () => requestUserBody(zPriceBook, { method: 'GET', url: '/pricebook' }),
    savePriceBook: (data) =>
      requestUserBody(zPriceBook, { method: 'PUT', url: '/pricebook', data }),
    getTitleBlock: () => requestUserBody(zSavedTitleBlock, { method: 'GET', url: '/titleblock' }),
    saveTitleBlock: (data) =>
      requestUserBody(zSavedTitleBlock, { method: 'PUT', url: '/titleblock', data }),
    getLogo: () => requestUserBody(zLogo, { method: 'GET', url: '/media/logo' }),
    saveLogo: (data) => requestUserBody(zLogo, { method: 'POST', url: '/media/logo', data }),
    deleteLogo: () => requestDeletion('/media/logo'),
    getForecast: (params) =>
      requestUserBody(zForecast, { method: 'GET', url: '/forecast', params }),
    searchPlaces: (params) =>
      requestBody(zSearchPlacesResponse, { method: 'GET', url: '/places', params }),
    getNearestPlace: (params) =>
      requestBody(zGetNearestPlaceResponse, { method: 'GET', url: '/places/nearest', params }),
    getSeismic: (params) =>
      requestBody(zGetSeismicResponse, { method: 'GET', url: '/seismic', params }),
    readDescription: (data) =>
      requestUserBody(zAiRead, {
        method: 'POST',
        url: '/ai/read',
        data,
        ...(data instanceof FormData && {
          headers: { 'Content-Type': 'multipart/form-data' },
          timeout: AUDIO_READ_TIMEOUT_MS,
        }),
      }),
  };
}
