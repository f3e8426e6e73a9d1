// Redraws server/assets/samples. Needs an ffmpeg built with librsvg, such as Debian's.
import { mkdtemp, mkdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { root } from '../cached.mjs';
import { SCENES } from './scenes.mjs';

const FPS = 24;
const LABEL = `<rect x="196" y="226" width="148" height="32" rx="16" opacity=".45"/>
  <text x="270" y="247" text-anchor="middle" font-family="Inter, sans-serif" font-size="14"
    font-weight="bold" letter-spacing="1.5" fill="#fff">SAMPLE CLIP</text>`;

for (const [name, { draw, seconds, note }] of Object.entries(SCENES)) {
  const folder = join(root, 'server/assets/samples', name);
  const cwd = await mkdtemp(join(tmpdir(), 'lvm-samples-'));
  await mkdir(folder, { recursive: true });
  const count = seconds * FPS;
  for (let i = 0; i < count; i += 1) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="540" height="960">${draw(i / count)}${LABEL}</svg>`;
    await writeFile(join(cwd, `${i}.svg`), svg);
  }
  const chord = [1, 1.25, 1.5].map(step => `sin(2*PI*${note * step}*t)`);
  const sound = `aevalsrc=0.03*sin(PI*t/${seconds})*(${chord.join('+')}):d=${seconds}`;
  await execa({
    cwd,
  })`ffmpeg -y -framerate ${FPS} -i %d.svg -f lavfi -i ${sound}
    -vf scale=out_color_matrix=bt709,format=yuv420p -colorspace bt709
    -color_primaries bt709 -color_trc bt709 -c:v libx264 -crf 25 -c:a aac -b:a 24k
    -fflags +bitexact -movflags +faststart ${join(folder, 'video.mp4')}
    -frames:v 1 -q:v 4 -map 0:v ${join(folder, 'poster.jpg')}`;
  await rm(cwd, { recursive: true });
}
