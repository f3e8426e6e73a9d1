import type { MediaStream as NativeStream } from '@livekit/react-native-webrtc';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { binding } from '../../../services/live/binding';
import {
  STILL_QUALITY,
  stillSize,
  type VideoViewProps,
} from './videoViewProps';

/** Fills its parent with a stream's picture. */
export function VideoView({
  stream,
  mirror,
  ref,
}: VideoViewProps): ReactElement {
  const frame = useRef<View>(null);
  const size = useRef({ width: 1, height: 1 });
  useImperativeHandle(ref, () => ({
    still: () =>
      captureRef(frame, {
        // iOS takes the size in points, Android in pixels.
        ...stillSize(
          size.current,
          Platform.OS === 'ios' ? PixelRatio.get() : 1
        ),
        format: 'jpg',
        quality: STILL_QUALITY,
        result: 'data-uri',
        handleGLSurfaceViewOnAndroid: true,
      }),
  }));
  return (
    <View
      ref={frame}
      collapsable={false}
      onLayout={({ nativeEvent }) => (size.current = nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      {binding && (
        <binding.RTCView
          streamURL={(stream as unknown as NativeStream).toURL()}
          mirror={mirror}
          objectFit='cover'
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
