import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { Argument, program } from 'commander';

import { listExpoCommands, type BuildOptions, type PhonePlatform } from './expo-commands';

const PHONE_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

function runOnDevice(platform: PhonePlatform, options: BuildOptions): void {
  if (platform === 'ios' && process.platform !== 'darwin') {
    program.error('Building for iOS needs a Mac with Xcode. See docs/phone.md.');
  }
  for (const expoArguments of listExpoCommands(platform, options)) {
    const { status, error } = spawnSync('npx', ['--no', '--', 'expo', ...expoArguments], {
      cwd: PHONE_DIRECTORY,
      stdio: 'inherit',
      env: { ...process.env, EXPO_NO_TELEMETRY: '1' },
    });
    if (error) throw error;
    if (status !== 0) process.exit(status ?? 1);
  }
}

program
  .description('Builds the phone app and installs it on a device.')
  .addArgument(new Argument('<platform>').choices(['ios', 'android']))
  .option('--release', 'build an app that runs without the development server', false)
  .option('--device <name>', 'the device to install on (default: choose from a list)')
  .action(runOnDevice)
  .parse();
