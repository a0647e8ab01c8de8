import type { Clock } from '@/core/common/clock';
import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import type { ControllerDocument, Preset } from '@/core/document/documentSchema';
import { listModuleEvents } from '@/core/document/listEvents';
import type { Hold } from '@/core/runtime/output/MessageOutput';
import { getMessageChannel, getMessageType, PROGRAM_CHANGE } from '@/core/protocols/midi/messages';
import type { DeviceContext, DeviceModel } from '@/core/runtime/DeviceModel';
import { createEventPlayer } from './eventPlayer';
import { createFeedbackIndex } from './feedback/moduleFeedback';
import {
  getLiveModuleValues,
  liveStateSchema,
  type ModularLiveState,
  restoreLiveModuleValues,
} from './liveState';
import { createModuleRegistry, type ModuleEventSource } from './moduleRegistry';
import type { ModuleState } from './moduleState';
import { findPreset } from './presetEdits';
import { applyStoredValues, getStoredValues, hasStoredValue } from './storedValues';
import { pressKey, pressKeyswitch, pressModule, releaseLatch, shiftOctave } from './switchInput';
import { createTouchTracker } from './touchTracker';
import { beginValueTouch, enterPosition, type ValueTouch } from './valueInput';
import { createValueSender } from './valueSender';

/** The live model of a modular controller. It has no current page: each window has its own. */
export interface ModularDevice extends DeviceModel {
  type: 'modular';
  clock: Clock;
  findModuleState: (moduleId: string) => ModuleState | undefined;
  onModuleChange: (listener: (moduleId: string) => void) => Unsubscribe;

  beginValueTouch: (state: ModuleState) => ValueTouch;
  /** Sets and sends a typed value, even when the module already has it. */
  enterPosition: (state: ModuleState, position: number) => void;
  /** `velocity` is in 0..1, here and in `pressKey`. */
  pressModule: (state: ModuleState, velocity: number) => Hold;
  pressKey: (state: ModuleState, note: number, velocity: number) => Hold;
  /** Returns a hold only in `hold` mode. */
  pressKeyswitch: (state: ModuleState, entryIndex: number) => Hold | undefined;
  shiftOctave: (state: ModuleState, direction: 1 | -1) => void;
  sendAllValues: () => void;

  /** The values that a preset stored now would hold. */
  getPresetValues: () => Preset['values'];
  recallPreset: (slot: number) => void;
  /** The slot that was last recalled or stored. */
  getPresetSlot: () => number | undefined;
  setPresetSlot: (slot: number | undefined) => void;
  onPresetSlotChange: (listener: () => void) => Unsubscribe;

  /** The page on which a window opens. */
  getLastPageId: () => string | undefined;
  setLastPageId: (pageId: string) => void;
  /** An incoming Program Change selected a page. */
  onPageRequest: (listener: (pageId: string) => void) => Unsubscribe;
}

