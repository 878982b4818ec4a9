import { expect, it } from 'vitest';

import { listExpoCommands } from './expo-commands';

it('generates the native project, then asks for a device for the development build', () => {
  expect(listExpoCommands('ios', { release: false })).toEqual([
    ['prebuild', '--platform', 'ios'],
    ['run:ios', '--device'],
  ]);
});

it.each([
  ['ios', 'run:ios --configuration Release --no-bundler --device'],
  ['android', 'run:android --variant release --no-bundler --device'],
])('builds a release for %s without the development server', (platform, expectedCommand) => {
  expect(listExpoCommands(platform, { release: true }).at(-1).join(' ')).toBe(expectedCommand);
});

it('passes a device name as one argument', () => {
  const commands = listExpoCommands('ios', { release: false, device: "Lab's iPhone" });
  expect(commands.at(-1)).toEqual(['run:ios', '--device', "Lab's iPhone"]);
});
