import { SECOND_MS } from '@lvm/core';
import {
  useVideoPlayer,
  type VideoPlayer,
  type VideoPlayerStatus,
  type VideoView,
} from 'expo-video';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type RefObject,
} from 'react';
import { freeDecoder, startPlaying } from '../services/playback';

/** A loop's seam looks like a stall this short. */
const SEAM_MS = 150;
const LONGEST_STALL_MS = 20 * SECOND_MS;

export interface MomentPlayback {
  uri: string;
  playing: boolean;
  muted: boolean;
  /** Where to pick up, in seconds, for a moment that was left halfway. */
  resumeAt(): number;
  onMoving(moving: boolean): void;
  /** The browser will not play like this until the member taps. */
  onRefused(): void;
  onFailed(): void;
}

export interface MomentPlayer {
  player: VideoPlayer;
  viewRef: RefObject<VideoView | null>;
}

function seek(player: VideoPlayer, seconds: number): void {
  if (seconds > 0) player.currentTime = seconds;
}

/** One looping player, which lives as long as its component. */
export function useMomentPlayer(playback: MomentPlayback): MomentPlayer {
  const { uri, playing, muted } = playback;
  const viewRef = useRef<VideoView>(null);
  const player = useVideoPlayer(uri, created => {
    created.loop = true;
  });
  const resumeAt = useEffectEvent(playback.resumeAt);
  const moved = useEffectEvent(playback.onMoving);
  const refused = useEffectEvent(playback.onRefused);
  const failed = useEffectEvent(playback.onFailed);

  useLayoutEffect(() => {
    const view = viewRef.current;
    return () => void (view && freeDecoder(view));
  }, []);

  useEffect(() => {
    seek(player, resumeAt());
    if (player.status === 'error') failed();
    const errors = player.addListener('statusChange', ({ status }) => {
      if (status === 'error') failed();
    });
    return () => errors.remove();
  }, [player]);

  useEffect(() => {
    if (!playing) return;
    let status: VideoPlayerStatus = player.status;
    let started = player.playing;
    let timers: ReturnType<typeof setTimeout>[] = [];
    const look = (): void => {
      timers.forEach(clearTimeout);
      if (started && status === 'readyToPlay') return moved(true);
      timers = [setTimeout(() => moved(false), SEAM_MS)];
      if (status === 'readyToPlay') return;
      timers.push(setTimeout(() => failed(), LONGEST_STALL_MS));
    };
    const subscriptions = [
      player.addListener('statusChange', event => {
        status = event.status;
        look();
      }),
      player.addListener('playingChange', event => {
        started = event.isPlaying;
        look();
      }),
    ];
    look();
    return () => {
      subscriptions.forEach(subscription => subscription.remove());
      timers.forEach(clearTimeout);
      moved(false);
    };
  }, [player, playing]);

  useEffect(() => {
    const view = viewRef.current;
    if (!playing || !view) return player.pause();
    let wanted = true;
    void startPlaying({ player, view }, muted).then(allowed => {
      if (wanted && !allowed) refused();
    });
    return () => {
      wanted = false;
    };
  }, [player, playing, muted]);

  return { player, viewRef };
}
