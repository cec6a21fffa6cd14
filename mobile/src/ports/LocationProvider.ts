import type { ClockInRequest } from '@gym/contract/shifts';

/** `approximate`: the user allows only a position that can be kilometres off. */
export type LocationFailure = 'denied' | 'approximate' | 'servicesOff' | 'unavailable';

export type LocationResult = { position: ClockInRequest } | { failure: LocationFailure };

export interface LocationProvider {
  hasPermission: () => Promise<boolean>;
  /** Asks for permission where needed, then reads the position once. */
  getPosition: () => Promise<LocationResult>;
}
