import type { SignInRequest, SignInResponse } from '@gym/contract/auth';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/errors.ts';
import { enqueueJobs } from '../../jobs/job.ts';
import type { VerifiedIdentity } from '../../ports/IdentityVerifier.ts';
import { generateSecret } from '../../secrets.ts';
import { getCurrentUser } from '../users/getCurrentUser.ts';
import { exchangeAuthorizationCodeJob } from './authJobs.ts';
import { createAuthSession } from './authSessions.ts';

const NONCE_MINUTES = 15;

export async function issueNonce({ database, clock }: Dependencies): Promise<string> {
  const nonce = generateSecret();
  await database
    .insertInto('authNonces')
    .values({ nonce, expiresAt: addMinutes(clock.now(), NONCE_MINUTES) })
    .execute();
  return nonce;
}

async function verifyIdentity(
  { identityVerifiers, logger }: Dependencies,
  request: SignInRequest,
): Promise<VerifiedIdentity> {
  const identity = await identityVerifiers[request.provider]
    .verifyIdentityToken(request.identityToken)
    .catch((error: unknown) => {
      logger.error({ err: error, provider: request.provider }, 'Fetching the identity provider keys failed');
      throw new HttpError(503, 'service_unavailable', `The keys of provider ${request.provider} are unavailable`);
    });
  if (!identity || identity.nonce !== request.nonce) {
    throw new HttpError(
      401,
      'invalid_identity_token',
      `identityToken is not valid for provider ${request.provider} and this nonce`,
    );
  }
  return identity;
}

async function consumeNonce(transaction: Transaction, nonce: string, now: Date): Promise<void> {
  const { numDeletedRows } = await transaction
    .deleteFrom('authNonces')
    .where('nonce', '=', nonce)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) {
    throw new HttpError(401, 'invalid_identity_token', 'nonce is unknown, used or expired');
  }
}

async function findOrCreateUserId(
  transaction: Transaction,
  request: SignInRequest,
  identity: VerifiedIdentity,
  now: Date,
): Promise<string> {
  const { provider, firstName, lastName } = request;
  const { subject, email } = identity;
  // A first sign-in has no row to lock, and two at once would create two users.
  await sql`select pg_advisory_xact_lock(hashtext(${`${provider}:${subject}`}))`.execute(transaction);

  const existingIdentity = await transaction
    .selectFrom('identities')
    .select('userId')
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .executeTakeFirst();
  if (existingIdentity) {
    return existingIdentity.userId;
  }

  const user = await transaction
    .insertInto('users')
    .values({ firstName, lastName, email, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  await transaction.insertInto('identities').values({ provider, subject, userId: user.id, createdAt: now }).execute();
  return user.id;
}

export async function signIn(dependencies: Dependencies, request: SignInRequest): Promise<SignInResponse> {
  const { database, clock } = dependencies;
  const identity = await verifyIdentity(dependencies, request);

  return database.transaction().execute(async (transaction) => {
    await consumeNonce(transaction, request.nonce, clock.now());
    const userId = await findOrCreateUserId(transaction, request, identity, clock.now());
    if (request.authorizationCode) {
      await enqueueJobs(dependencies, transaction, exchangeAuthorizationCodeJob, [
        { provider: request.provider, subject: identity.subject, authorizationCode: request.authorizationCode },
      ]);
    }
    return {
      tokens: await createAuthSession(dependencies, transaction, userId),
      user: await getCurrentUser(transaction, clock, userId),
    };
  });
}
