import type { ExpoConfig } from 'expo/config';

/** Whoever publishes the app changes this, and nothing else. */
const APP_ID = 'example.bookstylejournal';

const config: ExpoConfig = {
  name: 'Book Style Journal',
  slug: 'book-style-journal',
  scheme: 'bookstylejournal',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // With `usesIcloudStorage`, the document picker's plugin would replace these.
    entitlements: {
      'com.apple.developer.icloud-services': ['CloudKit'],
      'com.apple.developer.icloud-container-identifiers': [`iCloud.${APP_ID}`],
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#F1ECE1' },
    // Google's cloud backup would send the library off the device unasked.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { asyncRoutes: false }],
    'expo-iap',
    ['expo-localization', { supportedLocales: ['en', 'ko', 'ja', 'zh-Hant'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 200,
        backgroundColor: '#F1ECE1',
        dark: { backgroundColor: '#161412' },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos to put in your pages.',
        cameraPermission: 'Take photos to put in your pages.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Open your locked pages with Face ID.' }],
    [
      'expo-secure-store',
      { configureAndroidBackup: false, faceIDPermission: 'Open your locked pages with Face ID.' },
    ],
  ],
};

export default config;
