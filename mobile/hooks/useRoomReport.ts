import type { Person, Room } from '@lvm/core';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { VideoHandle } from '../app/components/live/videoViewProps';
import type { AppNavigation } from '../app/navigation/types';
import { selectHiddenIds } from '../store/hidden';
import { useAppSelector } from '../store/hooks';
import { useMe } from './useMe';

export interface RoomReport {
  /** Missing while there is nobody to report. */
  report?(): void;
  onVideo(userId: string, video: VideoHandle | null): void;
}

/** Those who have come in, and the other one of the pair also before that. */
function reportable({ members, awaited, pairedWithId }: Room): Person[] {
  const seated = members.filter(
    ({ person, state }) => state !== 'held' || person.id === pairedWithId
  );
  return [
    ...seated.map(({ person }) => person),
    ...awaited.filter(({ id }) => id === pairedWithId),
  ];
}

/** Offers everyone met here, since leaving at once must not put someone out of reach. */
export function useRoomReport(room: Room | undefined): RoomReport {
  const navigation = useNavigation<AppNavigation>();
  const me = useMe();
  const hiddenIds = useAppSelector(selectHiddenIds);
  const videos = useRef(new Map<string, VideoHandle | null>());
  const [met, setMet] = useState<Person[]>([]);

  const here = room ? reportable(room).filter(({ id }) => id !== me.id) : [];
  const gone = met.filter(({ id }) => !here.some(other => other.id === id));
  const people = [...here, ...gone].filter(({ id }) => !hiddenIds.includes(id));
  const ids = (all: Person[]): string => all.map(({ id }) => id).join();
  if (ids(people) !== ids(met)) setMet(people);

  async function report(contextId: string): Promise<void> {
    const stills: Record<string, string> = {};
    // A report goes ahead without a still.
    await Promise.allSettled(
      people.map(async ({ id }) => {
        const still = await videos.current.get(id)?.still();
        if (still) stills[id] = still;
      })
    );
    const context = { contextId, stills };
    navigation.navigate('Report', { people, contextType: 'room', ...context });
  }

  return {
    report: room && people.length > 0 ? () => void report(room.id) : undefined,
    onVideo: (userId, video) => void videos.current.set(userId, video),
  };
}
