import { SECOND_MS } from '@lvm/core';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import type { Stopwatch } from '../utils/stopwatch';

export interface MomentTiming {
  /** The moment's playing time so far. */
  watch: Stopwatch;
  seconds: number;
  running: boolean;
  onEnd(): void;
}

export interface MomentClock {
  /** The share of the moment that is left. */
  left: SharedValue<number>;
  secondsLeft: number;
}

/** Drives the ring, its number and the advance from one stopwatch. */
export function useMomentClock({
  watch,
  seconds,
  running,
  onEnd,
}: MomentTiming): MomentClock {
  const left = useSharedValue(1);
  const stepped = useReducedMotion();
  const [passed, setPassed] = useState({ watch, seconds: 0 });
  const end = useEffectEvent(onEnd);

  useEffect(() => {
    const lengthMs = seconds * SECOND_MS;
    const leftMs = (): number => Math.max(0, lengthMs - watch.elapsedMs);
    const wholeSeconds = (): number => Math.floor(watch.elapsedMs / SECOND_MS);
    const step = (): void => left.set(1 - wholeSeconds() / seconds);
    if (stepped) step();
    else left.set(leftMs() / lengthMs);
    if (!running) return;

    if (!stepped) {
      left.set(
        withTiming(0, {
          duration: leftMs(),
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        })
      );
    }
    let timer: ReturnType<typeof setTimeout>;
    const awaitNextSecond = (): void => {
      const untilNext = SECOND_MS - (watch.elapsedMs % SECOND_MS);
      timer = setTimeout(tick, Math.ceil(Math.min(untilNext, leftMs())));
    };
    const tick = (): void => {
      if (leftMs() === 0) return end();
      setPassed({ watch, seconds: wholeSeconds() });
      if (stepped) step();
      awaitNextSecond();
    };
    awaitNextSecond();

    return () => {
      clearTimeout(timer);
      cancelAnimation(left);
    };
  }, [watch, seconds, running, stepped, left]);

  const gone = passed.watch === watch ? passed.seconds : 0;
  return { left, secondsLeft: seconds - gone };
}
