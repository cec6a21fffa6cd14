import type { ReportPeriod } from '@gym/contract/reports';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addDaysToDate, toInstant } from '../../gymTime.ts';
import { getGymContext } from '../gym/gymQueries.ts';

/** What every report query reads. */
export interface ReportScope extends ReportPeriod {
  database: Database;
  timeZone: string;
  now: Date;
  today: string;
  startsAt: Date;
  /** Exclusive: midnight after `endsOn`. */
  endsAt: Date;
}

export async function getReportScope({ database, clock }: Dependencies, period: ReportPeriod): Promise<ReportScope> {
  const { settings, now, today } = await getGymContext(database, clock);
  const { timeZone } = settings;
  const startsAt = toInstant(period.startsOn, '00:00', timeZone);
  const endsAt = toInstant(addDaysToDate(period.endsOn, 1), '00:00', timeZone);
  return { ...period, database, timeZone, now, today, startsAt, endsAt };
}
