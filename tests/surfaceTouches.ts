import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';

import { ACCESSIBILITY_LAYER_TEST_ID } from '@/components/surface/AccessibilityLayer';
import { SURFACE_TEST_ID } from '@/components/surface/useSurfaceGesture';
import type { Point, Size } from '@/core/surface/geometry';

const TABLET_SIZE = { width: 1180, height: 760 };

// Controls are found through the accessibility layer, which mounts only for a screen reader.
beforeEach(() => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
});

const measuredViews = new WeakSet<ReactTestInstance>();

/** Jest has no layout engine. This reports `size` to each view that has not had an `onLayout`. */
function measureNewViews(size: Size = TABLET_SIZE) {
  const views = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.props.onLayout && !measuredViews.has(node)
  );
  const event = { nativeEvent: { layout: { x: 0, y: 0, ...size } }, persist: () => undefined };
  act(() => {
    for (const view of views) {
      measuredViews.add(view);
      view.props.onLayout(event);
    }
  });
  return views.length;
}

/** Like `waitFor`, but lays out the views that appear meanwhile. */
export function waitAfterLayout<TResult>(getResult: () => TResult, size?: Size) {
  return waitFor(() => {
    expect(measureNewViews(size)).toBe(0);
    return getResult();
  });
}

/** Waits for a surface, lays it out, and resolves to the accessibility element of a control. */
export function findControl(label: string, size?: Size) {
  return waitAfterLayout(() => screen.getByLabelText(label), size);
}

/** A point in the surface's view, given as fractions of the control's width and height. */
export async function findControlPoint(label: string, xFraction = 0.5, yFraction = 0.5) {
  const frame = StyleSheet.flatten((await findControl(label)).props.style);
  const layer = StyleSheet.flatten(screen.getByTestId(ACCESSIBILITY_LAYER_TEST_ID).props.style);
  const [{ scale }] = layer.transform;
  return {
    x: layer.left + (frame.left + frame.width * xFraction) * scale,
    y: layer.top + (frame.top + frame.height * yFraction) * scale,
  };
}

/** Fingers, identified by number, on the gesture of `useTouchForwarder(handler, gestureTestId)`. */
export function createSurfaceTouches(gestureTestId = SURFACE_TEST_ID) {
  const fingers = new Map<number, Point>();
  const manager = { begin: jest.fn(), activate: jest.fn(), fail: jest.fn(), end: jest.fn() };

  function dispatchTouches(handlerName: string, changed: [number, Point][]) {
    const changedTouches = changed.map(([id, point]) => ({ id, ...point }));
    const event = { changedTouches, numberOfTouches: fingers.size };
    return act(async () => getByGestureTestId(gestureTestId).handlers[handlerName](event, manager));
  }

  return {
    press(id: number, point: Point) {
      fingers.set(id, point);
      return dispatchTouches('onTouchesDown', [[id, point]]);
    },
    move(id: number, point: Point) {
      fingers.set(id, point);
      return dispatchTouches('onTouchesMove', [[id, point]]);
    },
    lift(id: number) {
      const point = fingers.get(id)!;
      fingers.delete(id);
      return dispatchTouches('onTouchesUp', [[id, point]]);
    },
    cancelAll() {
      const changed = [...fingers];
      fingers.clear();
      return dispatchTouches('onTouchesCancelled', changed);
    },
  };
}

export async function tapControl(label: string, xFraction?: number, yFraction?: number) {
  const touches = createSurfaceTouches();
  await touches.press(0, await findControlPoint(label, xFraction, yFraction));
  await touches.lift(0);
}

/** `from` and `to` are fractions of the control's frame: y 1 is its bottom and y 0 its top. */
export async function dragControl(label: string, from: Point, to: Point) {
  const touches = createSurfaceTouches();
  await touches.press(0, await findControlPoint(label, from.x, from.y));
  await touches.move(0, await findControlPoint(label, to.x, to.y));
  await touches.lift(0);
}
