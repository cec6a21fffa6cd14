import type { DemoGym } from './demoGym.ts';

export async function loadDeskDemo(_gym: DemoGym): Promise<void> {}
