import { expect, test } from 'vitest';
import { createCallers, getAllowedCallerName } from './callers.ts';
import { getDatabaseChecksum } from './getDatabaseChecksum.ts';
import { registeredRoutes } from './registeredRoutes.ts';
import { createExampleRequest, routeExamples } from './routeExamples.ts';
import { sendRouteRequest } from './sendRouteRequest.ts';

function describeRefusal({ status, body }) {
  if (status >= 400) {
    return body.code ?? `status ${status}`;
  }
  if (body.items?.length === 0) {
    return 'empty';
  }
  return Object.keys(body).length === 0 ? 'ignored' : 'allowed';
}

/** The refused callers share one request, which is valid for an allowed caller. */
async function getRefusalOutcomes(route, access, callers) {
  const callerNames = Object.keys(access).filter((name) => access[name] !== 'allowed');
  const request = await createExampleRequest(route, callers, callers[getAllowedCallerName(access)]);
  const checksum = await getDatabaseChecksum();
  const outcomes = {};
  for (const name of callerNames) {
    outcomes[name] = describeRefusal(await sendRouteRequest(route, callers[name], request));
  }
  return { outcomes, hasChangedRows: checksum !== (await getDatabaseChecksum()) };
}

/** Each allowed caller gets new rows, since a request can use them up. */
async function getAdmissionOutcomes(route, access, callers) {
  const outcomes = {};
  for (const name of Object.keys(access).filter((name) => access[name] === 'allowed')) {
    const request = await createExampleRequest(route, callers, callers[name]);
    const { status, body } = await sendRouteRequest(route, callers[name], request);
    outcomes[name] = status < 400 ? 'allowed' : `${body.code}: ${body.message}`;
  }
  return outcomes;
}

test('routeExamples has an entry for each registered route and no other', () => {
  expect(Object.keys(routeExamples).sort()).toEqual([...registeredRoutes.keys()].sort());
});

test.each(Object.keys(routeExamples))('%s admits only the expected callers', async (route) => {
  const { access } = routeExamples[route];
  const callers = await createCallers();

  const refusals = await getRefusalOutcomes(route, access, callers);
  const admissions = await getAdmissionOutcomes(route, access, callers);

  expect({ ...refusals.outcomes, ...admissions }).toEqual(access);
  expect(refusals.hasChangedRows).toBe(false);
});
