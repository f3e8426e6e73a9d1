import { EventEmitter } from 'node:events';
import { Component, useEffect, useState } from 'react';

/** The players that have not been released. */
export const players: FakePlayer[] = [];

/** Like a native player: it moves only when asked to and ready, and throws once released. */
class FakePlayer {
  status = 'readyToPlay';
  playing = false;
  muted = false;
  loop = false;
  currentTime = 0;
  private asked = false;
  private readonly events = new EventEmitter();

  constructor(readonly uri: string) {
    if (uri.includes('slow')) this.status = 'loading';
  }

  addListener(name, listener) {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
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

export function useVideoPlayer(uri, setUp) {
  const [player] = useState(() => {
    const made = new FakePlayer(uri);
    setUp(made);
    return made;
  });
  useEffect(() => {
    players.push(player);
    return () => void players.splice(players.indexOf(player), 1);
  }, [player]);
  return player;
}

export class VideoView extends Component {
  render() {
    return null;
  }
}
