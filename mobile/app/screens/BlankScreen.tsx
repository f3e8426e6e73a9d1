import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function BlankScreen(): ReactElement {
  return <Screen title={useRoute().name} />;
}
