import type { Ref } from 'react';

export type Facing = 'front' | 'back';
export type CameraProblem = 'refused' | 'unavailable';

export interface Recorder {
  /** Answers with the take once `stop` is called or the time is up. */
  record(maxSec: number): Promise<string>;
  stop(): void;
}

export interface ViewfinderProps {
  ref: Ref<Recorder>;
  facing: Facing;
  /** These two must keep their identity, or the camera starts again. */
  onReady(): void;
  onProblem(problem: CameraProblem): void;
}

/** H.264 at 720p and this rate is what the server delivers without encoding it again. */
export const VIDEO_BITS_PER_SEC = 1_500_000;
