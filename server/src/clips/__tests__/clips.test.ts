import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { cpSync, existsSync } from 'node:fs';
import { request } from 'node:http';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { CLIP, DAY_MS, HOUR_MS, MINUTE_MS } from '@lvm/core';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { codeOf } from '../../../testing/client';
import { serverForSuite } from '../../../testing/suite';
import { until } from '../../../testing/until';
import { transact } from '../../platform/transact';
import { clips, reports, users } from '../../schema';
import { approveClip, purgeClips, removeClip } from '..';
import { readMember } from '../../profiles/people';
import { FRAME_SIZE } from '../scorer';
import { colorsOf, recording, settled, statusOf, upload } from './support';

const PLAIN = 'no-sound.mp4';
const scorer = vi.fn();
const server = serverForSuite({ env: { RATE_LIMITS: '1' }, parts: { scorer } });
beforeEach(() => void scorer.mockReset().mockResolvedValue(0));

const stored = (clip, name = '') =>
  existsSync(
    join(server.platform.config.DATA_DIR, 'files/clips', clip.id, name)
  );
const shownClipId = async member =>
  (await readMember(server, member.id)).liveClipId;
const publish = async (member, kind?) =>
  settled(member, await upload(member, PLAIN, kind));

/** Holds the next screening until the function that it answers with is given a score. */
function holdScreening() {
  let release;
  const score = new Promise(resolve => (release = resolve));
  scorer.mockReturnValueOnce(score);
  return release;
}

