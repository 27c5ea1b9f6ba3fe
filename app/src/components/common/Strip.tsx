import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { space } from '../../styles/theme';

/** A mouse cannot scroll sideways without the bar. */
export const SHOWS_SIDEWAYS_BAR = Platform.OS === 'web';

/** One line that scrolls sideways and runs to the screen's edges. */
export function Strip({ gap = space.md, children }: { gap?: number; children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={SHOWS_SIDEWAYS_BAR}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[styles.line, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  line: { paddingHorizontal: space.edge },
});
