import type * as ExpoLocation from 'expo-location';
import type { LocationProvider, LocationResult } from '../ports/LocationProvider';

// getCurrentPositionAsync has no timeout of its own, and indoors it may never get a fix.
const POSITION_TIMEOUT_MS = 15_000;

/** `location` is the expo-location module. */
export function createExpoLocationProvider(location: typeof ExpoLocation): LocationProvider {
  async function readPosition(): Promise<LocationResult> {
    try {
      // The default accuracy is about 100 m, which is half the clock-in radius.
      const { coords } = await location.getCurrentPositionAsync({ accuracy: location.Accuracy.High });
      return { position: { latitude: coords.latitude, longitude: coords.longitude, accuracyMeters: coords.accuracy } };
    } catch {
      return { failure: 'unavailable' };
    }
  }

  function readPositionWithTimeout(): Promise<LocationResult> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve({ failure: 'unavailable' }), POSITION_TIMEOUT_MS);
      void readPosition()
        .then(resolve)
        .finally(() => clearTimeout(timer));
    });
  }

  return {
    hasPermission: async () => (await location.getForegroundPermissionsAsync()).granted,

    async getPosition() {
      // iOS reports the permission as denied while location services are off, so this check comes first.
      if (!(await location.hasServicesEnabledAsync())) {
        return { failure: 'servicesOff' };
      }
      const permission = await location.requestForegroundPermissionsAsync();
      if (!permission.granted) {
        return { failure: 'denied' };
      }
      if (permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse') {
        return { failure: 'approximate' };
      }
      return readPositionWithTimeout();
    },
  };
}
