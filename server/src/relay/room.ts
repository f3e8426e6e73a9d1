import type { Endpoint } from './endpoint';
import { Link } from './link';
import type { Answer, LinkAddress, LinkNotice, Pass } from './protocol';
import { sendProfile } from './sendRate';

/** A member who has not got through by then is offered TURN, if there is any. */
const DIRECT_WITHIN_MS = 3000;
const CONNECT_WITHIN_MS = 20_000;

function mayMeet({ pass: a }: Link, { pass: b }: Link): boolean {
  return !a.hiddenFrom.includes(b.userId) && !b.hiddenFrom.includes(a.userId);
}

/** Makes the forwarding between a room's links follow its passes. */
export class RelayRoom {
  #passes: Pass[] = [];
  #speakers = '';
  /** By socket id. */
  readonly #links = new Map<string, Link>();
  /** By socket id: how many links never got through. Each changes the route. */
  readonly #misses = new Map<string, number>();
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
    for (const socketId of this.#misses.keys()) {
      if (!this.#passOf(socketId)) this.#misses.delete(socketId);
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
    const misses = this.#misses.get(address.socketId) ?? 0;
    const gate = misses % 2 === 1 ? this.endpoint.gate : undefined;
    const sdp = link.offer(gate);
    this.notify({ ...address, type: 'offer', sdp, viaTurn: !!gate });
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
    const now = performance.now();
    for (const [socketId, link] of this.#links) {
      link.sources.audio.chase();
      link.sources.video.chase();
      const hurried = this.endpoint.gate && !this.#misses.has(socketId);
      if (
        link.triedMs(now) > (hurried ? DIRECT_WITHIN_MS : CONNECT_WITHIN_MS)
      ) {
        this.drop(link.address, 'never connected');
      }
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
    const link = this.#links.get(socketId);
    if (!link) return;
    if (link.triedMs(performance.now()) > DIRECT_WITHIN_MS) {
      this.#misses.set(socketId, (this.#misses.get(socketId) ?? 0) + 1);
    }
    link.close();
    this.#links.delete(socketId);
  }
}
