import type { NoticeTarget } from '@lvm/core';
import { useEffect } from 'react';
import { navigationRef } from '../app/navigation/navigationRef';
import { useRegisterPushTokenMutation } from '../services/api/account';
import type { PushGateway } from '../services/pushGateway';
import { selectSocketConnected } from '../store/connection';
import { useAppSelector } from '../store/hooks';
import { enterRoom } from './useRings';

function open(target: NoticeTarget): void {
  switch (target.screen) {
    case 'chat':
      return navigationRef.navigate('Chat', { sparkId: target.sparkId });
    case 'knocks':
      return navigationRef.navigate('Knocks');
    case 'team':
      return navigationRef.navigate('Team');
    case 'room':
      // Opening a notification is no tap on the camera.
      return enterRoom(target.roomId, false);
  }
}

/** Registers this device, and follows the notifications that the member opens. */
export function usePush(gateway: PushGateway): void {
  const [register] = useRegisterPushTokenMutation();
  const connected = useAppSelector(selectSocketConnected);

  // On every connection, since tokens change.
  useEffect(() => {
    if (!connected) return;
    gateway
      .registerToken()
      .then(token => (token ? register(token) : undefined))
      .catch(() => undefined);
  }, [connected, gateway, register]);

  useEffect(
    () =>
      gateway.onReceive(({ opened, target }) => {
        if (opened) open(target);
      }),
    [gateway]
  );
}
