import type { TeamDeed } from '@lvm/core';
import { and, desc, eq } from 'drizzle-orm';
import type { Scope } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { readPeople } from '../profiles/people';
import { visibleAmong } from '../profiles/visibility';
import { knocks, likes, sparks, type TeamRow } from '../schema';
import { ofPair } from '../sparks';
import { ownTeam, partnerIn } from './present';

const MAX_DEEDS = 30;
/** One tap stores up to four Likes. */
const MAX_LIKES = 4 * MAX_DEEDS;
/** A Spark is listed above the Like that made it at the same instant. */
const RANK = { spark: 0, knock: 1, like: 2 };

interface Fact {
  kind: TeamDeed['kind'];
  byId: string;
  toId: string;
  at: Date;
}

/** Only the Team's own Likes are read, so no one learns of a Like they were sent. */
async function likesAndSparks(scope: Scope, team: TeamRow): Promise<Fact[]> {
  const rows = await scope.db
    .select()
    .from(likes)
    .leftJoin(
      sparks,
      and(ofPair(likes.fromUserId, likes.toUserId), eq(sparks.status, 'active'))
    )
    .where(eq(likes.fromTeamId, team.id))
    .orderBy(desc(likes.createdAt))
    .limit(MAX_LIKES);
  return rows.flatMap(({ likes: like, sparks: spark }): Fact[] => {
    const { fromUserId, toUserId: toId } = like;
    const byId = like.byPartner ? partnerIn(team, fromUserId) : fromUserId;
    const liked: Fact = { kind: 'like', byId, toId, at: like.createdAt };
    return spark
      ? [liked, { kind: 'spark', byId: fromUserId, toId, at: spark.createdAt }]
      : [liked];
  });
}

async function knocksSent(scope: Scope, team: TeamRow): Promise<Fact[]> {
  const rows = await scope.db
    .select({
      byId: knocks.fromUserId,
      toId: knocks.toUserId,
      at: knocks.createdAt,
    })
    .from(knocks)
    .where(eq(knocks.teamId, team.id))
    .orderBy(desc(knocks.createdAt))
    .limit(MAX_DEEDS);
  return rows.map(row => ({ kind: 'knock', ...row }));
}

export async function readActivity(
  scope: Scope,
  viewerId: string,
  teamId: string
): Promise<TeamDeed[]> {
  const team = await ownTeam(scope, viewerId, teamId);
  if (team.status !== 'active') {
    throw new Refusal('NO_TEAM', 'That is not your active Team.');
  }
  const facts = [
    ...(await likesAndSparks(scope, team)),
    ...(await knocksSent(scope, team)),
  ].sort(
    (a, b) => b.at.getTime() - a.at.getTime() || RANK[a.kind] - RANK[b.kind]
  );
  const named = [...new Set(facts.map(fact => fact.toId))];
  const visible = await visibleAmong(scope, viewerId, named);
  const person = await readPeople(scope, viewerId, visible);

  const deeds = new Map<string, TeamDeed>();
  for (const { kind, byId, toId, at } of facts) {
    if (!visible.includes(toId)) continue;
    const key = `${kind} ${byId} ${at.getTime()}`;
    const deed = deeds.get(key) ?? {
      kind,
      byId,
      people: [],
      at: at.toISOString(),
    };
    if (!deed.people.some(({ id }) => id === toId)) {
      deed.people.push(person(toId));
    }
    deeds.set(key, deed);
  }
  return [...deeds.values()].slice(0, MAX_DEEDS);
}
