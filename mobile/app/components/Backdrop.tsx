import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { COLUMN_WIDTH } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { ToastLayer } from './ToastLayer';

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
  const focused = useIsFocused();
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
      {focused && <ToastLayer />}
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
