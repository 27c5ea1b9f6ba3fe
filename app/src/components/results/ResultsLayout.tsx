import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, space, TWO_COLUMNS_FROM, TWO_COLUMNS_WIDTH } from '../../styles/theme';
import type { Size } from '../photo/geometry';

const LIST_WIDTH = 440;
const HEADER_AND_TOOLS_HEIGHT = 140;
/** Leaves the first item in view under the photo. */
const SHARE_OF_WINDOW = 0.52;

export const useTwoColumns = (): boolean => useWindowDimensions().width >= TWO_COLUMNS_FROM;

/** The most room that the photo may take. */
export function usePhotoRoom(twoColumns: boolean): Size {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const margins = 2 * (space.edge + Math.max(insets.left, insets.right));
  return twoColumns
    ? {
        width: Math.min(width, TWO_COLUMNS_WIDTH) - LIST_WIDTH - margins,
        height: height - HEADER_AND_TOOLS_HEIGHT - insets.top - insets.bottom,
      }
    : { width: Math.min(width, COLUMN_WIDTH) - margins, height: height * SHARE_OF_WINDOW };
}

/** The photo above its items, or staying in view beside them where there is room. */
export function ResultsLayout({ photo, children }: { photo: ReactNode; children: ReactNode }): ReactElement {
  const beside = useTwoColumns() && Boolean(photo);
  return (
    <View style={styles.columns}>
      {beside && <View style={styles.photo}>{photo}</View>}
      <ScrollView style={styles.list} contentContainerStyle={styles.content}>
        {!beside && photo}
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  photo: { paddingHorizontal: space.edge, paddingTop: space.sm },
  list: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, padding: space.edge, paddingTop: space.sm },
});
