import { addMinutes } from 'date-fns/addMinutes';
import { expect, test } from 'vitest';
import { callApi } from '../../factories/api.ts';
import { createSession } from '../../factories/bookings.ts';
import { planShift } from '../../factories/shifts.ts';
import { buyPlans, createProduct } from '../../factories/shop.ts';
import { createMember, createStaff, createTrainer } from '../../factories/users.ts';
import { clock } from '../../testServer.ts';

function withUpperCaseId(row) {
  return { ...row, id: row.id.toUpperCase() };
}

test('a plan is bought by its id in upper case', async () => {
  const order = await buyPlans(await createMember(), [withUpperCaseId(await createProduct())]);

  expect(order.status).toBe('paid');
});

test("a shift is planned by the employee's id in upper case", async () => {
  const trainer = await createTrainer();

  const shift = await planShift(await createStaff(), withUpperCaseId(trainer));

  expect(shift.employee.id).toBe(trainer.id);
});

test('a trainer cannot walk in to their own class by their id in upper case', async () => {
  const trainer = await createTrainer({ creditCount: 1 });
  const session = await createSession({ trainerId: trainer.id, startsAt: addMinutes(clock.now(), -5) });

  const walkIn = callApi(trainer, 'POST', `/sessions/${session.id}/walk-ins`, {
    id: crypto.randomUUID(),
    userId: trainer.id.toUpperCase(),
  });

  await expect(walkIn).rejects.toMatchObject({ code: 'own_session' });
});
