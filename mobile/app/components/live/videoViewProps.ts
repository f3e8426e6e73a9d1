import type { Ref } from 'react';

/** The longer side of a still, in pixels. */
const STILL_SIDE = 480;
export const STILL_QUALITY = 0.7;

export interface VideoHandle {
  /** What is on show now, as a JPEG data URL. Rejects if nothing is. */
  still(): Promise<string>;
}

export interface VideoViewProps {
  stream: MediaStream;
  mirror?: boolean;
  ref?: Ref<VideoHandle>;
}

interface Size {
  width: number;
  height: number;
}

export function stillSize({ width, height }: Size, pixelRatio = 1): Size {
  const scale = STILL_SIDE / pixelRatio / Math.max(width, height);
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}
