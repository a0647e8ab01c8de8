import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { MoveButtons } from '@/components/common/MoveButtons';
import type { Controller } from '@/core/document/documentSchema';
import { fontScaleLimits, palette, radii, sizes } from '@/theme/tokens';

export const REORDER_ROW_HEIGHT = 52;

export interface RowDrag {
  sourceIndex: number;
  targetIndex: number;
  offset: number;
}

interface ReorderRowProps {
  controller: Controller;
  index: number;
  lastIndex: number;
  drag: SharedValue<RowDrag | undefined>;
  onMove: (targetIndex: number) => void;
}

/** The dragged row follows the finger, and the rows that it has passed move by one position. */
function getRowOffset(index: number, { sourceIndex, targetIndex, offset }: RowDrag): number {
  'worklet';
  if (index === sourceIndex) return offset;
  if (index > sourceIndex && index <= targetIndex) return -REORDER_ROW_HEIGHT;
  return index < sourceIndex && index >= targetIndex ? REORDER_ROW_HEIGHT : 0;
}

export function ReorderRow({
  controller: { name },
  index,
  lastIndex,
  drag,
  onMove,
}: ReorderRowProps): ReactElement {
  const dragStyle = useAnimatedStyle(() => {
    const rowDrag = drag.get();
    return {
      transform: [{ translateY: rowDrag ? getRowOffset(index, rowDrag) : 0 }],
      backgroundColor: rowDrag?.sourceIndex === index ? palette.surfaceControl : 'transparent',
    };
  });
  const dragGesture = Gesture.Pan()
    .minDistance(0)
    .onUpdate(({ translationY }) => {
      const position = index + Math.round(translationY / REORDER_ROW_HEIGHT);
      const targetIndex = Math.max(0, Math.min(lastIndex, position));
      drag.set({ sourceIndex: index, targetIndex, offset: translationY });
    })
    .onEnd((_, isCompleted) => {
      const targetIndex = drag.get()?.targetIndex ?? index;
      if (isCompleted && targetIndex !== index) scheduleOnRN(onMove, targetIndex);
      else drag.set(undefined);
    });

  return (
    <Animated.View style={[styles.row, dragStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} testID={`drag-handle-${index}`} style={styles.handle}>
          <Icon name="drag" color={palette.textTertiary} />
        </View>
      </GestureDetector>
      <AppText
        variant="button"
        numberOfLines={2}
        maxFontSizeMultiplier={fontScaleLimits.chrome}
        style={styles.name}
      >
        {name}
      </AppText>
      <IconButton
        icon="arrow-collapse-up"
        label={`Move ${name} to the top`}
        variant="plain"
        isDisabled={index === 0}
        onPress={() => onMove(0)}
      />
      <MoveButtons itemName={name} index={index} itemCount={lastIndex + 1} onMove={onMove} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: REORDER_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
  },
  handle: {
    width: sizes.touchTarget,
    height: REORDER_ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { flex: 1 },
});
