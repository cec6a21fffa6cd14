import type { DemoGym } from './demoGym.ts';

export async function loadChatDemo(_gym: DemoGym): Promise<void> {}
