import type { ReactNode } from 'react';
import { GoogleOneTapSignIn, GoogleSignInButton, isSuccessResponse } from 'react-native-nitro-google-signin';
import type { IdentityProvider, SignInButtonProps } from '../ports/IdentityProvider';

function SignInButton({ onPress }: SignInButtonProps): ReactNode {
  return (
    <GoogleSignInButton
      signInBehavior="none"
      size="wide"
      colorScheme="light"
      disabled={false}
      accessibilityRole="button"
      accessibilityLabel="Sign in with Google"
      style={{ alignSelf: 'center' }}
      onPress={onPress}
    />
  );
}

export function createGoogleIdentityProvider(webClientId: string): IdentityProvider {
  return {
    SignInButton,

    async signIn(nonce) {
      // The nonce is part of the configuration and would otherwise carry over to the next attempt.
      GoogleOneTapSignIn.configure({ webClientId, nonce });
      await GoogleOneTapSignIn.checkPlayServices();
      const response = await GoogleOneTapSignIn.presentExplicitSignIn();
      if (!isSuccessResponse(response)) {
        return null;
      }
      const { idToken, user } = response.data;
      return {
        provider: 'google',
        identityToken: idToken,
        firstName: user.givenName ?? undefined,
        lastName: user.familyName ?? undefined,
      };
    },

    async signOut() {
      GoogleOneTapSignIn.configure({ webClientId });
      await GoogleOneTapSignIn.signOut();
    },

    async revokeAccess() {
      GoogleOneTapSignIn.configure({ webClientId });
      const account = GoogleOneTapSignIn.getCurrentUser();
      if (account) {
        await GoogleOneTapSignIn.revokeAccess(account.user.email ?? account.user.id);
      }
    },
  };
}
