import { createSession } from '../../../factories/bookings.ts';
import {
  blockMember,
  createComment,
  createPost,
  followMember,
  getModerationCases,
  likePost,
  reportPost,
  requestFollow,
} from '../../../factories/community.ts';
import { createJpeg, uploadImage } from '../../../factories/media.ts';
import { createMember, updateUser } from '../../../factories/users.ts';
import { clock } from '../../../testServer.ts';
import { createOwnRowAccess, MEMBER_ACCESS, OWN_ROW_ACCESS, STAFF_ACCESS } from '../expectedAccess.ts';

/** The request undoes something of `member`, which no other user has. */
const OWN_RELATION_ACCESS = createOwnRowAccess('ignored');

/** A private profile that only `follower` follows. */
async function createPrivateAuthor(follower) {
  const author = await createMember({ isProfilePublic: false });
  await followMember(follower, author);
  return author;
}

async function createPrivatePost(follower) {
  return createPost(await createPrivateAuthor(follower));
}

async function createPrivatePostRequest({ member }) {
  return { params: { id: (await createPrivatePost(member)).id } };
}

async function createPrivateProfileRequest({ member }) {
  return { params: { id: (await createPrivateAuthor(member)).id } };
}

async function createPublicProfileRequest() {
  return { params: { id: (await createMember({ membership: {} })).id } };
}

/** Names a user who waits for the approval of `member`. */
async function createFollowerRequest({ member }) {
  const follower = await createMember({ membership: {} });
  await updateUser(member, { isProfilePublic: false });
  await requestFollow(follower, member);
  return { params: { id: follower.id } };
}

async function createNewsRequest({ staff }) {
  return { params: { id: (await createPost(staff, { isNews: true })).id } };
}

