import { describe, expect, test } from 'vitest';
import { callApi } from '../../factories/api.ts';
import { createSession } from '../../factories/bookings.ts';
import { setTime } from '../../factories/gym.ts';
import { buyAppointment, chooseSlot, createAppointmentSlot } from '../../factories/shop.ts';
import { createMember, createStaff, createTrainer } from '../../factories/users.ts';

function createSlotAt(time, provider = undefined) {
  return createAppointmentSlot({ startsAt: `2027-01-14T${time}:00+01:00`, provider });
}

async function bookAsNewMember(slot) {
  const member = await createMember();
  return { member, appointment: await chooseSlot(member, await buyAppointment(member), slot) };
}

async function getOfferedTimes(member) {
  const { slots } = await callApi(member, 'GET', '/slots?kind=massage');
  return slots.map((slot) => slot.startsAt.slice(0, 16));
}

describe('with 10:00–11:00 taken', () => {
  async function createBusyProvider() {
    const provider = await createTrainer();
    await bookAsNewMember(await createSlotAt('10:00', provider));
    return provider;
  }

  test('10:30 is refused', async () => {
    const slot = await createSlotAt('10:30', await createBusyProvider());

    await expect(bookAsNewMember(slot)).rejects.toMatchObject({ code: 'slot_taken' });
  });

  test('11:00 is accepted', async () => {
    const { appointment } = await bookAsNewMember(await createSlotAt('11:00', await createBusyProvider()));

    expect(appointment).toMatchObject({ status: 'scheduled', slot: { startsAt: '2027-01-14T11:00:00+01:00' } });
  });

  test('the shop shows 11:00 as the next free time before paying', async () => {
    const provider = await createBusyProvider();
    await createSlotAt('10:30', provider);
    await createSlotAt('11:00', provider);

    const { plans } = await callApi(await createMember(), 'GET', '/shop');

    expect(plans).toMatchObject([{ nextSlotAt: '2027-01-14T11:00:00+01:00' }]);
  });
});

describe('scheduling', () => {
  test('gives overlapping slots to one of two simultaneous members', async () => {
    const provider = await createTrainer();
    const requests = [];
    for (const time of ['10:00', '10:30']) {
      const member = await createMember();
      requests.push([member, await buyAppointment(member), await createSlotAt(time, provider)]);
    }

    const results = await Promise.allSettled(requests.map((request) => chooseSlot(...request)));

    expect(results.map((result) => result.reason?.code ?? result.value.status).sort()).toEqual([
      'scheduled',
      'slot_taken',
    ]);
  });

  test("refuses a slot during the member's other appointment", async () => {
    const { member } = await bookAsNewMember(await createSlotAt('10:00'));

    await expect(chooseSlot(member, await buyAppointment(member), await createSlotAt('10:30'))).rejects.toMatchObject({
      code: 'appointment_overlap',
    });
  });

  test('offers no slot during which the provider teaches a class', async () => {
    const provider = await createTrainer();
    await createSlotAt('10:00', provider);
    await createSlotAt('11:30', provider);
    await createSession({ trainerId: provider.id, startsAt: new Date('2027-01-14T10:30:00+01:00') });

    expect(await getOfferedTimes(await createMember())).toEqual(['2027-01-14T11:30']);
  });

  test('refuses a slot that has started', async () => {
    const slot = await createSlotAt('10:00');
    setTime(slot.startsAt);

    await expect(bookAsNewMember(slot)).rejects.toMatchObject({ code: 'slot_in_past' });
  });

  test('refuses a slot of the other service', async () => {
    const slot = await createAppointmentSlot({ startsAt: '2027-01-14T10:00:00+01:00', kind: 'nutrition' });

    await expect(bookAsNewMember(slot)).rejects.toMatchObject({ status: 404 });
  });

  test("hides another member's appointment", async () => {
    const appointment = await buyAppointment(await createMember());

    await expect(chooseSlot(await createMember(), appointment, await createSlotAt('10:00'))).rejects.toMatchObject({
      status: 404,
    });
  });

  test('moves an appointment exactly 24 hours before it, and frees its slot', async () => {
    const { member, appointment } = await bookAsNewMember(await createSlotAt('10:00'));
    setTime('2027-01-13T10:00:00+01:00');

    await chooseSlot(member, appointment, await createSlotAt('16:00'));

    expect(await getOfferedTimes(await createMember())).toEqual(['2027-01-14T10:00']);
  });

  test('refuses to move an appointment under 24 hours before it', async () => {
    const { member, appointment } = await bookAsNewMember(await createSlotAt('10:00'));
    setTime('2027-01-13T10:00:01+01:00');

    await expect(chooseSlot(member, appointment, await createSlotAt('16:00'))).rejects.toMatchObject({
      code: 'reschedule_closed',
    });
  });

  test('accepts a repeated request for a slot that is under 24 hours away', async () => {
    const slot = await createAppointmentSlot({ startsAt: '2027-01-11T16:00:00+01:00' });
    const { member, appointment } = await bookAsNewMember(slot);

    expect(await chooseSlot(member, appointment, slot)).toEqual(appointment);
  });
});

