import { difference } from 'es-toolkit';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

const ALLOWED_ON_ANDROID = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];

// A build step of expo-dev-client strips the second from every release.
const ALLOWED_ON_IOS = ['processing', 'NSLocalNetworkUsageDescription'];

interface NativeConfig {
  android: { manifest: AndroidManifest };
  ios: { infoPlist: InfoPlist; entitlements: object };
}

export function configFaults({ android, ios }: NativeConfig): string[] {
  const { application, 'uses-permission': permissions = [] } = android.manifest.manifest;
  const askedOnAndroid = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  const askedOnIos = [
    ...Object.keys(ios.entitlements),
    ...Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ...[ios.infoPlist.UIBackgroundModes ?? []].flat(),
  ];
  const isBackedUp = application?.[0]?.$['android:allowBackup'] !== 'false';

  return [
    ...difference(askedOnAndroid, ALLOWED_ON_ANDROID).map(
      (name) => `Android is asked for ${name}.`
    ),
    ...difference(askedOnIos, ALLOWED_ON_IOS).map((name) => `iOS is asked for ${name}.`),
    ...(isBackedUp ? ["Android's cloud backup is on."] : []),
  ];
}

/** `sources` is from the bundle's source map, where a path starts at the repository's root. */
export function bundleFaults(platform: string, sources: string[]): string[] {
  // Were paths ever written another way, nothing below would match and every bundle would pass.
  if (!sources.includes('/index.ts'))
    return [`The ${platform} source map does not list /index.ts.`];
  return sources
    .filter((source) => /^\/(dev|test|e2e|bench|scripts)\//.test(source))
    .map((source) => `The ${platform} bundle holds ${source}.`);
}
