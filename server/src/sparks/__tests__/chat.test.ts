import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@lvm/core';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { endSpark, removeMessage } from '..';
import { codeOf } from '../../../testing/client';
import { makeSpark, sparkedWith } from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';
import { transact } from '../../platform/transact';
import { blocks, users } from '../../schema';

const server = serverForSuite();
const bodies = page => page.messages.map(message => message.body);

async function chat() {
  const members = await server.members(2);
  const sparkId = await makeSpark(server, members[0], members[1]);
  const [ana, bo] = await Promise.all(
    members.map(async member => {
      const live = await member.connect();
      const say = (body, id = randomUUID()) =>
        live.send('message:send', { id, sparkId, body });
      return { ...member, live, say };
    })
  );
  return { ana, bo, sparkId, path: `/v1/sparks/${sparkId}` };
}

describe('messages', () => {
  it('reach the other side and every device of the sender', async () => {
    const { ana, bo, path } = await chat();
    const tablet = await ana.connect();
    const id = randomUUID();
    const sent = await ana.say("  <b>hi</b> '; drop table--\n👋 ", id);

    expect(sent).toMatchObject({ id, body: "<b>hi</b> '; drop table--\n👋" });
    expect(await bo.live.next('message:new')).toEqual(sent);
    expect(await tablet.next('message:new')).toEqual(sent);
    expect((await bo.get(`${path}/messages`)).messages).toEqual([sent]);
  });

  it('are stored once when resent, however late, even under an id that another used', async () => {
    const { ana, bo, path } = await chat();
    const id = randomUUID();
    const first = await ana.say('one', id);
    const clashing = await bo.say('two', id);
    await server.advance(400 * DAY_MS);

    expect(await ana.say('one', id)).toEqual(first);
    expect(await bo.say('two', id)).toEqual(clashing);
    expect(await codeOf(ana.say('other', id))).toBe('INVALID_INPUT');
    const sparkId = await makeSpark(server, ana, await server.signUp());
    const elsewhere = ana.live.send('message:send', {
      id,
      sparkId,
      body: 'one',
    });
    expect(await codeOf(elsewhere)).toBe('INVALID_INPUT');
    expect(bodies(await bo.get(`${path}/messages`))).toEqual(['one', 'two']);
    expect((await bo.get(path)).unread).toBe(1);
  });

  it('take 1 to 1000 characters as people count them', async () => {
    const { ana } = await chat();
    const codes = ['', ' \n ', '\0', 'a'.repeat(1001), '👨‍👩‍👧'.repeat(1000)].map(
      body => codeOf(ana.say(body))
    );
    expect(await Promise.all(codes)).toEqual([
      ...Array(4).fill('INVALID_INPUT'),
      'OK',
    ]);
  });

  it('page back and catch up with none lost or doubled', async () => {
    const { ana, bo, path } = await chat();
    const sent = [];
    for (const body of '0123456') sent.push(await ana.say(body));
    const walk = async first => {
      const pages = [await bo.get(`${path}/messages?limit=3&${first}`)];
      while (pages.at(-1).nextCursor) {
        const { nextCursor } = pages.at(-1);
        pages.push(
          await bo.get(`${path}/messages?limit=3&cursor=${nextCursor}`)
        );
      }
      return pages.map(page => bodies(page).join(''));
    };

    expect(await walk('')).toEqual(['456', '123', '0']);
    expect(await walk(`before=${sent[3].id}`)).toEqual(['012']);
    expect(await walk(`after=${sent[1].id}`)).toEqual(['234', '56']);
    expect(await walk(`after=${sent[6].id}`)).toEqual(['']);
    expect(await codeOf(walk('cursor=nonsense'))).toBe('INVALID_INPUT');
    expect(await codeOf(walk(`after=${randomUUID()}`))).toBe('NOT_FOUND');
  });

  it('keep their order when the clock goes back', async () => {
    const { ana } = await chat();
    const first = await ana.say('first');
    await server.advance(-DAY_MS);
    const second = await ana.say('second');
    await server.advance(DAY_MS);
    expect(second.createdAt > first.createdAt).toBe(true);
  });

  it('leave the chat, the preview and the count when removed', async () => {
    const { ana, bo, path, sparkId } = await chat();
    const read = await ana.say('read');
    await bo.post(`${path}/read`);
    await ana.say('kept');
    const rude = await ana.say('rude');
    for (const { id } of [rude, rude, read]) {
      await transact(server.platform, [ana.id], tx => removeMessage(tx, id));
    }

    expect(await bo.live.next('message:removed')).toEqual({
      id: rude.id,
      sparkId,
    });
    expect(await bo.get(path)).toMatchObject({
      unread: 1,
      lastMessage: { body: 'kept' },
    });
    expect(await codeOf(ana.say('rude', rude.id))).toBe('NOT_FOUND');
    const page = await bo.get(`${path}/messages?after=${read.id}`);
    expect(bodies(page)).toEqual(['kept']);
  });
});

