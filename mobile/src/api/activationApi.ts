import {
  activationCodeSchema,
  invitationSummarySchema,
  type ActivationCode,
  type ActivationRequest,
  type InvitationSummary,
} from '@gym/contract/activation';
import { currentUserSchema, type CurrentUser } from '@gym/contract/users';
import { api } from './api';

const activationApi = api.injectEndpoints({
  endpoints: (build) => ({
    redeemActivationCode: build.mutation<CurrentUser, ActivationRequest>({
      query: (body) => ({ url: '/me/activation', method: 'POST', body }),
      responseSchema: currentUserSchema,
    }),
    issueOwnActivationCode: build.mutation<ActivationCode, void>({
      query: () => ({ url: '/me/activation-code', method: 'POST' }),
      responseSchema: activationCodeSchema,
    }),
    issueMemberActivationCode: build.mutation<ActivationCode, { memberId: string; isRelinkAccepted: boolean }>({
      query: ({ memberId, ...body }) => ({ url: `/members/${memberId}/activation-code`, method: 'POST', body }),
      responseSchema: activationCodeSchema,
    }),
    getInvitationSummary: build.query<InvitationSummary, void>({
      query: () => ({ url: '/invitations' }),
      responseSchema: invitationSummarySchema,
      providesTags: ['imports', 'members'],
    }),
    sendInvitations: build.mutation<InvitationSummary, void>({
      query: () => ({ url: '/invitations', method: 'POST' }),
      responseSchema: invitationSummarySchema,
      invalidatesTags: ['imports'],
    }),
  }),
});

export const {
  useRedeemActivationCodeMutation,
  useIssueOwnActivationCodeMutation,
  useIssueMemberActivationCodeMutation,
  useGetInvitationSummaryQuery,
  useSendInvitationsMutation,
} = activationApi;
