/** Leaves time to answer from the cache within the app's 15 s request timeout. */
export const PROVIDER_TIMEOUT_MS = 6_000;

interface JsonRequest {
  url: string;
  query: Record<string, string>;
  headers: Record<string, string>;
  /** Covers the headers and the body. */
  timeoutMs: number;
}

/** Rejects on a timeout, a redirect, a status other than 2xx, or a body that is not JSON. */
export async function fetchJson({ url, query, headers, timeoutMs }: JsonRequest): Promise<unknown> {
  const response = await fetch(`${url}?${new URLSearchParams(query).toString()}`, {
    headers,
    // A redirect would forward an API key header to another host.
    // With 'error', Node 20 loses the abort signal while it reads the body. A 3xx is not ok either.
    redirect: 'manual',
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) {
    const bodyExcerpt = (await response.text()).slice(0, 200);
    throw new Error(`GET ${url} returned status ${response.status}: ${bodyExcerpt}`);
  }
  return response.json();
}
