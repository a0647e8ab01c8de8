import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import { getMidiDestination } from '@/core/document/destinations/destinations';
import type { ControllerDocument, Preset } from '@/core/document/documentSchema';
import { listModuleEvents } from '@/core/document/events/listEvents';
import { getMessageChannel, getMessageType, PROGRAM_CHANGE } from '@/core/protocols/midi/messages';
import type {
  AppRequest,
  EventListRunner,
  ModelContext,
  ControllerModel,
} from '@/core/runtime/ControllerModel';
import {
  DEFAULT_MIDI_ROUTE_ID,
  DEFAULT_OSC_ROUTE_ID,
  getEventRouteId,
  type RouteId,
} from '@/core/runtime/routes/routeIds';
import { hasSlideExpression } from '@/core/moduleKinds/definitions/keyboard';
import type { ModuleInput } from '@/core/moduleKinds/ModuleInput';
import type { ModuleState } from '@/core/moduleKinds/moduleState';
import { createEventPlayer, type EventPlayer, type SendListener } from '../events/eventPlayer';
import { createControllerFeedback } from './feedback/controllerFeedback';
import { clearReceivedNotes, releaseLatches, usesRoute } from './heldModules';
import { createHostAppearance } from './hostAppearance';
import { createKeyInput } from './keys/keyInput';
import {
  liveStateSchema,
  type ModularLiveState,
  restoreLiveModuleValues,
  trackLiveModuleValues,
} from './liveState';
import { createModuleRegistry, type ModuleEventSource } from './moduleRegistry';
import { createMovement } from './movement/createMovement';
import { findMovedSlot, findPreset } from './presetEdits';
import { getPresetValues, recallValues } from './presetRecall';
import { createCauseProgramFilter } from './recallRules';
import { setModuleValue } from './setModuleValue';
import { getStoredValues } from './storedValues';
import { pressKeyswitch, pressModule, shiftOctave } from './switchInput';
import { connectTempoModules } from './tempoModules';
import { createTouchTracker } from './touchTracker';
import { beginValueTouch } from './valueInput';
import { createValueSender } from './valueSender';
import { type ActionHandlers, createActionRunner } from '../actions/actionRunner';
import { createEventListRunner } from '../events/eventListRunner';
import { createModularActionHandlers } from './actions/modularActionHandlers';
import { createModuleVisibility, type ModuleVisibility } from './moduleVisibility';
import { createPatchDumps, type PatchDumps } from './patchDump/patchDumps';
import { connectSongs } from './songs/connectSongs';
import type { SongPlayer } from './songs/songPlayer';
import { createSoundDesign } from './soundDesign/soundDesign';
import { listInactiveBanks } from './pages/pageScopedBanks';
import { createPageSelector, type PageControls } from './pages/pageSelector';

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

/** The base channel of the MIDI destination of `routeId`, or of the default one. */
function getBaseChannel({ controller }: ControllerDocument, routeId?: RouteId): number {
  return getMidiDestination(controller, routeId).baseChannel;
}

