import type { Person } from '@gym/contract/common';
import type { ReactNode } from 'react';
import { formatFullName } from '../format';
import { Initials } from '../ui/Initials';
import { RemoteImage } from './RemoteImage';

/** The person's photo, or their initials when they have none or it is hidden from this user. */
export function Avatar({ person, size = 40 }: { person: Omit<Person, 'id'>; size?: number }): ReactNode {
  const initials = <Initials name={formatFullName(person)} size={size} />;
  if (!person.avatarImageId) {
    return initials;
  }
  return (
    <RemoteImage
      imageId={person.avatarImageId}
      size="small"
      style={{ width: size, height: size, borderRadius: size / 2 }}
      fallback={initials}
    />
  );
}
