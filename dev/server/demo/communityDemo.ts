import type { DemoGym } from './demoGym.ts';

export async function loadCommunityDemo(_gym: DemoGym): Promise<void> {}
