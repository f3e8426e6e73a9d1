import {
  useEffect,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type { VideoSurfaceProps } from './VideoSurface';

export const FILL_PARENT: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** expo-video's web player does not say when the browser refuses to play with sound. */
export function VideoSurface({
  uri,
  loop,
  playing,
  onPicture,
  onStopped,
}: VideoSurfaceProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (!playing) return video.current?.pause();
    video.current?.play().catch((error: Error) => {
      if (error.name === 'NotAllowedError') onStopped('paused');
    });
  }, [playing, onStopped]);

  return (
    <video
      ref={video}
      src={uri}
      aria-hidden
      loop={loop}
      playsInline
      onLoadedData={onPicture}
      onEnded={() => onStopped('ended')}
      onError={() => onStopped('failed')}
      style={FILL_PARENT}
    />
  );
}
