import { CONTROL_HUES } from '@/core/common/color';
import type { CreateId } from '@/core/document/createDocument';
import { createEvent } from '@/core/eventTypes/createEvent';
import { createModule } from '@/core/document/layout/createModule';
import type { ControlEvent, EventType } from '@/core/eventTypes/eventSchema';
import type { ControlModule, ModuleKind, ModuleOfKind } from '@/core/moduleKinds/moduleSchema';
import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';

const [orange, yellow, lime, green, cyan, blue, purple, pink, gray] = CONTROL_HUES;
export const HUES = { orange, yellow, lime, green, cyan, blue, purple, pink, gray };

export const PERCENT_RANGE = { min: 0, max: 100, unit: '%' };
export const CUTOFF_RANGE = { min: 20, max: 20_000, unit: 'Hz', isLogarithmic: true };
export const ENVELOPE_RANGE = { min: 2, max: 8_000, unit: 'ms', isLogarithmic: true };

/** In grid units. */
export type StarterFrame = readonly [x: number, y: number, w: number, h: number];

export type StarterEvent = Partial<ControlEvent> & { type: EventType };

export interface StarterFields
  extends
    Partial<Omit<ControlModule, 'events'>>,
    Pick<ModuleOfKind<'pad'>, 'chord'>,
    Pick<ModuleOfKind<'panel'>, 'showsConnection'>,
    Partial<Pick<ModuleOfKind<'rateLevel'>, 'stages'>>,
    Pick<ModuleOfKind<'keyboard'>, 'scale' | 'mpe' | 'slidePressure'> {
  /** Shorthand for one CC event per axis, ahead of `events`. */
  cc?: number | number[];
  events?: StarterEvent[];
  /** Of a button or a pad. */
  icon?: string;
}

export type StarterModuleFactory = (
  kind: ModuleKind,
  label: string,
  frame: StarterFrame,
  fields?: StarterFields
) => ControlModule;

/** Returns a function that creates modules in `color`, each with new ids. */
export function createModuleFactory(createId: CreateId, color: string): StarterModuleFactory {
  return (kind, label, [x, y, w, h], { cc = [], events = [], ...fields } = {}) => {
    const ccEvents = [cc].flat().map((number, axisIndex): StarterEvent => ({
      type: 'cc',
      number,
      trigger: getModuleDefinition(kind).axisTriggers[axisIndex] ?? 'change',
    }));
    return createModule(createId(), kind, {
      ...{ label, color, x, y, w, h },
      ...fields,
      events: [...ccEvents, ...events].map((event) => createEvent(createId(), event.type, event)),
    });
  };
}

export const PITCH_WHEEL: StarterFields = {
  isBipolar: true,
  hasSpringReturn: true,
  defaultValues: [64],
  events: [{ type: 'pitchBend' }],
};

/** A stepper that reads -2..+2 and sends five evenly spaced values. */
export const OCTAVE_STEPPER: StarterFields = {
  steps: 5,
  displayRange: { min: -2, max: 2, unit: '' },
};

export const GET_PATCH_BUTTON: StarterFields = {
  icon: 'tray-arrow-down',
  events: [{ type: 'action', trigger: 'press', action: { kind: 'getPatch' } }],
};

/** Steps whose values count from 0. */
export function createNamedSteps(labels: readonly string[]): { label: string; value: number }[] {
  return labels.map((label, value) => ({ label, value }));
}

export function createKeyboardFields(
  firstNote: number,
  keyCount: number,
  hasOctaveButtons: boolean
): StarterFields {
  return {
    keyboard: { firstNote, keyCount, hasGlide: true, hasOctaveButtons },
    events: [{ type: 'note' }],
  };
}

/** A chord pad does not receive, because any one of its notes would light it. */
export function listChordEvents(notes: readonly number[]): StarterEvent[] {
  return notes.map((number) => ({ type: 'note', number, receives: false }));
}

/** Cell `index` of a grid of `columnCount` columns whose first cell is `first`, with `gap` between. */
export function getCellFrame(
  [x, y, w, h]: StarterFrame,
  columnCount: number,
  index: number,
  gap = 0
): StarterFrame {
  return [
    x + (index % columnCount) * (w + gap),
    y + Math.floor(index / columnCount) * (h + gap),
    w,
    h,
  ];
}
