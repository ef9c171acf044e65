import type { Account, SavedJob, Session } from '../../../src/utils/api/generated/types.gen';
import type { Clock } from '../../../src/utils/platform/services';
import type { AccountState } from '../setAccountState';
import { FakeCompany } from './companyRoutes';

const DAY_MS = 86_400_000;
const TOKEN_LIFETIME_DAYS = 60;

const SUBSCRIPTIONS = {
  free: { tier: 'free', daysLeft: null },
  trial: { tier: 'trial', daysLeft: 14 },
  trialEnding: { tier: 'trial', daysLeft: 2 },
  pro: { tier: 'pro', daysLeft: 30 },
  expired: { tier: 'trial', daysLeft: -1 },
} as const;

export interface FakeJobRecord {
  revision: number;
  cursor: number;
  /** Null after a deletion. */
  savedJob: SavedJob | null;
}

export interface FakeUser {
  id: string;
  email: string;
  tier: Account['tier'];
  proUntilMs: number | null;
  isDeleted: boolean;
  jobCursor: number;
  jobRecords: Map<string, FakeJobRecord>;
  revisionsByMutationId: Map<string, number>;
  company: FakeCompany;
  aiReadsUsed: number;
  readRequestIds: Set<string>;
}

function encodeTokenPart(value: object): string {
  return btoa(JSON.stringify(value)).replace(/[=]/g, '').replace(/\+/g, '-').replace(/\//g, '_');
}

/** The users and sessions of the HTTP fake. */
export class FakeBackend {
  readonly sessionsByToken = new Map<string, { user: FakeUser; expiresAtMs: number }>();
  readonly trialEmails = new Set<string>();
  private readonly users: FakeUser[] = [];
  private tokenCount = 0;

  constructor(readonly clock: Clock) {}

  findOrCreateUser(email: string): FakeUser {
    const existingUser = this.users.find((user) => user.email === email && !user.isDeleted);
    if (existingUser) return existingUser;
    const user: FakeUser = {
      id: `00000000-0000-4000-9000-${String(this.users.length + 1).padStart(12, '0')}`,
      email,
      tier: 'free',
      proUntilMs: null,
      isDeleted: false,
      jobCursor: 0,
      jobRecords: new Map(),
      revisionsByMutationId: new Map(),
      company: new FakeCompany(),
      aiReadsUsed: 0,
      readRequestIds: new Set(),
    };
    this.users.push(user);
    return user;
  }

  setAccountState(user: FakeUser, state: AccountState): Account {
    const { tier, daysLeft } = SUBSCRIPTIONS[state];
    user.tier = tier;
    user.proUntilMs = daysLeft === null ? null : this.clock.getTimeMs() + daysLeft * DAY_MS;
    if (state === 'free') this.trialEmails.delete(user.email);
    else this.trialEmails.add(user.email);
    return this.getAccount(user);
  }

  getAccount({ id, email, tier, proUntilMs, aiReadsUsed }: FakeUser): Account {
    const now = new Date(this.clock.getTimeMs());
    return {
      id,
      email,
      tier: proUntilMs !== null && proUntilMs > now.getTime() ? tier : 'free',
      proUntil: proUntilMs === null ? null : new Date(proUntilMs).toISOString(),
      trialUsed: this.trialEmails.has(email),
      aiReadsUsed,
      aiReadsResetAt: new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1)).toISOString(),
      serverTime: now.toISOString(),
    };
  }

  /** The token is an unsigned JWT. */
  createSession(user: FakeUser): Session {
    this.tokenCount += 1;
    const expiresAtMs = this.clock.getTimeMs() + TOKEN_LIFETIME_DAYS * DAY_MS;
    const claims = { sub: user.id, jti: this.tokenCount, exp: Math.floor(expiresAtMs / 1000) };
    const token = `${encodeTokenPart({ alg: 'none' })}.${encodeTokenPart(claims)}.`;
    this.sessionsByToken.set(token, { user, expiresAtMs });
    return { token, account: this.getAccount(user) };
  }
}
