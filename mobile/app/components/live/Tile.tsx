import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { t } from '../../../locales';
import type { TileModel } from '../../../utils/tiles';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { VideoView } from './VideoView';
import type { VideoHandle } from './videoViewProps';

interface TileProps {
  tile: TileModel;
  small: boolean;
  videoRef?: Ref<VideoHandle>;
}

export function Tile({ tile, small, videoRef }: TileProps): ReactElement {
  const colors = useColors();
  const { person, status, stream } = tile;
  const name = tile.self ? t('live.you') : person.displayName;
  const note = status && t(`live.tile.${status}`, { name });
  const label = [
    name,
    tile.inTeam && t('live.tile.team'),
    note,
    tile.muted && t('live.tile.muted'),
    !status && !tile.camera && t('live.tile.cameraOff'),
  ];
  return (
    <View
      accessible
      role='group'
      aria-label={label.filter(Boolean).join(', ')}
      testID='tile'
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <Avatar
        person={person}
        size={small ? 44 : 88}
        style={status && styles.away}
      />
      {note && (
        <AppText
          variant={small ? 'tag' : 'strong'}
          color='quiet'
          center
          numberOfLines={2}
        >
          {note}
        </AppText>
      )}
      {stream && (
        <VideoView ref={videoRef} stream={stream} mirror={tile.mirror} />
      )}
      <View style={styles.foot}>
        {status !== 'awaited' && (
          <Pill label={name} fill='glass' color='onVideo' style={styles.name} />
        )}
      </View>
      {tile.inTeam && (
        <Pill
          icon='users'
          label={t('live.tile.team')}
          fill='accentFill'
          color='onFill'
          style={styles.team}
        />
      )}
      {tile.muted && (
        <View style={[styles.muted, { backgroundColor: colors.redFill }]}>
          <Icon name='microphone-slash' size={13} color='onFill' />
        </View>
      )}
      {tile.speaking && (
        <View
          testID='speaking'
          style={[styles.ring, { borderColor: colors.green }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.sm,
    paddingBottom: SPACE.xl,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  away: { opacity: 0.5 },
  foot: {
    position: 'absolute',
    start: 6,
    end: 6,
    bottom: 6,
    flexDirection: 'row',
  },
  name: { flexShrink: 1 },
  team: { position: 'absolute', top: 6, start: 6 },
  muted: {
    position: 'absolute',
    top: 6,
    end: 6,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  ring: {
    position: 'absolute',
    inset: 0,
    borderWidth: 3,
    borderRadius: RADIUS.card,
  },
});
