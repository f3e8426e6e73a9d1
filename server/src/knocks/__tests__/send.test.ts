import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@lvm/core';
import { eq } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { buyPlus, codeOf } from '../../../testing/client';
import { giveClip } from '../../../testing/clips';
import {
  knockDraft,
  knocksLeft,
  sendKnock,
  sparkPair,
} from '../../../testing/knocks';
import { hasPostgres } from '../../../testing/postgres';
import { decide, newModerator, report } from '../../../testing/safety';
import { makeSpark } from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';
import { approveClip, removeClip } from '../../clips';
import { recording, upload } from '../../clips/__tests__/support';
import { insertClip } from '../../clips/status';
import { transact } from '../../platform/transact';
import { users } from '../../schema';

const server = serverForSuite({ postgres: hasPostgres });
const inbox = async member => (await member.get('/v1/knocks')).knocks;
const timeline = (member, sparkId, query = '') =>
  member.get(`/v1/sparks/${sparkId}/knocks${query}`);
const fetchStatus = async path => (await fetch(server.url + path)).status;

describe('sending', () => {
  test('a Knock arrives live, waits in the inbox and plays', async () => {
    const { sender, recipient, sparkId } = await sparkPair(server);
    const socket = await recipient.connect();
    const sent = await sendKnock(server, sender, sparkId);

    const arrived = await socket.next('knock:new');
    expect(arrived).toMatchObject({
      id: sent.id,
      sparkId,
      status: 'sent',
      from: { id: sender.id, displayName: 'Sample Ana' },
    });
    expect(await inbox(recipient)).toEqual([arrived]);
    expect(await inbox(sender)).toEqual([]);
    expect(await fetchStatus(arrived.videoUrl)).toBe(200);
    socket.close();
  });

  test('each side and each Spark has its own quota', async () => {
    const { sender, recipient, sparkId } = await sparkPair(server);
    const second = await makeSpark(server, sender, await server.signUp());
    await sendKnock(server, sender, sparkId);

    const { limits } = await sender.get('/v1/me');
    await expect(sendKnock(server, sender, sparkId)).rejects.toMatchObject({
      code: 'KNOCK_LIMIT',
      retryAt: limits.resetsAt,
    });
    expect(await knocksLeft(sender, sparkId)).toBe(0);
    expect(await knocksLeft(sender, second)).toBe(1);
    expect(await knocksLeft(recipient, sparkId)).toBe(1);
  });

  test('a send refused for the quota succeeds as it was once Plus is bought', async () => {
    const { sender, sparkId } = await sparkPair(server);
    await sendKnock(server, sender, sparkId);
    const draft = await knockDraft(server, sender);
    const send = () => codeOf(sendKnock(server, sender, sparkId, draft));

    expect(await send()).toBe('KNOCK_LIMIT');
    await buyPlus(sender);
    expect(await send()).toBe('OK');
    expect(await knocksLeft(sender, sparkId)).toBe(3);
  });

  test('a repeat gives the first Knock, and its id fits no other body', async () => {
    const { sender, recipient, sparkId } = await sparkPair(server);
    const draft = await knockDraft(server, sender);
    const first = await sendKnock(server, sender, sparkId, draft);

    expect(first.id).toBe(draft.id);
    expect(await sendKnock(server, sender, sparkId, draft)).toEqual(first);
    const other = sendKnock(server, sender, sparkId, { id: draft.id });
    expect(await codeOf(other)).toBe('INVALID_INPUT');
    expect(await inbox(recipient)).toHaveLength(1);

    const theirs = await sendKnock(server, recipient, sparkId, {
      id: draft.id,
    });
    expect(theirs.from.id).toBe(recipient.id);
  });

  test('bad input is refused by name and spends nothing', async () => {
    const pair = await sparkPair(server, { plus: true });
    const { sender, recipient, sparkId } = pair;
    const stranger = await server.signUp();
    const used = await sendKnock(server, sender, sparkId);
    const removed = await giveClip(server, sender, { kind: 'knock' });
    await transact(server.platform, [sender.id], tx => removeClip(tx, removed));
    const refusal = (fields, id = sparkId) =>
      codeOf(sendKnock(server, sender, id, fields));

    const theirs = await giveClip(server, recipient, { kind: 'knock' });
    expect(await refusal({ clipId: theirs })).toBe('NOT_FOUND');
    expect(await refusal({ clipId: randomUUID() })).toBe('NOT_FOUND');
    expect(await refusal({ clipId: used.clipId })).toBe('INVALID_INPUT');
    expect(await refusal({ clipId: removed })).toBe('CLIP_INVALID');
    const lounge = await giveClip(server, sender, { durationSec: 20 });
    expect(await refusal({ clipId: lounge })).toBe('INVALID_INPUT');
    expect(await refusal({ id: 'not an id' })).toBe('INVALID_INPUT');
    expect(await refusal({ teamId: randomUUID() })).toBe('NO_TEAM');
    const notMine = await makeSpark(server, recipient, stranger);
    expect(await refusal({}, notMine)).toBe('NOT_FOUND');
    const ended = await makeSpark(server, sender, stranger);
    await stranger.delete(`/v1/sparks/${ended}`);
    expect(await refusal({}, ended)).toBe('NOT_FOUND');

    expect(await knocksLeft(sender, sparkId)).toBe(4);
    expect(await inbox(recipient)).toHaveLength(1);
  });

  test('the timeline pages through both directions, for the pair alone', async () => {
    const pair = await sparkPair(server, { plus: true });
    const { sender, recipient, sparkId } = pair;
    const ids = [];
    for (const member of [sender, recipient, sender]) {
      ids.unshift((await sendKnock(server, member, sparkId)).id);
    }

    const first = await timeline(recipient, sparkId, '?limit=2');
    const query = `?limit=2&cursor=${first.nextCursor}`;
    const rest = await timeline(recipient, sparkId, query);
    expect([...first.knocks, ...rest.knocks].map(k => k.id)).toEqual(ids);
    expect(rest.nextCursor).toBeNull();
    const stranger = await server.signUp();
    expect(await codeOf(timeline(stranger, sparkId))).toBe('NOT_FOUND');
    expect(await codeOf(stranger.get(`/v1/knocks/${ids[0]}`))).toBe(
      'NOT_FOUND'
    );
  });
});

