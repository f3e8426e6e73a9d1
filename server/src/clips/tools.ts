import { writeFile } from 'node:fs/promises';
import type { Platform } from '../platform/platform';
import { found } from '../platform/refusal';
import { takeStill } from './encode';
import { inWorkshop, type Engine } from './ffmpeg';
import type { Scorer } from './scorer';
import { SOURCE } from './storage';

/** What one server encodes and screens with. */
export interface Tools {
  engine: Engine;
  scorer: Scorer;
}

export const toolsOf = new WeakMap<Platform, Tools>();

/** Null when the score could not be had. */
export async function tryScore(
  platform: Platform,
  score: () => Promise<number>
): Promise<number | null> {
  try {
    const value = await score();
    if (Number.isFinite(value)) return value;
    throw new Error('The score is not a number');
  } catch (err) {
    platform.log.warn({ err }, 'Screening failed');
    return null;
  }
}

/**
 * The screening score of a JPEG or PNG, or null if it cannot be read or scored.
 * It can take seconds, so call it outside any transaction.
 */
export function scoreStill(
  platform: Platform,
  bytes: Uint8Array
): Promise<number | null> {
  const { engine, scorer } = found(toolsOf.get(platform));
  return tryScore(platform, () =>
    inWorkshop(engine, async workshop => {
      await writeFile(workshop.path(SOURCE), bytes);
      return scorer(await takeStill(workshop));
    })
  );
}
