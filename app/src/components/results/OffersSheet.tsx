import {
  arrangeOffers,
  hasLowestPrice,
  refineOffers,
  type DetectedItem,
  type Refinement,
} from '@outfit/contract';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { currentLanguage } from '../../i18n';
import { call } from '../../services/api';
import { selectCurrency } from '../../store/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { garmentName, selectItemsById } from '../../store/records';
import { space } from '../../styles/theme';
import { useRequest } from '../../utils/useRequest';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { EmptyState, ErrorState, LoadingState } from '../common/States';
import { AddToWardrobeButton } from '../offers/AddToWardrobeButton';
import { OfferRow } from '../offers/OfferRow';
import { StoreSearches } from '../offers/StoreSearches';
import { ItemCrop, type ScanPhoto } from '../photo/ItemCrop';
import { cheapestOffer, closestFirst } from './outfits';
import { RefineForm } from './RefineForm';
import { RefinementPills } from './RefinementPills';

interface Props {
  item: DetectedItem;
  photo: ScanPhoto;
  matching: boolean;
  ownedAlikeId?: string;
  onClose(): void;
}

const HEIGHT = 0.8;

export function OffersSheet({ item, photo, matching, ownedAlikeId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currency = useAppSelector(selectCurrency);
  const owned = useAppSelector(selectItemsById).get(ownedAlikeId ?? '');
  const [refinement, setRefinement] = useState<Refinement>({});
  const [refining, setRefining] = useState(false);
  const { id: itemId, scanId: id, category } = item;
  const isRefined = Object.values(refinement).some(Boolean);
  const refined = useRequest(
    useCallback(
      async (signal) =>
        isRefined
          ? call(
              refineOffers,
              { params: { id, itemId }, body: { ...refinement, language: currentLanguage() } },
              { signal },
            )
          : undefined,
      [id, itemId, isRefined, refinement],
    ),
  );
  const offers = arrangeOffers((isRefined ? refined.data : item)?.offers ?? [], currency);
  const name = garmentName(item);

  if (refining)
    return (
      <Sheet title={t('offers.refine')} onClose={() => setRefining(false)}>
        <RefineForm
          refinement={refinement}
          currency={cheapestOffer(item.offers, currency)?.currency ?? currency}
          onSearch={(next) => {
            setRefinement(next);
            setRefining(false);
          }}
        />
      </Sheet>
    );

  function renderOffers(): ReactElement | ReactElement[] {
    if (matching || (isRefined && refined.loading)) return <LoadingState />;
    if (refined.error) return <ErrorState error={refined.error} onRetry={refined.reload} />;
    if (offers.length === 0) return <EmptyState icon="magnify" title={t('offers.none')} />;
    const closest = offers.length > 1 && closestFirst(offers, currency)[0];
    return offers.map((offer) => (
      <OfferRow
        key={offer.id}
        offer={offer}
        closest={offer === closest}
        lowest={hasLowestPrice(offer, offers)}
        onPress={() => navigation.navigate('ItemDetail', { offer, category, item: { ...item, offers } })}
      />
    ));
  }

  return (
    <Sheet
      title={name}
      height={HEIGHT}
      onClose={onClose}
      footer={!matching && <AddToWardrobeButton kind="primary" source={{ item }} />}
    >
      <View style={styles.head}>
        <ItemCrop photo={photo} box={item.box} />
        <View style={styles.pills}>
          {!matching && (
            <RefinementPills
              refinement={refinement}
              onChange={setRefinement}
              onRefine={() => setRefining(true)}
            />
          )}
        </View>
      </View>
      {owned && (
        <Row
          icon="wardrobe-outline"
          title={t('results.ownAlike')}
          detail={owned.name}
          onPress={() => navigation.navigate('WardrobeItem', { id: owned.id })}
        />
      )}
      {renderOffers()}
      {!matching && <StoreSearches description={`${name} ${refinement.words ?? ''}`} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  pills: { flex: 1 },
});
