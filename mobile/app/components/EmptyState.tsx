import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({
  icon,
  title,
  hint,
  action,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  return (
    <View style={styles.state}>
      <View style={[styles.halo, { backgroundColor: useColors().accentWash }]}>
        <Icon name={icon} size={44} color='accentText' />
      </View>
      <AppText variant='heading' role='heading' center>
        {title}
      </AppText>
      {!!hint && (
        <AppText color='quiet' center>
          {hint}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.xxl,
  },
  halo: {
    width: 96,
    height: 96,
    marginBottom: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  action: { marginTop: SPACE.md, minWidth: 160 },
});
