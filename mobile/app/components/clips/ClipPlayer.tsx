import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useForeground } from '../../../hooks/useForeground';
import { useOnline } from '../../../hooks/useOnline';
import { t } from '../../../locales';
import { serverUrl } from '../../../services/server';
import { Banner } from '../Banner';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { Tappable } from '../Tappable';
import { VideoSurface, type Playback } from './VideoSurface';

interface ClipPlayerProps {
  videoUrl: string;
  posterUrl?: string;
  loop?: boolean;
}

const ACTIONS = { playing: 'pause', paused: 'play', ended: 'replay' } as const;

function Player({
  videoUrl,
  posterUrl,
  loop = false,
}: ClipPlayerProps): ReactElement {
  const colors = useColors();
  const online = useOnline();
  const foreground = useForeground();
  const [playback, setPlayback] = useState<Playback>('playing');
  const [pictured, setPictured] = useState(false);

  return (
    <View style={[styles.frame, { backgroundColor: colors.video }]}>
      {playback !== 'failed' && (
        <VideoSurface
          uri={serverUrl(videoUrl)}
          loop={loop}
          playing={foreground && playback === 'playing'}
          onPicture={() => setPictured(true)}
          onStopped={setPlayback}
        />
      )}
      {!!posterUrl && (!pictured || playback === 'failed') && (
        <Image
          source={serverUrl(posterUrl)}
          alt=''
          cachePolicy='memory'
          style={StyleSheet.absoluteFill}
        />
      )}
      {playback === 'failed' ? (
        <Banner
          tone='error'
          text={t(online ? 'clips.player.failed' : 'common.offline')}
          action={{
            label: t('common.retry'),
            onPress: () => setPlayback('playing'),
          }}
          style={styles.failure}
        />
      ) : (
        <Tappable
          aria-label={t(`clips.player.${ACTIONS[playback]}`)}
          onPress={() =>
            setPlayback(playback === 'playing' ? 'paused' : 'playing')
          }
          style={styles.control}
        >
          {playback === 'playing' ? (
            !pictured && <Spinner />
          ) : (
            <View style={[styles.disc, { backgroundColor: colors.glass }]}>
              <Icon
                name={playback === 'ended' ? 'repeat' : 'play'}
                size={26}
                color='onVideo'
              />
            </View>
          )}
        </Tappable>
      )}
    </View>
  );
}

/** Fills its parent and starts by itself. Under another screen it lets go of the player. */
export function ClipPlayer(props: ClipPlayerProps): ReactElement {
  return useIsFocused() ? (
    <Player key={props.videoUrl} {...props} />
  ) : (
    <View style={styles.frame} />
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  control: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  failure: { margin: SPACE.lg, borderRadius: RADIUS.card },
});
