import { backoffMs } from '../../utils/backoff';
import { socket } from '../socket';
import { cameraFacing, Capture, MICROPHONE } from './capture';
import { RelayLink, type Tracks } from './relayLink';
import {
  NO_MEDIA,
  ObservedMedia,
  type Facing,
  type RoomMedia,
} from './roomMedia';
import type { WebRtc } from './webRtcApi';

/** The backoff grows no further, since someone is watching and waiting. */
const MAX_RETRY_MS = 3000;

/** Real sound and pictures through the server's relay, on phone and web alike. */
export class WebRtcRoomMedia extends ObservedMedia implements RoomMedia {
  private readonly voice: Capture;
  private readonly picture: Capture;
  private readonly restoreSound: () => void;
  private link?: RelayLink;
  private retry?: ReturnType<typeof setTimeout>;
  private failures = 0;

  constructor(private readonly webRtc: WebRtc) {
    super();
    this.voice = new Capture(webRtc, () => this.publish());
    this.picture = new Capture(webRtc, () => this.publish());
    this.restoreSound = webRtc.routeSound();
  }

  join(roomId: string): void {
    this.disconnect();
    this.link = new RelayLink(this.webRtc, roomId, this.tracks(), {
      changed: state => {
        this.failures = 0;
        this.update(state);
      },
      failed: () => this.rejoin(roomId),
    });
  }

  leave(): void {
    this.disconnect();
    this.voice.close();
    this.picture.close();
    this.restoreSound();
  }

  async mute(muted: boolean): Promise<void> {
    if (muted) this.voice.close();
    else await this.voice.open(MICROPHONE);
  }

  async camera(on: boolean, facing: Facing = 'user'): Promise<void> {
    if (on) await this.picture.open(cameraFacing(facing));
    else this.picture.close();
  }

  private rejoin(roomId: string): void {
    this.disconnect();
    const waitMs = this.failures === 0 ? 0 : backoffMs(this.failures);
    this.failures += 1;
    this.retry = setTimeout(
      // A new socket has to be seated first, and `join` is called then.
      () => socket.connected && this.join(roomId),
      Math.min(waitMs, MAX_RETRY_MS)
    );
  }

  private disconnect(): void {
    clearTimeout(this.retry);
    this.link?.close();
    this.link = undefined;
    const { connected, feeds, speakingIds } = NO_MEDIA;
    this.update({ connected, feeds, speakingIds });
  }

  private tracks(): Tracks {
    return { audio: this.voice.track, video: this.picture.track };
  }

  private publish(): void {
    const tracks = this.tracks();
    this.link?.publish(tracks);
    this.update({
      microphone: tracks.audio !== null,
      camera: tracks.video !== null,
      selfStream: this.picture.stream,
    });
  }
}
