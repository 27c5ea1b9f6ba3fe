import type { ChatMessage, ChatThread } from '@outfit/contract';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ChatState {
  /** Null until they have been fetched. */
  threads: ChatThread[] | null;
  messages: Record<string, ChatMessage[] | undefined>;
  drafts: Record<string, string | undefined>;
}

const initialState: ChatState = { threads: null, messages: {}, drafts: {} };

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    /** A thread whose first message has not arrived yet is known only here, and stays. */
    threadsLoaded(state, { payload }: PayloadAction<ChatThread[]>) {
      const unsent = (state.threads ?? []).filter(
        ({ id }) =>
          !payload.some((thread) => thread.id === id) &&
          state.messages[id]?.some(({ status }) => status !== 'sent'),
      );
      state.threads = [...unsent, ...payload];
    },
    messagesLoaded(state, { payload }: PayloadAction<{ threadId: string; messages: ChatMessage[] }>) {
      const newest = payload.messages.at(-1)?.createdAt ?? '';
      const onlyHere = (state.messages[payload.threadId] ?? []).filter(
        ({ id, status, createdAt }) =>
          !payload.messages.some((each) => each.id === id) && (status !== 'sent' || createdAt > newest),
      );
      state.messages[payload.threadId] = [...payload.messages, ...onlyHere];
    },
    messageChanged(state, { payload }: PayloadAction<ChatMessage>) {
      const { threadId, id, status, createdAt } = payload;
      const messages = (state.messages[threadId] ??= []);
      const index = messages.findIndex((message) => message.id === id);
      // A retried message moves to the end, where its reply will be.
      if (index >= 0 && status !== 'sending') messages[index] = payload;
      else state.messages[threadId] = [...messages.filter((message) => message.id !== id), payload];

      const threads = state.threads ?? [];
      const title = threads.find((thread) => thread.id === threadId)?.title ?? payload.text;
      state.threads = [
        { id: threadId, title, updatedAt: createdAt },
        ...threads.filter((thread) => thread.id !== threadId),
      ];
    },
    threadRemoved(state, { payload }: PayloadAction<string>) {
      state.threads &&= state.threads.filter(({ id }) => id !== payload);
      delete state.messages[payload];
      delete state.drafts[payload];
    },
    draftChanged(state, { payload }: PayloadAction<{ key: string; text: string }>) {
      if (payload.text) state.drafts[payload.key] = payload.text;
      else delete state.drafts[payload.key];
    },
  },
  selectors: {
    selectThreads: (state) => state.threads,
    selectMessages: (state, threadId: string) => state.messages[threadId],
    selectDraft: (state, key: string) => state.drafts[key] ?? '',
    selectDrafts: (state) => state.drafts,
    selectUnsentMessages: createSelector(
      (state: ChatState) => state.messages,
      (byThread) =>
        Object.values(byThread).flatMap((messages = []) =>
          messages.filter(({ status }) => status !== 'sent'),
        ),
    ),
  },
});

export const { threadsLoaded, messagesLoaded, messageChanged, threadRemoved, draftChanged } =
  chatSlice.actions;
export const { selectThreads, selectMessages, selectDraft, selectDrafts, selectUnsentMessages } =
  chatSlice.selectors;
