import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Scroller } from './Scroller';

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
    <Scroller alwaysBounceVertical={false} contentContainerStyle={styles.state}>
      <IconDisc icon={icon} size={96} />
      <AppText variant='heading' role='heading' center style={styles.title}>
        {title}
      </AppText>
      {!!hint && (
        <AppText color='quiet' center>
          {hint}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.xl,
  },
  title: { marginTop: SPACE.sm },
  action: { marginTop: SPACE.md, minWidth: 160 },
});
