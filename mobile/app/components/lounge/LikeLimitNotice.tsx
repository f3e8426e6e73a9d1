import { PLUS } from '@lvm/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useLimits } from '../../../hooks/useMe';
import { useResetWait } from '../../../hooks/useResetWait';
import { t } from '../../../locales';
import type { AppNavigation } from '../../navigation/types';
import { Tappable } from '../Tappable';
import { VideoText } from './VideoText';

/** Says, beside the disabled Like button, what ran out and when it returns. */
export function LikeLimitNotice(): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const ground = { backgroundColor: useColors().surface };
  const { likesPerDay } = useLimits();
  const wait = useResetWait();
  return (
    <View role='status' style={[styles.notice, ground]}>
      <VideoText variant='label' style={styles.text}>
        {t('lounge.like.limit', { count: likesPerDay, wait })}
      </VideoText>
      {likesPerDay < PLUS.likesPerDay && (
        <Tappable
          onPress={() => navigation.navigate('Plus')}
          style={styles.action}
        >
          <VideoText variant='label' color='goldText'>
            {t('lounge.getPlus')}
          </VideoText>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, paddingVertical: SPACE.sm },
  action: { justifyContent: 'center' },
});
