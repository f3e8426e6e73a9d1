import { SECOND_MS } from '@lvm/core';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { AppText } from '../AppText';
import { Pill } from '../Pill';
import { ProgressRing } from '../ProgressRing';
import { Tappable } from '../Tappable';

const SIZE = 88;
const TICK_MS = 250;
/** A camera starts late, and the server takes nothing under a second. */
const STOPPABLE_SEC = 1.5;

interface ShutterProps {
  maxSec: number;
  /** Where the moment ends for a free viewer, if the clip can be longer. */
  markSec?: number;
  ready: boolean;
  recording: boolean;
  onStart(): void;
  onStop(): void;
}

function useElapsedSec(running: boolean): number {
  const [elapsed, setElapsed] = useState(0);
  if (!running && elapsed > 0) setElapsed(0);
  useEffect(() => {
    if (!running) return;
    const began = performance.now();
    const timer = setInterval(
      () => setElapsed((performance.now() - began) / SECOND_MS),
      TICK_MS
    );
    return () => clearInterval(timer);
  }, [running]);
  return elapsed;
}

export function Shutter({
  maxSec,
  markSec,
  ready,
  recording,
  onStart,
  onStop,
}: ShutterProps): ReactElement {
  const colors = useColors();
  const elapsed = useElapsedSec(recording);
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = {
      duration: maxSec * SECOND_MS,
      easing: Easing.linear,
      // The ring is a clock: reduced motion would show it full at once.
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(recording ? withTiming(1, timing) : 0);
  }, [progress, recording, maxSec]);

  const pastMark = markSec !== undefined && elapsed >= markSec;
  const seconds = Math.min(Math.floor(elapsed), maxSec);
  return (
    <View style={styles.shutter}>
      {markSec !== undefined && (
        <AppText
          variant='label'
          color={pastMark ? 'gold' : 'onVideo'}
          center
          style={[styles.note, { backgroundColor: colors.glass }]}
        >
          {pastMark
            ? t('clips.pastMark')
            : t('clips.mark', { seconds: markSec })}
        </AppText>
      )}
      <Pill
        label={
          recording
            ? t('clips.clock', { seconds, max: maxSec })
            : t('clips.upTo', { seconds: maxSec })
        }
        color='onVideo'
        fill={recording ? 'redFill' : 'glass'}
      />
      <Tappable
        aria-label={t(recording ? 'clips.stop' : 'clips.record')}
        disabled={recording ? elapsed < STOPPABLE_SEC : !ready}
        onPress={() => (recording ? onStop() : onStart())}
        style={styles.button}
      >
        <ProgressRing
          progress={progress}
          size={SIZE}
          stroke={6}
          color={pastMark ? 'gold' : 'red'}
          track='onVideo'
        >
          <View
            style={[
              recording ? styles.square : styles.disc,
              { backgroundColor: colors.red },
            ]}
          />
        </ProgressRing>
        {markSec !== undefined && (
          <View
            testID='free-mark'
            style={[
              styles.dial,
              { transform: [{ rotate: `${(360 * markSec) / maxSec}deg` }] },
            ]}
          >
            <View
              style={[
                styles.mark,
                { backgroundColor: colors.gold, borderColor: colors.video },
              ]}
            />
          </View>
        )}
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  shutter: { alignItems: 'center', gap: SPACE.md },
  note: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
  button: { borderRadius: RADIUS.round },
  disc: { width: 66, height: 66, borderRadius: RADIUS.round },
  square: { width: 34, height: 34, borderRadius: RADIUS.control },
  dial: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
  },
  mark: {
    top: -5,
    width: 16,
    height: 16,
    borderWidth: 2,
    borderRadius: RADIUS.round,
  },
});
