import { randomUUID } from 'node:crypto';
import { giveClip } from '../../../testing/clips';
import { knockDraft, sendKnock } from '../../../testing/knocks';
import { meet } from '../../../testing/lounge';
import { report, suspend } from '../../../testing/safety';
import { makeSpark } from '../../../testing/sparks';

/** An owner, and an insider who shares one of everything with them. */
export async function buildScene(server, moderator) {
  const [owner, insider, friend] = await server.members(3);
  const clipId = await giveClip(server, owner);
  const ownClipId = await giveClip(server, insider);
  await meet(insider, owner);
  const { code } = await owner.post('/v1/share-link');
  const sparkId = await makeSpark(server, owner, insider);
  const team = await owner.post('/v1/teams', { partnerId: insider.id });
  const knock = await sendKnock(server, owner, sparkId);
  const accepted = await sendKnock(server, insider, sparkId);
  const room = await owner.post(`/v1/knocks/${accepted.id}/accept`);
  const message = await makeSpark(server, insider, friend);
  return {
    server,
    moderator,
    owner,
    insider,
    friend,
    code,
    sparkId,
    clipId,
    ownClipId,
    message,
    ownerId: owner.id,
    teamId: team.id,
    knockId: knock.id,
    knockClipId: knock.clipId,
    acceptedId: accepted.id,
    roomId: room.id,
  };
}

/** Adds an open report and a suspension, which concern no one in the scene. */
export async function addModeration(scene) {
  const { server, moderator, friend } = scene;
  const culprit = await server.signUp();
  const message = await makeSpark(server, friend, culprit);
  const { id: itemId } = await report(friend, culprit, { message });
  await suspend(server, moderator, culprit);
  return Object.assign(scene, { itemId, suspendedId: culprit.id });
}

const ANYONE = { open: 'public', stranger: 'OK' };
/** About the caller alone. */
const OWN = { stranger: 'OK' };
const MODERATORS = { stranger: 'NOT_FOUND' };
/** About something of the scene's; `id` names what fills the path. */
const shared = (id?, more = {}) => ({ id, stranger: 'NOT_FOUND', ...more });
/** Asked with an address that is rightly signed for the caller. */
const MEDIA = shared('knockClipId', { open: 'public', signed: true });
const KNOCK_ENDED = { blocked: 'KNOCK_CLOSED' };
const inRoom = (fields = {}) =>
  shared(undefined, {
    seated: true,
    input: ({ roomId }) => ({ roomId, ...fields }),
  });

/**
 * Every route and socket command, with what a stranger is answered. A member
 * whom the owner has blocked gets the same, unless `blocked` says otherwise.
 * Suspended members, deleted accounts and callers with no session are refused
 * all that is not `open`.
 */
