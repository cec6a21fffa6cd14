import { hash } from 'node:crypto';
import type { ImportedMember } from '@gym/contract/imports';
import { toComparisonKey } from './cellText.ts';

type Name = Pick<ImportedMember, 'firstName' | 'lastName'>;

const NATIONAL_PHONE_DIGIT_COUNT = 9;

export function getNameKey({ firstName, lastName }: Name): string {
  return toComparisonKey(firstName + lastName);
}

/**
 * One hash for each detail of a member, combined with the name because families share addresses and phones. Two rows
 * that share a key are the same person.
 */
export function getMemberKeys(member: ImportedMember): string[] {
  const details = Object.entries({
    // A spreadsheet may have dropped the leading zeros since the last import.
    memberNumber: member.memberNumber?.toLowerCase().replace(/^0+(?=.)/, ''),
    email: member.email,
    phone: member.phone?.replace(/\D/g, '').slice(-NATIONAL_PHONE_DIGIT_COUNT),
    birthDate: member.birthDate,
  })
    .filter(([, value]) => value)
    .map((entry) => entry.join(':'));

  const nameKey = getNameKey(member);
  return (details.length > 0 ? details : ['nameOnly']).map((detail) => hash('sha256', `${nameKey}:${detail}`));
}
