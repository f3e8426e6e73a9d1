import { CLIP, type ClipKind } from '@lvm/core';
import { Refusal } from '../platform/refusal';
import type { Recipe } from '../schema';
import type { Recording, Stream } from './probe';

/** A length is known only to about one frame. */
const SLACK_SEC = 0.05;
/** A microphone starts a little before its camera. */
const USUAL_LEAD_SEC = 0.2;
const MAX_SIDE = 4096;
export const MAX_PIXELS = 4096 * 2304;

/** A Lounge clip is fetched by many, so it is copied only when it is lean. */
const COPY_BITS_PER_SEC = { lounge: 2_500_000, knock: 6_000_000 };
const COPY_PROFILES = /^((Constrained )?(Baseline|High)|Main)$/;
/** Cameras hide a few frames at the ends. More is footage that someone cut out. */
const COPY_HIDDEN_FRAMES = 5;
const HDR_TRANSFERS: Record<string, Recipe['hdr']> = {
  smpte2084: 'pq',
  'arib-std-b67': 'hlg',
};

export function isTooShort(measuredSec: number): boolean {
  return measuredSec < CLIP.minSec - SLACK_SEC;
}

/** The length that a recording is kept at, or a refusal. */
export function keptLength(measuredSec: number, maxSec: number): number {
  if (isTooShort(measuredSec)) {
    const message = `A clip must last at least ${CLIP.minSec} second.`;
    throw new Refusal('CLIP_TOO_SHORT', message);
  }
  if (measuredSec > maxSec + CLIP.overshootSec + SLACK_SEC) {
    const message = `This clip may last at most ${maxSec} seconds.`;
    throw new Refusal('CLIP_TOO_LONG', message);
  }
  const rounded = Math.round(measuredSec * 100) / 100;
  return Math.min(Math.max(rounded, CLIP.minSec), maxSec);
}

/** Every player follows a quarter turn; not all follow a mirror or a slant. */
function isOnlyTurned({ side_data_list }: Stream): boolean {
  const matrix = side_data_list.find(data => data.displaymatrix)?.displaymatrix;
  if (!matrix) return true;
  const cells = matrix.replace(/\w+:/g, '').trim().split(/\s+/);
  const [a = 0, b = 0, , c = 0, d = 0] = cells.map(
    cell => Number(cell) / 65536
  );
  return a * b === 0 && a * d - b * c === 1;
}

function fitsDelivery(recording: Recording, kind: ClipKind): boolean {
  const { video } = recording;
  return (
    video.codec_name === 'h264' &&
    COPY_PROFILES.test(video.profile ?? '') &&
    /^yuvj?420p$/.test(video.pix_fmt ?? '') &&
    (video.field_order ?? 'progressive') === 'progressive' &&
    (video.sample_aspect_ratio ?? '1:1') === '1:1' &&
    Math.max(video.width, video.height) <= 1280 &&
    Math.min(video.width, video.height) <= 720 &&
    isOnlyTurned(video) &&
    recording.opensOnKey &&
    recording.hiddenFrames <= COPY_HIDDEN_FRAMES &&
    recording.fps <= 61 &&
    recording.bitsPerSec <= COPY_BITS_PER_SEC[kind]
  );
}

export function recipeFor(recording: Recording, kind: ClipKind): Recipe {
  const { video, audio, leadSec } = recording;
  const { width, height } = video;
  if (Math.max(width, height) > MAX_SIDE || width * height > MAX_PIXELS) {
    throw new Refusal('CLIP_TOO_LARGE', 'A clip may be at most 4K.');
  }
  const hdr = HDR_TRANSFERS[video.color_transfer ?? ''] ?? null;
  const fps = Math.round(recording.fps);
  return {
    videoStream: video.index,
    audioStream: audio?.index ?? null,
    skipSec: leadSec > USUAL_LEAD_SEC ? leadSec - SLACK_SEC : 0,
    copyVideo: !hdr && fitsDelivery(recording, kind),
    keyEachSecond: recording.keyGapSec <= 1.1,
    hdr,
    // Film and PAL rates would judder at 30.
    fps: fps === 24 || fps === 25 ? fps : 30,
  };
}
