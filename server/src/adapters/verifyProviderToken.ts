import { errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey, type JWTVerifyOptions } from 'jose';

const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

/** Resolves to the claims, or to null for an invalid token. A failure to fetch `keys` rejects. */
export async function verifyProviderToken(
  identityToken: string,
  keys: JWTVerifyGetKey,
  options: Pick<JWTVerifyOptions, 'issuer' | 'audience' | 'currentDate'>,
): Promise<JWTPayload | null> {
  try {
    const { payload } = await jwtVerify(identityToken, keys, {
      ...options,
      algorithms: ['RS256'],
      requiredClaims: ['exp'],
    });
    return payload;
  } catch (error) {
    if (INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) {
      return null;
    }
    throw error;
  }
}
