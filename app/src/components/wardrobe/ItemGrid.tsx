import type { WardrobeItem } from '@outfit/contract';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectWearDates } from '../../store/records';
import { space } from '../../styles/theme';
import { Pill, PillGroup } from '../common/Pill';
import { EmptyState } from '../common/States';
import { TileGrid } from '../common/TileGrid';
import { type Filter, FILTERS, matcherFor, passes, searchableWords } from './filters';
import { ItemTile } from './ItemTile';

interface Props {
  items: WardrobeItem[];
  query?: string;
  /** Unset while nothing is being selected. */
  selectedIds?: string[];
  /** Without the pills. */
  unfiltered?: boolean;
  onPress(id: string): void;
  onLongPress?(id: string): void;
}

const STATE_FILTERS: Partial<Record<Filter, string>> = {
  all: 'common.all',
  wishlist: 'wardrobe.wishlist',
  inWash: 'wardrobe.inWash',
  neverWorn: 'wardrobe.neverWorn',
};

/** Category pills with counts over a grid of garments. */
export function ItemGrid({
  items,
  query = '',
  selectedIds,
  unfiltered,
  onPress,
  onLongPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const wearDates = useAppSelector(selectWearDates);
  const [filter, setFilter] = useState<Filter>('all');
  const searching = query.trim() !== '';

  const words = useMemo(() => (searching ? searchableWords(items, t) : undefined), [searching, items, t]);
  const groups = useMemo(() => {
    const matches = matcherFor(query);
    const found = words ? items.filter(({ id }) => matches(words.get(id) ?? '')) : items;
    return new Map(FILTERS.map((each) => [each, found.filter((item) => passes(item, each, wearDates))]));
  }, [items, words, query, wearDates]);

  return (
    <View style={styles.fill}>
      {!unfiltered && (
        <PillGroup scroll>
          {[...groups]
            .filter(([each, { length }]) => length > 0 || each === 'all' || each === filter)
            .map(([each, { length }]) => (
              <Pill
                key={each}
                label={t(STATE_FILTERS[each] ?? `garments.category.${each}`)}
                count={length}
                selected={each === filter}
                onPress={() => setFilter(each)}
              />
            ))}
        </PillGroup>
      )}
      <TileGrid
        key={filter}
        tiles={groups.get(filter) ?? []}
        keyOf={({ id }) => id}
        tileWidth={106}
        heightAt={(width) => width}
        render={(item) => (
          <ItemTile
            item={item}
            selected={selectedIds?.includes(item.id)}
            onPress={onPress}
            onLongPress={onLongPress}
          />
        )}
        empty={<EmptyState icon="magnify" title={t('wardrobe.nothingFound')} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, gap: space.xs } });
