import { randomUUID } from 'node:crypto';
import { giveClip } from './clips';
import { makeSpark } from './sparks';

/** Two new members who are Sparks. `options` are the sender's. */
export async function sparkPair(server, options = {}) {
  const [sender, recipient] = await Promise.all([
    server.signUp({ name: 'Sample Ana', ...options }),
    server.signUp({ name: 'Sample Ben' }),
  ]);
  const sparkId = await makeSpark(server, sender, recipient);
  return { sender, recipient, sparkId };
}

/** The body of a send, with a new live clip unless one is given. */
export async function knockDraft(server, sender, fields = {}) {
  const clipId =
    fields.clipId ??
    (await giveClip(server, sender, { kind: 'knock', durationSec: 3 }));
  return { id: randomUUID(), clipId, ...fields };
}

/** Sends a Knock through the API, and answers with it. */
export async function sendKnock(server, sender, sparkId, fields = {}) {
  const draft = await knockDraft(server, sender, fields);
  return sender.post(`/v1/sparks/${sparkId}/knocks`, draft);
}

export async function knocksLeft(member, sparkId) {
  const { sparks } = await member.get('/v1/sparks');
  return sparks.find(spark => spark.id === sparkId).knocksLeft;
}
