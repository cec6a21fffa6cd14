import { runImportJob } from '@gym/server/features/imports/importJobs';
import { fillField, press, waitForText } from '../../preview/support/pageActions.ts';

function createImportScenario(state, fileName, act, expectedText) {
  return {
    name: `owner-import--${state}`,
    persona: 'owner',
    path: '/owner/import',
    controlValues: { 'Document picker': fileName, Uploads: state === 'uploading' ? 'Stall' : 'Succeed' },
    async act(page, gym) {
      await press(page, 'Choose a file');
      await act?.(page, gym);
    },
    expectedText,
  };
}

async function startImport(page) {
  await press(page, 'Import 3 members');
  await waitForText(page, 'Importing');
}

async function findImportedMemberId(gym) {
  return (
    await gym.database.selectFrom('users').select('id').where('memberNumber', '=', '0101').executeTakeFirstOrThrow()
  ).id;
}

async function enterCode(page, code) {
  await fillField(page, 'Activation code', code);
  await press(page, 'Activate');
}

export const scenarios = [
  { name: 'activation--default', persona: 'new', path: '/activation', expectedText: 'Enter your code' },
  {
    name: 'activation--wrong-code',
    persona: 'new',
    path: '/activation',
    act: (page) => enterCode(page, '7KQ2-M9XD-04TB'),
    expectedText: 'That code is wrong',
  },
  {
    name: 'activation--accepted',
    persona: 'new',
    async act(page, gym) {
      const { code } = await gym.callApi(
        'staff',
        'POST',
        `/members/${await findImportedMemberId(gym)}/activation-code`,
        { isRelinkAccepted: false },
      );
      await page.getByRole('button', { name: /^Already a member/ }).click();
      await enterCode(page, code);
    },
    expectedText: 'Code accepted',
  },
  {
    name: 'activation--code-at-desk',
    persona: 'staff',
    arrange: async (gym) => `/desk/members/${await findImportedMemberId(gym)}`,
    async act(page) {
      await press(page, 'Get an activation code');
      await page.getByText(/^The member signs in/).scrollIntoViewIfNeeded();
    },
  },
  { name: 'owner-setup--default', persona: 'owner', path: '/owner', expectedText: 'Checklist' },
  {
    name: 'owner-settings--details',
    persona: 'owner',
    path: '/owner/settings/details',
    expectedText: 'What members see',
  },
  {
    name: 'owner-settings--hours',
    persona: 'owner',
    path: '/owner/settings/hours',
    act: (page) => press(page, 'Tuesday, 00:00–24:00'),
    expectedText: 'Use for every day',
  },
  { name: 'owner-settings--rules', persona: 'owner', path: '/owner/settings/rules', expectedText: 'Booking opens' },
  {
    name: 'owner-settings--terms',
    persona: 'owner',
    path: '/owner/settings/terms',
    expectedText: 'Publishing creates',
  },
  {
    name: 'owner-team--default',
    persona: 'owner',
    path: '/owner/team',
    expectedText: 'Trainers',
  },
  {
    name: 'owner-team--choose-role',
    persona: 'owner',
    path: '/owner/team/add',
    async act(page) {
      await fillField(page, 'Name, phone or number', 'Berta');
      await page.getByRole('button', { name: /^Berta Olmos/ }).click();
    },
    expectedText: 'No work screens',
  },
  { name: 'owner-invitations--default', persona: 'owner', path: '/owner/invitations', expectedText: 'Ready to invite' },
  { name: 'owner-import--default', persona: 'owner', path: '/owner/import', expectedText: 'Bring your members' },
  createImportScenario('uploading', 'Member list', undefined, 'Uploading'),
  createImportScenario('not-utf8', 'Not UTF-8', undefined, 'CSV UTF-8'),
  createImportScenario('preview', 'Member list', undefined, 'Lucía Muñoz'),
  createImportScenario('preview-with-errors', 'List with errors', undefined, 'Plans you do not have'),
  createImportScenario('errors', 'List with errors', (page) => press(page, 'See why'), '31/02/2027'),
  createImportScenario('columns', 'Member list', (page) => press(page, 'Columns', 'tab'), 'What each column holds'),
  createImportScenario('date-question', 'Ambiguous dates', undefined, 'Which day is'),
  createImportScenario('progress', 'Member list', startImport),
  createImportScenario(
    'done',
    'Member list',
    async (page, gym) => {
      await startImport(page);
      const [job] = await gym.dependencies.jobQueue.fetch(runImportJob.name);
      await runImportJob.run(gym.dependencies, job.data);
    },
    '3 members added',
  ),
];
