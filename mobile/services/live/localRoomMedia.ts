import { socket } from '../socket';
import { NO_MEDIA, ObservedMedia, type RoomMedia } from './roomMedia';

/** A fake tile for each member who is present. Nothing is captured or sent. */
export class LocalRoomMedia extends ObservedMedia implements RoomMedia {
  private roomId?: string;
  private revision = 0;
  private readonly stopListening = socket.on('room:update', room => {
    if (room.id !== this.roomId || room.revision < this.revision) return;
    this.revision = room.revision;
    const feeds = room.members
      .filter(({ state }) => state === 'present')
      .map(({ person }) => [person.id, { paused: false }] as const);
    this.update({ feeds: Object.fromEntries(feeds) });
  });

  join(roomId: string): void {
    this.roomId = roomId;
    this.update({ connected: true });
  }

  leave(): void {
    this.stopListening();
    this.update(NO_MEDIA);
  }

  async mute(muted: boolean): Promise<void> {
    this.update({ microphone: !muted });
  }

  async camera(on: boolean): Promise<void> {
    this.update({ camera: on });
  }
}
