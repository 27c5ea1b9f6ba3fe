import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { COLUMN_WIDTH, space } from '../../styles/theme';
import { ADD_BUTTON_CLEARANCE } from './AddButton';

interface Props<T> {
  tiles: T[];
  keyOf(tile: T): string;
  render(tile: T, width: number): ReactElement;
  /** As many columns as fit at about this width. */
  tileWidth: number;
  heightAt(width: number): number;
  empty?: ReactElement;
  onEndReached?(): void;
}

/** Rows of a known height, so that only those near the window are drawn, however many there are. */
export function TileGrid<T>({
  tiles,
  keyOf,
  render,
  tileWidth,
  heightAt,
  onEndReached,
  empty,
}: Props<T>): ReactElement {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<number>();
  const room = (measured || Math.min(window.width, COLUMN_WIDTH)) - 2 * space.edge + space.md;
  const columns = Math.max(2, Math.round(room / (tileWidth + space.md)));
  const width = room / columns - space.md;
  const rowHeight = heightAt(width) + space.md;
  const rows = useMemo(
    () =>
      Array.from({ length: Math.ceil(tiles.length / columns) }, (_, row) =>
        tiles.slice(row * columns, (row + 1) * columns),
      ),
    [tiles, columns],
  );

  return (
    <FlatList
      testID="grid"
      data={rows}
      onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width)}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item: row }) => (
        <View style={[styles.row, { height: rowHeight }]}>
          {row.map((tile) => (
            <View key={keyOf(tile)} style={styles.cell}>
              {render(tile, width)}
            </View>
          ))}
          {Array.from({ length: columns - row.length }, (_, index) => (
            <View key={index} style={styles.cell} />
          ))}
        </View>
      )}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      initialNumToRender={Math.ceil(window.height / rowHeight)}
      maxToRenderPerBatch={3}
      windowSize={5}
      showsVerticalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={onEndReached}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.edge, paddingBottom: ADD_BUTTON_CLEARANCE },
  row: { flexDirection: 'row', gap: space.md },
  cell: { flex: 1 },
});
