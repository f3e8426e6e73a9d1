import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FONT } from '../../constants/theme';
import { useCodeForm } from '../../hooks/useCodeForm';
import { t } from '../../locales';
import { AppText } from '../components/AppText';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { FormField } from '../components/FormField';
import { Screen } from '../components/Screen';
import type { ScreenProps } from '../navigation/types';

export function CodeScreen({
  navigation,
  route: { params },
}: ScreenProps<'Code'>): ReactElement {
  const { request, typed } = params;
  const form = useCodeForm(request, params.localCode, code =>
    navigation.navigate('BirthDate', { request, code, typed })
  );
  const { localCode } = form;
  return (
    <Screen scroll title={t('account.code.title')}>
      <AppText color='quiet'>
        {t('account.code.sentTo', { contact: request.contact })}
      </AppText>
      {localCode && (
        <Banner
          text={t('account.code.local', { code: localCode })}
          action={{
            label: t('account.code.fill'),
            onPress: () => form.fill(localCode),
          }}
          rounded
        />
      )}
      <FormField
        control={form.control}
        name='code'
        label={t('account.code.field')}
        autoFocus
        inputMode='numeric'
        autoComplete='one-time-code'
        onSubmitEditing={() => form.submit()}
        style={styles.code}
      />
      <Button
        label={t('common.continue')}
        busy={form.busy}
        onPress={form.submit}
      />
      <Button
        variant='plain'
        label={t('account.code.resend')}
        busy={form.resending}
        onPress={form.resend}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: FONT.semibold,
    fontSize: 26,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
