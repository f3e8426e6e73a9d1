import type { VideoPlayer, VideoView } from 'expo-video';
import type { PlayState, ReusedPlayer } from './types';

function follow(
  player: VideoPlayer,
  onState: (state: PlayState) => void
): () => void {
  // The events say more than the properties, which iOS sets after it emits.
  let { status, playing } = player;
  const report = (): void => {
    if (status === 'error') onState('failed');
    else if (status !== 'readyToPlay') onState('loading');
    else onState(playing ? 'moving' : 'ready');
  };
  const subscriptions = [
    player.addListener('statusChange', event => {
      status = event.status;
      report();
    }),
    player.addListener('playingChange', event => {
      playing = event.isPlaying;
      report();
    }),
  ];
  report();
  return () => subscriptions.forEach(subscription => subscription.remove());
}

export function reuse(
  player: VideoPlayer,
  _view: () => VideoView | null
): ReusedPlayer {
  let swapAgain: (() => void) | undefined;
  let paused = true;

  return {
    load(cue, onState) {
      let wanted = true;
      let unfollow: (() => void) | undefined;
      const hear = (state: PlayState): void => {
        // iOS loops by playing again at the clip's end, which undoes a pause made at that instant.
        if (state === 'moving' && paused) player.pause();
        else onState(state);
      };
      const swap = (): void =>
        void player.replaceAsync(cue?.uri ?? null).then(
          () => {
            // On iOS a slow load can land on top of the one that overtook it.
            if (!wanted) return swapAgain?.();
            swapAgain = swap;
            if (!cue) return;
            if (cue.startSec > 0) player.currentTime = cue.startSec;
            // Until now, its status and events were those of the last clip.
            unfollow ??= follow(player, hear);
          },
          () => wanted && cue && onState('failed')
        );
      swap();
      return () => {
        wanted = false;
        swapAgain = undefined;
        unfollow?.();
      };
    },

    async play(muted) {
      paused = false;
      player.muted = muted;
      player.play();
      return true;
    },

    pause() {
      paused = true;
      player.pause();
    },
  };
}
