import { roomRoutes } from '@lvm/core/wire';
import type { Feature } from '../platform/feature';
import { readParty } from './list';

export function partyFeature(): Feature {
  return {
    register({ route }) {
      route(roomRoutes.party, call => readParty(call, call.member));
    },
  };
}
