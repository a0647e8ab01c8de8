/** Creates the parts of a modular model and connects them to each other. */

import { createListeners, type Listeners } from '@/core/common/listeners';
import { getMidiDestination } from '@/core/document/destinations/destinations';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { AppRequest, EventListRunner, ModelContext } from '@/core/runtime/ControllerModel';
import {
  type ActionHandlers,
  type ActionRunner,
  createActionRunner,
} from '../actions/actionRunner';
import { createEventListRunner } from '../events/eventListRunner';
import {
  createEventPlayer,
  type EventPlayer,
  type EventSource,
  type SendListener,
} from '../events/eventPlayer';
import { createModularActionHandlers } from './actions/modularActionHandlers';
import { type ControllerFeedback, createControllerFeedback } from './feedback/controllerFeedback';
import { createHostAppearance, type HostAppearance } from './hostAppearance';
import { createKeyInput, type KeyInput } from './keys/keyInput';
import { createModuleRegistry, type ModuleEventSource } from './moduleRegistry';
import { createModuleVisibility, type ModuleVisibility } from './moduleVisibility';
import { createMovement, type Movement } from './movement/createMovement';
import { createPageSelector, type PageSelector } from './pages/pageSelector';
import { createPatchDumps, type PatchDumps } from './patchDump/patchDumps';
import { createPresetSelector, type PresetSelector } from './presetSelector';
import { connectSongs } from './songs/connectSongs';
import type { ManagedSongPlayer } from './songs/songPlayer';
import { createSoundDesign, type SoundDesign } from './soundDesign/soundDesign';
import { connectTempoModules, type TempoModules } from './tempoModules';
import { createTouchTracker } from './touchTracker';
import type { InputDependencies } from './valueInput';
import { createValueSender, type ValueSender } from './valueSender';

/** The model writes it, and its parts read it. */
export interface ModelState {
  document: ControllerDocument;
  isOnScreen: boolean;
}

export interface ModularParts {
  modelState: ModelState;
  input: InputDependencies & { valueSender: ValueSender };
  actionRunner: ActionRunner;
  /** Plays `eventLists`. */
  listPlayer: EventPlayer;
  eventLists: EventListRunner;
  feedback: ControllerFeedback;
  hostAppearance: HostAppearance;
  keyInput: KeyInput;
  movement: Movement;
  pageSelector: PageSelector;
  patchDumps: PatchDumps;
  presetSelector: PresetSelector;
  songs: ManagedSongPlayer;
  soundDesign: SoundDesign;
  tempoModules: TempoModules;
  visibility: ModuleVisibility;
  appRequests: Listeners<[AppRequest]>;
  /** Everything but the values of modules, which the registry reports. */
  liveStateChanges: Listeners<[]>;
}

export function createModularParts(
  document: ControllerDocument,
  context: ModelContext
): ModularParts {
  const modelState: ModelState = { document, isOnScreen: true };
  const getDocument = (): ControllerDocument => modelState.document;
  const isOnScreen = (): boolean => modelState.isOnScreen;
  const appRequests = createListeners<[AppRequest]>();
  const liveStateChanges = createListeners();

  const registry = createModuleRegistry();
  registry.setDocument(document);
  const actionRunner = createActionRunner(() => actionHandlers);
  const followSent: SendListener<EventSource & Partial<ModuleEventSource>> = (
    source,
    event,
    messages,
    routeId
  ) => {
    feedback.receiveSent(source.state, event, messages, routeId);
    patchDumps.handleSent(event, routeId);
  };
  const player = createEventPlayer(context, followSent, actionRunner);
  const recallPlayer = createEventPlayer(context, followSent);
  const createListPlayer = (): EventPlayer => createEventPlayer(context, followSent, actionRunner);
  const listPlayer = createListPlayer();
  const eventLists = createEventListRunner(
    listPlayer,
    () => getMidiDestination(getDocument().controller).baseChannel
  );
  const dependencies = { context, registry, player };
  const input = {
    ...dependencies,
    touches: createTouchTracker(dependencies),
    valueSender: createValueSender({ ...dependencies, player: recallPlayer }),
  };

  const pageSelector = createPageSelector({
    clock: context.clock,
    eventLists,
    getDocument,
    isOnScreen,
    onLastPageChange: liveStateChanges.emit,
  });
  const { showPage } = pageSelector;
  const feedback = createControllerFeedback(
    dependencies,
    document,
    pageSelector.controls.getLastPageId
  );
  const patchDumps = createPatchDumps(dependencies, appRequests.emit);
  const keyInput = createKeyInput(input);
  const visibility = createModuleVisibility(input, () => getDocument().pages);
  const hostAppearance = createHostAppearance(registry, {
    // Hiding releases what fingers hold, but feedback must not run their release actions.
    setHidden: (moduleId, isHidden) =>
      actionRunner.runWithoutCommands(() => visibility.setHidden(moduleId, isHidden)),
  });
  const movement = createMovement(dependencies, recallPlayer);
  const soundDesign = createSoundDesign({
    input,
    getDocument,
    requestApp: appRequests.emit,
    finishFades: movement.flush,
    onLiveStateChange: liveStateChanges.emit,
  });
  const presetSelector = createPresetSelector({
    input,
    movement,
    soundDesign,
    getDocument,
    isOnScreen,
  });
  const songs = connectSongs(document, {
    context,
    registry,
    player: createListPlayer(),
    showPage,
    recallPreset: presetSelector.recall,
  });
  const tempoModules = connectTempoModules(dependencies);
  const actionHandlers: ActionHandlers = createModularActionHandlers({
    soundDesign,
    input,
    visibility,
    songs,
    getDocument,
    requestApp: appRequests.emit,
    requestPatch: patchDumps.requestPatch,
    showPage,
    getPresetSlot: presetSelector.getSlot,
    recallPreset: presetSelector.recall,
  });

  patchDumps.onPatchRead(soundDesign.handlePatchRead);
  visibility.onChange(liveStateChanges.emit);
  presetSelector.onSlotChange(liveStateChanges.emit);
  songs.onChange(liveStateChanges.emit);
  context.midiClock.onChange(liveStateChanges.emit);

  patchDumps.setDocument(document);
  hostAppearance.bindModules();
  movement.setDocument(document);
  tempoModules.refreshModules();

  return {
    modelState,
    input,
    actionRunner,
    listPlayer,
    eventLists,
    feedback,
    hostAppearance,
    keyInput,
    movement,
    pageSelector,
    patchDumps,
    presetSelector,
    songs,
    soundDesign,
    tempoModules,
    visibility,
    appRequests,
    liveStateChanges,
  };
}
