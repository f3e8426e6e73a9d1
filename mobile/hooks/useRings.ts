import type { Ring, Untapped } from '@lvm/core';
import { StackActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { navigationRef } from '../app/navigation/navigationRef';
import type { RouteName } from '../app/navigation/types';
import { liveApi, useRingsQuery } from '../services/api/live';
import { socket } from '../services/socket';
import { selectHiddenIds } from '../store/hidden';
import { useAppDispatch, useAppSelector, useAppStore } from '../store/hooks';
import { selectConsentingKnockId } from '../store/knocks';
import { haptics } from '../utils/haptics';
import { newId } from '../utils/newId';
import type { AppStore } from '../store';

/** Screens that nobody is pulled away from. */
const BUSY: RouteName[] = ['Room', 'Recorder', 'KnockRecorder', 'Report'];
/** No event tells of a room that closes while it rings. */
const RECHECK_MS = 10_000;

export interface Rings {
  ring?: Ring;
  join(ring: Ring): void;
  decline(ring: Ring): void;
}

export function openRoomId(): string | undefined {
  const routes = navigationRef.current?.getRootState()?.routes ?? [];
  const params = routes.find(({ name }) => name === 'Room')?.params;
  return params && 'roomId' in params ? String(params.roomId) : undefined;
}

function currentScreen(): RouteName {
  return navigationRef.getCurrentRoute()?.name as RouteName;
}

/** A member is in one room at a time, so this takes the place of any other. */
export function enterRoom(
  roomId: string,
  live: boolean,
  untapped?: Untapped
): void {
  const open = openRoomId();
  if (open === roomId && currentScreen() === 'Room') return;
  const go = open === undefined ? StackActions.push : StackActions.popTo;
  navigationRef.dispatch(go('Room', { roomId, live, untapped }));
}

function consentsTo(store: AppStore, { reason, knockId }: Ring): boolean {
  const consenting = selectConsentingKnockId(store.getState());
  return reason === 'knock' && knockId === consenting;
}

function isFree(): boolean {
  const inApp = AppState.currentState !== 'background';
  return inApp && !BUSY.includes(currentScreen()) && openRoomId() === undefined;
}

/** Takes the sender of an accepted Knock into the room, and offers every other call. */
export function useRings(): Rings {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const hiddenIds = useAppSelector(selectHiddenIds);
  const [roomId, setRoomId] = useState(openRoomId);
  const { data: rings } = liveApi.endpoints.rings.useQueryState();
  useRingsQuery(undefined, { pollingInterval: rings?.length ? RECHECK_MS : 0 });

  useEffect(
    () => navigationRef.addListener('state', () => setRoomId(openRoomId())),
    []
  );

  useEffect(
    () =>
      socket.on('room:ring', ring => {
        if (ring.reason === 'knock' && isFree()) {
          const live = consentsTo(store, ring);
          enterRoom(ring.roomId, live, live ? undefined : 'rung');
        }
        haptics.success();
        dispatch(liveApi.util.invalidateTags(['Rings']));
      }),
    [store, dispatch]
  );

  // The ring for a waiting sender may have come while their socket was down.
  useEffect(() => {
    const awaited = rings?.find(ring => consentsTo(store, ring));
    if (awaited && isFree()) enterRoom(awaited.roomId, true);
  }, [rings, store]);

  const forget = (ring: Ring): void =>
    void dispatch(
      liveApi.util.updateQueryData('rings', undefined, all =>
        all.filter(other => other.roomId !== ring.roomId)
      )
    );

  return {
    ring: rings?.find(
      ring => ring.roomId !== roomId && !hiddenIds.includes(ring.from.id)
    ),
    join(ring) {
      forget(ring);
      enterRoom(ring.roomId, true);
    },
    decline(ring) {
      forget(ring);
      // As a visit of its own, so that a call on another device goes on.
      const visit = { roomId: ring.roomId, visitId: newId() };
      // If this cannot be sent, the ring is offered again on reconnecting.
      socket.send('room:leave', visit).catch(() => undefined);
    },
  };
}
