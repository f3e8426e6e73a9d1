import type { Party, Room } from '@lvm/core';
import { api } from './base';

const partyApi = api.injectEndpoints({
  endpoints: build => ({
    party: build.query<Party, void>({
      query: () => '/v1/party',
      providesTags: ['Party'],
    }),
    takeSeats: build.mutation<Room, { roomId: string; teamId?: string }>({
      query: ({ roomId, teamId }) => ({
        url: `/v1/rooms/${roomId}/join`,
        method: 'POST',
        body: { teamId },
      }),
      invalidatesTags: ['Party'],
    }),
  }),
});

export const { usePartyQuery, useTakeSeatsMutation } = partyApi;
