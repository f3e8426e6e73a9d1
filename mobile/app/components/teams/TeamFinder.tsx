import type { ReactElement } from 'react';
import { useInvitations } from '../../../hooks/useTeam';
import { useTeamActions } from '../../../hooks/useTeamActions';
import { t } from '../../../locales';
import { QueryView } from '../QueryView';
import { InvitationCard } from './InvitationCard';
import { PartnerPicker } from './PartnerPicker';
import { TeamHero } from './TeamHero';

/** For a member with no Team: invitations to answer, and Sparks to invite. */
export function TeamFinder(): ReactElement {
  const query = useInvitations();
  const actions = useTeamActions();
  const received = query.data?.filter(team => team.incoming) ?? [];
  return (
    <>
      {received.length === 0 && (
        <TeamHero title={t('teams.intro.title')} hint={t('teams.intro.body')} />
      )}
      {received.map(team => (
        <InvitationCard key={team.id} invitation={team} actions={actions} />
      ))}
      <QueryView section query={query}>
        {all => <PartnerPicker invitations={all} actions={actions} />}
      </QueryView>
    </>
  );
}
