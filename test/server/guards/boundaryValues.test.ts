import { expect, test } from 'vitest';
import { runQueuedJobs } from '../../factories/gym.ts';
import { getErrorReports } from '../../factories/errorReports.ts';
import { describeValue, getBoundaryValues } from './fieldValues.ts';
import { prepareRoute } from './prepareRoute.ts';
import { findRoutes } from './registeredRoutes.ts';
import { getRequestFields, replaceField } from './requestFields.ts';

const routes = findRoutes((schema) => schema.params || schema.querystring || schema.body);

test.each(routes)('%s and its jobs do not fail on a boundary value', async (route) => {
  const { caller, createRequest, send } = await prepareRoute(route);
  const fields = getRequestFields(route, await createRequest());

  for (const field of fields) {
    for (const value of getBoundaryValues(field, caller)) {
      // A repeated write returns early, so each value gets new rows.
      const { status } = await send(replaceField(await createRequest(), field.path, value));

      expect.soft(status, `${describeValue(field, value)}: ${getErrorReports().at(-1)?.message}`).toBeLessThan(500);
    }
  }
  await runQueuedJobs();
});
