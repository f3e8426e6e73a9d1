import type { ReactElement } from 'react';
import { t } from '../../locales';
import { useAppSelector } from '../../store/hooks';
import { selectTeam } from '../../store/teams';
import { ShareLinkCard } from '../components/lounge/ShareLinkCard';
import { ReportSparkButton } from '../components/safety/ReportButton';
import { Screen } from '../components/Screen';
import { ActiveTeam } from '../components/teams/ActiveTeam';
import { LeaveTeam } from '../components/teams/LeaveTeam';
import { TeamFinder } from '../components/teams/TeamFinder';
import { TeamPowers } from '../components/teams/TeamPowers';

export function TeamScreen(): ReactElement {
  const team = useAppSelector(selectTeam);
  return (
    <Screen
      scroll
      title={t('teams.title')}
      right={
        team && (
          <ReportSparkButton person={team.partner} sparkId={team.sparkId} />
        )
      }
    >
      {team ? <ActiveTeam key={team.id} team={team} /> : <TeamFinder />}
      <ShareLinkCard />
      <TeamPowers />
      {team && <LeaveTeam key={`leave ${team.id}`} team={team} />}
    </Screen>
  );
}
