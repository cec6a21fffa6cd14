import type { Shop } from '@gym/contract/shop';
import type { Dependencies } from '../../dependencies.ts';
import { toGymTime } from '../../gymTime.ts';
import { getAvailableSlots } from '../appointments/slotQueries.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { getEntitlements } from '../memberships/entitlements.ts';
import { getRenewalPeriod } from '../memberships/renewMembership.ts';
import { findPendingOrderId } from '../orders/orderQueries.ts';

/** The plans on sale, cheapest first, with what buying each means for `userId`. */
export async function getShop({ database, clock }: Dependencies, userId: string): Promise<Shop> {
  const { settings, now, today } = await getGymContext(database, clock);
  const plans = await database
    .selectFrom('plans')
    .selectAll()
    .where('archivedAt', 'is', null)
    .orderBy('priceCents')
    .orderBy('name')
    .execute();
  const { periods } = await getEntitlements(database, userId);
  const currentEndsOn = periods.at(-1)?.endsOn ?? null;
  const nextSlots = [
    ...(await getAvailableSlots(database, { kind: 'massage', userId, now, limit: 1 })),
    ...(await getAvailableSlots(database, { kind: 'nutrition', userId, now, limit: 1 })),
  ];

  return {
    plans: plans.map((plan) => {
      const nextSlot = nextSlots.find((slot) => slot.kind === plan.kind);
      return {
        ...plan,
        period:
          plan.kind === 'membership' && plan.durationDays
            ? getRenewalPeriod(currentEndsOn, plan.durationDays, today)
            : null,
        nextSlotAt: nextSlot ? toGymTime(nextSlot.startsAt, settings.timeZone) : null,
      };
    }),
    pendingOrderId: await findPendingOrderId(database, userId),
  };
}
