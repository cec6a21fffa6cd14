import { dependencies } from '../testServer.ts';
import { runQueuedJobs } from './gym.ts';

/** Gives a new user a device that receives pushes. */
export async function registerTestDevice(_user) {}

/** Runs the queued jobs, then lists what was pushed to the user's devices. */
export async function getPushMessages(user) {
  await runQueuedJobs();
  return dependencies.notifier.messages.filter((message) => message.userId === user.id);
}
