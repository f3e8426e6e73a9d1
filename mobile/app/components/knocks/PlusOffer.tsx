import { PLUS } from '@lvm/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { t } from '../../../locales';
import type { AppNavigation } from '../../navigation/types';
import { Button } from '../Button';

/** Shown beside a free member's used quota. */
export function PlusOffer(): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const count = PLUS.knocksPerSpark;
  return (
    <Button
      compact
      tone='gold'
      icon='star'
      label={t('knocks.quota.plus')}
      accessibilityLabel={t('knocks.quota.plusLabel', { count })}
      onPress={() => navigation.navigate('Plus')}
    />
  );
}
