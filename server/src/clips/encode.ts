import { readFile } from 'node:fs/promises';
import type { Recipe } from '../schema';
import { input, Unreadable, type Workshop } from './ffmpeg';
import { MAX_PIXELS } from './recipe';
import { FRAME_SIZE } from './scorer';
import { POSTER, SOURCE, VIDEO } from './storage';
import { toneMap } from './toneMap';

const FRAMES = 'frames.rgb';
const FRAME_BYTES = FRAME_SIZE * FRAME_SIZE * 3;

/** No argument here has a space in it, and none comes from a member. */
function words(text: string): string[] {
  return text.trim().split(/\s+/);
}

// A stream can change its size after the part that was measured.
const SIZE_GUARD = `-max_pixels ${Math.round(MAX_PIXELS * 1.1)}`;
const NO_METADATA =
  '-map_metadata -1 -map_chapters -1 -fflags +bitexact -flags +bitexact';

// Into 540×960 or 960×540, with square pixels and even sides, and never larger.
const SHRINK = 'min(1,min(960/max(iw*sar,ih),540/min(iw*sar,ih)))';
const even = (side: string): string => `'max(2,2*round(${side}*${SHRINK}/2))'`;
const FIT = `scale=${even('iw*sar')}:${even('ih')}`;

function videoArguments({ copyVideo, hdr, fps }: Recipe): string {
  // Units of type 6 are where cameras put notes of their own inside the stream.
  if (copyVideo) return '-c:v copy -bsf:v filter_units=remove_types=6';
  const sized = hdr
    ? `${FIT}:in_color_matrix=bt2020,${toneMap(hdr)},scale=iw:ih`
    : FIT;
  return `-vf fps=${fps},${sized}:out_color_matrix=bt709:out_range=tv,setsar=1,format=yuv420p,sidedata=delete
    -c:v libx264 -preset veryfast -crf 26 -maxrate 1M -bufsize 2M -g ${2 * fps}
    -colorspace bt709 -color_primaries bt709 -color_trc bt709 -color_range tv`;
}

function audioArguments({ audioStream }: Recipe): string {
  if (audioStream === null) return '';
  // On silence loudnorm gives samples that are not numbers; whole numbers cannot be.
  return `-map 0:${audioStream} -c:a aac -b:a 64k -ar 48000
    -af aresample=async=1,aformat=channel_layouts=mono,loudnorm=I=-16,aformat=sample_fmts=s16`;
}

/** Makes the video that members get out of the upload. */
export async function encodeVideo(
  workshop: Workshop,
  recipe: Recipe,
  durationSec: number
): Promise<void> {
  await workshop.run('ffmpeg', [
    ...words(SIZE_GUARD),
    ...(recipe.skipSec > 0 ? ['-ss', recipe.skipSec.toFixed(3)] : []),
    ...input(SOURCE),
    ...words(`-t ${durationSec} -map 0:${recipe.videoStream} ${videoArguments(recipe)}
      ${audioArguments(recipe)} ${NO_METADATA} -max_muxing_queue_size 4096
      -movflags +faststart ${VIDEO}`),
  ]);
}

const TO_FRAMES = `scale=${FRAME_SIZE}:${FRAME_SIZE} -pix_fmt rgb24 -f rawvideo ${FRAMES}`;

async function readFrames(workshop: Workshop): Promise<Uint8Array[]> {
  const bytes = await readFile(workshop.path(FRAMES));
  const length = Math.floor(bytes.length / FRAME_BYTES);
  if (length === 0) throw new Unreadable('No frame could be decoded');
  return Array.from({ length }, (_, at) =>
    bytes.subarray(at * FRAME_BYTES, (at + 1) * FRAME_BYTES)
  );
}

const EACH_SECOND = [
  'setpts=PTS-STARTPTS',
  "select='isnan(prev_selected_t)+gt(floor(t),floor(prev_selected_t))'",
  'setpts=N/TB',
].join(',');

/** Frames can then be taken while the video is encoded, with no second full decode. */
export function framesFromUpload(recipe: Recipe): boolean {
  return recipe.copyVideo || (recipe.keyEachSecond && !recipe.hdr);
}

/** Writes the first frame as the poster, and answers with it and one frame a second, to screen. */
export async function takeFrames(
  workshop: Workshop,
  recipe: Recipe
): Promise<Uint8Array[]> {
  const fromUpload = framesFromUpload(recipe);
  const stream = fromUpload ? recipe.videoStream : 0;
  const skip = fromUpload && recipe.keyEachSecond ? '-skip_frame nokey' : '';
  await workshop.run('ffmpeg', [
    ...words(`${SIZE_GUARD} ${skip}`),
    ...input(fromUpload ? SOURCE : VIDEO),
    ...words(`-map 0:${stream} -frames:v 1 -q:v 5 ${NO_METADATA}
      -vf trim=end_frame=1,${FIT}:out_color_matrix=bt601:out_range=pc,setsar=1,format=yuvj420p,sidedata=delete
      -update 1 ${POSTER}
      -map 0:${stream} -r 1 -vf ${EACH_SECOND},${TO_FRAMES}`),
  ]);
  return readFrames(workshop);
}

/** The JPEG or PNG in the workshop's source file, as one frame to screen. */
export async function takeStill(workshop: Workshop): Promise<Uint8Array[]> {
  await workshop.run('ffmpeg', [
    ...words(SIZE_GUARD),
    ...input(SOURCE, 'jpeg_pipe,png_pipe'),
    ...words(`-frames:v 1 -vf ${TO_FRAMES}`),
  ]);
  return readFrames(workshop);
}
