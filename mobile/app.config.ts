import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'com.example.gym';
const INK = '#111316';

const config: ExpoConfig = {
  name: process.env.APP_NAME ?? 'Northline Gym',
  slug: 'gym',
  scheme: 'gym',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    appStoreUrl: process.env.APP_STORE_URL,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSPhotoLibraryUsageDescription: 'Choose photos for your profile, posts and messages.' },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: INK,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // Mods run in reverse order, so this one sees the entries that the plugins below add.
    './plugins/withUncappedLocation.js',
    './plugins/withLaunchQuickAction.js',
    'expo-router',
    'expo-apple-authentication',
    ['expo-splash-screen', { image: './assets/adaptive-icon.png', imageWidth: 220, backgroundColor: INK }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        remindersPermission: false,
        calendarPermission: 'Add your booked classes to your calendar.',
        writeOnlyCalendarPermission: 'Add your booked classes to your calendar.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Employees: check that you are at the gym when you clock in.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png' }],
    [
      'react-native-ble-plx',
      { neverForLocation: true, bluetoothAlwaysPermission: 'Open the gym door with your phone.' },
    ],
    ['@stripe/stripe-react-native', { enableGooglePay: false }],
    // Stripe's iOS SDK is a Swift package, which CocoaPods links only into dynamic frameworks.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
