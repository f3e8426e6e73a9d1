import {
  DeviceEventEmitter,
  NativeModules,
  PermissionsAndroid,
} from 'react-native';

// Import this first: the WebRTC binding's own JavaScript then runs, on these stand-ins for its native half.

const parameters = () => ({
  codecs: [],
  headerExtensions: [],
  rtcp: {},
  encodings: [{ active: true }],
});

function transceiver(pcId, mid) {
  const track = { id: mid, kind: mid.slice(0, 5), remote: true };
  const part = role => ({
    id: `${role}-${mid}`,
    peerConnectionId: pcId,
    rtpParameters: parameters(),
  });
  return {
    mid,
    peerConnectionId: pcId,
    direction: 'recvonly',
    sender: part('sender'),
    receiver: { ...part('receiver'), track },
  };
}

export const phone = {
  /** A promise plays a question that is still open. */
  allowed: true as boolean | Promise<boolean>,
  /** The ids of tracks that hold a device. */
  capturing: new Set<string>(),
  /** By sender id, what the newest connection sends. */
  sending: {},
  /** An audio sender that is active records, whether or not it has a track. */
  recording: false,
};

let captures = 0;
let audio = { active: true, answered: false };

function changeAudio(change) {
  audio = { ...audio, ...change };
  phone.recording = audio.active && audio.answered;
}

const behaviour = {
  peerConnectionInit() {
    phone.sending = {};
    changeAudio({ active: true, answered: false });
    return true;
  },
  async peerConnectionSetRemoteDescription(pcId, sdpInfo) {
    const all = [...sdpInfo.sdp.matchAll(/a=mid:(\w+)/g)].map(([, mid]) =>
      transceiver(pcId, mid)
    );
    for (const each of all) {
      const slot = /\d+/.exec(each.mid)?.[0];
      if (!slot) continue;
      const streams = [
        { streamId: `slot${slot}`, streamReactTag: `slot${slot}` },
      ];
      DeviceEventEmitter.emit('peerConnectionOnTrack', {
        pcId,
        streams,
        transceiver: each,
        receiver: each.receiver,
      });
    }
    const newTransceivers = all.map((each, transceiverOrder) => ({
      transceiverOrder,
      transceiver: each,
    }));
    return { sdpInfo, newTransceivers, transceiversInfo: [] };
  },
  peerConnectionCreateAnswer: async () => ({
    sdpInfo: { type: 'answer', sdp: 'the answer' },
    transceiversInfo: [],
  }),
  async peerConnectionSetLocalDescription(pcId, sdpInfo) {
    changeAudio({ answered: true });
    DeviceEventEmitter.emit('peerConnectionStateChanged', {
      pcId,
      connectionState: 'connected',
    });
    return { sdpInfo, transceiversInfo: [] };
  },
  senderReplaceTrack: async (_pcId, senderId, trackId) =>
    void (phone.sending[senderId] = trackId),
  async senderSetParameters(_pcId, senderId, given) {
    if (senderId === 'sender-audio') changeAudio(given.encodings[0]);
    return given;
  },
  requestPermission: async () => phone.allowed,
  getUserMedia(constraints, succeed) {
    const kind = constraints.audio ? 'audio' : 'video';
    const id = `${constraints.video?.facingMode ?? 'microphone'}-${++captures}`;
    phone.capturing.add(id);
    succeed(id, [{ id, kind, enabled: true, readyState: 'live' }]);
  },
  mediaStreamTrackRelease: id => phone.capturing.delete(id),
};

/** Any other call is noted and succeeds. */
const recorded = (known = {}) =>
  new Proxy<any>(
    {},
    {
      get: (calls, name) =>
        (calls[name] ??= jest.fn(known[name] ?? (async () => undefined))),
    }
  );

export const webRtcModule = recorded(behaviour);
export const callManager = recorded();
Object.assign(NativeModules, {
  WebRTCModule: webRtcModule,
  InCallManager: callManager,
});

jest.spyOn(console, 'log').mockImplementation(() => undefined);
jest
  .spyOn(PermissionsAndroid, 'request')
  .mockImplementation(async () =>
    (await phone.allowed) ? 'granted' : 'denied'
  );
