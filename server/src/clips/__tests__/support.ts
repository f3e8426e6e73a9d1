import { readFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { until } from '../../../testing/until';
import { chooseEngine, inWorkshop } from '../ffmpeg';
import { probe } from '../probe';

export const recording = name =>
  readFileSync(new URL(`recordings/${name}`, import.meta.url));

export const upload = (member, file, kind = 'lounge') =>
  member.post(
    `/v1/clips?kind=${kind}`,
    typeof file === 'string' ? recording(file) : file
  );

/** The clip once it is live, held or removed. */
export function settled(member, { id }) {
  return until(async () => {
    const clip = await member.get(`/v1/clips/${id}`);
    return (clip.status !== 'pending' || clip.underReview) && clip;
  }, 55_000);
}

export async function download(server, address) {
  const response = await fetch(server.url + address);
  if (!response.ok) throw new Error(`${response.status} for ${address}`);
  return Buffer.from(await response.arrayBuffer());
}

export const statusOf = async (server, address) =>
  (await fetch(server.url + address, { method: 'HEAD' })).status;

/** The colours near the top and the bottom of an RGB picture. */
export function colorsOf(pixels, { width, height }) {
  const colorAt = share => {
    const at = (Math.floor(height * share) * width + (width >> 2)) * 3;
    const [red, green, blue] = pixels.subarray(at, at + 3);
    if (red > 200 && green < 60 && blue < 60) return 'red';
    return blue > 200 && green < 60 && red < 60
      ? 'blue'
      : `${red},${green},${blue}`;
  };
  return { top: colorAt(0.25), bottom: colorAt(0.75) };
}

/** The picture as a player shows it. */
export function look(bytes) {
  return inWorkshop(chooseEngine(), async ({ run, path }) => {
    await writeFile(path('file'), bytes);
    await run('ffmpeg', [
      '-i',
      'file',
      '-frames:v',
      '1',
      '-pix_fmt',
      'rgb24',
      'frame.ppm',
    ]);
    const frame = await readFile(path('frame.ppm'));
    const [, width, height] = frame
      .toString('latin1', 0, 20)
      .split(/\s/)
      .map(Number);
    const pixels = frame.subarray(-width * height * 3);
    return { width, height, ...colorsOf(pixels, { width, height }) };
  });
}

export function measure(bytes) {
  return inWorkshop(chooseEngine(), async workshop => {
    await writeFile(workshop.path('file'), bytes);
    return probe(workshop, 'file');
  });
}
