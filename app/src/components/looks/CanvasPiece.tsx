import type { Placement } from '@outfit/contract';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { radius, space, themedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Touch } from '../common/Touch';
import { GarmentPicture } from '../wardrobe/GarmentPicture';
import { CANVAS_RATIO, withinCanvas } from './layout';
import type { DraftPiece } from './lookDraft';
import { blendOf, type ShownPiece } from './shownPieces';

interface Props {
  shown: ShownPiece<DraftPiece>;
  canvasWidth: number;
  selected: boolean;
  onSelect(): void;
  onPlace(placement: Placement): void;
}

export function CanvasPiece({ shown, canvasWidth, selected, onSelect, onPlace }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { x, y, size, rotation } = shown.placement;
  const live = useSharedValue(shown.placement);
  const running = useSharedValue(0);
  const canvasHeight = canvasWidth / CANVAS_RATIO;

  useEffect(() => live.set({ x, y, size, rotation }), [live, x, y, size, rotation]);

  const start = (): void => {
    'worklet';
    running.set(running.get() + 1);
    scheduleOnRN(onSelect);
  };
  // Two fingers drag, pinch and turn at once, which is one step to undo.
  const end = (): void => {
    'worklet';
    running.set(running.get() - 1);
    if (running.get() === 0) scheduleOnRN(onPlace, live.get());
  };
  const adjust = (changes: Partial<Placement>): void => {
    'worklet';
    live.set(withinCanvas({ ...live.get(), ...changes }));
  };

  const gestures = Gesture.Simultaneous(
    Gesture.Pan()
      .minDistance(4)
      .averageTouches(true)
      .onStart(start)
      .onEnd(end)
      .onChange(({ changeX, changeY }) =>
        adjust({ x: live.get().x + changeX / canvasWidth, y: live.get().y + changeY / canvasHeight }),
      ),
    Gesture.Pinch()
      .onStart(start)
      .onEnd(end)
      .onChange(({ scaleChange }) => adjust({ size: live.get().size * scaleChange })),
    Gesture.Rotation()
      .onStart(start)
      .onEnd(end)
      .onChange(({ rotationChange }) => adjust({ rotation: live.get().rotation + rotationChange })),
  );

  const frame = useAnimatedStyle(() => {
    const now = live.get();
    const side = now.size * canvasWidth;
    return {
      left: now.x * canvasWidth - side / 2,
      top: now.y * canvasHeight - side / 2,
      width: side,
      height: side,
    };
  });
  const turn = useAnimatedStyle(() => ({ transform: [{ rotate: `${live.get().rotation}rad` }] }));

  return (
    <GestureDetector gesture={gestures}>
      <Animated.View style={[styles.frame, blendOf(shown), frame]}>
        <Touch
          label={shown.piece.locked ? `${shown.name}, ${t('looks.locked')}` : shown.name}
          role="radio"
          aria-checked={selected}
          onPress={onSelect}
          style={styles.fill}
        >
          <Animated.View style={[styles.fill, styles.outline, selected && styles.selected, turn]}>
            <GarmentPicture garment={shown} />
          </Animated.View>
          {shown.piece.locked && (
            <View style={styles.lock}>
              <Icon name="lock" size={14} color="onAccent" />
            </View>
          )}
        </Touch>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { position: 'absolute' },
  fill: { flex: 1 },
  outline: { borderWidth: 1.5, borderRadius: radius.small, borderColor: 'transparent' },
  selected: { borderColor: colors.accent },
  lock: {
    position: 'absolute',
    top: space.xs,
    start: space.xs,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
