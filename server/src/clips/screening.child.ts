// Keeps the nsfwjs models loaded, and scores the frames that its parent sends.
import { CLIP } from '@lvm/core';
import * as tf from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';
import { load, type NSFWJS } from 'nsfwjs';
import { answerQuestions } from './children';
import { FRAME_SIZE } from './scorer';

const EXPLICIT = ['Porn', 'Hentai'];

await tf.setBackend('wasm');
const quick = await load('MobileNetV2');
let careful: Promise<NSFWJS> | undefined;

async function ask(model: NSFWJS, frame: Uint8Array): Promise<number> {
  const picture = tf.tensor3d(frame, [FRAME_SIZE, FRAME_SIZE, 3], 'int32');
  const classes = await model.classify(picture);
  picture.dispose();
  return classes
    .filter(({ className }) => EXPLICIT.includes(className))
    .reduce((sum, { probability }) => sum + probability, 0);
}

/** The quick model flags harmless pictures too, so the slow one has the last word on those. */
async function score(frames: Uint8Array[]): Promise<number> {
  let worst = 0;
  for (const frame of frames) {
    let value = await ask(quick, frame);
    if (value >= CLIP.reviewScore) {
      careful ??= load('InceptionV3');
      value = await ask(await careful, frame);
    }
    worst = Math.max(worst, value);
    if (worst >= CLIP.reviewScore) break;
  }
  return worst;
}

answerQuestions(score);
