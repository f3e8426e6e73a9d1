import type { Moment } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { FONT, SPACE } from '../../../constants/theme';
import { t } from '../../../locales';
import { AppText } from '../AppText';
import { Pill } from '../Pill';
import { TeamBadge } from '../teams/TeamBadge';
import { RAIL_WIDTH } from './RailButton';

interface MomentCaptionProps {
  moment: Moment;
  style?: StyleProp<ViewStyle>;
}

export function MomentCaption({
  moment: { author, team },
  style,
}: MomentCaptionProps): ReactElement {
  return (
    <View style={[styles.caption, style]}>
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
      {!!author.interest && (
        <AppText color='onVideo' numberOfLines={3} style={styles.interest}>
          {author.interest}
        </AppText>
      )}
      {(!!author.gender || author.sample) && (
        <View style={styles.line}>
          {!!author.gender && (
            <Pill
              label={author.gender}
              fill='glass'
              color='onVideo'
              style={styles.shrinks}
            />
          )}
          {author.sample && (
            <Pill label={t('common.sample')} fill='gold' color='onGold' />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    gap: SPACE.sm,
    paddingStart: SPACE.lg,
    paddingEnd: RAIL_WIDTH + SPACE.lg,
  },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  large: { fontSize: 26, lineHeight: 32 },
  age: { fontFamily: FONT.regular },
  interest: { alignSelf: 'flex-start' },
  shrinks: { flexShrink: 1 },
});
