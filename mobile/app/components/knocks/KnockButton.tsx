import type { Spark } from '@lvm/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useKnockQuota } from '../../../hooks/useKnockQuota';
import { t } from '../../../locales';
import type { AppNavigation } from '../../navigation/types';
import { Button } from '../Button';
import { PlusOffer } from './PlusOffer';

interface KnockButtonProps {
  spark: Pick<Spark, 'id' | 'knocksLeft'>;
}

/** Opens the recorder, or says how long to wait and offers Plus. */
export function KnockButton({ spark }: KnockButtonProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { left, text, offerPlus } = useKnockQuota(spark);
  return (
    <View style={styles.row}>
      <Button
        compact
        variant='outlined'
        icon={left > 0 ? 'video-camera' : 'clock-o'}
        label={left > 0 ? t('knocks.quota.button', { count: left }) : text}
        disabled={left === 0}
        onPress={() =>
          navigation.navigate('KnockRecorder', { sparkId: spark.id })
        }
        style={styles.knock}
      />
      {offerPlus && <PlusOffer />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  knock: { flexGrow: 1, flexShrink: 1 },
});
