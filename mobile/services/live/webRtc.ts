import type * as Binding from '@livekit/react-native-webrtc';
import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { binding } from './binding';
import type { WebRtc } from './webRtcApi';

const APPLE_SOUND: Binding.AutomaticAudioSessionConfiguration = {
  recording: {
    audioCategory: 'playAndRecord',
    audioMode: 'videoChat',
    audioCategoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
  },
  playout: { audioCategory: 'playback', audioMode: 'spokenAudio' },
  // Or clips would play through the earpiece afterwards.
  deactivateOnStop: true,
};

// The binding follows the browser's API, under types of its own.
function adapt(native: typeof Binding): WebRtc {
  return {
    connect: config =>
      new native.RTCPeerConnection(config) as unknown as RTCPeerConnection,
    capture: constraints =>
      (native.mediaDevices as unknown as MediaDevices).getUserMedia(
        constraints
      ),
    release(stream) {
      stream.getTracks().forEach(track => track.stop());
      (stream as unknown as Binding.MediaStream).release();
    },
    // The binding plays every voice by itself.
    play: () => () => undefined,
    routeSound() {
      if (Platform.OS === 'android') {
        // For video it picks the loudspeaker, or a headset if there is one.
        InCallManager.start({ media: 'video' });
        return () => InCallManager.stop();
      }
      native.AudioDeviceModule.setAutomaticAudioSessionConfiguration(
        APPLE_SOUND
      );
      return () => undefined;
    },
  };
}

export const webRtc: WebRtc | undefined = binding && adapt(binding);
