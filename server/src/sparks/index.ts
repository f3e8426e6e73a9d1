export {
  activeSpark,
  activeSparkWith,
  ofPair,
  otherIn,
  touchSpark,
  type ActiveSpark,
} from './active';
export { endSpark, endSparksOf } from './end';
export { removeMessage } from './remove';
