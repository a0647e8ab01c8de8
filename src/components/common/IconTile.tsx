import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { mixColors } from '@/core/common/color';
import { palette } from '@/theme/tokens';
import { Icon, type IconGlyphName } from './Icon';

interface IconTileProps {
  icon: IconGlyphName;
  /** `#RRGGBB`. Absent: a neutral tile. */
  hue?: string;
  size?: number;
}

export function IconTile({ icon, hue, size = 38 }: IconTileProps): ReactElement {
  const backgroundColor = hue ? mixColors(palette.surfaceCard, hue, 0.17) : palette.surfaceControl;
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor, width: size, height: size, borderRadius: size / 3.8 },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={hue} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
