import { ChatThreadScreen } from '../screens/ChatThreadScreen';
import type { ScreensOf } from './types';

export type ChatParams = { ChatThread: { id: string; isNew?: boolean } };

export const chatScreens: ScreensOf<ChatParams> = { ChatThread: ChatThreadScreen };
