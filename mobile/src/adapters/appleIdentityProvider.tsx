import * as AppleAuthentication from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { z } from 'zod';
import type { IdentityProvider, SignInButtonProps } from '../ports/IdentityProvider';
import type { KeyValueStorage } from '../ports/KeyValueStorage';
import { useTheme } from '../ui/theme';
import { BUTTON_HEIGHT } from '../ui/tokens';

const NAME_KEY = 'apple.name';
const nameSchema = z.object({ firstName: z.string().optional(), lastName: z.string().optional() });
const cancellationSchema = z.object({ code: z.literal('ERR_REQUEST_CANCELED') });

function SignInButton({ onPress }: SignInButtonProps): ReactNode {
  const { isDark } = useTheme();
  const { WHITE, BLACK } = AppleAuthentication.AppleAuthenticationButtonStyle;

  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={isDark ? WHITE : BLACK}
      cornerRadius={BUTTON_HEIGHT / 2}
      style={{ height: BUTTON_HEIGHT }}
      onPress={onPress}
    />
  );
}

export function createAppleIdentityProvider(secureStorage: KeyValueStorage): IdentityProvider {
  /** Apple supplies the name at the first authorization only, so it is stored in case that sign-in fails afterwards. */
  async function getName({
    fullName,
  }: AppleAuthentication.AppleAuthenticationCredential): Promise<z.infer<typeof nameSchema>> {
    if (fullName?.givenName || fullName?.familyName) {
      await secureStorage.setItem(
        NAME_KEY,
        JSON.stringify({ firstName: fullName.givenName ?? undefined, lastName: fullName.familyName ?? undefined }),
      );
    }
    return nameSchema.parse(JSON.parse((await secureStorage.getItem(NAME_KEY)) ?? '{}'));
  }

  return {
    SignInButton,

    async signIn(nonce) {
      const { FULL_NAME, EMAIL } = AppleAuthentication.AppleAuthenticationScope;
      try {
        const credential = await AppleAuthentication.signInAsync({ nonce, requestedScopes: [FULL_NAME, EMAIL] });
        if (!credential.identityToken) {
          throw new Error('Apple credential has no identityToken');
        }
        return {
          provider: 'apple',
          identityToken: credential.identityToken,
          authorizationCode: credential.authorizationCode ?? undefined,
          ...(await getName(credential)),
        };
      } catch (error) {
        if (cancellationSchema.safeParse(error).success) {
          return null;
        }
        throw error;
      }
    },

    // The library's signOutAsync opens the sign-in sheet, so it is not called.
    signOut: () => secureStorage.removeItem(NAME_KEY),

    // The server revokes Apple's grant with the refresh token that it holds.
    revokeAccess: () => Promise.resolve(),
  };
}
