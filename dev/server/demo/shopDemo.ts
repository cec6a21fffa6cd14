import type { Dependencies } from '@gym/server/dependencies';
import { scheduleAppointment } from '@gym/server/features/appointments/scheduleAppointment';
import { getAvailableSlots } from '@gym/server/features/appointments/slotQueries';
import type { PlanRow } from '@gym/server/features/orders/orderQueries';
import { refundOrder } from '@gym/server/features/orders/refundOrder';
import { requestWithdrawal } from '@gym/server/features/orders/withdrawals';
import { addDaysToDate, toInstant } from '@gym/server/gymTime';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { demoCatalogue } from './demoCatalogue.ts';
import { pickCyclically, type DemoGym } from './demoGym.ts';
import { extendDemoSlots } from './slotDemo.ts';

const HISTORY_DAY_COUNT = 42;
const PAYMENT_METHODS = ['card', 'card', 'terminal', 'card', 'cash'] as const;
// Products bought more recently than this are still at reception.
const PICKUP_DAY_COUNT = 3;

interface DemoOrder {
  id: string;
  userId: string;
  planNames: string[];
  paidAt: Date;
  paymentMethod: (typeof PAYMENT_METHODS)[number];
}

function createDemoOrder(
  { today, settings }: DemoGym,
  userId: string,
  dayCountAgo: number,
  planNames: string[],
): DemoOrder {
  const paidAt = toInstant(addDaysToDate(today, -dayCountAgo), '18:42', settings.timeZone);
  return { id: crypto.randomUUID(), userId, planNames, paidAt, paymentMethod: 'card' };
}

/** Two to four orders a day. Their memberships are those that the members already have. */
function createMemberOrders(gym: DemoGym): DemoOrder[] {
  const { bottle, shirt, whey, towel } = demoCatalogue;
  const baskets = [
    ['Unlimited'],
    [bottle.name],
    ['Unlimited', towel.name],
    [whey.name],
    ['Unlimited'],
    [shirt.name, towel.name],
    ['Unlimited'],
  ];
  const orders: DemoOrder[] = [];
  for (let dayCountAgo = HISTORY_DAY_COUNT; dayCountAgo >= 0; dayCountAgo -= 1) {
    for (let dayIndex = 0; dayIndex < 2 + ((dayCountAgo * 5) % 3); dayIndex += 1) {
      const index = orders.length;
      const order = createDemoOrder(
        gym,
        pickCyclically(gym.members, index).id,
        dayCountAgo,
        pickCyclically(baskets, index),
      );
      orders.push({
        ...order,
        paidAt: subMinutes(order.paidAt, (3 - dayIndex) * 217 + (index % 40)),
        paymentMethod: pickCyclically(PAYMENT_METHODS, index),
      });
    }
  }
  return orders.filter(({ paidAt }) => paidAt < gym.now);
}

