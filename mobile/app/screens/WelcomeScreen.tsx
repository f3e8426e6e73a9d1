import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useContactForm } from '../../hooks/useContactForm';
import { t } from '../../locales';
import { ContactFields } from '../components/account/ContactFields';
import { WelcomeArt } from '../components/account/WelcomeArt';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import type { ScreenProps } from '../navigation/types';

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const form = useContactForm((request, localCode) =>
    navigation.navigate('Code', { request, localCode })
  );
  const page = useRef<ScrollView>(null);

  useEffect(() => {
    // The form is at the foot of the page, where the keyboard would cover it.
    const shown = Keyboard.addListener('keyboardDidShow', () =>
      page.current?.scrollToEnd()
    );
    return () => shown.remove();
  }, []);

  return (
    <Screen>
      <ScrollView
        ref={page}
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={styles.page}
      >
        <AppText variant='strong' color='accentText' center>
          {t('common.appName')}
        </AppText>
        <WelcomeArt />
        <View style={styles.words}>
          <AppText variant='display' role='heading' center>
            {t('account.welcome.headline')}
          </AppText>
          <AppText color='quiet' center>
            {t('account.welcome.pitch')}
          </AppText>
        </View>
        <ContactFields form={form} />
        <Button
          label={t('account.welcome.submit')}
          busy={form.busy}
          onPress={form.submit}
        />
        <AppText variant='detail' color='quiet' center>
          {t('account.welcome.adults')}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.lg,
    padding: SPACE.lg,
  },
  words: { gap: SPACE.sm, marginBottom: SPACE.sm },
});
