import { randomUUID } from 'node:crypto';
import { expoPushClient } from '@gym/mobile/src/adapters/expoPushClient';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';

let mockSystem;

// Keeps the last response until it is cleared, as the native module does.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  getPermissionsAsync: async () => mockSystem.permission,
  requestPermissionsAsync: async () => ({ granted: true }),
  setNotificationChannelAsync: async (channelId) => mockSystem.channelIds.push(channelId),
  getLastNotificationResponse: () => mockSystem.lastResponse,
  clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  setNotificationHandler: (handler) => (mockSystem.handler = handler),
}));

const PUSH_DATA = { notificationId: randomUUID(), userId: randomUUID(), path: '/orders' };

function createNotification(data) {
  return { request: { content: { data } } };
}

beforeEach(() => {
  mockSystem = { channelIds: [], lastResponse: null };
});

test("reads Android 13's initial status denied as requestable", async () => {
  mockSystem.permission = { status: 'denied', granted: false, canAskAgain: true };

  expect(await expoPushClient.getPermission()).toBe('requestable');
});

test('creates the channels on Android only', async () => {
  await expoPushClient.requestPermission();

  expect(mockSystem.channelIds.includes('class-reminder')).toBe(Platform.OS === 'android');
});

test('delivers the tap that launched the app to the first subscriber only', () => {
  mockSystem.lastResponse = { notification: createNotification(PUSH_DATA) };
  const taps = [];

  expoPushClient.subscribeToTaps((data) => taps.push(data));
  expoPushClient.subscribeToTaps((data) => taps.push(data));

  expect(taps).toEqual([PUSH_DATA]);
});

test('ignores a tap whose path leaves the app', () => {
  mockSystem.lastResponse = { notification: createNotification({ ...PUSH_DATA, path: 'https://example.com' }) };
  const taps = [];

  expoPushClient.subscribeToTaps((data) => taps.push(data));

  expect(taps).toEqual([]);
});

test('shows no banner and plays no sound for a filtered push', async () => {
  expoPushClient.setBannerFilter(({ path }) => path !== '/orders');

  expect(await mockSystem.handler.handleNotification(createNotification(PUSH_DATA))).toMatchObject({
    shouldShowBanner: false,
    shouldPlaySound: false,
  });
});
