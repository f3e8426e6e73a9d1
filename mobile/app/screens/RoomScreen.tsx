import { useEffect, useState, type ReactElement } from 'react';
import { useMe } from '../../hooks/useMe';
import { useRoomReport } from '../../hooks/useRoomReport';
import { useVisit } from '../../hooks/useVisit';
import { t } from '../../locales';
import { selectHiddenIds } from '../../store/hidden';
import { useAppSelector } from '../../store/hooks';
import { tilesOf } from '../../utils/tiles';
import { Button } from '../components/Button';
import { BackGuard } from '../components/live/BackGuard';
import { CallBar } from '../components/live/CallBar';
import { InviteSheet } from '../components/live/InviteSheet';
import { RoomEnded } from '../components/live/RoomEnded';
import { RoomHeader } from '../components/live/RoomHeader';
import { RoomNotices } from '../components/live/RoomNotices';
import { TileGrid } from '../components/live/TileGrid';
import { Screen } from '../components/Screen';
import { Spinner } from '../components/Spinner';
import type { ScreenProps } from '../navigation/types';

export function RoomScreen(props: ScreenProps<'Room'>): ReactElement {
  return <RoomStay key={props.route.params.roomId} {...props} />;
}

function RoomStay({ route, navigation }: ScreenProps<'Room'>): ReactElement {
  const { roomId, live, untapped } = route.params;
  const me = useMe();
  const hiddenIds = useAppSelector(selectHiddenIds);
  const current = useVisit(roomId.toLowerCase(), untapped);
  const { room, seated, ending } = current?.state ?? {};
  const visit = current?.visit;
  const { report, onVideo } = useRoomReport(room);
  const [inviting, setInviting] = useState(false);

  // The tap is used up, so that the browser's history cannot replay it.
  useEffect(() => {
    if (!live || !seated) return;
    visit?.goLive();
    navigation.setParams({ live: false });
  }, [live, seated, visit, navigation]);

  // A screen that nobody asked for goes without a word if the member is elsewhere.
  useEffect(() => {
    if (!untapped) return;
    if (seated) navigation.setParams({ untapped: undefined });
    else if (ending === 'moved') navigation.goBack();
  }, [untapped, seated, ending, navigation]);

  const leave = (): void => {
    visit?.leave();
    if (navigation.canGoBack()) navigation.goBack();
  };

  if (ending) {
    return (
      <Screen>
        <RoomEnded
          ending={ending}
          onDone={leave}
          onRejoin={() => navigation.replace('Room', { roomId, live: false })}
          onReport={report}
        />
      </Screen>
    );
  }
  if (!current || !room) {
    const cancel = t('common.cancel');
    return (
      <Screen
        footer={<Button variant='plain' label={cancel} onPress={leave} />}
      >
        <Spinner />
      </Screen>
    );
  }
  const state = {
    ...current.state,
    consented: current.state.consented || live,
  };
  return (
    <Screen>
      <RoomHeader room={room} onReport={report} />
      <TileGrid tiles={tilesOf(state, me.id, hiddenIds)} onVideo={onVideo} />
      <RoomNotices visit={current.visit} state={state} />
      <CallBar
        {...current}
        onInvite={() => setInviting(true)}
        onLeave={leave}
      />
      <BackGuard onLeave={leave} />
      {inviting && (
        <InviteSheet room={room} onClose={() => setInviting(false)} />
      )}
    </Screen>
  );
}
