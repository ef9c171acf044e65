import { useState } from 'react';
import type { SessionResult } from '../../state/session/sessionResult';

type SendRequest = () => Promise<SessionResult>;

export interface AccountRequest<Name extends string> {
  /** The request in flight. */
  pendingName: Name | null;
  /** The most recent request, once it has settled. */
  outcome: { name: Name; result: SessionResult } | null;
  /** Ignored while a request is in flight. */
  sendRequest: (name: Name) => void;
}

/** Tracks a screen's account requests, of which one runs at a time. */
export function useAccountRequest<Name extends string>(
  requests: Record<Name, SendRequest>,
): AccountRequest<Name> {
  const [latest, setLatest] = useState<{ name: Name; result: SessionResult | null } | null>(null);
  const pendingName = latest && !latest.result ? latest.name : null;

  async function sendRequest(name: Name): Promise<void> {
    if (pendingName) return;
    setLatest({ name, result: null });
    setLatest({ name, result: await requests[name]() });
  }

  return {
    pendingName,
    outcome: latest?.result ? { name: latest.name, result: latest.result } : null,
    sendRequest,
  };
}
