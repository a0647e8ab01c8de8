import { createDawState, type DawTemplateId } from './dawStateSchema';
import type { ControllerDocument, ControllerType } from './documentSchema';
import { createGridState } from './gridStateSchema';

/** The properties of a type that a document uses. The live model is in `controllers/`. */
export interface ControllerTypeDefinition {
  /** For the user. */
  name: string;
  /** It has at least one page of modules, and opens in the Editor. */
  hasPages: boolean;
  /** The user can give its controls events, so it can use OSC and added destinations. */
  hasEvents: boolean;
  /** Its default MIDI destination is a host that uses a control surface protocol. */
  hasHost: boolean;
  /** It has a DAW template, and with it Template Settings. */
  hasTemplate: boolean;
  defaultTemplateId?: DawTemplateId;
  /** The parts of a new document that only this type has. */
  createState: () => Pick<ControllerDocument, 'daw' | 'grid'>;
}

export const CONTROLLER_TYPES: Record<ControllerType, ControllerTypeDefinition> = {
  modular: {
    name: 'Modular',
    hasPages: true,
    hasEvents: true,
    hasHost: false,
    hasTemplate: false,
    createState: () => ({}),
  },
  daw: {
    name: 'DAW',
    hasPages: false,
    hasEvents: true,
    hasHost: true,
    hasTemplate: true,
    defaultTemplateId: 'generic',
    createState: () => ({ daw: createDawState() }),
  },
  grid: {
    name: 'Grid',
    hasPages: false,
    hasEvents: false,
    hasHost: true,
    hasTemplate: false,
    createState: () => ({ grid: createGridState() }),
  },
};
