import type { Spark } from '@lvm/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { celebrated, selectUncelebrated } from '../store/celebration';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/** True while new Sparks wait to be celebrated. */
export function useCelebrating(): boolean {
  return useAppSelector(state => selectUncelebrated(state).length > 0);
}

/** A screen that shows these Sparks leaves nothing to celebrate later. */
export function useShownSparks(sparks: Pick<Spark, 'id'>[] | undefined): void {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const waiting = useAppSelector(selectUncelebrated);
  const shownId = waiting.find(({ id }) => sparks?.some(s => s.id === id))?.id;
  useEffect(() => {
    if (focused && shownId) dispatch(celebrated([shownId]));
  }, [dispatch, focused, shownId]);
}