export function createModularModel(
  initialDocument: ControllerDocument,
  context: ModelContext
): ModularModel {
  let document = initialDocument;
  let presetSlot: number | undefined;
  let isOnScreen = true;
  const liveStateChanges = createListeners();
  const presetSlotChanges = createListeners();
  const appRequests = createListeners<[AppRequest]>();

  const registry = createModuleRegistry();
  registry.setDocument(document);
  registry.onValueChange(() => liveStateChanges.emit());
  const getLiveModuleValues = trackLiveModuleValues(registry);
  const followSent: SendListener<ModuleEventSource> = (source, event, messages) =>
    feedback.receiveSent(source.state, event, messages);
  const actionRunner = createActionRunner(() => actionHandlers);
  const player = createEventPlayer(context, followSent, actionRunner);
  const createListPlayer = (): EventPlayer =>
    createEventPlayer(
      context,
      (_source, event, messages) => feedback.receiveSent(undefined, event, messages),
      actionRunner
    );
  const listPlayer = createListPlayer();
  const eventLists = createEventListRunner(listPlayer, () => getBaseChannel(document));
  const dependencies = { context, registry, player };
  const getLastPageId = (): string | undefined => pageSelector.controls.getLastPageId();
  let feedback = createControllerFeedback(dependencies, document, getLastPageId);
  const patchDumps = createPatchDumps(dependencies, appRequests.emit);
  patchDumps.setDocument(document);
  const touches = createTouchTracker(dependencies);
  const recallPlayer = createEventPlayer(context, followSent);
  const valueSender = createValueSender({ ...dependencies, player: recallPlayer });
  const input = { ...dependencies, touches, valueSender };
  const { pressKey, mpeSetup } = createKeyInput(input);
  const pageSelector = createPageSelector({
    clock: context.clock,
    eventLists,
    getDocument: () => document,
    isOnScreen: () => isOnScreen,
    onLastPageChange: liveStateChanges.emit,
  });
  const { showPage } = pageSelector;
  const visibility = createModuleVisibility(input, () => document.pages);
  visibility.onChange(liveStateChanges.emit);
  const hostAppearance = createHostAppearance(registry, {
    // Hiding releases what fingers hold, but feedback must not run their release actions.
    setHidden: (moduleId, isHidden) =>
      actionRunner.runWithoutCommands(() => visibility.setHidden(moduleId, isHidden)),
  });
  hostAppearance.bindModules();
  const songs = connectSongs(document, {
    context,
    registry,
    player: createListPlayer(),
    showPage,
    recallPreset,
  });
  songs.onChange(liveStateChanges.emit);
  const soundDesign = createSoundDesign({
    input,
    getDocument: () => document,
    requestApp: appRequests.emit,
    finishFades: () => movement.flush(),
    onLiveStateChange: liveStateChanges.emit,
  });
  patchDumps.onPatchRead(soundDesign.handlePatchRead);
  const actionHandlers: ActionHandlers = createModularActionHandlers({
    soundDesign,
    input,
    visibility,
    songs,
    getDocument: () => document,
    requestApp: appRequests.emit,
    requestPatch: patchDumps.requestPatch,
    showPage,
    getPresetSlot: () => presetSlot,
    recallPreset,
  });
  const movement = createMovement(dependencies, recallPlayer);
  movement.setDocument(document);
  const tempoModules = connectTempoModules(dependencies);
  tempoModules.refreshModules();
  context.midiClock.onChange(liveStateChanges.emit);

  function setPresetSlot(slot: number | undefined): void {
    presetSlot = slot;
    presetSlotChanges.emit();
    liveStateChanges.emit();
  }

  function recallPreset(slot: number, causeRouteId?: RouteId): void {
    const isLeftOut = createCauseProgramFilter(causeRouteId);
    const preset = findPreset(document.presets, slot);
    if (!preset) return;
    movement.recallPreset(preset, (values) =>
      recallValues(input, values, getBaseChannel(document), isLeftOut)
    );
    soundDesign.setOriginal(preset.values);
    setPresetSlot(slot);
  }

  function selectByProgram(program: number, routeId: RouteId, isEcho: boolean): void {
    const { programChangeTarget } = document.controller;
    if (programChangeTarget === 'preset' && isOnScreen && !isEcho)
      recallPreset(program + 1, routeId);
  }

  function cancelDelayed(routeId?: RouteId): void {
    player.cancelDelayed(routeId);
    listPlayer.cancelDelayed(routeId);
  }

  function dispose(): void {
    movement.stop();
    tempoModules.dispose();
    songs.interrupt();
    patchDumps.cancel();
    valueSender.cancel();
    cancelDelayed();
  }

  /** Ends touches, latches and their delayed events. A paced recall continues. */
  function releaseInput(): void {
    actionRunner.runWithoutCommands(() => touches.endTouches(() => true));
    releaseLatches(input);
    cancelDelayed();
    clearReceivedNotes(input);
  }

  /** Ends the touches and latches of the modules that `nextDocument` changes or removes. */
  function releaseChangedModules(nextDocument: ControllerDocument): void {
    const hasNewChannel = getBaseChannel(nextDocument) !== getBaseChannel(document);
    const nextModules = new Set(nextDocument.pages.flatMap((page) => page.modules));
    const isChanged = ({ module }: ModuleState): boolean =>
      hasNewChannel || !nextModules.has(module);
    actionRunner.runWithoutCommands(() => touches.endTouches(isChanged));
    releaseLatches(input, isChanged);
    if (hasNewChannel) cancelDelayed();
  }

  return {
    type: 'modular',
    clock: context.clock,
    midiClock: context.midiClock,
    findModuleState: registry.findState,
    onModuleChange: registry.onChange,
    eventLists,
    songs,
    visibility,
    requestPatch: patchDumps.requestPatch,
    onPatchRead: patchDumps.onPatchRead,
    onAppRequest: appRequests.subscribe,

    beginValueTouch: (state) => beginValueTouch(input, state),
    enterPosition: (state, position) =>
      setModuleValue(input, state, { positions: [position] }, 'entry'),
    pressModule: (state, velocity) => pressModule(input, state, velocity),
    pressKey,
    pressKeyswitch: (state, entryIndex) => pressKeyswitch(input, state, entryIndex),
    shiftOctave: (state, direction) => shiftOctave(input, state, direction),
    sendAllValues() {
      const inactiveBanks = new Set(listInactiveBanks(document.pages, getLastPageId()));
      valueSender.sendStates(
        registry
          .listStates()
          .filter((state) => getStoredValues(state) ?? state.module.hasSpringReturn)
          .filter(({ module }) => !inactiveBanks.has(module))
      );
    },

    getPresetValues: () => getPresetValues(registry.listStates()),
    recallPreset: (slot) => recallPreset(slot),
    getPresetSlot: () => presetSlot,
    setPresetSlot,
    onPresetSlotChange: presetSlotChanges.subscribe,

    ...pageSelector.controls,

    setDocument(nextDocument) {
      const baseChannel = getBaseChannel(nextDocument);
      const changesModules =
        nextDocument.pages !== document.pages || baseChannel !== getBaseChannel(document);
      if (changesModules) releaseChangedModules(nextDocument);
      const movedSlot = findMovedSlot(document.presets, nextDocument.presets, presetSlot);
      document = nextDocument;
      if (movedSlot !== presetSlot) setPresetSlot(movedSlot);
      songs.setDocument(document);
      if (changesModules) registry.setDocument(document);
      patchDumps.setDocument(document);
      movement.setDocument(document);
      if (!changesModules) return;
      tempoModules.refreshModules();
      valueSender.removeStates((state) => registry.findState(state.module.id) !== state);
      feedback = createControllerFeedback(dependencies, document, getLastPageId);
      hostAppearance.bindModules();
    },
    receiveMidi(message, routeId = DEFAULT_MIDI_ROUTE_ID, isEcho = false) {
      feedback.receiveMidi(message, routeId);
      pageSelector.receiveMidi(message, routeId);
      patchDumps.receiveMidi(message, routeId);
      const isProgramChange = getMessageType(message) === PROGRAM_CHANGE;
      if (isProgramChange && getMessageChannel(message) === getBaseChannel(document, routeId)) {
        selectByProgram(message[1] ?? 0, routeId, isEcho);
      }
    },
    receiveOsc(packet, routeId = DEFAULT_OSC_ROUTE_ID) {
      feedback.receiveOsc(packet, routeId);
      hostAppearance.receiveOsc(packet);
      pageSelector.receiveOsc(packet, routeId);
    },
    handleDisconnect(routeId = DEFAULT_MIDI_ROUTE_ID) {
      const isAffected = (state: ModuleState): boolean => usesRoute(state, routeId);
      releaseLatches(input, isAffected);
      clearReceivedNotes(input, isAffected);
    },
    cancelScheduledOutput(routeId = DEFAULT_MIDI_ROUTE_ID) {
      // A reconnect clears the registered release messages, so end the touches of modules with
      // `hasSpringReturn` or with slide expression.
      touches.endTouches(
        (state) =>
          (state.module.hasSpringReturn === true || hasSlideExpression(state.module)) &&
          usesRoute(state, routeId)
      );
      songs.interrupt(routeId);
      valueSender.cancelRoute(routeId);
      cancelDelayed(routeId);
      mpeSetup.handleOutputChange(routeId);
    },
    setOnScreen(nextIsOnScreen) {
      isOnScreen = nextIsOnScreen;
      mpeSetup.setOnScreen(isOnScreen);
      movement.setOnScreen(isOnScreen);
      if (isOnScreen) return;
      releaseInput();
      patchDumps.cancel();
    },
    flushScheduledOutput() {
      valueSender.flush();
      movement.flush();
      songs.flush();
    },
    releaseAll() {
      songs.interrupt();
      releaseInput();
      movement.stop();
      valueSender.cancel();
    },
    listPanicChannels(routeId = DEFAULT_MIDI_ROUTE_ID) {
      const baseChannel = getBaseChannel(document, routeId);
      const noteChannels = registry
        .listStates()
        .flatMap(({ module }) => listModuleEvents(module))
        .filter((event) => getEventRouteId(event) === routeId)
        .flatMap((event) => (event.type === 'note' ? (event.channel ?? baseChannel) : []));
      return [...new Set([baseChannel, ...noteChannels, ...mpeSetup.listChannels(routeId)])];
    },
    getLiveState: (): ModularLiveState => ({
      pageId: getLastPageId(),
      presetSlot,
      songCursor: songs.getSetList() && songs.getCursor(),
      hiddenOverrides: visibility.getOverrides(),
      tempoBpm: tempoModules.getLiveTempoBpm(),
      ...getLiveModuleValues(),
      ...soundDesign.getLiveState(),
    }),
    onLiveStateChange: liveStateChanges.subscribe,
    restoreLiveState(storedState) {
      const liveState = liveStateSchema.safeParse(storedState).data;
      if (!liveState) return;
      if (liveState.pageId !== undefined) pageSelector.controls.setLastPageId(liveState.pageId);
      presetSlot = liveState.presetSlot;
      songs.restoreCursor(liveState.songCursor ?? {});
      visibility.restoreOverrides(liveState.hiddenOverrides ?? {});
      if (liveState.tempoBpm !== undefined) context.midiClock.setTempo(liveState.tempoBpm);
      restoreLiveModuleValues(input, liveState);
      soundDesign.restoreLiveState(liveState);
    },
    dispose,
  };
}
