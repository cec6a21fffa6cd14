import type { IdentityProvider, SignInButtonProps } from '@gym/mobile/src/ports/IdentityProvider';
import { Button } from '@gym/mobile/src/ui/Button';
import { Row, RowList } from '@gym/mobile/src/ui/Row';
import { Text } from '@gym/mobile/src/ui/Text';
import type { ReactNode } from 'react';
import { createFakeIdentityToken, demoPersonas } from '../fakeIdentity';
import type { Overlay } from './createOverlay';

function SignInButton({ onPress }: SignInButtonProps): ReactNode {
  return <Button title="Sign in as a demo user" onPress={onPress} />;
}

/** Offers the demo personas where the platform would show its account sheet. */
export function createFakeIdentityProvider(overlay: Overlay): IdentityProvider {
  return {
    SignInButton,
    signIn: (nonce) =>
      overlay.show((close) => (
        <>
          <Text variant="section" role="heading">
            Fictional demo users
          </Text>
          <RowList>
            {Object.entries(demoPersonas).map(([subject, { firstName, lastName, description }]) => (
              <Row
                key={subject}
                title={`${firstName} ${lastName}`}
                subtitle={description}
                onPress={() =>
                  close({
                    provider: 'apple',
                    identityToken: createFakeIdentityToken(subject, nonce),
                    firstName,
                    lastName,
                  })
                }
              />
            ))}
          </RowList>
          <Button title="Cancel" variant="secondary" size="small" onPress={() => close(null)} />
        </>
      )),
    signOut: () => Promise.resolve(),
    revokeAccess: () => Promise.resolve(),
  };
}
