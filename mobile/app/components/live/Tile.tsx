import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GROWTH, RADIUS, SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { t } from '../../../locales';
import type { TileModel } from '../../../utils/tiles';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { VideoView } from './VideoView';
import type { VideoHandle } from './videoViewProps';

/** From this height on, a tile has room for a large picture. */
const ROOMY = 190;
/** Below this height, a note takes the picture's place. */
const CRAMPED = 120;

interface TileProps {
  tile: TileModel;
  videoRef?: Ref<VideoHandle>;
}

export function Tile({ tile, videoRef }: TileProps): ReactElement {
  const colors = useColors();
  const [height, setHeight] = useState(ROOMY);
  const { person, status, stream } = tile;
  const name = tile.self ? t('live.you') : person.displayName;
  const note = status && t(`live.tile.${status}`);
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
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      {(!note || height >= CRAMPED) && (
        <Avatar
          person={person}
          size={height >= ROOMY ? 88 : 44}
          style={status && styles.away}
        />
      )}
      {note && (
        <AppText
          variant={height >= ROOMY ? 'strong' : 'tag'}
          color='quiet'
          center
          numberOfLines={2}
          maxFontSizeMultiplier={GROWTH.bar}
        >
          {note}
        </AppText>
      )}
      {stream && (
        <VideoView ref={videoRef} stream={stream} mirror={tile.mirror} />
      )}
      <View style={styles.foot}>
        <AppText
          variant='tag'
          color='onVideo'
          numberOfLines={1}
          maxFontSizeMultiplier={GROWTH.bar}
          style={[styles.name, { backgroundColor: colors.glass }]}
        >
          {name}
        </AppText>
      </View>
      {tile.inTeam && (
        <View
          style={[
            styles.badge,
            { start: 6, backgroundColor: colors.accentFill },
          ]}
        >
          <Icon name='users' size={12} color='onFill' />
        </View>
      )}
      {tile.muted && (
        <View
          style={[styles.badge, { end: 6, backgroundColor: colors.redFill }]}
        >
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
    paddingHorizontal: SPACE.sm,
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
  name: {
    flexShrink: 1,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  badge: {
    position: 'absolute',
    top: 6,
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
