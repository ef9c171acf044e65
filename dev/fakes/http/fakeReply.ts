export interface FakeReply {
  status: number;
  data: unknown;
}

export function createErrorReply(status: number, code: string, details?: object): FakeReply {
  return { status, data: { code, message: `The HTTP fake replied with "${code}".`, details } };
}
