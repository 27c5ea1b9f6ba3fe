import type { ScreensOf } from './types';

export type ChatParams = {};

export const chatScreens: ScreensOf<ChatParams> = {};
