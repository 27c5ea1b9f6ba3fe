import type { ChatMessage } from '@outfit/contract';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import { Question, Reply, Typing } from './Bubble';

interface Props {
  messages: ChatMessage[];
  waiting?: boolean;
  /** Shown in place of messages that have not loaded. */
  children?: ReactNode;
}

/** Each question with its reply. */
function exchangesOf(messages: ChatMessage[]): ChatMessage[][] {
  const starts = messages.flatMap(({ role }, index) => (role === 'user' || index === 0 ? [index] : []));
  return starts.map((start, index) => messages.slice(start, starts[index + 1]));
}

/** Scrolls to the newest question rather than to the end, so that a long reply is read from its start. */
export function Conversation({ messages, waiting, children }: Props): ReactElement {
  const list = useRef<ScrollView>(null);
  const newestAt = useRef(0);
  const exchanges = exchangesOf(messages);
  const showNewest = (): void => list.current?.scrollTo({ y: newestAt.current, animated: false });
  return (
    <ScrollView
      ref={list}
      role="log"
      aria-live="polite"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.messages}
      onContentSizeChange={showNewest}
      onLayout={showNewest}
    >
      {children}
      {exchanges.map((exchange) => {
        const newest = exchange === exchanges.at(-1);
        return (
          <View
            key={exchange[0]?.id}
            style={styles.exchange}
            onLayout={({ nativeEvent: { layout } }) => {
              if (!newest) return;
              newestAt.current = layout.y;
              showNewest();
            }}
          >
            {exchange.map((message) =>
              message.role === 'user' ? (
                <Question key={message.id} message={message} />
              ) : (
                <Reply key={message.id} message={message} />
              ),
            )}
            {newest && waiting && <Typing />}
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  messages: { flexGrow: 1, gap: space.md, paddingHorizontal: space.edge, paddingTop: space.sm },
  exchange: { gap: space.md },
});
