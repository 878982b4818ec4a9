import path from 'node:path';

import { OFFLINE_EXPO_ENVIRONMENT } from '../../../dev/offline-expo-environment';
import { REPOSITORY_DIRECTORY } from './paths';
import { runCommand } from './run-command';

const EXPO_BIN_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'node_modules/expo/bin');

/** Offline, and without the developer's own build settings. */
const EXPO_ENVIRONMENT = {
  CI: '1',
  ...OFFLINE_EXPO_ENVIRONMENT,
  EXPO_NO_DOTENV: '1',
  NODE_ENV: 'production',
  REMOTE_MAC_BUNDLE_ID: '',
  REMOTE_MAC_APPLE_TEAM_ID: '',
  REMOTE_MAC_DIAGNOSTICS_URL: '',
};

export function runExpo(
  program: 'cli' | 'autolinking',
  expoArguments: string[],
  cwd: string,
  settings: Record<string, string> = {},
): Promise<string> {
  return runCommand(process.execPath, [path.join(EXPO_BIN_DIRECTORY, program), ...expoArguments], {
    cwd,
    env: { ...EXPO_ENVIRONMENT, ...settings },
  });
}