describe('read marks', () => {
  it('stop at what was shown, never go back, and reach other devices', async () => {
    const { ana, bo, path, sparkId } = await chat();
    const tablet = await bo.connect();
    const [one, two] = [await ana.say('one'), await ana.say('two')];
    await ana.say('three');
    expect((await bo.get('/v1/sparks')).unread).toBe(3);
    expect((await ana.get('/v1/sparks')).unread).toBe(0);

    await bo.post(`${path}/read`, { upTo: two.id });
    expect(await tablet.next('spark:read')).toEqual({ id: sparkId, unread: 1 });
    await bo.post(`${path}/read`, { upTo: one.id });
    expect((await bo.get(path)).unread).toBe(1);
    await bo.post(`${path}/read`);
    expect((await bo.get('/v1/sparks')).unread).toBe(0);
  });
});

describe('the Sparks list', () => {
  it('pages by last activity, with the last message', async () => {
    const { ana, bo, sparkId } = await chat();
    const made = [];
    for (const other of await server.members(6)) {
      made.unshift(await makeSpark(server, ana, other));
    }
    await bo.say('hello');

    const listed = [];
    let cursor = '';
    do {
      const page = await ana.get(`/v1/sparks?limit=2&cursor=${cursor}`);
      expect(page.unread).toBe(1);
      listed.push(...page.sparks);
      cursor = page.nextCursor;
    } while (cursor);
    const times = listed.map(spark => spark.lastActivityAt);
    expect(times).toEqual(times.toSorted().reverse());
    expect(listed.map(spark => spark.id).sort()).toEqual(
      [sparkId, ...made].sort()
    );
    expect(listed[0]).toMatchObject({
      id: sparkId,
      knocksLeft: 1,
      lastMessage: { body: 'hello', senderId: bo.id },
    });
    expect(await codeOf(ana.get('/v1/sparks?cursor=1_x'))).toBe(
      'INVALID_INPUT'
    );
  });
});

describe('a Spark that is not open to you', () => {
  async function expectClosed(member, sparkId) {
    const path = `/v1/sparks/${sparkId}`;
    const live = await member.connect();
    const codes = await Promise.all(
      [
        member.get(path),
        member.get(`${path}/messages`),
        member.post(`${path}/read`),
        live.send('message:send', { id: randomUUID(), sparkId, body: 'hi' }),
      ].map(codeOf)
    );
    expect(codes).toEqual(Array(4).fill('NOT_FOUND'));
    expect(await member.get('/v1/sparks')).toMatchObject({
      sparks: [],
      unread: 0,
    });
  }

  it("is someone else's", async () => {
    await expectClosed(await server.signUp(), (await chat()).sparkId);
  });

  it('has ended, which both are told once', async () => {
    const { ana, bo, sparkId } = await chat();
    await bo.say('unread');
    const end = () =>
      transact(server.platform, [ana.id, bo.id], tx =>
        endSpark(tx, bo.id, ana.id)
      );
    expect((await end()).id).toBe(sparkId);
    expect(await end()).toBeUndefined();
    expect(await ana.live.next('spark:ended')).toEqual({ id: sparkId });
    await expectClosed(ana, sparkId);
    await expectClosed(bo, sparkId);
    expect(bo.live.seen('spark:ended')).toHaveLength(1);
  });

  it('lies across a block', async () => {
    const { ana, bo, sparkId } = await chat();
    await bo.say('unread');
    await server.db
      .insert(blocks)
      .values({ blockerId: bo.id, blockedId: ana.id, createdAt: new Date() });
    await expectClosed(ana, sparkId);
    await expectClosed(bo, sparkId);
  });

  it('is with a suspended member, until that lifts', async () => {
    const { ana, bo, sparkId } = await chat();
    await bo.say('unread');
    const suspendedUntil = new Date(+server.platform.clock.now() + DAY_MS);
    await server.db
      .update(users)
      .set({ status: 'suspended', suspendedUntil })
      .where(eq(users.id, bo.id));
    await expectClosed(ana, sparkId);
    await server.advance(DAY_MS);
    expect(await sparkedWith(ana)).toEqual([bo.id]);
  });
});
