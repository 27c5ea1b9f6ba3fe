import { type ChatMessage, listChatMessages, type Stylebook } from '@outfit/contract';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Conversation } from '../components/chat/Conversation';
import { MessageBox } from '../components/chat/MessageBox';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ErrorState, LoadingState } from '../components/common/States';
import type { ScreenProps } from '../navigation/types';
import { call } from '../services/api';
import { confirm, showError } from '../services/prompts';
import { ask, deleteThread } from '../store/chatActions';
import { messagesLoaded, selectMessages, selectThreads } from '../store/chatSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectStylebooksById } from '../store/records';
import { useRequest } from '../utils/useRequest';

function followUpsTo(last?: ChatMessage, stylebook?: Stylebook): string[] {
  if (!last?.stylebookId) return last?.finds.length ? ['chat.another', 'chat.cheaper'] : [];
  const costsMoney = stylebook?.looks.some(({ pieces }) => pieces.some(({ offer }) => offer));
  return ['chat.another', 'chat.warmer', ...(costsMoney ? ['chat.cheaper'] : [])];
}

export function ChatThreadScreen({ route, navigation }: ScreenProps<'ChatThread'>): ReactElement {
  const { id, isNew } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const messages = useAppSelector((state) => selectMessages(state, id));
  const title = useAppSelector((state) => selectThreads(state)?.find((thread) => thread.id === id)?.title);
  const last = messages?.at(-1);
  const stylebook = useAppSelector(selectStylebooksById).get(last?.stylebookId ?? '');
  const waiting = messages?.some(({ status }) => status === 'sending');
  const { error, reload } = useRequest(
    useCallback(
      async (signal: AbortSignal) => {
        if (isNew) return;
        const { messages } = await call(listChatMessages, { params: { id } }, { signal });
        dispatch(messagesLoaded({ threadId: id, messages }));
      },
      [dispatch, id, isNew],
    ),
  );

  async function remove(): Promise<void> {
    if (
      !(await confirm({ title: t('chat.deleteThread'), confirmLabel: t('common.delete'), destructive: true }))
    )
      return;
    await dispatch(deleteThread(id)).then(navigation.goBack, showError);
  }

  return (
    <Screen
      back
      title={title || t('chat.photo')}
      titleLines={1}
      actions={
        <IconButton
          icon="trash-can-outline"
          label={t('common.delete')}
          disabled={waiting}
          onPress={() => void remove()}
        />
      }
      footer={
        <MessageBox
          draftKey={id}
          prompts={followUpsTo(last, stylebook)}
          waiting={waiting}
          onSend={(text, photo) => void dispatch(ask(id, text, photo))}
        />
      }
    >
      <Conversation messages={messages ?? []} waiting={waiting}>
        {!messages && (error ? <ErrorState error={error} onRetry={reload} /> : <LoadingState />)}
      </Conversation>
    </Screen>
  );
}
