import type { Decision, QueueItem } from '@lvm/core';
import { t } from '../locales';
import { useDecideItemMutation } from '../services/api/safety';
import { errorCode } from '../utils/errors';
import { haptics } from '../utils/haptics';
import { useToast } from './useToast';

export interface Deciding {
  decide(decision: Decision): Promise<void>;
  /** The action that was taken or is on its way; the item takes no other. */
  taken?: Decision['action'];
}

export function useDecision(item: QueueItem): Deciding {
  const toast = useToast();
  const [send, { isError, originalArgs }] = useDecideItemMutation();
  return {
    taken: isError ? undefined : originalArgs?.action,
    async decide(decision) {
      const { error } = await send({ id: item.id, ...decision });
      if (!error) {
        const approved = decision.action === 'dismiss' && item.kind === 'clip';
        const outcome = approved ? 'approve' : decision.action;
        const name = item.subject.displayName;
        haptics.success();
        toast.show(t(`safety.moderation.done.${outcome}`, { name }));
      } else if (errorCode(error) === 'NOT_FOUND') {
        toast.show(t('safety.moderation.gone'));
      } else {
        toast.error(error);
      }
    },
  };
}
