import type { DemoGym } from './demoGym.ts';

export async function loadShopDemo(_gym: DemoGym): Promise<void> {}