test("a suspended or hidden sender's Knock is withheld until they are cleared", async () => {
  const { sender, recipient, sparkId } = await sparkPair(server);
  const knock = await sendKnock(server, sender, sparkId);
  const accept = () => codeOf(recipient.post(`/v1/knocks/${knock.id}/accept`));
  const mark = standing =>
    server.db.update(users).set(standing).where(eq(users.id, sender.id));

  await mark({ status: 'suspended' });
  expect([await inbox(recipient), await accept()]).toEqual([
    [],
    'KNOCK_CLOSED',
  ]);
  await mark({ status: 'active', hiddenByReports: true });
  expect([await inbox(recipient), await accept()]).toEqual([[], 'NOT_FOUND']);
  expect((await timeline(recipient, sparkId)).knocks).toEqual([]);
  await mark({ hiddenByReports: false });
  expect(await accept()).toBe('OK');
});

test('a Knock sent while reports hide its sender gets its 24 hours after their review', async () => {
  const { sender, recipient, sparkId } = await sparkPair(server, {
    plus: true,
  });
  const earlier = await sendKnock(server, sender, sparkId);
  const socket = await recipient.connect();
  const reports = [];
  for (const reporter of await server.members(3)) {
    const message = await makeSpark(server, reporter, sender);
    reports.push(await report(reporter, sender, { message }));
  }
  expect((await socket.next('knock:update')).id).toBe(earlier.id);
  const knock = await sendKnock(server, sender, sparkId);
  expect(knock.delivery).toBe('review');
  await server.advance(3 * DAY_MS);
  expect(await inbox(recipient)).toEqual([]);

  await decide(await newModerator(server), reports[0].id, 'dismiss');
  expect((await socket.next('knock:new')).id).toBe(knock.id);
  await server.advance(23 * HOUR_MS);
  expect(await inbox(recipient)).toMatchObject([{ id: knock.id }]);
});

