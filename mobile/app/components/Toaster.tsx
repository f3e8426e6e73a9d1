import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { toastHidden } from '../../store/toast';
import { ToastLayer } from './ToastLayer';

const SHOWN_MS = 4500;
/** While another waits. */
const HURRIED_MS = 2000;

/** Announces each toast and ends it. There is one, at the root. */
export function Toaster(): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast.current);
  const hurried = useAppSelector(state => state.toast.waiting.length > 0);

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);

  useEffect(() => {
    if (!toast) return;
    const hide = (): void => void dispatch(toastHidden());
    const timer = setTimeout(hide, hurried ? HURRIED_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, hurried, dispatch]);

  return <ToastLayer />;
}
