import type { Moment } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { FONT, SPACE } from '../../../constants/theme';
import { t } from '../../../locales';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Pill } from '../Pill';
import { TeamBadge } from '../teams/TeamBadge';
import { RAIL_WIDTH } from './RailButton';

interface MomentCaptionProps {
  moment: Moment;
  style?: StyleProp<ViewStyle>;
}

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.fact}>
      <View style={styles.icon}>
        <Icon name={icon} size={13} color='onVideo' />
      </View>
      <AppText color='onVideo' numberOfLines={3} style={styles.shrinks}>
        {text}
      </AppText>
    </View>
  );
}

export function MomentCaption({
  moment: { author, team },
  style,
}: MomentCaptionProps): ReactElement {
  return (
    <View style={[styles.caption, style]}>
      {author.sample && (
        <Pill
          label={t('common.sample')}
          fill='gold'
          color='onGold'
          style={styles.tag}
        />
      )}
      {team && <TeamBadge partner={team.partner} />}
      <View style={styles.line}>
        <AppText
          role='heading'
          variant='display'
          color='onVideo'
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={[styles.large, styles.shrinks]}
        >
          {author.displayName}
        </AppText>
        <AppText
          color='onVideo'
          accessibilityLabel={t('lounge.age', { age: author.age })}
          maxFontSizeMultiplier={1.3}
          style={[styles.large, styles.age]}
        >
          {author.age}
        </AppText>
      </View>
      {!!author.gender && <Fact icon='user' text={author.gender} />}
      {!!author.interest && <Fact icon='commenting' text={author.interest} />}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    gap: 6,
    paddingStart: SPACE.lg,
    paddingEnd: RAIL_WIDTH + SPACE.lg,
  },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  large: { fontSize: 26, lineHeight: 32 },
  age: { fontFamily: FONT.regular },
  tag: { alignSelf: 'flex-start' },
  fact: { flexDirection: 'row', gap: SPACE.sm },
  icon: { width: 14, paddingTop: SPACE.xs, alignItems: 'center' },
  shrinks: { flexShrink: 1, minWidth: 0 },
});
