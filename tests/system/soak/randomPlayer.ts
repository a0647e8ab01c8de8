import { storePreset } from '@/core/controllers/modular/presetEdits';
import type { SurfaceScene } from '@/core/surface/scene';
import type { TestApp } from '../../testStores';
import type { openSoakWindow } from './soakWindow';

const POINTER_COUNT = 10;
const PRESET_SLOT_COUNT = 4;

export const getSoakPresetId = (slot: number) => `preset-${slot}`;

type SoakWindow = Awaited<ReturnType<typeof openSoakWindow>>;

/** A Park-Miller generator of integers in 0..count - 1. */
export function createRandomSource(seed: number) {
  let state = seed;
  return (count: number) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % count;
  };
}

/** The seeded touches and preset actions of a musician. */
export function createRandomPlayer(
  { clock, stores, services: { createId } }: TestApp,
  seed: number
) {
  const getRandomIndex = createRandomSource(seed);
  const chooseItem = <TItem>(items: readonly TItem[]) => items[getRandomIndex(items.length)]!;
  const pointers = new Map<number, { id: number; x: number; y: number }>();

  function movePointer(window: SoakWindow, { controls }: SurfaceScene<unknown>) {
    const id = getRandomIndex(POINTER_COUNT);
    const previous = pointers.get(id);
    const { x, y, width, height } = chooseItem(controls).frame;
    const touch = previous
      ? { id, x: previous.x + getRandomIndex(41) - 20, y: previous.y + getRandomIndex(41) - 20 }
      : {
          id,
          x: x + (width * getRandomIndex(100)) / 100,
          y: y + (height * getRandomIndex(100)) / 100,
        };
    const endPhase =
      previous && getRandomIndex(8) === 0 && chooseItem(['up', 'up', 'cancel'] as const);
    if (endPhase) pointers.delete(id);
    else pointers.set(id, touch);
    window.router.routeTouches(
      endPhase || (previous ? 'move' : 'down'),
      [touch],
      clock.getTimeMs()
    );
  }

  async function storeOrRecallPreset(window: SoakWindow) {
    const { model } = window.runtime;
    if (model.type !== 'modular') return;
    const slot = 1 + getRandomIndex(PRESET_SLOT_COUNT);
    if (getRandomIndex(4) > 0) return model.recallPreset(slot);
    const preset = {
      id: getSoakPresetId(slot),
      slot,
      name: 'Sound',
      fadeMs: chooseItem([0, 1_500]),
      values: model.getPresetValues(),
    };
    await stores.library
      .getState()
      .updateDocument(window.controllerId, (document) => storePreset(document, preset));
  }

  return { getRandomIndex, chooseItem, movePointer, storeOrRecallPreset };
}
