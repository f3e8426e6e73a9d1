import { MINUTE_MS, type Room } from '@lvm/core';
import { useEffect, useState, type ReactElement } from 'react';
import { Linking, Platform, ScrollView, StyleSheet } from 'react-native';
import { GROWTH, RADIUS, SPACE } from '../../../constants/theme';
import { useServerNow } from '../../../hooks/useServerNow';
import type { RoomVisit } from '../../../hooks/useVisit';
import { t } from '../../../locales';
import { HAS_LIVE_VIDEO } from '../../../services/live';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';

const WARN_MINUTES = 5;
/** An ordinary connection is made before anyone could read of it. */
const SLOW_AFTER_MS = 2000;
/** Longer than a room takes to move to another relay, or a member to TURN. */
const STUCK_AFTER_MS = 20_000;

function TimeWarning({ closesAt }: { closesAt: string }): ReactElement | null {
  const leftMs = Date.parse(closesAt) - useServerNow(5000);
  const count = Math.max(1, Math.ceil(leftMs / MINUTE_MS));
  if (count > WARN_MINUTES) return null;
  const text = t('live.endsSoon', { count });
  return (
    <Banner tone='warning' icon='clock-o' text={text} style={styles.notice} />
  );
}

function SlowConnection(): ReactElement | null {
  const [stage, setStage] = useState<'connecting' | 'stuck'>();
  useEffect(() => {
    const timers = [
      setTimeout(() => setStage('connecting'), SLOW_AFTER_MS),
      setTimeout(() => setStage('stuck'), STUCK_AFTER_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, []);
  if (!stage) return null;
  return (
    <Banner icon='signal' text={t(`live.${stage}`)} style={styles.notice} />
  );
}

function RefusalNotice({ visit, state }: RoomVisit): ReactElement | null {
  const { camera, microphone } = state.refused;
  if (!camera && !microphone) return null;
  const which = camera ? (microphone ? 'both' : 'camera') : 'microphone';
  const web = Platform.OS === 'web';
  const retry = (): void => {
    if (camera) visit.setCamera(true);
    if (microphone) visit.setMicrophone(true);
  };
  return (
    <Banner
      tone='warning'
      text={`${t(`live.refused.${which}`)} ${t(web ? 'live.refused.browser' : 'live.refused.phone')}`}
      action={{
        label: t(web ? 'common.retry' : 'live.refused.settings'),
        onPress: web ? retry : () => void Linking.openSettings(),
      }}
      style={styles.notice}
    />
  );
}

function Hint({ text }: { text: string }): ReactElement {
  return (
    <AppText
      variant='detail'
      color='quiet'
      center
      maxFontSizeMultiplier={GROWTH.bar}
      style={styles.notice}
    >
      {text}
    </AppText>
  );
}

function companyText({
  members,
  awaited,
  capacity,
  seatsLeft,
}: Room): string | undefined {
  const people = [...members.map(seat => seat.person), ...awaited];
  if (people.some(person => person.sample)) return t('live.sample');
  const alone = capacity - seatsLeft === 1 && awaited.length === 0;
  return alone ? t('live.alone') : undefined;
}

/** What the member needs to know or do, between the tiles and the controls. */
export function RoomNotices({ visit, state }: RoomVisit): ReactElement {
  const { room, seated, media, consented } = state;
  const company = room && companyText(room);
  return (
    <>
      <ScrollView tabIndex={0} style={styles.notices}>
        {!seated && (
          <Banner
            icon='refresh'
            text={t('live.reconnecting')}
            style={styles.notice}
          />
        )}
        {seated && !media.connected && <SlowConnection />}
        {room?.closesAt && <TimeWarning closesAt={room.closesAt} />}
        <RefusalNotice visit={visit} state={state} />
        {!HAS_LIVE_VIDEO && (
          <Banner text={t('live.noLiveVideo')} style={styles.notice} />
        )}
        {company && <Hint text={company} />}
        {!consented && <Hint text={t('live.watching')} />}
      </ScrollView>
      {!consented && (
        <Button
          tone='green'
          icon='video-camera'
          label={t('live.goLive')}
          onPress={() => visit.goLive()}
          style={styles.goLive}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // With large text they scroll, and leave the faces most of the screen.
  notices: { flexGrow: 0, maxHeight: '28%', paddingHorizontal: SPACE.sm },
  notice: { marginVertical: SPACE.xs, borderRadius: RADIUS.card },
  goLive: { marginHorizontal: SPACE.sm, marginVertical: SPACE.xs },
});
