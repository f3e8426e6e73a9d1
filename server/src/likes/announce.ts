import { tierOf, type Person, type Spark } from '@lvm/core';
import { inArray } from 'drizzle-orm';
import type { Tx } from '../platform/platform';
import type { Duo } from '../profiles/duo';
import { toPerson } from '../profiles/people';
import { notify } from '../push/notify';
import { partnerships, type SparkRow } from '../schema';
import { otherIn, toSpark } from '../sparks';
import type { Pair } from './pairs';

const NAMES = new Intl.ListFormat('en');

function namesOf(people: Person[]): string {
  return NAMES.format(people.map(person => person.displayName));
}

function holds(spark: SparkRow, memberId: string): boolean {
  return spark.userAId === memberId || spark.userBId === memberId;
}

/** Tells one member of their share of what a Like made, and answers with it. */
export function announceSparks(
  tx: Tx,
  memberId: string,
  made: SparkRow[],
  duos: Duo[]
): Spark[] {
  const partnerId = duos
    .find(duo => duo.memberIds.includes(memberId))
    ?.memberIds.find(id => id !== memberId);
  const see = (id: string): Person => toPerson(tx, memberId, tx.member(id));
  const { knocksPerSpark } = tierOf(tx.member(memberId).plusUntil, tx.now);
  const own = made
    .filter(spark => holds(spark, memberId))
    .map(spark => {
      const otherId = otherIn(spark, memberId);
      const together =
        partnerId &&
        made.some(row => holds(row, partnerId) && holds(row, otherId));
      return {
        ...toSpark(spark, memberId, see(otherId), knocksPerSpark),
        alongside: together ? see(partnerId) : undefined,
      };
    });
  for (const spark of own) tx.emit(memberId, 'spark:new', spark);
  if (own[0]) {
    notify(tx, memberId, {
      topic: 'sparks',
      title: "It's a Spark",
      body: `Say hello to ${namesOf(own.map(spark => spark.other))}.`,
      target: { screen: 'chat', sparkId: own[0].id },
    });
  }
  return own;
}

/** Tells the partner whom they have just Liked without tapping. */
export function tellPartner(tx: Tx, duo: Duo, added: Pair[]): void {
  const [callerId, partnerId] = duo.memberIds;
  if (!duo.teamId || !partnerId) return;
  const see = (id: string): Person => toPerson(tx, partnerId, tx.member(id));
  const people = added
    .filter(pair => pair.fromId === partnerId)
    .map(pair => see(pair.toId));
  if (people.length === 0) return;
  const by = see(callerId);
  tx.emit(partnerId, 'team:liked', { teamId: duo.teamId, by, people });
  notify(tx, partnerId, {
    topic: 'teams',
    title: 'Your Team',
    body: `${by.displayName} Liked ${namesOf(people)} for you both.`,
    target: { screen: 'team' },
  });
}

/** A Team's Like may be answered for one partner only, yet both list the Spark. */
export function tellTeams(tx: Tx, duo: Duo, mutual: Pair[]): void {
  const teamIds = mutual
    .flatMap(pair => [duo.teamId, pair.returned?.fromTeamId])
    .filter(id => typeof id === 'string');
  if (teamIds.length === 0) return;
  const { database, realtime } = tx.platform;
  tx.afterCommit(async () => {
    const partners = await database.db
      .select()
      .from(partnerships)
      .where(inArray(partnerships.teamId, teamIds));
    for (const { userId, teamId } of partners) {
      realtime.emit(userId, 'team:activity', { teamId });
    }
  });
}
