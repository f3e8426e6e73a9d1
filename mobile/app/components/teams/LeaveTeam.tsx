import type { Team } from '@lvm/core';
import { useState, type ReactElement } from 'react';
import { t } from '../../../locales';
import { useEndTeamMutation } from '../../../services/api/teams';
import { errorText } from '../../../utils/errors';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';

export function LeaveTeam({ team }: { team: Team }): ReactElement {
  const [leaving, setLeaving] = useState(false);
  const [endTeam, ending] = useEndTeamMutation();
  const name = team.partner.displayName;
  return (
    <>
      <Button
        variant='plain'
        tone='red'
        icon='sign-out'
        label={t('teams.active.leave')}
        onPress={() => setLeaving(true)}
      />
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
