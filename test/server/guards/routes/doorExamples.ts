import { createReader, issueDoorToken } from '../../../factories/door.ts';
import { createUniformAccess, MEMBER_ACCESS, OWNER_ACCESS } from '../expectedAccess.ts';

const READER_ACCESS = { ...createUniformAccess('unauthenticated'), reader: 'allowed' };

export const doorExamples = {
  'POST /door/tokens': { access: MEMBER_ACCESS },
  'POST /door/validations': {
    access: READER_ACCESS,
    createRequest: async ({ member }) => ({ body: { token: await issueDoorToken(member) } }),
  },
  'POST /door/heartbeats': { access: READER_ACCESS },
  'GET /readers': { access: OWNER_ACCESS },
  'POST /readers': {
    access: OWNER_ACCESS,
    acceptedUnknownIds: ['body.id'],
    createRequest: () => ({ body: { id: crypto.randomUUID(), name: 'Side door' } }),
  },
  'POST /readers/:id/revocation': {
    access: OWNER_ACCESS,
    createRequest: async () => ({ params: { id: (await createReader()).id } }),
  },
};
