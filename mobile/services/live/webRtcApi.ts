/** All that differs between the phone's WebRTC and the browser's. */
export interface WebRtc {
  connect(config: RTCConfiguration): RTCPeerConnection;
  capture(constraints: MediaStreamConstraints): Promise<MediaStream>;
  /** Ends the stream's tracks and frees their device. */
  release(stream: MediaStream): void;
  /** Sends this member's voice. With none, nothing is recorded. */
  speak(sender: RTCRtpSender, voice: MediaStreamTrack | null): Promise<void>;
  /** Plays a member's voice, until the returned function is called. */
  play(voice: MediaStreamTrack): () => void;
  /** Sends sound to the loudspeaker, until the returned function is called. */
  routeSound(): () => void;
}
