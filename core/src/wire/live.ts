import type { Commands } from './common';

/** Signalling between a seated member and the relay. */
export const liveCommands = {} as const satisfies Commands;

export type LiveEvents = Record<never, never>;
