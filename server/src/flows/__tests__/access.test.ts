import { commands } from '@lvm/core/wire';
import { beforeAll, expect, it } from 'vitest';
import { apiClient } from '../../../testing/client';
import { giveClip } from '../../../testing/clips';
import { newModerator, suspend } from '../../../testing/safety';
import { serverForSuite } from '../../../testing/suite';
import { openSession } from '../../auth/sessions';
import { mediaPass } from '../../platform/mediaAddress';
import { scopeOf } from '../../platform/platform';
import { ACCESS, addModeration, buildScene } from './accessTable';

const server = serverForSuite();
const outsiders = {};
let moderator;

beforeAll(async () => {
  moderator = await newModerator(server);
  const [open, blocked, suspended, deleted] = await Promise.all(
    [1, 2, 3, 4].map(async () =>
      addModeration(await buildScene(server, moderator))
    )
  );
  const stranger = await server.signUp();
  await giveClip(server, stranger);
  // A block costs no one a seat that they already hold, so this one is given up.
  const socket = await blocked.insider.connect();
  await socket.send('room:leave', { roomId: blocked.roomId });
  await blocked.owner.post('/v1/blocks', { userId: blocked.insider.id });
  await suspend(server, moderator, suspended.insider);
  await deleted.insider.delete('/v1/me');
  Object.assign(outsiders, {
    stranger: { scene: open, member: stranger },
    blocked: { scene: blocked, member: blocked.insider },
    suspended: { scene: suspended, member: suspended.insider },
    deleted: { scene: deleted, member: deleted.insider },
    nobody: { scene: open },
  });
});

async function askForMedia(method, path, clipId, member) {
  const pass = member
    ? mediaPass(scopeOf(server.platform), member.id, clipId)
    : 'none';
  const address = `${server.url}${path.replace(':id', clipId)}?pass=${pass}`;
  const response = await fetch(address, { method });
  const code = { 200: 'OK', 404: 'NOT_FOUND' }[response.status];
  return { code, answer: await response.text() };
}

/** Each call has a session of its own, which even a deleted account is given. */
async function attempt(name, scene, member) {
  const row = ACCESS[name];
  const token =
    member && (await openSession(scopeOf(server.platform), member.id));
  const client = apiClient(server.url, token);
  const input = await row.input?.(scene, member ?? scene.insider);
  const [method, path] = name.split(' ');
  if (row.signed) return askForMedia(method, path, scene[row.id], member);
  let socket;
  try {
    if (path) {
      const address =
        path.replace(/:\w+/, scene[row.id]) + (row.query?.(scene) ?? '');
      return {
        code: 'OK',
        answer: await client[method.toLowerCase()](address, input),
      };
    }
    socket = await client.connect();
    if (row.seated)
      await socket.send('room:join', { roomId: scene.roomId }).catch(() => {});
    return { code: 'OK', answer: await socket.send(name, input) };
  } catch (error) {
    return { code: error.code, answer: error.message };
  } finally {
    socket?.close();
  }
}

it('has a row for every route and every socket command', async () => {
  const { paths } = await server.anyone.get('/openapi.json');
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      method => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`
    )
  );
  expect(Object.keys(ACCESS).sort()).toEqual(
    [...routes, ...Object.keys(commands)].sort()
  );
});

const rows = Object.entries(ACCESS);

it.each(rows)(
  '%s gives outsiders what its row says, and no more',
  async (name, row) => {
    const unknown = row.open === 'public' ? row.stranger : 'UNAUTHENTICATED';
    const codes = {};
    for (const [who, { scene, member }] of Object.entries(outsiders)) {
      const { code, answer } = await attempt(name, scene, member);
      codes[who] = code;
      if (who === row.namesOwnerTo) continue;
      expect.soft(JSON.stringify(answer), who).not.toContain(scene.owner.id);
    }
    expect(codes).toEqual({
      stranger: row.stranger,
      blocked: row.blocked ?? row.stranger,
      suspended: row.open ? row.stranger : 'SUSPENDED',
      deleted: unknown,
      nobody: unknown,
    });
  }
);

// Else a mistake in a row would pass for a refusal.
it.each(rows.filter(([, row]) => row.stranger === 'NOT_FOUND'))(
  '%s lets in the one it is for',
  async (name, row) => {
    const scene = await buildScene(server, moderator);
    const moderates = name.includes('/moderation/');
    if (moderates) await addModeration(scene);
    await row.prepare?.(scene);
    const { code } = await attempt(
      name,
      scene,
      moderates ? moderator : scene.insider
    );
    expect(code).toBe(row.insider ?? 'OK');
  }
);
