import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sendRequest } from '../../factories/api.ts';
import { createMember } from '../../factories/users.ts';

const id = randomUUID();

test.each(
  [
    ['member', 'GET', '/work'],
    ['member', 'POST', `/work/shifts/${id}/clock-in`],
    ['member', 'GET', `/sessions/${id}/attendance`],
    ['member', 'GET', '/walk-in-candidates?search=a'],
    ['trainer', 'GET', '/schedule?date=2027-01-11'],
    ['trainer', 'PUT', `/schedule/sessions/${id}`],
    ['trainer', 'PUT', `/schedule/closures/${id}`],
    ['trainer', 'GET', '/shifts?date=2027-01-11'],
    ['trainer', 'POST', `/shifts/${id}/corrections`],
    ['staff', 'GET', '/facilities'],
    ['staff', 'PUT', `/rooms/${id}`],
  ].map(([role, method, url]) => ({ role, method, url, route: url.replace(id, ':id') })),
)('$role is refused $method $route', async ({ role, method, url }) => {
  const response = await sendRequest(await createMember({ role }), method, url);

  expect(response.status).toBe(403);
});
