export interface VerifiedIdentity {
  subject: string;
  nonce: string;
  /** Null unless the provider vouches for the address. */
  email: string | null;
}

export interface IdentityVerifier {
  /** Resolves to null for an invalid token, and rejects when the provider's keys cannot be fetched. */
  verifyIdentityToken(identityToken: string): Promise<VerifiedIdentity | null>;
  /** Apple only. Resolves to the refresh token that `revokeGrant` takes. */
  exchangeAuthorizationCode?(authorizationCode: string): Promise<string>;
  revokeGrant?(providerRefreshToken: string): Promise<void>;
}
