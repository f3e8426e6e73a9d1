import { createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { CLIP, MINUTE_MS, SECOND_MS } from '@lvm/core';
import type { Platform, Tx } from '../platform/platform';
import { transact } from '../platform/transact';
import type { ClipRow } from '../schema';
import { encodeVideo, framesFromUpload, takeFrames } from './encode';
import { inWorkshop, Unreadable, type Workshop } from './ffmpeg';
import { probe } from './probe';
import { claimClip, extendLease, LEASE_MS } from './queue';
import { isTooShort, keptLength } from './recipe';
import { changeClip, publish, readClip, removeClip } from './status';
import {
  allFilesOf,
  ERASE_FILES,
  fileKey,
  POSTER,
  SOURCE,
  VIDEO,
} from './storage';
import { tryScore, type Tools } from './tools';

/** With the waits between them, these outlast a fault of about three hours. */
const MAX_TRIES = 45;
const LONGEST_WAIT_MS = 5 * MINUTE_MS;

type Outcome = Pick<
  ClipRow,
  'aiScore' | 'durationSec' | 'videoBytes' | 'posterBytes'
>;

async function prepare(
  platform: Platform,
  { scorer }: Tools,
  clip: ClipRow,
  workshop: Workshop
): Promise<Outcome> {
  const { recipe } = clip;
  const source = await platform.files.read(fileKey(clip.id, SOURCE));
  if (!source || !recipe) throw new Error('The upload is not in the store');
  await pipeline(source, createWriteStream(workshop.path(SOURCE)));

  async function store(name: string): Promise<number> {
    await platform.files.put(fileKey(clip.id, name), workshop.path(name));
    return (await stat(workshop.path(name))).size;
  }

  // A damaged stream converts without an error, into less than it claimed.
  async function measure(): Promise<number> {
    const { durationSec } = await probe(workshop, VIDEO);
    if (isTooShort(durationSec)) throw new Unreadable('Too little of it plays');
    return keptLength(
      Math.min(durationSec, clip.durationSec),
      clip.durationSec
    );
  }

  const encoded = encodeVideo(workshop, recipe, clip.durationSec);
  const readable = framesFromUpload(recipe) ? Promise.resolve() : encoded;
  const frames = readable.then(() => takeFrames(workshop, recipe));
  const [aiScore, posterBytes, videoBytes, durationSec] = await Promise.all([
    frames.then(taken => tryScore(platform, () => scorer(taken))),
    frames.then(() => store(POSTER)),
    encoded.then(() => store(VIDEO)),
    recipe.copyVideo ? clip.durationSec : encoded.then(measure),
  ]);
  return { aiScore, posterBytes, videoBytes, durationSec };
}

/** Null is an upload that cannot be made to play. */
async function settle(
  tx: Tx,
  clipId: string,
  outcome: Outcome | null
): Promise<void> {
  const clip = await readClip(tx, clipId);
  if (!clip) return tx.enqueue(ERASE_FILES, allFilesOf([clipId]));
  // The upload still has its metadata, so it is kept no longer than it is needed.
  await tx.enqueue(ERASE_FILES, { keys: [fileKey(clipId, SOURCE)] });
  if (clip.status !== 'pending' || clip.heldAt) return;
  if (!outcome) {
    await tx.hook('clipFailed', clip);
    return removeClip(tx, clipId);
  }
  const passed = outcome.aiScore !== null && outcome.aiScore < CLIP.reviewScore;
  const heldAt = passed ? null : tx.now;
  const screened = await changeClip(tx, clip, {
    ...outcome,
    heldAt,
    leaseEnd: null,
  });
  if (passed) await publish(tx, screened);
}

/** Encodes and screens one upload. Any node can, since the upload is in the store. */
export async function processClip(
  platform: Platform,
  tools: Tools,
  clipId: string,
  stop: AbortSignal
): Promise<void> {
  stop.throwIfAborted();
  const clip = await claimClip(platform, clipId);
  if (!clip) return;
  const finish = (outcome: Outcome | null): Promise<void> =>
    transact(platform, [clip.ownerId], tx => settle(tx, clipId, outcome));
  if (clip.tries > MAX_TRIES) return finish(null);

  const heartbeat = setInterval(
    () => platform.background(() => extendLease(platform, clip, LEASE_MS)),
    LEASE_MS / 4
  );
  try {
    const outcome = await inWorkshop(
      tools.engine,
      workshop => prepare(platform, tools, clip, workshop),
      stop
    );
    // Screening that a shutdown cut short is no reason to trouble a moderator.
    stop.throwIfAborted();
    await finish(outcome);
  } catch (err) {
    platform.log.warn({ err, clipId }, 'A clip was not processed');
    if (err instanceof Unreadable) return await finish(null);
    const waitMs = Math.min(2 ** (clip.tries - 1) * SECOND_MS, LONGEST_WAIT_MS);
    await extendLease(platform, clip, waitMs);
  } finally {
    clearInterval(heartbeat);
  }
}
