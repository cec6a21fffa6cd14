import type { Report } from '@gym/contract/reports';
import { sql } from 'kysely';
import { addDaysToDate, countDaysBetween } from '../../gymTime.ts';
import type { ReportScope } from './reportScope.ts';

const BEST_SELLER_COUNT = 5;

interface DailyTotal {
  date: string;
  rowCount: number;
  cents: number;
}

function getDailyPayments({ database, timeZone, startsAt, endsAt }: ReportScope): Promise<DailyTotal[]> {
  return database
    .selectFrom('orders')
    .select((eb) => [
      sql<string>`(paid_at at time zone ${timeZone})::date`.as('date'),
      eb.fn.countAll<number>().as('rowCount'),
      eb.fn.sum<number>('paidCents').as('cents'),
    ])
    .where('paidAt', '>=', startsAt)
    .where('paidAt', '<', endsAt)
    .groupBy('date')
    .execute();
}

function getDailyRefunds({ database, timeZone, startsAt, endsAt }: ReportScope): Promise<DailyTotal[]> {
  return database
    .selectFrom('refunds')
    .select((eb) => [
      sql<string>`(refunded_at at time zone ${timeZone})::date`.as('date'),
      eb.fn.countAll<number>().as('rowCount'),
      eb.fn.sum<number>('amountCents').as('cents'),
    ])
    .where('refundedAt', '>=', startsAt)
    .where('refundedAt', '<', endsAt)
    .groupBy('date')
    .execute();
}

function getBestSellers({ database, startsAt, endsAt }: ReportScope): Promise<Report['sales']['bestSellers']> {
  return database
    .selectFrom('orders')
    .innerJoin('orderItems', 'orderItems.orderId', 'orders.id')
    .select((eb) => [
      'orderItems.name',
      eb.fn.sum<number>('quantity').as('quantity'),
      sql<number>`sum(quantity * unit_cents)`.as('totalCents'),
    ])
    .where('orders.status', '=', 'paid')
    .where('paidAt', '>=', startsAt)
    .where('paidAt', '<', endsAt)
    .groupBy('orderItems.name')
    .orderBy('totalCents', 'desc')
    .orderBy('orderItems.name')
    .limit(BEST_SELLER_COUNT)
    .execute();
}

function getCentsOn(totals: DailyTotal[], date: string): number {
  return totals.find((total) => total.date === date)?.cents ?? 0;
}

function sumTotals(totals: DailyTotal[], field: 'rowCount' | 'cents'): number {
  return totals.reduce((sum, total) => sum + total[field], 0);
}

/** A refund counts on the day that it was made, not on the day of its sale. */
export async function getSalesReport(scope: ReportScope): Promise<Report['sales']> {
  const payments = await getDailyPayments(scope);
  const refunds = await getDailyRefunds(scope);
  const dayCount = countDaysBetween(scope.startsOn, scope.endsOn) + 1;
  const dates = Array.from({ length: dayCount }, (_, dayOffset) => addDaysToDate(scope.startsOn, dayOffset));

  return {
    orderCount: sumTotals(payments, 'rowCount'),
    paidCents: sumTotals(payments, 'cents'),
    refundedCents: sumTotals(refunds, 'cents'),
    days: dates.map((date) => ({ date, netCents: getCentsOn(payments, date) - getCentsOn(refunds, date) })),
    bestSellers: await getBestSellers(scope),
  };
}
