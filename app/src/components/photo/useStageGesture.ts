import { useEffect, useState } from 'react';
import {
  Gesture,
  type ComposedGesture,
  type GestureTouchEvent,
  type PanGesture,
  type PinchGesture,
} from 'react-native-gesture-handler';
import { type FingerPair, fingerPair } from '../../utils/fingers';
import { createSignal } from '../../utils/signal';
import { placeIn, zoomHolding, type Point } from './geometry';
import type { Viewport } from './useViewport';

export interface DragSession {
  move(finger: Point): void;
  end?(completed: boolean): void;
}

/** Replaces dragging the photo around with one finger. */
export type DragStarter = (start: Point) => DragSession;

interface Stage {
  viewport: Viewport;
  onDrag?: DragStarter;
}

export interface StageGesture {
  gesture(dragEnabled: boolean): ComposedGesture;
  /** Browsers send a click at the end of a drag. */
  justMoved(): boolean;
}

type Follow = (finger: Point, factor?: number) => void;

interface Touches {
  start: Point;
  movedAt: number;
  drag?: DragSession;
  pinch?(fingers: FingerPair): void;
}

const CLICK_AFTER_DRAG_MS = 200;

function createStageGesture(current: () => Stage): StageGesture {
  // One object, since the worklets plugin copies plain variables into gesture callbacks.
  const touches: Touches = { start: { x: 0, y: 0 }, movedAt: 0 };

  function hold(at: Point): Follow {
    const { stage, aspect, zoom, photo, setZoom } = current().viewport;
    const held = placeIn(photo, at);
    return (finger, factor = 1) => setZoom(zoomHolding(stage, aspect, zoom.scale * factor, held, finger));
  }

  function endDrag(completed: boolean): void {
    touches.drag?.end?.(completed);
    touches.drag = undefined;
    touches.movedAt = Date.now();
  }

  function startPinch({ allTouches }: GestureTouchEvent): void {
    const first = fingerPair(allTouches);
    if (!first) return;
    endDrag(false);
    const follow = hold(first);
    touches.pinch = (now) => follow(now, now.span / first.span);
  }

  function followPinch({ allTouches }: GestureTouchEvent): void {
    const now = fingerPair(allTouches);
    if (!now) return;
    touches.pinch?.(now);
    touches.movedAt = Date.now();
  }

  const pinch = (): PinchGesture =>
    Gesture.Pinch().runOnJS(true).onTouchesDown(startPinch).onTouchesMove(followPinch);

  const drag = (): PanGesture =>
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .minDistance(6)
      .onBegin(({ x, y }) => {
        touches.start = { x, y };
      })
      .onStart(() => {
        touches.drag = current().onDrag?.(touches.start) ?? { move: hold(touches.start) };
      })
      .onUpdate(({ x, y }) => touches.drag?.move({ x, y }))
      .onEnd(({ x, y }, completed) => {
        if (completed) touches.drag?.move({ x, y });
        endDrag(completed);
      });

  return {
    gesture: (dragEnabled) => Gesture.Simultaneous(pinch(), drag().enabled(dragEnabled)),
    justMoved: () => Date.now() - touches.movedAt < CLICK_AFTER_DRAG_MS,
  };
}

/** Two fingers zoom and move the photo; one finger moves it, or does what `onDrag` says. */
export function useStageGesture(stage: Stage): StageGesture {
  const [latest] = useState(() => createSignal(stage));
  useEffect(() => latest.set(stage));
  return useState(() => createStageGesture(latest.get))[0];
}
