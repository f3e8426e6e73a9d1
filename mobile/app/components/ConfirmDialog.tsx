import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { t } from '../../locales';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Scroller } from './Scroller';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  body?: string;
  /** Why the last try failed. */
  error?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  visible,
  title,
  body,
  error,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  destructive,
  busy,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onCancel}>
      <Backdrop place='center' onPress={onCancel}>
        <View
          style={[
            styles.dialog,
            {
              backgroundColor: colors.background,
              borderColor: colors.line,
              marginVertical: Math.max(insets.top, insets.bottom) + SPACE.lg,
            },
          ]}
        >
          <Scroller
            alwaysBounceVertical={false}
            contentContainerStyle={styles.words}
          >
            <AppText variant='title' role='heading'>
              {title}
            </AppText>
            {!!body && <AppText color='quiet'>{body}</AppText>}
          </Scroller>
          {!!error && (
            <AppText color='redText' role='alert'>
              {error}
            </AppText>
          )}
          <Button
            label={confirmLabel}
            tone={destructive ? 'red' : 'accent'}
            busy={busy}
            onPress={onConfirm}
            style={styles.confirm}
          />
          <Button variant='plain' label={cancelLabel} onPress={onCancel} />
        </View>
      </Backdrop>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    gap: SPACE.sm,
    marginHorizontal: SPACE.xl,
    padding: SPACE.xl,
    paddingBottom: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  words: { gap: SPACE.sm },
  confirm: { marginTop: SPACE.md },
});
