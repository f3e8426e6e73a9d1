import type { ReactElement } from 'react';
import { t } from '../../locales';
import { useAppSelector } from '../../store/hooks';
import { selectTeam } from '../../store/teams';
import { ShareLinkCard } from '../components/lounge/ShareLinkCard';
import { Screen } from '../components/Screen';
import { ActiveTeam } from '../components/teams/ActiveTeam';
import { ReportPartnerButton } from '../components/teams/ReportPartnerButton';
import { TeamFinder } from '../components/teams/TeamFinder';
import { TeamPowers } from '../components/teams/TeamPowers';

export function TeamScreen(): ReactElement {
  const team = useAppSelector(selectTeam);
  return (
    <Screen
      scroll
      title={t('teams.title')}
      right={team && <ReportPartnerButton partner={team.partner} />}
    >
      {team ? <ActiveTeam key={team.id} team={team} /> : <TeamFinder />}
      <ShareLinkCard />
      <TeamPowers />
    </Screen>
  );
}
