import type { ControllerType } from '../core/controller/documentSchema';
import type { IconName } from './common/Icon';

export const CONTROLLER_TYPE_ICONS: Record<ControllerType, IconName> = {
  modular: 'view-dashboard',
  daw: 'tune-vertical',
  grid: 'apps',
};
