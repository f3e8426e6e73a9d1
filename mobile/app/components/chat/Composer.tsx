import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FONT, GROWTH, SPACE, TOUCH } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useComposer } from '../../../hooks/useComposer';
import { t } from '../../../locales';
import { AppText } from '../AppText';
import { RoundButton } from '../RoundButton';
import { composerInput } from './composerInput';

interface ComposerProps {
  sparkId: string;
  onSent(): void;
}

export function Composer({ sparkId, onSent }: ComposerProps): ReactElement {
  const colors = useColors();
  const { text, canSend, note, change, send } = useComposer(sparkId);
  const submit = (): void => void (send() && onSent());
  const input = composerInput(submit);
  return (
    <View style={styles.composer}>
      {!!note && (
        <AppText
          variant='detail'
          color={canSend ? 'quiet' : 'redText'}
          role={canSend ? undefined : 'alert'}
          style={styles.note}
        >
          {note}
        </AppText>
      )}
      <View style={styles.row}>
        <TextInput
          {...input}
          multiline
          value={text}
          onChangeText={change}
          aria-label={t('sparks.chat.field')}
          placeholder={t('sparks.chat.field')}
          placeholderTextColor={colors.quiet}
          keyboardAppearance={colors.scheme}
          maxFontSizeMultiplier={GROWTH.text}
          style={[
            styles.input,
            input.style,
            {
              color: colors.text,
              backgroundColor: colors.surface,
              borderColor: colors.line,
              outlineColor: colors.accent,
            },
          ]}
        />
        <RoundButton
          icon='paper-plane'
          label={t('sparks.chat.send')}
          color='onFill'
          fill='accentFill'
          disabled={!canSend}
          onPress={submit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: SPACE.xs },
  note: { paddingHorizontal: SPACE.lg },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  input: {
    flex: 1,
    minHeight: TOUCH,
    maxHeight: 120,
    paddingHorizontal: SPACE.lg,
    // Named one by one: iOS pads a multiline field's top unless told otherwise.
    paddingTop: 11,
    paddingBottom: 11,
    borderWidth: 1,
    borderRadius: TOUCH / 2,
    fontFamily: FONT.regular,
    fontSize: 16,
  },
});
