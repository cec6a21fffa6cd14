import '@expo/metro-runtime';
import { nativeChrome } from '@gym/mobile/src/adapters/nativeChrome';
import { secureStorage } from '@gym/mobile/src/adapters/secureStorage';
import { systemCalendar } from '@gym/mobile/src/adapters/systemCalendar';
import { SystemDateTimePicker } from '@gym/mobile/src/adapters/SystemDateTimePicker';
import { systemDialogs } from '@gym/mobile/src/adapters/systemDialogs';
import { App } from '@gym/mobile/src/App';
import type { AppDependencies } from '@gym/mobile/src/dependencies';
import { routeContext } from '@gym/mobile/src/routeContext';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Dimensions, Platform } from 'react-native';
import { createFakes } from './createFakes';
import { createDevControls, type DevControls } from './devControl';
import { DevPanel } from './DevPanel';
import { PhoneFrame } from './PhoneFrame';
import { previewChrome } from './previewChrome';

declare global {
  /** Set by the screenshot and preview tests before the page loads. */
  var previewOptions: { apiUrl: string; controlValues: Record<string, string>; fontScale: number } | undefined;
  var devControls: DevControls;
  /** Lets the preview tests navigate without loading the page again. */
  var devRouter: typeof router;
}

const MAX_PHONE_WIDTH = 500;
const isBrowser = Platform.OS === 'web';
// The API runs on the machine that serves this bundle.
const hostName = isBrowser ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const apiUrl = globalThis.previewOptions?.apiUrl ?? `http://${hostName}:${process.env.EXPO_PUBLIC_API_PORT}`;

const controls = createDevControls(globalThis.previewOptions?.controlValues);
globalThis.devControls = controls;
globalThis.devRouter = router;
const { fakes, OverlayHost } = createFakes(apiUrl, controls);

const dependencies: AppDependencies = isBrowser
  ? { ...fakes, storage: AsyncStorage, secureStorage: AsyncStorage, navigationChrome: previewChrome }
  : {
      ...fakes,
      storage: AsyncStorage,
      secureStorage,
      navigationChrome: nativeChrome,
      dialogs: systemDialogs,
      calendar: systemCalendar,
      DateTimePicker: SystemDateTimePicker,
    };

if (isBrowser) {
  // A phone draws no focus ring around a text input, and does not give an active switch react-native-web's teal thumb.
  document.head.insertAdjacentHTML(
    'beforeend',
    `<style>
      input, textarea { outline: none; }
      div:has(+ input[role='switch']:checked) { background-color: white !important; }
    </style>`,
  );
}

if (globalThis.previewOptions) {
  // react-native-web always reports 1, and rejects `Dimensions.set` in a browser.
  Dimensions.get('window').fontScale = globalThis.previewOptions.fontScale;
}

function DemoApp(): ReactNode {
  return (
    <>
      <App dependencies={dependencies} routeContext={routeContext} />
      <OverlayHost />
      {!globalThis.previewOptions && <DevPanel controls={controls} />}
    </>
  );
}

registerRootComponent(isBrowser && window.innerWidth > MAX_PHONE_WIDTH ? PhoneFrame : DemoApp);
