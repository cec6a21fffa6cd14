import { creditAdjustmentSchema, type MemberDetail } from '@gym/contract/members';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useAdjustMemberCreditsMutation } from '../../api/memberApi';
import { FormFooter } from '../../components/FormFooter';
import { formatCount } from '../../format';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useGymNow } from '../../hooks/useGymNow';
import { Chip } from '../../ui/Chip';
import { DateTimeField } from '../../ui/form/DateTimeField';
import { TextField } from '../../ui/form/TextField';
import { ScrollBody } from '../../ui/ScrollBody';
import { useShowToast } from '../../ui/Toast';
import { spacing } from '../../ui/tokens';
import { ChangePreview } from './ChangePreview';
import { MemberHeader } from './MemberHeader';
import { MemberScreen } from './MemberScreen';

/** The field holds an unsigned count; `isRemoval` gives the sign. */
function parseCreditChange({ isRemoval, creditChange }: { isRemoval: boolean; creditChange: string }): number {
  const creditCount = /^\d+$/.test(creditChange.trim()) ? Number(creditChange) : NaN;
  return isRemoval ? -creditCount : creditCount;
}

const formSchema = z
  .object({ isRemoval: z.boolean(), creditChange: z.string(), expiresOn: z.string(), description: z.string() })
  .transform((values) => ({
    creditChange: parseCreditChange(values),
    expiresOn: values.isRemoval ? null : values.expiresOn || null,
    description: values.description,
  }))
  .pipe(creditAdjustmentSchema.omit({ id: true }));

function CreditAdjustmentForm({ member }: { member: MemberDetail }): ReactNode {
  const [id] = useState(randomUUID);
  const [adjustCredits] = useAdjustMemberCreditsMutation();
  const showToast = useShowToast();
  const { today } = useGymNow();

  const form = useForm({
    initialValues: { isRemoval: false, creditChange: '', expiresOn: '', description: '' },
    schema: formSchema,
    async onSubmit(adjustment) {
      await adjustCredits({ ...adjustment, id, memberId: member.id }).unwrap();
      const { creditChange } = adjustment;
      showToast({
        tone: 'success',
        message: `${formatCount(Math.abs(creditChange), 'credit')} ${creditChange > 0 ? 'added' : 'removed'}`,
      });
      router.back();
    },
  });
  useDiscardGuard(form);

  const { value: isRemoval, onChange: setIsRemoval } = form.bindField('isRemoval');
  const nextBalance = member.membership.creditCount + parseCreditChange(form.values);

  return (
    <>
      <ScrollBody>
        <MemberHeader member={member} />
        <ChangePreview
          label="Credits"
          currentValue={String(member.membership.creditCount)}
          nextValue={nextBalance >= 0 ? String(nextBalance) : null}
        />
        <View style={styles.directions}>
          <Chip role="tab" title="Add" isSelected={!isRemoval} onPress={() => setIsRemoval(false)} />
          <Chip role="tab" title="Remove" isSelected={isRemoval} onPress={() => setIsRemoval(true)} />
        </View>
        <TextField label="Number of credits" inputMode="numeric" {...form.bindField('creditChange')} />
        <TextField
          label="Reason"
          hint={`${member.firstName} reads this in their credit history.`}
          {...form.bindField('description')}
        />
        {!isRemoval && (
          <DateTimeField
            label="Valid until"
            isClearable
            hint="Without a date they never expire."
            mode="date"
            initialValue={today}
            {...form.bindField('expiresOn')}
          />
        )}
      </ScrollBody>
      <FormFooter form={form} title={isRemoval ? 'Remove credits' : 'Add credits'} />
    </>
  );
}

export function AdjustCreditsScreen(): ReactNode {
  return <MemberScreen title="Adjust credits">{(member) => <CreditAdjustmentForm member={member} />}</MemberScreen>;
}

const styles = StyleSheet.create({
  directions: { flexDirection: 'row', gap: spacing.sm },
});
