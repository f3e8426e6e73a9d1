import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { t } from '../../locales';
import { EmptyState } from '../components/EmptyState';

/** Needs neither the store nor the navigator, since either may be what broke. */
export function CrashScreen(): ReactElement {
  return (
    <ScrollView
      style={{ backgroundColor: useColors().background }}
      contentContainerStyle={styles.fill}
    >
      <EmptyState
        icon='exclamation-circle'
        title={t('safety.crash.title')}
        hint={t('safety.crash.hint')}
        action={{
          label: t('safety.crash.restart'),
          onPress: () => void reloadAppAsync(),
        }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
