import { statSync } from 'node:fs';
import { join } from 'node:path';
import type { ClipKind } from '@lvm/core';
import { folderFiles } from '../platform/folderFiles';
import { packagePath } from '../platform/paths';
import type { Tx } from '../platform/platform';
import { insertClip, publish } from './status';
import { POSTER, VIDEO } from './storage';

/** A clip that ships with the package, already in the delivery format. */
export interface EncodedClip {
  name: string;
  durationSec: number;
}

/** Drawn by scripts/samples/make.mjs. Only a Plus member could have made the last. */
export const SAMPLE_CLIPS = [
  { name: 'sunset', durationSec: 10 },
  { name: 'balloon', durationSec: 10 },
  { name: 'city', durationSec: 10 },
  { name: 'orbit', durationSec: 10 },
  { name: 'record', durationSec: 4 },
  { name: 'campfire', durationSec: 3 },
  { name: 'mountains', durationSec: 20 },
] as const satisfies EncodedClip[];

const FOLDER = packagePath('server/assets/samples');

export const sampleFiles = folderFiles(FOLDER);

/** Gives a locked member a live clip that shares a sample's files. Answers with its id. */
export async function addEncodedClip(
  tx: Tx,
  ownerId: string,
  { name, durationSec }: EncodedClip,
  kind: ClipKind = 'lounge'
): Promise<string> {
  const clip = await insertClip(tx, ownerId, kind, {
    durationSec,
    sampleName: name,
    videoBytes: statSync(join(FOLDER, name, VIDEO)).size,
    posterBytes: statSync(join(FOLDER, name, POSTER)).size,
  });
  await publish(tx, clip);
  return clip.id;
}
