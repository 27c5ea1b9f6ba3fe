import type { Placement } from '@outfit/contract';
import { useEffect } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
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
  gesture: ComposedGesture;
  held: SharedValue<PlacedPiece | undefined>;
} {
  const height = width / CANVAS_RATIO;
  const grip = useSharedValue<Grip>({ x: 0, y: 0, fingers: 0 });
  const held = useSharedValue<PlacedPiece | undefined>(undefined);
  const running = useSharedValue(0);

  // Let go only once the look has the new placement, or the piece would jump back for a frame.
  useEffect(() => {
    if (running.get() === 0) held.set(undefined);
  }, [pieces, held, running]);

  const start = (): void => {
    'worklet';
    running.set(running.get() + 1);
    if (running.get() > 1 && held.get()) return;
    const piece = pieceInGrip(pieces, grip.get(), selectedKey);
    held.set(piece);
    if (piece) scheduleOnRN(onSelect, piece.key);
  };
  // Two fingers drag, pinch and turn at once, which is one step to undo.
  const end = (): void => {
    'worklet';
    running.set(running.get() - 1);
    const piece = held.get();
    if (running.get() === 0 && piece) scheduleOnRN(onPlace, piece.key, piece.placement);
  };
  const move = (right: number, down: number, scale: number, turn: number): void => {
    'worklet';
    const piece = held.get();
    if (!piece) return;
    const { x, y, size, rotation } = piece.placement;
    const moved = {
      x: x + right / width,
      y: y + down / height,
      size: size * scale,
      rotation: rotation + turn,
    };
    held.set({ key: piece.key, placement: withinCanvas(moved) });
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .minDistance(4)
      .averageTouches(true)
      .onTouchesDown(({ allTouches }) => {
        const [a, b = a] = allTouches;
        if (a && b)
          grip.set({ x: (a.x + b.x) / 2 / width, y: (a.y + b.y) / 2 / height, fingers: allTouches.length });
      })
      .onStart(start)
      .onEnd(end)
      .onChange(({ changeX, changeY }) => move(changeX, changeY, 1, 0)),
    Gesture.Pinch()
      .onStart(start)
      .onEnd(end)
      .onChange(({ scaleChange }) => move(0, 0, scaleChange, 0)),
    Gesture.Rotation()
      .onStart(start)
      .onEnd(end)
      .onChange(({ rotationChange }) => move(0, 0, 1, rotationChange)),
  );
  return { gesture, held };
}
