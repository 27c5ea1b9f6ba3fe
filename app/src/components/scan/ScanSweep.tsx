import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { themedStyles } from '../../styles/theme';
import { positioned, type Rect } from '../photo/geometry';

/** A line of light that passes over a photo while it is read. */
export function ScanSweep({ over }: { over: Rect }): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withRepeat(withTiming(1, { duration: 1300 }), -1, true)), [progress]);
  const { height } = over;
  const sweep = useAnimatedStyle(() => ({ transform: [{ translateY: progress.get() * height - GLOW / 2 }] }));
  return (
    <View style={[positioned(over), styles.area]}>
      <Animated.View style={[styles.band, sweep]}>
        <View style={styles.glow} />
        <View style={styles.line} />
        <View style={styles.glow} />
      </Animated.View>
    </View>
  );
}

const GLOW = 28;

const useStyles = themedStyles((colors) => ({
  area: { overflow: 'hidden', pointerEvents: 'none' },
  band: { height: GLOW },
  glow: { flex: 1, opacity: 0.18, backgroundColor: colors.accent },
  line: { height: 2, backgroundColor: colors.accent },
}));
