import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../../hooks/useColors';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../locales';
import { cameraFacing, Capture } from '../../../services/live/capture';
import { webRtc } from '../../../services/live/webRtc';
import { asPerson } from '../../../utils/asPerson';
import { Avatar } from '../Avatar';
import { VideoView } from './VideoView';

/** Fills its parent with the member's own camera, which is sent nowhere. */
export function SelfView(): ReactElement {
  const me = useMe();
  const focused = useIsFocused();
  const [stream, setStream] = useState<MediaStream>();

  useEffect(() => {
    if (!webRtc || !focused) return;
    const camera = new Capture(webRtc, () => setStream(camera.stream));
    // Without a camera the picture below stays; the room says how to fix it.
    camera.open(cameraFacing('user')).catch(() => undefined);
    return () => camera.close();
  }, [focused]);

  return (
    <View
      accessible
      role='img'
      aria-label={t('live.selfView')}
      style={[styles.view, { backgroundColor: useColors().surface }]}
    >
      <Avatar person={asPerson(me)} size={96} />
      {stream && <VideoView stream={stream} mirror />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
