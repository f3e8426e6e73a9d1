import type { Person, Room } from '@lvm/core';
import type { ReactElement } from 'react';
import { useMe } from '../../../hooks/useMe';
import { useSparks } from '../../../hooks/useSparks';
import { t } from '../../../locales';
import { useInviteToRoomMutation } from '../../../services/api/live';
import { errorCode, errorText } from '../../../utils/errors';
import { Button } from '../Button';
import { PersonRow } from '../PersonRow';
import { QueryView } from '../QueryView';
import { Sheet } from '../Sheet';

interface InviteRowProps {
  roomId: string;
  person: Person;
  partner: boolean;
}

/** The usual texts speak of the member's own Party Time. */
function explain(error: unknown): string {
  const barred = ['PARTY_CLOSED', 'NOT_FOUND'].includes(errorCode(error));
  return barred ? t('live.inviting.barred') : errorText(error);
}

function InviteRow({ roomId, person, partner }: InviteRowProps): ReactElement {
  const [invite, { isLoading, isSuccess, error }] = useInviteToRoomMutation();
  const role = partner ? t('live.inviting.partner') : undefined;
  const action = t('live.inviting.action', { name: person.displayName });
  return (
    <PersonRow
      person={person}
      detail={error ? explain(error) : role}
      right={
        <Button
          compact
          variant={isSuccess ? 'plain' : 'filled'}
          label={t(isSuccess ? 'live.inviting.done' : 'live.invite')}
          accessibilityLabel={isSuccess ? undefined : action}
          busy={isLoading}
          disabled={isSuccess}
          onPress={() => void invite({ roomId, userId: person.id })}
        />
      }
    />
  );
}

interface InviteSheetProps {
  room: Room;
  onClose(): void;
}

export function InviteSheet({ room, onClose }: InviteSheetProps): ReactElement {
  const partner = useMe().team?.partner;
  const sparks = useSparks();
  const others = sparks.data
    ?.map(({ other }) => other)
    .filter(({ id }) => id !== partner?.id);
  const data =
    others &&
    [...(partner ? [partner] : []), ...others].filter(
      ({ id }) => !room.members.some(({ person }) => person.id === id)
    );
  return (
    <Sheet
      visible
      title={t('live.inviting.title')}
      closeLabel={t('common.done')}
      onClose={onClose}
    >
      <QueryView
        query={{ ...sparks, data }}
        empty={{
          when: people => people.length === 0 && !sparks.hasMore,
          icon: 'user-plus',
          title: t('live.inviting.empty'),
          hint: t('live.inviting.emptyHint'),
        }}
      >
        {people =>
          people.map(person => (
            <InviteRow
              key={person.id}
              roomId={room.id}
              person={person}
              partner={person.id === partner?.id}
            />
          ))
        }
      </QueryView>
      {sparks.hasMore && (
        <Button
          variant='plain'
          label={t('live.inviting.more')}
          busy={sparks.loadingMore}
          onPress={sparks.loadMore}
        />
      )}
    </Sheet>
  );
}
