import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export type Playback = 'playing' | 'paused' | 'ended' | 'failed';

export interface VideoSurfaceProps {
  uri: string;
  loop: boolean;
  playing: boolean;
  onPicture(): void;
  /** The video stopped by itself. */
  onStopped(why: Exclude<Playback, 'playing'>): void;
}

export function VideoSurface({
  uri,
  loop,
  playing,
  onPicture,
  onStopped,
}: VideoSurfaceProps): ReactElement {
  const player = useVideoPlayer(uri, created => {
    created.loop = loop;
  });
  useEventListener(player, 'playToEnd', () => {
    if (loop) return;
    player.pause();
    player.seekBy(-player.currentTime);
    onStopped('ended');
  });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onStopped('failed');
  });
  useEffect(() => {
    if (playing) player.play();
    else player.pause();
  }, [player, playing]);

  return (
    <VideoView
      player={player}
      contentFit='cover'
      nativeControls={false}
      surfaceType='textureView'
      onFirstFrameRender={onPicture}
      style={StyleSheet.absoluteFill}
    />
  );
}
