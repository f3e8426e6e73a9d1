import { Camera, CameraView } from 'expo-camera';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { VIDEO_BITS_PER_SEC, type ViewfinderProps } from './viewfinderTypes';

/**
 * One after the other: a phone shows one permission dialog at a time. Only what is
 * missing is asked for, since on Android any asking sends the app to the background.
 */
async function askForBoth(): Promise<boolean> {
  const camera =
    (await Camera.getCameraPermissionsAsync()).granted ||
    (await Camera.requestCameraPermissionsAsync()).granted;
  return (
    camera &&
    ((await Camera.getMicrophonePermissionsAsync()).granted ||
      (await Camera.requestMicrophonePermissionsAsync()).granted)
  );
}

export function Viewfinder({
  ref,
  facing,
  onReady,
  onProblem,
}: ViewfinderProps): ReactElement | null {
  const camera = useRef<CameraView>(null);
  const [allowed, setAllowed] = useState(false);

  useEffect(() => {
    let mounted = true;
    askForBoth().then(
      granted => mounted && (granted ? setAllowed(true) : onProblem('refused')),
      () => mounted && onProblem('unavailable')
    );
    return () => {
      mounted = false;
    };
  }, [onProblem]);

  useImperativeHandle(ref, () => ({
    async record(maxDuration) {
      // Without a codec iOS records HEVC and ignores the bit rate.
      const video = await camera.current?.recordAsync({
        maxDuration,
        codec: 'avc1',
      });
      if (!video) throw new Error('The camera gave no recording');
      return video.uri;
    },
    stop: () => camera.current?.stopRecording(),
  }));

  if (!allowed) return null;
  return (
    <CameraView
      ref={camera}
      mode='video'
      facing={facing}
      videoQuality='720p'
      videoBitrate={VIDEO_BITS_PER_SEC}
      onCameraReady={onReady}
      onMountError={() => onProblem('unavailable')}
      style={StyleSheet.absoluteFill}
    />
  );
}
