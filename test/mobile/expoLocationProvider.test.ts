import { createExpoLocationProvider } from '@gym/mobile/src/adapters/expoLocationProvider';
import { afterEach, expect, jest, test } from '@jest/globals';

const ACCURACY = { Balanced: 3, High: 4 };

/** A double of expo-location, whose fix is only as precise as the requested accuracy. */
function createProvider(overrides = {}) {
  return createExpoLocationProvider({
    Accuracy: ACCURACY,
    hasServicesEnabledAsync: async () => true,
    requestForegroundPermissionsAsync: async () => ({ granted: true }),
    getCurrentPositionAsync: async ({ accuracy = ACCURACY.Balanced }) => ({
      coords: { latitude: 40.4, longitude: -3.7, accuracy: accuracy === ACCURACY.High ? 10 : 100 },
    }),
    ...overrides,
  });
}

afterEach(() => {
  jest.useRealTimers();
});

test('reads a high-accuracy position', async () => {
  expect(await createProvider().getPosition()).toEqual({
    position: { latitude: 40.4, longitude: -3.7, accuracyMeters: 10 },
  });
});

test.each([
  [{ granted: false }, 'denied'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
])('reports the permission %j as %s', async (permission, failure) => {
  const provider = createProvider({ requestForegroundPermissionsAsync: async () => permission });

  expect(await provider.getPosition()).toEqual({ failure });
});

test('reports that location services are off', async () => {
  const provider = createProvider({ hasServicesEnabledAsync: async () => false });

  expect(await provider.getPosition()).toEqual({ failure: 'servicesOff' });
});

test('reports a failed fix as unavailable', async () => {
  const provider = createProvider({
    getCurrentPositionAsync: () => Promise.reject(new Error('ERR_LOCATION_UNAVAILABLE')),
  });

  expect(await provider.getPosition()).toEqual({ failure: 'unavailable' });
});

test('times out after 15 s without a fix', async () => {
  jest.useFakeTimers();
  const result = createProvider({ getCurrentPositionAsync: () => new Promise(() => {}) }).getPosition();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ failure: 'unavailable' });
});
