import { useState, type ReactElement } from 'react';
import { errorText } from '../../utils/errors';
import { ConfirmDialog } from './ConfirmDialog';

interface ConfirmCallProps {
  title: string;
  body: string;
  confirmLabel: string;
  call(): Promise<unknown>;
  /** Cancelled, or done. */
  onClose(): void;
}

/** Asks before a call that cannot be undone, and stays open if it fails. */
export function ConfirmCall({
  call,
  onClose,
  ...words
}: ConfirmCallProps): ReactElement {
  const [state, setState] = useState<{ busy?: boolean; error?: string }>({});
  function confirm(): void {
    setState({ busy: true });
    call().then(onClose, (error: unknown) =>
      setState({ error: errorText(error) })
    );
  }
  return (
    <ConfirmDialog
      visible
      destructive
      {...words}
      {...state}
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
}
