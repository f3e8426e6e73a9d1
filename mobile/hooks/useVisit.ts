import type { Untapped } from '@lvm/core';
import { useNavigationState } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId, useState } from 'react';
import { api } from '../services/api/base';
import { createRoomMedia } from '../services/live';
import { markTabInRoom } from '../services/live/tabs';
import { Visit, type Entry, type VisitState } from '../services/live/visit';
import { selectSocketConnected } from '../store/connection';
import { useAppDispatch, useAppSelector, useAppStore } from '../store/hooks';
import { seenInRoom, selectStay, stayEnded } from '../store/live';
import { newId } from '../utils/newId';
import { useForeground } from './useForeground';

export const STAY_NOTED_EVERY_MS = 3000;

export interface RoomVisit {
  visit: Visit;
  state: VisitState;
}

/** A browser drops its wake lock in the background, so each return asks anew. */
function useAwake(awake: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!awake) return;
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void deactivateKeepAwake(tag).catch(() => undefined);
  }, [awake, tag]);
}

/** A link can open another screen over the room; Report is only a sheet on it. */
function useInView(): boolean {
  const top = useNavigationState(({ routes }) => routes.at(-1)?.name);
  return useForeground() && (top === 'Room' || top === 'Report');
}

/** Sits in the room for as long as the caller is mounted. */
export function useVisit(
  roomId: string,
  untapped?: Untapped
): RoomVisit | undefined {
  const store = useAppStore();
  const [entry] = useState((): Entry => {
    const resumed = untapped === 'returning' && selectStay(store.getState());
    return { roomId, untapped, visitId: resumed ? resumed.visitId : newId() };
  });
  const dispatch = useAppDispatch();
  const connected = useAppSelector(selectSocketConnected);
  const inView = useInView();
  const [current, setCurrent] = useState<RoomVisit>();
  const visit = current?.visit;
  const seated = current?.state.seated;
  const ended = current?.state.ending !== undefined;

  useAwake(!ended && !current?.state.inBackground);
  useEffect(() => (seated ? markTabInRoom() : undefined), [seated]);

  useEffect(() => {
    const opened = new Visit(entry, createRoomMedia(), changed =>
      setCurrent({ visit: changed, state: changed.state })
    );
    return () => {
      opened.leave();
      dispatch(stayEnded(entry.roomId));
    };
  }, [entry, dispatch]);

  useEffect(() => visit?.setInBackground(!inView), [visit, inView]);
  useEffect(() => visit?.setConnected(connected), [visit, connected]);

  useEffect(() => {
    const { roomId, visitId } = entry;
    if (ended) dispatch(stayEnded(roomId));
    if (!seated) return;
    dispatch(api.util.invalidateTags(['Rings']));
    const note = (): void =>
      void dispatch(seenInRoom({ roomId, visitId, seenAt: Date.now() }));
    note();
    const timer = setInterval(note, STAY_NOTED_EVERY_MS);
    return () => clearInterval(timer);
  }, [seated, ended, entry, dispatch]);

  return current;
}
