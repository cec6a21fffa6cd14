import { createAppleIdentityProvider } from './appleIdentityProvider';
import type { CreateIdentityProvider } from './systemIdentityProvider';

export const createSystemIdentityProvider: CreateIdentityProvider = ({ secureStorage }) =>
  createAppleIdentityProvider(secureStorage);
