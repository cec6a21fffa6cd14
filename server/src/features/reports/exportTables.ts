import type { ExportName } from '@gym/contract/reports';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { toGymTime } from '../../gymTime.ts';
import { getClassReport, getVisitReport } from './activityReports.ts';
import { getEndingMemberships } from './getEndingMemberships.ts';
import type { ReportScope } from './reportScope.ts';

/** The first row holds the headings. */
type Table = (string | number | null)[][];

/** `2027-01-11 19:00`, which spreadsheets read as a date and time. */
function formatLocalTime(instant: Date | null, timeZone: string): string | null {
  return instant && toGymTime(instant, timeZone).slice(0, 16).replace('T', ' ');
}

async function getPaymentsTable({ database, timeZone, startsAt, endsAt }: ReportScope): Promise<Table> {
  const orders = database
    .selectFrom('orders')
    .innerJoin('users', 'users.id', 'orders.userId')
    .select(['orderNumber', 'memberNumber', 'paymentMethod']);
  const payments = orders
    .select((eb) => [eb.val('Sale').as('type'), 'paidAt as occurredAt', 'paidCents as cents'])
    .where('paidAt', '>=', startsAt)
    .where('paidAt', '<', endsAt);
  const refunds = orders
    .innerJoin('refunds', 'refunds.orderId', 'orders.id')
    .select((eb) => [eb.val('Refund').as('type'), 'refundedAt as occurredAt', eb.neg('amountCents').as('cents')])
    .where('refundedAt', '>=', startsAt)
    .where('refundedAt', '<', endsAt);
  const rows = await payments
    .unionAll(refunds)
    .orderBy('occurredAt')
    .orderBy('orderNumber')
    .orderBy('cents', 'desc')
    .execute();

  return [
    ['Time', 'Type', 'Order', 'Member number', 'Method', 'Amount (EUR)'],
    ...rows.map((row) => [
      formatLocalTime(row.occurredAt, timeZone),
      row.type,
      row.orderNumber,
      row.memberNumber,
      row.paymentMethod,
      row.cents / 100,
    ]),
  ];
}

async function getItemsSoldTable({ database, timeZone, startsAt, endsAt }: ReportScope): Promise<Table> {
  const rows = await database
    .selectFrom('orders')
    .innerJoin('orderItems', 'orderItems.orderId', 'orders.id')
    .select(['paidAt', 'orderNumber', 'status', 'name', 'quantity', 'unitCents', 'vatBasisPoints'])
    .where('paidAt', '>=', startsAt)
    .where('paidAt', '<', endsAt)
    .orderBy('orderNumber')
    .orderBy('lineNumber')
    .execute();

  return [
    ['Time', 'Order', 'Order status', 'Item', 'Quantity', 'VAT (%)', 'Total with VAT (EUR)'],
    ...rows.map((row) => [
      formatLocalTime(row.paidAt, timeZone),
      row.orderNumber,
      row.status,
      row.name,
      row.quantity,
      row.vatBasisPoints / 100,
      (row.quantity * row.unitCents) / 100,
    ]),
  ];
}

async function getClassesTable(scope: ReportScope): Promise<Table> {
  const rows = await getClassReport(scope);
  return [
    ['Class', 'Sessions', 'Spots', 'Booked', 'Attended', 'No-shows'],
    ...rows.map((row) => [
      row.name,
      row.sessionCount,
      row.spotCount,
      row.bookedCount,
      row.attendedCount,
      row.noShowCount,
    ]),
  ];
}

async function getVisitsTable(scope: ReportScope): Promise<Table> {
  const rows = await getVisitReport(scope);
  return [['Hour', 'Visits'], ...rows.map((row) => [row.hour, row.visitCount])];
}

async function getEndingMembershipsTable(scope: ReportScope): Promise<Table> {
  const rows = await getEndingMemberships(scope, null);
  return [
    ['Member number', 'First name', 'Last name', 'E-mail', 'Phone', 'Plan', 'Ends on'],
    ...rows.map((row) => [
      row.memberNumber,
      row.firstName,
      row.lastName,
      row.email,
      row.phone,
      row.planName,
      row.endsOn,
    ]),
  ];
}

async function getShiftsTable({ database, timeZone, startsAt, endsAt }: ReportScope): Promise<Table> {
  const rows = await database
    .selectFrom('shifts')
    .innerJoin('users', 'users.id', 'shifts.userId')
    .leftJoin('formerEmployees', 'formerEmployees.userId', 'users.id')
    .select(({ fn }) => [
      'memberNumber',
      fn.coalesce('formerEmployees.firstName', 'users.firstName').as('firstName'),
      fn.coalesce('formerEmployees.lastName', 'users.lastName').as('lastName'),
      'status',
      'plannedStartsAt',
      'plannedEndsAt',
      'clockedInAt',
      'clockedOutAt',
    ])
    .where('status', '<>', 'planned')
    .where('plannedStartsAt', '>=', startsAt)
    .where('plannedStartsAt', '<', endsAt)
    .orderBy('memberNumber')
    .orderBy('plannedStartsAt')
    .execute();

  return [
    [
      'Member number',
      'First name',
      'Last name',
      'Status',
      'Planned start',
      'Planned end',
      'Clock-in',
      'Clock-out',
      'Minutes',
    ],
    ...rows.map((row) => [
      row.memberNumber,
      row.firstName,
      row.lastName,
      row.status,
      ...[row.plannedStartsAt, row.plannedEndsAt, row.clockedInAt, row.clockedOutAt].map((instant) =>
        formatLocalTime(instant, timeZone),
      ),
      row.clockedInAt && row.clockedOutAt && differenceInMinutes(row.clockedOutAt, row.clockedInAt),
    ]),
  ];
}

export const TABLE_GETTERS: Record<ExportName, (scope: ReportScope) => Promise<Table>> = {
  payments: getPaymentsTable,
  'items-sold': getItemsSoldTable,
  classes: getClassesTable,
  visits: getVisitsTable,
  'ending-memberships': getEndingMembershipsTable,
  shifts: getShiftsTable,
};
