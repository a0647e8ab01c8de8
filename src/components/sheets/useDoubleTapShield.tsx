import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { DOUBLE_TAP_RADIUS } from '@/core/common/doubleTapGuard';
import type { Point } from '@/core/surface/geometry';

/** Longer than the pause between the two taps of a double tap. */
const SHIELD_DURATION_MS = 350;

interface DoubleTapShield {
  /** For `onStartShouldSetResponderCapture` of each sheet. It never takes the touch. */
  recordTouch: (event: GestureResponderEvent) => false;
  /** Render it above everything else, in a view that fills the window. */
  shield: ReactElement | undefined;
}

function ShieldView({ center }: { center: Point }): ReactElement {
  // On Android, a touch passes through a transparent view that has no gesture.
  const tap = useMemo(() => Gesture.Tap().runOnJS(true), []);
  const position = { left: center.x - DOUBLE_TAP_RADIUS, top: center.y - DOUBLE_TAP_RADIUS };
  return (
    <GestureDetector gesture={tap}>
      <View aria-hidden collapsable={false} style={[styles.shield, position]} />
    </GestureDetector>
  );
}

/**
 * When a tap closes or covers a sheet, the second tap of a double tap would hit what is then below
 * the finger, such as a key. The shield covers that position after `topSheetId` changes.
 */
export function useDoubleTapShield(topSheetId: string | undefined): DoubleTapShield {
  const [touch, setTouch] = useState<Point & { sheetId: string | undefined }>();
  const isShown = touch !== undefined && touch.sheetId !== topSheetId;

  useEffect(() => {
    if (!isShown) return undefined;
    const timer = setTimeout(() => setTouch(undefined), SHIELD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isShown, touch]);

  return {
    recordTouch({ nativeEvent }) {
      setTouch({ x: nativeEvent.pageX, y: nativeEvent.pageY, sheetId: topSheetId });
      return false;
    },
    shield: isShown ? <ShieldView center={touch} /> : undefined,
  };
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * DOUBLE_TAP_RADIUS, height: 2 * DOUBLE_TAP_RADIUS },
});
