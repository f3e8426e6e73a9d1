import type { Team } from '@lvm/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { t } from '../../../locales';
import { useEndTeamMutation } from '../../../services/api/teams';
import { errorText } from '../../../utils/errors';
import type { AppNavigation } from '../../navigation/types';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { TeamActivity } from './TeamActivity';
import { TeamHero } from './TeamHero';

export function ActiveTeam({ team }: { team: Team }): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const [leaving, setLeaving] = useState(false);
  const [endTeam, ending] = useEndTeamMutation();
  const name = team.partner.displayName;
  return (
    <>
      <TeamHero
        partner={team.partner}
        title={t('teams.active.title', { name })}
        hint={t('teams.active.hint')}
      />
      <View style={styles.buttons}>
        <Button
          variant='outlined'
          tone='red'
          label={t('teams.active.leave')}
          onPress={() => setLeaving(true)}
          style={styles.button}
        />
        <Button
          label={t('teams.active.lounge')}
          onPress={() => navigation.popTo('Lounge')}
          style={styles.button}
        />
      </View>
      <TeamActivity team={team} />
      <ConfirmDialog
        destructive
        visible={leaving}
        title={t('teams.active.leaveTitle', { name })}
        body={t('teams.active.leaveBody')}
        error={ending.error && errorText(ending.error)}
        confirmLabel={t('teams.active.leave')}
        busy={ending.isLoading || ending.isSuccess}
        onConfirm={() => void endTeam(team.id)}
        onCancel={() => {
          setLeaving(false);
          ending.reset();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACE.md },
  button: { flex: 1 },
});
