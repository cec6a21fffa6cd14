import { failRequests, fillField, press, stallRequests } from '../../preview/support/pageActions.ts';

function showReports(state, overrides) {
  return { name: `reports--${state}`, persona: 'owner', path: '/desk/reports', ...overrides };
}

function scrollTo(text) {
  return (page) => page.getByRole('heading', { name: text }).evaluate((heading) => heading.scrollIntoView());
}

async function deleteReaders(gym) {
  await gym.database.deleteFrom('accessEvents').execute();
  await gym.database.deleteFrom('readers').execute();
}

export const scenarios = [
  showReports('sales', { expectedText: 'Sales net of refunds' }),
  showReports('visits-and-classes', { act: scrollTo('Visits by hour') }),
  showReports('hours-and-memberships', { act: scrollTo('Trainer and staff hours') }),
  showReports('empty-month', {
    async act(page) {
      await press(page, 'Month');
      await page.getByText('August 2026').click();
    },
    expectedText: 'Nobody came in',
  }),
  showReports('export', { act: (page) => press(page, 'Export'), expectedText: 'Payments and refunds' }),
  showReports('loading', { arrange: (_gym, page) => stallRequests(page, /\/reports\?/) }),
  showReports('error', { arrange: (_gym, page) => failRequests(page, /\/reports\?/), expectedText: 'could not reach' }),
  { name: 'readers--list', persona: 'owner', path: '/owner/readers', expectedText: 'Main entrance' },
  {
    name: 'readers--empty',
    persona: 'owner',
    path: '/owner/readers',
    arrange: deleteReaders,
    expectedText: 'No readers yet',
  },
  {
    name: 'readers--add',
    persona: 'owner',
    path: '/owner/readers/new',
    act: (page) => press(page, 'Create key'),
    expectedText: 'Enter a name',
  },
  {
    name: 'readers--key',
    persona: 'owner',
    path: '/owner/readers/new',
    async act(page) {
      await fillField(page, 'Name', 'Side door');
      await press(page, 'Create key');
    },
    expectedText: 'shown only once',
  },
  { name: 'audit-log--entries', persona: 'owner', path: '/owner/audit', expectedText: 'Car park door' },
  {
    name: 'audit-log--empty',
    persona: 'owner',
    path: '/owner/audit',
    arrange: (gym) => gym.database.deleteFrom('auditEntries').execute(),
    expectedText: 'Nothing logged yet',
  },
];
