import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@lvm/core';
import { describe, expect, test } from 'vitest';
import { buyPlus, codeOf } from '../../../testing/client';
import { hasPostgres } from '../../../testing/postgres';
import { serverForSuite } from '../../../testing/suite';
import { grantPlus } from '..';

const redeem = (member, receipt) =>
  member.post('/v1/subscription', { receipt });
const likesPerDay = async m => (await m.get('/v1/me')).limits.likesPerDay;
const standing = async member => {
  const { status, currentPeriodEnd } = await member.get('/v1/subscription');
  return [status, currentPeriodEnd.slice(0, 10), await likesPerDay(member)];
};

describe('Plus from the local store', () => {
  const server = serverForSuite();

  test.each([
    ['weekly', '2030-02-07'],
    ['monthly', '2030-02-28'],
    ['quarterly', '2030-04-30'],
  ])('%s raises every limit at once, until %s', async (plan, end) => {
    await server.setClock('2030-01-31T12:00:00Z');
    const member = await server.signUp();
    expect((await member.get('/v1/subscription')).status).toBeNull();
    await buyPlus(member, plan);
    expect(await standing(member)).toEqual(['active', end, 100]);
    expect((await member.get('/v1/me')).limits).toMatchObject({
      momentSec: 20,
      clipMaxSec: 20,
      viewsLeft: null,
      likesLeft: 100,
      knocksPerSpark: 5,
    });
    await server.setClock(`${end}T12:01:00Z`);
    expect(await standing(member)).toEqual(['expired', end, 50]);
  });

  test('a receipt counts once, for one account', async () => {
    const [buyer, other] = await server.members(2);
    const receipt = `local:weekly:${randomUUID()}`;
    const first = await redeem(buyer, receipt);
    await server.advance(DAY_MS);
    expect(await redeem(buyer, receipt)).toEqual(first);
    for (const stolen of [
      receipt,
      receipt.toUpperCase(),
      `${receipt}:cancel`,
    ]) {
      expect(await codeOf(redeem(other, stolen))).toBe('BAD_RECEIPT');
    }
    await server.advance(7 * DAY_MS);
    expect((await redeem(buyer, receipt)).status).toBe('expired');
    expect(await likesPerDay(buyer)).toBe(50);
  });

  test('refuses what is no receipt, and Plus written by the client', async () => {
    const member = await server.signUp();
    for (const receipt of ['local:weekly:1', `local:yearly:${randomUUID()}`]) {
      expect(await codeOf(redeem(member, receipt))).toBe('BAD_RECEIPT');
    }
    const claim = member.patch('/v1/me', { plusUntil: '2099-01-01T00:00:00Z' });
    expect(await codeOf(claim)).toBe('INVALID_INPUT');
    expect(await likesPerDay(member)).toBe(50);
  });

  test('renews until canceled, and then lasts to the end of the period', async () => {
    await server.setClock('2031-01-01T12:00:00Z');
    const member = await server.signUp();
    const receipt = `local:weekly:${randomUUID()}:renewing`;
    await redeem(member, receipt);
    await server.advance(15 * DAY_MS);
    expect(await standing(member)).toEqual(['active', '2031-01-22', 100]);
    await redeem(member, `${receipt}:cancel`);
    await redeem(member, receipt);
    expect(await standing(member)).toEqual(['canceled', '2031-01-22', 100]);
    await server.advance(7 * DAY_MS);
    await redeem(member, `${receipt}:resume`);
    expect(await standing(member)).toEqual(['expired', '2031-01-22', 50]);
  });

  test("an operator's grant adds to what is left, and hides no running subscription", async () => {
    await server.setClock('2032-01-01T12:00:00Z');
    const member = await server.signUp({ plus: true });
    await grantPlus(server.platform, member.id, 'weekly');
    expect(await standing(member)).toEqual(['active', '2032-02-01', 100]);
    await server.setClock('2032-02-05T12:00:00Z');
    expect(await standing(member)).toEqual(['canceled', '2032-02-08', 100]);
  });
});

describe.skipIf(!hasPostgres)('Plus from a plugged-in store', () => {
  const atStore = new Map();
  const store = {
    verify: async receipt => atStore.get(receipt) ?? null,
    refresh: async known => atStore.get(known.providerRef),
  };
  const server = serverForSuite({ postgres: true, parts: { store } });
  const storeSays = (providerRef, status, day) =>
    atStore.set(providerRef, {
      providerRef,
      plan: 'monthly',
      status,
      currentPeriodEnd: new Date(`${day}T12:00:00Z`),
    });

  test('follows past due, a late payment and a refund', async () => {
    await server.setClock('2030-01-01T12:00:00Z');
    const member = await server.signUp();
    const soon = () => expect.poll(() => standing(member));
    storeSays('a', 'active', '2030-02-01');
    await redeem(member, 'a');

    storeSays('a', 'past_due', '2030-02-01');
    await server.setClock('2030-02-01T12:01:00Z');
    await soon().toEqual(['past_due', '2030-02-01', 50]);
    storeSays('a', 'active', '2030-03-01');
    await server.advance(HOUR_MS);
    await soon().toEqual(['active', '2030-03-01', 100]);
    storeSays('a', 'expired', '2030-03-01');
    await server.advance(DAY_MS);
    await soon().toEqual(['expired', '2030-02-02', 50]);
  });

  test('ten accounts racing for one receipt have one winner', async () => {
    storeSays('b', 'active', '2099-01-01');
    const members = await server.members(10);
    const codes = await Promise.all(members.map(m => codeOf(redeem(m, 'b'))));
    expect(codes.sort()).toEqual([...Array(9).fill('BAD_RECEIPT'), 'OK']);
  });
});
