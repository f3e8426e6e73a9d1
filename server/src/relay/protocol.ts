import type { LiveView } from '@lvm/core';

export type Kind = 'audio' | 'video';

export interface RelaySettings {
  /** The address that members are told to send to. */
  address: string;
  /** 0 picks a free one. */
  port: number;
  /** Where members arrive through TURN, if there is a TURN server. */
  turnPort?: number;
}

/** Someone who may be in a room, and what may be forwarded from them. */
export interface Pass {
  userId: string;
  /** The only signalling socket that may open their link. */
  socketId: string;
  audio: boolean;
  video: boolean;
  hiddenFrom: string[];
}

export interface Credentials {
  iceUfrag: string;
  icePwd: string;
  fingerprint: string;
}

/** All that is taken from a member's session description. */
export interface Answer extends Credentials {
  setup: 'active' | 'passive';
  ssrcs: Record<Kind, number>;
}

export interface LinkAddress {
  roomId: string;
  socketId: string;
  linkId: string;
}

export type Signal = LinkAddress &
  ({ type: 'connect' } | { type: 'answer'; answer: Answer });

/** From the server to a relay process. */
export type Order =
  | Signal
  | { type: 'roster'; roomId: string; capacity: number; passes: Pass[] }
  | { type: 'ping' };

export type LinkNotice = LinkAddress &
  (
    | { type: 'offer'; sdp: string; viaTurn: boolean }
    | { type: 'view'; view: Omit<LiveView, 'linkId'> }
    | { type: 'dropped'; reason: string }
  );

/** From a relay process to the server. */
export type Notice =
  LinkNotice | { type: 'pong' } | { type: 'unable'; reason: string };
