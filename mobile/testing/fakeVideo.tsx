import { EventEmitter } from 'node:events';
import { Component, useEffect, useState } from 'react';

/** The players that have not been released. */
export const players: FakePlayer[] = [];

/**
 * Like a native player: it moves only when asked to and ready, keeps its last clip
 * and status until a swap lands, and throws once released. A clip with `slow` in
 * its address waits for `setStatus`, and one with `late` waits for `land`.
 */
class FakePlayer {
  uri = null;
  status = 'idle';
  playing = false;
  muted = false;
  loop = false;
  audioMixingMode = 'doNotMix';
  currentTime = 0;
  /** The opacity of its view. */
  opacity = 0;
  land = () => {};
  private asked = false;
  private readonly events = new EventEmitter();

  addListener(name, listener) {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }

  async replaceAsync(uri) {
    this.ask(this.asked);
    await (uri?.includes('late') && new Promise(land => (this.land = land)));
    if (!players.includes(this)) return;
    this.uri = uri;
    this.currentTime = 0;
    this.setStatus(uri ? 'loading' : 'idle');
    if (uri && !uri.includes('slow')) this.setStatus('readyToPlay');
  }

  play() {
    this.ask(true);
  }

  pause() {
    this.ask(false);
  }

  setStatus(status) {
    this.status = status;
    this.events.emit('statusChange', { status });
    this.ask(this.asked);
  }

  private ask(toPlay) {
    if (!players.includes(this)) throw new Error('The player was released');
    this.asked = toPlay;
    const isPlaying = toPlay && this.status === 'readyToPlay';
    if (isPlaying === this.playing) return;
    this.playing = isPlaying;
    this.events.emit('playingChange', { isPlaying });
  }
}

export function useVideoPlayer(_source, setUp) {
  const [player] = useState(() => {
    const made = new FakePlayer();
    setUp(made);
    return made;
  });
  useEffect(() => {
    players.push(player);
    return () => void players.splice(players.indexOf(player), 1);
  }, [player]);
  return player;
}

export class VideoView extends Component<any> {
  render() {
    const { player, style } = this.props;
    player.opacity = Object.assign({}, ...style).opacity;
    return null;
  }
}
