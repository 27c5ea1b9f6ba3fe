import type { ScreensOf } from './types';

export type ScanParams = {};

export const scanScreens: ScreensOf<ScanParams> = {};
