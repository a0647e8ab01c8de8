import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { ColorSwatches, type NamedColor } from '@/components/fields/ColorSwatches';
import { CONTROL_COLORS } from '@/core/common/colorText';
import { IconButton } from '@/components/common/IconButton';
import { sizes } from '@/theme/tokens';

/** Until the row is measured. The narrowest inspector has room for these. */
const MIN_SWATCH_COUNT = 5;

interface ColorRowProps extends PropsWithChildren {
  value: string | undefined;
  onChange: (color: string) => void;
}

/** The first `swatchCount` standard colors. `value` replaces the last when it is not among them. */
function listShownColors(value: string | undefined, swatchCount: number): NamedColor[] {
  const shownColors = CONTROL_COLORS.slice(0, swatchCount);
  const isValue = ({ color }: NamedColor): boolean => color === value?.toUpperCase();
  if (value === undefined || shownColors.some(isValue)) return shownColors;
  const current = CONTROL_COLORS.find(isValue) ?? { color: value, name: 'Custom' };
  return [...shownColors.slice(0, -1), current];
}

/** As many colors as fit in one line. More colors shows the others, and `children`. */
export function ColorRow({ value, onChange, children }: ColorRowProps): ReactElement {
  const [swatchCount, setSwatchCount] = useState(MIN_SWATCH_COUNT);
  const [isExpanded, setIsExpanded] = useState(false);

  function countSwatches({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const targetCount = Math.floor(layout.width / sizes.touchTarget);
    // The last target is the button.
    setSwatchCount(Math.max(MIN_SWATCH_COUNT, targetCount - 1));
  }

  const hasMore = children !== undefined || swatchCount < CONTROL_COLORS.length;
  return (
    <>
      <View style={styles.row} onLayout={countSwatches}>
        <View style={styles.swatches}>
          <ColorSwatches
            label="Color"
            colors={isExpanded ? CONTROL_COLORS : listShownColors(value, swatchCount)}
            value={value}
            onChange={onChange}
          />
        </View>
        {hasMore && (
          <IconButton
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label="More colors"
            variant="plain"
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({
  // A swatch is smaller than its target, so the margins align the row with the fields.
  row: { flexDirection: 'row', marginLeft: -6, marginRight: -14 },
  swatches: { flex: 1 },
});
