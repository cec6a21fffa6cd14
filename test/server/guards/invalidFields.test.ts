import { expect, test } from 'vitest';
import { describeValue, getInvalidValues } from './fieldValues.ts';
import { getRequestFields, replaceField } from './requestFields.ts';
import { prepareRoute } from './prepareRoute.ts';
import { findRoutes } from './registeredRoutes.ts';

const routes = findRoutes((schema) => schema.params || schema.querystring || schema.body);

test.each(routes)('%s refuses each invalid value with a 400 that names the field', async (route) => {
  const { createRequest, send } = await prepareRoute(route);
  const request = await createRequest();

  for (const field of getRequestFields(route, request)) {
    for (const value of getInvalidValues(field)) {
      const { status, body } = await send(replaceField(request, field.path, value));

      expect
        .soft({ status, field: body.details?.field }, describeValue(field, value))
        .toEqual({ status: 400, field: field.path.slice(1).join('.') });
    }
  }
});
