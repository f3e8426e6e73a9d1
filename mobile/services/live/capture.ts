import type { Facing } from './roomMedia';
import type { WebRtc } from './webRtcApi';

export const MICROPHONE: MediaStreamConstraints = { audio: true };

export function cameraFacing(facingMode: Facing): MediaStreamConstraints {
  return { video: { facingMode, width: 640, height: 480, frameRate: 24 } };
}

/** One device. Off means released, so that the system's recording light goes out. */
export class Capture {
  stream?: MediaStream;
  private turn = 0;

  constructor(
    private readonly webRtc: WebRtc,
    private readonly changed: () => void
  ) {}

  get track(): MediaStreamTrack | null {
    return this.stream?.getTracks()[0] ?? null;
  }

  async open(constraints: MediaStreamConstraints): Promise<void> {
    // A phone cannot run two cameras at once.
    this.close();
    const { turn } = this;
    const stream = await this.webRtc.capture(constraints);
    // The member may have turned it off, or left, while being asked.
    if (turn !== this.turn) return this.webRtc.release(stream);
    this.stream = stream;
    this.track?.addEventListener('ended', () => {
      if (this.stream === stream) this.close();
    });
    this.changed();
  }

  close(): void {
    this.turn += 1;
    const { stream } = this;
    if (!stream) return;
    this.stream = undefined;
    this.changed();
    this.webRtc.release(stream);
  }
}
