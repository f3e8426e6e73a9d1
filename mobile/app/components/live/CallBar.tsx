import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import type { RoomVisit } from '../../../hooks/useVisit';
import { t } from '../../../locales';
import { RoundButton } from '../RoundButton';

const SIZE = 54;
const ON = { fill: 'surface', color: 'text' } as const;
const OFF = { fill: 'onVideo', color: 'redFill' } as const;

interface CallBarProps extends RoomVisit {
  onInvite(): void;
  onLeave(): void;
}

export function CallBar({
  visit,
  state,
  onInvite,
  onLeave,
}: CallBarProps): ReactElement {
  const colors = useColors();
  const { microphone, camera } = state.media;
  return (
    <View style={styles.bar}>
      <RoundButton
        {...(microphone ? ON : OFF)}
        size={SIZE}
        icon={microphone ? 'microphone' : 'microphone-slash'}
        label={t(microphone ? 'live.mute' : 'live.unmute')}
        onPress={() => visit.setMicrophone(!microphone)}
      />
      <View style={styles.struck}>
        <RoundButton
          {...(camera ? ON : OFF)}
          size={SIZE}
          icon='video-camera'
          label={t(camera ? 'live.cameraOff' : 'live.cameraOn')}
          onPress={() => visit.setCamera(!camera)}
        />
        {!camera && (
          <View
            style={[
              styles.strike,
              { backgroundColor: colors.redFill, borderColor: colors.onVideo },
            ]}
          />
        )}
      </View>
      <RoundButton
        {...ON}
        size={SIZE}
        icon='refresh'
        label={t('live.flip')}
        disabled={!camera}
        onPress={() => visit.flip()}
      />
      <RoundButton
        {...ON}
        size={SIZE}
        icon='user-plus'
        label={t('live.invite')}
        disabled={!state.seated}
        onPress={onInvite}
      />
      <RoundButton
        size={SIZE}
        fill='redFill'
        color='onFill'
        icon='phone'
        label={t('live.leave')}
        onPress={onLeave}
        style={styles.hangUp}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.md,
  },
  struck: { alignItems: 'center', justifyContent: 'center' },
  // The icon set has no camera with a stroke through it.
  strike: {
    position: 'absolute',
    width: 34,
    height: 5,
    borderTopWidth: 2,
    transform: [{ rotate: '-45deg' }],
    pointerEvents: 'none',
  },
  hangUp: { transform: [{ rotate: '135deg' }] },
});
