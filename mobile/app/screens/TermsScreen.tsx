import type { ReactElement } from 'react';
import { TermsView } from '../components/account/TermsView';
import type { ScreenProps } from '../navigation/types';

export function TermsScreen({
  navigation,
}: ScreenProps<'Terms'>): ReactElement {
  return <TermsView onDecline={navigation.goBack} />;
}
