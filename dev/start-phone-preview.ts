import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { createRequire } from 'node:module';
import { finished } from 'node:stream/promises';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { OFFLINE_EXPO_ENVIRONMENT } from './offline-expo-environment';
import { LOOPBACK_HOST } from './ports';

const PROJECT_URL = new URL('phone/', import.meta.url);
const RETRY_INTERVAL_MS = 250;
const LISTEN_TIMEOUT_MS = 300_000;
const BUNDLE_TIMEOUT_MS = 600_000;

interface PreviewOptions {
  port: number;
  devApiUrl: string;
  /** Expo exited without `close`. */
  onExited: () => void;
}

interface PhonePreview {
  url: string;
  /** Builds the first bundle, so that the page then opens at once. */
  waitUntilBundled(): Promise<void>;
  close(): Promise<void>;
}

/** Runs Expo's development server for the browser preview, on loopback and offline. */
export function startPhonePreview(options: PreviewOptions): PhonePreview {
  const { port, devApiUrl, onExited } = options;
  const url = `http://${LOOPBACK_HOST}:${port}/`;
  const expoPath = createRequire(PROJECT_URL).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [expoPath, 'start', '--localhost', '--port', String(port)], {
    cwd: fileURLToPath(PROJECT_URL),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      // Vite's build of the companion window sets this process's value to "production".
      NODE_ENV: 'development',
      ...OFFLINE_EXPO_ENVIRONMENT,
      EXPO_PUBLIC_DEV_API_URL: devApiUrl,
    },
  });
  const exited = once(expo, 'exit');
  expo.once('exit', onExited);

  return {
    url,
    waitUntilBundled: () => fetchBundle(url),
    async close() {
      expo.off('exit', onExited);
      expo.kill('SIGTERM');
      await exited;
    },
  };
}

async function fetchBundle(pageUrl: string): Promise<void> {
  const bundlePath = /<script src="([^"]+)"/.exec(await fetchPage(pageUrl))?.[1];
  if (!bundlePath) throw new Error(`The page at ${pageUrl} names no script`);
  // `fetch` would give up after five minutes, whatever its signal.
  const request = get(new URL(bundlePath, pageUrl), {
    signal: AbortSignal.timeout(BUNDLE_TIMEOUT_MS),
  });
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    request.once('response', resolve).once('error', reject);
  });
  await finished(response.resume());
  if (response.statusCode !== 200) {
    throw new Error('The phone preview does not bundle. Fix the error printed above.');
  }
}

/** Retries until Expo listens. */
async function fetchPage(pageUrl: string): Promise<string> {
  for (let attempt = 0; attempt < LISTEN_TIMEOUT_MS / RETRY_INTERVAL_MS; attempt += 1) {
    const response = await fetch(pageUrl).catch(() => null);
    if (response) return response.text();
    await setTimeout(RETRY_INTERVAL_MS);
  }
  throw new Error(`Expo did not answer at ${pageUrl} within ${LISTEN_TIMEOUT_MS / 1000} s`);
}
