import type { Ring } from '@lvm/core';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GROWTH, SPACE } from '../../../constants/theme';
import { t } from '../../../locales';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Card } from '../Card';

/** Below the header, so that Back and Report stay in reach. */
const TOP = 60;

interface RingBannerProps {
  ring: Ring;
  onJoin(): void;
  onDecline(): void;
}

export function RingBanner({
  ring,
  onJoin,
  onDecline,
}: RingBannerProps): ReactElement {
  const top = useSafeAreaInsets().top + TOP;
  const text = t(`live.ring.${ring.reason}`, {
    name: ring.from.displayName,
    place: t(`live.kind.${ring.kind}`),
  });
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <Card role='alert' testID='ring' style={[styles.banner, { top }]}>
      <View style={styles.row}>
        <Avatar person={ring.from} size={48} ring='green' />
        <View style={styles.fill}>
          <AppText variant='strong' maxFontSizeMultiplier={GROWTH.control}>
            {text}
          </AppText>
          <AppText
            variant='detail'
            color='quiet'
            maxFontSizeMultiplier={GROWTH.control}
          >
            {t('live.ring.hint')}
          </AppText>
        </View>
      </View>
      <View style={styles.row}>
        <Button
          compact
          variant='outlined'
          label={t('common.notNow')}
          onPress={onDecline}
          style={styles.fill}
        />
        <Button
          compact
          tone='green'
          icon='video-camera'
          label={t('live.ring.join')}
          onPress={onJoin}
          style={styles.fill}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', start: SPACE.md, end: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  fill: { flex: 1 },
});
