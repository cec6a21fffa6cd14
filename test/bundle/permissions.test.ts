import { beforeAll, expect, test } from 'vitest';
import { runExpo } from './runExpo.ts';

let nativeProject;

beforeAll(async () => {
  nativeProject = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']))._internal.modResults;
});

test('iOS has exactly these usage descriptions', () => {
  const usageKeys = Object.keys(nativeProject.ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys.sort()).toEqual([
    'NSBluetoothAlwaysUsageDescription',
    'NSCalendarsUsageDescription',
    'NSCalendarsWriteOnlyAccessUsageDescription',
    // Added by expo-dev-client, whose build phase removes it from release builds.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS has the Sign in with Apple and push entitlements', () => {
  expect(Object.keys(nativeProject.ios.entitlements).sort()).toEqual([
    'aps-environment',
    'com.apple.developer.applesignin',
  ]);
});

test("Android's app manifest has exactly these permissions, each with its highest API level if it has one", () => {
  const { manifest } = nativeProject.android.manifest;
  const permissions = [...manifest['uses-permission'], ...(manifest['uses-permission-sdk-23'] ?? [])]
    .map((element) => element.$)
    .filter((attributes) => attributes['tools:node'] !== 'remove')
    .map(
      (attributes) =>
        attributes['android:name'].replace('android.permission.', '') + (attributes['android:maxSdkVersion'] ?? ''),
    );

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'INTERNET',
    'VIBRATE',
    // The photo cropper requests it on Android 10 and older.
    'WRITE_EXTERNAL_STORAGE32',
  ]);
});
