import type { Ring } from '@lvm/core';
import { api } from './base';

export const liveApi = api.injectEndpoints({
  endpoints: build => ({
    rings: build.query<Ring[], void>({
      query: () => '/v1/rings',
      transformResponse: (answer: { rings: Ring[] }) => answer.rings,
      providesTags: ['Rings'],
    }),
    inviteToRoom: build.mutation<unknown, { roomId: string; userId: string }>({
      query: ({ roomId, userId }) => ({
        url: `/v1/rooms/${roomId}/invites`,
        method: 'POST',
        body: { userId },
      }),
    }),
  }),
});

export const { useRingsQuery, useInviteToRoomMutation } = liveApi;