export const ACCESS: Record<string, any> = {
  'GET /health': ANYONE,
  'POST /v1/auth/code': {
    ...ANYONE,
    input: () => ({ contact: `${randomUUID()}@example.com` }),
  },
  'POST /v1/auth/verify': {
    open: 'public',
    stranger: 'BAD_CODE',
    input: ({ owner }) => ({
      contact: owner.contact,
      code: '000000',
      timezone: 'UTC',
    }),
  },
  // These two exist in local mode alone, for callers on the same machine.
  'POST /local/clock': {
    ...ANYONE,
    input: ({ server }) => ({ now: server.platform.clock.now().toISOString() }),
  },
  'POST /local/moderators': {
    ...ANYONE,
    input: ({ moderator }) => ({ userId: moderator.id }),
  },

  'GET /v1/me': { ...OWN, open: 'session' },
  'POST /v1/auth/sign-out': { ...OWN, open: 'session' },
  'PATCH /v1/me': { ...OWN, input: () => ({ interest: 'Chess' }) },
  'POST /v1/push-token': { ...OWN, input: () => ({ token: randomUUID() }) },
  'GET /v1/subscription': OWN,
  'POST /v1/subscription': {
    ...OWN,
    input: () => ({ receipt: `local:weekly:${randomUUID()}` }),
  },

  'POST /v1/clips': {
    stranger: 'CLIP_INVALID',
    query: () => '?kind=lounge',
    input: () => Buffer.from('no video'),
  },
  'GET /v1/clips/:id': shared('clipId', {
    prepare: scene => (scene.clipId = scene.ownClipId),
  }),
  'GET /media/:id/video.mp4': MEDIA,
  'HEAD /media/:id/video.mp4': MEDIA,
  'GET /media/:id/poster.jpg': MEDIA,
  'HEAD /media/:id/poster.jpg': MEDIA,
  'POST /v1/likes': shared(undefined, {
    input: ({ clipId }) => ({ id: randomUUID(), clipId }),
  }),
  // A stranger is meant to meet the owner here.
  'GET /v1/lounge': {
    ...OWN,
    query: ({ code }) => `?share=${code}`,
    namesOwnerTo: 'stranger',
  },
  'POST /v1/lounge/views': {
    ...OWN,
    input: ({ clipId }) => ({ views: [{ id: randomUUID(), clipId }] }),
  },
  'GET /v1/share-link': OWN,
  'POST /v1/share-link': OWN,
  'DELETE /v1/share-link': OWN,

  'GET /v1/sparks': OWN,
  'GET /v1/sparks/:id': shared('sparkId'),
  'GET /v1/sparks/:id/messages': shared('sparkId'),
  'POST /v1/sparks/:id/read': shared('sparkId'),
  'DELETE /v1/sparks/:id': shared('sparkId'),
  'message:send': shared(undefined, {
    input: ({ sparkId }) => ({ id: randomUUID(), sparkId, body: 'Hello' }),
  }),

  'GET /v1/knocks': OWN,
  'GET /v1/sparks/:id/knocks': shared('sparkId'),
  'POST /v1/sparks/:id/knocks': shared('sparkId', {
    prepare: scene => (scene.sparkId = scene.message),
    input: ({ server }, member) => knockDraft(server, member),
  }),
  'GET /v1/knocks/:id': shared('knockId'),
  'POST /v1/knocks/:id/accept': shared('knockId', KNOCK_ENDED),
  'POST /v1/knocks/:id/decline': shared('knockId', KNOCK_ENDED),
  'POST /v1/knocks/:id/join': shared('acceptedId', KNOCK_ENDED),

  'GET /v1/teams': OWN,
  'POST /v1/teams': shared(undefined, {
    input: ({ owner }) => ({ partnerId: owner.id }),
  }),
  'POST /v1/teams/:id/accept': shared('teamId', { blocked: 'NO_TEAM' }),
  'DELETE /v1/teams/:id': shared('teamId'),
  'GET /v1/teams/:id/activity': shared('teamId', {
    blocked: 'NO_TEAM',
    prepare: ({ insider, teamId }) =>
      insider.post(`/v1/teams/${teamId}/accept`),
  }),

  'GET /v1/party': OWN,
  'GET /v1/rings': OWN,
  'POST /v1/rooms/:id/join': shared('roomId'),
  'POST /v1/rooms/:id/invites': shared('roomId', {
    prepare: async ({ insider, roomId }) =>
      (await insider.connect()).send('room:join', { roomId }),
    input: ({ friend }) => ({ userId: friend.id }),
  }),
  'room:join': inRoom(),
  'room:leave': { ...inRoom(), stranger: 'OK' },
  'room:devices': inRoom({ microphone: true, camera: true }),
  'live:connect': inRoom({ linkId: randomUUID() }),
  'live:answer': {
    ...inRoom({ linkId: randomUUID(), sdp: 'v=0' }),
    insider: 'INVALID_INPUT',
  },

  'GET /v1/moderation/queue': MODERATORS,
  'GET /v1/moderation/log': MODERATORS,
  'GET /v1/moderation/suspensions': MODERATORS,
  'POST /v1/moderation/items/:id': shared('itemId', {
    input: () => ({ action: 'dismiss' }),
  }),
  'DELETE /v1/moderation/suspensions/:userId': shared('suspendedId'),

  // From here on the rows change the scenes. Being blocked stops no report.
  'GET /v1/encounters': { ...OWN, namesOwnerTo: 'blocked' },
  'GET /v1/blocks': OWN,
  'DELETE /v1/blocks/:userId': { ...OWN, id: 'ownerId' },
  'POST /v1/reports': shared(undefined, {
    blocked: 'OK',
    input: ({ owner, sparkId }) => ({
      id: randomUUID(),
      targetUserId: owner.id,
      contextType: 'message',
      contextId: sparkId,
      reason: 'spam',
    }),
  }),
  'POST /v1/blocks': { ...OWN, input: ({ owner }) => ({ userId: owner.id }) },
  'DELETE /v1/me': OWN,
};
