import { LocalRoomMedia } from './localRoomMedia';
import type { RoomMedia } from './roomMedia';
import { webRtc } from './webRtc';
import { WebRtcRoomMedia } from './webRtcRoomMedia';

/** False in Expo Go. */
export const HAS_LIVE_VIDEO = webRtc !== undefined;

export function createRoomMedia(): RoomMedia {
  return webRtc ? new WebRtcRoomMedia(webRtc) : new LocalRoomMedia();
}
