import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const SKY = '#060E1C';
const GOLD = '#F0BE55';

const VARIANTS: Record<string, { name: string; idSuffix: string }> = {
  production: { name: 'Muster', idSuffix: '' },
  development: { name: 'Muster Dev', idSuffix: '.dev' },
};

// Each is declared by Expo's template or by a library, for a feature that Muster does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

// For a count on the app's icon, one or two for each maker's launcher.
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** From the environment or `.env`. A blank one counts as not set. */
const setting = (name: string): string | undefined => process.env[name]?.trim() || undefined;

const variant = VARIANTS[setting('APP_VARIANT') ?? 'production'];
if (!variant) throw new Error(`APP_VARIANT must be ${Object.keys(VARIANTS).join(' or ')}.`);

const appId = (setting('APP_ID') ?? 'app.muster.companion') + variant.idSuffix;

const config: ExpoConfig = {
  name: variant.name,
  slug: 'muster',
  version,
  // The game accepts a callback only on a scheme that begins with `eveauth`.
  scheme: ['muster', 'eveauth-muster'],
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: SKY,
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-foreground.png',
      monochromeImage: './assets/brand/adaptive-monochrome.png',
      backgroundColor: SKY,
    },
    blockedPermissions: [...UNUSED_ANDROID_PERMISSIONS, ...LAUNCHER_BADGE_PERMISSIONS],
  },
  plugins: [
    './plugins/withoutUnusedCapabilities',
    './plugins/withPrivateStorage',
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/brand/splash.png', imageWidth: 180, backgroundColor: SKY },
    ],
    ['expo-notifications', { icon: './assets/brand/notification.png', color: GOLD }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
  ],
  experiments: { reactCompiler: true },
  extra: {
    clientId: setting('EVE_CLIENT_ID'),
    contact: setting('CONTACT_EMAIL'),
    sourceUrl: setting('SOURCE_URL'),
  },
};

export default config;
