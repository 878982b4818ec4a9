import { existsSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { PHONE_DIRECTORY } from './support/paths';
import { runExpo } from './support/run-expo';

const LOCAL_MODULES = [
  ['video-decoder', 'VideoDecoder'],
  ['host-socket', 'HostSocket'],
  ['app-storage', 'AppStorage'],
  ['snapshot-protection', 'SnapshotProtection'],
];
const ML_KIT_SCANNER = 'react-native-vision-camera-barcode-scanner';

async function runAutolinking(command, platform) {
  const linkArguments = [command, '--platform', platform, '--json'];
  return JSON.parse(await runExpo('autolinking', linkArguments, PHONE_DIRECTORY));
}

async function findModule(platform, packageName) {
  const { modules } = await runAutolinking('resolve', platform);
  return modules.find((module) => module.packageName === packageName);
}

describe.each(LOCAL_MODULES)('%s', (packageName, moduleName) => {
  it('is linked on iOS, and its module class has a source file', async () => {
    const { pods, modules } = await findModule('apple', packageName);

    expect(pods.map((pod) => pod.podName)).toEqual([`RemoteMac${moduleName}`]);
    expect(existsSync(path.join(pods[0].podspecDir, `${modules[0].class}.swift`))).toBe(true);
  });

  it('is linked on Android, and its module class has a source file', async () => {
    const [{ sourceDir, modules }] = (await findModule('android', packageName)).projects;

    const classPath = modules[0].classifier.replaceAll('.', '/');
    expect(existsSync(path.join(sourceDir, 'src/main/java', `${classPath}.kt`))).toBe(true);
  });
});

it.each(['ios', 'android'])(
  'links camera and crypto on %s, and ML Kit on Android only',
  async (platform) => {
    const libraryNames = Object.keys(
      (await runAutolinking('react-native-config', platform)).dependencies,
    );

    expect(libraryNames).toEqual(
      expect.arrayContaining([
        'react-native-vision-camera',
        'react-native-nitro-image',
        'react-native-nitro-modules',
        'react-native-quick-crypto',
        'react-native-quick-base64',
      ]),
    );
    expect(libraryNames.includes(ML_KIT_SCANNER)).toBe(platform === 'android');
  },
);
