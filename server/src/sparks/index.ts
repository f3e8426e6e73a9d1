export {
  activeSpark,
  activeSparkWith,
  ofPair,
  otherIn,
  sparkOf,
  touchSpark,
} from './active';
export { endSpark, endSparksOf } from './end';
export { readSparks, toSpark } from './list';
export { removeMessage } from './remove';
export { sendMessage } from './send';
