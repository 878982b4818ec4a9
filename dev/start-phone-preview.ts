import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { waitUntil } from './fakes/wait-until';
import { LOOPBACK_HOST } from './ports';

const PROJECT_URL = new URL('phone/', import.meta.url);
const LISTEN_TIMEOUT_MS = 120_000;
const BUNDLE_TIMEOUT_MS = 600_000;

interface PreviewOptions {
  port: number;
  devApiUrl: string;
  diagnosticsUrl: string | undefined;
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
  const { port, devApiUrl, diagnosticsUrl, onExited } = options;
  const url = `http://${LOOPBACK_HOST}:${port}/`;
  const expoPath = createRequire(PROJECT_URL).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [expoPath, 'start', '--localhost', '--port', String(port)], {
    cwd: fileURLToPath(PROJECT_URL),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      // Vite's build of the companion window sets this process's value to "production".
      NODE_ENV: 'development',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_PUBLIC_DEV_API_URL: devApiUrl,
      EXPO_PUBLIC_DIAGNOSTICS_URL: diagnosticsUrl,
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
  const signal = AbortSignal.timeout(BUNDLE_TIMEOUT_MS);
  const page = await waitUntil(
    'Expo answers',
    () => fetch(pageUrl, { signal }).catch(() => null),
    LISTEN_TIMEOUT_MS,
  );
  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (!bundlePath)
    throw new Error(`Expo answered ${pageUrl} with status ${page.status} and no script`);
  const bundle = await fetch(new URL(bundlePath, pageUrl), { signal });
  await bundle.arrayBuffer();
  if (!bundle.ok)
    throw new Error('The phone preview does not bundle. Fix the error printed above.');
}
