export type LocationProvider = object;
