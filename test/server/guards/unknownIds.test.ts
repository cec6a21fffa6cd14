import { expect, test } from 'vitest';
import { prepareRoute } from './prepareRoute.ts';
import { findRoutes } from './registeredRoutes.ts';
import { getRequestFields, replaceField } from './requestFields.ts';
import { routeExamples } from './routeExamples.ts';

function isIdField({ schema }) {
  return schema.format === 'uuid';
}

const routes = findRoutes(({ params, querystring, body }) =>
  [params, querystring, body].some((schema) =>
    JSON.stringify(schema?.toJSONSchema({ io: 'input' }))?.includes('"uuid"'),
  ),
);

test.each(routes)('%s refuses each unknown id with a 4xx that names it', async (route) => {
  const { acceptedUnknownIds = [] } = routeExamples[route];
  const { createRequest, send } = await prepareRoute(route);
  const fields = getRequestFields(route, await createRequest()).filter(isIdField);

  for (const { path } of fields) {
    const unknownId = crypto.randomUUID();
    const fieldName = path.join('.');
    const { status, body } = await send(replaceField(await createRequest(), path, unknownId));

    // A cursor can name a row that was deleted after the previous page was read.
    if (fieldName === 'query.cursor') {
      expect.soft({ status, items: body.items }, fieldName).toEqual({ status: 200, items: [] });
    } else if (acceptedUnknownIds.includes(fieldName)) {
      expect.soft(status, fieldName).toBeOneOf([200, 204]);
    } else {
      expect
        .soft({ status, message: body.message }, fieldName)
        .toEqual({ status: expect.toBeOneOf([400, 404, 409]), message: expect.stringContaining(unknownId) });
    }
  }
});
