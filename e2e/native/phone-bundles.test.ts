import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { beforeAll, describe, expect, it } from 'vitest';

import { PHONE_DIRECTORY } from './support/paths';
import { runExpo } from './support/run-expo';
import { createSuiteDirectory } from './support/temporary-directory';

const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';

const outputDirectory = createSuiteDirectory();

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
  let bundle, sourcePaths;

  beforeAll(async () => {
    const directory = path.join(outputDirectory, platform);
    const exportArguments = ['--platform', platform, '--source-maps', '--output-dir', directory];
    await runExpo('cli', ['export', ...exportArguments], PHONE_DIRECTORY);
    const metadata = JSON.parse(await readFile(path.join(directory, 'metadata.json'), 'utf8'));
    const bundlePath = path.join(directory, metadata.fileMetadata[platform].bundle);
    bundle = await readFile(bundlePath);
    sourcePaths = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')).sources;
  });

  const findSources = (pattern) => sourcePaths.filter((sourcePath) => pattern.test(sourcePath));

  it('is Hermes bytecode', () => {
    expect(bundle.toString('hex', 0, 8)).toBe(HERMES_BYTECODE_MAGIC);
  });

  it('holds the app and its real services', () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining([
        '/apps/phone/src/app.tsx',
        '/apps/phone/src/platform/create-services.ts',
        `/apps/phone/src/platform/camera/use-qr-output.${platform}.ts`,
        '/packages/client/src/diagnostics/http-diagnostics.ts',
      ]),
    );
  });

  it('holds no development, test or desktop code', () => {
    expect(findSources(/^\/(dev|e2e|bench|apps\/(companion|diagnostics|phone\/test))\//)).toEqual(
      [],
    );
    expect(findSources(/\.test\.|\/(react-native-web|@noble|node-av)\//)).toEqual([]);
  });

  it('imports the ML Kit scanner on Android only', () => {
    expect(findSources(/vision-camera-barcode-scanner/).length > 0).toBe(platform === 'android');
  });
});
