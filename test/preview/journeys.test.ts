import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { fillField, press, waitForText } from './support/pageActions.ts';
import { startPreview } from './support/startPreview.ts';

let preview;
let gym;

beforeAll(async () => {
  preview = await startPreview();
});
beforeEach(async () => {
  gym = await preview.openGym();
});
afterEach(() => gym.close());
afterAll(() => preview?.stop());

async function getCreditCount(persona) {
  return (await gym.callApi(persona, 'GET', '/me')).membership.creditCount;
}

test('a new user signs in from the demo picker and finishes onboarding', async () => {
  const page = await gym.createPage(null);
  await page.goto('/');

  await press(page, 'Sign in as a demo user');
  await press(page, /^Nora Blanco/);
  await fillField(page, 'Phone', '+34 612 345 678');
  await press(page, 'Date of birth');
  await fillField(page, 'Date of birth picker', '1990-05-17');
  await press(page, "I accept the gym's terms", 'switch');
  await press(page, 'Continue');

  await waitForText(page, 'Hi, Nora');
  expect(await gym.callApi('new', 'GET', '/me')).toMatchObject({ isOnboarded: true, birthDate: '1990-05-17' });
});

test('the next bookable class is booked in 2 taps from launch', async () => {
  const page = await gym.createPage('credits');
  await page.goto('/');

  await press(page, 'Timetable', 'tab');
  await press(page, 'Book: Yoga at 10:30');

  await waitForText(page, 'Booked: Yoga at 10:30');
  expect(await getCreditCount('credits')).toBe(3);
});

test('a swipe on a booking reveals the action that cancels it', async () => {
  const page = await gym.createPage('credits');
  await page.goto('/bookings');
  const { y, height } = await page.getByRole('button', { name: 'Spinning, Today 12:00, Booked' }).boundingBox();

  await page.mouse.move(300, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(120, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await press(page, 'Cancel booking: Spinning, Today 12:00');

  await waitForText(page, 'Booking cancelled');
  expect(await getCreditCount('credits')).toBe(5);
});

test('a photo sent in a short thread is shown above the message input', async () => {
  const page = await gym.createPage('credits');
  await page.goto('/chats/reception');

  await press(page, 'Attach a photo');
  await fillField(page, 'Message', 'This one?');
  await press(page, 'Send');

  const inputBox = await page.getByLabel('Message', { exact: true }).boundingBox();
  const photo = page.getByRole('button', { name: 'Sent: Photo' });
  await expect.poll(async () => (await photo.boundingBox()).y, { timeout: 30_000 }).toBeLessThan(inputBox.y);
});
