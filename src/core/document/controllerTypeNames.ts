import type { ControllerType } from './documentSchema';

export const CONTROLLER_TYPE_NAMES: Record<ControllerType, string> = {
  modular: 'Modular',
  daw: 'DAW',
  grid: 'Grid',
};
