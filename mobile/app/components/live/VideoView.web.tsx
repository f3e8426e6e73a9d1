import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import {
  STILL_QUALITY,
  stillSize,
  type VideoViewProps,
} from './videoViewProps';

function stillOf(video: HTMLVideoElement | null): string {
  if (!video?.videoWidth) throw new Error('No picture yet');
  const size = stillSize({
    width: video.videoWidth,
    height: video.videoHeight,
  });
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(video, 0, 0, size.width, size.height);
  return canvas.toDataURL('image/jpeg', STILL_QUALITY);
}

export function VideoView({
  stream,
  mirror,
  ref,
}: VideoViewProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  useImperativeHandle(ref, () => ({
    still: async () => stillOf(video.current),
  }));
  useEffect(() => {
    const element = video.current;
    if (!element) return;
    // Voices play apart from pictures, and go on when a camera is off.
    element.srcObject = new MediaStream(stream.getVideoTracks());
    return () => {
      element.srcObject = null;
    };
  }, [stream]);
  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: mirror ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
