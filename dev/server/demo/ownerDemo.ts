import { importMembers } from '@gym/server/features/imports/importMembers';
import { readTable } from '@gym/server/features/imports/readTable';
import { addDaysToDate } from '@gym/server/gymTime';
import type { DemoGym } from './demoGym.ts';

const NAMES = [
  'Berta Olmos',
  'Xavi Duran',
  'Carmen Ibáñez',
  'Youssef Amrani',
  'Laia Font',
  'Diego Peña',
  'Hanna Weber',
  'Oriol Mas',
];

/** Members from the gym's previous system who have not activated the app yet. Every fourth has no e-mail address. */
export async function loadOwnerDemo({ dependencies, personaIds, today }: DemoGym): Promise<void> {
  const rows = NAMES.map((name, index) => {
    const email = index % 4 === 3 ? '' : `imported${index + 1}@example.com`;
    return [
      `010${index + 1}`,
      name,
      email,
      `+34 600 100 10${index}`,
      `198${index}-04-2${index}`,
      'Gym floor',
      addDaysToDate(today, 40 + index * 20),
      index,
    ].join(',');
  });
  const table = await readTable(
    Buffer.from(['Member number,Name,Email,Phone,Birth date,Plan,End date,Credits', ...rows].join('\n')),
  );

  await dependencies.database.transaction().execute((transaction) =>
    importMembers(transaction, dependencies.clock, {
      actorId: personaIds.owner,
      table,
      options: {},
      onProgress() {},
    }),
  );
}
