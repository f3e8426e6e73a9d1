import { PLUS } from '@lvm/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useLimits } from '../../../hooks/useMe';
import { useResetWait } from '../../../hooks/useResetWait';
import { t } from '../../../locales';
import type { AppNavigation } from '../../navigation/types';
import { Banner } from '../Banner';

export function LikeLimitNotice(): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { likesPerDay } = useLimits();
  const wait = useResetWait();
  const getPlus = {
    label: t('lounge.getPlus'),
    onPress: () => navigation.navigate('Plus'),
  };
  return (
    <Banner
      icon='heart'
      text={t('lounge.like.limit', { count: likesPerDay, wait })}
      action={likesPerDay < PLUS.likesPerDay ? getPlus : undefined}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.card, paddingEnd: SPACE.xs },
});
