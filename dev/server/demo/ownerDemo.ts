import type { DemoGym } from './demoGym.ts';

export async function loadOwnerDemo(_gym: DemoGym): Promise<void> {}
