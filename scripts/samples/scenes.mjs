// Each scene draws the 540×960 SVG frame at `t`, which runs from 0 to 1 and loops.
const TURN = Math.PI * 2;

const many = (count, draw) =>
  Array.from({ length: count }, (_, i) => draw(i)).join('');
const swing = (t, phase = 0) => Math.sin((t + phase) * TURN);
/** A fixed, even scatter between 0 and 1. */
const scatter = (i, salt) => Math.abs(Math.sin(i * 12.99 + salt) * 43758.5) % 1;

const disc = (x, y, r, fill, opacity = 1) =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}" opacity="${opacity}"/>`;
const box = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const shape = (d, fill) => `<path d="${d}" fill="${fill}"/>`;
const moved = (transform, body) => `<g transform="${transform}">${body}</g>`;

function sky(...colors) {
  const stop = i =>
    `<stop offset="${i / (colors.length - 1)}" stop-color="${colors[i]}"/>`;
  return `<linearGradient id="sky" x2="0" y2="1">${many(colors.length, stop)}</linearGradient>${box(0, 0, 540, 960, 'url(#sky)')}`;
}

const land = (heightAt, fill) =>
  shape(`M0 960${many(55, i => `L${i * 10} ${heightAt(i / 54)}`)}V960Z`, fill);
const layers = (fills, heightAt) =>
  many(fills.length, i => land(x => heightAt(x, i), fills[i]));
const glow = (x, y, r, fill) =>
  many(3, i => disc(x, y, r * (1.3 + i * 0.35), fill, 0.1)) +
  disc(x, y, r, fill);
const stars = t =>
  many(60, i =>
    disc(
      scatter(i, 1) * 540,
      scatter(i, 2) * 620,
      1.5 + 0.7 * swing(t * 2, scatter(i, 3)),
      '#fff'
    )
  );
const cloud = (x, y, size) =>
  moved(
    `translate(${x} ${y}) scale(${size})`,
    box(-70, 0, 150, 40, '#fff', 20) +
      disc(-18, 2, 32, '#fff') +
      disc(26, 6, 24, '#fff')
  );

const sunset = t =>
  sky('#3b2a78', '#e0567a', '#ffb067', '#ffb067') +
  glow(270, 500, 105, '#fff0b8') +
  moved(
    `translate(${350 + 14 * swing(t)} 574) rotate(${5 * swing(t * 3)})`,
    shape(
      'M-52 -12H52L34 14H-36ZM2 -18V-130L56 -18ZM-5 -18V-104L-42 -18Z',
      '#2b1d55'
    )
  ) +
  layers(
    ['#b8508a', '#7d3f8f', '#4e3283', '#2b1d55'],
    (x, i) =>
      584 + i * 78 + (6 + i * 5) * swing(x * 1.5, t * (i % 2 ? -2 : 2) + i / 3)
  );

const balloon = t =>
  sky('#2f8fe0', '#9bd8f5', '#fdf1d6') +
  many(4, i =>
    cloud(
      ((scatter(i, 5) + t) % 1) * 780 - 120,
      130 + i * 150,
      0.7 + (i % 2) / 2
    )
  ) +
  layers(
    ['#8fd0a0', '#4fae84', '#25806c'],
    (x, i) => 720 + i * 66 + 34 * swing(x * 0.8, i * 0.37)
  ) +
  moved(
    `translate(270 ${440 + 20 * swing(t)}) rotate(${3 * swing(t, 0.3)})`,
    `<path d="M-26 130L-18 170M26 130L18 170" stroke="#5b3a29" stroke-width="3"/>` +
      many(3, i =>
        moved(
          `scale(${1 - i * 0.36} 1)`,
          shape(
            'M-30 134C-190 0-110-130 0-130S190 0 30 134Z',
            i % 2 ? '#fff4dd' : '#f2545b'
          )
        )
      ) +
      box(-24, 166, 48, 36, '#8a5a3c', 8)
  );

const city = t =>
  sky('#0b1437', '#3a2f7d', '#e0709a') +
  stars(t) +
  glow(300, 410, 70, '#fdf3d0') +
  many(9, i =>
    box(i * 64 - 20, 470 + scatter(i, 7) * 130, 58, 500, '#40327a')
  ) +
  many(6, i => {
    const top = 540 + scatter(i, 9) * 150;
    const pane = n =>
      swing(t, scatter(n, i)) > 0.1
        ? box(
            i * 92 + 14 + (n % 3) * 22,
            top + 20 + Math.floor(n / 3) * 34,
            12,
            18,
            '#ffd479',
            2
          )
        : '';
    return box(i * 92, top, 84, 500, '#151238', 4) + many(27, pane);
  });

