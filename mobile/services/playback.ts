import type { VideoPlayer, VideoView } from 'expo-video';

export interface Surface {
  player: VideoPlayer;
  view: VideoView;
}

/** Answers false if the platform will not play until the member taps. */
export async function startPlaying(
  { player }: Surface,
  muted: boolean
): Promise<boolean> {
  player.muted = muted;
  player.play();
  return true;
}

/** A phone frees its decoder with the player. */
export function freeDecoder(_view: VideoView): void {}
