import type { ShiftHistory, WorkOverview } from '@gym/contract/shifts';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subHours } from 'date-fns/subHours';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addDaysToDate, toInstant } from '../../gymTime.ts';
import { getGymContext, type GymContext } from '../gym/gymQueries.ts';
import { getStaffSessions } from '../schedule/staffSessions.ts';
import { getShifts } from './shiftQueries.ts';

const UPCOMING_DAY_COUNT = 7;

/** A shift belongs to the `month` (`2027-01`) of its planned start. */
export async function getShiftHistory(
  database: Database,
  userId: string,
  month: string,
  gym: GymContext,
): Promise<ShiftHistory> {
  const { timeZone } = gym.settings;
  const nextMonth = format(addMonths(parseISO(month), 1), 'yyyy-MM');
  const monthShifts = await getShifts(
    database,
    (eb) =>
      eb.and([
        eb('shifts.userId', '=', userId),
        eb('plannedStartsAt', '>=', toInstant(`${month}-01`, '00:00', timeZone)),
        eb('plannedStartsAt', '<', toInstant(`${nextMonth}-01`, '00:00', timeZone)),
      ]),
    gym,
  );

  const shifts = monthShifts.filter(({ status }) => status === 'closed' || status === 'missed').reverse();
  return { shifts, workedMinutes: shifts.reduce((minuteCount, shift) => minuteCount + shift.workedMinutes, 0) };
}

export async function getWorkOverview({ database, clock }: Dependencies, userId: string): Promise<WorkOverview> {
  const gym = await getGymContext(database, clock);
  const { settings, now, today } = gym;
  const dayStartsAt = toInstant(today, '00:00', settings.timeZone);
  const rangeEndsAt = toInstant(addDaysToDate(today, UPCOMING_DAY_COUNT), '24:00', settings.timeZone);

  const [shifts, sessions, history] = await Promise.all([
    getShifts(
      database,
      (eb) =>
        eb.and([
          eb('shifts.userId', '=', userId),
          eb('plannedStartsAt', '<', rangeEndsAt),
          eb('plannedEndsAt', '>', dayStartsAt).or('status', '=', 'open'),
        ]),
      gym,
    ),
    getStaffSessions(
      database,
      (eb) =>
        eb.and([
          eb('trainerId', '=', userId),
          eb('sessions.status', '<>', 'cancelled'),
          eb('endsAt', '>=', subHours(now, settings.attendanceCorrectionHours)),
          eb('startsAt', '<', rangeEndsAt),
        ]),
      gym,
    ),
    getShiftHistory(database, userId, today.slice(0, 7), gym),
  ]);
  return { shifts, sessions, history };
}
