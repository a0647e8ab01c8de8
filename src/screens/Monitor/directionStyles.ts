import type { IconGlyphName } from '@/components/common/Icon';
import type { TrafficEntry } from '@/core/runtime/ports';
import { palette } from '@/theme/tokens';

export const DIRECTION_STYLES = {
  out: { label: 'Out', icon: 'arrow-up', color: palette.accent },
  in: { label: 'In', icon: 'arrow-down', color: palette.stateMute },
} as const satisfies Record<
  TrafficEntry['direction'],
  { label: string; icon: IconGlyphName; color: string }
>;
