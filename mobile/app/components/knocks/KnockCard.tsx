import type { Knock } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useColors } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { sendersOf, timeLeft } from '../../../utils/knocks';
import { namesOf } from '../../../utils/names';
import { Card } from '../Card';
import { ClipPlayer } from '../clips/ClipPlayer';
import { IconDisc } from '../IconDisc';
import { Poster } from '../Poster';
import { ReportButton } from '../safety/ReportButton';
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
        <ReportButton
          people={people}
          contextType='clip'
          contextId={knock.clipId}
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
            <Poster url={knock.posterUrl} />
            <IconDisc icon='play' size={68} color='onVideo' fill='glass' />
          </Tappable>
        )}
      </View>
      <KnockAnswers knock={knock} />
    </Card>
  );
}

const styles = StyleSheet.create({
  poster: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
