import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';
import { t } from '../../../locales';
import { ConfirmDialog } from '../ConfirmDialog';

/** On Android a thumb at the screen's edge is Back, which must not hang up unasked. */
export function BackGuard({ onLeave }: { onLeave(): void }): ReactElement {
  const focused = useIsFocused();
  const [asking, setAsking] = useState(false);

  useEffect(() => {
    if (!focused || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      setAsking(true);
      return true;
    });
    return () => back.remove();
  }, [focused]);

  return (
    <ConfirmDialog
      destructive
      visible={asking}
      title={t('live.leaveQuestion')}
      confirmLabel={t('live.leaveRoom')}
      onConfirm={onLeave}
      onCancel={() => setAsking(false)}
    />
  );
}
