import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Modal } from 'react-native';

interface OverlayProps {
  label: string;
  onClose(): void;
}

/** A see-through window above the whole app, for a sheet or a dialog. */
export function Overlay({
  label,
  onClose,
  children,
}: PropsWithChildren<OverlayProps>): ReactElement | null {
  // A room or a link can open over its screen: iOS would leave it on top, and Android would close it for good.
  if (!useIsFocused()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType='fade'
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
