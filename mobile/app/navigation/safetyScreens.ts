import type { Person } from '@lvm/core';
import type { ReportContext } from '../../hooks/useReport';
import { BlockedScreen } from '../screens/BlockedScreen';
import { ModerationScreen } from '../screens/ModerationScreen';
import { RecentlyMetScreen } from '../screens/RecentlyMetScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SuspendedScreen } from '../screens/SuspendedScreen';
import type { FeatureScreens } from './types';

export interface SafetyParams {
  Report: ReportContext & { people: Person[] };
  Settings: undefined;
  Blocked: undefined;
  RecentlyMet: undefined;
  Suspended: undefined;
  Moderation: undefined;
}

export const safetyScreens: FeatureScreens<SafetyParams> = {
  Report: { component: ReportScreen, sheet: true },
  Settings: { component: SettingsScreen, link: 'settings' },
  Blocked: { component: BlockedScreen, link: 'blocked' },
  RecentlyMet: { component: RecentlyMetScreen, link: 'recently-met' },
  Suspended: { component: SuspendedScreen, gate: 'suspended' },
  Moderation: { component: ModerationScreen, link: 'moderation' },
};
