import type { Person } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';

interface TeamBadgeProps {
  partner: Person;
  style?: StyleProp<ViewStyle>;
}

export function TeamBadge({ partner, style }: TeamBadgeProps): ReactElement {
  const ground = { backgroundColor: useColors().accentFill };
  return (
    <View testID='team-badge' style={[styles.badge, ground, style]}>
      <Avatar person={partner} size={28} ring='onFill' />
      <AppText
        variant='label'
        color='onFill'
        numberOfLines={1}
        style={styles.name}
      >
        {t('teams.badge', { name: partner.displayName })}
      </AppText>
      <Icon name='users' size={12} color='onFill' />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.sm,
    padding: SPACE.xs,
    paddingEnd: SPACE.md,
    borderRadius: RADIUS.round,
  },
  name: { flexShrink: 1 },
});
