import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { api } from '../services/api/base';
import { createRoomMedia } from '../services/live';
import { Visit, type VisitState } from '../services/live/visit';
import { selectSocketConnected } from '../store/connection';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { seenInRoom, stayEnded } from '../store/live';

export const STAY_NOTED_EVERY_MS = 3000;

export interface RoomVisit {
  visit: Visit;
  state: VisitState;
}

/** Sits in the room for as long as the caller is mounted. */
export function useVisit(roomId: string): RoomVisit | undefined {
  const dispatch = useAppDispatch();
  const connected = useAppSelector(selectSocketConnected);
  const [current, setCurrent] = useState<RoomVisit>();
  const visit = current?.visit;
  const seated = current?.state.seated;
  const ended = current?.state.ending !== undefined;

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    const opened: Visit = new Visit(roomId, createRoomMedia(), state =>
      setCurrent({ visit: opened, state })
    );
    const watch = AppState.addEventListener('change', state =>
      opened.setInBackground(state === 'background')
    );
    opened.setInBackground(AppState.currentState === 'background');
    return () => {
      watch.remove();
      opened.leave();
      dispatch(stayEnded(roomId));
    };
  }, [roomId, dispatch]);

  useEffect(() => visit?.setConnected(connected), [visit, connected]);

  useEffect(() => {
    if (ended) dispatch(stayEnded(roomId));
    if (!seated) return;
    dispatch(api.util.invalidateTags(['Rings']));
    const note = (): void =>
      void dispatch(seenInRoom({ roomId, seenAt: Date.now() }));
    note();
    const timer = setInterval(note, STAY_NOTED_EVERY_MS);
    return () => clearInterval(timer);
  }, [seated, ended, roomId, dispatch]);

  return current;
}
