import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { DAY_MS, SAFETY } from '@lvm/core';
import { sql } from 'drizzle-orm';
import { beforeAll, expect, it } from 'vitest';
import { buyPlus, codeOf } from '../../../testing/client';
import { giveClip } from '../../../testing/clips';
import { sendKnock } from '../../../testing/knocks';
import { meet, view } from '../../../testing/lounge';
import {
  aStill,
  decide,
  enter,
  itemOf,
  newModerator,
  openParty,
  report,
  say,
  statusOf,
  uploadClip,
} from '../../../testing/safety';
import { makeSpark, makeTeam } from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';
import { until } from '../../../testing/until';
import { clips, users } from '../../schema';

const server = serverForSuite({ parts: { scorer: async () => 0.1 } });
let moderator;
beforeAll(async () => void (moderator = await newModerator(server)));

const rowsOf = async text => (await server.db.execute(sql.raw(text))).rows;

/** Every table, of every schema, and every file that holds one of the words. */
async function placesWith(words) {
  const tables =
    await rowsOf(`select schemaname || '."' || tablename || '"' as name
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`);
  const holds = text => words.some(word => text.includes(word));
  const places = readdirSync(server.platform.config.DATA_DIR, {
    recursive: true,
  }).filter(holds);
  for (const { name } of tables) {
    const rows = await rowsOf(`select t::text as text from ${name} as t`);
    if (rows.some(row => holds(row.text))) places.push(name);
  }
  return places;
}

const like = (member, clipId, teamId?) =>
  member.post('/v1/likes', { id: randomUUID(), clipId, teamId });

it('ends sessions, Sparks, the Team and the seat at once, and frees the contact', async () => {
  const [member, partner, viewer] = await server.members(3);
  await makeTeam(server, member, partner);
  await giveClip(server, member);
  const { videoUrl } = await meet(viewer, member);
  const [theirs, partners] = await enter(
    await openParty(server),
    member,
    partner
  );
  await partners.next('room:update', update => update.members.length === 2);

  expect((await member.delete('/v1/me')).status).toBe('deleted');
  await until(() => theirs.socket.disconnected);
  await partners.next('spark:ended');
  await partners.next('room:update', update => update.seatsLeft === 7);
  expect((await partner.get('/v1/me')).team).toBeUndefined();
  expect(await codeOf(member.get('/v1/me'))).toBe('UNAUTHENTICATED');
  expect(await statusOf(server, videoUrl)).toBe(404);
  expect(await placesWith([member.contact])).toEqual([]);
  expect((await server.signUp({ contact: member.contact })).id).not.toBe(
    member.id
  );

  await server.advance(SAFETY.reportableMs);
  await expect.poll(() => placesWith([member.id])).toEqual([]);
});

it('is no escape from a report, whose evidence lasts until it is closed', async () => {
  const [member, victim] = await server.members(2);
  const message = await makeSpark(server, member, victim);
  await say(await member.connect(), message, 'Words to regret');
  await member.delete('/v1/me');
  await server.advance(6 * DAY_MS);
  const { id } = await report(victim, member, { message });
  await server.advance(20 * DAY_MS);
  expect(await itemOf(moderator, id)).toMatchObject({
    subjectStatus: 'deleted',
    messages: [{ body: 'Words to regret' }],
  });
  await decide(moderator, id, 'suspend', 1);
  await server.advance(1);
  await expect
    .poll(() => placesWith([member.id, 'Words to regret']))
    .toEqual([]);
});

