import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { radius, space, themedStyles } from '../../styles/theme';
import { DirectionView } from '../common/DirectionView';
import { Text } from '../common/Text';
import { CanvasPiece } from './CanvasPiece';
import { CANVAS_RATIO } from './layout';
import { pieceKey, withPlacement } from './lookDraft';
import { useCanvasGesture } from './useCanvasGesture';
import type { LookDraft } from './useLookDraft';

interface Props {
  draft: LookDraft;
  selectedKey?: string;
  onSelect(key?: string): void;
}

/** The largest 3:4 canvas that fits. */
export function LookCanvas({
  draft: { shown, change, shuffling },
  selectedKey,
  onSelect,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const { gesture, held } = useCanvasGesture({
    width,
    pieces: useMemo(
      () => shown.map(({ piece, placement }) => ({ key: pieceKey(piece), placement })),
      [shown],
    ),
    selectedKey,
    onSelect,
    onPlace: (key, placement) => change(withPlacement(shown, key, placement)),
  });
  return (
    <View
      style={styles.stage}
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(Math.min(layout.width, layout.height * CANVAS_RATIO))
      }
    >
      {width > 0 && (
        <DirectionView
          leftToRight
          testID="canvas"
          role="radiogroup"
          aria-label={t('looks.look')}
          style={[styles.canvas, { width, height: width / CANVAS_RATIO }, shuffling && styles.waiting]}
        >
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.surface}>
              <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={() => onSelect()}
                style={StyleSheet.absoluteFill}
              />
              {shown.length === 0 && (
                <Text color="onAccent" centered style={styles.hint}>
                  {t('looks.emptyHint')}
                </Text>
              )}
              {shown.map((each) => {
                const key = pieceKey(each.piece);
                return (
                  <CanvasPiece
                    key={key}
                    shown={each}
                    canvasWidth={width}
                    selected={key === selectedKey}
                    onSelect={() => onSelect(key)}
                    held={held}
                  />
                );
              })}
            </View>
          </GestureDetector>
        </DirectionView>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, marginHorizontal: space.edge, alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute', borderRadius: radius.tile, overflow: 'hidden' },
  surface: { flex: 1, justifyContent: 'center', backgroundColor: colors.backdrop },
  waiting: { opacity: 0.6, pointerEvents: 'none' },
  hint: { padding: space.xl },
}));
