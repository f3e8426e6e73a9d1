import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

export function SettingsGroup({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.group}>
      <AppText
        variant='label'
        color='quiet'
        role='heading'
        style={styles.title}
      >
        {title}
      </AppText>
      <Card flush>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  title: { paddingHorizontal: SPACE.xs },
});
