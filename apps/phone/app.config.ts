import type { ExpoConfig } from 'expo/config';

const LIGHT_BACKGROUND = '#F4F5F7';
const DARK_BACKGROUND = '#0B0D11';

/** Expo also loads these variables from apps/phone/.env.local. */
function readSetting(name: string, pattern: RegExp, example: string): string | undefined {
  const value = process.env[name]?.trim();
  if (!value) return undefined;
  if (!pattern.test(value))
    throw new Error(`${name} is "${value}"; expected a value like ${example}`);
  return value;
}

// The characters that both an iOS bundle id and an Android package name allow.
const bundleId =
  readSetting(
    'REMOTE_MAC_BUNDLE_ID',
    /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i,
    'com.yourname.remotemac',
  ) ?? 'app.remotemac.phone';
const appleTeamId = readSetting('REMOTE_MAC_APPLE_TEAM_ID', /^[a-z\d]{10}$/i, 'A1B2C3D4E5');
const diagnosticsUrl = readSetting(
  'REMOTE_MAC_DIAGNOSTICS_URL',
  /^https:\/\/[^\s/]+(\/\S*)?\/v1\/events$/i,
  'https://diagnostics.example.com/v1/events',
);

const config: ExpoConfig = {
  name: 'Remote Mac',
  slug: 'remote-mac',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { diagnosticsUrl },
  updates: { enabled: false },

  ios: {
    bundleIdentifier: bundleId,
    appleTeamId: appleTeamId?.toUpperCase(),
    supportsTablet: true,
    infoPlist: {
      NSCameraUsageDescription:
        'Remote Mac uses the camera only to scan the pairing code on your desktop.',
      NSLocalNetworkUsageDescription:
        'Remote Mac connects directly to your desktop on your home network.',
    },
  },

  android: {
    package: bundleId,
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: './assets/icon-background.png',
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
    },
    permissions: ['android.permission.CAMERA'],
    // The project template and expo-file-system request these.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },

  plugins: [
    [
      'expo-build-properties',
      {
        // An app built with the iOS 27 SDK does not launch without the scene lifecycle.
        ios: { enableSceneSupport: true },
        android: {
          // The WebSocket is ws://, because Noise encrypts its messages.
          usesCleartextTraffic: true,
          // From 37 on, a connection to the local network needs a runtime permission.
          targetSdkVersion: 36,
        },
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Remote Mac uses Face ID so that only you can control your desktop.' },
    ],
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    'react-native-quick-crypto',
    './plugins/with-ml-kit-telemetry-removed.ts',
  ],
};

export default config;
