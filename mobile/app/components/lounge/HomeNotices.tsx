import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../../constants/theme';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../locales';
import type { AppNavigation } from '../../navigation/types';
import { Banner } from '../Banner';
import { OfflineBanner } from '../OfflineBanner';

/** The connection, and what has become of the member's own clip. */
export function HomeNotices(): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { clip } = useMe();
  return (
    <View style={styles.notices}>
      <OfflineBanner />
      {clip?.underReview && (
        <Banner icon='hourglass-half' text={t('lounge.ownClip.underReview')} />
      )}
      {clip?.status === 'removed' && (
        <Banner
          tone='error'
          text={t('lounge.ownClip.removed')}
          action={{
            label: t('lounge.ownClip.replace'),
            onPress: () => navigation.navigate('Recorder'),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { borderRadius: RADIUS.card, overflow: 'hidden' },
});
