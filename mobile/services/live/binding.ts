import type * as Binding from '@livekit/react-native-webrtc';
import { NativeModules } from 'react-native';

/** Missing in Expo Go, where importing the package would throw. */
export const binding: typeof Binding | undefined = NativeModules.WebRTCModule
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('@livekit/react-native-webrtc')
  : undefined;
