import type { Knock } from '@lvm/core';
import type { ReactElement } from 'react';
import { t } from '../../../locales';
import type { KnockState } from '../../../utils/knocks';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../Icon';
import { JoinKnockButton } from './JoinKnockButton';

type Outcome = Exclude<KnockState, 'screening' | 'waiting'>;

const ICONS: Record<Outcome, IconName> = {
  review: 'shield',
  removed: 'ban',
  joinable: 'check',
  accepted: 'check',
  declined: 'moon-o',
  expired: 'clock-o',
};

interface KnockOutcomeProps {
  knock: Knock;
  state: Outcome;
}

/** What became of a Knock while its sender waited. */
export function KnockOutcome({
  knock,
  state,
}: KnockOutcomeProps): ReactElement {
  const name = knock.to.displayName;
  return (
    <EmptyState
      icon={ICONS[state]}
      title={t(`knocks.outcome.${state}.title`, { name })}
      hint={t(`knocks.outcome.${state}.hint`, { name })}
    >
      {state === 'joinable' && <JoinKnockButton knock={knock} />}
    </EmptyState>
  );
}
