import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

import { version } from './package.json';

const isProduction = process.env.APP_ENV === 'production';

/** Separate identities let a development build sit beside the released app on one phone. */
const identity = isProduction
  ? { name: 'Slugmark', scheme: 'slugmark', id: 'app.slugmark' }
  : { name: 'Slugmark Dev', scheme: 'slugmark-dev', id: 'app.slugmark.dev' };

export const ICON_GROUND = '#0A4F47';

/** Added by the template and by react-native-blob-util, and never used. */
const UNUSED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: identity.name,
  slug: 'slugmark',
  scheme: identity.scheme,
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: identity.id,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: identity.id,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: ICON_GROUND },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 260, backgroundColor: ICON_GROUND },
    ],
    ['expo-dev-client', { addGeneratedScheme: !isProduction }],
    'expo-font',
    'expo-localization',
    'expo-sqlite',
  ],
};

/** expo-dev-client asks for the local network, which only a development build uses. */
const withoutLocalNetwork: ConfigPlugin = (base) =>
  withInfoPlist(base, (mod) => {
    delete mod.modResults.NSBonjourServices;
    delete mod.modResults.NSLocalNetworkUsageDescription;
    return mod;
  });

export default isProduction ? withoutLocalNetwork(config) : config;
