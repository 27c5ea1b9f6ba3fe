import type { Placement } from '@outfit/contract';
import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { type FingerPair, fingerPair } from '../../utils/fingers';
import { CANVAS_RATIO, withinCanvas } from './layout';

export interface PlacedPiece {
  key: string;
  placement: Placement;
}

interface Canvas {
  width: number;
  /** Later pieces lie over earlier ones. */
  pieces: PlacedPiece[];
  selectedKey?: string;
  onSelect(key: string): void;
  onPlace(key: string, placement: Placement): void;
}

/** Where the fingers came down, as fractions of the canvas. */
interface Grip {
  x: number;
  y: number;
  fingers: number;
}

/** Two fingers rarely fit on a shoe, so they take the piece between them, or else the selected one. */
function pieceInGrip(pieces: PlacedPiece[], grip: Grip, selectedKey?: string): PlacedPiece | undefined {
  'worklet';
  const under = pieces.filter(
    ({ placement: { x, y, size } }) =>
      Math.abs(grip.x - x) < size / 2 && Math.abs(grip.y - y) < (size * CANVAS_RATIO) / 2,
  );
  const reachable = under.length === 0 && grip.fingers > 1 ? pieces : under;
  return reachable.find(({ key }) => key === selectedKey) ?? under[under.length - 1];
}

/** Drags, pinches and turns one piece at a time. `held` is that piece as the fingers have it. */
export function useCanvasGesture({ width, pieces, selectedKey, onSelect, onPlace }: Canvas): {
  gesture: PanGesture;
  held: SharedValue<PlacedPiece | undefined>;
} {
  const height = width / CANVAS_RATIO;
  const grip = useSharedValue<Grip>({ x: 0, y: 0, fingers: 0 });
  const held = useSharedValue<PlacedPiece | undefined>(undefined);
  const lastPair = useSharedValue<FingerPair | undefined>(undefined);
  const holding = useSharedValue(false);

  // Let go only once the look has the new placement, or the piece would jump back for a frame.
  useEffect(() => {
    if (!holding.get()) held.set(undefined);
  }, [pieces, held, holding]);

  const move = (right: number, down: number, scale: number, turn: number): void => {
    'worklet';
    const piece = holding.get() ? held.get() : pieceInGrip(pieces, grip.get(), selectedKey);
    if (!piece) return;
    if (!holding.get()) scheduleOnRN(onSelect, piece.key);
    holding.set(true);
    const { x, y, size, rotation } = piece.placement;
    const moved = {
      x: x + right / width,
      y: y + down / height,
      size: size * scale,
      rotation: rotation + turn,
    };
    held.set({ key: piece.key, placement: withinCanvas(moved) });
  };

  const gesture = Gesture.Pan()
    .minDistance(4)
    .averageTouches(true)
    .onTouchesDown(({ allTouches }) => {
      const pair = fingerPair(allTouches);
      const at = pair ?? allTouches[0];
      lastPair.set(pair);
      if (at) grip.set({ x: at.x / width, y: at.y / height, fingers: allTouches.length });
    })
    .onTouchesMove(({ allTouches }) => {
      const [before, now] = [lastPair.get(), fingerPair(allTouches)];
      lastPair.set(now);
      if (!before || !now) return;
      const turn = now.angle - before.angle;
      // The short way round, where the angle passes from π to -π.
      move(0, 0, now.span / before.span, Math.atan2(Math.sin(turn), Math.cos(turn)));
    })
    .onChange(({ changeX, changeY }) => move(changeX, changeY, 1, 0))
    // All that the fingers did until they lifted is one step to undo.
    .onFinalize(() => {
      const piece = held.get();
      if (holding.get() && piece) scheduleOnRN(onPlace, piece.key, piece.placement);
      holding.set(false);
    });
  return { gesture, held };
}
