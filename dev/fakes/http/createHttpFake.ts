import axios, {
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { SavedJob, Session } from '../../../src/utils/api/generated/types.gen';
import type { Clock } from '../../../src/utils/platform/services';
import type { AccountState } from '../setAccountState';
import { FakeBackend } from './fakeBackend';
import { createErrorReply, type FakeReply } from './fakeReply';
import { type FakeRequest, routeRequest } from './routeRequest';

/** Only `replyLost` lets the request take effect. An object is that error reply of the API. */
export type HttpFault =
  | 'offline'
  | 'timeout'
  | 'serverError'
  | 'captivePortal'
  | 'replyLost'
  | { status: number; code: string; details?: object };

export interface HeldRequest {
  /** Resolves when the request is waiting. */
  waitUntilHeld(): Promise<void>;
  release(): void;
}

/** A `route` is a method and a path: "PUT /jobs", "DELETE /jobs/{id}". */
export interface HttpFake {
  http: AxiosInstance;
  /** Every request in order, failed ones included. */
  requests: FakeRequest[];
  setOffline(isOffline: boolean): void;
  /** Fails the next `requestCount` requests to `route`. */
  injectFault(route: string, fault: HttpFault, requestCount?: number): void;
  /** Delays the next request to `route`, by default before it takes effect. */
  holdRequest(route: string, stage?: 'beforeCommit' | 'afterCommit'): HeldRequest;
  createSession(email: string): Session;
  setAccountState(email: string, state: AccountState): void;
  setAiReadsUsed(email: string, aiReadsUsed: number): void;
  revokeSessions(): void;
  deleteAccount(email: string): void;
  listSavedJobs(email: string): SavedJob[];
}

interface Hold {
  route: string;
  stage: 'beforeCommit' | 'afterCommit';
  waitForRelease(): Promise<void>;
}

function createSignal(): { promise: Promise<void>; resolve(): void } {
  let resolvePromise: () => void;
  const promise = new Promise<void>((resolve) => {
    resolvePromise = resolve;
  });
  return { promise, resolve: () => resolvePromise() };
}

function removeFirst<Item extends { route: string }>(items: Item[], route: string): Item | null {
  const index = items.findIndex((item) => item.route === route);
  return index === -1 ? null : (items.splice(index, 1)[0] ?? null);
}

function parseBody(data: unknown): object {
  if (data instanceof FormData)
    return Object.fromEntries(data as unknown as Iterable<[string, unknown]>);
  return typeof data === 'string' ? (JSON.parse(data) as object) : {};
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const id = /^\/jobs\/(.+)$/.exec(config.url ?? '')?.[1];
  return {
    route: `${config.method?.toUpperCase()} ${id ? '/jobs/{id}' : config.url}`,
    token: /^Bearer (.+)$/.exec(String(config.headers.Authorization))?.[1] ?? null,
    parameters: { ...(id && { id }), ...(config.params as object), ...parseBody(config.data) },
  };
}

/** An in-memory API behind an axios adapter. `clock` is the server's, not the device's. */
export function createHttpFake(clock: Clock): HttpFake {
  const backend = new FakeBackend(clock);
  const requests: FakeRequest[] = [];
  const faults: { route: string; fault: HttpFault }[] = [];
  const holds: Hold[] = [];
  let isOffline = false;

  function getReply(request: FakeRequest, fault: HttpFault | undefined): FakeReply {
    if (typeof fault === 'object') return createErrorReply(fault.status, fault.code, fault.details);
    if (fault === 'offline') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (fault === 'timeout') throw new AxiosError('Timeout', AxiosError.ECONNABORTED);
    if (fault === 'serverError') return createErrorReply(500, 'internal_error');
    if (fault === 'captivePortal') return { status: 200, data: '<html>Join the Wi-Fi</html>' };
    return routeRequest(backend, request);
  }

  async function handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const request = parseRequest(config);
    requests.push(request);
    const fault = isOffline ? 'offline' : removeFirst(faults, request.route)?.fault;
    const hold = isOffline ? null : removeFirst(holds, request.route);

    if (hold?.stage === 'beforeCommit') await hold.waitForRelease();
    const { status, data } = getReply(request, fault);
    if (hold?.stage === 'afterCommit') await hold.waitForRelease();
    if (fault === 'replyLost') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);

    const body: unknown = JSON.parse(JSON.stringify(data));
    const response = { status, statusText: '', data: body, headers: {}, config };
    if (status < 300) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }

  return {
    http: axios.create({ adapter: handleRequest }),
    requests,
    setOffline(value) {
      isOffline = value;
    },
    injectFault(route, fault, requestCount = 1) {
      faults.push(...Array.from({ length: requestCount }, () => ({ route, fault })));
    },
    holdRequest(route, stage = 'beforeCommit') {
      const arrival = createSignal();
      const release = createSignal();
      const waitForRelease = (): Promise<void> => {
        arrival.resolve();
        return release.promise;
      };
      holds.push({ route, stage, waitForRelease });
      return { waitUntilHeld: () => arrival.promise, release: () => release.resolve() };
    },
    createSession: (email) => backend.createSession(backend.findOrCreateUser(email)),
    setAccountState(email, state) {
      backend.setAccountState(backend.findOrCreateUser(email), state);
    },
    setAiReadsUsed(email, aiReadsUsed) {
      backend.findOrCreateUser(email).aiReadsUsed = aiReadsUsed;
    },
    revokeSessions: () => backend.sessionsByToken.clear(),
    deleteAccount(email) {
      backend.findOrCreateUser(email).isDeleted = true;
    },
    listSavedJobs: (email) =>
      [...backend.findOrCreateUser(email).jobRecords.values()].flatMap(
        ({ savedJob }) => savedJob ?? [],
      ),
  };
}
