import { readFileSync } from 'node:fs';
import { DAY_MS } from '@lvm/core';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { giveClip } from '../../../testing/clips';
import { makeSpark } from '../../../testing/sparks';
import { serverForSuite } from '../../../testing/suite';
import { clipAddresses } from '../../platform/mediaAddress';
import { packagePath } from '../../platform/paths';
import { scopeOf } from '../../platform/platform';
import { transact } from '../../platform/transact';
import { blocks, clips, knocks, reports, users } from '../../schema';
import { removeClip, SAMPLE_CLIPS } from '..';
import { readRange } from '../range';
import { download, statusOf } from './support';

const server = serverForSuite();
const FILE = readFileSync(
  packagePath('server/assets/samples/sunset/video.mp4')
);

const addresses = (viewer, clipId) =>
  clipAddresses(scopeOf(server.platform), viewer.id, clipId);
const change = (table, id, values) =>
  server.db.update(table).set(values).where(eq(table.id, id));
const now = () => server.platform.clock.now();

/** The names of those in `people` who are served the clip. */
async function servedTo(people, clipId) {
  const names = [];
  for (const [name, viewer] of Object.entries(people)) {
    const { videoUrl, posterUrl } = addresses(viewer, clipId);
    const status = await statusOf(server, videoUrl);
    expect([200, 404]).toContain(status);
    expect(await statusOf(server, posterUrl)).toBe(status);
    if (status === 200) names.push(name);
  }
  return names.join(' ');
}

async function cast(kind = 'lounge') {
  const [owner, viewer, moderator] = await server.members(3);
  await change(users, moderator.id, { role: 'moderator' });
  const clipId = await giveClip(server, owner, { kind });
  return {
    owner,
    viewer,
    clipId,
    served: (more?) => servedTo({ owner, viewer, moderator, ...more }, clipId),
  };
}

describe('who is served', () => {
  it('a live Lounge clip: whoever may see its owner, asked on each request', async () => {
    const { owner, viewer, served } = await cast();
    expect(await served()).toBe('owner viewer moderator');
    await change(users, owner.id, { hiddenByReports: true });
    expect(await served()).toBe('owner');
    await change(users, owner.id, {
      hiddenByReports: false,
      status: 'suspended',
    });
    expect(await served()).toBe('');
    await change(users, owner.id, { status: 'active' });
    await change(users, viewer.id, { status: 'suspended' });
    expect(await served()).toBe('owner moderator');
    await change(users, viewer.id, { status: 'active' });
    await server.db
      .insert(blocks)
      .values({ blockerId: owner.id, blockedId: viewer.id, createdAt: now() });
    expect(await served()).toBe('owner moderator');
  });

  it('a pending clip: its owner, and a moderator once it is held', async () => {
    const { clipId, served } = await cast();
    await change(clips, clipId, { status: 'pending' });
    expect(await served()).toBe('owner');
    await change(clips, clipId, { heldAt: now() });
    expect(await served()).toBe('owner moderator');
  });

  it('a removed clip: only a moderator, while a report on it is open', async () => {
    const { owner, viewer, clipId, served } = await cast();
    await transact(server.platform, [owner.id], tx => removeClip(tx, clipId));
    expect(await served()).toBe('');
    const [report] = await server.db
      .insert(reports)
      .values({
        reporterId: viewer.id,
        targetUserId: owner.id,
        contextType: 'clip',
        contextId: clipId,
        evidenceClipId: clipId,
        reason: 'spam',
        status: 'open',
        createdAt: now(),
      })
      .returning();
    expect(await served()).toBe('moderator');
    await change(reports, report.id, { status: 'dismissed' });
    expect(await served()).toBe('');
  });

  it('a Knock clip: only the people in a delivered Knock', async () => {
    const { owner, viewer, clipId, served } = await cast('knock');
    const [partner, stranger] = await server.members(2);
    const others = { partner, stranger };
    const [knock] = await server.db
      .insert(knocks)
      .values({
        sparkId: await makeSpark(server, owner, viewer),
        fromUserId: owner.id,
        toUserId: viewer.id,
        teamId: crypto.randomUUID(),
        partnerId: partner.id,
        clipId,
        status: 'sent',
        createdAt: now(),
        expiresAt: new Date(now().getTime() + DAY_MS),
      })
      .returning();
    expect(await served(others)).toBe('owner');
    await change(knocks, knock.id, { deliveredAt: now() });
    expect(await served(others)).toBe('owner viewer partner');
    await change(knocks, knock.id, { teamId: null });
    expect(await served(others)).toBe('owner viewer');
    await change(knocks, knock.id, { status: 'declined' });
    expect(await served(others)).toBe('owner');
  });

  it('no one with a pass that is missing, altered, for another clip, or old', async () => {
    const { owner, viewer, clipId } = await cast();
    const { videoUrl } = addresses(viewer, clipId);
    const wrong = [
      videoUrl.split('?')[0],
      `${videoUrl}x`,
      `${videoUrl}&pass=again`,
      videoUrl.replace(viewer.id, owner.id),
      videoUrl.replace(clipId, await giveClip(server, viewer)),
      videoUrl.replace(clipId, 'nothing'),
    ];
    for (const address of wrong)
      expect(await statusOf(server, address)).toBe(404);
    expect(await statusOf(server, videoUrl)).toBe(200);
    await server.advance(3 * DAY_MS);
    expect(await statusOf(server, videoUrl)).toBe(404);
  });
});

