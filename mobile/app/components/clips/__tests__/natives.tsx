// Doubles of the native modules, built from their types and sources.
import { EventEmitter } from 'node:events';
import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export const phone = {
  recordings: [],
  uploads: [],
  deleted: [],
  players: [],
  camera: jest.fn(),
  microphone: jest.fn(),
};

export function resetPhone() {
  Object.assign(phone, {
    recordings: [],
    uploads: [],
    deleted: [],
    players: [],
  });
  phone.camera.mockReset().mockResolvedValue({ granted: true });
  phone.microphone.mockReset().mockResolvedValue({ granted: true });
}

function CameraView({ ref, onCameraReady, ...props }) {
  useEffect(() => onCameraReady(), [onCameraReady]);
  useEffect(
    () => () => phone.recordings.at(-1)?.reject(new Error('Unmounted')),
    []
  );
  useImperativeHandle(ref, () => ({
    recordAsync: options =>
      new Promise((resolve, reject) => {
        const uri = `file:///cache/take-${phone.recordings.length}.mov`;
        const finish = () => resolve({ uri });
        phone.recordings.push({ options, uri, finish, reject });
      }),
    stopRecording: () => phone.recordings.at(-1).finish(),
  }));
  return <View testID='camera' {...props} />;
}

export const camera = {
  CameraView,
  Camera: {
    requestCameraPermissionsAsync: phone.camera,
    requestMicrophonePermissionsAsync: phone.microphone,
  },
};

export const fileSystem = {
  File: class {
    exists = true;
    constructor(uri) {
      this.uri = uri;
    }
    delete() {
      phone.deleted.push(this.uri);
    }
    upload(url, options) {
      return new Promise((resolve, reject) => {
        options.signal.addEventListener('abort', reject);
        const answer = (status, body) =>
          resolve({
            status,
            body: typeof body === 'string' ? body : JSON.stringify(body),
          });
        phone.uploads.push({ uri: this.uri, url, ...options, answer, reject });
      });
    }
  },
};

function createPlayer(uri, setUp) {
  const events = new EventEmitter();
  const player = {
    uri,
    playing: false,
    released: false,
    currentTime: 0,
    emit: (name, payload) => events.emit(name, payload),
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    play: () => (player.playing = true),
    pause: () => (player.playing = false),
    seekBy: seconds => (player.currentTime += seconds),
    release: () => (player.released = true),
  };
  setUp(player);
  phone.players.push(player);
  return player;
}

export const video = {
  VideoView: props => <View testID='video' {...props} />,
  useVideoPlayer(uri, setUp) {
    const [player] = useState(() => createPlayer(uri, setUp));
    useEffect(() => () => void player.release(), [player]);
    return player;
  },
};
