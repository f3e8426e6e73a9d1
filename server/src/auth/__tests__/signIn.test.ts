import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@lvm/core';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { apiClient, codeOf } from '../../../testing/client';
import { giveClip } from '../../../testing/clips';
import { meet } from '../../../testing/lounge';
import { hasPostgres } from '../../../testing/postgres';
import { serverForSuite } from '../../../testing/suite';
import { sessions, signInCodes, users } from '../../schema';

async function askCode(server, contact = `${randomUUID()}@example.com`) {
  const { localCode } = await server.anyone.post('/v1/auth/code', { contact });
  const verify = (extra = {}) =>
    server.anyone.post('/v1/auth/verify', {
      contact,
      code: localCode,
      timezone: 'UTC',
      birthDate: '1990-01-01',
      ...extra,
    });
  const wrong = localCode === '000000' ? '000001' : '000000';
  return { contact, code: localCode, wrong, verify };
}

describe('sign-in', () => {
  const server = serverForSuite({ env: { RATE_LIMITS: '1' } });

  test('takes contacts and codes as people type them', async () => {
    const first = await askCode(server, ' Name@Example.COM ');
    const spaced = `${first.code.slice(0, 3)} ${first.code.slice(3)}`;
    const { me } = await first.verify({ code: spaced });
    const again = await askCode(server, 'name@example.com');
    const unset = { birthDate: undefined, country: null };
    expect((await again.verify(unset)).me.id).toBe(me.id);

    const phone = await askCode(server, '\u202a+1 (415) 555‑0132\u202c');
    const byPhone = await phone.verify({
      contact: '415.555.0132',
      country: 'us',
    });
    const [row] = await server.db
      .select()
      .from(users)
      .where(eq(users.id, byPhone.me.id));
    expect(row.contact).toBe('+14155550132');
  });

  test.each([
    ['(+44) 7911 123456', '+447911123456'],
    ['O’Brien@example.com', "o'brien@example.com"],
  ])('reads %s as %s', async (typed, contact) => {
    const { verify } = await askCode(server, typed);
    await expect(verify({ contact })).resolves.toHaveProperty('token');
  });

  test('keeps a profile on one line, and names a member who gave no name', async () => {
    const { token } = await (await askCode(server, 'no@example.com')).verify();
    const member = apiClient(server.url, token);
    await member.patch('/v1/me', { acceptTerms: true });
    const { id } = await member.get('/v1/me');
    const viewer = await server.signUp();
    await giveClip(server, { id });
    expect((await meet(viewer, member)).author.displayName).toBe('New member');

    const pasted = {
      displayName: 'Ana\r\n\n Maria',
      interest: 'jazz\tand  tea',
    };
    expect(await member.patch('/v1/me', pasted)).toMatchObject({
      displayName: 'Ana Maria',
      interest: 'jazz and tea',
    });
  });

  test.each(['', 'name@', 'a@b.com, c@d.com', '555', '4155550132', 'a\0@b.co'])(
    'refuses the contact %j',
    async contact => {
      expect(await codeOf(askCode(server, contact))).toBe('INVALID_INPUT');
    }
  );

  test('keeps the code valid through a missing, under-age or impossible birth date', async () => {
    await server.setClock('2030-02-28T12:00:00Z');
    const { contact, verify } = await askCode(server);
    const answers = [];
    for (const birthDate of [
      undefined,
      null,
      '2012-02-29',
      '2001-02-30',
      '2031-01-01',
      '2013-01-01',
      '2014-01-01',
    ]) {
      answers.push(await codeOf(verify({ birthDate })));
    }
    expect(answers).toEqual([
      'BIRTH_DATE_REQUIRED',
      'BIRTH_DATE_REQUIRED',
      'UNDER_18',
      'INVALID_INPUT',
      'INVALID_INPUT',
      'UNDER_18',
      'UNDER_18',
    ]);
    expect(await server.db.$count(users, eq(users.contact, contact))).toBe(0);
    // It is 1 March there already.
    const ahead = { birthDate: '2012-02-29', timezone: 'Pacific/Kiritimati' };
    expect((await verify(ahead)).me.birthDate).toBe('2012-02-29');
  });

  test('a code works once, for ten minutes and five tries', async () => {
    const used = await askCode(server);
    await used.verify();
    expect(await codeOf(used.verify())).toBe('BAD_CODE');

    for (const [tries, outcome] of [
      [4, 'OK'],
      [5, 'BAD_CODE'],
    ]) {
      const { wrong, verify } = await askCode(server);
      for (let i = 0; i < tries; i += 1) await codeOf(verify({ code: wrong }));
      expect(await codeOf(verify())).toBe(outcome);
    }

    const old = await askCode(server);
    await server.advance(10 * MINUTE_MS);
    expect(await codeOf(old.verify())).toBe('BAD_CODE');
  });

  test('limits codes by contact, and says when to ask again', async () => {
    await server.setClock('2030-04-01T12:00:00Z');
    const { contact } = await askCode(server);
    for (let i = 0; i < 4; i += 1) await askCode(server, contact);
    await expect(askCode(server, contact.toUpperCase())).rejects.toMatchObject({
      code: 'RATE_LIMITED',
      retryAt: '2030-04-01T12:10:00.000Z',
    });
    await server.setClock('2030-04-01T12:10:00Z');
    expect(await codeOf(askCode(server, contact))).toBe('OK');
  });

  test('stores neither codes nor tokens', async () => {
    const { code, contact, verify } = await askCode(server);
    const codes = JSON.stringify(await server.db.select().from(signInCodes));
    expect(codes).not.toMatch(new RegExp(`"${code}"|${contact}`));
    const { token } = await verify();
    const stored = await server.db.select().from(sessions);
    expect(JSON.stringify(stored)).not.toContain(token);
  });

  test('signing out ends that session and its socket, and no other', async () => {
    const member = await server.signUp();
    const { token } = await (await askCode(server, member.contact)).verify();
    const { socket } = await member.connect();
    await member.post('/v1/auth/sign-out');
    await expect.poll(() => socket.connected).toBe(false);
    expect(await codeOf(member.get('/v1/me'))).toBe('UNAUTHENTICATED');
    expect(await codeOf(member.connect())).toBe('UNAUTHENTICATED');
    expect(await codeOf(apiClient(server.url, token).get('/v1/me'))).toBe('OK');
  });
});

describe.skipIf(!hasPostgres)('sign-in races', () => {
  const server = serverForSuite({ postgres: true });

  test('one code makes one session', async () => {
    const { verify } = await askCode(server);
    const tries = Array.from({ length: 20 }, () => codeOf(verify()));
    const outcomes = await Promise.all(tries);
    expect(outcomes.filter(code => code === 'OK')).toHaveLength(1);
  });
});
