import { arrangeOffers, compareProduct, hasLowestPrice, type Offer } from '@outfit/contract';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../components/common/Button';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { Text } from '../components/common/Text';
import { AddToWardrobeButton } from '../components/offers/AddToWardrobeButton';
import { PriceHistory, Sizes } from '../components/offers/ListingFacts';
import { OfferBadges } from '../components/offers/OfferBadges';
import { OfferPrice } from '../components/offers/OfferPrice';
import { OfferRow, sellerOf } from '../components/offers/OfferRow';
import { ProductPicture } from '../components/offers/ProductPicture';
import type { ScreenProps } from '../navigation/types';
import { call, errorKey, RequestError } from '../services/api';
import { openOffer } from '../services/openOffer';
import { selectCurrency } from '../store/accountSlice';
import { useAppSelector } from '../store/hooks';
import { space } from '../styles/theme';
import { useRequest } from '../utils/useRequest';

export function ItemDetailScreen({ navigation, route }: ScreenProps<'ItemDetail'>): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const currency = useAppSelector(selectCurrency);
  const { offer: opened, category, type, item } = route.params;
  const { data, error, reload } = useRequest(
    useCallback((signal) => call(compareProduct, { params: { id: opened.id } }, { signal }), [opened.id]),
  );

  // Every listing is this same product, so each matches the photo as well as the opened offer does.
  const { matchType, similarity } = opened;
  const listings = arrangeOffers(
    data?.listings.map((each) => ({ ...each, matchType, similarity })) ?? [],
    currency,
  );
  const listing = listings.find(({ id }) => id === opened.id);
  const offer = listing ?? opened;
  const gone = data ? !listing : error instanceof RequestError && error.code === 'not_found';
  const elsewhere = listings.filter((each) => each !== listing);
  const shownAbove = new Set([opened.id, ...listings.map(({ id }) => id)]);
  const others = arrangeOffers(item?.offers.filter(({ id }) => !shownAbove.has(id)) ?? [], currency);
  const compared = [...(gone ? [] : [offer]), ...elsewhere, ...others];

  const rowOf = (each: Offer): ReactElement => (
    <OfferRow
      key={each.id}
      offer={each}
      lowest={hasLowestPrice(each, compared)}
      onPress={() => navigation.replace('ItemDetail', { ...route.params, offer: each })}
    />
  );

  return (
    <Screen
      back
      scroll
      title={offer.store}
      footer={
        <View style={styles.buttons}>
          <Button
            icon="open-in-new"
            label={t('offers.openAt', { store: offer.store })}
            onPress={() => openOffer(offer)}
            style={styles.button}
          />
          <View style={styles.button}>
            <AddToWardrobeButton
              kind="secondary"
              source={item ? { item, offer } : { offer, category, type }}
            />
          </View>
        </View>
      }
    >
      <ProductPicture uri={offer.imageUrl} label={offer.title} height={height * 0.44} />
      <View style={styles.summary}>
        <OfferBadges
          offer={offer}
          lowest={!gone && (Boolean(item) || compared.length > 1) && hasLowestPrice(offer, compared)}
        />
        <Text variant="strong">{offer.title}</Text>
        {!offer.sample && (
          <Text variant="label" color="muted">
            {sellerOf(offer)}
          </Text>
        )}
        <OfferPrice offer={offer} large />
      </View>
      {gone && <Notice icon="cart-off" message={t('offers.gone')} />}
      {Boolean(error) && !gone && (
        <Notice icon="alert-circle-outline" message={t(errorKey(error))}>
          <Button kind="secondary" label={t('common.retry')} onPress={reload} />
        </Notice>
      )}
      {listing && <Sizes sizes={listing.sizes} />}
      {elsewhere.length > 0 && <Section title={t('offers.stores')}>{listings.map(rowOf)}</Section>}
      {listing && <PriceHistory history={listing.history} currency={listing.currency} />}
      {others.length > 0 && <Section title={t('offers.more')}>{others.map(rowOf)}</Section>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexBasis: 280 },
  summary: { gap: space.xs },
});
