import type { SlotDay } from '@gym/contract/appointments';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useDeleteSlotMutation } from '../../api/deskSlotApi';
import { serviceKindLabels } from '../../components/orderText';
import { formatClockTime } from '../../format';
import { useGymNow } from '../../hooks/useGymNow';
import { useRunAction } from '../../hooks/useRunAction';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { SlotTime } from './SlotTime';

export function FreeSlotRow({ slot }: { slot: SlotDay['slots'][number] }): ReactNode {
  const [deleteSlot, { isLoading }] = useDeleteSlotMutation();
  const runAction = useRunAction();
  const { now } = useGymNow();
  const unavailableText = new Date(slot.startsAt) <= now ? 'past' : 'busy then';
  const startTime = formatClockTime(slot.startsAt);

  function handleDelete(): Promise<void> {
    return runAction(async () => {
      await deleteSlot(slot.id).unwrap();
      return `Slot at ${startTime} removed`;
    });
  }

  return (
    <Row
      leading={<SlotTime startsAt={slot.startsAt} endsAt={slot.endsAt} />}
      title={serviceKindLabels[slot.kind]}
      subtitle={`${slot.provider.firstName} · ${slot.isAvailable ? 'on offer' : unavailableText}`}
      trailing={
        <IconButton
          icon={Trash}
          label={`Remove ${slot.provider.firstName}'s ${slot.kind} slot at ${startTime}`}
          variant="ghost"
          isDisabled={isLoading}
          onPress={handleDelete}
        />
      }
    />
  );
}
