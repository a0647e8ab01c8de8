import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import type { ModularModel } from '@/core/controllers/modular/modularModel';
import { useActiveEffect } from '@/hooks/window/useActiveEffect';
import { palette } from '@/theme/tokens';

const NO_BEAT = -1;
const UNLIT_OPACITY = 0.2;

interface LampProps {
  index: number;
  litIndex: SharedValue<number>;
  size: number;
}

function Lamp({ index, litIndex, size }: LampProps): ReactElement {
  const litStyle = useAnimatedStyle(() => ({
    opacity: litIndex.get() === index ? 1 : UNLIT_OPACITY,
  }));
  return (
    <Animated.View
      style={[styles.lamp, { width: size, height: size, borderRadius: size / 2 }, litStyle]}
    />
  );
}

interface BeatLampsProps {
  model: ModularModel;
  /** A Tempo module, which the model redraws at each beat. */
  module: { id: string; beatsPerBar: number };
  size: number;
}

/** The beat of the clock. None is lit while it is stopped. */
export function BeatLamps({ model, module, size }: BeatLampsProps): ReactElement {
  const { id, beatsPerBar } = module;
  const litIndex = useSharedValue(NO_BEAT);
  useActiveEffect(
    useCallback(() => {
      const { midiClock } = model;
      function showBeat(): void {
        const beatIndex = Math.floor(midiClock.getBeatPosition()) % beatsPerBar;
        litIndex.set(midiClock.getState().isRunning ? beatIndex : NO_BEAT);
      }
      showBeat();
      return model.onModuleChange((moduleId) => {
        if (moduleId === id) showBeat();
      });
    }, [model, id, beatsPerBar, litIndex])
  );
  return (
    <View testID="stage-beats" aria-hidden style={[styles.row, { gap: size / 2 }]}>
      {Array.from({ length: beatsPerBar }, (_, index) => (
        <Lamp key={index} {...{ index, litIndex, size }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', maxWidth: '40%' },
  lamp: { backgroundColor: palette.statusConnected },
});
