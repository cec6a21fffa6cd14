import type { CurrentUser, OnboardingRequest } from '@gym/contract/users';
import type { Dependencies } from '../../dependencies.ts';
import { ConflictError } from '../../http/errors.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { assertMinimumAge } from './assertMinimumAge.ts';
import { getCurrentUser } from './getCurrentUser.ts';

export async function completeOnboarding(
  { database, clock }: Dependencies,
  userId: string,
  request: OnboardingRequest,
): Promise<CurrentUser> {
  const gym = await getGymContext(database, clock);
  assertMinimumAge(request.birthDate, gym);
  if (request.acceptedTermsVersion !== gym.settings.termsVersion) {
    throw new ConflictError(
      'terms_outdated',
      `acceptedTermsVersion ${request.acceptedTermsVersion} is not the current termsVersion ${gym.settings.termsVersion}`,
    );
  }

  await database
    .updateTable('users')
    .set({ ...request, onboardedAt: gym.now })
    .where('id', '=', userId)
    .where('onboardedAt', 'is', null)
    .where('deletedAt', 'is', null)
    .execute();
  return getCurrentUser(database, clock, userId);
}
