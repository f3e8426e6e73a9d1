import type { Knock } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GROWTH, RADIUS, SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import type { KnockConsent } from '../../../hooks/useKnockConsent';
import { t } from '../../../locales';
import { minutesAndSeconds } from '../../../utils/dates';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { SelfView } from '../live/SelfView';
import { Pill } from '../Pill';
import { JoinKnockButton } from './JoinKnockButton';

interface KnockWaitProps {
  knock: Knock;
  consent: KnockConsent;
}

/** The self view shows for exactly as long as an Accept would send it out. */
export function KnockWait({ knock, consent }: KnockWaitProps): ReactElement {
  const name = knock.to.displayName;
  const ready = consent.msLeft > 0;
  const onItsWay = knock.delivery === 'screening';
  const step = knock.joinable
    ? 'accepted'
    : onItsWay
      ? 'screening'
      : 'delivered';
  const hint = knock.joinable ? 'entering' : ready ? 'consent' : 'resting';
  return (
    <>
      <View style={[styles.stage, { backgroundColor: useColors().surface }]}>
        {ready ? (
          <>
            <SelfView />
            <Pill
              icon='video-camera'
              label={t('knocks.waiting.countdown', {
                time: minutesAndSeconds(consent.msLeft),
              })}
              color='onVideo'
              fill='glass'
              style={styles.countdown}
            />
          </>
        ) : (
          <View style={styles.resting}>
            <Icon name='eye-slash' size={44} color='quiet' />
            <Button
              icon='video-camera'
              label={t('knocks.waiting.keepWaiting')}
              onPress={consent.renew}
            />
          </View>
        )}
      </View>
      <View style={styles.status}>
        <Avatar person={knock.to} size={48} ring='accent' />
        <View role='status' style={styles.text}>
          <AppText variant='strong' maxFontSizeMultiplier={GROWTH.control}>
            {t(`knocks.waiting.${step}`, { name })}
          </AppText>
          <AppText
            variant='detail'
            color='quiet'
            maxFontSizeMultiplier={GROWTH.control}
          >
            {t(`knocks.waiting.${hint}`)}
          </AppText>
        </View>
        {knock.joinable && <JoinKnockButton compact knock={knock} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    minHeight: 200,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  countdown: { position: 'absolute', top: SPACE.md, start: SPACE.md },
  resting: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    padding: SPACE.lg,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1, gap: 2 },
});
