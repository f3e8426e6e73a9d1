import { ROOM } from '@lvm/core';
import { useEffect, type ReactElement } from 'react';
import { enterRoom, openRoomId, useRings } from '../../hooks/useRings';
import { STAY_NOTED_EVERY_MS } from '../../hooks/useVisit';
import { isAnyTabInRoom } from '../../services/live/tabs';
import { useAppStore } from '../../store/hooks';
import { selectStay } from '../../store/live';
import { RingBanner } from '../components/live/RingBanner';

export function LiveMount(): ReactElement | null {
  const store = useAppStore();
  const { ring, join, decline } = useRings();

  // Opening the app is no tap on the camera, so the member returns unseen.
  useEffect(() => {
    const stay = selectStay(store.getState());
    const keptMs = ROOM.reconnectMs + STAY_NOTED_EVERY_MS;
    if (!stay || Date.now() - stay.seenAt >= keptMs) return;
    void isAnyTabInRoom().then(busy => {
      // A link or a notification may have led to another room already.
      if (!busy && !openRoomId()) enterRoom(stay.roomId, false, 'returning');
    });
  }, [store]);

  if (!ring) return null;
  return (
    <RingBanner
      ring={ring}
      onJoin={() => join(ring)}
      onDecline={() => decline(ring)}
    />
  );
}
