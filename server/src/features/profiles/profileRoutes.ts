import { achievementOfferSchema, attendanceFiguresSchema, milestoneParamsSchema } from '@gym/contract/achievements';
import { idParamsSchema, pageQuerySchema } from '@gym/contract/common';
import {
  memberSearchQuerySchema,
  membersPageSchema,
  membersSchema,
  privacyRequestSchema,
  profileSchema,
} from '@gym/contract/profiles';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getGymContext } from '../gym/gymQueries.ts';
import { blockMember, unblockMember } from './blocks.ts';
import { assertCommunityAccess } from './communityAccess.ts';
import { approveFollowRequest, deleteFollow, followMember } from './follows.ts';
import { getAttendanceFigures } from './getAttendanceFigures.ts';
import { getFollowRequestsPage, getFollowsPage } from './getFollowsPage.ts';
import { getProfile } from './getProfile.ts';
import { getMembersPage, getMutualFollowsInSession, getSuggestedMembers, searchMembers } from './memberQueries.ts';
import { dismissAchievementOffer, getAchievementOffer } from './milestones.ts';
import { setProfilePrivacy } from './setProfilePrivacy.ts';
import { hasBlocked, USER_ID } from './visibility.ts';

const idRoute = { schema: { params: idParamsSchema } };
const pageSchema = { querystring: pageQuerySchema, response: { 200: membersPageSchema } };

export function registerProfileRoutes(server: Server, dependencies: Dependencies): void {
  const { database, clock } = dependencies;

  server.get(
    '/profiles',
    { schema: { querystring: memberSearchQuerySchema, response: { 200: membersSchema } } },
    async ({ actor, query }) => {
      await assertCommunityAccess(database, actor);
      return { members: await searchMembers(database, actor, query.name) };
    },
  );

  server.get('/profiles/suggested', { schema: { response: { 200: membersSchema } } }, async ({ actor }) => {
    await assertCommunityAccess(database, actor);
    return { members: await getSuggestedMembers(database, actor) };
  });

  server.get(
    '/profiles/:id',
    { schema: { params: idParamsSchema, response: { 200: profileSchema } } },
    ({ actor, params }) => getProfile(database, actor, params.id),
  );

  server.get(
    '/profiles/:id/followers',
    { schema: { params: idParamsSchema, ...pageSchema } },
    ({ actor, params, query }) =>
      getFollowsPage(database, actor, { userId: params.id, direction: 'followers', ...query }),
  );

  server.get(
    '/profiles/:id/following',
    { schema: { params: idParamsSchema, ...pageSchema } },
    ({ actor, params, query }) =>
      getFollowsPage(database, actor, { userId: params.id, direction: 'following', ...query }),
  );

  server.get(
    '/sessions/:id/mutual-follows',
    { schema: { params: idParamsSchema, response: { 200: membersSchema } } },
    async ({ actor, params }) => ({
      members: await getMutualFollowsInSession(database, actor, params.id),
    }),
  );

  server.put('/me/following/:id', idRoute, ({ actor, params }) => followMember(dependencies, actor, params.id));

  server.delete('/me/following/:id', idRoute, ({ actor, params }) =>
    deleteFollow(database, { followerId: actor.id, followeeId: params.id }),
  );

  server.get('/me/follow-requests', { schema: pageSchema }, ({ actor, query }) =>
    getFollowRequestsPage(database, actor, query.cursor),
  );

  server.put('/me/followers/:id', idRoute, ({ actor, params }) =>
    approveFollowRequest(database, { followerId: params.id, followeeId: actor.id }),
  );

  server.delete('/me/followers/:id', idRoute, ({ actor, params }) =>
    deleteFollow(database, { followerId: params.id, followeeId: actor.id }),
  );

  server.get('/me/blocks', { schema: pageSchema }, ({ actor, query }) =>
    getMembersPage(database, actor, hasBlocked(actor.id, USER_ID), query.cursor),
  );

  server.put('/me/blocks/:id', idRoute, ({ actor, params }) =>
    blockMember(dependencies, { blockerId: actor.id, blockedId: params.id }),
  );

  server.delete('/me/blocks/:id', idRoute, ({ actor, params }) =>
    unblockMember(database, { blockerId: actor.id, blockedId: params.id }),
  );

  server.put('/me/privacy', { schema: { body: privacyRequestSchema } }, ({ actor, body }) =>
    setProfilePrivacy(database, actor.id, body.isProfilePublic),
  );

  server.get('/me/attendance', { schema: { response: { 200: attendanceFiguresSchema } } }, async ({ actor }) =>
    getAttendanceFigures(database, await getGymContext(database, clock), actor.id),
  );

  server.get('/me/achievement-offer', { schema: { response: { 200: achievementOfferSchema } } }, async ({ actor }) =>
    getAchievementOffer(database, await getGymContext(database, clock), actor.id),
  );

  server.delete(
    '/me/achievement-offer/:kind',
    { schema: { params: milestoneParamsSchema } },
    async ({ actor, params }) => {
      await dismissAchievementOffer(database, await getGymContext(database, clock), actor.id, params.kind);
    },
  );
}
