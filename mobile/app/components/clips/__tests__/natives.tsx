// Doubles of the native modules, built from their types and sources.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { File, Paths } from 'expo-file-system';
import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export const phone = {
  recordings: [],
  uploads: [],
  granted: new Set(),
  players: [],
  camera: jest.fn(),
  microphone: jest.fn(),
};

export function resetPhone() {
  Object.assign(phone, {
    recordings: [],
    uploads: [],
    granted: new Set(),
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
        const file = new File(Paths.cache, `${randomUUID()}.mov`);
        const finish = () => {
          file.write('video');
          resolve({ uri: file.uri });
        };
        phone.recordings.push({ options, finish, reject });
      }),
    stopRecording: () => phone.recordings.at(-1).finish(),
  }));
  return <View testID='camera' {...props} />;
}

const check = name => async () => ({ granted: phone.granted.has(name) });
const request = name => async () => {
  const answer = await phone[name]();
  if (answer.granted) phone.granted.add(name);
  return answer;
};

export const camera = {
  CameraView,
  Camera: {
    getCameraPermissionsAsync: check('camera'),
    getMicrophonePermissionsAsync: check('microphone'),
    requestCameraPermissionsAsync: request('camera'),
    requestMicrophonePermissionsAsync: request('microphone'),
  },
};

// All else about files is the library's own mock, which keeps them in memory.
File.prototype.upload = function (url, options) {
  return new Promise((resolve, reject) => {
    options.signal.addEventListener('abort', reject);
    const answer = (status, body) =>
      resolve({
        status,
        body: typeof body === 'string' ? body : JSON.stringify(body),
      });
    phone.uploads.push({ uri: this.uri, url, ...options, answer, reject });
  });
};

export function filesOnPhone(folder = Paths.cache) {
  return folder
    .list()
    .flatMap(entry =>
      entry instanceof File ? entry.uri : filesOnPhone(entry)
    );
}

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
