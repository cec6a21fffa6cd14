import { sql } from 'kysely';
import { expect } from 'vitest';
import { getFakeCharges } from '../../../factories/shop.ts';
import { clock, database } from '../../../testServer.ts';
import { INITIAL_STOCK_COUNT } from './contendedGym.ts';

/** Each query selects the rows that violate its invariant. */
async function expectNoRows(queriesByInvariant) {
  for (const [invariant, query] of Object.entries(queriesByInvariant)) {
    expect((await query.execute(database)).rows, invariant).toEqual([]);
  }
}

const takenSpotCount = sql`(
  select count(*) from bookings where session_id = sessions.id and status in ('booked', 'attended', 'noShow'))`;

/** These hold after every commit. */
export function expectInvariants() {
  return expectNoRows({
    'no session is over capacity': sql`select id, capacity from sessions where ${takenSpotCount} > capacity`,

    'no waitlist is beside a free spot while booking is open': sql`
      select sessions.id from sessions, gym_settings
      where ${clock.now()} < starts_at - booking_close_minutes * interval '1 minute' and ${takenSpotCount} < capacity
        and exists (select from bookings where session_id = sessions.id and status = 'waitlisted')`,

    'a cancelled session has no open booking': sql`
      select bookings.id from bookings join sessions on sessions.id = session_id
      where sessions.status = 'cancelled' and bookings.status in ('booked', 'waitlisted')`,

    'each balance equals its ledger': sql`
      select id, remaining_count from credit_grants
      where remaining_count <> (select sum(credit_change) from credit_ledger_entries where grant_id = credit_grants.id)`,

    'the ledger holds the price of each booking, unless its credits were revoked': sql`
      select bookings.id, credit_count from bookings
      join users on users.id = bookings.user_id and deleted_at is null
      left join credit_ledger_entries on booking_id = bookings.id
      left join credit_grants on credit_grants.id = grant_id
      group by bookings.id having count(revoked_at) = 0 and credit_count <> -coalesce(sum(credit_change), 0)`,

    'each class pack of a paid order is granted once': sql`
      select order_items.id from order_items
      join orders on orders.id = order_id and status = 'paid'
      join users on users.id = orders.user_id and deleted_at is null
      where kind = 'classPack' and quantity * credit_count is distinct from (
        select sum(credit_change) from credit_ledger_entries join credit_grants on credit_grants.id = grant_id
        where order_item_id = order_items.id and reason = 'purchase')`,

    'only a paid order has credits left': sql`
      select orders.id from orders
      join order_items on order_id = orders.id join credit_grants on order_item_id = order_items.id
      where status <> 'paid' and remaining_count > 0`,

    'stock plus sold units equals the initial stock': sql`
      select id, stock_count from plans
      where stock_count <> ${INITIAL_STOCK_COUNT} - (
        select coalesce(sum(quantity), 0) from order_items
        where plan_id = plans.id and fulfilment_status in ('readyForPickup', 'collected'))`,

    'a deleted user has no credits, membership or notification': sql`
      select id from users where deleted_at is not null and id in (
        select user_id from credit_grants union select user_id from memberships union select user_id from notifications)`,
  });
}

async function expectOrdersToMatchGateway() {
  const { rows: paidOrders } = await sql`
    select id, paid_cents, refunded_cents from orders where payment_method = 'card' and paid_at is not null`.execute(
    database,
  );
  const payments = getFakeCharges()
    .filter((charge) => charge.status === 'succeeded')
    .map(({ orderId, amountCents, refundedCents }) => ({ id: orderId, paidCents: amountCents, refundedCents }));
  expect(new Set(paidOrders), 'orders record what the gateway charged and refunded').toEqual(new Set(payments));
}

/** These hold once the gateway has settled every charge and the job queue is empty. */
export async function expectEventualInvariants() {
  await expectOrdersToMatchGateway();
  await expectNoRows({
    'every order is settled': sql`
      select id, status from orders
      where status in ('pending', 'refunding') or (status = 'refunded' and refunded_cents <> refund_target_cents)`,

    'a deleted user has no future booking': sql`
      select bookings.id from bookings join users on users.id = user_id join sessions on sessions.id = session_id
      where deleted_at is not null and bookings.status in ('booked', 'waitlisted') and starts_at > ${clock.now()}`,

    'a future booking on a membership falls on an unfrozen membership day': sql`
      select bookings.id from bookings join sessions on sessions.id = session_id,
        cast(starts_at at time zone 'Europe/Madrid' as date) as class_date
      where bookings.status = 'booked' and is_covered_by_membership and starts_at > ${clock.now()} and (
        not exists (select from memberships where user_id = bookings.user_id and class_date between starts_on and ends_on)
        or exists (select from membership_freezes where user_id = bookings.user_id and class_date between starts_on and ends_on))`,
  });
}
