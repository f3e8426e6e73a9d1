export type Device = 'microphone' | 'camera';
export type Facing = 'user' | 'environment';

/** What a tile has to show of one other member. */
export interface Feed {
  /** The local version has none: its tiles show the member's picture. */
  stream?: MediaStream;
  /** Held back, because this device's connection is too weak for it. */
  paused: boolean;
}

export interface MediaState {
  connected: boolean;
  /** By user id. */
  feeds: Record<string, Feed>;
  speakingIds: string[];
  /** Whether each device is really running. */
  microphone: boolean;
  camera: boolean;
  selfStream?: MediaStream;
}

export const NO_MEDIA: MediaState = {
  connected: false,
  feeds: {},
  speakingIds: [],
  microphone: false,
  camera: false,
};

/** The sound and pictures of one visit to a room. Microphone and camera start off. */
export interface RoomMedia {
  /** Call it each time the socket is seated. It keeps itself connected in between. */
  join(roomId: string): void;
  /** Ends every track, for good. */
  leave(): void;
  /** Rejects if the microphone is refused or missing. */
  mute(muted: boolean): Promise<void>;
  /** Rejects if the camera is refused or missing. */
  camera(on: boolean, facing?: Facing): Promise<void>;
  /** A member's media has stopped arriving. Their feed returns if they do. */
  onMemberDropped(listener: (userId: string) => void): void;
  onChange(listener: (state: MediaState) => void): void;
}

/** What every `RoomMedia` shares: its state, and telling of changes to it. */
export abstract class ObservedMedia {
  private state = NO_MEDIA;
  private readonly dropListeners: ((userId: string) => void)[] = [];
  private readonly changeListeners: ((state: MediaState) => void)[] = [];

  onMemberDropped(listener: (userId: string) => void): void {
    this.dropListeners.push(listener);
  }

  onChange(listener: (state: MediaState) => void): void {
    this.changeListeners.push(listener);
  }

  protected update(change: Partial<MediaState>): void {
    const before = this.state;
    const after = (this.state = { ...before, ...change });
    this.changeListeners.forEach(listener => listener(after));
    if (!after.connected) return;
    for (const userId of Object.keys(before.feeds)) {
      if (after.feeds[userId]) continue;
      this.dropListeners.forEach(listener => listener(userId));
    }
  }
}
