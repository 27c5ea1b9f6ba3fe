import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { radius, space, themedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Touch } from '../common/Touch';
import { blendOf, GarmentPicture } from '../wardrobe/GarmentPicture';
import { CANVAS_RATIO } from './layout';
import { type DraftPiece, pieceKey } from './lookDraft';
import type { ShownPiece } from './shownPieces';
import type { PlacedPiece } from './useCanvasGesture';

interface Props {
  shown: ShownPiece<DraftPiece>;
  canvasWidth: number;
  selected: boolean;
  held: SharedValue<PlacedPiece | undefined>;
  onSelect(): void;
}

export function CanvasPiece({ shown, canvasWidth, selected, held, onSelect }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { placement } = shown;
  const key = pieceKey(shown.piece);
  const canvasHeight = canvasWidth / CANVAS_RATIO;
  const live = useDerivedValue(() => {
    const piece = held.get();
    return piece?.key === key ? piece.placement : placement;
  });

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
