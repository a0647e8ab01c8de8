import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp, normalizeValue } from '@/core/common/math';
import type { ControllerPage, Preset } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';

const MAX_BAR_COUNT = 8;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 22;

/** Faders and knobs from all over the controller, whose values tell presets apart. */
export function listLevelModules(pages: readonly ControllerPage[]): ControlModule[] {
  const modules = pages
    .flatMap((page) => page.modules)
    .filter(({ kind }) => kind === 'fader' || kind === 'knob');
  const stride = Math.ceil(modules.length / MAX_BAR_COUNT);
  return modules.filter((_module, index) => index % stride === 0);
}

interface PresetLevelsProps {
  modules: readonly ControlModule[];
  preset: Preset;
}

/** One bar per module, in its color and at the value that `preset` holds for it. */
export function PresetLevels({ modules, preset }: PresetLevelsProps): ReactElement {
  return (
    <View style={styles.bars}>
      {modules.map(({ id, min, max, color }) => {
        const [value] = preset.values[id] ?? [];
        if (typeof value !== 'number') return null;
        const level = MAX_BAR_HEIGHT * normalizeValue(value, min, max);
        const height = clamp(level, MIN_BAR_HEIGHT, MAX_BAR_HEIGHT);
        return <View key={id} style={[styles.bar, { height, backgroundColor: color }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3, borderRadius: 1.5 },
});
