import type { Team, TeamDeed } from '@lvm/core';
import { api } from './base';

const teamsApi = api.injectEndpoints({
  endpoints: build => ({
    teams: build.query<{ teams: Team[] }, void>({
      query: () => '/v1/teams',
      providesTags: ['Teams'],
    }),
    teamActivity: build.query<{ deeds: TeamDeed[] }, string>({
      query: id => `/v1/teams/${id}/activity`,
      providesTags: ['Teams', { type: 'Teams', id: 'activity' }],
    }),
    inviteToTeam: build.mutation<Team, string>({
      query: partnerId => ({
        url: '/v1/teams',
        method: 'POST',
        body: { partnerId },
      }),
      invalidatesTags: ['Teams', 'Me'],
    }),
    acceptTeam: build.mutation<Team, string>({
      query: id => ({ url: `/v1/teams/${id}/accept`, method: 'POST' }),
      invalidatesTags: ['Teams', 'Me'],
    }),
    endTeam: build.mutation<Team, string>({
      query: id => ({ url: `/v1/teams/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Teams', 'Me'],
    }),
  }),
});

export const {
  useTeamsQuery,
  useTeamActivityQuery,
  useInviteToTeamMutation,
  useAcceptTeamMutation,
  useEndTeamMutation,
} = teamsApi;
