import { expect, test } from 'vitest';
import { editSession, planSession } from '../../factories/schedule.ts';
import { buyAppointment, chooseSlot, createAppointmentSlot } from '../../factories/shop.ts';
import { createMember, createStaff, createTrainer } from '../../factories/users.ts';

const APPOINTMENT_START = '2027-01-18T18:30:00+01:00';

async function createTrainerWithAppointment() {
  const [trainer, member] = [await createTrainer(), await createMember()];
  const slot = await createAppointmentSlot({ startsAt: APPOINTMENT_START, provider: trainer });
  await chooseSlot(member, await buyAppointment(member), slot);
  return trainer;
}

test("refuses a session during its trainer's appointment, and names the appointment", async () => {
  const trainer = await createTrainerWithAppointment();

  await expect(planSession(await createStaff(), { trainerId: trainer.id, startTime: '19:00' })).rejects.toMatchObject({
    code: 'trainer_appointment_conflict',
    details: { field: 'trainerId', kind: 'massage', startsAt: APPOINTMENT_START },
  });
});

test("accepts a session that starts when its trainer's appointment ends", async () => {
  const trainer = await createTrainerWithAppointment();

  const session = await planSession(await createStaff(), { trainerId: trainer.id, startTime: '19:30' });

  expect(session.startsAt).toBe('2027-01-18T19:30:00+01:00');
});

test('accepts a session during a slot that nobody has booked', async () => {
  const trainer = await createTrainer();
  await createAppointmentSlot({ startsAt: APPOINTMENT_START, provider: trainer });

  const session = await planSession(await createStaff(), { trainerId: trainer.id, startTime: '19:00' });

  expect(session.trainer.id).toBe(trainer.id);
});

test('refuses a substitute who has an appointment', async () => {
  const staff = await createStaff();
  const session = await planSession(staff, { startTime: '19:00' });
  const trainer = await createTrainerWithAppointment();

  await expect(editSession(staff, session, { trainerId: trainer.id })).rejects.toMatchObject({
    code: 'trainer_appointment_conflict',
  });
});

test('saves only one of a session and an appointment that overlap and arrive at once', async () => {
  const [staff, trainer, member] = [await createStaff(), await createTrainer(), await createMember()];
  const slot = await createAppointmentSlot({ startsAt: APPOINTMENT_START, provider: trainer });
  const appointment = await buyAppointment(member);

  const results = await Promise.allSettled([
    planSession(staff, { trainerId: trainer.id, startTime: '19:00' }),
    chooseSlot(member, appointment, slot),
  ]);

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});
