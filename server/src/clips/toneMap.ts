import type { Recipe } from '../schema';

// From look-up tables, which every build of ffmpeg has: the usual `zscale` needs zimg.
// In between, a channel holds light, from none to the 1,000 nits that phones master for.
const PEAK_NITS = 1000;
/** What HDR takes for white paper. More light than that is a highlight. */
const WHITE_NITS = 203;

const IN = '(val/maxval)';
const PQ_ROOT = `pow(${IN},1/78.84375)`;

/** The curves of ITU-R BT.2100, from signal to light. */
const TO_LIGHT = {
  hlg: `pow(if(lte(${IN},0.5),pow(${IN},2)/3,(exp((${IN}-0.55991073)/0.17883277)+0.28466892)/12),1.2)`,
  pq: `${10_000 / PEAK_NITS}*pow(max(${PQ_ROOT}-0.8359375,0)/(18.8515625-18.6875*${PQ_ROOT}),1/0.1593017578125)`,
};

const TO_BT709 = [
  'rr=1.6605:rg=-0.5876:rb=-0.0728',
  'gr=-0.1246:gg=1.1329:gb=-0.0083',
  'br=-0.0182:bg=-0.1006:bb=1.1187',
].join(':');

const OF_WHITE = `(${IN}*${PEAK_NITS}/${WHITE_NITS})`;
/** Keeps mid-tones, bends highlights in under white, and applies a screen's gamma. */
const TO_SIGNAL = `pow(${OF_WHITE}/pow(1+pow(${OF_WHITE},3),1/3),1/2.4)`;

function table(curve: string): string {
  const channels = ['r', 'g', 'b'].map(name => `${name}='maxval*${curve}'`);
  return `lutrgb=${channels.join(':')}`;
}

/** The ffmpeg filters that turn an HDR picture into an ordinary one, in RGB. */
export function toneMap(hdr: NonNullable<Recipe['hdr']>): string {
  return [
    'format=gbrp16le',
    table(TO_LIGHT[hdr]),
    `colorchannelmixer=${TO_BT709}`,
    table(TO_SIGNAL),
  ].join(',');
}
