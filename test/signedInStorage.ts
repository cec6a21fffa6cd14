/** The storage entries of a device on which `user` has signed in. */
export function getSignedInEntries(tokens, user) {
  return {
    'auth.tokens': JSON.stringify({ accessToken: tokens.accessToken, refreshToken: tokens.refreshToken }),
    'persist:root': JSON.stringify({ auth: JSON.stringify({ user }) }),
  };
}
