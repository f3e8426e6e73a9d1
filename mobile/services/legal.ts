import { Linking } from 'react-native';
import { serverUrl } from './server';

export const LEGAL_PAGES = ['terms', 'privacy', 'child-safety'] as const;

export function openLegalPage(
  page: (typeof LEGAL_PAGES)[number]
): Promise<unknown> {
  return Linking.openURL(serverUrl(`/legal/${page}`));
}
