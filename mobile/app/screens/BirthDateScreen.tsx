import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useBirthDateForm } from '../../hooks/useBirthDateForm';
import { t } from '../../locales';
import { AppText } from '../components/AppText';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { FormField } from '../components/FormField';
import { Screen } from '../components/Screen';
import type { ScreenProps } from '../navigation/types';

const PARTS = [
  { name: 'day', next: 'month', flex: 2 },
  { name: 'month', next: 'year', flex: 2 },
  { name: 'year', next: undefined, flex: 3 },
] as const;

export function BirthDateScreen({
  navigation,
  route: { params },
}: ScreenProps<'BirthDate'>): ReactElement {
  const { request, code, typed } = params;
  const { form, problem, codeExpired, busy, submit } = useBirthDateForm(
    { ...request, code },
    typed
  );
  return (
    <Screen scroll title={t('account.birth.title')}>
      <AppText color='quiet'>{t('account.birth.why')}</AppText>
      <View style={styles.parts}>
        {PARTS.map(({ name, next, flex }) => (
          <FormField
            key={name}
            control={form.control}
            name={name}
            label={t(`account.birth.${name}`)}
            placeholder={t(`account.birth.${name}Shape`)}
            error={undefined}
            autoFocus={name === 'day'}
            inputMode='numeric'
            onSubmitEditing={() => (next ? form.setFocus(next) : submit())}
            containerStyle={{ flex }}
          />
        ))}
      </View>
      {problem && <Banner tone='error' text={problem} rounded />}
      {codeExpired ? (
        <Button
          label={t('account.birth.newCode')}
          onPress={() =>
            navigation.popTo('Code', { request, typed: form.getValues() })
          }
        />
      ) : (
        <Button label={t('common.continue')} busy={busy} onPress={submit} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', gap: SPACE.md },
});
