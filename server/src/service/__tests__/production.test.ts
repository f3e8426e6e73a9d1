import { randomUUID } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import getPort from 'get-port';
import pg from 'pg';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import { apiClient, buyPlus, codeOf } from '../../../testing/client';
import { runCommand } from '../../../testing/process';
import {
  FIRST_MODERATOR,
  hasProductionEngines,
  startProduction,
} from '../../../testing/production';
import { until } from '../../../testing/until';
import { packagePath } from '../../platform/paths';

const RECORDING = packagePath('server/assets/samples/campfire/video.mp4');

describe.skipIf(!hasProductionEngines)('two production nodes', () => {
  let cluster, front, worker, ann, bo, sparkId;

  const say = (socket, body) =>
    socket.send('message:send', { id: randomUUID(), sparkId, body });
  const dropOf = ({ socket }) => once(socket, 'disconnect');

  beforeAll(async () => {
    const METRICS_PORT = String(await getPort());
    cluster = await startProduction({
      nodes: [{ RUN_JOBS: '0', METRICS_PORT }, { TRUST_PROXY: '127.0.0.1' }],
    });
    [front, worker] = cluster.nodes;
    ann = await cluster.signUp(front);
    bo = await cluster.signUp(worker);
  }, 120_000);
  afterAll(() => cluster?.stop());

  it.each([
    ['mail', ' Cy@Example.COM ', 'cy@example.com'],
    ['the SMS webhook', '+1 (415) 555-0132', '+14155550132'],
  ])(
    'sends a code by %s that works on the other node',
    async (_, contact, to) => {
      const asked = await apiClient(front.url).post('/v1/auth/code', {
        contact,
      });
      expect(asked).toEqual({});
      const { me } = await apiClient(worker.url).post('/v1/auth/verify', {
        contact,
        code: cluster.inbox.codeFor(to),
        timezone: 'UTC',
        birthDate: '1990-01-01',
      });
      expect(me.role).toBe('member');
    }
  );

  it('says so when the mail server refuses', async () => {
    const body = { contact: 'bounce@example.com' };
    const asked = apiClient(front.url).post('/v1/auth/code', body);
    expect(await codeOf(asked)).toBe('UNAVAILABLE');
  });

  it('has nothing of local mode', async () => {
    const now = new Date().toISOString();
    expect(await codeOf(ann.post('/local/clock', { now }))).toBe('NOT_FOUND');
    const promotion = ann.post('/local/moderators', { userId: ann.id });
    expect(await codeOf(promotion)).toBe('NOT_FOUND');
    expect(await codeOf(buyPlus(ann))).toBe('BAD_RECEIPT');
    expect((await ann.get('/v1/lounge')).moments).toEqual([]);
  });

  it('keeps local mode away from its database', async () => {
    const { DATABASE_URL } = cluster.env;
    const { stderr } = await runCommand([], { DATABASE_URL, PORT: '0' });
    expect(stderr).toMatch(/used in production mode/);
  });

  it('starts no node whose relay or metrics port is taken', async () => {
    const taken = createSocket('udp4').bind(0, '127.0.0.1');
    onTestFinished(() => void taken.close());
    await once(taken, 'listening');
    const { port } = taken.address();
    const { METRICS_PORT } = front.env;
    const runs = await Promise.all(
      [{ RELAY_PORT: String(port) }, { METRICS_PORT }].map(own =>
        runCommand([], { ...cluster.env, PORT: '0', RUN_JOBS: '0', ...own })
      )
    );
    expect(runs.map(run => [run.exitCode, run.stderr])).toEqual([
      [
        1,
        `RELAY_PUBLIC_ADDRESS and RELAY_PORT cannot be used: bind EADDRINUSE 127.0.0.1:${port}`,
      ],
      [1, expect.stringMatching(/^METRICS_PORT cannot be used: .*EADDRINUSE/)],
    ]);
  });

  it('sends security headers', async () => {
    const { headers } = await fetch(`${front.url}/v1/me`);
    expect(headers.get('content-security-policy')).toMatch(
      /default-src 'self'.*frame-ancestors 'none'/
    );
    expect(headers.get('strict-transport-security')).toMatch(/max-age=\d+/);
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('referrer-policy')).toBe('no-referrer');
  });

  it('makes the first moderator, and takes operator commands', async () => {
    const first = await cluster.signUp(front, FIRST_MODERATOR);
    expect((await first.get('/v1/me')).role).toBe('moderator');
    const socket = await first.connect();
    await Promise.all([
      runCommand(['moderator', 'revoke', FIRST_MODERATOR], cluster.env),
      runCommand(['plus', 'grant', FIRST_MODERATOR, 'weekly'], cluster.env),
    ]);
    await socket.next('me:changed');
    expect(await first.get('/v1/me')).toMatchObject({
      role: 'member',
      limits: { likesPerDay: 100 },
    });
  });

  // Retried, since the rate's window may end between the last two calls.
  it('counts a rate across nodes', { retry: 1 }, async () => {
    const body = { contact: 'eager@example.com' };
    const ask = ({ url }) => codeOf(apiClient(url).post('/v1/auth/code', body));
    await until(async () => (await ask(front)) === 'RATE_LIMITED');
    expect(await ask(worker)).toBe('RATE_LIMITED');
  });

  it('believes a forwarded address only from a trusted proxy', async () => {
    const ask = ({ url }) =>
      fetch(`${url}/v1/auth/code`, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'x-forwarded-for': '127.9.9.9',
        },
        body: JSON.stringify({ contact: 'not a contact' }),
      }).then(async answer => (await answer.json()).code);
    await until(async () => (await ask(worker)) === 'RATE_LIMITED', 30_000, 0);
    expect(await ask(front)).toBe('INVALID_INPUT');
  });

  it('carries a clip, a Spark and a message from node to node', async () => {
    const members = [ann, bo];
    const [annHears, boHears] = await Promise.all(
      members.map(member => member.connect())
    );
    await Promise.all(
      members.map(async member => {
        const { id } = await member.post(
          '/v1/clips?kind=lounge',
          readFileSync(RECORDING)
        );
        const isLive = async () =>
          (await member.get(`/v1/clips/${id}`)).status === 'live';
        await until(isLive, 50_000, 250);
      })
    );
    for (const member of members) {
      const [{ clipId, videoUrl }] = (await member.get('/v1/lounge')).moments;
      const part = await fetch(front.url + videoUrl, {
        headers: { range: 'bytes=4-7' },
      });
      expect(await part.text()).toBe('ftyp');
      await member.post('/v1/likes', { id: randomUUID(), clipId });
    }
    sparkId = (await annHears.next('spark:new')).id;
    expect((await boHears.next('spark:new')).id).toBe(sparkId);
    const sent = await say(annHears, 'A private word');
    expect(await boHears.next('message:new')).toEqual(sent);
  }, 120_000);

  it('keeps one Knock quota and one room for both nodes', async () => {
    const drafts = await Promise.all(
      [front, worker].map(async node => {
        const clip = await ann
          .on(node)
          .post('/v1/clips?kind=knock', readFileSync(RECORDING));
        return [node, { id: randomUUID(), clipId: clip.id }];
      })
    );
    const sockets = await Promise.all([ann.connect(), bo.connect()]);
    const codes = await Promise.all(
      drafts.map(([node, draft]) =>
        codeOf(ann.on(node).post(`/v1/sparks/${sparkId}/knocks`, draft))
      )
    );
    expect(codes.toSorted()).toEqual(['KNOCK_LIMIT', 'OK']);

    const knock = await until(
      async () => (await bo.get('/v1/knocks')).knocks[0],
      50_000,
      250
    );
    const { id: roomId } = await bo.post(`/v1/knocks/${knock.id}/accept`);
    await Promise.all(sockets.map(one => one.send('room:join', { roomId })));
    const bothPresent = ({ members }) =>
      members.filter(seat => seat.state === 'present').length === 2;
    await Promise.all(sockets.map(one => one.next('room:update', bothPresent)));
    await Promise.all(sockets.map(one => one.send('room:leave', { roomId })));
  }, 120_000);

  it('closes a socket on one node when its session ends on the other', async () => {
    const cy = await cluster.signUp(front);
    const dropped = dropOf(await cy.connect());
    await cy.on(worker).post('/v1/auth/sign-out');
    expect((await dropped)[0]).toBe('io server disconnect');
  });

  it("deletes a suspended member's account at the operator's command", async () => {
    const cy = await cluster.signUp(front);
    const database = new pg.Client(cluster.env.DATABASE_URL);
    await database.connect();
    await database.query(
      `update users set status = 'suspended' where id = $1`,
      [cy.id]
    );
    await database.end();
    const { stdout } = await runCommand(['delete', cy.contact], cluster.env);
    expect(stdout).toBe(`${cy.contact} no longer has an account.`);
    expect(await codeOf(cy.get('/v1/me'))).toBe('UNAUTHENTICATED');
  });

  it('serves metrics on their own port only', async () => {
    const own = await fetch(
      `http://127.0.0.1:${front.env.METRICS_PORT}/metrics`
    );
    const metrics = await own.text();
    expect(metrics).toContain(
      'http_request_duration_seconds_count{method="POST",route="/v1/likes",status="200"} 1'
    );
    expect(metrics).toMatch(
      /socket_command_duration_seconds_count{command="message:send",result="OK"} 1/
    );
    expect(metrics).toMatch(/^jobs_waiting{job=".+"} 0$/m);
    expect((await fetch(`${front.url}/metrics`)).status).toBe(404);
  });

  it('logs requests as JSON, with nothing private', () => {
    const log = front.log() + worker.log();
    const entries = log
      .trim()
      .split('\n')
      .map(line => JSON.parse(line));
    expect(entries).toContainEqual(
      expect.objectContaining({ route: '/v1/likes', status: 200 })
    );
    for (const secret of [
      ann.token,
      '@example.com',
      '4155550132',
      'private word',
      'pass=',
      'is your',
    ]) {
      expect(log).not.toContain(secret);
    }
  });

  it('works while Redis is away, and then has clients reconnect', async () => {
    const [annHears, boHears] = await Promise.all([
      ann.connect(),
      bo.connect(),
    ]);
    const dropped = Promise.all([annHears, boHears].map(dropOf));
    await cluster.redis.halt();
    const missed = await say(annHears, 'Anyone there?');
    await cluster.redis.start();
    expect((await dropped).map(([reason]) => reason)).toEqual([
      'transport close',
      'transport close',
    ]);

    const { messages } = await bo.get(`/v1/sparks/${sparkId}/messages`);
    expect(messages.at(-1)).toEqual(missed);
    const back = await bo.connect();
    const sent = await say(await ann.connect(), 'There you are');
    expect(await back.next('message:new')).toEqual(sent);
  });

  it('has clients reconnect when another node dies', async () => {
    const dropped = dropOf(await ann.connect());
    await worker.halt('SIGKILL');
    expect((await dropped)[0]).toBe('transport close');
  });

  it('finishes a call that is under way before it stops', async () => {
    const dropped = dropOf(await ann.connect());
    const call = request(`${front.url}/v1/me`, {
      method: 'PATCH',
      headers: {
        authorization: `Bearer ${ann.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(call, 'continue');
    const stopped = front.halt('SIGTERM');
    await dropped;
    call.end(JSON.stringify({ displayName: 'Just in time' }));
    const [response] = await once(call, 'response');
    expect(response.resume().statusCode).toBe(200);
    expect(await stopped).toBe(0);
  });
});
