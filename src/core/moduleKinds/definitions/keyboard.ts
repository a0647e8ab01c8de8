import { z } from 'zod';

import type { Hold } from '@/core/common/Hold';
import { createEvent } from '@/core/eventTypes/createEvent';
import { formatNoteName, type MiddleC } from '@/core/protocols/midi/noteNames';
import type { Point, Size } from '@/core/surface/geometry';
import {
  findOctaveDirection,
  findPianoKey,
  getKeyboardGeometry,
  getKeyVelocity,
  type KeyArea,
  type KeyboardGeometry,
} from '@/core/surface/keyboardGeometry';
import type { ControlAccessibility, PointerDrag } from '@/core/surface/scene';
import type { KeyboardVisual } from '@/core/surface/visuals';
import { commonFieldsSchema, keyboardKeysSchema } from '../commonFields';
import { type ControlContext, type ControlParts, toSceneRect } from '../controlContext';
import type { ModuleKindDefinition } from '../ModuleKindDefinition';
import { getFirstNote, type ModuleState } from '../moduleState';
import { VALUELESS_MEMBERS } from '../sharedMembers';

const ACCESSIBLE_VELOCITY = 0.8;

export const keyboardSchema = commonFieldsSchema.extend({
  kind: z.literal('keyboard'),
  keyboard: keyboardKeysSchema,
});

type KeyboardModule = z.infer<typeof keyboardSchema>;

function createVisual(state: ModuleState<KeyboardModule>, middleC: MiddleC): KeyboardVisual {
  const { color, keyboard } = state.module;
  return {
    kind: 'keyboard',
    color,
    firstNote: getFirstNote(state),
    keyCount: keyboard.keyCount,
    hasOctaveButtons: keyboard.hasOctaveButtons,
    activeNotes: new Set([
      ...state.pressedNotes,
      ...state.channels.flatMap(({ notes }) => [...notes]),
    ]),
    formatNote: (note) => formatNoteName(note, middleC),
  };
}

function getWhiteKeySide({ keyboard }: KeyboardModule, cell: Size, frame: Size): number {
  const { width, height } = getKeyboardGeometry(frame, keyboard).whiteKeys[0]?.frame ?? cell;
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
  const { model, state, frame } = context;
  const { keyboard, isVelocitySensitive } = state.module;
  const geometry = getKeyboardGeometry(frame, keyboard);

  function pressKeyAt(key: KeyArea, point: Point): Hold {
    const velocity = isVelocitySensitive ? getKeyVelocity(key, point) : 1;
    return model.pressKey(state, getFirstNote(state) + key.index, velocity);
  }

  /** Each pointer owns one sounding note. */
  function beginKeyDrag(firstKey: KeyArea, start: Point): PointerDrag {
    let heldKey = firstKey;
    let hold = pressKeyAt(firstKey, start);
    function glideTo(point: Point): void {
      const key = findPianoKey(geometry, point);
      if (!key || key === heldKey) return;
      hold.release();
      heldKey = key;
      hold = pressKeyAt(key, point);
    }
    return { move: keyboard.hasGlide ? glideTo : undefined, end: () => hold.release() };
  }

  return {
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
        return key && beginKeyDrag(key, point);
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
