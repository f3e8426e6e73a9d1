/** Frames are this many pixels wide and high, in 8-bit RGB. */
export const FRAME_SIZE = 224;

/** How likely it is, from 0 to 1, that any of the frames is explicit. */
export type Scorer = (frames: Uint8Array[]) => Promise<number>;
