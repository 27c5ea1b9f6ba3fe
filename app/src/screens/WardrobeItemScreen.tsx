import { zodResolver } from '@hookform/resolvers/zod';
import type { WardrobeItem } from '@outfit/contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { LookStrip } from '../components/looks/LookStrip';
import { pieceOfItem } from '../components/looks/shownPieces';
import { OfferRow } from '../components/offers/OfferRow';
import { GarmentPicture } from '../components/wardrobe/GarmentPicture';
import { ItemFields } from '../components/wardrobe/ItemFields';
import {
  type ItemFormInput,
  type ItemFormOutput,
  itemFormSchema,
  itemFormValues,
} from '../components/wardrobe/itemFormValues';
import { MissingRecord } from '../components/wardrobe/MissingRecord';
import { WearFigures } from '../components/wardrobe/WearFigures';
import type { ScreenProps } from '../navigation/types';
import { showToast } from '../services/prompts';
import { selectCurrency } from '../store/accountSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { deleteWithUndo, editRecords, removalOfItems, selectItemsById } from '../store/records';
import { radius, space, themedStyles } from '../styles/theme';
import { useLeaveGuard } from '../utils/useLeaveGuard';

function ItemEditor({ item }: { item: WardrobeItem }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const currency = useAppSelector(selectCurrency);
  const form = useForm<ItemFormInput, unknown, ItemFormOutput>({
    resolver: zodResolver(itemFormSchema(item)),
    // Another device's edit shows in the fields that have not been touched here.
    values: useMemo(() => itemFormValues(item, currency), [item, currency]),
    resetOptions: { keepDirtyValues: true },
  });
  const allowLeaving = useLeaveGuard(Object.keys(form.formState.dirtyFields).length > 0);
  const { offer, category } = item;

  function leave(): void {
    allowLeaving();
    navigation.goBack();
  }

  const save = form.handleSubmit(
    (values) => {
      dispatch(editRecords({ wardrobe: [{ ...item, ...values }] }));
      leave();
    },
    // The error under a field may be out of sight.
    ({ name, price, currency }) =>
      showToast(t([(name ?? price ?? currency)?.message ?? '', 'profile.check'])),
  );

  async function remove(): Promise<void> {
    if (await dispatch(deleteWithUndo((state) => removalOfItems(state, [item.id])))) leave();
  }

  return (
    <Screen
      back
      scroll
      title={item.name}
      actions={<IconButton icon="trash-can-outline" label={t('common.delete')} onPress={remove} />}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <View style={styles.picture}>
        <GarmentPicture garment={item} />
      </View>
      {item.status === 'owned' && <WearFigures item={item} />}
      <ItemFields form={form} pattern={item.pattern}>
        {offer && (
          <OfferRow offer={offer} onPress={() => navigation.navigate('ItemDetail', { offer, category })} />
        )}
        <LookStrip itemId={item.id} />
        <Button
          kind="secondary"
          icon="view-dashboard-outline"
          label={t('wardrobe.styleThis')}
          onPress={() => navigation.navigate('LookEditor', { pieces: [pieceOfItem(item)], lock: true })}
        />
      </ItemFields>
    </Screen>
  );
}

export function WardrobeItemScreen({ route }: ScreenProps<'WardrobeItem'>): ReactElement {
  const item = useAppSelector(selectItemsById).get(route.params.id);
  return item ? <ItemEditor key={item.id} item={item} /> : <MissingRecord />;
}

const useStyles = themedStyles((colors) => ({
  picture: { height: 250, padding: space.edge, borderRadius: radius.tile, backgroundColor: colors.backdrop },
}));
