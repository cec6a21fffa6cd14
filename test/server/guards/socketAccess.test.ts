import { ACCESS_CLOSE_CODE } from '@gym/contract/live';
import { expect, test } from 'vitest';
import { openSocket } from '../../factories/live.ts';
import { createCallers } from './callers.ts';

async function openSocketAs(callerName) {
  const { accessToken } = (await createCallers())[callerName];
  return openSocket(JSON.stringify({ accessToken }));
}

test.each(['anonymous', 'reader', 'notOnboarded', 'suspended'])('the live socket refuses %s', async (callerName) => {
  const device = await openSocketAs(callerName);

  expect(await device.closeCode).toBe(ACCESS_CLOSE_CODE);
});

test.each(['member', 'trainer', 'staff', 'owner'])('the live socket admits %s', async (callerName) => {
  const device = await openSocketAs(callerName);

  expect(await device.waitForFrame('ready')).toEqual({ type: 'ready' });
});
