import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { Icon } from '../Icon';

/** Shorter waits pass unremarked, behind the poster. */
const NOTICED_MS = 500;

interface PlaybackSignProps {
  paused: boolean;
  buffering: boolean;
}

/** Says, in the middle of the picture, why it is standing still. */
export function PlaybackSign({
  paused,
  buffering,
}: PlaybackSignProps): ReactElement | null {
  const colors = useColors();
  const [slow, setSlow] = useState(false);

  useEffect(() => {
    if (!buffering) return;
    const timer = setTimeout(() => setSlow(true), NOTICED_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [buffering]);

  if (!paused && !slow) return null;
  return (
    <View style={styles.cover}>
      <View style={[styles.disc, { backgroundColor: colors.glass }]}>
        {paused ? (
          <Icon name='play' size={30} color='onVideo' />
        ) : (
          <ActivityIndicator
            size='large'
            aria-label={t('common.loading')}
            color={colors.onVideo}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  disc: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
