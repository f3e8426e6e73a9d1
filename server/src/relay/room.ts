import type { Endpoint } from './endpoint';
import { Link } from './link';
import type { Answer, LinkAddress, LinkNotice, Pass } from './protocol';
import { sendProfile } from './sendRate';

function mayMeet({ pass: a }: Link, { pass: b }: Link): boolean {
  return !a.hiddenFrom.includes(b.userId) && !b.hiddenFrom.includes(a.userId);
}

/** Makes the forwarding between a room's links follow its passes. */
export class RelayRoom {
  #passes: Pass[] = [];
  #speakers = '';
  /** By socket id. */
  readonly #links = new Map<string, Link>();
  readonly #lastViews = new WeakMap<Link, string>();

  constructor(
    private readonly capacity: number,
    private readonly endpoint: Endpoint,
    private readonly notify: (notice: LinkNotice) => void
  ) {}

  admit(passes: Pass[]): void {
    this.#passes = passes;
    for (const [socketId, link] of this.#links) {
      const pass = this.#passOf(socketId);
      if (pass) link.pass = pass;
      else this.#close(socketId);
    }
    this.#route();
  }

  connect(address: LinkAddress): void {
    const pass = this.#passOf(address.socketId);
    if (!pass) return;
    this.#close(address.socketId);
    this.#route();
    const link = new Link(address, pass, this.capacity - 1, this.endpoint, {
      connected: () => {
        link.connected = true;
        this.#route();
      },
      failed: reason => this.drop(address, reason),
    });
    this.#links.set(address.socketId, link);
    this.notify({ ...address, type: 'offer', sdp: link.offer() });
  }

  answer(address: LinkAddress, answer: Answer): void {
    this.#linkAt(address)?.accept(answer);
  }

  drop(address: LinkAddress, reason: string): void {
    if (!this.#linkAt(address)) return;
    this.#close(address.socketId);
    this.#route();
    this.notify({ ...address, type: 'dropped', reason });
  }

  /** Called ten times a second. */
  tick(): void {
    for (const { sources } of this.#links.values()) {
      sources.audio.chase();
      sources.video.chase();
    }
    const speakers = this.#speaking().map(({ pass }) => pass.userId);
    if (speakers.join() !== this.#speakers) this.#route();
    this.#speakers = speakers.join();
  }

  /** Called once a second. */
  review(): void {
    const profile = sendProfile(this.#passes.length);
    const now = performance.now();
    for (const link of this.#links.values()) link.review(now, profile);
    this.#route();
  }

  #route(): void {
    const links = [...this.#links.values()].filter(link => link.connected);
    const speaking = this.#speaking();
    const send = sendProfile(this.#passes.length);
    for (const link of links) {
      const met = links.filter(other => mayMeet(link, other));
      const slots = link.carry(met.filter(other => other !== link));
      const speakingIds = met
        .filter(other => speaking.includes(other))
        .map(({ pass }) => pass.userId);
      const view = { slots, speakingIds, send };
      const text = JSON.stringify(view);
      if (this.#lastViews.get(link) === text) continue;
      this.#lastViews.set(link, text);
      this.notify({ ...link.address, type: 'view', view });
    }
  }

  #speaking(): Link[] {
    const now = performance.now();
    return [...this.#links.values()].filter(
      ({ pass, sources }) => pass.audio && sources.audio.isLoud(now)
    );
  }

  #passOf(socketId: string): Pass | undefined {
    return this.#passes.find(pass => pass.socketId === socketId);
  }

  #linkAt({ socketId, linkId }: LinkAddress): Link | undefined {
    const link = this.#links.get(socketId);
    return link?.address.linkId === linkId ? link : undefined;
  }

  #close(socketId: string): void {
    this.#links.get(socketId)?.close();
    this.#links.delete(socketId);
  }
}
