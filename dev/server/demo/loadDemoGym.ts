import type { Dependencies } from '@gym/server/dependencies';
import { loadAccountDemo } from './accountDemo.ts';
import { loadChatDemo } from './chatDemo.ts';
import { loadCommunityDemo } from './communityDemo.ts';
import { loadDeskDemo } from './deskDemo.ts';
import { loadDoorDemo } from './doorDemo.ts';
import { loadOwnerDemo } from './ownerDemo.ts';
import { loadScheduleDemo } from './scheduleDemo.ts';
import { loadShopDemo } from './shopDemo.ts';
import { createDemoGym } from './createDemoGym.ts';
import { extendDemoTimetable, loadPersonaBookings } from './timetableDemo.ts';

/** Fills an empty database with a fictional gym, dated relative to the clock. */
export async function loadDemoGym(dependencies: Dependencies): Promise<void> {
  const gym = await createDemoGym(dependencies);
  await extendDemoTimetable(dependencies);
  await loadPersonaBookings(gym);
  await loadScheduleDemo(gym);
  await loadShopDemo(gym);
  await loadDoorDemo(gym);
  await loadCommunityDemo(gym);
  await loadChatDemo(gym);
  await loadDeskDemo(gym);
  await loadOwnerDemo(gym);
  await loadAccountDemo(gym);
}
