import type { Spark } from '@lvm/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GROWTH, RADIUS, SPACE, TOUCH } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useKnockQuota } from '../../../hooks/useKnockQuota';
import { t } from '../../../locales';
import type { AppNavigation } from '../../navigation/types';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { PlusOffer } from './PlusOffer';

interface KnockButtonProps {
  spark: Pick<Spark, 'id' | 'knocksLeft'>;
}

/** Opens the recorder, or says how long to wait and offers Plus. */
export function KnockButton({ spark }: KnockButtonProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { surface } = useColors();
  const { left, text, offerPlus } = useKnockQuota(spark);
  return (
    <View style={styles.row}>
      {left > 0 ? (
        <Button
          compact
          variant='outlined'
          icon='video-camera'
          label={t('knocks.quota.button', { count: left })}
          onPress={() =>
            navigation.navigate('KnockRecorder', { sparkId: spark.id })
          }
          style={styles.knock}
        />
      ) : (
        // Not dimmed like other disabled buttons, since its time is there to be read.
        <View
          accessible
          role='button'
          aria-disabled
          aria-label={text}
          style={[styles.knock, styles.wait, { backgroundColor: surface }]}
        >
          <Icon name='clock-o' size={16} color='quiet' />
          <AppText
            variant='label'
            color='quiet'
            maxFontSizeMultiplier={GROWTH.bar}
            style={styles.time}
          >
            {text}
          </AppText>
        </View>
      )}
      {offerPlus && <PlusOffer />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  knock: { flex: 1 },
  wait: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  time: { flexShrink: 1 },
});
