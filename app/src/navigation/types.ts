import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountParams } from './accountRoutes';
import type { ChatParams } from './chatRoutes';
import type { PlannerParams } from './plannerRoutes';
import type { ScanParams } from './scanRoutes';

export type TabParams = Record<'Scan' | 'Chat' | 'Wardrobe' | 'Settings', undefined> & {
  Planner: { date?: string } | undefined;
};

export type RootParams = ScanParams &
  PlannerParams &
  ChatParams &
  AccountParams & {
    SignIn: undefined;
    Home: NavigatorScreenParams<TabParams> | undefined;
  };

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

export type ScreensOf<Params> = {
  [Name in keyof Params & keyof RootParams]: ComponentType<ScreenProps<Name>>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
