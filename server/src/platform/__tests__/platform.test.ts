import { mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { apiClient, codeOf, connect } from '../../../testing/client';
import { startTestServer } from '../../../testing/server';
import { serverForSuite } from '../../../testing/suite';
import { claimForMode } from '../installation';

const SECRET = 'a-pairing-secret-for-tests';

describe('the API', () => {
  const server = serverForSuite({ env: { PAIRING_SECRET: SECRET } });

  /** `fetch` would not let the Host header be set. */
  const statusOf = (path, headers, body?) =>
    new Promise((resolve, reject) => {
      const method = body === undefined ? 'GET' : 'POST';
      request(server.url + path, { method, headers }, answer =>
        resolve(answer.resume().statusCode)
      )
        .on('error', reject)
        .end(body);
    });

  test('local mode answers this machine, and others only when paired', async () => {
    const phone = { host: 'laptop.test' };
    const paired = { ...phone, 'x-pairing-secret': SECRET };
    expect(await statusOf('/health', {})).toBe(200);
    expect(await statusOf('/health', phone)).toBe(401);
    expect(await statusOf('/health', { 'x-forwarded-for': '127.0.0.1' })).toBe(
      401
    );
    expect(
      await statusOf('/health', { ...phone, 'x-pairing-secret': 'no' })
    ).toBe(401);
    expect(await statusOf('/health', paired)).toBe(200);
    const json = { ...paired, 'content-type': 'application/json' };
    const body = JSON.stringify({ now: '2030-01-01T00:00:00Z' });
    expect(await statusOf('/local/clock', json, body)).toBe(404);
  });

  test.each([
    ['application/json', '{"displayName":'],
    ['application/json', '[]'],
    ['application/json', '{"displayName":"x"}'],
    ['application/json', '{"birthDate":"1980-01-01"}'],
    ['application/json', '{"timezone":"Mars/Olympus"}'],
    ['application/json', JSON.stringify({ gender: 'x'.repeat(100_000) })],
    ['text/xml', '<name/>'],
  ])('a malformed %s body (%#) is INVALID_INPUT', async (type, body) => {
    const { token } = await server.signUp();
    const answer = await fetch(`${server.url}/v1/me`, {
      method: 'PATCH',
      headers: { authorization: `Bearer ${token}`, 'content-type': type },
      body,
    });
    expect([answer.status, (await answer.json()).code]).toEqual([
      400,
      'INVALID_INPUT',
    ]);
  });

  test('an id that cannot exist is answered like one that does not', async () => {
    const member = await server.signUp();
    const refusal = id => member.get(`/v1/sparks/${id}`).catch(String);
    expect(await refusal('x')).toBe(await refusal(member.id));
  });

  test('malformed socket events are refused, and the socket lives on', async () => {
    const device = await (await server.signUp()).connect();
    for (const [name, payload] of [
      ['room:join', null],
      ['room:join', { roomId: 7 }],
      ['constructor', {}],
    ]) {
      device.socket.emit(name, payload);
      expect(await codeOf(device.send(name, payload))).toBe('INVALID_INPUT');
    }
    expect(await codeOf(connect(server.url, { token: {} }))).toBe(
      'UNAUTHENTICATED'
    );
  });

  test('a socket whose session ends while it is let in is dropped', async () => {
    const member = await server.signUp();
    server.platform.realtime.io.use(async ({ handshake }, next) => {
      if (handshake.auth.token === member.token) {
        await member.post('/v1/auth/sign-out');
      }
      next();
    });
    const { socket } = await member.connect();
    await expect.poll(() => socket.connected, { timeout: 20_000 }).toBe(false);
  });

  test('a profile keeps text as text, and a move gives no extra reset', async () => {
    await server.setClock('2030-01-01T10:00:00Z');
    const member = await server.signUp();
    const displayName = `<b>'); drop--\u200fمريم`;
    const change = { displayName: ` ${displayName} `, timezone: 'Asia/Tokyo' };
    expect(await member.patch('/v1/me', change)).toMatchObject({
      displayName,
      limits: { resetsAt: '2030-01-02T00:00:00.000Z' },
    });
    await server.setClock('2030-01-02T00:00:00Z');
    const { limits } = await member.get('/v1/me');
    expect(limits.resetsAt).toBe('2030-01-03T15:00:00.000Z');
  });

  test('publishes itself as OpenAPI', async () => {
    const { info, paths } = await server.anyone.get('/openapi.json');
    const { schema } =
      paths['/v1/likes'].post.requestBody.content['application/json'];
    expect(schema.required).toEqual(['id', 'clipId']);
    expect(info.description).toContain('message:send');
  });

  test('a database serves one mode only', async () => {
    await expect(claimForMode(server.db, { local: false })).rejects.toThrow(
      /used in local mode/
    );
  });
});

test('the embedded database keeps everything across a restart', async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'lvm-restart-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  const env = { DATA_DIR, DATABASE_URL: '' };
  const first = await startTestServer({ env });
  const { token, name } = await first.signUp();
  await first.close();
  const second = await startTestServer({ env });
  const me = await apiClient(second.url, token).get('/v1/me');
  await second.close();
  expect(me.displayName).toBe(name);
});
