import type { DemoGym } from './demoGym.ts';

export async function loadDoorDemo(_gym: DemoGym): Promise<void> {}
