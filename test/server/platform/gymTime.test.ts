import { addLocalDays, toGymTime, toInstant } from '@gym/server/gymTime';
import { expect, test } from 'vitest';

test.each([
  ['2027-03-22', '2027-03-22T18:00:00.000Z'],
  ['2027-03-29', '2027-03-29T17:00:00.000Z'],
])('19:00 in Madrid on %s is %s', (date, expectedInstant) => {
  expect(toInstant(date, '19:00', 'Europe/Madrid').toISOString()).toBe(expectedInstant);
});

test.each([
  ['Europe/Madrid', '2027-01-12T00:30:00+01:00'],
  ['America/St_Johns', '2027-01-11T20:00:00-03:30'],
  ['UTC', '2027-01-11T23:30:00+00:00'],
])('a gym time in %s carries its local date, time and offset', (timeZone, expectedTime) => {
  expect(toGymTime(new Date('2027-01-11T23:30:00Z'), timeZone)).toBe(expectedTime);
});

test.each([
  ['2027-03-29T19:00:00+02:00', '2027-03-22T19:00:00+01:00'],
  ['2027-11-01T19:00:00+01:00', '2027-10-25T19:00:00+02:00'],
])('7 local days before %s is %s', (time, expectedTime) => {
  expect(toGymTime(addLocalDays(new Date(time), -7, 'Europe/Madrid'), 'Europe/Madrid')).toBe(expectedTime);
});
