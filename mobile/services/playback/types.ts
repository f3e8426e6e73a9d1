export type PlayState = 'loading' | 'ready' | 'moving' | 'failed';

export interface Cue {
  uri: string;
  startSec: number;
}

/** A player that takes one clip after another. */
export interface ReusedPlayer {
  /**
   * Swaps its clip for this one, paused, or for none. `onState` hears of this
   * clip alone, from when the swap is done until the answer is called.
   */
  load(cue: Cue | null, onState: (state: PlayState) => void): () => void;
  /** Answers false if the platform will not play until the member taps. */
  play(muted: boolean): Promise<boolean>;
  pause(): void;
}
