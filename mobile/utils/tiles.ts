import { ROOM, type Person, type Seat } from '@lvm/core';
import type { VisitState } from '../services/live/visit';

export interface TileModel {
  person: Person;
  self: boolean;
  /** Why there is no picture of them, if it is not just their camera. */
  status?: 'awaited' | 'reconnecting' | 'paused';
  inTeam: boolean;
  muted: boolean;
  camera: boolean;
  speaking: boolean;
  stream?: MediaStream;
  mirror: boolean;
}

function toTile(seat: Seat, visit: VisitState, self: boolean): TileModel {
  const { media, droppedIds, facing } = visit;
  const { person, state } = seat;
  const { microphone, camera } = self ? media : seat;
  const feed = media.feeds[person.id];
  let status: TileModel['status'] = feed?.paused ? 'paused' : undefined;
  if (droppedIds.includes(person.id)) status = 'reconnecting';
  if (state !== 'present') status = state === 'held' ? 'awaited' : state;
  const stream = self ? media.selfStream : feed?.stream;
  return {
    person,
    self,
    status,
    inTeam: false,
    muted: state === 'present' && !microphone,
    camera,
    speaking: microphone && media.speakingIds.includes(person.id),
    stream: camera && !status ? stream : undefined,
    mirror: self && facing === 'user',
  };
}

/** Teams first, so that partners share a row; then the others, and you last. */
export function tilesOf(
  visit: VisitState,
  myId: string,
  hiddenIds: string[]
): TileModel[] {
  if (!visit.room) return [];
  const shown = ({ id }: Person): boolean => !hiddenIds.includes(id);
  const seats = visit.room.members.filter(({ person }) => shown(person));
  const hasPartner = (seat: Seat): boolean =>
    seats.some(other => other !== seat && other.teamId === seat.teamId);
  const tiles = seats.map(seat => ({
    ...toTile(seat, visit, seat.person.id === myId),
    inTeam: seat.teamId !== undefined && hasPartner(seat),
  }));
  const solo = tiles.filter(tile => !tile.inTeam);
  const awaited = visit.room.awaited
    .filter(shown)
    .slice(0, ROOM.capacity.party - tiles.length)
    .map<TileModel>(person => ({
      person,
      status: 'awaited',
      self: false,
      inTeam: false,
      muted: false,
      camera: false,
      speaking: false,
      mirror: false,
    }));
  return [
    ...tiles.filter(tile => tile.inTeam),
    ...solo.filter(tile => !tile.self),
    ...awaited,
    ...solo.filter(tile => tile.self),
  ];
}

/** A tile's share of the grid. Of an odd number, the first who is in no Team takes a whole row. */
export function tileSize(
  index: number,
  tiles: TileModel[]
): { width: `${number}%`; height: `${number}%` } {
  const count = tiles.length;
  const firstSolo = tiles.findIndex(tile => !tile.inTeam);
  const columns = count > 2 ? 2 : 1;
  const wide = columns === 1 || (index === firstSolo && count % 2 === 1);
  return {
    width: wide ? '100%' : '50%',
    height: `${100 / Math.ceil(count / columns)}%`,
  };
}
