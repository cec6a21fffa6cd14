import { callApi } from '../../../factories/api.ts';
import { uploadImage } from '../../../factories/media.ts';
import {
  buyAppointment,
  buyPlans,
  chooseSlot,
  createAppointmentSlot,
  createProduct,
  toOrderLines,
} from '../../../factories/shop.ts';
import { createMember, createTrainer } from '../../../factories/users.ts';
import { MEMBER_ACCESS, OWN_ROW_ACCESS, STAFF_ACCESS } from '../expectedAccess.ts';
import { getUnusedStart } from './getUnusedStart.ts';

async function createOrder(member, options = {}) {
  return buyPlans(member, [await createProduct()], options);
}

export const shopExamples = {
  'GET /shop': { access: MEMBER_ACCESS },
  'POST /orders': {
    access: MEMBER_ACCESS,
    acceptedUnknownIds: ['body.id'],
    createRequest: async () => ({
      body: { id: crypto.randomUUID(), lines: toOrderLines([await createProduct()]), paymentMethodToken: 'approved' },
    }),
  },
  'GET /orders': { access: MEMBER_ACCESS },
  'GET /orders/:id': {
    access: OWN_ROW_ACCESS,
    createRequest: async ({ member }) => ({ params: { id: (await createOrder(member)).id } }),
  },
  'POST /orders/:id/cancellation': {
    access: OWN_ROW_ACCESS,
    async createRequest({ member }) {
      // A member has one pending order at most.
      const { pendingOrderId } = await callApi(member, 'GET', '/shop');
      return { params: { id: pendingOrderId ?? (await createOrder(member, { card: 'authentication' })).id } };
    },
  },
  'POST /orders/:id/withdrawal': {
    access: OWN_ROW_ACCESS,
    createRequest: async ({ member }) => ({
      params: { id: (await createOrder(member)).id },
      body: { reason: 'Wrong size' },
    }),
  },
  'GET /slots': { access: MEMBER_ACCESS, createRequest: () => ({ query: { kind: 'massage' } }) },
  'GET /appointments': { access: MEMBER_ACCESS },
  'GET /appointments/:id': {
    access: OWN_ROW_ACCESS,
    createRequest: async ({ member }) => ({ params: { id: (await buyAppointment(member)).id } }),
  },
  'PUT /appointments/:id/slot': {
    access: OWN_ROW_ACCESS,
    async createRequest({ member }) {
      const slot = await createAppointmentSlot({ startsAt: getUnusedStart() });
      return { params: { id: (await buyAppointment(member)).id }, body: { slotId: slot.id } };
    },
  },
  'GET /desk/slots': { access: STAFF_ACCESS, createRequest: () => ({ query: { date: '2027-01-12' } }) },
  'POST /desk/slots': {
    access: STAFF_ACCESS,
    createRequest: async () => ({
      body: {
        kind: 'massage',
        providerId: (await createTrainer()).id,
        date: '2027-01-12',
        startTime: '09:00',
        endTime: '14:00',
        durationMinutes: 60,
        intervalMinutes: 60,
        weekCount: 1,
      },
    }),
  },
  'DELETE /desk/slots/:id': {
    access: STAFF_ACCESS,
    acceptedUnknownIds: ['params.id'],
    createRequest: async () => ({ params: { id: (await createAppointmentSlot({ startsAt: getUnusedStart() })).id } }),
  },
  'POST /desk/appointments/:id/outcome': {
    access: STAFF_ACCESS,
    async createRequest({ member }) {
      const appointment = await buyAppointment(member);
      await chooseSlot(member, appointment, await createAppointmentSlot({ startsAt: getUnusedStart() }));
      return { params: { id: appointment.id }, body: { status: 'cancelled', isReplaced: true } };
    },
  },
  'GET /desk/orders': {
    access: STAFF_ACCESS,
    createRequest: () => ({ query: { filter: 'all', orderNumber: '1001' } }),
  },
  'GET /desk/orders/:id': {
    access: STAFF_ACCESS,
    createRequest: async ({ member }) => ({ params: { id: (await createOrder(member)).id } }),
  },
  'POST /desk/sales': {
    access: STAFF_ACCESS,
    acceptedUnknownIds: ['body.id'],
    createRequest: async () => ({
      body: {
        id: crypto.randomUUID(),
        userId: (await createMember()).id,
        paymentMethod: 'cash',
        lines: toOrderLines([await createProduct()]),
      },
    }),
  },
  'POST /desk/orders/:id/collection': {
    access: STAFF_ACCESS,
    async createRequest({ member }) {
      const order = await createOrder(member);
      return { params: { id: order.id }, body: { itemIds: [order.items[0].id] } };
    },
  },
  'POST /desk/orders/:id/refund': {
    access: STAFF_ACCESS,
    createRequest: async ({ member }) => ({
      params: { id: (await createOrder(member)).id },
      body: { amountCents: 500 },
    }),
  },
  'POST /desk/orders/:id/withdrawal-refusal': {
    access: STAFF_ACCESS,
    async createRequest({ member }) {
      const order = await createOrder(member);
      await callApi(member, 'POST', `/orders/${order.id}/withdrawal`, { reason: 'Wrong size' });
      return { params: { id: order.id }, body: { reply: 'The bottle was used' } };
    },
  },
  'GET /catalogue': { access: STAFF_ACCESS },
  'PUT /catalogue/:id': {
    access: STAFF_ACCESS,
    acceptedUnknownIds: ['params.id'],
    createRequest: async ({ caller }) => ({
      params: { id: (await createProduct()).id },
      body: {
        kind: 'product',
        name: 'Towel',
        description: 'Cotton',
        priceCents: 1200,
        vatBasisPoints: 2100,
        artworkName: 'shop-towel',
        imageId: await uploadImage(caller),
        stockCount: 8,
        previousStockCount: 5,
      },
    }),
  },
  'PUT /catalogue/:id/archival': {
    access: STAFF_ACCESS,
    createRequest: async () => ({ params: { id: (await createProduct()).id }, body: { isArchived: true } }),
  },
};
