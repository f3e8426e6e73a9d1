import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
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
      <RoundButton
        {...(camera ? ON : OFF)}
        size={SIZE}
        icon='video-camera'
        label={t(camera ? 'live.cameraOff' : 'live.cameraOn')}
        onPress={() => visit.setCamera(!camera)}
      />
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
  hangUp: { transform: [{ rotate: '135deg' }] },
});
