import type { DemoGym } from './demoGym.ts';

export async function loadScheduleDemo(_gym: DemoGym): Promise<void> {}
