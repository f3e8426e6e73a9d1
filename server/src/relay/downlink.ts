const STRAINED_LOSS = 0.2;
const STRAINED_ROUND_TRIP_MS = 1500;
/** Fewer lost packets than this in a second say nothing. */
const LOSS_FLOOR = 5;
const STRAINED_SECONDS = 2;
const FIRST_PROBE_SECONDS = 4;
const LAST_PROBE_SECONDS = 32;
const RESEND_FLOOR = 50;

/**
 * How many videos one member's link can take. A weak link gets fewer, and
 * keeps all sound; no publisher is ever slowed for it.
 *
 * Loss is counted in packets that the relay had and was asked for again, so
 * that a publisher's bad uplink is not held against those who watch them.
 */
export class Downlink {
  videos: number;
  sent = 0;
  roundTripMs = 0;
  #asked = 0;
  #strained = 0;
  #calm = 0;
  #probing = false;
  #probeAfter = FIRST_PROBE_SECONDS;

  constructor(private readonly most: number) {
    this.videos = most;
  }

  /** Resending without limit would choke a full link further. */
  allowResend(): boolean {
    this.#asked += 1;
    return this.#asked <= RESEND_FLOOR + this.sent / 2;
  }

  /** Called once a second, with the number of videos on offer. */
  judge(offered: number): void {
    const strained =
      this.#asked > Math.max(LOSS_FLOOR, this.sent * STRAINED_LOSS) ||
      this.roundTripMs > STRAINED_ROUND_TRIP_MS;
    this.sent = this.#asked = this.roundTripMs = 0;
    this.#strained = strained ? this.#strained + 1 : 0;
    this.#calm = strained ? 0 : this.#calm + 1;
    if (this.#strained >= STRAINED_SECONDS) this.#backOff(offered);
    else if (this.#calm >= this.#probeAfter) this.#probe(offered);
  }

  #backOff(offered: number): void {
    this.videos = Math.floor(Math.min(this.videos, offered) / 2);
    if (this.#probing) {
      this.#probeAfter = Math.min(2 * this.#probeAfter, LAST_PROBE_SECONDS);
    }
    this.#probing = false;
    this.#strained = 0;
  }

  #probe(offered: number): void {
    this.#probing = this.videos < offered;
    this.#calm = 0;
    if (this.#probing) {
      this.videos += 1;
      return;
    }
    // The link has carried all there is for a while.
    this.videos = this.most;
    this.#probeAfter = FIRST_PROBE_SECONDS;
  }
}
