import { expect, test } from 'vitest';
import { callApi, sendRequest } from '../../factories/api.ts';
import { createMember } from '../../factories/users.ts';

/** The routes behind the screens that Front desk leads to. */
const DESK_PATH_PATTERN = /^\/(desk|catalogue|inbox|members|moderation|reports|schedule|shifts)(\/|$)/;

/** Read from the OpenAPI document, so that a new desk route is covered without an entry here. */
async function getDeskRoutes() {
  const { paths } = await callApi(null, 'GET', '/openapi.json');
  return Object.entries(paths)
    .filter(([path]) => DESK_PATH_PATTERN.test(path))
    .flatMap(([path, operations]) => Object.keys(operations).map((method) => ({ method: method.toUpperCase(), path })));
}

test.each(['member', 'trainer'])('every desk route refuses a %s, also for their own id', async (role) => {
  const user = await createMember({ role });
  const routes = await getDeskRoutes();

  const responses = await Promise.all(
    routes.map(async ({ method, path }) => ({
      method,
      path,
      status: (await sendRequest(user, method, path.replaceAll(/\{\w+\}/g, user.id))).status,
    })),
  );

  expect(routes).toContainEqual({ method: 'GET', path: '/desk/members/{id}' });
  expect(responses.filter(({ status }) => status !== 403)).toEqual([]);
});
