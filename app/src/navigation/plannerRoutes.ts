import type { ScreensOf } from './types';

export type PlannerParams = {};

export const plannerScreens: ScreensOf<PlannerParams> = {};
