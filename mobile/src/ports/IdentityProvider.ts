import type { SignInRequest } from '@gym/contract/auth';
import type { ComponentType } from 'react';

type IdentityCredential = Omit<SignInRequest, 'nonce'>;

export interface SignInButtonProps {
  onPress: () => void;
}

export interface IdentityProvider {
  /** The platform's own button. */
  SignInButton: ComponentType<SignInButtonProps>;
  /** Resolves to null when the user cancels. */
  signIn(nonce: string): Promise<IdentityCredential | null>;
  signOut(): Promise<void>;
  /** Withdraws the app's grant on account deletion, where the device rather than the server has to do it. */
  revokeAccess(): Promise<void>;
}
