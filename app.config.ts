import type { ExpoConfig } from 'expo/config';

const applicationId = process.env.APPLICATION_ID ?? 'org.turnout.app';
const buildNumber = process.env.BUILD_NUMBER ?? '1';

const config: ExpoConfig = {
  name: 'Turnout',
  slug: 'turnout',
  scheme: 'turnout',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  locales: {
    es: {
      ios: {
        NSLocationWhenInUseUsageDescription:
          'Tu organización registra dónde estás al marcar entrada o salida.',
      },
    },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#2563EB',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-font',
    'expo-web-browser',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: '#2563EB',
        defaultChannel: 'updates',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your organization records where you are when you clock in or out.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#F9FAFB',
        dark: { backgroundColor: '#111827' },
      },
    ],
  ],
  extra: { apiUrl: process.env.API_URL },
};

export default config;
