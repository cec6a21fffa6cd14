import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { auditControls } from './support/auditControls.ts';
import { press } from './support/pageActions.ts';
import { findRouteIds, listRoutes, navigateInApp, resolveRoute, waitForScreen } from './support/routes.ts';
import { startPreview } from './support/startPreview.ts';

const ERROR_TITLE = /^(Not available|Could not load|Something went wrong)/i;

let preview;
let gym;
let routeIds;

/** Routes that the app opens by itself, for a user in a particular state. `arrange` puts the gym in that state. */
const ENTRY_ROUTES = {
  '/sign-in': { persona: null },
  '/onboarding': { persona: 'new' },
  '/suspended': {
    persona: 'expired',
    async arrange({ database, clock, getUserId }) {
      await database
        .updateTable('users')
        .set({ suspendedAt: clock.now() })
        .where('id', '=', await getUserId('expired'))
        .execute();
    },
  },
  '/update-required': {
    persona: null,
    arrange: ({ database }) => database.updateTable('gymSettings').set({ minimumAppVersion: '99.0.0' }).execute(),
  },
};

/** Routes that need more than a path. */
const ROUTE_OPENERS = {
  '/+not-found': (page) => navigateInApp(page, '/unknown-path'),
  async '/cart'(page) {
    await addPackToCart(page);
    await navigateInApp(page, '/cart');
  },
  async '/checkout'(page) {
    await addPackToCart(page);
    await navigateInApp(page, '/checkout');
  },
  async '/image-viewer'(page) {
    const { imageId } = await gym.database.selectFrom('postImages').select('imageId').executeTakeFirstOrThrow();
    await navigateInApp(page, `/image-viewer?imageIds=${imageId}`);
  },
  async '/options'(page) {
    await navigateInApp(page, '/timetable');
    await press(page, /^Filter by trainer/);
    await waitForScreen(page, '/options');
  },
};

async function addPackToCart(page) {
  await navigateInApp(page, '/shop?tab=packs');
  await press(page, 'Add 10-class pack to cart');
}

function getPersona(route) {
  if (/^\/(desk|owner)\b/.test(route)) {
    return 'owner';
  }
  return route.startsWith('/work') ? 'trainer' : 'credits';
}

async function expectAccessibleScreen(page) {
  const { controlCount, violations } = await page.evaluate(auditControls);
  expect(violations).toEqual([]);
  expect(controlCount).toBeGreaterThan(0);
  expect(await page.getByRole('heading', { name: ERROR_TITLE }).allTextContents()).toEqual([]);
  expect(await page.pageErrors()).toEqual([]);
}

beforeAll(async () => {
  preview = await startPreview();
  gym = await preview.openGym();
  routeIds = await findRouteIds(gym);
});
afterAll(async () => {
  await gym?.close();
  await preview?.stop();
});

// The routes are read from mobile/src/app, so a new screen is checked without an edit here, or fails until it can be opened.
const routesByPersona = Object.groupBy(
  listRoutes().filter((route) => !ENTRY_ROUTES[route]),
  getPersona,
);

describe.each(Object.entries(routesByPersona))('signed in as %s', (persona, routes) => {
  let page;

  beforeAll(async () => {
    page = await gym.createPage(persona);
    await page.goto('/');
    await page.getByRole('tab', { name: 'Home' }).waitFor();
    return () => page.close();
  });

  test.each(routes)('every control on %s has a role, a label and a 44-point target', async (route) => {
    await page.clearPageErrors();

    await (ROUTE_OPENERS[route]?.(page) ?? navigateInApp(page, resolveRoute(route, routeIds)));

    await expectAccessibleScreen(page);
  });
});

test.for(Object.entries(ENTRY_ROUTES))(
  'every control on %s has a role, a label and a 44-point target',
  async ([route, { persona, arrange }], { onTestFinished }) => {
    const ownGym = await preview.openGym();
    onTestFinished(ownGym.close);
    await arrange?.(ownGym);
    const page = await ownGym.createPage(persona);

    await page.goto('/');
    await waitForScreen(page, route);

    await expectAccessibleScreen(page);
  },
);
