import type { Clip, ClipKind } from '@lvm/core';
import { useEffect, useRef, useState } from 'react';
import { dropTake } from '../services/takes';
import { uploadClip } from '../services/uploadClip';
import { callFailed, serverAnswered } from '../store/connection';
import { useAppDispatch } from '../store/hooks';
import { toApiError, type ApiError } from '../utils/errors';
import { haptics } from '../utils/haptics';

export interface ClipUpload {
  /** `finishing` lasts while `onUploaded` runs, and stays once it has succeeded. */
  phase: 'idle' | 'uploading' | 'finishing' | 'failed';
  /** From 0 to 1. It never goes back, not even on a retry. */
  progress: number;
  error?: ApiError;
  send(take: string): Promise<void>;
  /** Stops and forgets the upload. */
  reset(): void;
  /** Unlike `phase`, this is already true inside `onUploaded`. */
  isFinishing(): boolean;
}

interface Attempt {
  control?: AbortController;
  clip?: Clip;
  finishing?: boolean;
}

export function useClipUpload(
  kind: ClipKind,
  onUploaded: (clip: Clip) => Promise<void>
): ClipUpload {
  const dispatch = useAppDispatch();
  const [phase, setPhase] = useState<ClipUpload['phase']>('idle');
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState<ApiError>();
  const current = useRef<Attempt>({});
  const finish = useRef(onUploaded);
  useEffect(() => {
    finish.current = onUploaded;
  });

  function abandon(): void {
    current.current.control?.abort();
    current.current = {};
  }
  useEffect(() => abandon, []);

  async function send(take: string): Promise<void> {
    const attempt = current.current;
    if (attempt.control) return;
    const wanted = (): boolean => current.current === attempt;
    attempt.control = new AbortController();
    haptics.tap();
    setError(undefined);
    setPhase('uploading');
    try {
      if (!attempt.clip) {
        attempt.clip = await uploadClip(take, kind, attempt.control, share => {
          if (wanted()) setProgress(shown => Math.max(shown, share || 0));
        });
        dispatch(serverAnswered());
      }
      if (!wanted()) return;
      attempt.finishing = true;
      setPhase('finishing');
      await finish.current(attempt.clip);
      dropTake(take);
      haptics.success();
    } catch (thrown) {
      if (!wanted()) return;
      const failure = toApiError(thrown);
      if (!attempt.clip) dispatch(callFailed(failure));
      current.current = { clip: attempt.clip };
      haptics.error();
      setError(failure);
      setPhase('failed');
    }
  }

  return {
    phase,
    progress,
    error,
    send,
    reset() {
      abandon();
      setPhase('idle');
      setProgress(0);
      setError(undefined);
    },
    isFinishing: () => current.current.finishing === true,
  };
}