const peaks = (x, i) =>
  520 +
  i * 90 +
  (70 - i * 14) * Math.asin(swing(x * (1.2 + i * 0.3), 0.2 + i * 0.31));

const mountains = t =>
  sky('#12707f', '#8fd3c1', '#ffe3a8', '#ffe3a8') +
  glow(250, 450 + 40 * swing(t, 0.25), 78, '#fffbe6') +
  many(5, i => {
    const wing = 7 * swing(t * 16, i / 5);
    const x = ((t + i * 0.045) % 1) * 680 - 70;
    return `<path d="M${x} ${330 + scatter(i, 4) * 70}m-15 ${wing}q9 -9 15 ${-wing}q6 ${wing - 9} 15 ${wing}" fill="none" stroke="#0d3b4a" stroke-width="3"/>`;
  }) +
  layers(['#6db3ab', '#3f8f96', '#226675', '#0d3b4a'], peaks);

const record = t =>
  sky('#ff9a5a', '#f0466e', '#7a2a8c') +
  disc(270, 480, 200, '#1b1426') +
  many(
    6,
    i =>
      `<circle cx="270" cy="480" r="${92 + i * 18}" fill="none" stroke="#382c4a" stroke-width="2"/>`
  ) +
  moved(
    `translate(270 480) rotate(${t * 360})`,
    disc(0, 0, 70, '#ffd166') +
      shape('M-70 0A70 70 0 0 1 70 0Z', '#2ec4b6') +
      disc(0, 0, 9, '#1b1426')
  ) +
  many(13, i => {
    const height = 44 + 28 * swing(t * 3, scatter(i, 6));
    return box(82 + i * 30, 750 - height / 2, 16, height, '#ffe9d6', 8);
  });

const campfire = t =>
  sky('#06122b', '#123a5c', '#2a6f7c') +
  stars(t) +
  many(9, i =>
    moved(
      `translate(${i * 68} 620) scale(${0.8 + scatter(i, 8) * 0.7})`,
      shape(
        'M0-190L34-110H18L50-46H28L60 20H-60L-28-46H-50L-18-110H-34Z',
        '#0a2236'
      )
    )
  ) +
  land(x => 620 - 16 * swing(x / 2), '#0b1a2a') +
  many(4, i => disc(270, 560, 90 + i * 40, '#ff9a3c', 0.06)) +
  many(2, i =>
    moved(
      `translate(270 626) rotate(${i ? 14 : -14})`,
      box(-90, -13, 180, 26, '#6b3f2a', 13)
    )
  ) +
  many(3, i =>
    moved(
      `translate(270 616) scale(${1 - i * 0.28}) skewX(${6 * swing(t * 3, i / 4)})`,
      shape(
        `M0 0C-120-10-70-120 0 ${-220 + 16 * swing(t * 5, i / 3)}C70-120 120-10 0 0Z`,
        ['#f2542d', '#ff9a3c', '#ffe08a'][i]
      )
    )
  );

const orbit = t =>
  sky('#120b33', '#35196b', '#120b33') +
  stars(t) +
  many(3, i => {
    const angle = (t * (3 - i) + i * 0.3) * TURN;
    const r = 120 + i * 52;
    return (
      `<circle cx="270" cy="480" r="${r}" fill="none" stroke="#6d55b0" stroke-width="2"/>` +
      disc(
        270 + r * Math.cos(angle),
        480 + r * Math.sin(angle),
        14 + i * 4,
        ['#5ee0c8', '#ff7aa2', '#7ab8ff'][i]
      )
    );
  }) +
  glow(270, 480, 54, '#ffcf5c');

/** `note` is the root of the scene's chord, in hertz. */
export const SCENES = {
  sunset: { draw: sunset, seconds: 10, note: 220 },
  balloon: { draw: balloon, seconds: 10, note: 294 },
  city: { draw: city, seconds: 10, note: 196 },
  orbit: { draw: orbit, seconds: 10, note: 247 },
  record: { draw: record, seconds: 4, note: 262 },
  campfire: { draw: campfire, seconds: 3, note: 175 },
  mountains: { draw: mountains, seconds: 20, note: 330 },
};
