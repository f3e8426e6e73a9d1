import { VideoView } from 'expo-video';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  useMomentPlayer,
  type MomentPlayback,
} from '../../../hooks/useMomentPlayer';

export function MomentVideo(playback: MomentPlayback): ReactElement {
  // A download that finishes later must not restart the player.
  const [uri] = useState(playback.uri);
  const [pictured, setPictured] = useState(false);
  const { player, viewRef } = useMomentPlayer({
    ...playback,
    uri,
    onMoving(moving) {
      if (moving) setPictured(true);
      playback.onMoving(moving);
    },
  });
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
      onFirstFrameRender={() => setPictured(true)}
      style={[styles.video, !pictured && styles.blank]}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
  blank: { opacity: 0 },
});
