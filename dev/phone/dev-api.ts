// The client of the routes that `npm run dev` serves. Browser tests run without them.
import { openClient, type ClientServices } from '@remote-mac/client';

import { waitUntil } from '../fakes/wait-until';

const DEV_API_URL = process.env.EXPO_PUBLIC_DEV_API_URL;
const REQUEST_TIMEOUT_MS = 5000;

/** The code that the dev companion shows, if any. */
export function fetchPairingCode(): Promise<string | null> {
  return fetchCode('GET', '/pairing-code');
}

/** Under `npm run dev -- --paired`, pairs a preview that has no host yet. */
export async function pairIfPreapproved(services: ClientServices): Promise<void> {
  if (!DEV_API_URL) return;
  const client = await openClient(services);
  if (client.hosts.state.hosts.length > 0) return;
  const code = await fetchCode('POST', '/preapproved-code');
  if (code === null) return;
  const pairing = client.createPairing();
  pairing.submitCode(code);
  await waitUntil('pairing ends', () => ['paired', 'failed'].includes(pairing.state.step.type));
}

async function fetchCode(method: 'GET' | 'POST', path: string): Promise<string | null> {
  if (!DEV_API_URL) return null;
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const response = await fetch(DEV_API_URL + path, { method, signal });
  return response.status === 200 ? response.text() : null;
}
