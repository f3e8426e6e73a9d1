import { useEffect, useRef } from 'react';
import { useMe } from '../../hooks/useMe';
import { useToast } from '../../hooks/useToast';
import { t } from '../../locales';

/** Tells the member what became of their Lounge clip. */
export function ClipsMount(): null {
  const { clip } = useMe();
  const toast = useToast();
  const id = clip?.id;
  const status = clip?.underReview ? 'held' : clip?.status;
  const known = useRef({ id, status });

  useEffect(() => {
    const before = known.current;
    known.current = { id, status };
    if (!status || status === 'pending') return;
    if (before.id === id && before.status !== status) {
      toast.show(t(`clips.status.${status}`));
    }
  }, [id, status, toast]);
  return null;
}
