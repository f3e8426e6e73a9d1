import type { Knock, Room } from '@lvm/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { AppNavigation } from '../app/navigation/types';
import {
  useAcceptKnockMutation,
  useDeclineKnockMutation,
  useJoinKnockMutation,
} from '../services/api/knocks';
import { haptics } from '../utils/haptics';
import { useMe } from './useMe';
import { enterRoom } from './useRings';
import { useToast } from './useToast';

export type Answer = 'accept' | 'acceptAsTeam' | 'decline' | 'join';

export interface KnockAnswers {
  /** The answer that is on its way. */
  busy: Answer | null;
  /** Has a partner, who is not the one knocking. */
  canAcceptAsTeam: boolean;
  answer(answer: Answer): void;
}

export function useKnockAnswers(knock: Knock): KnockAnswers {
  const navigation = useNavigation<AppNavigation>();
  const toast = useToast();
  const { team } = useMe();
  const [accept] = useAcceptKnockMutation();
  const [decline] = useDeclineKnockMutation();
  const [join] = useJoinKnockMutation();
  const [busy, setBusy] = useState<Answer | null>(null);
  const { id } = knock;

  function enter(room: Room): void {
    haptics.success();
    // The tap counts only while the member is still where they made it.
    enterRoom(room.id, navigation.isFocused());
  }

  const calls: Record<Answer, () => Promise<unknown>> = {
    accept: () => accept({ id }).unwrap().then(enter),
    acceptAsTeam: () => accept({ id, teamId: team?.id }).unwrap().then(enter),
    decline: () => decline(id).unwrap(),
    join: () => join(id).unwrap().then(enter),
  };

  return {
    busy,
    canAcceptAsTeam: team !== undefined && team.partner.id !== knock.from.id,
    answer(answer) {
      haptics.tap();
      setBusy(answer);
      void calls[answer]()
        .catch(toast.error)
        .finally(() => setBusy(null));
    },
  };
}
