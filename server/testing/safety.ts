import { randomUUID } from 'node:crypto';

export async function newModerator(server, name = 'Sample Moderator') {
  const moderator = await server.signUp({ name });
  await server.anyone.post('/local/moderators', { userId: moderator.id });
  return moderator;
}

/** `context` is one of `{ clip }`, `{ message }` or `{ room }`, with its id. */
export function report(reporter, target, context, fields = {}) {
  const [[contextType, contextId]] = Object.entries(context);
  return reporter.post('/v1/reports', {
    id: randomUUID(),
    targetUserId: target.id,
    contextType,
    contextId,
    reason: 'harassment',
    ...fields,
  });
}

export async function queueOf(moderator) {
  return (await moderator.get('/v1/moderation/queue?limit=100')).items;
}

export async function itemOf(moderator, id) {
  return (await queueOf(moderator)).find(item => item.id === id);
}

export function decide(moderator, id, action, days?) {
  return moderator.post(`/v1/moderation/items/${id}`, { action, days });
}
