export { purgeClips } from './purge';
export { addEncodedClip, SAMPLE_CLIPS, type EncodedClip } from './samples';
export { approveClip, removeClip } from './status';
export { scoreStill } from './tools';
