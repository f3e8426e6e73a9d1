import { useIsFocused } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type {
  CameraProblem,
  Facing,
  Recorder,
  ViewfinderProps,
} from '../app/components/clips/viewfinderTypes';
import { dropTake, holdTake, keepTake, keptTake } from '../services/takes';
import { haptics } from '../utils/haptics';
import { useForeground } from './useForeground';

export interface Capture {
  /** Set while the camera should be on. */
  viewfinder?: Omit<ViewfinderProps, 'ref'>;
  ready: boolean;
  problem?: CameraProblem;
  recording: boolean;
  /** The last recording came to nothing. */
  failed: boolean;
  take?: string;
  start(): Promise<void>;
  stop(): void;
  flip(): void;
  /** Deletes the take, if any, and goes back to the camera. */
  restart(): void;
}

export function useCapture(
  recorder: RefObject<Recorder | null>,
  maxSec: number,
  purpose: string
): Capture {
  const focused = useIsFocused();
  const foreground = useForeground();
  const [facing, setFacing] = useState<Facing>('front');
  const [ready, setReady] = useState(false);
  const [problem, setProblem] = useState<CameraProblem>();
  const [recording, setRecording] = useState(false);
  const [failed, setFailed] = useState(false);
  const [take, setTake] = useState(() => keptTake(purpose));
  const busy = useRef(false);
  const onReady = useCallback(() => setReady(true), []);

  // Under another screen the camera stays only until its recording has been handed over.
  const cameraOn = !take && !problem && (focused || recording);
  if (!cameraOn && ready) setReady(false);

  useEffect(() => (take ? holdTake(take) : undefined), [take]);
  useEffect(() => {
    if (recording && !(focused && foreground)) recorder.current?.stop();
  }, [recorder, recording, focused, foreground]);

  const mounted = useRef(true);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);

  async function start(): Promise<void> {
    // A second recordAsync never settles.
    if (busy.current || !recorder.current) return;
    busy.current = true;
    haptics.tap();
    setFailed(false);
    setRecording(true);
    try {
      const recorded = await recorder.current.record(maxSec);
      if (mounted.current) setTake(keepTake(recorded, purpose));
      else dropTake(recorded);
    } catch {
      setFailed(true);
    }
    busy.current = false;
    setRecording(false);
  }

  return {
    viewfinder: cameraOn
      ? { facing, onReady, onProblem: setProblem }
      : undefined,
    ready,
    problem: take ? undefined : problem,
    recording,
    failed,
    take,
    start,
    stop() {
      haptics.tap();
      recorder.current?.stop();
    },
    flip() {
      setReady(false);
      setFacing(facing === 'front' ? 'back' : 'front');
    },
    restart() {
      setTake(undefined);
      setProblem(undefined);
    },
  };
}
