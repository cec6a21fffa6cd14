import type { LocationProvider, LocationResult } from '@gym/mobile/src/ports/LocationProvider';
import type { FakeContext } from './devControl';

/** The coordinates of the demo gym and of the test gym. */
const GYM_POSITION = { latitude: 40.4168, longitude: -3.7038, accuracyMeters: 12 };
const LATITUDE_DEGREES_PER_KILOMETER = 0.009;

const RESULTS = {
  'At the gym': { position: GYM_POSITION },
  '1 km away': { position: { ...GYM_POSITION, latitude: GYM_POSITION.latitude + LATITUDE_DEGREES_PER_KILOMETER } },
  Imprecise: { position: { ...GYM_POSITION, accuracyMeters: 900 } },
  'Approximate only': { failure: 'approximate' },
  'Permission denied': { failure: 'denied' },
  'Turned off': { failure: 'servicesOff' },
  'No signal': { failure: 'unavailable' },
} satisfies Record<string, LocationResult>;

export function createFakeLocationProvider({ controls }: FakeContext): LocationProvider {
  const control = controls.addControl('Location', [
    'At the gym',
    '1 km away',
    'Imprecise',
    'Approximate only',
    'Permission denied',
    'Turned off',
    'No signal',
  ]);
  let hasPermission = false;

  return {
    hasPermission: async () => hasPermission,
    async getPosition() {
      hasPermission = control.getValue() !== 'Permission denied';
      return RESULTS[control.getValue()];
    },
  };
}