/** Inserts paid orders in bulk. It grants nothing but appointments, which keeps the personas' plans and credits as they are. */
async function insertOrders(
  { dependencies: { database }, now }: DemoGym,
  plans: PlanRow[],
  orders: DemoOrder[],
): Promise<void> {
  const getPlans = (order: DemoOrder): PlanRow[] => plans.filter(({ name }) => order.planNames.includes(name));
  const orderRows = orders
    .toSorted((order, otherOrder) => order.paidAt.getTime() - otherOrder.paidAt.getTime())
    .map((order) => {
      const { id, userId, paidAt, paymentMethod } = order;
      const totalCents = getPlans(order).reduce((cents, plan) => cents + plan.priceCents, 0);
      const chargeId = paymentMethod === 'card' ? `fake_${id}` : null;
      return {
        id,
        userId,
        paymentMethod,
        chargeId,
        status: 'paid',
        totalCents,
        paidCents: totalCents,
        paidAt,
        createdAt: paidAt,
      } as const;
    });
  await database.insertInto('orders').values(orderRows).execute();

  const itemRows = orders.flatMap((order) => {
    const isWaiting = order.paymentMethod === 'card' && addHours(order.paidAt, PICKUP_DAY_COUNT * 24) > now;
    const productStatus = isWaiting ? 'readyForPickup' : 'collected';
    return getPlans(order).map(
      ({ id: planId, priceCents: unitCents, kind, name, vatBasisPoints, durationDays, hasUnlimitedClasses }, index) =>
        ({
          orderId: order.id,
          lineNumber: index + 1,
          planId,
          kind,
          name,
          quantity: 1,
          unitCents,
          vatBasisPoints,
          durationDays,
          hasUnlimitedClasses,
          fulfilmentStatus: kind === 'product' ? productStatus : 'granted',
          collectedAt: kind === 'product' && !isWaiting ? addMinutes(order.paidAt, 20) : null,
        }) as const,
    );
  });
  await database.insertInto('orderItems').values(itemRows).execute();

  const serviceItems = await database
    .selectFrom('orderItems')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select(['orderItems.id as orderItemId', 'userId', 'kind'])
    .where('kind', 'in', ['massage', 'nutrition'])
    .execute();
  await database
    .insertInto('appointments')
    .values(serviceItems.map((item) => ({ ...item, kind: item.kind === 'massage' ? 'massage' : 'nutrition' })))
    .execute();
}

/** Books the member's unscheduled massage into the first free slot at least `hourCount` hours ahead. */
async function scheduleMassage({ dependencies, now }: DemoGym, userId: string, hourCount: number): Promise<void> {
  const { database } = dependencies;
  const appointment = await database
    .selectFrom('appointments')
    .select('id')
    .where('userId', '=', userId)
    .where('kind', '=', 'massage')
    .executeTakeFirstOrThrow();
  const slots = await getAvailableSlots(database, { kind: 'massage', userId, now: addHours(now, hourCount), limit: 1 });
  await scheduleAppointment(dependencies, userId, appointment.id, pickCyclically(slots, 0).id);
}

function withClockAt({ dependencies }: DemoGym, instant: Date): Dependencies {
  return { ...dependencies, clock: { now: () => instant } };
}

export async function loadShopDemo(gym: DemoGym): Promise<void> {
  const { dependencies, personaIds, members } = gym;
  const { bottle, shirt, whey, towel, massage, nutrition } = demoCatalogue;
  await dependencies.database.insertInto('plans').values(Object.values(demoCatalogue)).execute();
  const plans = await dependencies.database.selectFrom('plans').selectAll().execute();

  const massageMemberIds = [4, 17, 30].map((index) => pickCyclically(members, index).id);
  const refundedOrder: DemoOrder = {
    ...createDemoOrder(gym, personaIds.credits, 19, [whey.name]),
    paymentMethod: 'terminal',
  };
  const withdrawnOrder = createDemoOrder(gym, pickCyclically(members, 7).id, 2, [nutrition.name]);
  await insertOrders(gym, plans, [
    ...createMemberOrders(gym),
    ...massageMemberIds.map((userId, index) => createDemoOrder(gym, userId, index + 2, [massage.name])),
    createDemoOrder(gym, personaIds.credits, 33, [shirt.name, towel.name]),
    createDemoOrder(gym, personaIds.credits, 5, [massage.name]),
    createDemoOrder(gym, personaIds.credits, 1, [bottle.name]),
    createDemoOrder(gym, personaIds.unlimited, 3, [nutrition.name]),
    refundedOrder,
    withdrawnOrder,
  ]);

  await refundOrder(withClockAt(gym, addHours(refundedOrder.paidAt, 23)), personaIds.staff, refundedOrder.id);
  await requestWithdrawal(
    withClockAt(gym, addHours(withdrawnOrder.paidAt, 15)),
    withdrawnOrder.userId,
    withdrawnOrder.id,
    'I am moving to Valencia next week.',
  );

  await extendDemoSlots(dependencies);
  await scheduleMassage(gym, personaIds.credits, 72);
  for (const [index, userId] of massageMemberIds.entries()) {
    await scheduleMassage(gym, userId, 1 + index * 3);
  }
}