describe('how it is served', () => {
  async function asker() {
    const { owner, viewer, clipId } = await cast();
    const url = server.url + addresses(viewer, clipId).videoUrl;
    return {
      owner,
      clipId,
      ask: (headers, method = 'GET') => fetch(url, { headers, method }),
    };
  }

  it('in byte ranges', async () => {
    const { ask } = await asker();
    const last = FILE.length - 1;
    for (const [range, start, end] of [
      ['0-1', 0, 1],
      ['100-', 100, last],
      ['-5', last - 4, last],
      ['7-99999999', 7, last],
    ]) {
      const response = await ask({ range: `bytes=${range}` });
      expect(response.status).toBe(206);
      expect(response.headers.get('content-range')).toBe(
        `bytes ${start}-${end}/${FILE.length}`
      );
      expect(
        Buffer.from(await response.arrayBuffer()).equals(
          FILE.subarray(start, end + 1)
        )
      ).toBe(true);
    }
    expect((await ask({ range: `bytes=${FILE.length}-` })).status).toBe(416);
    expect(
      (await ask({ range: 'bytes=0-1', 'if-range': '"other"' })).status
    ).toBe(200);
  });

  it('so that a cached copy is not shown after removal', async () => {
    const { owner, clipId, ask } = await asker();
    const { headers } = await ask({}, 'HEAD');
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'video/mp4',
      'content-length': String(FILE.length),
      'accept-ranges': 'bytes',
      'cache-control': 'private, no-cache',
    });
    const cached = { 'if-none-match': headers.get('etag') };
    expect((await ask(cached)).status).toBe(304);
    await transact(server.platform, [owner.id], tx => removeClip(tx, clipId));
    expect((await ask(cached)).status).toBe(404);
  });

  it('for every sample', async () => {
    const member = await server.signUp();
    for (const { name } of SAMPLE_CLIPS) {
      const { videoUrl } = addresses(
        member,
        await giveClip(server, member, { sample: name })
      );
      expect(
        (await download(server, videoUrl)).toString('latin1', 0, 64)
      ).toMatch(/ftyp.*moov/s);
    }
  });

  it('never from outside the file, whatever the Range header', () => {
    const end = fc.oneof(
      fc.constant(''),
      fc.nat(300),
      fc.bigInt(),
      fc.string()
    );
    fc.assert(
      fc.property(
        end,
        end,
        fc.integer({ min: 1, max: 200 }),
        (first, last, size) => {
          const range = readRange(`bytes=${first}-${last}`, size);
          if (typeof range === 'string') return;
          expect(
            range.start >= 0 && range.start <= range.end && range.end < size
          ).toBe(true);
        }
      ),
      { seed: 1, numRuns: 1000 }
    );
  });
});
