import { randomUUID } from 'node:crypto';
import { handouts, likes, partnerships, sparks, teams } from '../src/schema';
import { giveClip } from './clips';
import { meet } from './lounge';

/** New members who may Like: each has a live Lounge clip, named by `clipId`. */
export async function filmed(server, count, options?) {
  const members = await server.members(count, options);
  return Promise.all(
    members.map(async member => ({
      ...member,
      clipId: await giveClip(server, member),
    }))
  );
}

/** Records that the Lounge handed `author`'s clip to `viewer`, with `partner` on it. */
export async function handOut(server, viewer, author, partner?) {
  const now = server.platform.clock.now();
  const shown = { partnerId: partner?.id ?? null, day: now, handedAt: now };
  await server.db
    .insert(handouts)
    .values({
      viewerId: viewer.id,
      clipId: author.clipId,
      authorId: author.id,
      ...shown,
    })
    .onConflictDoUpdate({
      target: [handouts.viewerId, handouts.clipId],
      set: shown,
    });
}

/** Likes a clip that was handed out. */
export function like(viewer, { clipId }, teamId?) {
  return viewer.post('/v1/likes', { id: randomUUID(), clipId, teamId });
}

/** Has the Lounge hand the author's clip out, and Likes it. */
export async function likeInLounge(viewer, author, teamId?) {
  return like(viewer, await meet(viewer, author), teamId);
}

/** The ids of those with whom the member has a Spark, sorted. */
export async function sparkedWith(member) {
  const page = await member.get('/v1/sparks?limit=100');
  return page.sparks.map(spark => spark.other.id).sort();
}

/** Makes two members Sparks without the Lounge. Answers with the Spark's id. */
export async function makeSpark(server, a, b) {
  const createdAt = server.platform.clock.now();
  const [userAId, userBId] = [a.id, b.id].sort();
  await server.db.insert(likes).values([
    { fromUserId: a.id, toUserId: b.id, createdAt },
    { fromUserId: b.id, toUserId: a.id, createdAt },
  ]);
  const [spark] = await server.db
    .insert(sparks)
    .values({
      userAId,
      userBId,
      status: 'active',
      createdAt,
      lastActivityAt: createdAt,
    })
    .returning();
  return spark.id;
}

/** Makes two members Sparks and then a Team. Answers with the Team's id. */
export async function makeTeam(server, a, b) {
  const sparkId = await makeSpark(server, a, b);
  const createdAt = server.platform.clock.now();
  const [team] = await server.db
    .insert(teams)
    .values({
      memberAId: a.id,
      memberBId: b.id,
      sparkId,
      status: 'active',
      createdAt,
    })
    .returning();
  await server.db.insert(partnerships).values([
    { userId: a.id, partnerId: b.id, teamId: team.id },
    { userId: b.id, partnerId: a.id, teamId: team.id },
  ]);
  return team.id;
}
