import { VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  useMomentPlayer,
  type MomentPlayback,
} from '../../../hooks/useMomentPlayer';

/**
 * A player and its view, which stay together: Android moves a player to another
 * view only by rebuilding its surface. Clear until it has its clip's picture, so
 * that the poster behind it shows.
 */
export function MomentVideo(playback: MomentPlayback): ReactElement {
  const { player, viewRef, showing } = useMomentPlayer(playback);
  return (
    <VideoView
      ref={viewRef}
      player={player}
      contentFit='cover'
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      // Android's default surface neither slides nor lets the poster show through.
      surfaceType='textureView'
      style={[styles.video, { opacity: showing ? 1 : 0 }]}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
