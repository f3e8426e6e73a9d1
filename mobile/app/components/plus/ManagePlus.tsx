import type { Subscription } from '@lvm/core';
import { useState, type ReactElement } from 'react';
import { t } from '../../../locales';
import { formatDate } from '../../../utils/dates';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';

interface ManagePlusProps {
  subscription: Subscription;
  busy: boolean;
  onManage(): void;
}

/** Cancels, resumes or mends a subscription that was bought in a store. */
export function ManagePlus({
  subscription: { status, currentPeriodEnd, providerRef },
  busy,
  onManage,
}: ManagePlusProps): ReactElement | null {
  const [asking, setAsking] = useState(false);
  if (!providerRef || !currentPeriodEnd || !status || status === 'expired')
    return null;
  if (status !== 'active') {
    return (
      <Button
        tone='gold'
        busy={busy}
        label={t(`plus.manage.${status}`)}
        onPress={onManage}
      />
    );
  }
  return (
    <>
      <Button
        variant='outlined'
        busy={busy}
        label={t('plus.cancel')}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={asking}
        title={t('plus.cancelTitle')}
        body={t('plus.cancelBody', { date: formatDate(currentPeriodEnd) })}
        confirmLabel={t('plus.cancel')}
        cancelLabel={t('plus.keep')}
        onCancel={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          onManage();
        }}
      />
    </>
  );
}
