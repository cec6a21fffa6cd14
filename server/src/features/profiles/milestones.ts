import {
  milestoneKindSchema,
  type AchievementOffer,
  type AttendanceFigures,
  type MilestoneKind,
} from '@gym/contract/achievements';
import type { Database } from '../../database/database.ts';
import type { GymContext } from '../gym/gymQueries.ts';
import { lockActor } from '../users/lockUsers.ts';
import { getAttendanceFigures } from './getAttendanceFigures.ts';

const MILESTONES: Record<MilestoneKind, number[]> = {
  classCount: [10, 25, 50, 100, 200, 300, 500, 750, 1000],
  streak: [4, 8, 12, 26, 52, 104],
};

function getCount(figures: AttendanceFigures, kind: MilestoneKind): number {
  return kind === 'classCount' ? figures.classCount : figures.weeklyStreak;
}

/** The highest milestone that `count` reaches, or 0. */
function getReachedMilestone(kind: MilestoneKind, count: number): number {
  return MILESTONES[kind].findLast((milestone) => milestone <= count) ?? 0;
}

export async function getAchievementOffer(
  database: Database,
  gym: GymContext,
  userId: string,
): Promise<AchievementOffer> {
  const [figures, acknowledgements] = await Promise.all([
    getAttendanceFigures(database, gym, userId),
    database.selectFrom('acknowledgedMilestones').selectAll().where('userId', '=', userId).execute(),
  ]);
  const offer = milestoneKindSchema.options
    .map((kind) => ({ kind, count: getCount(figures, kind) }))
    .find(
      ({ kind, count }) =>
        getReachedMilestone(kind, count) > (acknowledgements.find((row) => row.kind === kind)?.milestone ?? 0),
    );
  return { offer: offer ?? null };
}

/** Ends the offer of the milestone that the user has reached, and resolves to their current count. */
export async function acknowledgeMilestone(
  database: Database,
  gym: GymContext,
  userId: string,
  kind: MilestoneKind,
): Promise<number> {
  const count = getCount(await getAttendanceFigures(database, gym, userId), kind);
  const milestone = getReachedMilestone(kind, count);
  await database
    .insertInto('acknowledgedMilestones')
    .values({ userId, kind, milestone })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'kind'])
        .doUpdateSet({ milestone })
        .where('acknowledgedMilestones.milestone', '<', milestone),
    )
    .execute();
  return count;
}

export function dismissAchievementOffer(
  database: Database,
  gym: GymContext,
  userId: string,
  kind: MilestoneKind,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockActor(transaction, userId);
    await acknowledgeMilestone(transaction, gym, userId, kind);
  });
}
