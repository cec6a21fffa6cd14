import type { DemoGym } from './demoGym.ts';

export async function loadAccountDemo(_gym: DemoGym): Promise<void> {}
