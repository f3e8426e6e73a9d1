import type { ReactElement, ReactNode, Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { FONT, GROWTH, RADIUS, SPACE } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { AppText } from './AppText';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** A control in front of the input. */
  before?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  before,
  containerStyle,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.field, containerStyle]}>
      <AppText variant='label' color='quiet' aria-hidden>
        {label}
      </AppText>
      <View style={styles.row}>
        {before}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.quiet}
          keyboardAppearance={colors.scheme}
          maxFontSizeMultiplier={GROWTH.text}
          {...props}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            {
              color: props.readOnly ? colors.quiet : colors.text,
              backgroundColor: colors.surface,
              borderColor: error ? colors.redText : colors.line,
              outlineColor: colors.accent,
            },
            style,
          ]}
        />
      </View>
      {!!error && (
        <AppText variant='detail' color='redText' role='alert'>
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant='detail' color='quiet'>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', gap: SPACE.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    fontFamily: FONT.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