function post(member, headers, body?) {
  return new Promise(resolve => {
    const call = request(`${server.url}/v1/clips?kind=lounge`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${member.token}`,
        'content-type': 'video/mp4',
        ...headers,
      },
    });
    call.on('response', response =>
      resolve(json(response).finally(() => call.destroy()))
    );
    if (body) Readable.from(body).pipe(call);
    else call.flushHeaders();
  });
}

describe('an upload', () => {
  it.each([
    ['0.5-seconds.mp4', 'lounge', false, 'CLIP_TOO_SHORT'],
    ['11.5-seconds.mp4', 'lounge', false, 'CLIP_TOO_LONG'],
    ['11.5-seconds.mp4', 'knock', true, 'CLIP_TOO_LONG'],
    ['22-seconds.mp4', 'lounge', true, 'CLIP_TOO_LONG'],
    ['over-4k.mp4', 'lounge', false, 'CLIP_TOO_LARGE'],
    ['sound-only.mp4', 'lounge', false, 'CLIP_INVALID'],
    ['make.sh', 'lounge', false, 'CLIP_INVALID'],
    [PLAIN, 'story', false, 'INVALID_INPUT'],
  ])('of %s as %s (Plus: %s) is %s', async (name, kind, plus, code) => {
    const member = await server.signUp({ plus });
    expect(await codeOf(upload(member, name, kind))).toBe(code);
    expect(await server.db.$count(clips, eq(clips.ownerId, member.id))).toBe(0);
  });

  it.each([
    ['10.8-seconds.mp4', false, 10],
    ['11.5-seconds.mp4', true, 11.5],
    ['20.5-seconds.mp4', true, 20],
  ])('of %s (Plus: %s) is kept at %s s', async (name, plus, durationSec) => {
    const member = await server.signUp({ plus });
    const clip = await settled(member, await upload(member, name));
    expect(clip).toMatchObject({ status: 'live', durationSec });
    const [frames] = scorer.mock.calls[0];
    expect(frames).toHaveLength(Math.ceil(parseFloat(name)));
  });

  it('that is empty, cut short or a playlist is invalid', async () => {
    const member = await server.signUp();
    const playlist = Buffer.from("ffconcat version 1.0\nfile 'source'\n");
    for (const bytes of [
      Buffer.alloc(0),
      recording('phone.mov').subarray(0, 4000),
      playlist,
    ]) {
      expect(await codeOf(upload(member, bytes))).toBe('CLIP_INVALID');
    }
  });

  it('that broke off is measured by what arrived', async () => {
    const whole = recording('no-length.webm');
    const clip = await upload(
      await server.signUp(),
      whole.subarray(0, whole.length * 0.8)
    );
    expect(clip.durationSec).toBeLessThan(1.8);
    await expect.poll(() => scorer).toHaveBeenCalled();
  });

  it("is taken with a browser's own content type", async () => {
    const type = { 'content-type': 'video/webm;codecs=vp8,opus' };
    const member = await server.signUp();
    const clip = await post(member, type, [recording('no-length.webm')]);
    expect((await settled(member, clip)).status).toBe('live');
  });

  it('over 100 MB is refused before it is sent, or as it passes the limit', async () => {
    const member = await server.signUp();
    const tooLarge = { code: 'CLIP_TOO_LARGE' };
    expect(
      await post(member, { 'content-length': CLIP.maxBytes + 1 })
    ).toMatchObject(tooLarge);
    expect(
      await post(member, {}, Array(102).fill(Buffer.alloc(2 ** 20)))
    ).toMatchObject(tooLarge);
  });

  it('that its member gives up before the answer becomes no clip', async () => {
    const member = await server.signUp();
    const { files } = server.platform;
    const put = files.put;
    const call = request(`${server.url}/v1/clips?kind=lounge`, {
      method: 'POST',
      headers: { authorization: `Bearer ${member.token}` },
    });
    let workshop;
    vi.spyOn(files, 'put').mockImplementation(async (key, path) => {
      if (key.endsWith('/source')) {
        const hungUp = once(call, 'error');
        // The server ends its side in turn, and that is the client's error.
        call.socket.end();
        await hungUp;
        workshop = dirname(path);
      }
      await put(key, path);
    });
    call.end(recording(PLAIN));
    await until(() => workshop && !existsSync(workshop));
    files.put.mockRestore();
    expect(await server.db.$count(clips, eq(clips.ownerId, member.id))).toBe(0);
  });

  it('needs the terms, and is only for its owner to follow', async () => {
    const [member, other] = await server.members(2);
    const clip = await publish(member);
    expect(await codeOf(other.get(`/v1/clips/${clip.id}`))).toBe('NOT_FOUND');
    await server.db
      .update(users)
      .set({ termsVersion: 0 })
      .where(eq(users.id, other.id));
    expect(await codeOf(upload(other, PLAIN))).toBe('TERMS_REQUIRED');
  });

  it('is described with its body', async () => {
    const { paths } = await server.anyone.get('/openapi.json');
    expect(paths['/v1/clips'].post).toMatchObject({
      parameters: [{ name: 'kind' }],
      requestBody: { content: { 'video/*': { schema: { format: 'binary' } } } },
    });
  });

  it('is refused past the rate limit', async () => {
    await server.setClock(
      Math.ceil(server.platform.clock.now().getTime() / HOUR_MS) * HOUR_MS
    );
    const member = await server.signUp();
    const rate = { name: 'uploads', calls: 30, perMs: 10 * MINUTE_MS };
    await publish(member);
    for (let used = 1; used < rate.calls; used += 1)
      await server.platform.limit(rate, member.id);
    expect(await codeOf(upload(member, PLAIN))).toBe('RATE_LIMITED');
  });
});

describe('screening', () => {
  it.each(['phone.mov', 'hevc.mov'])('sees %s upright', async name => {
    const member = await server.signUp();
    await settled(member, await upload(member, name));
    const [frames] = scorer.mock.calls[0];
    const side = { width: FRAME_SIZE, height: FRAME_SIZE };
    expect(frames.map(frame => colorsOf(frame, side))).toEqual(
      Array(2).fill({ top: 'red', bottom: 'blue' })
    );
  });

  it.each([
    ['0.69', async () => 0.69, 'live'],
    ['0.7', async () => 0.7, 'pending'],
    ['no number', async () => NaN, 'pending'],
    ['a failure', () => Promise.reject(new Error('No model')), 'pending'],
  ])('with %s decides the status', async (_, score, status) => {
    scorer.mockImplementation(score);
    const clip = await publish(await server.signUp());
    expect(clip).toMatchObject({ status, underReview: status === 'pending' });
  });

  it('leaves the previous clip live until a moderator approves its successor', async () => {
    const member = await server.signUp();
    const first = await publish(member);
    scorer.mockResolvedValue(0.9);
    const second = await publish(member);
    expect(await shownClipId(member)).toBe(first.id);

    const socket = await member.connect();
    await transact(server.platform, [member.id], tx =>
      approveClip(tx, second.id)
    );
    await socket.next('me:changed');
    socket.close();
    expect(await shownClipId(member)).toBe(second.id);
    expect(await statusOf(server, first.videoUrl)).toBe(404);
    expect(await statusOf(server, second.videoUrl)).toBe(200);
  });

  it('keeps the later upload when the earlier one finishes last', async () => {
    const member = await server.signUp();
    const release = holdScreening();
    const earlier = await upload(member, PLAIN);
    await expect.poll(() => scorer).toHaveBeenCalled();
    const later = await publish(member);
    release(0);
    expect((await settled(member, earlier)).status).toBe('removed');
    expect(await shownClipId(member)).toBe(later.id);
  });

  it('does not bring a replaced take back when its successor is removed', async () => {
    const member = await server.signUp();
    const release = holdScreening();
    const earlier = await upload(member, PLAIN);
    await expect.poll(() => scorer).toHaveBeenCalled();
    const later = await publish(member);
    await transact(server.platform, [member.id], tx =>
      removeClip(tx, later.id)
    );
    release(0);
    expect((await settled(member, earlier)).status).toBe('removed');
    expect(await shownClipId(member)).toBeNull();
  });
});

describe('files', () => {
  it('lose the upload, with its metadata, once the clip is encoded', async () => {
    const clip = await publish(await server.signUp());
    await expect.poll(() => stored(clip, 'source')).toBe(false);
    expect(stored(clip, 'video.mp4')).toBe(true);
  });

  it('of an upload that never became a clip go after an hour, half-written or whole', async () => {
    const { files, config } = server.platform;
    const put = files.put;
    let folder;
    vi.spyOn(files, 'put').mockImplementationOnce(async (key, path) => {
      await put(key, path);
      folder = join(config.DATA_DIR, 'files', dirname(key));
      cpSync(path, join(folder, 'source.parts/half'));
      throw new Error('The node died');
    });
    expect(await codeOf(upload(await server.signUp(), PLAIN))).toBe(
      'UNAVAILABLE'
    );
    expect(existsSync(folder)).toBe(true);
    await server.advance(HOUR_MS);
    await expect.poll(() => existsSync(folder)).toBe(false);
  });

  it('go when a clip is purged in the middle of its job', async () => {
    const member = await server.signUp();
    const release = holdScreening();
    const clip = await upload(member, PLAIN);
    await expect
      .poll(() => stored(clip, 'video.mp4') && stored(clip, 'poster.jpg'))
      .toBe(true);
    await transact(server.platform, [member.id], tx =>
      purgeClips(tx, [clip.id])
    );
    release(0);
    await expect.poll(() => stored(clip)).toBe(false);
    expect(await shownClipId(member)).toBeNull();
  });

  it('of replaced and never-sent clips are purged, but evidence waits for its report', async () => {
    const [member, reporter] = await server.members(2);
    const replaced = await publish(member);
    const evidence = await publish(member);
    const current = await publish(member);
    const unsent = await publish(member, 'knock');
    const id = randomUUID();
    await server.db.insert(reports).values({
      id,
      reporterId: reporter.id,
      targetUserId: member.id,
      contextType: 'clip',
      contextId: evidence.id,
      evidenceClipId: evidence.id,
      reason: 'spam',
      status: 'open',
      createdAt: server.platform.clock.now(),
    });
    const kept = () =>
      [unsent, replaced, evidence, current].map(clip => stored(clip));

    await server.advance(DAY_MS + 1);
    await expect.poll(kept).toEqual([false, true, true, true]);
    await server.advance(6 * DAY_MS);
    await expect.poll(kept).toEqual([false, false, true, true]);
    await server.db
      .update(reports)
      .set({ status: 'dismissed' })
      .where(eq(reports.id, id));
    await server.advance(1);
    await expect.poll(kept).toEqual([false, false, false, true]);
    expect(await server.db.$count(clips, eq(clips.ownerId, member.id))).toBe(1);
  });
});
