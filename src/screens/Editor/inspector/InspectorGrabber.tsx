import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SpringPressable } from '@/components/common/SpringPressable';
import { palette, sizes } from '@/theme/tokens';

const DRAG_THRESHOLD = 12;

interface InspectorGrabberProps {
  isExpanded: boolean;
  /** Keep its identity: a new function restarts the gesture. */
  onChange: (isExpanded: boolean) => void;
}

/** Lies over the top center of its parent. A tap or a vertical drag chooses the height. */
export function InspectorGrabber({ isExpanded, onChange }: InspectorGrabberProps): ReactElement {
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onEnd(({ translationY }) => onChange(translationY < 0)),
    [onChange]
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.position}>
        <SpringPressable
          aria-label={isExpanded ? 'Shrink the inspector' : 'Enlarge the inspector'}
          style={styles.target}
          onPress={() => onChange(!isExpanded)}
        >
          <View style={styles.bar} />
        </SpringPressable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', top: 0, alignSelf: 'center' },
  target: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center' },
  bar: { width: 36, height: 4, marginTop: 5, borderRadius: 2, backgroundColor: palette.trackIdle },
});
