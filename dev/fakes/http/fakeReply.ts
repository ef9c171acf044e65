export interface FakeReply {
  status: number;
  data: unknown;
}

export const NO_CONTENT: FakeReply = { status: 204, data: '' };

export function createErrorReply(status: number, code: string, details?: object): FakeReply {
  return { status, data: { code, message: `The HTTP fake replied with "${code}".`, details } };
}
