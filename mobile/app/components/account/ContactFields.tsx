import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import type { ContactForm } from '../../../hooks/useContactForm';
import { t } from '../../../locales';
import { FormField } from '../FormField';
import { Pill } from '../Pill';
import { CountryPicker } from './CountryPicker';

const METHODS = [
  { method: 'phone', icon: 'phone' },
  { method: 'email', icon: 'envelope' },
] as const;

export function ContactFields({ form }: { form: ContactForm }): ReactElement {
  const phone = form.method === 'phone';
  return (
    <View style={styles.fields}>
      <View
        role='radiogroup'
        aria-label={t('account.welcome.method')}
        style={styles.methods}
      >
        {METHODS.map(({ method, icon }) => (
          <Pill
            key={method}
            icon={icon}
            label={t(`account.welcome.${method}`)}
            selected={form.method === method}
            onPress={() => form.setMethod(method)}
            style={styles.method}
          />
        ))}
      </View>
      <FormField
        key={form.method}
        control={form.control}
        name={form.method}
        label={t(`account.welcome.${form.method}Field`)}
        before={
          phone && (
            <CountryPicker country={form.country} onChange={form.setCountry} />
          )
        }
        inputMode={phone ? 'tel' : 'email'}
        autoComplete={phone ? 'tel' : 'email'}
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='send'
        onSubmitEditing={() => form.submit()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.md },
  methods: { flexDirection: 'row', gap: SPACE.sm },
  method: { flex: 1 },
});
