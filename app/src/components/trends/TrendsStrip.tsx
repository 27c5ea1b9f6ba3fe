import { listTrends, type TrendCard } from '@outfit/contract';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useLanguage } from '../../i18n';
import { call } from '../../services/api';
import { selectOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { radius, space, themedStyles } from '../../styles/theme';
import { Badge } from '../common/Badge';
import { Picture } from '../common/Picture';
import { Text } from '../common/Text';
import { Touch } from '../common/Touch';

function useTrends(): TrendCard[] {
  const locale = useLanguage();
  const online = useAppSelector(selectOnline);
  const [trends, setTrends] = useState<TrendCard[]>([]);
  useFocusEffect(
    useCallback(() => {
      if (!online) return undefined;
      const leaving = new AbortController();
      // The strip is a side dish: when it cannot be had, the cards that it has stay.
      call(listTrends, { query: { locale } }, { signal: leaving.signal }).then(
        (answer) => setTrends(answer.trends),
        () => undefined,
      );
      return () => leaving.abort();
    }, [locale, online]),
  );
  return trends;
}

/** Runs to the screen's edges, and takes no room while it has no cards. */
export function TrendsStrip(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trends = useTrends();
  if (trends.length === 0) return null;
  return (
    <View style={styles.strip}>
      <Text variant="strong" role="heading" aria-level={2} style={styles.heading}>
        {t('trends.title')}
      </Text>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.cards}>
        {trends.map(({ id, title, imageUrl, reason, sample }) => {
          const tag = t(sample ? 'offers.sample' : `trends.${reason}`);
          return (
            <Touch
              key={id}
              label={`${title}, ${tag}`}
              onPress={() => navigation.navigate('Trend', { id })}
              style={styles.card}
            >
              <Picture uri={imageUrl} contentFit="cover" style={styles.picture} />
              <Text variant="label" numberOfLines={2}>
                {title}
              </Text>
              <View style={styles.tag}>
                <Badge label={tag} tone={reason === 'scanned' ? 'accent' : 'soft'} />
              </View>
            </Touch>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { gap: space.sm },
  heading: { paddingHorizontal: space.edge },
  cards: { gap: space.md, paddingHorizontal: space.edge },
  card: { width: 120, gap: 6 },
  picture: { width: 120, height: 160, borderRadius: radius.tile, backgroundColor: colors.productBackdrop },
  tag: { position: 'absolute', top: 6, start: 6 },
}));
