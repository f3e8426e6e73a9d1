import type { Knock } from '@lvm/core';
import type { ReactElement } from 'react';
import { useKnockAnswers } from '../../../hooks/useKnockAnswers';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../locales';
import { otherIn } from '../../../utils/knocks';
import { Button } from '../Button';

interface JoinKnockButtonProps {
  knock: Knock;
  compact?: boolean;
}

export function JoinKnockButton({
  knock,
  compact,
}: JoinKnockButtonProps): ReactElement {
  const { busy, answer } = useKnockAnswers(knock);
  const name = otherIn(knock, useMe().id).displayName;
  return (
    <Button
      compact={compact}
      tone='green'
      icon='video-camera'
      label={t('knocks.join')}
      accessibilityLabel={t('knocks.joinWith', { name })}
      busy={busy !== null}
      onPress={() => answer('join')}
    />
  );
}
