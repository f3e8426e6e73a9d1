import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { COLUMN_WIDTH } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';

interface BackdropProps {
  place: 'center' | 'flex-end';
  onPress(): void;
}

/** Dims the app's column behind a sheet or a dialog. */
export function Backdrop({
  place,
  onPress,
  children,
}: PropsWithChildren<BackdropProps>): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior='padding'
      style={[
        styles.column,
        { justifyContent: place, backgroundColor: useColors().backdrop },
      ]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => onPress()}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
  },
});
