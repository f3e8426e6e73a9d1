import {
  createListenerMiddleware,
  type ListenerEffectAPI,
} from '@reduxjs/toolkit';
import type { Matcher } from './events';
import type { AppDispatch, RootState } from '.';

export const listeners = createListenerMiddleware();

/** Runs an effect on matching actions. Call it at the top level of a store file. */
export const listen = listeners.startListening.withTypes<
  RootState,
  AppDispatch
>();

/** `listen` for a server event or a queue action, with its payload typed. */
export function listenFor<Payload>(
  matcher: Matcher<Payload>,
  effect: (
    payload: Payload,
    store: ListenerEffectAPI<RootState, AppDispatch>
  ) => unknown
): void {
  listen({
    matcher,
    effect: async (action, store) => void (await effect(action.payload, store)),
  });
}
