import { z } from 'zod';
import { Empty, type Routes } from './common';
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

export const pushRoutes = {
  register: {
    method: 'POST',
    path: '/v1/push-token',
    summary: 'Send notifications to this device, if the server has a gateway',
    body: z.object({ token: z.string().regex(/^[!-~]{1,2000}$/) }),
    answer: Empty,
  },
} as const satisfies Routes;
