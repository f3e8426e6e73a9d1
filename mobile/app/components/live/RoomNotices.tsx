import { MINUTE_MS } from '@lvm/core';
import { useEffect, useState, type ReactElement } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/theme';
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
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!slow) return null;
  return (
    <Banner icon='signal' text={t('live.connecting')} style={styles.notice} />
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

/** What the member needs to know or do, between the tiles and the controls. */
export function RoomNotices({ visit, state }: RoomVisit): ReactElement {
  const { room, seated, media, consented } = state;
  return (
    <View style={styles.notices}>
      {!HAS_LIVE_VIDEO && (
        <Banner text={t('live.noLiveVideo')} style={styles.notice} />
      )}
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
      {!consented && (
        <View style={styles.goLive}>
          <AppText variant='detail' color='quiet' center>
            {t('live.watching')}
          </AppText>
          <Button
            tone='green'
            icon='video-camera'
            label={t('live.goLive')}
            onPress={() => visit.goLive()}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: SPACE.sm },
  notice: { marginVertical: SPACE.xs, borderRadius: RADIUS.card },
  goLive: { gap: SPACE.sm, paddingVertical: SPACE.xs },
});
