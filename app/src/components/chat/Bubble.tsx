import { type ChatMessage, isShowable } from '@outfit/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { deliver } from '../../store/chatActions';
import { selectOnline } from '../../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { radius, space, themedStyles, useColors } from '../../styles/theme';
import { IconButton } from '../common/IconButton';
import { Picture } from '../common/Picture';
import { Text } from '../common/Text';
import { OfferRow } from '../offers/OfferRow';
import { StylebookCard } from './StylebookCard';

interface Props {
  message: ChatMessage;
}

export function Question({ message }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  return (
    <View style={styles.questionLine}>
      {message.status === 'failed' && (
        <IconButton
          icon="refresh"
          color="danger"
          label={t('chat.notSent')}
          disabled={!online}
          onPress={() => void dispatch(deliver(message))}
        />
      )}
      <View style={styles.question}>
        {message.imageUri && (
          <Picture uri={message.imageUri} label={t('chat.photo')} contentFit="cover" style={styles.photo} />
        )}
        <View
          style={[styles.bubble, styles.own, !message.text && Boolean(message.imageUri) && styles.absent]}
        >
          <Text selectable color="onAccent">
            {message.text || t('chat.photo')}
          </Text>
        </View>
      </View>
    </View>
  );
}

export function Reply({ message: { text, stylebookId, finds } }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View testID="reply" style={styles.reply}>
      <View style={[styles.bubble, styles.theirs]}>
        {text.split('\n\n').map((paragraph, index) => (
          <Text key={index} selectable>
            {paragraph}
          </Text>
        ))}
      </View>
      {stylebookId && <StylebookCard id={stylebookId} />}
      {finds
        .filter(({ offer }) => isShowable(offer))
        .map((find) => (
          <OfferRow
            key={find.offer.id}
            offer={find.offer}
            onPress={() => navigation.navigate('ItemDetail', find)}
          />
        ))}
    </View>
  );
}

export function Typing(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="status" style={[styles.bubble, styles.theirs, styles.typing]}>
      <ActivityIndicator aria-hidden color={useColors().muted} />
      <Text variant="label" color="muted">
        {t('chat.typing')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  questionLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  question: { maxWidth: '82%', alignItems: 'flex-end', gap: space.xs },
  reply: { gap: space.sm },
  bubble: {
    maxWidth: '100%',
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingVertical: space.md,
    borderRadius: radius.sheet,
  },
  own: { backgroundColor: colors.accentSoft, borderBottomEndRadius: space.xs },
  theirs: { alignSelf: 'flex-start', backgroundColor: colors.tile, borderBottomStartRadius: space.xs },
  absent: { display: 'none' },
  typing: { flexDirection: 'row', alignItems: 'center' },
  photo: { width: 150, height: 200, borderRadius: radius.tile, backgroundColor: colors.tile },
}));
