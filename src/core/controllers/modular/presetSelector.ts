/** Recalls presets and tracks the current slot. */

import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import { getMidiDestination } from '@/core/document/destinations/destinations';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { getMessageChannel } from '@/core/protocols/midi/messages';
import type { RouteId } from '@/core/runtime/routes/routeIds';
import type { Movement } from './movement/createMovement';
import { findPreset } from './presetEdits';
import { recallValues } from './presetRecall';
import { createCauseProgramFilter } from './recallRules';
import type { SoundDesign } from './soundDesign/soundDesign';
import type { ValueDependencies } from './setModuleValue';
import type { ValueSender } from './valueSender';

export interface PresetSelector {
  /** `causeRouteId` is the route whose incoming message caused the recall. */
  recall: (slot: number, causeRouteId?: RouteId) => void;
  /** Recalls the preset that a Program Change on the base channel selects. */
  receiveProgramChange: (message: Uint8Array, routeId: RouteId) => void;
  getSlot: () => number | undefined;
  setSlot: (slot: number | undefined) => void;
  /** Like `setSlot`, but notifies no listener. */
  restoreSlot: (slot: number | undefined) => void;
  onSlotChange: (listener: () => void) => Unsubscribe;
}

interface PresetSelectorDependencies {
  input: ValueDependencies & { valueSender: ValueSender };
  movement: Movement;
  soundDesign: SoundDesign;
  getDocument: () => ControllerDocument;
  isOnScreen: () => boolean;
}

export function createPresetSelector(dependencies: PresetSelectorDependencies): PresetSelector {
  const { input, movement, soundDesign, getDocument, isOnScreen } = dependencies;
  const slotChanges = createListeners();
  let currentSlot: number | undefined;

  function setSlot(slot: number | undefined): void {
    currentSlot = slot;
    slotChanges.emit();
  }

  function recall(slot: number, causeRouteId?: RouteId): void {
    const { presets, controller } = getDocument();
    const preset = findPreset(presets, slot);
    if (!preset) return;
    const { baseChannel } = getMidiDestination(controller);
    const isLeftOut = createCauseProgramFilter(causeRouteId);
    movement.recallPreset(preset, (values) => recallValues(input, values, baseChannel, isLeftOut));
    soundDesign.setOriginal(preset.values);
    setSlot(slot);
  }

  return {
    recall,
    receiveProgramChange(message, routeId) {
      const { controller } = getDocument();
      if (controller.programChangeTarget !== 'preset' || !isOnScreen()) return;
      const { baseChannel } = getMidiDestination(controller, routeId);
      if (getMessageChannel(message) === baseChannel) recall((message[1] ?? 0) + 1, routeId);
    },
    getSlot: () => currentSlot,
    setSlot,
    restoreSlot(slot) {
      currentSlot = slot;
    },
    onSlotChange: slotChanges.subscribe,
  };
}
