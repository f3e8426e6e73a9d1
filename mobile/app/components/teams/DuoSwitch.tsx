import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useActingTeam } from '../../../hooks/useTeam';
import { t } from '../../../locales';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { duoChosen, selectTeam, soloChosen } from '../../../store/teams';
import { Pill } from '../Pill';

const CHOSEN = { color: 'onFill', fill: 'accentFill' } as const;
const OTHER = { color: 'onVideo', fill: 'glass' } as const;

interface DuoSwitchProps {
  style?: StyleProp<ViewStyle>;
}

/** Whether Likes come from the Team or from the member alone. Lies over video. */
export function DuoSwitch({ style }: DuoSwitchProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const ground = { backgroundColor: useColors().glass };
  const team = useAppSelector(selectTeam);
  const duo = useActingTeam() !== undefined;
  if (!team) return null;
  return (
    <View
      role='radiogroup'
      aria-label={t('teams.switch.label', { name: team.partner.displayName })}
      style={[styles.track, ground, style]}
    >
      <Pill
        {...(duo ? CHOSEN : OTHER)}
        icon='users'
        label={t('teams.switch.duo')}
        selected={duo}
        onPress={() => dispatch(duoChosen())}
        style={!duo && styles.clear}
      />
      <Pill
        {...(duo ? OTHER : CHOSEN)}
        icon='user'
        label={t('teams.switch.solo')}
        selected={!duo}
        onPress={() => dispatch(soloChosen(team.id))}
        style={duo && styles.clear}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    borderRadius: RADIUS.round,
  },
  clear: { backgroundColor: 'transparent' },
});
