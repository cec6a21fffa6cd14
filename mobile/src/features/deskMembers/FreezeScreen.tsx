import { freezeRequestSchema, type MemberDetail } from '@gym/contract/members';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useState, type ReactNode } from 'react';
import { useFreezeMembershipMutation } from '../../api/memberApi';
import { FormFooter } from '../../components/FormFooter';
import { formatCount, formatDate } from '../../format';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useGymNow } from '../../hooks/useGymNow';
import { DateTimeField } from '../../ui/form/DateTimeField';
import { Notice } from '../../ui/Notice';
import { ScrollBody } from '../../ui/ScrollBody';
import { useShowToast } from '../../ui/Toast';
import { ChangePreview } from './ChangePreview';
import { MemberHeader } from './MemberHeader';
import { MemberScreen } from './MemberScreen';

function FreezeForm({ member }: { member: MemberDetail }): ReactNode {
  const [id] = useState(randomUUID);
  const [freezeMembership] = useFreezeMembershipMutation();
  const showToast = useShowToast();
  const { today } = useGymNow();

  const form = useForm({
    initialValues: { id, startsOn: today, endsOn: '' },
    schema: freezeRequestSchema,
    async onSubmit(freeze) {
      await freezeMembership({ ...freeze, memberId: member.id }).unwrap();
      showToast({ tone: 'success', message: `Frozen until ${formatDate(freeze.endsOn)}` });
      router.back();
    },
  });
  useDiscardGuard(form);

  const freeze = freezeRequestSchema.safeParse(form.values).data;
  const dayCount = freeze ? differenceInCalendarDays(parseISO(freeze.endsOn), parseISO(freeze.startsOn)) + 1 : 0;
  const { endsOn } = member.membership;

  return (
    <>
      <ScrollBody>
        <MemberHeader member={member} />
        {endsOn ? (
          <ChangePreview
            label="Membership ends"
            currentValue={formatDate(endsOn, freeze && 'd MMM')}
            nextValue={freeze ? format(addDays(parseISO(endsOn), dayCount), 'd MMM yyyy') : null}
          />
        ) : null}
        <DateTimeField label="First day" mode="date" initialValue={today} {...form.bindField('startsOn')} />
        <DateTimeField label="Last day" mode="date" initialValue={form.values.startsOn} {...form.bindField('endsOn')} />
        <Notice
          icon={Snowflake}
          message="On these days the door stays shut, and classes booked with the membership are cancelled. Credits still work."
        />
      </ScrollBody>
      <FormFooter form={form} title={freeze ? `Freeze for ${formatCount(dayCount, 'day')}` : 'Freeze'} />
    </>
  );
}

export function FreezeScreen(): ReactNode {
  return <MemberScreen title="Freeze membership">{(member) => <FreezeForm member={member} />}</MemberScreen>;
}