test('a recording that is taken in but cannot be decoded gives the Knock back', async () => {
  const { sender, recipient, sparkId } = await sparkPair(server);
  const file = recording('hevc.mov');
  const box = file.indexOf('mdat') - 4;
  const headerOnly = file.fill(0, box + 8, box + file.readUInt32BE(box));
  // The job waits for its file until the Knock has been sent.
  const { files } = server.platform;
  let release;
  const sent = new Promise(resolve => (release = resolve));
  vi.spyOn(files, 'read').mockImplementationOnce(key =>
    sent.then(() => files.read(key))
  );
  const { id: clipId } = await upload(sender, headerOnly, 'knock');
  const socket = await sender.connect();
  await sendKnock(server, sender, sparkId, { clipId });
  expect(await knocksLeft(sender, sparkId)).toBe(0);

  release();
  await socket.next('knock:update', ({ status }) => status === 'expired');
  expect(await knocksLeft(sender, sparkId)).toBe(1);
  expect((await timeline(recipient, sparkId)).knocks).toEqual([]);
  socket.close();
});

describe('a clip that waits for a moderator', () => {
  async function heldKnock() {
    const pair = await sparkPair(server);
    const { sender, sparkId } = pair;
    const asSender = work => transact(server.platform, [sender.id], work);
    const { id: clipId } = await asSender(tx =>
      insertClip(tx, sender.id, 'knock', { durationSec: 3, heldAt: tx.now })
    );
    return {
      ...pair,
      knock: await sendKnock(server, sender, sparkId, { clipId }),
      moderate: verdict => asSender(tx => verdict(tx, clipId)),
    };
  }

  test('reaches no one until it is live, and then has its full 24 hours', async () => {
    const { sender, recipient, sparkId, knock, moderate } = await heldKnock();
    expect(knock).toMatchObject({ status: 'sent', delivery: 'review' });
    expect(await knocksLeft(sender, sparkId)).toBe(0);
    expect(await inbox(recipient)).toEqual([]);
    expect((await timeline(recipient, sparkId)).knocks).toEqual([]);
    const accept = () =>
      codeOf(recipient.post(`/v1/knocks/${knock.id}/accept`));
    expect(await accept()).toBe('NOT_FOUND');

    await server.advance(2 * DAY_MS);
    const socket = await recipient.connect();
    await moderate(approveClip);
    expect((await socket.next('knock:new')).id).toBe(knock.id);
    await server.advance(23 * HOUR_MS);
    expect(await accept()).toBe('OK');
    socket.close();
  });

  test('once removed, ends the Knock with no refund and tells the sender', async () => {
    const { sender, recipient, sparkId, knock, moderate } = await heldKnock();
    const socket = await sender.connect();
    await moderate(removeClip);

    expect((await socket.next('knock:update')).status).toBe('expired');
    expect(await sender.get(`/v1/knocks/${knock.id}`)).toMatchObject({
      status: 'expired',
      delivery: 'removed',
    });
    expect(await knocksLeft(sender, sparkId)).toBe(0);
    expect((await timeline(recipient, sparkId)).knocks).toEqual([]);
    socket.close();
  });

  test('is not delivered after Unspark', async () => {
    const { recipient, sparkId, knock, moderate } = await heldKnock();
    await recipient.delete(`/v1/sparks/${sparkId}`);
    await moderate(approveClip);

    expect(await inbox(recipient)).toEqual([]);
    const read = recipient.get(`/v1/knocks/${knock.id}`);
    expect(await codeOf(read)).toBe('NOT_FOUND');
  });
});
