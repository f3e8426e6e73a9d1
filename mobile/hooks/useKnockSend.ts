import type { Clip, Knock, Spark, Team } from '@lvm/core';
import { useState } from 'react';
import { knocksApi, useSendKnockMutation } from '../services/api/knocks';
import { useAppDispatch } from '../store/hooks';
import { errorCode } from '../utils/errors';
import { useMe } from './useMe';
import { useActingTeam } from './useTeam';

const { knock: readKnock } = knocksApi.endpoints;

export interface KnockSend {
  /** The Team that could send this Knock: none if the partner is its recipient. */
  team?: Team;
  asTeam: boolean;
  setAsTeam(asTeam: boolean): void;
  send(clip: Clip): Promise<Knock>;
}

export function useKnockSend(spark: Spark): KnockSend {
  const dispatch = useAppDispatch();
  const [sendKnock] = useSendKnockMutation();
  const myTeam = useMe().team;
  const team = myTeam?.partner.id === spark.other.id ? undefined : myTeam;
  // The choice names its Team, so that it never carries over to a new one.
  const [chosenId, setChosenId] = useState(useActingTeam()?.id);
  const teamId = chosenId === team?.id ? chosenId : undefined;

  // A clip makes one Knock, so its id makes every retry the same call.
  async function send({ id }: Clip): Promise<Knock> {
    const draft = { id, clipId: id, sparkId: spark.id, teamId };
    try {
      return await sendKnock(draft).unwrap();
    } catch (error) {
      if (errorCode(error) !== 'INVALID_INPUT') throw error;
      // An earlier try whose answer was lost may have gone out, before the Team choice changed.
      const { data } = await dispatch(
        readKnock.initiate(id, { subscribe: false })
      );
      if (!data) throw error;
      return data;
    }
  }

  return {
    team,
    asTeam: teamId !== undefined,
    setAsTeam: asTeam => setChosenId(asTeam ? team?.id : undefined),
    send,
  };
}
