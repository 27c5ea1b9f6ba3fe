import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AddButton } from '../components/common/AddButton';
import { Segments } from '../components/common/Choices';
import { Field } from '../components/common/Field';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { useSelection } from '../components/common/Selection';
import { ClothesShelf } from '../components/wardrobe/ClothesShelf';
import { LooksShelf } from '../components/wardrobe/LooksShelf';
import { useAddClothes } from '../components/wardrobe/useAddClothes';
import { WardrobeSelectionBar } from '../components/wardrobe/WardrobeSelectionBar';
import { useSyncOnFocus } from '../store/records/useSyncOnFocus';
import { space } from '../styles/theme';

const SHELVES = ['clothes', 'looks'] as const;

export function WardrobeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addClothes = useAddClothes();
  const selection = useSelection();
  const [shelf, setShelf] = useState<(typeof SHELVES)[number]>('clothes');
  const [search, setSearch] = useState<string>();
  const query = useDeferredValue(search ?? '');
  const searching = search !== undefined;
  const Shelf = shelf === 'clothes' ? ClothesShelf : LooksShelf;
  useSyncOnFocus();

  return (
    <Screen
      title={t('tabs.wardrobe')}
      actions={
        <>
          <IconButton
            icon={searching ? 'magnify-close' : 'magnify'}
            label={t('common.search')}
            aria-expanded={searching}
            onPress={() => setSearch(searching ? undefined : '')}
          />
          <IconButton
            icon="checkbox-multiple-marked-outline"
            label={t('wardrobe.select')}
            onPress={selection.active ? selection.end : selection.start}
          />
        </>
      }
      footer={selection.active && <WardrobeSelectionBar shelf={shelf} selection={selection} />}
    >
      <View style={[styles.controls, shelf === 'looks' && styles.aboveGrid]}>
        <Segments
          label={t('tabs.wardrobe')}
          options={SHELVES}
          value={shelf}
          nameOf={(each) => t(`wardrobe.${each}`)}
          onChange={(each) => {
            selection.end();
            setShelf(each);
          }}
        />
        {searching && (
          <Field
            hideLabel
            autoFocus
            role="searchbox"
            label={t('common.search')}
            placeholder={t('common.search')}
            enterKeyHint="search"
            value={search}
            onChangeText={setSearch}
          />
        )}
      </View>
      <Shelf query={query} selection={selection} />
      {!selection.active && (
        <AddButton
          label={t('common.add')}
          choices={[
            {
              icon: 'image-multiple-outline',
              label: t('wardrobe.choosePhotos'),
              onPress: () => addClothes('library'),
            },
            { icon: 'camera-outline', label: t('common.takePhoto'), onPress: () => addClothes('camera') },
            {
              icon: 'view-dashboard-outline',
              label: t('looks.new'),
              onPress: () => navigation.navigate('LookEditor', {}),
            },
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingHorizontal: space.edge, paddingBottom: space.xs },
  aboveGrid: { paddingBottom: space.md },
});
