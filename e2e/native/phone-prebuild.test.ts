import { existsSync } from 'node:fs';
import { cp, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import { beforeAll, describe, expect, it } from 'vitest';

import { PHONE_DIRECTORY, REPOSITORY_DIRECTORY } from './support/paths';
import { runExpo } from './support/run-expo';
import { createSuiteDirectory } from './support/temporary-directory';

const PROJECT_FILES = ['package.json', 'app.config.ts', 'assets', 'plugins'];
const SETTINGS = {
  REMOTE_MAC_BUNDLE_ID: ' com.example.remotemac ',
  REMOTE_MAC_APPLE_TEAM_ID: 'a1b2c3d4e5',
};

// Prebuild runs in a copy, so that it leaves the checkout and its native projects alone.
const projectDirectory = createSuiteDirectory();
const readProjectFile = (filePath) => readFile(path.join(projectDirectory, filePath), 'utf8');

beforeAll(async () => {
  for (const name of PROJECT_FILES) {
    await cp(path.join(PHONE_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  await symlink(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  await runExpo('cli', ['prebuild', '--no-install'], projectDirectory, SETTINGS);
});

it('leaves package.json unchanged', async () => {
  const original = await readFile(path.join(PHONE_DIRECTORY, 'package.json'), 'utf8');
  expect(await readProjectFile('package.json')).toBe(original);
});

describe('the iOS project', () => {
  let infoPlist, xcodeProject;

  beforeAll(async () => {
    infoPlist = plist.parse(await readProjectFile('ios/RemoteMac/Info.plist'));
    xcodeProject = await readProjectFile('ios/RemoteMac.xcodeproj/project.pbxproj');
  });

  it('explains exactly the three permissions that the app uses', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('pairing code'),
      NSFaceIDUsageDescription: expect.stringContaining('only you'),
      NSLocalNetworkUsageDescription: expect.stringContaining('your desktop'),
    });
  });

  it('keeps App Transport Security on, and has no background mode', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('has no entitlement, such as iCloud or a shared keychain', async () => {
    expect(plist.parse(await readProjectFile('ios/RemoteMac/RemoteMac.entitlements'))).toEqual({});
  });

  it('rotates, follows dark mode and uses the scene lifecycle', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
    expect(infoPlist.UIApplicationSceneManifest).toBeDefined();
  });

  it('targets iPhone and iPad with the configured bundle id and team', () => {
    expect(xcodeProject).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(xcodeProject).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?com\.example\.remotemac"?;/);
    expect(xcodeProject).toContain('DEVELOPMENT_TEAM = A1B2C3D4E5;');
  });
});

describe('the Android project', () => {
  let manifest, application;

  beforeAll(async () => {
    ({ manifest } = await XML.parseXMLAsync(
      await readProjectFile('android/app/src/main/AndroidManifest.xml'),
    ));
    [application] = manifest.application;
  });

  const listPermissions = (rootElement) =>
    (rootElement['uses-permission'] ?? []).map(({ $ }) => ({
      name: $['android:name'].replace('android.permission.', ''),
      isRemoved: $['tools:node'] === 'remove',
    }));

  async function readLibraryPermissions() {
    const runAutolinking = async (command) =>
      JSON.parse(
        await runExpo('autolinking', [command, '--platform', 'android', '--json'], PHONE_DIRECTORY),
      );
    const { modules } = await runAutolinking('resolve');
    const { dependencies } = await runAutolinking('react-native-config');
    const manifestPaths = [
      ...modules.flatMap((module) => module.projects ?? []).map((project) => project.sourceDir),
      ...Object.values(dependencies).map((library) => library.platforms.android.sourceDir),
    ].map((sourceDirectory) => path.join(sourceDirectory, 'src/main/AndroidManifest.xml'));
    const manifests = await Promise.all(
      manifestPaths
        .filter(existsSync)
        .map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
    );
    return manifests.flatMap((library) => listPermissions(library.manifest));
  }

  it('requests only the needed permissions, counting the linked npm packages', async () => {
    const permissions = [...listPermissions(manifest), ...(await readLibraryPermissions())];
    const names = new Set(permissions.map(({ name }) => name));
    for (const { name, isRemoved } of permissions) if (isRemoved) names.delete(name);

    expect([...names].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it('allows ws:// and no backup', () => {
    expect(application.$).toMatchObject({
      'android:usesCleartextTraffic': 'true',
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it("removes ML Kit's upload backend", () => {
    expect(application.service.map((service) => service.$)).toEqual([
      {
        'android:name': expect.stringMatching(/\.TransportBackendDiscovery$/),
        'tools:node': 'remove',
      },
    ]);
  });

  it('rotates without restarting the activity', () => {
    expect(application.activity[0].$).toMatchObject({
      'android:screenOrientation': 'unspecified',
      'android:configChanges': expect.stringContaining('orientation|screenSize'),
    });
  });

  it('has the configured application id', async () => {
    expect(await readProjectFile('android/app/build.gradle')).toContain(
      "applicationId 'com.example.remotemac'",
    );
  });
});

describe('build settings', () => {
  const readConfig = async (settings) =>
    JSON.parse(
      await runExpo('cli', ['config', '--type', 'public', '--json'], projectDirectory, settings),
    );

  it('has no diagnostics endpoint by default', async () => {
    expect((await readConfig({})).extra).toEqual({});
  });

  it('passes the diagnostics endpoint to the app', async () => {
    const diagnosticsUrl = 'https://diagnostics.example.com/v1/events';
    const { extra } = await readConfig({ REMOTE_MAC_DIAGNOSTICS_URL: diagnosticsUrl });
    expect(extra).toEqual({ diagnosticsUrl });
  });

  it.each([
    ['REMOTE_MAC_DIAGNOSTICS_URL', 'http://diagnostics.example.com/v1/events'],
    ['REMOTE_MAC_BUNDLE_ID', 'remote mac'],
    ['REMOTE_MAC_APPLE_TEAM_ID', 'My Team'],
  ])('names an invalid %s', async (name, value) => {
    const command = runExpo('cli', ['config'], projectDirectory, { [name]: value });
    await expect(command).rejects.toThrow(`${name} is "${value}"`);
  });
});
