export type CardInput = object;
