import type { ScreensOf } from './types';

export type AccountParams = {};

export const accountScreens: ScreensOf<AccountParams> = {};
