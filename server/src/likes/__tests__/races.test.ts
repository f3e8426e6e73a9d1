import { randomUUID } from 'node:crypto';
import { inArray, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { codeOf } from '../../../testing/client';
import { hasPostgres } from '../../../testing/postgres';
import {
  filmed,
  handOut,
  like,
  makeSpark,
  makeTeam,
  sparkedWith,
} from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';
import { likes, partnerships, sparks } from '../../schema';

const all = (items, work) => Promise.all(items.map(work));
const tally = (codes, code) => codes.filter(each => each === code).length;
const groupsOf = (size, items) =>
  Array.from({ length: items.length / size }, (_, at) =>
    items.slice(at * size, at * size + size)
  );

describe.skipIf(!hasPostgres)(
  'races on PostgreSQL',
  { timeout: 120_000 },
  () => {
    const server = serverForSuite({ postgres: true });
    const sparksAmong = members =>
      server.db.$count(
        sparks,
        inArray(
          sparks.userAId,
          members.map(member => member.id)
        )
      );

    it('200 pairs of crossing Likes make exactly 200 Sparks', async () => {
      // Every pair among 21 members, so that each lock is also fought over.
      const members = await filmed(server, 21);
      const pairs = members
        .flatMap((a, at) => members.slice(at + 1).map(b => [a, b]))
        .slice(0, 200);
      const taps = pairs.flatMap(([a, b]) => [
        [a, b],
        [b, a],
      ]);
      await all(taps, ([from, to]) => handOut(server, from, to));

      const answers = await all(taps, ([from, to]) => like(from, to));
      expect(await sparksAmong(members)).toBe(200);
      expect(answers.flatMap(answer => answer.sparks)).toHaveLength(200);
    });

    it('200 parallel Likes with 50 left spend exactly 50', async () => {
      const [ana, ...others] = await filmed(server, 201);
      await all(others, other => handOut(server, ana, other));

      const codes = await all(others, other => codeOf(like(ana, other)));
      expect([tally(codes, 'OK'), tally(codes, 'LIKE_LIMIT')]).toEqual([
        50, 150,
      ]);
      const given = sql`${likes.fromUserId} = ${ana.id}`;
      expect(await server.db.$count(likes, given)).toBe(50);
      expect((await ana.get('/v1/me')).limits.likesLeft).toBe(0);
    });

    it('crossed Team Likes make each Spark once', async () => {
      const members = await filmed(server, 60);
      const taps = await all(groupsOf(4, members), async ([a, b, c, d]) => {
        const ours = await makeTeam(server, a, b);
        const theirs = await makeTeam(server, c, d);
        return [
          [a, c, d, ours],
          [c, b, a, theirs],
          [b, d, c, ours],
          [d, a, b, theirs],
        ];
      });
      await all(taps.flat(), tap => handOut(server, ...tap));

      const answers = await all(taps.flat(), ([from, to, , teamId]) =>
        like(from, to, teamId)
      );
      expect(await sparksAmong(members)).toBe(15 * (2 + 4));
      const spent = answers.map(answer => 50 - answer.limits.likesLeft);
      expect(tally(spent, 1)).toBe(15 * 2);
    });

    it('a Like that races the end of its Team leaves none in the other name', async () => {
      const trios = groupsOf(3, await filmed(server, 45));
      await all(trios, async ([ana, bo, sol]) => {
        const teamId = await makeTeam(server, ana, bo);
        await Promise.all([
          handOut(server, ana, sol),
          handOut(server, sol, bo),
        ]);
        const [code] = await Promise.all([
          codeOf(like(ana, sol, teamId)),
          bo.delete(`/v1/teams/${teamId}`),
        ]);
        expect(['OK', 'NO_TEAM']).toContain(code);
        await like(sol, bo);
        expect(await sparkedWith(sol)).toEqual([]);
      });
    });

    it('racing invitations and acceptances never give a member two Teams', async () => {
      const members = await server.members(8);
      const pairs = members.flatMap((a, at) =>
        members.slice(at + 1).map(b => [a, b])
      );
      await all(pairs, ([a, b]) => makeSpark(server, a, b));
      const invite = (from, to) => from.post('/v1/teams', { partnerId: to.id });

      for (let round = 0; round < 3; round += 1) {
        const codes = await all(pairs, ([a, b], at) =>
          codeOf(
            (at + round) % 2
              ? Promise.all([invite(a, b), invite(b, a)])
              : invite(a, b).then(team => b.post(`/v1/teams/${team.id}/accept`))
          )
        );
        for (const code of codes) {
          expect(['OK', 'ALREADY_IN_TEAM', 'NO_TEAM']).toContain(code);
        }
        const held = await all(members, member => member.get('/v1/teams'));
        const statuses = held.map(({ teams }) =>
          teams.map(team => team.status)
        );
        expect(statuses).toEqual(Array(8).fill(['active']));
        const teamIds = held.map(({ teams }) => teams[0].id);
        const rows = inArray(partnerships.teamId, teamIds);
        expect(await server.db.$count(partnerships, rows)).toBe(8);
        await all(members, (member, at) =>
          member.delete(`/v1/teams/${teamIds[at]}`)
        );
      }
    });

    it('two who write and resend at once get one order and true counts', async () => {
      const pair = await server.members(2);
      const sparkId = await makeSpark(server, ...pair);
      await all(pair, async member => {
        const devices = [await member.connect(), await member.connect()];
        await all([...Array(25).keys()], turn => {
          const draft = { id: randomUUID(), sparkId, body: String(turn) };
          return all(devices, device => device.send('message:send', draft));
        });
      });

      const path = `/v1/sparks/${sparkId}`;
      const [mine, theirs] = await all(pair, member =>
        member.get(`${path}/messages?limit=100`)
      );
      expect(mine).toEqual(theirs);
      const times = mine.messages.map(message => message.createdAt);
      expect(times).toEqual([...new Set(times)].sort());
      expect(times).toHaveLength(50);
      for (const member of pair)
        expect((await member.get(path)).unread).toBe(25);
    });

    it('none of that deadlocked, not even to be retried', async () => {
      const { rows } = await server.db.execute(
        sql`select deadlocks::int from pg_stat_database where datname = current_database()`
      );
      expect(rows).toEqual([{ deadlocks: 0 }]);
    });
  }
);
