import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootParams } from './types';

/** For shares and notifications, which arrive outside any screen. */
export const navigationRef = createNavigationContainerRef<RootParams>();
