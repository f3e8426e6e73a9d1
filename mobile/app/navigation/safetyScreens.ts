import type { Person, ReportRequest } from '@lvm/core';
import { BlankScreen } from '../screens/BlankScreen';
import type { FeatureScreens } from './types';

export interface SafetyParams {
  Report: {
    people: Person[];
    contextType: ReportRequest['contextType'];
    contextId: string;
    still?: string;
  };
  Settings: undefined;
  Suspended: undefined;
  Moderation: undefined;
}

export const safetyScreens: FeatureScreens<SafetyParams> = {
  Report: { component: BlankScreen, sheet: true },
  Settings: { component: BlankScreen, link: 'settings' },
  Suspended: { component: BlankScreen, gate: 'suspended' },
  Moderation: { component: BlankScreen, link: 'moderation' },
};
