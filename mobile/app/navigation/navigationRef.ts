import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootParams } from './types';

/** For services and for what is mounted outside any screen. */
export const navigationRef = createNavigationContainerRef<RootParams>();
