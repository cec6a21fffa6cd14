import type { CurrentUser } from '@gym/contract/users';
import { useState } from 'react';
import { useAppSelector } from '../store/hooks';

/** For screens behind sign-in. It keeps the last user while such a screen animates out after sign-out. */
export function useCurrentUser(): CurrentUser {
  const signedInUser = useAppSelector((state) => state.auth.user);
  const [lastUser, setLastUser] = useState(signedInUser);
  if (signedInUser && signedInUser !== lastUser) {
    setLastUser(signedInUser);
  }

  const user = signedInUser ?? lastUser;
  if (!user) {
    throw new Error('useCurrentUser requires a signed-in user');
  }
  return user;
}
