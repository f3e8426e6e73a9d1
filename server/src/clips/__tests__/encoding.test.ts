import { readFileSync } from 'node:fs';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { codeOf } from '../../../testing/client';
import { serverForSuite } from '../../../testing/suite';
import { packagePath } from '../../platform/paths';
import { clips } from '../../schema';
import { scoreStill } from '..';
import { wasmFfmpeg } from '../ffmpeg';
import { download, look, measure, recording, settled, upload } from './support';

const UPRIGHT = { top: 'red', bottom: 'blue' };
const STILL = readFileSync(
  packagePath('server/assets/samples/city/poster.jpg')
);

const CASES = {
  'phone.mov': { width: 720, height: 1280, seconds: 2, copied: true },
  'hevc.mov': { width: 540, height: 960, seconds: 1.2 },
  'hdr.mov': { width: 180, height: 320, seconds: 1.2 },
  'hdr10.mp4': { width: 180, height: 320, seconds: 1.2 },
  'no-length.webm': { width: 180, height: 320, seconds: 2 },
  'uneven.webm': { width: 182, height: 322, seconds: 2 },
  'silent.mp4': { width: 90, height: 160, seconds: 2, copied: true },
  'late-picture.mp4': { width: 90, height: 160, seconds: 1.2, copied: true },
  'no-sound.mp4': {
    width: 90,
    height: 160,
    seconds: 2,
    copied: true,
    mute: true,
  },
};

function deliversEach(server, names) {
  it.each(names)(
    'delivers %s upright, ready to stream and without metadata',
    async name => {
      const {
        width,
        height,
        seconds,
        copied = false,
        mute = false,
      } = CASES[name];
      const member = await server.signUp();
      const answer = await upload(member, name);
      expect(answer.status).toBe('pending');
      expect(Math.abs(answer.durationSec - seconds)).toBeLessThan(0.11);

      const clip = await settled(member, answer);
      expect(clip.status).toBe('live');
      const [row] = await server.db
        .select()
        .from(clips)
        .where(eq(clips.id, clip.id));
      expect(row.recipe.copyVideo).toBe(copied);
      const video = await download(server, clip.videoUrl);
      const poster = await download(server, clip.posterUrl);
      const [shown, postered] = await Promise.all([look(video), look(poster)]);
      expect(shown).toEqual({ width, height, ...UPRIGHT });
      const { leadSec, durationSec } = await measure(video);
      expect(leadSec).toBeLessThan(0.11);
      expect(Math.abs(durationSec - seconds)).toBeLessThan(0.15);
      expect(postered).toMatchObject(UPRIGHT);

      const header = video.toString('latin1', 0, video.indexOf('mdat'));
      expect(header).toMatch(/moov.*avc1/s);
      expect(header.includes('mp4a')).toBe(!mute);
      expect(video.toString('latin1') + poster).not.toMatch(
        /SECRET|48\.85|loci|©xyz/
      );
    }
  );
}

describe("with this machine's ffmpeg and the real screening model", () => {
  const server = serverForSuite();

  deliversEach(server, Object.keys(CASES));

  it('had metadata to strip', () => {
    expect(recording('phone.mov').toString('latin1')).toMatch(
      /SECRET.*48\.85/s
    );
  });

  it('scores a harmless still low, and gives no score to what is no picture', async () => {
    const score = await scoreStill(server.platform, STILL);
    expect(score).toBeGreaterThan(0);
    expect(score).toBeLessThan(0.7);
    expect(
      await scoreStill(server.platform, Buffer.from('not a picture'))
    ).toBeNull();
  });
});

describe('with ffmpeg.wasm', () => {
  const server = serverForSuite({
    parts: { ffmpeg: wasmFfmpeg, scorer: async () => 0.25 },
  });

  deliversEach(server, [
    'phone.mov',
    'hdr.mov',
    'no-length.webm',
    'late-picture.mp4',
  ]);

  it('refuses what is no video, and reads a still', async () => {
    const member = await server.signUp();
    expect(await codeOf(upload(member, Buffer.from('just text')))).toBe(
      'CLIP_INVALID'
    );
    expect(await scoreStill(server.platform, STILL)).toBe(0.25);
  });
});
