import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { markSeen, waitingMessages } from '../../services/notifications/inbox';
import { type Message, openSubject } from '../../services/notifications/subjects';
import { COLUMN_WIDTH, radius, space, themedStyles } from '../../styles/theme';
import { useSignal } from '../../utils/signal';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touch } from '../common/Touch';
import { CATEGORY_ICONS } from './CategoryToggle';

function MessageCard({ message }: { message: Message }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();

  const { key, subject, title, body } = message;
  return (
    <View role="status" style={styles.bar}>
      <Touch
        label={`${title}, ${body}`}
        onPress={() => {
          markSeen(key);
          openSubject(subject);
        }}
        style={styles.message}
      >
        <Icon name={CATEGORY_ICONS[subject.category]} color="onAccent" />
        <View style={styles.fill}>
          <Text variant="strong" color="onAccent" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="label" color="onAccent" numberOfLines={2}>
            {body}
          </Text>
        </View>
      </Touch>
      <IconButton icon="close" color="onAccent" label={t('common.close')} onPress={() => markSeen(key)} />
    </View>
  );
}

/** Shows what would have been a notification above its children, one at a time. */
export function NoticeBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [message] = useSignal(waitingMessages);
  return (
    <View style={styles.fill}>
      {message && (
        <View style={[styles.column, { paddingTop: insets.top + space.sm }]}>
          <MessageCard message={message} />
        </View>
      )}
      <SafeAreaInsetsContext value={message ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: space.edge },
  bar: {
    borderRadius: radius.tile,
    flexDirection: 'row',
    alignItems: 'center',

    backgroundColor: colors.accentSoft,
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingStart: space.md,
    paddingVertical: space.sm,
  },
  fill: { flex: 1 },
}));
