import { callApi } from '../../../factories/api.ts';
import { createClassType, createRoom } from '../../../factories/bookings.ts';
import { uploadMemberFile } from '../../../factories/imports.ts';
import { uploadImage } from '../../../factories/media.ts';
import { createMember } from '../../../factories/users.ts';
import { OWNER_ACCESS } from '../expectedAccess.ts';

const MEMBER_FILE = 'First name,Last name,Date of birth\nRosa,Ferrer,05/06/1990';

function createUnusedName() {
  return crypto.randomUUID();
}

async function createImportParams(owner) {
  return { id: (await uploadMemberFile(owner, MEMBER_FILE)).split('/').at(-1) };
}

async function createImportRequest({ owner }) {
  return {
    params: await createImportParams(owner),
    body: { mapping: { firstName: 0, lastName: 1, birthDate: 2 }, dateOrders: { birthDate: 'dayFirst' } },
  };
}

export const ownerExamples = {
  'GET /setup': { access: OWNER_ACCESS },
  'GET /settings': { access: OWNER_ACCESS },
  'PATCH /settings': {
    access: OWNER_ACCESS,
    createRequest: async ({ owner }) => ({ body: await callApi(owner, 'GET', '/settings') }),
  },
  'PUT /settings/terms': {
    access: OWNER_ACCESS,
    createRequest: () => ({ body: { termsText: 'Be kind.', privacyText: 'We keep little.' } }),
  },
  'GET /facilities': { access: OWNER_ACCESS },
  'PUT /rooms/:id': {
    access: OWNER_ACCESS,
    acceptedUnknownIds: ['params.id'],
    createRequest: async () => ({
      params: { id: (await createRoom()).id },
      body: { name: createUnusedName(), defaultCapacity: 12, isArchived: false },
    }),
  },
  'PUT /class-types/:id': {
    access: OWNER_ACCESS,
    acceptedUnknownIds: ['params.id'],
    createRequest: async ({ owner }) => ({
      params: { id: (await createClassType()).id },
      body: {
        name: createUnusedName(),
        description: 'Mat work',
        artworkName: 'class-pilates',
        imageId: await uploadImage(owner),
        isArchived: false,
      },
    }),
  },
  'GET /team': { access: OWNER_ACCESS },
  'PUT /team/:id': {
    access: OWNER_ACCESS,
    createRequest: ({ member }) => ({ params: { id: member.id }, body: { role: 'owner' } }),
  },
  'POST /imports/:id': {
    access: OWNER_ACCESS,
    acceptedUnknownIds: ['params.id'],
    createRequest: () => ({ params: { id: crypto.randomUUID() }, file: MEMBER_FILE }),
  },
  'GET /imports/:id': {
    access: OWNER_ACCESS,
    createRequest: async ({ owner }) => ({ params: await createImportParams(owner) }),
  },
  'POST /imports/:id/preview': { access: OWNER_ACCESS, createRequest: createImportRequest },
  'POST /imports/:id/start': { access: OWNER_ACCESS, createRequest: createImportRequest },
  'GET /invitations': { access: OWNER_ACCESS },
  'POST /invitations': { access: OWNER_ACCESS },
  'GET /reports/exports/:name': {
    access: OWNER_ACCESS,
    createRequest: () => ({ params: { name: 'payments' }, query: { startsOn: '2027-01-01', endsOn: '2027-01-31' } }),
  },
  'GET /audit-entries': { access: OWNER_ACCESS },
  'GET /users/:id/export': { access: OWNER_ACCESS, createRequest: ({ member }) => ({ params: { id: member.id } }) },
  'POST /users/:id/deletion': {
    access: OWNER_ACCESS,
    createRequest: async () => ({ params: { id: (await createMember()).id }, body: { isPostTextErased: true } }),
  },
};
