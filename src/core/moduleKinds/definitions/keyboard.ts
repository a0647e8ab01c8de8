import { z } from 'zod';

import { createEvent } from '@/core/eventTypes/createEvent';
import { formatNoteName, type MiddleC } from '@/core/protocols/midi/noteNames';
import type { Size } from '@/core/surface/geometry';
import {
  findOctaveDirection,
  findPianoKey,
  getKeyboardGeometry,
  type KeyboardGeometry,
} from '@/core/surface/controlGeometry/keyboardGeometry';
import type { ControlAccessibility } from '@/core/surface/scene';
import type { KeyboardVisual } from '@/core/surface/visuals';
import { commonFieldsSchema, keyboardKeysSchema } from '../commonFields';
import { type ControlContext, type ControlParts, toSceneRect } from '../controlContext';
import {
  mpeSchema,
  type MpeSettings,
  scaleLockSchema,
  slidePressureSchema,
} from '../keyboardFields';
import { createKeyDrags } from '../keyDrags';
import type { ModuleKindDefinition } from '../ModuleKindDefinition';
import type { ControlModule } from '../moduleSchema';
import { getFirstNote, type ModuleState } from '../moduleState';
import { VALUELESS_MEMBERS } from '../sharedMembers';

const ACCESSIBLE_VELOCITY = 0.8;

export const keyboardSchema = commonFieldsSchema.extend({
  kind: z.literal('keyboard'),
  keyboard: keyboardKeysSchema,
  scale: scaleLockSchema.optional(),
  /** Takes precedence over `hasGlide`, `slidePressure` and the channel of the Note events. */
  mpe: mpeSchema.optional(),
  /** The aftertouch that sliding along a key sends on the channel of each Note event. */
  slidePressure: slidePressureSchema.optional(),
});

export type KeyboardModule = z.infer<typeof keyboardSchema>;

export function findMpe(module: ControlModule): MpeSettings | undefined {
  return module.kind === 'keyboard' ? module.mpe : undefined;
}

export function hasSlideExpression(module: ControlModule): boolean {
  return module.kind === 'keyboard' && (module.mpe ?? module.slidePressure) !== undefined;
}

function getModuleGeometry({ keyboard, scale }: KeyboardModule, size: Size): KeyboardGeometry {
  return getKeyboardGeometry(size, { ...keyboard, scale });
}

function createVisual(state: ModuleState<KeyboardModule>, middleC: MiddleC): KeyboardVisual {
  const { color, keyboard, scale } = state.module;
  return {
    kind: 'keyboard',
    color,
    firstNote: getFirstNote(state),
    keyCount: keyboard.keyCount,
    hasOctaveButtons: keyboard.hasOctaveButtons,
    scale,
    activeNotes: new Set([
      ...state.pressedNotes,
      ...state.channels.flatMap(({ notes }) => [...notes]),
    ]),
    formatNote: (note) => formatNoteName(note, middleC),
  };
}

function getWhiteKeySide(module: KeyboardModule, cell: Size, frame: Size): number {
  const { width, height } = getModuleGeometry(module, frame).whiteKeys[0]?.frame ?? cell;
  return Math.min(width, height);
}

function createKeyboardElements(
  { model, state, frame, middleC, label }: ControlContext<KeyboardModule>,
  { whiteKeys, blackKeys, octaveButtons }: KeyboardGeometry
): ControlAccessibility[] {
  // The label is the key's name without the octave shift; the text is the note that it plays now.
  const keyElements = [...whiteKeys, ...blackKeys].map((key): ControlAccessibility => {
    const getNote = (): number => getFirstNote(state) + key.index;
    const unshiftedNote = state.module.keyboard.firstNote + key.index;
    return {
      label: `${label} ${formatNoteName(unshiftedNote, middleC)}`,
      role: 'button',
      frame: toSceneRect(frame, key.frame),
      getState: () =>
        state.octaveShift === 0 ? {} : { text: `Plays ${formatNoteName(getNote(), middleC)}` },
      activate: () => model.pressKey(state, getNote(), ACCESSIBLE_VELOCITY).release(),
    };
  });
  if (!octaveButtons) return keyElements;
  const octaveElements = (['up', 'down'] as const).map((name): ControlAccessibility => ({
    label: `${label} octave ${name}`,
    role: 'button',
    frame: toSceneRect(frame, octaveButtons[name]),
    getState: () => ({}),
    activate: () => model.shiftOctave(state, name === 'up' ? 1 : -1),
  }));
  return [...octaveElements, ...keyElements];
}

function createControl(context: ControlContext<KeyboardModule>): ControlParts {
  const { model, state, frame, middleC } = context;
  const geometry = getModuleGeometry(state.module, frame);
  const { beginDrag, listSlidePoints } = createKeyDrags(context, geometry);

  return {
    getVisual: () => ({ ...createVisual(state, middleC), slidePoints: listSlidePoints() }),
    accessibility: createKeyboardElements(context, geometry),
    behavior: {
      haptic: 'tap',
      begin(point) {
        const direction = findOctaveDirection(geometry, point);
        if (direction) {
          model.shiftOctave(state, direction);
          return { end: () => undefined };
        }
        const key = findPianoKey(geometry, point);
        return key && beginDrag(key, point);
      },
    },
  };
}

export const keyboardDefinition: ModuleKindDefinition<KeyboardModule> = {
  ...VALUELESS_MEMBERS,
  name: 'Keyboard',
  defaults: {
    w: 64,
    h: 14,
    isVelocitySensitive: true,
    keyboard: { firstNote: 48, keyCount: 25, hasGlide: true, hasOctaveButtons: true },
  },
  styles: ['standard'],
  triggers: ['change'],
  createPlayableFields: (createId) => ({ events: [createEvent(createId(), 'note')] }),
  isMomentary: () => true,
  getTargetSide: getWhiteKeySide,
  createVisual,
  createControl,
};
