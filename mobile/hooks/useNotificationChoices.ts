import type { NotificationChoices } from '@lvm/core';
import { useState } from 'react';
import { useChangeProfileMutation } from '../services/api/account';
import { useMe } from './useMe';
import { useToast } from './useToast';

export type Topic = keyof NotificationChoices;

export interface NotificationSwitches {
  choices: NotificationChoices;
  choose(topic: Topic, on: boolean): Promise<void>;
}

/** A switch moves at once, and moves back with a message if the save fails. */
export function useNotificationChoices(): NotificationSwitches {
  const { notifications } = useMe();
  const toast = useToast();
  const [changeProfile] = useChangeProfileMutation();
  const [saving, setSaving] = useState<Partial<NotificationChoices>>({});
  return {
    choices: { ...notifications, ...saving },
    async choose(topic, on) {
      // Two saves of one switch could arrive in either order.
      if (topic in saving) return;
      setSaving(all => ({ ...all, [topic]: on }));
      const { error } = await changeProfile({ notifications: { [topic]: on } });
      if (error) toast.error(error);
      setSaving(({ [topic]: _saved, ...rest }) => rest);
    },
  };
}
