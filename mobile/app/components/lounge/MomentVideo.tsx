import { VideoView } from 'expo-video';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  useMomentPlayer,
  type MomentPlayback,
} from '../../../hooks/useMomentPlayer';

/** Clear until its first frame, so that the poster behind it shows. */
export function MomentVideo(playback: MomentPlayback): ReactElement {
  // A download that finishes later must not restart the player.
  const [uri] = useState(playback.uri);
  const { player, viewRef } = useMomentPlayer({ ...playback, uri });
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
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
