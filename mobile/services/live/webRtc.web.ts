import type { WebRtc } from './webRtcApi';

export const webRtc: WebRtc | undefined = {
  connect: config => new RTCPeerConnection(config),
  capture: constraints => navigator.mediaDevices.getUserMedia(constraints),
  release: stream => stream.getTracks().forEach(track => track.stop()),
  speak: (sender, voice) => sender.replaceTrack(voice),
  play(voice) {
    const audio = new Audio();
    audio.srcObject = new MediaStream([voice]);
    // After a reload, the browser allows sound only from the first tap on.
    const start = (): void => void audio.play().catch(() => undefined);
    document.addEventListener('click', start, true);
    start();
    return () => {
      document.removeEventListener('click', start, true);
      audio.srcObject = null;
    };
  },
  routeSound: () => () => undefined,
};
