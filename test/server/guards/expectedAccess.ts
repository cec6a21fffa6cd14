// What each caller gets: `allowed`, the error code of the refusal, `empty` for a page without items, or `ignored` for a
// success that changes no row.

export const PUBLIC_ACCESS = {
  anonymous: 'allowed',
  reader: 'allowed',
  notOnboarded: 'allowed',
  suspended: 'allowed',
  member: 'allowed',
  anotherMember: 'allowed',
  trainer: 'allowed',
  anotherTrainer: 'allowed',
  staff: 'allowed',
  owner: 'allowed',
};

export const SIGNED_IN_ACCESS = { ...PUBLIC_ACCESS, anonymous: 'unauthenticated', reader: 'unauthenticated' };

export const MEMBER_ACCESS = {
  ...SIGNED_IN_ACCESS,
  notOnboarded: 'onboarding_required',
  suspended: 'account_suspended',
};

export const TRAINER_ACCESS = { ...MEMBER_ACCESS, member: 'forbidden', anotherMember: 'forbidden' };

export const STAFF_ACCESS = { ...TRAINER_ACCESS, trainer: 'forbidden', anotherTrainer: 'forbidden' };

export const OWNER_ACCESS = { ...STAFF_ACCESS, staff: 'forbidden' };

/** The request names a row of `member`, and every other user gets `outcome`, whatever their role. */
export function createOwnRowAccess(outcome) {
  return {
    ...MEMBER_ACCESS,
    anotherMember: outcome,
    trainer: outcome,
    anotherTrainer: outcome,
    staff: outcome,
    owner: outcome,
  };
}

export const OWN_ROW_ACCESS = createOwnRowAccess('not_found');

/** Every caller gets `outcome`. */
export function createUniformAccess(outcome) {
  return Object.fromEntries(Object.keys(PUBLIC_ACCESS).map((callerName) => [callerName, outcome]));
}
