import type { Unsubscribe } from '@/core/common/listeners';
import type { ControllerDocument, Preset } from '@/core/document/documentSchema';
import type { ModuleInput } from '@/core/moduleKinds/ModuleInput';
import { getMessageType, PROGRAM_CHANGE, SYSEX_START } from '@/core/protocols/midi/messages';
import type {
  ControllerModel,
  EventListRunner,
  ModelContext,
} from '@/core/runtime/ControllerModel';
import { DEFAULT_MIDI_ROUTE_ID, DEFAULT_OSC_ROUTE_ID } from '@/core/runtime/routes/routeIds';
import { createLiveStateAccess } from './liveState';
import { createModularLifecycle } from './modularLifecycle';
import { createModularParts } from './modularParts';
import type { ModuleVisibility } from './moduleVisibility';
import type { PageControls } from './pages/pageSelector';
import type { PatchDumps } from './patchDump/patchDumps';
import { getPresetValues } from './presetRecall';
import { sendAllValues } from './sendAllValues';
import { setModuleValue } from './setModuleValue';
import type { SongPlayer } from './songs/songPlayer';
import { pressKeyswitch, pressModule, shiftOctave } from './switchInput';
import { beginValueTouch } from './valueInput';

/** The live model of a modular controller. It has no current page: each window has its own. */
export interface ModularModel extends ControllerModel, ModuleInput, PageControls {
  type: 'modular';
  onModuleChange: (listener: (moduleId: string) => void) => Unsubscribe;

  sendAllValues: () => void;
  requestPatch: PatchDumps['requestPatch'];
  onPatchRead: PatchDumps['onPatchRead'];
  eventLists: EventListRunner;
  visibility: ModuleVisibility;
  songs: SongPlayer;

  /** The values that a preset stored now would hold. */
  getPresetValues: () => Preset['values'];
  recallPreset: (slot: number) => void;
  /** The slot that was last recalled or stored. */
  getPresetSlot: () => number | undefined;
  setPresetSlot: (slot: number | undefined) => void;
  onPresetSlotChange: (listener: () => void) => Unsubscribe;
}

export function createModularModel(
  document: ControllerDocument,
  context: ModelContext
): ModularModel {
  const parts = createModularParts(document, context);
  const { input, feedback, hostAppearance, pageSelector, patchDumps, presetSelector } = parts;
  const { registry } = input;

  return {
    type: 'modular',
    clock: context.clock,
    midiClock: context.midiClock,
    findModuleState: registry.findState,
    onModuleChange: registry.onChange,
    eventLists: parts.eventLists,
    songs: parts.songs,
    visibility: parts.visibility,
    requestPatch: patchDumps.requestPatch,
    onPatchRead: patchDumps.onPatchRead,
    onAppRequest: parts.appRequests.subscribe,

    beginValueTouch: (state) => beginValueTouch(input, state),
    enterPosition: (state, position) =>
      setModuleValue(input, state, { positions: [position] }, 'entry'),
    pressModule: (state, velocity) => pressModule(input, state, velocity),
    pressKey: parts.keyInput.pressKey,
    pressKeyswitch: (state, entryIndex) => pressKeyswitch(input, state, entryIndex),
    shiftOctave: (state, direction) => shiftOctave(input, state, direction),
    sendAllValues: () => sendAllValues(parts),

    getPresetValues: () => getPresetValues(registry.listStates()),
    recallPreset: (slot) => presetSelector.recall(slot),
    getPresetSlot: presetSelector.getSlot,
    setPresetSlot: presetSelector.setSlot,
    onPresetSlotChange: presetSelector.onSlotChange,

    receiveMidi(message, routeId = DEFAULT_MIDI_ROUTE_ID, isEcho = false) {
      feedback.receiveMidi(message, routeId);
      pageSelector.receiveMidi(message, routeId);
      const type = getMessageType(message);
      if (type === SYSEX_START) patchDumps.receiveMidi(message, routeId);
      if (type === PROGRAM_CHANGE && !isEcho) presetSelector.receiveProgramChange(message, routeId);
    },
    receiveOsc(packet, routeId = DEFAULT_OSC_ROUTE_ID) {
      feedback.receiveOsc(packet, routeId);
      hostAppearance.receiveOsc(packet);
      pageSelector.receiveOsc(packet, routeId);
    },

    ...pageSelector.controls,
    ...createModularLifecycle(parts),
    ...createLiveStateAccess(parts),
  };
}
