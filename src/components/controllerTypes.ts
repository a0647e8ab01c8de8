import type { ControllerType } from '@/core/document/documentSchema';
import type { IconGlyphName } from '@/components/common/Icon';

export const CONTROLLER_TYPE_ICONS: Record<ControllerType, IconGlyphName> = {
  modular: 'view-dashboard',
  daw: 'tune-vertical',
  grid: 'apps',
};
