import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, press, renderApp } from './support/renderApp';
import { server } from './support/serverProcess';

async function openImport(fileName) {
  await server.createPlan({ name: 'Unlimited' });
  await renderApp(await server.createOwner(), {
    path: '/owner/import',
    controlValues: { 'Document picker': fileName },
  });
  await press('Choose a file');
}

test('the checklist shows the opening hours once they are saved', async () => {
  await server.updateSettings({ openingHours: '[]' });
  await renderApp(await server.createOwner(), { path: '/owner' });

  await press(/^Opening hours/);
  await fireEvent(await screen.findByLabelText('Open on Monday'), 'valueChange', true);
  await press('Use for every day');
  await press('Save');

  expect(await screen.findByRole('button', { name: 'Opening hours, 7 days a week' })).toBeOnTheScreen();
});

test('the owner cannot require an app version above their own', async () => {
  await renderApp(await server.createOwner(), { path: '/owner/settings/rules' });

  await fillField('Oldest version allowed', '2.0.0');
  await press('Save');

  expect(await screen.findByText('Update this phone first: it has version 1.0.0')).toBeOnTheScreen();
});

test('the owner gives a trainer another role', async () => {
  await server.createTrainer();
  await renderApp(await server.createOwner(), { path: '/owner/team' });

  await press(/^Ana Ruiz/);
  await press(/^Staff/);

  expect(await screen.findByRole('button', { name: /^Ana Ruiz.*Staff$/ })).toBeOnTheScreen();
});

test('the owner previews a file, imports it and sees the result', async () => {
  await openImport('Member list');
  await screen.findByText('Lucía Muñoz');

  await press('Import 3 members');
  await screen.findByText('Importing');
  await server.runQueuedJobs();

  expect(await screen.findByText('3 members added')).toBeOnTheScreen();
});

test('the preview names the row and the cause of an error', async () => {
  await openImport('List with errors');

  await press('See why');

  expect(await screen.findByLabelText(/^Row 3: End date "31\/02\/2027" is not a date that exists/)).toBeOnTheScreen();
});

test('the preview applies the answer about an ambiguous date', async () => {
  await openImport('Ambiguous dates');

  await press('3 April 1992');

  expect(await screen.findByText('Born 11 Dec 1988')).toBeOnTheScreen();
});

test('the owner maps a column whose heading is not recognised', async () => {
  await openImport('Unusual headings');

  await press(/^Who, Vera Lago/);
  await press('Full name');

  expect(await screen.findByRole('button', { name: 'Import 2 members', disabled: false })).toBeOnTheScreen();
});

test('a file that is not UTF-8 gets the remedy', async () => {
  await openImport('Not UTF-8');

  expect(await screen.findByText(/save it as "CSV UTF-8" or .xlsx/)).toBeOnTheScreen();
});
