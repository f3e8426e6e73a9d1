import { SECOND_MS, type Party } from '@lvm/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { AppNavigation } from '../app/navigation/types';
import { t } from '../locales';
import { usePartyQuery, useTakeSeatsMutation } from '../services/api/party';
import { selectHiddenIds } from '../store/hidden';
import { useAppSelector } from '../store/hooks';
import { errorCode } from '../utils/errors';
import { haptics } from '../utils/haptics';
import { useServerNow } from './useServerNow';
import { useToast } from './useToast';

const POLL_MS = 5 * SECOND_MS;

export interface Seating {
  roomId: string;
  teamId?: string;
}

export interface PartyResult {
  query: { data?: Party; error?: unknown; refetch(): unknown };
  /** Until Party Time opens or, once open, closes. */
  msLeft: number;
  joining?: Seating;
  join(seating: Seating): void;
}

export function useParty(): PartyResult {
  const navigation = useNavigation<AppNavigation>();
  const focused = useIsFocused();
  const toast = useToast();
  const query = usePartyQuery(undefined, {
    pollingInterval: focused ? POLL_MS : 0,
  });
  const [takeSeats, { isLoading, originalArgs }] = useTakeSeatsMutation();
  const { data, refetch } = query;
  const hiddenIds = useAppSelector(selectHiddenIds);
  const shown = data && {
    ...data,
    rooms: data.rooms.filter(
      ({ members }) =>
        !members.some(({ person }) => hiddenIds.includes(person.id))
    ),
  };
  const now = useServerNow(SECOND_MS / 2);
  const turnsAt = data && (data.open ? data.closesAt : data.opensAt);
  const msLeft = turnsAt ? Math.max(0, Date.parse(turnsAt) - now) : Infinity;

  const due = msLeft === 0;
  useEffect(() => {
    if (focused) void refetch();
  }, [focused, due, refetch]);

  async function join(seating: Seating): Promise<void> {
    haptics.tap();
    const { error } = await takeSeats(seating);
    if (errorCode(error) === 'PARTY_CLOSED' && seating.teamId) {
      toast.show(t('party.closedToTeam'));
    } else if (error) {
      toast.error(error);
    } else if (navigation.isFocused()) {
      navigation.navigate('Room', { roomId: seating.roomId, live: true });
    }
  }

  return {
    query: { data: shown, error: query.error, refetch },
    msLeft,
    joining: isLoading ? originalArgs : undefined,
    join: seating => void join(seating),
  };
}
