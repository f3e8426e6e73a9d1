import { SECOND_MS } from '@lvm/core';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import { takeOf } from '../../../services/takes.web';
import { FILL_PARENT } from './VideoSurface.web';
import {
  VIDEO_BITS_PER_SEC,
  type Facing,
  type ViewfinderProps,
} from './viewfinderTypes';

// H.264 where the browser has it, since the server can then copy the video.
const FORMATS = [
  'video/webm;codecs=h264,opus',
  'video/mp4;codecs=avc1,mp4a.40.2',
];

async function openCamera(facing: Facing): Promise<MediaStream> {
  const facingMode = facing === 'front' ? 'user' : 'environment';
  return navigator.mediaDevices.getUserMedia({
    audio: true,
    // A phone's browser turns these to match how it is held.
    video: { facingMode, width: 1280, height: 720, frameRate: 30 },
  });
}

function release(stream?: MediaStream): void {
  stream?.getTracks().forEach(track => track.stop());
}

function takeFrom(recorder: MediaRecorder, maxSec: number): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => recorder.stop(), maxSec * SECOND_MS);
    recorder.ondataavailable = ({ data }) => {
      clearTimeout(timer);
      if (data.size > 0) resolve(takeOf(data));
      else reject(new Error('The camera gave no recording'));
    };
    recorder.start();
  });
}

export function Viewfinder({
  ref,
  facing,
  onReady,
  onProblem,
}: ViewfinderProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const recorder = useRef<MediaRecorder>(null);

  useEffect(() => {
    let mounted = true;
    let stream: MediaStream | undefined;
    openCamera(facing).then(
      opened => {
        if (!mounted || !video.current) return release(opened);
        stream = opened;
        video.current.srcObject = opened;
        opened
          .getVideoTracks()[0]
          ?.addEventListener('ended', () => onProblem('unavailable'));
      },
      (error: Error) => {
        if (mounted)
          onProblem(
            error.name === 'NotAllowedError' ? 'refused' : 'unavailable'
          );
      }
    );
    return () => {
      mounted = false;
      release(stream);
    };
  }, [facing, onProblem]);

  useImperativeHandle(ref, () => ({
    async record(maxSec) {
      recorder.current = new MediaRecorder(
        video.current?.srcObject as MediaStream,
        {
          mimeType: FORMATS.find(format =>
            MediaRecorder.isTypeSupported(format)
          ),
          videoBitsPerSecond: VIDEO_BITS_PER_SEC,
        }
      );
      return takeFrom(recorder.current, maxSec);
    },
    stop: () => recorder.current?.stop(),
  }));

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={{ ...FILL_PARENT, scale: facing === 'front' ? '-1 1' : undefined }}
    />
  );
}
