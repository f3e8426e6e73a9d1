import type { ServerEventName, ServerEvents } from '@lvm/core';
import { createAction, type PayloadAction } from '@reduxjs/toolkit';

export const signedIn = createAction('session/signedIn');
/** Every slice returns to its initial state on this. */
export const signedOut = createAction('session/signedOut');

export function serverEventAction(
  name: string,
  payload: unknown
): PayloadAction<unknown> {
  return { type: `server/${name}`, payload };
}

export type Matcher<Payload> = (
  action: unknown
) => action is PayloadAction<Payload>;

/** Matches the action made of one Socket.IO event. */
export function serverEvent<Name extends ServerEventName>(
  name: Name
): Matcher<ServerEvents[Name]> {
  return (action): action is PayloadAction<ServerEvents[Name]> =>
    (action as PayloadAction).type === `server/${name}`;
}
