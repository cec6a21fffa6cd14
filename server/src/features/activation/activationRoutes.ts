import {
  activationCodeSchema,
  activationRequestSchema,
  invitationSummarySchema,
  memberCodeRequestSchema,
} from '@gym/contract/activation';
import { idParamsSchema } from '@gym/contract/common';
import { currentUserSchema } from '@gym/contract/users';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getInvitationSummary, inviteMembers } from './invitations.ts';
import { issueMemberCode, issueOwnCode } from './issueActivationCode.ts';
import { redeemActivationCode } from './redeemActivationCode.ts';

export function registerActivationRoutes(server: Server, dependencies: Dependencies): void {
  server.post(
    '/me/activation',
    { config: { access: 'signedIn' }, schema: { body: activationRequestSchema, response: { 200: currentUserSchema } } },
    (request) => redeemActivationCode(dependencies, request.actor, request.body.code),
  );

  server.post('/me/activation-code', { schema: { response: { 200: activationCodeSchema } } }, (request) =>
    issueOwnCode(dependencies, request.actor.id),
  );

  server.post(
    '/members/:id/activation-code',
    {
      config: { access: 'staff' },
      schema: { params: idParamsSchema, body: memberCodeRequestSchema, response: { 200: activationCodeSchema } },
    },
    (request) => issueMemberCode(dependencies, request.actor, { userId: request.params.id, ...request.body }),
  );

  server.get(
    '/invitations',
    { config: { access: 'owner' }, schema: { response: { 200: invitationSummarySchema } } },
    () => getInvitationSummary(dependencies),
  );

  server.post(
    '/invitations',
    { config: { access: 'owner' }, schema: { response: { 200: invitationSummarySchema } } },
    async (request) => {
      await inviteMembers(dependencies, request.actor.id);
      return getInvitationSummary(dependencies);
    },
  );
}
