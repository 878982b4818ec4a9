import type { AdminCommand } from '../../../src/admin/admin-command';
import type { HistorySlice } from '../../../src/admin/history-slice';
import { getFragmentParameter } from './fragment';

/** A command can wait for the owner to answer a keychain prompt. */
const REQUEST_TIMEOUT_MS = 60_000;
const UNAUTHORIZED_STATUS = 401;

/** `route` may have a query. */
function createApiUrl(route: string, protocol: 'http' | 'ws'): URL {
  const url = new URL(`${protocol}://${location.host}/api/${route}`);
  url.searchParams.set('token', getFragmentParameter('token') ?? '');
  return url;
}

function fetchRoute(route: string, init: RequestInit = {}): Promise<Response> {
  return fetch(createApiUrl(route, 'http'), {
    ...init,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}

export function openSocket(route: 'state' | 'offer'): WebSocket {
  return new WebSocket(createApiUrl(route, 'ws'));
}

/** A failed WebSocket hides its HTTP status, so this asks again with a plain request. */
export async function isTokenRefused(): Promise<boolean> {
  const response = await fetchRoute('ping').catch(() => null);
  return response?.status === UNAUTHORIZED_STATUS;
}

export async function fetchHistory(limit: number): Promise<HistorySlice> {
  const response = await fetchRoute(`history?limit=${limit}`);
  if (!response.ok) throw new Error(`GET /api/history answered ${response.status}`);
  return response.json();
}

/** Resolves with null, or with a sentence for the owner when the command failed. */
export async function postCommand(command: AdminCommand): Promise<string | null> {
  try {
    const response = await fetchRoute('commands', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(command),
    });
    if (response.ok) return null;
    const body: { message: string } = await response.json();
    return body.message;
  } catch {
    return 'The companion didn’t answer. Try again.';
  }
}
