import { useNavigation } from '@react-navigation/native';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, TOUCH, type ColorName } from '../../../constants/theme';
import { useKnockCount } from '../../../hooks/useKnocks';
import { useLimits, useMe } from '../../../hooks/useMe';
import { useUnreadCount } from '../../../hooks/useSparks';
import { useTeamInviteCount } from '../../../hooks/useTeam';
import { t } from '../../../locales';
import { asPerson } from '../../../utils/asPerson';
import type { AppNavigation } from '../../navigation/types';
import { Avatar } from '../Avatar';
import { Pill } from '../Pill';
import { RoundButton } from '../RoundButton';
import { Tappable } from '../Tappable';
import { Allowance } from './Allowance';
import { HomeNotices } from './HomeNotices';

interface HomeBarProps {
  /** The ground of its controls. */
  fill: ColorName;
}

// Both rows are memoised, since the stage is drawn again several times in a swipe.
const MemberRow = memo(function MemberRow({ fill }: HomeBarProps) {
  const { navigate } = useNavigation<AppNavigation>();
  const me = useMe();
  const plus = useLimits().viewsLeft === null;
  const look = { fill, color: 'onVideo' } as const;
  return (
    <View style={styles.row}>
      <Tappable
        aria-label={t('lounge.bar.profile')}
        onPress={() => navigate('Profile')}
      >
        <Avatar
          person={asPerson(me)}
          size={TOUCH}
          ring={plus ? 'gold' : 'onVideo'}
        />
      </Tappable>
      <Allowance />
      <RoundButton
        {...look}
        icon='comments'
        label={t('lounge.bar.sparks')}
        count={useUnreadCount()}
        onPress={() => navigate('Sparks')}
      />
      <RoundButton
        {...look}
        icon='hand-rock-o'
        label={t('lounge.bar.knocks')}
        count={useKnockCount()}
        onPress={() => navigate('Knocks')}
      />
      <RoundButton
        {...look}
        icon='cog'
        label={t('lounge.bar.settings')}
        onPress={() => navigate('Settings')}
      />
    </View>
  );
});

const Places = memo(function Places({ fill }: HomeBarProps) {
  const { navigate } = useNavigation<AppNavigation>();
  const look = { fill, color: 'onVideo' } as const;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.pills}
    >
      <Pill
        {...look}
        icon='glass'
        label={t('lounge.bar.party')}
        onPress={() => navigate('Party')}
      />
      <Pill
        {...look}
        icon='users'
        label={t('lounge.bar.team')}
        count={useTeamInviteCount()}
        onPress={() => navigate('Team')}
      />
      <Pill
        fill={fill}
        color='goldText'
        icon='star'
        label={t('lounge.bar.plus')}
        onPress={() => navigate('Plus')}
      />
    </ScrollView>
  );
});

/** Leads everywhere else. `children` sit at the end of the row of pills. */
export function HomeBar({
  fill,
  children,
}: PropsWithChildren<HomeBarProps>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: insets.top + SPACE.sm }]}>
      <MemberRow fill={fill} />
      <View style={styles.row}>
        <Places fill={fill} />
        {children}
      </View>
      <HomeNotices />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  pills: { gap: SPACE.sm },
});
