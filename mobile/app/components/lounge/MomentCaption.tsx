import type { Moment } from '@lvm/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { t } from '../../../locales';
import { Icon, type IconName } from '../Icon';
import { Pill } from '../Pill';
import { Scrim } from '../Scrim';
import { TeamBadge } from '../teams/TeamBadge';
import { RAIL_WIDTH } from './RailButton';
import { VideoText } from './VideoText';

/** A longer name is set smaller, so that it shows whole. */
const SHORT_NAME = 16;

interface MomentCaptionProps {
  moment: Moment;
  /** The height of what lies over the foot of the screen. */
  clearance: number;
}

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.fact}>
      <View style={styles.icon}>
        <Icon name={icon} size={13} color='onVideo' />
      </View>
      <VideoText numberOfLines={2} style={styles.shrinks}>
        {text}
      </VideoText>
    </View>
  );
}

/** Who this is, on a scrim. */
export const MomentCaption = memo(function MomentCaption({
  moment: { author, team },
  clearance,
}: MomentCaptionProps): ReactElement {
  const size =
    author.displayName.length > SHORT_NAME ? styles.medium : styles.large;
  return (
    <>
      <Scrim edge='bottom' height={clearance + 240} />
      <View style={[styles.caption, { marginBottom: clearance }]}>
        {author.sample && (
          <Pill
            label={t('common.sample')}
            fill='gold'
            color='onGold'
            style={styles.tag}
          />
        )}
        {team && <TeamBadge partner={team.partner} />}
        <VideoText
          accessibilityLabel={t('lounge.nameAndAge', {
            name: author.displayName,
            age: author.age,
          })}
          numberOfLines={3}
          style={[styles.line, size]}
        >
          <VideoText role='heading' variant='display' style={size}>
            {author.displayName}
          </VideoText>
          {`  ${author.age}`}
        </VideoText>
        {!!author.gender && <Fact icon='user' text={author.gender} />}
        {!!author.interest && <Fact icon='commenting' text={author.interest} />}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  caption: {
    gap: 6,
    paddingStart: SPACE.lg,
    paddingEnd: RAIL_WIDTH + SPACE.lg,
  },
  line: { textAlign: 'left' },
  medium: { fontSize: 20, lineHeight: 26 },
  large: { fontSize: 26, lineHeight: 32 },
  tag: { alignSelf: 'flex-start' },
  fact: { flexDirection: 'row', gap: SPACE.sm },
  icon: { width: 14, paddingTop: SPACE.xs, alignItems: 'center' },
  shrinks: { flexShrink: 1, minWidth: 0 },
});
