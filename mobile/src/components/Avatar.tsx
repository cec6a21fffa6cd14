import type { Person } from '@gym/contract/common';
import type { ReactNode } from 'react';
import { formatFullName } from '../format';
import { Initials } from '../ui/Initials';
import { RemoteImage } from './RemoteImage';

export function Avatar({ person, size = 40 }: { person: Omit<Person, 'id'>; size?: number }): ReactNode {
  if (person.avatarImageId) {
    return (
      <RemoteImage
        imageId={person.avatarImageId}
        size="small"
        style={{ width: size, height: size, borderRadius: size / 2 }}
      />
    );
  }
  return <Initials name={formatFullName(person)} size={size} />;
}
