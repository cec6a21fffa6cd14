import AsyncStorage from '@react-native-async-storage/async-storage';
import * as stripeSdk from '@stripe/stripe-react-native';
import { registerRootComponent } from 'expo';
import { nativeApplicationVersion } from 'expo-application';
import * as Location from 'expo-location';
import { createElement } from 'react';
import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { createAppleIdentityProvider } from './src/adapters/appleIdentityProvider';
import { createBlePlxClient } from './src/adapters/blePlxClient';
import { createCropImagePicker } from './src/adapters/cropImagePicker';
import { createExpoLocationProvider } from './src/adapters/expoLocationProvider';
import { expoPushClient } from './src/adapters/expoPushClient';
import { fileSystemUploader } from './src/adapters/fileSystemUploader';
import type * as GoogleAdapter from './src/adapters/googleIdentityProvider';
import { nativeChrome } from './src/adapters/nativeChrome';
import { createNetInfoMonitor } from './src/adapters/netInfoMonitor';
import { secureStorage } from './src/adapters/secureStorage';
import { createStripeCardInput } from './src/adapters/stripeCardInput';
import { systemCalendar } from './src/adapters/systemCalendar';
import { SystemDateTimePicker } from './src/adapters/SystemDateTimePicker';
import { systemDialogs } from './src/adapters/systemDialogs';
import { systemDocumentPicker } from './src/adapters/systemDocumentPicker';
import { systemFileSharer } from './src/adapters/systemFileSharer';
import { systemQuickActions } from './src/adapters/systemQuickActions';
import { App } from './src/App';
import type { AppDependencies } from './src/dependencies';
import type { IdentityProvider } from './src/ports/IdentityProvider';
import { routeContext } from './src/routeContext';

function requireSetting(name: string, value: string | null | undefined): string {
  if (!value) {
    throw new Error(`${name} was not set when the app was built; see docs/store-builds.md`);
  }
  return value;
}

function createIdentityProvider(): IdentityProvider {
  if (Platform.OS === 'android') {
    // Loaded only here, because Google's library throws at import on iOS, where its native module is not linked.
    const { createGoogleIdentityProvider }: typeof GoogleAdapter = require('./src/adapters/googleIdentityProvider');
    return createGoogleIdentityProvider(
      requireSetting('EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID', process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID),
    );
  }
  return createAppleIdentityProvider(secureStorage);
}

const dependencies: AppDependencies = {
  apiUrl: requireSetting('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL).replace(/\/$/, ''),
  appVersion: requireSetting('version', nativeApplicationVersion),
  storage: AsyncStorage,
  secureStorage,
  network: createNetInfoMonitor(),
  identityProvider: createIdentityProvider(),
  navigationChrome: nativeChrome,
  dialogs: systemDialogs,
  DateTimePicker: SystemDateTimePicker,
  calendar: systemCalendar,
  bluetoothClient: createBlePlxClient(AsyncStorage),
  quickActions: systemQuickActions,
  cardInput: createStripeCardInput(
    stripeSdk,
    requireSetting('EXPO_PUBLIC_STRIPE_PUBLISHABLE_KEY', process.env.EXPO_PUBLIC_STRIPE_PUBLISHABLE_KEY),
  ),
  locationProvider: createExpoLocationProvider(Location),
  imagePicker: createCropImagePicker(ImageCropPicker),
  documentPicker: systemDocumentPicker,
  fileUploader: fileSystemUploader,
  fileSharer: systemFileSharer,
  pushClient: expoPushClient,
};

registerRootComponent(() => createElement(App, { dependencies, routeContext }));