export const communityExamples = {
  'POST /images/:id': {
    access: MEMBER_ACCESS,
    acceptedUnknownIds: ['params.id'],
    createRequest: async () => ({ params: { id: crypto.randomUUID() }, file: await createJpeg() }),
  },
  'GET /images/:id/:size': {
    access: OWN_ROW_ACCESS,
    async createRequest({ member }) {
      const author = await createPrivateAuthor(member);
      const imageId = await uploadImage(author);
      await createPost(author, { imageIds: [imageId] });
      return { params: { id: imageId, size: 'small' } };
    },
  },
  'GET /posts/feed': { access: MEMBER_ACCESS },
  'GET /posts/discover': { access: MEMBER_ACCESS },
  'GET /posts/pinned': { access: MEMBER_ACCESS },
  'GET /posts/latest': { access: MEMBER_ACCESS },
  'POST /posts': {
    access: MEMBER_ACCESS,
    acceptedUnknownIds: ['body.id'],
    createRequest: async ({ caller }) => ({
      body: {
        id: crypto.randomUUID(),
        text: 'Great class',
        imageIds: [await uploadImage(caller)],
        achievementKind: 'pr',
        isNews: false,
      },
    }),
  },
  'GET /posts/:id': { access: OWN_ROW_ACCESS, createRequest: createPrivatePostRequest },
  'DELETE /posts/:id': {
    access: OWN_ROW_ACCESS,
    createRequest: async ({ member }) => ({ params: { id: (await createPost(member)).id } }),
  },
  'PUT /posts/:id/pin': { access: STAFF_ACCESS, createRequest: createNewsRequest },
  'DELETE /posts/:id/pin': { access: STAFF_ACCESS, createRequest: createNewsRequest },
  'PUT /posts/:id/like': { access: OWN_ROW_ACCESS, createRequest: createPrivatePostRequest },
  'DELETE /posts/:id/like': {
    access: OWN_RELATION_ACCESS,
    acceptedUnknownIds: ['params.id'],
    async createRequest({ member }) {
      const post = await createPost(member);
      await likePost(member, post);
      return { params: { id: post.id } };
    },
  },
  'GET /posts/:id/comments': { access: OWN_ROW_ACCESS, createRequest: createPrivatePostRequest },
  'POST /posts/:id/comments': {
    access: OWN_ROW_ACCESS,
    acceptedUnknownIds: ['body.id'],
    createRequest: async ({ member }) => ({
      params: { id: (await createPrivatePost(member)).id },
      body: { id: crypto.randomUUID(), text: 'Well done' },
    }),
  },
  'DELETE /comments/:id': {
    access: OWN_ROW_ACCESS,
    createRequest: async ({ member }) => ({
      params: { id: (await createComment(member, await createPost(member))).id },
    }),
  },
  'POST /posts/:id/reports': {
    access: OWN_ROW_ACCESS,
    createRequest: async ({ member }) => ({
      params: { id: (await createPrivatePost(member)).id },
      body: { reason: 'spam' },
    }),
  },
  'POST /comments/:id/reports': {
    access: OWN_ROW_ACCESS,
    async createRequest({ member }) {
      const author = await createPrivateAuthor(member);
      const comment = await createComment(author, await createPost(author));
      return { params: { id: comment.id }, body: { reason: 'spam' } };
    },
  },
  'POST /profiles/:id/reports': {
    access: MEMBER_ACCESS,
    createRequest: async () => ({ ...(await createPublicProfileRequest()), body: { reason: 'spam' } }),
  },
  'GET /profiles': { access: MEMBER_ACCESS, createRequest: () => ({ query: { name: 'Marta' } }) },
  'GET /profiles/suggested': { access: MEMBER_ACCESS },
  'GET /profiles/:id': { access: MEMBER_ACCESS, createRequest: createPublicProfileRequest },
  'GET /profiles/:id/posts': {
    access: createOwnRowAccess('empty'),
    acceptedUnknownIds: ['params.id'],
    async createRequest({ member }) {
      return { params: { id: (await createPrivatePost(member)).author.id } };
    },
  },
  'GET /profiles/:id/followers': { access: OWN_ROW_ACCESS, createRequest: createPrivateProfileRequest },
  'GET /profiles/:id/following': { access: OWN_ROW_ACCESS, createRequest: createPrivateProfileRequest },
  'GET /sessions/:id/mutual-follows': {
    access: MEMBER_ACCESS,
    acceptedUnknownIds: ['params.id'],
    createRequest: async () => ({ params: { id: (await createSession()).id } }),
  },
  'PUT /me/following/:id': { access: MEMBER_ACCESS, createRequest: createPublicProfileRequest },
  'DELETE /me/following/:id': {
    access: OWN_RELATION_ACCESS,
    acceptedUnknownIds: ['params.id'],
    createRequest: createPrivateProfileRequest,
  },
  'GET /me/follow-requests': { access: MEMBER_ACCESS },
  'PUT /me/followers/:id': { access: OWN_ROW_ACCESS, createRequest: createFollowerRequest },
  'DELETE /me/followers/:id': {
    access: OWN_RELATION_ACCESS,
    acceptedUnknownIds: ['params.id'],
    createRequest: createFollowerRequest,
  },
  'GET /me/blocks': { access: MEMBER_ACCESS },
  'PUT /me/blocks/:id': { access: MEMBER_ACCESS, createRequest: createPublicProfileRequest },
  'DELETE /me/blocks/:id': {
    access: OWN_RELATION_ACCESS,
    acceptedUnknownIds: ['params.id'],
    async createRequest({ member }) {
      const blockedMember = await createMember();
      await blockMember(member, blockedMember);
      return { params: { id: blockedMember.id } };
    },
  },
  'PUT /me/privacy': { access: MEMBER_ACCESS, createRequest: () => ({ body: { isProfilePublic: false } }) },
  'GET /me/attendance': { access: MEMBER_ACCESS },
  'GET /me/achievement-offer': { access: MEMBER_ACCESS },
  'DELETE /me/achievement-offer/:kind': {
    access: MEMBER_ACCESS,
    createRequest: () => ({ params: { kind: 'streak' } }),
  },
  'GET /moderation/cases': { access: STAFF_ACCESS, createRequest: () => ({ query: { status: 'open' } }) },
  'PUT /moderation/cases/:id/decision': {
    access: STAFF_ACCESS,
    async createRequest({ member, anotherMember, staff }) {
      await reportPost(anotherMember, await createPost(member));
      return { params: { id: (await getModerationCases(staff))[0].id }, body: { decision: 'hide' } };
    },
  },
  'GET /moderation/suspensions': { access: STAFF_ACCESS },
  'PUT /moderation/suspensions/:id': { access: STAFF_ACCESS, createRequest: createPublicProfileRequest },
  'DELETE /moderation/suspensions/:id': {
    access: STAFF_ACCESS,
    createRequest: async () => ({ params: { id: (await createMember({ postingSuspendedAt: clock.now() })).id } }),
  },
};
