import { accountScreens } from './accountScreens';
import { clipsScreens } from './clipsScreens';
import { knocksScreens } from './knocksScreens';
import { liveScreens } from './liveScreens';
import { loungeScreens } from './loungeScreens';
import { partyScreens } from './partyScreens';
import { plusScreens } from './plusScreens';
import { safetyScreens } from './safetyScreens';
import { sparksScreens } from './sparksScreens';
import { teamsScreens } from './teamsScreens';
import type { RouteName, ScreenEntry } from './types';

// The first screen of each gate is where that gate opens.
export const SCREENS = {
  ...loungeScreens,
  ...accountScreens,
  ...clipsScreens,
  ...knocksScreens,
  ...liveScreens,
  ...partyScreens,
  ...plusScreens,
  ...safetyScreens,
  ...sparksScreens,
  ...teamsScreens,
} as Record<RouteName, ScreenEntry<RouteName>>;

export const ROUTE_NAMES = Object.keys(SCREENS) as RouteName[];
