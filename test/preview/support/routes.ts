import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROUTE_DIRECTORY = path.join(import.meta.dirname, '../../../mobile/src/app');

/** Every route of the app as a URL pattern, such as `/sessions/[id]`. */
export function listRoutes() {
  return readdirSync(ROUTE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
    .map((fileName) => `/${fileName}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
    .sort();
}

async function findFirstId(query) {
  return (await query.select('id').executeTakeFirstOrThrow()).id;
}

/** Maps each path prefix that is followed by `[id]` to the id of a demo record that the route can show. */
export async function findRouteIds(gym) {
  const { database } = gym;
  const memberId = await gym.getUserId('credits');
  const friendId = await gym.getUserId('unlimited');
  const trainerId = await gym.getUserId('trainer');
  const sessionId = await findFirstId(
    database
      .selectFrom('sessions')
      .where('trainerId', '=', trainerId)
      .where('startsAt', '>', gym.clock.now())
      .orderBy('startsAt'),
  );
  const plan = await database
    .selectFrom('plans')
    .selectAll()
    .where('kind', '=', 'massage')
    .orderBy('name')
    .executeTakeFirstOrThrow();
  const { order } = await gym.callApi('credits', 'POST', '/orders', {
    id: crypto.randomUUID(),
    lines: [{ planId: plan.id, quantity: 1, unitCents: plan.priceCents }],
    paymentMethodToken: 'approved',
  });

  return {
    '/appointments': order.appointments[0].id,
    '/chats': 'reception',
    '/checkout': order.id,
    '/members': friendId,
    '/orders': order.id,
    '/posts': await findFirstId(
      database.selectFrom('posts').where('authorId', '=', friendId).orderBy('createdAt', 'desc'),
    ),
    '/products': plan.id,
    '/sessions': sessionId,
    '/work/attendees': sessionId,
    '/work/walk-in': sessionId,
    '/desk/catalogue': plan.id,
    '/desk/chats': memberId,
    '/desk/members': memberId,
    '/desk/orders': order.id,
    '/desk/shifts': await findFirstId(database.selectFrom('shifts').orderBy('plannedStartsAt')),
    '/desk/timetable': sessionId,
    '/owner/class-types': await findFirstId(database.selectFrom('classTypes').orderBy('name')),
    '/owner/rooms': await findFirstId(database.selectFrom('rooms').orderBy('name')),
  };
}

export function resolveRoute(route, routeIds) {
  return route.replace(/^(.*?)\/\[\w+\]/, (_match, prefix) => {
    if (!routeIds[prefix]) {
      throw new Error(`findRouteIds has no id for route ${route}`);
    }
    return `${prefix}/${routeIds[prefix]}`;
  });
}

/** Resolves once React has committed the navigation and no skeleton is visible. */
export async function waitForScreen(page, appPath) {
  await page.waitForFunction((pathname) => location.pathname === pathname, appPath.split('?')[0]);
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
  await page.waitForFunction(
    () => ![...document.querySelectorAll('[aria-label="Loading"]')].some((element) => element.checkVisibility()),
  );
}

/** Navigates inside the running app, which is much faster than loading the page again. */
export async function navigateInApp(page, appPath) {
  await page.evaluate((href) => {
    if (globalThis.devRouter.canDismiss()) {
      globalThis.devRouter.dismissAll();
    }
    globalThis.devRouter.navigate(href);
  }, appPath);
  await waitForScreen(page, appPath);
}
