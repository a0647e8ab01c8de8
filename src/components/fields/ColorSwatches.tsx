import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_COLORS } from '@/core/common/colorText';
import { palette, sizes } from '@/theme/tokens';
import { SpringPressable } from '@/components/common/SpringPressable';

export interface NamedColor {
  /** `#RRGGBB`. */
  color: string;
  name: string;
}

interface ColorSwatchesProps {
  label: string;
  value: string | undefined;
  onChange: (color: string) => void;
  colors?: readonly NamedColor[];
}

export function ColorSwatches({
  label,
  value,
  onChange,
  colors = CONTROL_COLORS,
}: ColorSwatchesProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {colors.map(({ color, name }) => {
        const isChecked = color.toUpperCase() === value?.toUpperCase();
        return (
          <SpringPressable
            key={color}
            role="radio"
            aria-label={name}
            aria-checked={isChecked}
            pressedScale={0.9}
            style={styles.target}
            onPress={() => onChange(color)}
          >
            <View style={[styles.ring, isChecked && styles.checkedRing]}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </View>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 3, borderRadius: 18, borderWidth: 2, borderColor: 'transparent' },
  checkedRing: { borderColor: palette.textPrimary },
  swatch: { width: 26, height: 26, borderRadius: 13 },
});
