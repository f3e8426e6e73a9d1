import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { t } from '../../locales';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Button } from './Button';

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
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType='fade'
      aria-label={title}
      onRequestClose={onCancel}
    >
      <Backdrop place='center' onPress={onCancel}>
        <ScrollView
          style={[
            styles.dialog,
            { backgroundColor: colors.background, borderColor: colors.line },
          ]}
          contentContainerStyle={styles.content}
        >
          <AppText variant='title' role='heading'>
            {title}
          </AppText>
          {!!body && <AppText color='quiet'>{body}</AppText>}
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
        </ScrollView>
      </Backdrop>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    borderWidth: 1,
    margin: SPACE.xl,
    borderRadius: RADIUS.sheet,
  },
  content: { gap: SPACE.sm, padding: SPACE.xl, paddingBottom: SPACE.md },
  confirm: { marginTop: SPACE.md },
});
