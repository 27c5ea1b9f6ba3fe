import {
  CATEGORY_OF_TYPE,
  garmentOfTrend,
  hasLowestPrice,
  listTrendOffers,
  trendTitle,
} from '@outfit/contract';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { EmptyState, ErrorState, LoadingState } from '../components/common/States';
import { OfferRow } from '../components/offers/OfferRow';
import { useLanguage } from '../i18n';
import type { ScreenProps } from '../navigation/types';
import { call } from '../services/api';
import { useRequest } from '../utils/useRequest';

export function TrendScreen({ route, navigation }: ScreenProps<'Trend'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const category = CATEGORY_OF_TYPE[garmentOfTrend(id).type];
  const { data, error, loading, reload } = useRequest(
    useCallback((signal: AbortSignal) => call(listTrendOffers, { params: { trend: id } }, { signal }), [id]),
  );
  return (
    <Screen scroll back title={trendTitle(id, t, useLanguage())}>
      {loading && <LoadingState />}
      {Boolean(error) && <ErrorState error={error} onRetry={reload} />}
      {data?.offers.length === 0 && <EmptyState icon="hanger" title={t('trends.soldOut')} />}
      {data?.offers.map((offer) => (
        <OfferRow
          key={offer.id}
          offer={offer}
          lowest={hasLowestPrice(offer, data.offers)}
          onPress={() => navigation.navigate('ItemDetail', { offer, category })}
        />
      ))}
    </Screen>
  );
}
