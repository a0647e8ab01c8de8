import type { ControllerType } from '../core/controller/documentSchema';
import type { IconGlyphName } from './common/Icon';

export const CONTROLLER_TYPE_ICONS: Record<ControllerType, IconGlyphName> = {
  modular: 'view-dashboard',
  daw: 'tune-vertical',
  grid: 'apps',
};
