import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { ListObjectsV2Command } from '@aws-sdk/client-s3';
import { DAY_MS, MINUTE_MS } from '@lvm/core';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { codeOf } from '../../../testing/client';
import { createDatabase, hasPostgres } from '../../../testing/postgres';
import { hasS3, startS3 } from '../../../testing/s3';
import { startTestServer } from '../../../testing/server';
import { serverForSuite } from '../../../testing/suite';
import { until } from '../../../testing/until';
import { clips } from '../../schema';
import { chooseEngine, inWorkshop } from '../ffmpeg';
import { download, look, recording, settled, upload } from './support';

const PLAIN = 'no-sound.mp4';
const passing = async () => 0;

describe('a job', () => {
  const real = chooseEngine();
  const encoder = vi.fn(real);
  const scorer = vi.fn(passing);
  const ffmpeg = tool => (tool === 'ffmpeg' ? encoder(tool) : real(tool));
  const server = serverForSuite({ parts: { ffmpeg, scorer } });
  const script = text => [process.execPath, '-e', text, '--'];

  it('whose encoder is killed runs again', async () => {
    encoder.mockReturnValueOnce(script("process.kill(process.pid, 'SIGKILL')"));
    const member = await server.signUp();
    const clip = await settled(member, await upload(member, PLAIN));
    expect(clip.status).toBe('live');
    const [row] = await server.db
      .select()
      .from(clips)
      .where(eq(clips.id, clip.id));
    expect(row.tries).toBe(2);
  });

  it('has its programs started by another process, which is replaced if it dies', async () => {
    const launcher = () =>
      inWorkshop(
        () => script('console.log(process.ppid)'),
        ({ run }) => run('ffmpeg', [])
      ).then(Number);
    const first = await launcher();
    expect(first).not.toBe(process.pid);
    process.kill(first, 'SIGKILL');
    expect(await until(() => launcher().catch(() => null))).not.toBe(first);
  });

  it('whose worker has gone silent is taken over when its lease ends', async () => {
    let wake;
    scorer
      .mockClear()
      .mockReturnValueOnce(new Promise(resolve => (wake = resolve)));
    const member = await server.signUp();
    const clip = await upload(member, PLAIN);
    await expect.poll(() => scorer).toHaveBeenCalled();
    await expect
      .poll(() =>
        server.advance(MINUTE_MS).then(() => scorer.mock.calls.length)
      )
      .toBeGreaterThan(1);
    expect((await settled(member, clip)).status).toBe('live');
    wake(0);
  });

  it('that finds the file undecodable removes the clip, and the previous one stays', async () => {
    const member = await server.signUp();
    const first = await settled(member, await upload(member, PLAIN));
    encoder.mockReturnValueOnce(script('process.exit(1)'));
    expect((await settled(member, await upload(member, PLAIN))).status).toBe(
      'removed'
    );
    expect((await member.get(`/v1/clips/${first.id}`)).status).toBe('live');
  });
});

describe.skipIf(!hasS3 || !hasPostgres)(
  'on S3, with jobs on another node',
  () => {
    let s3, api, worker;
    beforeAll(async () => {
      s3 = await startS3();
      const env = {
        ...s3.env,
        DATABASE_URL: await createDatabase(),
        LOG_LEVEL: 'silent',
      };
      api = await startTestServer({ env: { ...env, RUN_JOBS: '0' } });
      worker = await startTestServer({ env, parts: { scorer: passing } });
    });
    afterAll(async () => {
      await worker?.close();
      await api?.close();
      await s3?.stop();
    });

    async function keysOf(clip) {
      const list = new ListObjectsV2Command({
        Bucket: s3.env.S3_BUCKET,
        Prefix: `clips/${clip.id}/`,
      });
      return ((await s3.client.send(list)).Contents ?? []).map(({ Key }) =>
        Key.split('/').at(-1)
      );
    }

    it('the store reads ranges, and knows what is missing', async () => {
      const { files } = api.platform;
      await files.put(
        'try/file',
        fileURLToPath(new URL(`recordings/${PLAIN}`, import.meta.url))
      );
      const part = await buffer(
        await files.read('try/file', { start: 4, end: 99 })
      );
      expect(part).toEqual(recording(PLAIN).subarray(4, 100));
      await files.remove('try/file');
      await files.remove('try/file');
      expect(await files.read('try/file')).toBeNull();
    });

    it('a clip plays, and goes a week after it is replaced or its account deleted', async () => {
      const [stays, leaves] = await api.members(2);
      const publish = async member =>
        settled(member, await upload(member, PLAIN));
      const [replaced, theirs] = await Promise.all(
        [stays, leaves].map(publish)
      );
      const current = await publish(stays);
      expect(await look(await download(api, current.videoUrl))).toMatchObject({
        top: 'red',
      });
      const stored = () => Promise.all([replaced, theirs, current].map(keysOf));
      const both = ['poster.jpg', 'video.mp4'];
      await expect.poll(stored).toEqual([both, both, both]);

      await leaves.delete('/v1/me');
      await worker.advance(8 * DAY_MS);
      await expect.poll(stored).toEqual([[], [], both]);
    });

    it('an upload that cannot be stored may be retried, and leaves no clip', async () => {
      const member = await api.signUp();
      await s3.halt();
      expect(await codeOf(upload(member, PLAIN))).toBe('UNAVAILABLE');
      expect((await member.get('/v1/me')).clip).toBeUndefined();
    });
  }
);
