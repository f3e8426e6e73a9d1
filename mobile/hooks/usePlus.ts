import type { Plan, Subscription } from '@lvm/core';
import { useState } from 'react';
import { t } from '../locales';
import { billing } from '../services/billing';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { redeem, selectReceiptWaits } from '../store/plus';
import { isTransient } from '../utils/errors';
import { haptics } from '../utils/haptics';
import { useToast } from './useToast';

type Step = 'purchase' | 'restore' | 'manage';

export interface PlusActions {
  busy?: Step;
  /** A receipt has not reached the server yet. */
  waiting: boolean;
  purchase(plan: Plan): void;
  restore(): void;
  manage(subscription: Subscription): void;
}

export function usePlus(): PlusActions {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [busy, setBusy] = useState<Step>();
  const receiptWaits = useAppSelector(selectReceiptWaits);

  function run(step: Step, work: () => Promise<void>): void {
    haptics.tap();
    setBusy(step);
    work()
      .catch(toast.error)
      .finally(() => setBusy(undefined));
  }

  async function send(receipt: string | null): Promise<void> {
    if (receipt === null) return;
    const { error } = await dispatch(redeem(receipt));
    if (error) throw error;
    haptics.success();
  }

  async function restore(): Promise<void> {
    const receipts = await billing.restore();
    const sent = await Promise.all(receipts.map(r => dispatch(redeem(r))));
    const unsent = sent.find(({ error }) => error && isTransient(error));
    if (unsent) throw unsent.error;
    // The device may also hold other accounts' receipts, which are refused.
    const found = sent.some(({ data }) => data && data.status !== 'expired');
    toast.show(t(found ? 'plus.restored' : 'plus.nothingToRestore'));
  }

  return {
    busy,
    waiting: receiptWaits && !busy,
    purchase: plan => run('purchase', () => billing.purchase(plan).then(send)),
    restore: () => run('restore', restore),
    manage: subscription =>
      run('manage', () => billing.manage(subscription).then(send)),
  };
}
