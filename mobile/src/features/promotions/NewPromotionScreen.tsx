import {
  MAX_PROMOTION_BODY_LENGTH,
  newPromotionSchema,
  type NewPromotion,
  type PromotionDestination,
} from '@gym/contract/promotions';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useGetPromotionAudienceQuery, useSendPromotionMutation } from '../../api/promotionApi';
import { CharacterCounter } from '../../components/CharacterCounter';
import { FormFooter } from '../../components/FormFooter';
import { QueryView } from '../../components/QueryView';
import { formatCount } from '../../format';
import { useConfirm } from '../../hooks/useConfirm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { Card } from '../../ui/Card';
import { SelectField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import type { Option } from '../../ui/optionSheet';
import { Screen } from '../../ui/Screen';
import { ScrollBody } from '../../ui/ScrollBody';
import { SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/useIsLargeText';

const DESTINATION_OPTIONS: Option<PromotionDestination>[] = [
  { value: 'memberships', title: 'Shop: memberships' },
  { value: 'packs', title: 'Shop: class packs' },
  { value: 'services', title: 'Shop: services' },
  { value: 'products', title: 'Shop: products' },
  { value: 'timetable', title: 'Timetable' },
  { value: 'feed', title: 'Feed' },
];

function PromotionForm({ pushRecipientCount }: { pushRecipientCount: number }): ReactNode {
  const [id] = useState(randomUUID);
  const [sendPromotion] = useSendPromotionMutation();
  const confirm = useConfirm();
  const showToast = useShowToast();

  const form = useForm<NewPromotion, NewPromotion>({
    initialValues: { id, title: '', body: '', destination: 'memberships' },
    schema: newPromotionSchema,
    async onSubmit(promotion) {
      const isConfirmed = await confirm({
        title: `Push to ${formatCount(pushRecipientCount, 'member')}?`,
        message: 'A promotion cannot be changed or recalled once it is sent.',
        confirmTitle: 'Send now',
        cancelTitle: 'Keep editing',
      });
      if (isConfirmed) {
        await sendPromotion(promotion).unwrap();
        showToast({ tone: 'success', message: 'Promotion sent' });
        router.back();
      }
      return isConfirmed;
    },
  });
  useDiscardGuard(form);
  const isLargeText = useIsLargeText();

  return (
    <>
      <ScrollBody>
        <Card accessible style={!isLargeText && styles.audience}>
          <Text variant="hero">{pushRecipientCount}</Text>
          <Text variant="detail" color="textSecondary" style={!isLargeText && styles.audienceText}>
            <Text variant="detailStrong">
              {pushRecipientCount === 1 ? 'member gets the push.' : 'members get the push.'}
            </Text>{' '}
            They opted in to promotions. Everyone else finds it under Notifications.
          </Text>
        </Card>
        <TextField label="Headline" {...form.bindField('title')} />
        <TextField label="Message" multiline {...form.bindField('body')} />
        <CharacterCounter text={form.values.body} maxLength={MAX_PROMOTION_BODY_LENGTH} />
        <SelectField label="A tap opens" options={DESTINATION_OPTIONS} {...form.bindField('destination')} />
      </ScrollBody>
      <FormFooter form={form} title="Send promotion" />
    </>
  );
}

export function NewPromotionScreen(): ReactNode {
  const query = useGetPromotionAudienceQuery();

  return (
    <Screen title="New promotion">
      <QueryView query={query} skeleton={<SkeletonRows rowCount={4} leading="none" />}>
        {({ pushRecipientCount }) => <PromotionForm pushRecipientCount={pushRecipientCount} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  audience: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  audienceText: { flex: 1 },
});
