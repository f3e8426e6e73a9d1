import { isErrorBody, type Clip, type ClipKind } from '@lvm/core';
import { OFFLINE, UNAVAILABLE } from '../utils/errors';
import { serverHeaders, serverUrl } from './server';
import { postTake, type TakeUpload } from './takes';

/** A slow link may take as long as it likes, but not a silent one. */
const STALL_MS = 30_000;

function readAnswer(body: string): Clip {
  let answer: Partial<Clip> | null;
  try {
    answer = JSON.parse(body);
  } catch {
    throw UNAVAILABLE;
  }
  if (isErrorBody(answer)) throw answer;
  if (!answer?.id) throw UNAVAILABLE;
  return answer as Clip;
}

/** Rejects with an `ApiError`. */
export async function uploadClip(
  take: string,
  kind: ClipKind,
  control: AbortController,
  onProgress: TakeUpload['onProgress']
): Promise<Clip> {
  const watch = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => control.abort(), STALL_MS);
  let stall = watch();
  const body = await postTake(take, {
    url: serverUrl(`/v1/clips?kind=${kind}`),
    headers: { ...serverHeaders(), 'content-type': 'application/octet-stream' },
    signal: control.signal,
    onProgress(share) {
      clearTimeout(stall);
      stall = watch();
      onProgress(share);
    },
  })
    .catch(() => Promise.reject(OFFLINE))
    .finally(() => clearTimeout(stall));
  return readAnswer(body);
}
