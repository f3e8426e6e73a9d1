import type { Team } from '@lvm/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import type { TeamActions } from '../../../hooks/useTeamActions';
import { t } from '../../../locales';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { ReportSparkButton } from '../safety/ReportButton';

interface InvitationCardProps {
  invitation: Team;
  actions: TeamActions;
}

export function InvitationCard({
  invitation: { id, partner, sparkId },
  actions,
}: InvitationCardProps): ReactElement {
  const name = partner.displayName;
  return (
    <Card style={{ borderColor: useColors().accent }}>
      <View style={styles.row}>
        <Avatar person={partner} size={52} />
        <AppText variant='heading' style={styles.fill}>
          {t('teams.invitation.received', { name })}
        </AppText>
        <ReportSparkButton person={partner} sparkId={sparkId} />
      </View>
      <AppText color='quiet'>{t('teams.invitation.terms', { name })}</AppText>
      <ButtonRow>
        <Button
          variant='outlined'
          label={t('teams.invitation.decline')}
          accessibilityLabel={t('teams.invitation.declineLabel', { name })}
          disabled={actions.busyId !== undefined}
          onPress={() => actions.end(id)}
        />
        <Button
          label={t('teams.invitation.accept')}
          accessibilityLabel={t('teams.invitation.acceptLabel', { name })}
          busy={actions.busyId === id}
          disabled={actions.busyId !== undefined}
          onPress={() => actions.accept(id)}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  fill: { flex: 1 },
});
