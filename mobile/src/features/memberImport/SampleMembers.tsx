import type { ImportedMember } from '@gym/contract/imports';
import type { ReactNode } from 'react';
import { formatCount, formatDate, formatFullName } from '../../format';
import { Initials } from '../../ui/Initials';
import { Row, RowList } from '../../ui/Row';
import { Section } from '../../ui/Section';

function describeMember({ planName, endsOn, creditCount, birthDate, email, phone }: ImportedMember): string {
  const lines = [
    [
      planName && (endsOn ? `${planName} until ${formatDate(endsOn)}` : planName),
      creditCount > 0 && formatCount(creditCount, 'credit'),
    ],
    [birthDate && `Born ${formatDate(birthDate)}`, phone],
    [email],
  ];
  return lines
    .map((parts) => parts.filter(Boolean).join(' · '))
    .filter(Boolean)
    .join('\n');
}

/** The first members as they will be saved. */
export function SampleMembers({ members, totalCount }: { members: ImportedMember[]; totalCount: number }): ReactNode {
  return members.length === 0 ? null : (
    <Section title="Preview" detail={members.length < totalCount ? `First ${members.length}` : undefined}>
      <RowList>
        {members.map((member, index) => (
          <Row
            key={index}
            leading={<Initials name={formatFullName(member)} size={40} />}
            title={formatFullName(member)}
            subtitle={describeMember(member)}
            value={member.memberNumber ?? undefined}
          />
        ))}
      </RowList>
    </Section>
  );
}
