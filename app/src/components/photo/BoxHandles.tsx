import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { radius, themedStyles, useColors } from '../../styles/theme';
import { cornersOf } from './boxDrag';
import { useOutlineStyles } from './BoxOutlines';
import { grown, positioned, type Rect } from './geometry';

const HANDLE_RADIUS = 8;

/** The box that is being changed, with a handle at each corner. */
export function BoxHandles({ rect, busy }: { rect: Rect; busy: boolean }): ReactElement {
  const styles = useStyles();
  const { outline, selected } = useOutlineStyles();
  const colors = useColors();
  return (
    <>
      <View style={[positioned(rect), outline, selected, styles.box]}>
        {busy && <ActivityIndicator aria-hidden color={colors.accent} />}
      </View>
      {cornersOf(rect).map((corner, index) => (
        <View
          key={index}
          style={[positioned(grown({ ...corner, width: 0, height: 0 }, HANDLE_RADIUS)), styles.handle]}
        />
      ))}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  handle: {
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
