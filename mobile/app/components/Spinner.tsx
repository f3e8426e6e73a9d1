import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { t } from '../../locales';

export function Spinner(): ReactElement {
  return (
    <ActivityIndicator
      size='large'
      aria-label={t('common.loading')}
      color={useColors().accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACE.xl },
});
