import type { VideoView } from 'expo-video';
import type { Surface } from './playback';

const elementOf = (view: VideoView): HTMLVideoElement =>
  view.nativeRef.current as HTMLVideoElement;

/** The element is asked, because the player drops the browser's refusal. */
export function startPlaying(
  { player, view }: Surface,
  muted: boolean
): Promise<boolean> {
  player.muted = muted;
  return elementOf(view)
    .play()
    .then(
      () => true,
      (error: DOMException) => error.name !== 'NotAllowedError'
    );
}

/** A removed element keeps its decoder and its download until it is collected. */
export function freeDecoder(view: VideoView): void {
  const video = elementOf(view);
  video.removeAttribute('src');
  video.load();
}
