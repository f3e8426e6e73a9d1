import type { Person, Team } from '@lvm/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useSparks } from '../../../hooks/useSparks';
import type { TeamActions } from '../../../hooks/useTeamActions';
import { t } from '../../../locales';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { PersonRow } from '../PersonRow';
import { QueryView } from '../QueryView';
import { ReportSparkButton } from '../safety/ReportButton';
import { TeamHeading } from './TeamHeading';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 20;

interface PartnerPickerProps {
  invitations: Team[];
  actions: TeamActions;
}

/** Someone to invite, and the Spark by which they are known. */
interface Known {
  person: Person;
  sparkId: string;
}

function Candidate({
  person,
  sparkId,
  sent,
  actions,
}: Known & {
  sent?: Team;
  actions: TeamActions;
}): ReactElement {
  const verb = sent ? 'teams.invitation.withdraw' : 'teams.pick.invite';
  return (
    <PersonRow
      person={person}
      detail={sent && t('teams.invitation.waiting')}
      right={
        <View style={styles.buttons}>
          <Button
            compact
            variant={sent ? 'outlined' : 'filled'}
            label={t(verb)}
            accessibilityLabel={t(`${verb}Label`, { name: person.displayName })}
            busy={actions.busyId === (sent ?? person).id}
            onPress={() =>
              sent ? actions.end(sent.id) : actions.invite(person.id)
            }
          />
          <ReportSparkButton person={person} sparkId={sparkId} />
        </View>
      }
    />
  );
}

/** The member's Sparks, each to invite, or with the invitation to withdraw. */
export function PartnerPicker({
  invitations,
  actions,
}: PartnerPickerProps): ReactElement | null {
  const query = useSparks();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const invitationOf = (person: Person): Team | undefined =>
    invitations.find(team => team.partner.id === person.id);
  const free = (query.data ?? [])
    .map((spark): Known => ({ person: spark.other, sparkId: spark.id }))
    .filter(({ person }) => !invitationOf(person)?.incoming);
  const first = free.slice(0, shown);
  // An invitation can be withdrawn however far down the list its Spark is.
  const further = invitations
    .filter(
      team =>
        !team.incoming && !first.some(({ sparkId }) => sparkId === team.sparkId)
    )
    .map(({ partner, sparkId }): Known => ({ person: partner, sparkId }));
  const people = [...first, ...further];
  if (people.length === 0 && invitations.length > 0) return null;

  function showMore(): void {
    setShown(shown + MORE_SHOWN);
    if (shown + MORE_SHOWN >= free.length) query.loadMore();
  }

  return (
    <>
      <TeamHeading text={t('teams.pick.title')} />
      <QueryView section query={query}>
        {() =>
          people.length === 0 ? (
            <AppText color='quiet'>{t('teams.pick.none')}</AppText>
          ) : (
            <Card flush>
              {people.map(({ person, sparkId }) => (
                <Candidate
                  key={person.id}
                  person={person}
                  sparkId={sparkId}
                  sent={invitationOf(person)}
                  actions={actions}
                />
              ))}
              {(free.length > shown || query.hasMore) && (
                <Button
                  variant='plain'
                  label={t('teams.pick.more')}
                  busy={query.loadingMore}
                  onPress={showMore}
                />
              )}
            </Card>
          )
        }
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', marginEnd: -SPACE.md },
});
