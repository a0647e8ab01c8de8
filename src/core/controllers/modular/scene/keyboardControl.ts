import type { Hold } from '@/core/runtime/output/MessageOutput';
import { formatNoteName } from '@/core/protocols/midi/noteNames';
import type { Point } from '@/core/surface/geometry';
import {
  findOctaveDirection,
  findPianoKey,
  getKeyboardGeometry,
  getKeyVelocity,
  type KeyboardGeometry,
  type KeyArea,
} from '@/core/surface/keyboardGeometry';
import type { ControlAccessibility, PointerDrag } from '@/core/surface/scene';
import { getFirstNote } from '../moduleState';
import { type ControlContext, type ControlParts, toSceneRect } from './controlParts';

const ACCESSIBLE_VELOCITY = 0.8;

function createKeyboardElements(
  { device, state, frame, middleC, label }: ControlContext,
  { whiteKeys, blackKeys, octaveButtons }: KeyboardGeometry
): ControlAccessibility[] {
  // The label is the key's name without the octave shift; the text is the note that it plays now.
  const keyElements = [...whiteKeys, ...blackKeys].map((key): ControlAccessibility => {
    const getNote = (): number => getFirstNote(state) + key.index;
    const unshiftedNote = (state.module.keyboard?.firstNote ?? 0) + key.index;
    return {
      label: `${label} ${formatNoteName(unshiftedNote, middleC)}`,
      role: 'button',
      frame: toSceneRect(frame, key.frame),
      getState: () =>
        state.octaveShift === 0 ? {} : { text: `Plays ${formatNoteName(getNote(), middleC)}` },
      activate: () => device.pressKey(state, getNote(), ACCESSIBLE_VELOCITY).release(),
    };
  });
  if (!octaveButtons) return keyElements;
  const octaveElements = (['up', 'down'] as const).map((name): ControlAccessibility => ({
    label: `${label} octave ${name}`,
    role: 'button',
    frame: toSceneRect(frame, octaveButtons[name]),
    getState: () => ({}),
    activate: () => device.shiftOctave(state, name === 'up' ? 1 : -1),
  }));
  return [...octaveElements, ...keyElements];
}

export function createKeyboardParts(context: ControlContext): ControlParts {
  const { device, state, frame } = context;
  const { keyboard, isVelocitySensitive } = state.module;
  if (!keyboard) return {};
  const geometry = getKeyboardGeometry(frame, keyboard);

  function pressKeyAt(key: KeyArea, point: Point): Hold {
    const velocity = isVelocitySensitive ? getKeyVelocity(key, point) : 1;
    return device.pressKey(state, getFirstNote(state) + key.index, velocity);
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
    return { move: keyboard?.hasGlide ? glideTo : undefined, end: () => hold.release() };
  }

  return {
    accessibility: createKeyboardElements(context, geometry),
    behavior: {
      haptic: 'tap',
      begin(point) {
        const direction = findOctaveDirection(geometry, point);
        if (direction) {
          device.shiftOctave(state, direction);
          return { end: () => undefined };
        }
        const key = findPianoKey(geometry, point);
        return key && beginKeyDrag(key, point);
      },
    },
  };
}