describe('staff', () => {
  function publishSlots(staff, overrides = {}) {
    const hours = { startTime: '10:00', endTime: '11:30', durationMinutes: 60, intervalMinutes: 30 };
    return callApi(staff, 'POST', '/desk/slots', {
      kind: 'massage',
      providerId: staff.id,
      date: '2027-03-22',
      ...hours,
      weekCount: 2,
      ...overrides,
    });
  }

  async function setOutcome(appointment, outcome) {
    await callApi(await createStaff(), 'POST', `/desk/appointments/${appointment.id}/outcome`, outcome);
  }

  async function getOpenStatuses(member) {
    return (await callApi(member, 'GET', '/appointments')).appointments.map(({ status }) => status);
  }

  test('publish weekly slots that keep their local time across a daylight-saving change', async () => {
    await publishSlots(await createStaff());

    expect(await getOfferedTimes(await createMember())).toEqual([
      '2027-03-22T10:00',
      '2027-03-22T10:30',
      '2027-03-29T10:00',
      '2027-03-29T10:30',
    ]);
  });

  test('publish no duplicates by repeating the request', async () => {
    const staff = await createStaff();
    await publishSlots(staff);

    expect(await publishSlots(staff)).toEqual({ slotCount: 0 });
  });

  test('cannot publish hours too short for one appointment', async () => {
    await expect(publishSlots(await createStaff(), { endTime: '10:59' })).rejects.toMatchObject({
      status: 400,
      details: { field: 'endTime' },
    });
  });

  test("see a day's appointments apart from its free slots", async () => {
    const { member } = await bookAsNewMember(await createSlotAt('10:00'));
    const freeSlot = await createSlotAt('12:00');

    const day = await callApi(await createStaff(), 'GET', '/desk/slots?date=2027-01-14');

    expect(day).toMatchObject({
      slots: [{ id: freeSlot.id, isAvailable: true }],
      appointments: [{ member: { id: member.id } }],
    });
  });

  test('delete a free slot', async () => {
    const slot = await createSlotAt('10:00');

    await callApi(await createStaff(), 'DELETE', `/desk/slots/${slot.id}`);

    expect(await getOfferedTimes(await createMember())).toEqual([]);
  });

  test('cannot delete a booked slot', async () => {
    const slot = await createSlotAt('10:00');
    await bookAsNewMember(slot);

    await expect(callApi(await createStaff(), 'DELETE', `/desk/slots/${slot.id}`)).rejects.toMatchObject({
      code: 'slot_booked',
    });
  });

  test('mark an appointment done once it has started', async () => {
    const { member, appointment } = await bookAsNewMember(await createSlotAt('10:00'));
    setTime('2027-01-14T10:00:00+01:00');

    await setOutcome(appointment, { status: 'done' });

    expect((await callApi(member, 'GET', `/appointments/${appointment.id}`)).appointment.status).toBe('done');
  });

  test('cannot mark a future appointment done', async () => {
    const { appointment } = await bookAsNewMember(await createSlotAt('10:00'));

    await expect(setOutcome(appointment, { status: 'done' })).rejects.toMatchObject({
      code: 'appointment_not_started',
    });
  });

  test('give one replacement for a cancellation that is sent twice', async () => {
    const { member, appointment } = await bookAsNewMember(await createSlotAt('10:00'));

    await setOutcome(appointment, { status: 'cancelled', isReplaced: true });
    await setOutcome(appointment, { status: 'cancelled', isReplaced: true });

    expect(await getOpenStatuses(member)).toEqual(['unscheduled']);
  });

  test('cancel without a replacement', async () => {
    const { member, appointment } = await bookAsNewMember(await createSlotAt('10:00'));

    await setOutcome(appointment, { status: 'cancelled', isReplaced: false });

    expect(await getOpenStatuses(member)).toEqual([]);
  });
});