it('leaves nothing in any table or file after 30 days, open reports or not', async () => {
  const member = await newModerator(server, 'Leaving Sample');
  const [partner, friend, viewer, fan, rude, guest] = await server.members(6);
  await buyPlus(member);
  await member.patch('/v1/me', { gender: 'a-gender', interest: 'an-interest' });
  await member.post('/v1/push-token', { token: 'a-push-token' });
  const lounge = await uploadClip(member);
  const knock = await uploadClip(member, 'knock');
  for (const other of [partner, viewer, fan, rude])
    await giveClip(server, other);

  const teamId = await makeTeam(server, member, partner);
  const sparkId = await makeSpark(server, member, friend);
  await say(await member.connect(), sparkId, 'a-message-sent');
  await say(await friend.connect(), sparkId, 'a-message-received');
  const sent = await sendKnock(server, member, sparkId, {
    clipId: knock.id,
    teamId,
  });
  await friend.post(`/v1/knocks/${sent.id}/accept`);
  await sendKnock(server, partner, await makeSpark(server, partner, friend), {
    teamId,
  });
  const seen = await meet(member, viewer);
  await view(member, [seen]);
  await like(member, seen.clipId, teamId);
  await like(fan, (await meet(fan, partner)).clipId);
  await meet(viewer, member);

  // They are reported, they report, they witness, and they moderate.
  const room = await openParty(server);
  await enter(room, member, rude, guest, fan);
  const open = await report(guest, rude, { room });
  await decide(member, (await report(fan, rude, { room })).id, 'dismiss');
  await report(member, rude, { room }, { note: 'a-note', still: aStill() });
  await report(viewer, member, { clip: lounge.id });
  await report(friend, member, { message: sparkId });

  const words = [
    member.id,
    member.name,
    member.contact,
    lounge.id,
    knock.id,
    'a-gender',
    'an-interest',
    'a-push-token',
    'a-message-',
    'a-note',
  ];
  const before = await placesWith(words);
  expect(before.filter(place => place.endsWith('video.mp4'))).toHaveLength(2);
  expect(
    before.filter(place => place.startsWith('public.')).length
  ).toBeGreaterThan(18);

  await member.delete('/v1/me');
  await server.advance(SAFETY.purgeWithinMs - DAY_MS);
  expect(await placesWith([lounge.id])).toContainEqual(
    expect.stringContaining('video.mp4')
  );
  await server.advance(DAY_MS);
  await expect.poll(() => placesWith(words), { timeout: 20_000 }).toEqual([]);

  expect(await itemOf(moderator, open.id)).toMatchObject({
    openReports: 1,
    room: { roster: { length: 3 } },
  });
  const { entries } = await moderator.get('/v1/moderation/log');
  expect(entries).toMatchObject([{ action: 'dismiss', moderatorName: null }]);
  expect((await partner.get('/v1/sparks')).sparks).toHaveLength(1);
}, 120_000);

it('settles all that fell due before the clock answers, however much', async () => {
  const now = server.platform.clock.now();
  const due = new Date(now.getTime() + DAY_MS);
  const some = fields =>
    Array.from({ length: 101 }, () => ({ createdAt: now, ...fields }));
  const person = {
    displayName: 'Due',
    birthDate: '1995-05-20',
    timezone: 'UTC',
  };
  await server.db
    .insert(users)
    .values([
      ...some({ ...person, status: 'suspended', suspendedUntil: due }),
      ...some({ ...person, status: 'deleted', deletedAt: now }),
    ]);
  await server.db.insert(clips).values(
    some({
      ownerId: moderator.id,
      kind: 'knock',
      status: 'removed',
      durationSec: 1,
      sampleName: 'city',
      purgeAt: due,
    })
  );
  await server.advance(SAFETY.reportableMs);
  expect(
    await rowsOf(`select distinct status from users where display_name = 'Due'`)
  ).toEqual([{ status: 'active' }]);
  expect(
    await rowsOf(`select from clips where owner_id = '${moderator.id}'`)
  ).toEqual([]);
});

it('finds every row that follows a deleted one by an index', async () => {
  const unindexed = await rowsOf(`select conname from pg_constraint as key
    where contype = 'f' and connamespace = 'public'::regnamespace and not exists (
      select from pg_index where indrelid = conrelid and indkey[0] = conkey[1]
        and coalesce(pg_get_expr(indpred, indrelid), 'IS NOT NULL') like '%IS NOT NULL%')`);
  expect(unindexed).toEqual([]);
});
