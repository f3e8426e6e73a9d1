import type { Knock } from '@lvm/core';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { serverUrl } from '../../../services/server';
import { sendersOf, timeLeft } from '../../../utils/knocks';
import { namesOf } from '../../../utils/names';
import type { AppNavigation } from '../../navigation/types';
import { Card } from '../Card';
import { ClipPlayer } from '../clips/ClipPlayer';
import { Icon } from '../Icon';
import { RoundButton } from '../RoundButton';
import { Tappable } from '../Tappable';
import { KnockAnswers } from './KnockAnswers';
import { KnockHeading } from './KnockHeading';

interface KnockCardProps {
  knock: Knock;
  now: number;
  playing: boolean;
  onPlay(): void;
}

/** A Knock that waits for this member's answer. */
export function KnockCard({
  knock,
  now,
  playing,
  onPlay,
}: KnockCardProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const colors = useColors();
  // Half the screen, so that a clip and its answers fit on it together.
  const height = useWindowDimensions().height / 2;
  const people = sendersOf(knock);
  const name = namesOf(people);
  const left = timeLeft(knock, now);
  return (
    <Card flush testID='knock-card'>
      <KnockHeading
        people={people}
        detail={knock.partner ? t('knocks.inbox.asTeam', { left }) : left}
      >
        <RoundButton
          icon='flag-o'
          color='quiet'
          label={t('knocks.inbox.report', { name })}
          onPress={() =>
            navigation.navigate('Report', {
              people,
              contextType: 'clip',
              contextId: knock.clipId,
            })
          }
        />
      </KnockHeading>
      <View style={{ height, backgroundColor: colors.video }}>
        {playing ? (
          <ClipPlayer videoUrl={knock.videoUrl} posterUrl={knock.posterUrl} />
        ) : (
          <Tappable
            aria-label={t('knocks.inbox.play', { name })}
            onPress={onPlay}
            style={styles.poster}
          >
            <Image
              source={serverUrl(knock.posterUrl)}
              accessibilityLabel=''
              cachePolicy='memory'
              style={StyleSheet.absoluteFill}
            />
            <View style={[styles.play, { backgroundColor: colors.glass }]}>
              <Icon name='play' size={26} color='onVideo' />
            </View>
          </Tappable>
        )}
      </View>
      <KnockAnswers knock={knock} />
    </Card>
  );
}

const styles = StyleSheet.create({
  poster: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  play: {
    width: 72,
    height: 72,
    paddingStart: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
