import { useEffect } from 'react';
import { t } from '../../locales';
import { selectUncelebrated } from '../../store/celebration';
import { useAppSelector } from '../../store/hooks';
import { useToast } from '../../hooks/useToast';
import { namesOf } from '../../utils/names';
import { navigationRef } from '../navigation/navigationRef';

/** These show a new Spark by themselves. */
const SHOWN_ON = ['Lounge', 'Sparks'];

/** Elsewhere a new Spark gets a line now, and its celebration back in the Lounge. */
export function SparksMount(): null {
  const toast = useToast();
  const waiting = useAppSelector(selectUncelebrated);
  const names = namesOf(waiting.map(spark => spark.other));
  useEffect(() => {
    const shown = SHOWN_ON.includes(
      navigationRef.getCurrentRoute()?.name ?? ''
    );
    if (names && !shown) toast.show(t('sparks.news', { names }));
  }, [names, toast]);
  return null;
}
