import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.trenchline.field';
const BRAND_COLOR = '#2F6DAA';
const PAGE_COLOR = '#F5F7FA';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Take photos and 3D scans for your reports.',
    NSLocationWhenInUseUsageDescription:
      'Show where you are on the map and record the position of reports, photos and scans.',
    NSPhotoLibraryUsageDescription: 'Add photos that you have already taken to a report.',
  },
  de: {
    NSCameraUsageDescription: 'Nehmen Sie Fotos und 3D-Scans für Ihre Meldungen auf.',
    NSLocationWhenInUseUsageDescription:
      'Zeigt Ihren Standort auf der Karte und speichert die Position von Meldungen, Fotos und Scans.',
    NSPhotoLibraryUsageDescription: 'Fügen Sie einer Meldung vorhandene Fotos hinzu.',
  },
};

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Trenchline',
  slug: 'trenchline',
  scheme: 'trenchline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // A restored outbox would replay another phone's changes.
    allowBackup: false,
    // Libraries declare these; the app uses the system pickers and its own directories instead.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-sqlite',
    'expo-background-task',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: PAGE_COLOR },
    ],
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    './modules/depth-capture/app.plugin.js',
    ['./plugins/withGoogleMapsKeyCheck', { hasApiKey: Boolean(googleMapsApiKey) }],
    // Sentry's plugin uploads source maps, and fails a release build that has no token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default config;
