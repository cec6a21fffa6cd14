import { createUnlinkedMember, issueMemberCode } from '../../../factories/activation.ts';
import { getNotifications } from '../../../factories/gym.ts';
import { uploadImage } from '../../../factories/media.ts';
import { createNotification } from '../../../factories/push.ts';
import { createOwner } from '../../../factories/users.ts';
import { createOwnRowAccess, MEMBER_ACCESS, OWN_ROW_ACCESS, SIGNED_IN_ACCESS } from '../expectedAccess.ts';

const personalData = { firstName: 'Nora', lastName: 'Blanco', phone: '+34 612 345 678', birthDate: '1990-05-17' };

export const accountExamples = {
  'GET /me': { access: SIGNED_IN_ACCESS },
  'POST /me/onboarding': {
    access: SIGNED_IN_ACCESS,
    callerName: 'notOnboarded',
    createRequest: () => ({ body: { ...personalData, isProfilePublic: true, acceptedTermsVersion: 1 } }),
  },
  'PUT /me/profile': {
    access: MEMBER_ACCESS,
    createRequest: () => ({ body: { ...personalData, email: 'nora@example.com' } }),
  },
  'PUT /me/avatar': {
    access: createOwnRowAccess('image_unavailable'),
    createRequest: async ({ member }) => ({ body: { imageId: await uploadImage(member) } }),
  },
  'GET /me/pickup-count': { access: MEMBER_ACCESS },
  'GET /me/export': { access: SIGNED_IN_ACCESS },
  'POST /me/deletion': {
    access: SIGNED_IN_ACCESS,
    async createRequest() {
      // The last owner cannot be deleted.
      await createOwner();
      return { body: { isPostTextErased: true } };
    },
  },
  'POST /me/activation-code': { access: MEMBER_ACCESS },
  'POST /me/activation': {
    access: { ...SIGNED_IN_ACCESS, suspended: 'account_suspended' },
    createRequest: async () => ({
      body: { code: await issueMemberCode(await createOwner(), await createUnlinkedMember()) },
    }),
  },
  'GET /notifications': { access: MEMBER_ACCESS },
  'GET /notifications/unread-count': { access: MEMBER_ACCESS },
  'POST /notifications/read': {
    access: OWN_ROW_ACCESS,
    async createRequest({ member }) {
      await createNotification(member);
      return { body: { id: (await getNotifications(member)).at(-1).id, includesOlder: true } };
    },
  },
  'GET /me/notification-preferences': { access: MEMBER_ACCESS },
  'PATCH /me/notification-preferences': {
    access: MEMBER_ACCESS,
    createRequest: () => ({
      body: {
        areRemindersEnabled: true,
        areNewClassesEnabled: true,
        arePromotionsEnabled: true,
        areScheduleChangesEnabled: true,
        areMessagesEnabled: true,
        reminderLeadMinutes: 30,
      },
    }),
  },
  'PUT /me/device': {
    access: MEMBER_ACCESS,
    createRequest: () => ({ body: { token: 'ExponentPushToken[example]', platform: 'ios' } }),
  },
};
