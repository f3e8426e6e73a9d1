import { CLIP, PLUS } from '@lvm/core';
import { z } from 'zod';
import { input, Unreadable, type Workshop } from './ffmpeg';

const VIDEO_CODECS = /^(h264|hevc|vp8|vp9|mpeg4)$/;
// Phones add tracks that ffmpeg cannot decode, such as spatial audio.
const AUDIO_CODECS = /^(aac|opus|vorbis|mp3|alac|flac|e?ac3|amr_.*|pcm_.*)$/;
const READ_SEC = 2 * (PLUS.clipMaxSec + CLIP.overshootSec);

const Stream = z.object({
  index: z.number(),
  codec_name: z.string().default(''),
  profile: z.string().optional(),
  width: z.number().default(0),
  height: z.number().default(0),
  pix_fmt: z.string().optional(),
  field_order: z.string().optional(),
  color_transfer: z.string().optional(),
  sample_aspect_ratio: z.string().optional(),
  side_data_list: z
    .array(z.object({ displaymatrix: z.string().optional() }))
    .default([]),
});
export type Stream = z.infer<typeof Stream>;

const Packet = z.object({
  stream_index: z.number(),
  pts_time: z.coerce.number().optional(),
  duration_time: z.coerce.number().optional(),
  size: z.coerce.number(),
  flags: z.string(),
});
type Packet = z.infer<typeof Packet>;

const Format = z.object({ start_time: z.coerce.number().default(0) });

const Report = z.object({
  format: Format.prefault({}),
  streams: z.array(Stream).default([]),
  packets: z.array(Packet).default([]),
});

export interface Recording {
  video: Stream;
  audio?: Stream;
  /** How long the file runs before its first frame. */
  leadSec: number;
  durationSec: number;
  fps: number;
  bitsPerSec: number;
  opensOnKey: boolean;
  /** Frames that are in the file, but that an edit leaves out. */
  hiddenFrames: number;
  /** The longest stretch with no key frame; endless unless the first frame shown is one. */
  keyGapSec: number;
}

function entriesOf(schema: z.ZodObject): string {
  return Object.keys(schema.shape).join(',');
}

function timesOf(frames: Packet[]): number[] {
  return frames.flatMap(frame => frame.pts_time ?? []).sort((a, b) => a - b);
}

/** From the frames that are there: headers lie, or give no length at all. */
function lengthOf(frames: Packet[]): number {
  const times = timesOf(frames);
  const [first = 0] = times;
  const last = times.at(-1) ?? 0;
  const stated = frames.find(frame => frame.pts_time === last)?.duration_time;
  const usual = (last - first) / Math.max(1, times.length - 1);
  return last - first + Math.max(stated ?? 0, usual);
}

function isKey(frame: Packet): boolean {
  return frame.flags.includes('K');
}

function keyGapOf(frames: Packet[]): number {
  let keyTime = -Infinity;
  let gap = 0;
  for (const frame of frames) {
    const time = frame.pts_time ?? Infinity;
    if (isKey(frame)) keyTime = time;
    gap = Math.max(gap, time - keyTime);
  }
  return gap;
}

/** Measures a file without decoding it. Reading stops well past the longest clip allowed. */
export async function probe(
  workshop: Workshop,
  name: string
): Promise<Recording> {
  const printed = await workshop.run('ffprobe', [
    ...['-of', 'json=compact=1', '-read_intervals', `%+${READ_SEC}`],
    '-show_entries',
    `stream=${entriesOf(Stream)}:stream_side_data=displaymatrix:packet=${entriesOf(Packet)}:format=${entriesOf(Format)}`,
    ...input(name),
  ]);
  const { format, streams, packets } = Report.parse(JSON.parse(printed));
  const video = streams.find(stream => VIDEO_CODECS.test(stream.codec_name));
  const stored = packets.filter(packet => packet.stream_index === video?.index);
  const shown = stored.filter(packet => !packet.flags.includes('D'));
  if (!video?.pix_fmt || shown.length === 0)
    throw new Unreadable('It holds no video');

  const durationSec = lengthOf(shown);
  const bytes = shown.reduce((sum, packet) => sum + packet.size, 0);
  return {
    video,
    audio: streams.find(
      ({ codec_name, index }) =>
        AUDIO_CODECS.test(codec_name) &&
        packets.some(packet => packet.stream_index === index)
    ),
    leadSec: (timesOf(shown)[0] ?? 0) - format.start_time,
    durationSec,
    fps: shown.length / durationSec,
    bitsPerSec: (bytes * 8) / durationSec,
    opensOnKey: stored.slice(0, 1).every(isKey),
    hiddenFrames: stored.length - shown.length,
    keyGapSec: keyGapOf(shown),
  };
}
