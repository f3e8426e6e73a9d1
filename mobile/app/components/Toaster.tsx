import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toastHidden } from '../../store/toast';
import { ToastLayer } from './ToastLayer';

const SHOWN_MS = 4500;

/** Announces each toast and ends it. There is one, at the root. */
export function Toaster(): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast.current);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => dispatch(toastHidden()), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  return <ToastLayer />;
}
