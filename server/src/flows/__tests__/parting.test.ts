import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { codeOf } from '../../../testing/client';
import { giveClip } from '../../../testing/clips';
import { sendKnock } from '../../../testing/knocks';
import { meet } from '../../../testing/lounge';
import { report, say, statusOf } from '../../../testing/safety';
import { makeSpark, makeTeam } from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';

const server = serverForSuite();

async function sparkIdOf(member) {
  return (await member.get('/v1/sparks')).sparks[0]?.id;
}

/** Two partners with a Knock waiting each way, and the second one listening. */
async function entangled() {
  const [a, b] = await server.members(2);
  await makeTeam(server, a, b);
  const sparkId = await sparkIdOf(a);
  await sendKnock(server, a, sparkId);
  await sendKnock(server, b, sparkId);
  return { a, b, sparkId, heard: await b.connect() };
}

describe('parting', () => {
  const ways = {
    Unspark: ({ a, sparkId }) => a.delete(`/v1/sparks/${sparkId}`),
    block: ({ a, b }) => a.post('/v1/blocks', { userId: b.id }),
    report: ({ a, b, sparkId }) => report(a, b, { message: sparkId }),
  };

  it.each(Object.keys(ways))(
    '%s ends the Spark, its Knocks and the Team for both',
    async way => {
      const pair = await entangled();
      await ways[way](pair);
      for (const member of [pair.a, pair.b]) {
        expect(await sparkIdOf(member)).toBeUndefined();
        expect((await member.get('/v1/knocks')).knocks).toEqual([]);
        expect((await member.get('/v1/me')).team).toBeUndefined();
      }
      expect(await pair.heard.next('spark:ended')).toEqual({
        id: pair.sparkId,
      });
      expect(await codeOf(say(pair.heard, pair.sparkId, 'Hello?'))).toBe(
        'NOT_FOUND'
      );
    }
  );

  it('tells the other member no more of a block or report than of an Unspark', async () => {
    const told = [];
    for (const part of Object.values(ways)) {
      const pair = await entangled();
      const names = [];
      pair.heard.socket.onAny(name => name !== 'clock:set' && names.push(name));
      await part(pair);
      // An answer on the same socket comes after every event sent before it.
      await codeOf(say(pair.heard, pair.sparkId, 'Hello?'));
      const { encounters } = await pair.b.get('/v1/encounters');
      told.push({
        names,
        listed: encounters.map(met => Object.keys(met.person)),
      });
    }
    expect(told[0].names).toContain('spark:ended');
    expect(told).toEqual([told[0], told[0], told[0]]);
  });

  it('ends an invitation, and unblocking restores no Spark', async () => {
    const [a, b] = await server.members(2);
    await makeSpark(server, a, b);
    const { id } = await b.post('/v1/teams', { partnerId: a.id });
    const device = await a.connect();
    await a.post('/v1/blocks', { userId: b.id });
    await a.post('/v1/blocks', { userId: b.id });
    expect(await device.next('person:hidden')).toEqual({ id: b.id });
    expect((await a.get('/v1/blocks')).blocks).toMatchObject([
      { person: { id: b.id } },
    ]);
    expect((await b.get('/v1/blocks')).blocks).toEqual([]);

    await a.delete(`/v1/blocks/${b.id}`);
    expect((await a.get('/v1/blocks')).blocks).toEqual([]);
    expect(await sparkIdOf(a)).toBeUndefined();
    expect(await codeOf(a.post(`/v1/teams/${id}/accept`))).not.toBe('OK');
  });

  it('hides both clips until the one who blocked takes it back', async () => {
    const [a, b] = await server.members(2);
    await Promise.all([giveClip(server, a), giveClip(server, b)]);
    const { videoUrl } = await meet(a, b);
    await a.post('/v1/blocks', { userId: b.id });
    await b.delete(`/v1/blocks/${a.id}`);
    expect([await meet(a, b), await meet(b, a)]).toEqual([
      undefined,
      undefined,
    ]);
    expect(await statusOf(server, videoUrl)).toBe(404);
    await a.delete(`/v1/blocks/${b.id}`);
    expect((await meet(b, a)).author.id).toBe(a.id);
  });

  it('pages the blocked list, and refuses a block of oneself or of no one', async () => {
    const [a, ...others] = await server.members(4);
    for (const { id } of others) await a.post('/v1/blocks', { userId: id });
    const first = await a.get('/v1/blocks?limit=2');
    const rest = await a.get(`/v1/blocks?limit=2&cursor=${first.nextCursor}`);
    const ids = [...first.blocks, ...rest.blocks].map(row => row.person.id);
    expect(ids).toEqual(others.map(other => other.id).reverse());
    expect(rest.nextCursor).toBeNull();
    expect(await a.get('/v1/blocks?limit=2&cursor=')).toEqual(first);
    expect(await codeOf(a.get('/v1/blocks?cursor=-1'))).toBe('INVALID_INPUT');
    expect(await codeOf(a.post('/v1/blocks', { userId: a.id }))).toBe(
      'INVALID_INPUT'
    );
    expect(await codeOf(a.post('/v1/blocks', { userId: randomUUID() }))).toBe(
      'NOT_FOUND'
    );
  });
});
