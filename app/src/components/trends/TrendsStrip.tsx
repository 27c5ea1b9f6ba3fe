import { listTrends, type TrendCard } from '@outfit/contract';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n';
import { call } from '../../services/api';
import { selectOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { space } from '../../styles/theme';
import { Badge } from '../common/Badge';
import { Strip } from '../common/Strip';
import { Text } from '../common/Text';
import { Touch } from '../common/Touch';
import { ProductPicture } from '../offers/ProductPicture';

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
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trends = useTrends();
  if (trends.length === 0) return null;
  return (
    <View style={styles.strip}>
      <Text variant="strong" role="heading" aria-level={2} style={styles.heading}>
        {t('trends.title')}
      </Text>
      <Strip>
        {trends.map(({ id, title, imageUrl, reason, sample }) => {
          const tag = t(sample ? 'offers.sample' : `trends.${reason}`);
          return (
            <Touch
              key={id}
              label={`${title}, ${tag}`}
              onPress={() => navigation.navigate('Trend', { id })}
              style={styles.card}
            >
              <ProductPicture uri={imageUrl} />
              <Text variant="label" numberOfLines={2}>
                {title}
              </Text>
              <View style={styles.tag}>
                <Badge label={tag} tone={reason === 'scanned' ? 'accent' : 'soft'} />
              </View>
            </Touch>
          );
        })}
      </Strip>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm },
  heading: { paddingHorizontal: space.edge },
  card: { width: 120, gap: 6 },
  tag: { position: 'absolute', top: 6, start: 6 },
});
