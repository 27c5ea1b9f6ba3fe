import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectWardrobe } from '../../store/records';
import { ADD_BUTTON_CLEARANCE } from '../common/AddButton';
import { Button } from '../common/Button';
import type { Selection } from '../common/Selection';
import { EmptyState } from '../common/States';
import { ItemGrid } from './ItemGrid';
import { useAddClothes } from './useAddClothes';

export interface ShelfProps {
  query: string;
  selection: Selection;
}

export function ClothesShelf({ query, selection: { active, ids, toggle } }: ShelfProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addClothes = useAddClothes();
  const items = useAppSelector(selectWardrobe);
  const open = useCallback((id: string) => navigation.navigate('WardrobeItem', { id }), [navigation]);

  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <EmptyState icon="hanger" title={t('scan.first')} message={t('wardrobe.emptyHint')}>
          <Button
            icon="image-multiple-outline"
            label={t('wardrobe.addClothes')}
            onPress={() => addClothes('library')}
          />
          <Button
            kind="secondary"
            icon="camera-outline"
            label={t('tabs.scan')}
            onPress={() => navigation.navigate('Home', { screen: 'Scan' })}
          />
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <ItemGrid
      items={items}
      query={query}
      selectedIds={active ? ids : undefined}
      onPress={active ? toggle : open}
      onLongPress={toggle}
    />
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1, paddingBottom: ADD_BUTTON_CLEARANCE } });
