import { listChatThreads } from '@outfit/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { LocationOffer } from '../components/chat/LocationOffer';
import { MessageBox } from '../components/chat/MessageBox';
import { Row } from '../components/common/Row';
import { Screen } from '../components/common/Screen';
import { EmptyState, ErrorState, LoadingState } from '../components/common/States';
import { formatInstant } from '../i18n/format';
import { call } from '../services/api';
import type { Photo } from '../services/photos';
import { ask } from '../store/chatActions';
import { selectThreads, threadsLoaded } from '../store/chatSlice';
import { selectOnline } from '../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { space } from '../styles/theme';
import { useRequest } from '../utils/useRequest';

const OPENERS = ['chat.askMeeting', 'chat.askWedding'];

export function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const threads = useAppSelector(selectThreads);
  const online = useAppSelector(selectOnline);
  const focused = useIsFocused();
  const { error, reload } = useRequest(
    useCallback(
      async (signal: AbortSignal) => {
        if (focused && online) dispatch(threadsLoaded((await call(listChatThreads, {}, { signal })).threads));
      },
      [dispatch, focused, online],
    ),
  );

  function start(text: string, photo?: Photo): void {
    const id = randomUUID();
    void dispatch(ask(id, text, photo));
    navigation.navigate('ChatThread', { id, isNew: true });
  }

  const welcome = <EmptyState icon="hanger" title={t('chat.emptyTitle')} message={t('chat.emptyMessage')} />;
  const placeholder =
    threads || !online ? welcome : error ? <ErrorState error={error} onRetry={reload} /> : <LoadingState />;
  return (
    <Screen
      title={t('tabs.chat')}
      footer={<MessageBox draftKey="new" prompts={threads?.length ? [] : OPENERS} onSend={start} />}
    >
      <FlatList
        data={threads}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={LocationOffer}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={placeholder}
        renderItem={({ item: { id, title, updatedAt } }) => (
          <Row
            icon="chat-outline"
            title={title || t('chat.photo')}
            detail={formatInstant(updatedAt)}
            onPress={() => navigation.navigate('ChatThread', { id })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.edge },
  header: { alignItems: 'flex-start' },
});
