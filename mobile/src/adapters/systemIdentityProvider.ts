import type { IdentityProvider } from '../ports/IdentityProvider';
import type { KeyValueStorage } from '../ports/KeyValueStorage';
import { createGoogleIdentityProvider } from './googleIdentityProvider';

export type CreateIdentityProvider = (options: {
  secureStorage: KeyValueStorage;
  googleWebClientId: string;
}) => IdentityProvider;

/** Android. iOS has a file of its own, because Google's library throws at import where it is not linked. */
export const createSystemIdentityProvider: CreateIdentityProvider = ({ googleWebClientId }) =>
  createGoogleIdentityProvider(googleWebClientId);
