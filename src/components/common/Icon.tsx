import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';

import { palette, sizes } from '@/theme/tokens';

export type IconGlyphName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconGlyphName;
  size?: number;
  color?: string;
}

/** Decorative: the control that contains it carries the accessible label. */
export function Icon({
  name,
  size = sizes.icon,
  color = palette.textPrimary,
}: IconProps): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />;
}
