import type { Team } from '@lvm/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { t } from '../../../locales';
import type { AppNavigation } from '../../navigation/types';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { TeamActivity } from './TeamActivity';
import { TeamHero } from './TeamHero';

export function ActiveTeam({ team }: { team: Team }): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const name = team.partner.displayName;
  return (
    <>
      <TeamHero
        partner={team.partner}
        title={t('teams.active.title', { name })}
        hint={t('teams.active.hint')}
      />
      <ButtonRow>
        <Button
          variant='outlined'
          icon='comment'
          label={t('teams.active.chat')}
          onPress={() => navigation.navigate('Chat', { sparkId: team.sparkId })}
        />
        <Button
          label={t('teams.active.lounge')}
          onPress={() => navigation.popTo('Lounge')}
        />
      </ButtonRow>
      <TeamActivity team={team} />
    </>
  );
}
