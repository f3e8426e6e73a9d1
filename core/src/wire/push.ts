import type { Routes } from './common';
import type { NotificationChoices } from './profiles';

/** Where opening a notification leads. */
export type NoticeTarget =
  | { screen: 'chat'; sparkId: string }
  | { screen: 'knocks' }
  | { screen: 'team' }
  | { screen: 'room'; roomId: string };

export interface Notice {
  topic: keyof NotificationChoices;
  title: string;
  body: string;
  target: NoticeTarget;
}

export const pushRoutes = {} as const satisfies Routes;
