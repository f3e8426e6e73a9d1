import { SECOND_MS } from '@lvm/core';
import { useVideoPlayer, type VideoPlayer, type VideoView } from 'expo-video';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { reuse } from '../services/playback';
import type { PlayState, ReusedPlayer } from '../services/playback/types';

/** A loop's seam looks like a stall this short. */
const SEAM_MS = 150;
const LONGEST_HALT_MS = SECOND_MS;
const LONGEST_STALL_MS = 20 * SECOND_MS;

export interface PlayerEvents {
  onMoving(clipId: string, moving: boolean): void;
  /** The browser will not play like this until the member taps. */
  onRefused(): void;
  /** The system stopped it: a call came, or the headphones were pulled out. */
  onInterrupted(clipId: string): void;
  onFailed(clipId: string): void;
}

export interface MomentPlayback {
  clipId: string | undefined;
  /** Undefined while the clip is not to be loaded. The first one given is kept. */
  uri: string | undefined;
  playing: boolean;
  muted: boolean;
  /** Where to pick up, in seconds, for a moment that was left halfway. */
  resumeAt(): number;
  events: PlayerEvents;
}

export interface MomentPlayer {
  player: VideoPlayer;
  viewRef: RefObject<VideoView | null>;
  /** False while its view may still hold the last clip's picture. */
  showing: boolean;
}

interface Loaded {
  clipId: string;
  uri: string;
  /** Undefined until the player has taken the clip. */
  state?: PlayState | 'halted';
  showing?: boolean;
}

/** One looping player of the pool, which lives as long as its component. */
export function useMomentPlayer(playback: MomentPlayback): MomentPlayer {
  const { playing, muted, events } = playback;
  const viewRef = useRef<VideoView>(null);
  const reused = useRef<ReusedPlayer>(null);
  const player = useVideoPlayer(null, created => {
    created.loop = true;
    // On iOS the default is `doNotMix`, with which a muted Lounge stops the member's music.
    created.audioMixingMode = 'auto';
  });

  const [loaded, setLoaded] = useState<Loaded | null>(null);
  if (loaded && loaded.clipId !== playback.clipId) setLoaded(null);
  if (!loaded && playback.clipId && playback.uri) {
    setLoaded({ clipId: playback.clipId, uri: playback.uri });
  }
  const { clipId, uri, state, showing = false } = loaded ?? {};
  const started = playing && state !== undefined;

  const resumeAt = useEffectEvent(playback.resumeAt);
  const moved = useEffectEvent(events.onMoving);
  const refused = useEffectEvent(events.onRefused);
  const interrupted = useEffectEvent(events.onInterrupted);
  const failed = useEffectEvent(events.onFailed);
  const heard = useEffectEvent((of: string | undefined, next: PlayState) =>
    setLoaded(last => {
      if (!last || last.clipId !== of || last.state === next) return last;
      const halted = playing && last.state === 'moving' && next === 'ready';
      return {
        ...last,
        state: halted ? 'halted' : next,
        showing: last.showing || next === 'ready' || next === 'moving',
      };
    })
  );

  useEffect(() => {
    reused.current = reuse(player, () => viewRef.current);
  }, [player]);

  useEffect(() => {
    const cue = uri ? { uri, startSec: resumeAt() } : null;
    return reused.current?.load(cue, next => heard(clipId, next));
  }, [clipId, uri]);

  useEffect(() => {
    if (!started) return reused.current?.pause();
    let wanted = true;
    void reused.current?.play(muted).then(allowed => {
      if (wanted && !allowed) refused();
    });
    return () => {
      wanted = false;
    };
  }, [started, muted]);

  useEffect(() => {
    if (clipId && state === 'failed') failed(clipId);
  }, [clipId, state]);

  useEffect(() => {
    if (!playing || !clipId || state === 'failed') return;
    if (state === 'moving') return moved(clipId, true);
    const timers = [setTimeout(() => moved(clipId, false), SEAM_MS)];
    if (state === 'halted') {
      timers.push(setTimeout(() => interrupted(clipId), LONGEST_HALT_MS));
    } else if (state !== 'ready') {
      timers.push(setTimeout(() => failed(clipId), LONGEST_STALL_MS));
    }
    return () => timers.forEach(clearTimeout);
  }, [playing, clipId, state]);

  useEffect(() => {
    if (playing && clipId) return () => moved(clipId, false);
  }, [playing, clipId]);

  return { player, viewRef, showing };
}