export function createModularDevice(
  initialDocument: ControllerDocument,
  context: DeviceContext
): ModularDevice {
  let document = initialDocument;
  let lastPageId: string | undefined;
  let presetSlot: number | undefined;
  const presetSlotChanges = createListeners();
  const pageRequests = createListeners<[string]>();

  const registry = createModuleRegistry();
  registry.setDocument(document);
  let feedback = createFeedbackIndex(registry, document.controller.baseChannel);
  const player = createEventPlayer<ModuleEventSource>(context, (source, event, messages) =>
    feedback.receiveSent(source.state, event, messages)
  );
  const touches = createTouchTracker(registry);
  const input = { context, registry, player, touches };
  const valueSender = createValueSender(input);

  function setPresetSlot(slot: number | undefined): void {
    presetSlot = slot;
    presetSlotChanges.emit();
  }

  function recallPreset(slot: number, skipsPrograms: boolean): void {
    const preset = findPreset(document.presets, slot);
    if (!preset) return;
    const recalledStates = registry.listStates().filter(({ module, touchCount }) => {
      const isRecallable = hasStoredValue(module) && !module.isExcludedFromPresets;
      return isRecallable && touchCount === 0 && Object.hasOwn(preset.values, module.id);
    });
    for (const state of recalledStates) {
      const values = preset.values[state.module.id] ?? [];
      if (state.latchHold && values[0] !== getStoredValues(state)?.[0]) releaseLatch(state);
      applyStoredValues(state, values);
      registry.notifyChange(state);
    }
    valueSender.sendStates(recalledStates, { skipsPrograms });
    setPresetSlot(slot);
  }

  function selectByProgram(program: number): void {
    const { programChangeTarget } = document.controller;
    // A host that echoes would turn a Program Change in the preset into an endless loop.
    if (programChangeTarget === 'preset') recallPreset(program + 1, true);
    const page = programChangeTarget === 'page' ? document.pages[program] : undefined;
    if (!page) return;
    lastPageId = page.id;
    pageRequests.emit(page.id);
  }

  /** Darkens the pads and keys that incoming notes lit, whose Note Off may never arrive. */
  function clearReceivedNotes(): void {
    for (const state of registry.listStates()) {
      const { kind } = state.module;
      if (kind !== 'keyboard' && (kind !== 'pad' || state.touchCount > 0)) continue;
      state.positions = [0];
      for (const { notes } of state.channels) notes.clear();
      registry.notifyChange(state);
    }
  }

  function releaseLatches(): void {
    for (const state of registry.listStates().filter(({ latchHold }) => latchHold)) {
      releaseLatch(state);
      state.positions = [0];
      state.selectedIndex = undefined;
      registry.notifyChange(state);
    }
  }

  function cancelScheduledOutput(): void {
    valueSender.cancel();
    player.cancelDelayed();
  }

  function releaseAll(): void {
    touches.endTouches(() => true);
    releaseLatches();
    cancelScheduledOutput();
    clearReceivedNotes();
  }

  return {
    type: 'modular',
    clock: context.clock,
    findModuleState: registry.findState,
    onModuleChange: registry.onChange,

    beginValueTouch: (state) => beginValueTouch(input, state),
    enterPosition: (state, position) => enterPosition(input, state, position),
    pressModule: (state, velocity) => pressModule(input, state, velocity),
    pressKey: (state, note, velocity) => pressKey(input, state, note, velocity),
    pressKeyswitch: (state, entryIndex) => pressKeyswitch(input, state, entryIndex),
    shiftOctave: (state, direction) => shiftOctave(input, state, direction),
    sendAllValues: () =>
      valueSender.sendStates(
        registry
          .listStates()
          .filter((state) => getStoredValues(state) ?? state.module.hasSpringReturn)
      ),

    getPresetValues() {
      const values: Preset['values'] = {};
      for (const state of registry.listStates()) {
        const moduleValues = state.module.isExcludedFromPresets
          ? undefined
          : getStoredValues(state);
        if (moduleValues) values[state.module.id] = moduleValues;
      }
      return values;
    },
    recallPreset: (slot) => recallPreset(slot, false),
    getPresetSlot: () => presetSlot,
    setPresetSlot,
    onPresetSlotChange: presetSlotChanges.subscribe,

    getLastPageId: () => lastPageId,
    setLastPageId(pageId) {
      lastPageId = pageId;
    },
    onPageRequest: pageRequests.subscribe,

    setDocument(nextDocument) {
      const { baseChannel } = nextDocument.controller;
      const changesModules =
        nextDocument.pages !== document.pages || baseChannel !== document.controller.baseChannel;
      document = nextDocument;
      if (!changesModules) return;
      releaseAll();
      registry.setDocument(document);
      feedback = createFeedbackIndex(registry, baseChannel);
    },
    receiveMidi(message) {
      feedback.receiveMidi(message);
      const isProgramChange = getMessageType(message) === PROGRAM_CHANGE;
      if (isProgramChange && getMessageChannel(message) === document.controller.baseChannel) {
        selectByProgram(message[1] ?? 0);
      }
    },
    receiveOsc: (packet) => feedback.receiveOsc(packet),
    handleDisconnect() {
      releaseLatches();
      clearReceivedNotes();
    },
    cancelScheduledOutput() {
      // The output has forgotten the return of a spring control, so its finger must let go.
      touches.endTouches(({ module }) => module.hasSpringReturn === true);
      cancelScheduledOutput();
    },
    releaseAll,
    listPanicChannels() {
      const { baseChannel } = document.controller;
      const noteChannels = registry
        .listStates()
        .flatMap(({ module }) => listModuleEvents(module))
        .flatMap((event) => (event.type === 'note' ? (event.channel ?? baseChannel) : []));
      return [...new Set([baseChannel, ...noteChannels])];
    },
    getLiveState: (): ModularLiveState => ({
      pageId: lastPageId,
      presetSlot,
      ...getLiveModuleValues(registry.listStates()),
    }),
    restoreLiveState(storedState) {
      const liveState = liveStateSchema.safeParse(storedState).data;
      if (!liveState) return;
      lastPageId = liveState.pageId;
      presetSlot = liveState.presetSlot;
      restoreLiveModuleValues(registry.findState, liveState);
    },
    dispose: cancelScheduledOutput,
  };
}
