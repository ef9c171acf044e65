import type { SpokenElement } from '../../../src/utils/api/generated/types.gen';
import { MONTHLY_READ_LIMIT } from '../../../src/utils/api/readLimits';
import type { FakeBackend, FakeUser } from './fakeBackend';
import { createErrorReply, type FakeReply } from './fakeReply';

const SPOKEN_PIERS: SpokenElement = {
  type: 'pier',
  name: null,
  pierCount: 6,
  shape: 'round',
  size: { value: 12, unit: 'in' },
  depth: { value: 4, unit: 'ft' },
  hasRebar: null,
  barNumber: null,
  verticalBarCount: null,
  tieSpacing: null,
};

/** Every description reads as six piers. A repeated requestId counts once. */
export function createReadReply(
  backend: FakeBackend,
  user: FakeUser,
  { requestId, text }: Record<string, unknown>,
): FakeReply {
  const { aiReadsResetAt } = backend.getAccount(user);
  if (!user.readRequestIds.has(String(requestId))) {
    if (user.aiReadsUsed >= MONTHLY_READ_LIMIT) {
      return createErrorReply(429, 'ai_limit_reached', { resetAt: aiReadsResetAt });
    }
    user.readRequestIds.add(String(requestId));
    user.aiReadsUsed += 1;
  }
  const transcript = text ?? 'Six twelve-inch piers four feet deep';
  const { aiReadsUsed } = user;
  return {
    status: 200,
    data: { transcript, elements: [SPOKEN_PIERS], aiReadsUsed, aiReadsResetAt },
  };
}
