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
  playout: {
    audioCategory: 'playback',
    audioMode: 'spokenAudio',
    // Left out, the options for recording stay, and playback does not take them.
    audioCategoryOptions: [],
  },
  // Or clips would play through the earpiece afterwards.
  deactivateOnStop: true,
};

/** On a phone it is an active sender that records, whether or not it has a track. */
async function setActive(sender: RTCRtpSender, active: boolean): Promise<void> {
  const parameters = sender.getParameters();
  for (const encoding of parameters.encodings) encoding.active = active;
  await sender.setParameters(parameters);
}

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
    async speak(sender, voice) {
      // The binding runs its calls in order, so none waits for another.
      await Promise.all([
        sender.replaceTrack(voice),
        setActive(sender, voice !== null),
      ]);
    },
    // The binding plays every voice by itself.
    play: () => () => undefined,
    routeSound() {
      if (Platform.OS === 'android') {
        // For video it picks the loudspeaker, or a headset if there is one.
        InCallManager.start({ media: 'video' });
        return () => InCallManager.stop();
      }
      // Without this, the sound engine waits for handlers and ignores the session below.
      native.audioDeviceModuleEvents.setupListeners();
      native.AudioDeviceModule.setAutomaticAudioSessionConfiguration(
        APPLE_SOUND
      );
      return () => undefined;
    },
  };
}

export const webRtc: WebRtc | undefined = binding && adapt(binding);
