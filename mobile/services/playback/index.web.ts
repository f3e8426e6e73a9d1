import type { VideoPlayer, VideoView } from 'expo-video';
import type { PlayState, ReusedPlayer } from './types';

const CHANGES = [
  'loadeddata',
  'canplay',
  'playing',
  'pause',
  'waiting',
  'error',
];

function stateOf(video: HTMLVideoElement): PlayState {
  if (video.error) return 'failed';
  if (video.readyState < video.HAVE_FUTURE_DATA) return 'loading';
  return video.paused ? 'ready' : 'moving';
}

/**
 * Works the view's own element. In a browser, expo-video's `replace` starts the
 * clip and keeps the last one's status, and its `play` drops a refusal.
 */
export function reuse(
  player: VideoPlayer,
  view: () => VideoView | null
): ReusedPlayer {
  const element = (): HTMLVideoElement => view()?.nativeRef.current;

  return {
    load(cue, onState) {
      if (!cue) return () => {};
      const video = element();
      const report = (): void => onState(stateOf(video));
      for (const name of CHANGES) video.addEventListener(name, report);
      video.preload = 'auto';
      video.src = cue.uri;
      video.currentTime = cue.startSec;
      report();
      return () => {
        for (const name of CHANGES) video.removeEventListener(name, report);
        // Or it keeps its decoder and its download, even once it is off the page.
        video.removeAttribute('src');
        video.load();
      };
    },

    play(muted) {
      player.muted = muted;
      return element()
        .play()
        .then(
          () => true,
          (error: DOMException) => error.name !== 'NotAllowedError'
        );
    },

    pause: () => player.pause(),
  };
}
