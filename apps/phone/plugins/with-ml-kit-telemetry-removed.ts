import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const BACKEND_DISCOVERY_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * ML Kit, the Android QR scanner, uploads usage data to Google and has no setting against it. Its
 * transport library finds the upload backend through this service, and drops events without it.
 */
const withMlKitTelemetryRemoved: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== BACKEND_DISCOVERY_SERVICE,
    );
    const removal = { 'android:name': BACKEND_DISCOVERY_SERVICE, 'tools:node': 'remove' };
    application.service = [...otherServices, { $: removal }];
    return manifestConfig;
  });

export default withMlKitTelemetryRemoved;
