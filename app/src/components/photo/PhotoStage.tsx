import type { DetectedItem } from '@outfit/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { radius, themedStyles } from '../../styles/theme';
import { DirectionView } from '../common/DirectionView';
import { Picture } from '../common/Picture';
import { BoxLabels } from './BoxLabels';
import { BoxOutlines } from './BoxOutlines';
import { positioned, type Size } from './geometry';
import { useStageGesture, type DragStarter } from './useStageGesture';
import type { Viewport } from './useViewport';

interface Props {
  viewport: Viewport;
  uri: string | undefined;
  items: DetectedItem[];
  selectedId?: string;
  onSelect(item: DetectedItem): void;
  onDrag?: DragStarter;
  onPhotoSize?(size: Size): void;
  children?: ReactNode;
}

/** A photo with its items' boxes. It never mirrors, since the photo does not. */
export function PhotoStage({
  viewport,
  uri,
  items,
  selectedId,
  onSelect,
  onDrag,
  onPhotoSize,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { gesture, justMoved } = useStageGesture({ viewport, onDrag });
  // Otherwise one finger scrolls the screen.
  const takesDrags = Boolean(onDrag) || viewport.zoom.scale > 1;
  const overlay = {
    viewport,
    items,
    selectedId,
    onSelect: (item: DetectedItem) => justMoved() || onSelect(item),
  };
  return (
    <DirectionView leftToRight style={takesDrags ? styles.holdsTouches : styles.letsScroll}>
      <GestureDetector gesture={gesture(takesDrags)} touchAction="auto">
        <View collapsable={false} style={[styles.stage, viewport.stage]}>
          <View testID="photo" style={[positioned(viewport.photo), styles.photo]}>
            <Picture
              uri={uri}
              allowDownscaling={false}
              onLoad={({ source }) => onPhotoSize?.(source)}
              style={styles.fill}
            />
          </View>
          <BoxOutlines {...overlay} />
          <BoxLabels {...overlay} />
          {children}
        </View>
      </GestureDetector>
    </DirectionView>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { overflow: 'hidden', borderRadius: radius.tile },
  photo: {
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
    pointerEvents: 'none',
  },
  fill: { flex: 1 },
  // For browsers. The detector reads its own setting only once.
  holdsTouches: { touchAction: 'none' } as object,
  letsScroll: { touchAction: 'pan-y' } as object,
}));
