import { randomUUID } from 'node:crypto';
import { or } from 'drizzle-orm';
import { giveLike } from '../likes';
import type { Hooks, Tx } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { transact } from '../platform/transact';
import { solo } from '../profiles/duo';
import { sparks } from '../schema';
import { sendMessage, sparkOf } from '../sparks';
import { acceptInvitation, involvedIn } from '../teams';

const GREETING =
  "Hello! I'm a sample member, so I can't chat. You can invite me to Team Up, or send me a Knock Knock: I'll accept, to show you Spark Time, but I have no camera and won't come in. To meet a face there, sign up in a private window too.";

/** A sample can be refused like anyone. */
export function ignoreRefusal(error: unknown): void {
  if (!(error instanceof Refusal)) throw error;
}

/** A sample answers in a turn of its own. */
function afterwards(
  { platform, afterCommit }: Tx,
  involved: string[],
  work: (tx: Tx) => Promise<unknown>
): void {
  afterCommit(() => transact(platform, involved, work).catch(ignoreRefusal));
}

/** One sample in three Likes back, and all do for a member with no Spark yet. */
async function likesBack(
  tx: Tx,
  sampleId: string,
  admirerIds: string[]
): Promise<boolean> {
  if (parseInt(sampleId.slice(0, 8), 16) % 3 === 0) return true;
  return (await tx.db.$count(sparks, or(...admirerIds.map(sparkOf)))) === 0;
}

async function likeBack(
  tx: Tx,
  sampleId: string,
  admirerIds: string[]
): Promise<void> {
  if (!(await likesBack(tx, sampleId, admirerIds))) return;
  const made = await giveLike(tx, solo(sampleId), admirerIds);
  for (const { id: sparkId } of made.sparks) {
    const draft = { id: randomUUID(), sparkId, body: GREETING };
    await sendMessage(tx, tx.member(sampleId), draft);
  }
}

export const sampleAnswers: Hooks = {
  async liked(tx, given) {
    for (const toId of new Set(given.map(like => like.toId))) {
      if (!tx.member(toId).sample) continue;
      const fromIds = given
        .filter(like => like.toId === toId)
        .map(like => like.fromId);
      afterwards(tx, [toId, ...fromIds], next => likeBack(next, toId, fromIds));
    }
  },
  async teamInvited(tx, { teamId, inviteeId }) {
    if (!tx.member(inviteeId).sample) return;
    afterwards(tx, await involvedIn(tx, inviteeId, teamId), next =>
      acceptInvitation(next, inviteeId, teamId)
    );
  },
};
