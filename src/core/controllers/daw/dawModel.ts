import { DEFAULT_MIDI_ROUTE_ID } from '@/core/runtime/routes/routeIds';
import { getMidiDestination } from '@/core/document/destinations';
import type { ButtonLayer } from './DawTemplate';
import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { Hold } from '@/core/runtime/output/MessageOutput';
import { SYSEX_START } from '@/core/protocols/midi/messages';
import { hasDifferentHostPort } from '../hostPort';
import { createEventPlayer } from '../modular/eventPlayer';
import type { AppRequest, ModelContext, ControllerModel } from '@/core/runtime/ControllerModel';
import { createIndicatorAnimation } from './animation';
import { getButtonName, type HostContext, listActiveLayers } from './buttonMap';
import { type ButtonControls, createButtons } from './buttons';
import type { DawPart, ReportChange } from './changes';
import { getDawSettings } from './dawSettings';
import { decodeHostMessage, type HostCommands } from '@/core/protocols/mackie/decoder';
import {
  encodeButtonPress,
  encodeButtonRelease,
  encodeJogRotation,
  encodeVpotRotation,
} from '@/core/protocols/mackie/encoder';
import { createFaders, type FaderControls } from './faders';
import { formatSegmentDigits } from '@/core/protocols/mackie/glyphs';
import {
  createSerialNumber,
  encodeConnectionQuery,
  getHandshakeReply,
  type SurfaceIdentity,
} from '@/core/protocols/mackie/handshake';
import { createIndicators, type IndicatorReader } from './indicators';
import { createPointerTracker, type PointerTracker } from './pointerTracker';
import { createMeters, type MeterReading } from './meters';
import { FADER_COUNT, getModelId } from '@/core/protocols/mackie/protocol';
import { createActionRunner } from '../actions/actionRunner';
import { createEventListRunner } from '../actions/eventListRunner';
import { createSharedActionHandlers } from '../actions/sharedActionHandlers';

export interface DawModel extends ControllerModel {
  type: 'daw';
  indicators: IndicatorReader;
  faders: FaderControls;
  buttons: ButtonControls;
  pointers: PointerTracker;
  getMeter: (stripIndex: number) => MeterReading;
  /** The template's layers whose conditions hold now, strongest first. */
  getActiveLayers: () => readonly ButtonLayer[];
  /** The name of a modifier that a finger or a latch holds, such as "Shift". `notes` limits the search. */
  getHeldModifierName: (notes?: readonly number[]) => string | undefined;
  /** True from the host's first message on this connection until it goes offline. */
  isHostOnline: () => boolean;
  onHostChange: (listener: () => void) => Unsubscribe;
  turnVpot: (stripIndex: number, tickCount: number) => void;
  turnJog: (tickCount: number) => void;
  /** Asks the host to resend its state. */
  requestRefresh: () => void;
  /** LEDs blink and meters decay, on a timer, only while a listener exists. */
  subscribe: (listener: ReportChange) => Unsubscribe;
}

/** One Mackie Control: what the host has shown on it, and what the user holds. */
export function createDawModel(
  initialDocument: ControllerDocument,
  context: ModelContext
): DawModel {
  const { clock, midi } = context;
  let document = initialDocument;
  let settings = getDawSettings(document);
  let activeLayers: readonly ButtonLayer[] = [];
  let isHostOnline = false;
  let isPortLost = false;
  const changes = createListeners<[DawPart, number]>();
  const hostChanges = createListeners();
  const serialNumber = createSerialNumber(document.controller.id);
  const appRequests = createListeners<[AppRequest]>();
  const actionHandlers = createSharedActionHandlers(appRequests.emit);
  const actionRunner = createActionRunner(() => actionHandlers);
  const eventPlayer = createEventPlayer(context, undefined, actionRunner);
  const eventLists = createEventListRunner(
    eventPlayer,
    () => getMidiDestination(document.controller).baseChannel
  );

  const reportChange: ReportChange = (part, index) => {
    if (part === 'button' || part === 'digits') updateLayers();
    changes.emit(part, index);
  };
  const indicators = createIndicators(reportChange);
  const faders = createFaders(midi, reportChange);
  const meters = createMeters(clock, () => settings.template.holdsMeters === true, reportChange);
  const isModifier = (note: number): boolean =>
    settings.template.modifierNotes.includes(note) && !settings.customButtons[note];
  const buttons = createButtons({ clock, sendPress, isModifier, reportChange });
  const animation = createIndicatorAnimation(clock, indicators.blinkingNotes, meters, changes.emit);

  const hostContext: HostContext = {
    // A custom button does not send its note, so the host does not know that it is held.
    isButtonHeld: (note) => buttons.isButtonHeld(note) && !settings.customButtons[note],
    getLed: indicators.getLed,
    getAssignmentText: () => formatSegmentDigits(indicators.getAssignmentDigits()),
  };

  const hostCommands: HostCommands = {
    setFaderValue: faders.setFaderValue,
    setLed: indicators.setLed,
    setRing: indicators.setRing,
    setDigit: indicators.setDigit,
    writeDisplay: indicators.writeDisplay,
    setStripColor: indicators.setStripColor,
    setMeterLevel: meters.setMeterLevel,
    setOverload: meters.setOverload,
    clearSurface() {
      for (let index = 0; index < FADER_COUNT; index++) faders.setFaderValue(index, 0);
      indicators.clear();
      meters.clear();
    },
  };

  function updateLayers(): void {
    const layers = listActiveLayers(settings.template, hostContext);
    const isUnchanged =
      layers.length === activeLayers.length &&
      layers.every((layer, index) => layer === activeLayers[index]);
    if (isUnchanged) return;
    activeLayers = layers;
    changes.emit('layers', 0);
  }

  function sendPress(note: number): Hold {
    const events = settings.customButtons[note]?.events;
    if (!events) return midi.sendHeld([encodeButtonPress(note)], [encodeButtonRelease(note)]);
    return eventLists.press(events);
  }

  function setHostOnline(isOnline: boolean): void {
    if (isOnline === isHostOnline) return;
    isHostOnline = isOnline;
    hostChanges.emit();
  }

  function getIdentity(): SurfaceIdentity {
    return { modelId: getModelId(settings.model, settings.isExtender), serialNumber };
  }

  function requestRefresh(): void {
    midi.send([encodeConnectionQuery(getIdentity())]);
  }

  function releaseAll(): void {
    faders.releaseAll();
    actionRunner.runWithoutCommands(buttons.releaseAll);
    eventPlayer.cancelDelayed();
  }

  return {
    type: 'daw',
    hostRouteIds: [DEFAULT_MIDI_ROUTE_ID],
    eventLists,
    onAppRequest: appRequests.subscribe,
    indicators,
    buttons,
    pointers: createPointerTracker(),
    faders: {
      ...faders,
      touchFader(faderIndex) {
        buttons.preventLatching();
        if (!isPortLost) faders.touchFader(faderIndex);
      },
      // A position that cannot reach the host is not shown.
      moveFader(faderIndex, value) {
        if (!isPortLost) faders.moveFader(faderIndex, value);
      },
    },
    getMeter: meters.getMeter,
    getActiveLayers: () => activeLayers,
    getHeldModifierName(notes = settings.template.modifierNotes) {
      const note = notes.find(hostContext.isButtonHeld);
      return note === undefined ? undefined : getButtonName(settings.template, note);
    },
    isHostOnline: () => isHostOnline,
    onHostChange: hostChanges.subscribe,
    requestRefresh,
    releaseAll,
    cancelScheduledOutput: eventPlayer.cancelDelayed,
    // A host would read All Notes Off as V-pot or pedal data, or record it.
    listPanicChannels: () => [],

    turnVpot(stripIndex, tickCount) {
      buttons.preventLatching();
      midi.sendRelative(`vpot ${stripIndex}`, tickCount, (sum) =>
        encodeVpotRotation(stripIndex, sum)
      );
    },
    turnJog(tickCount) {
      buttons.preventLatching();
      midi.sendRelative('jog', tickCount, encodeJogRotation);
    },
    subscribe(listener) {
      const unsubscribe = changes.subscribe(listener);
      const removeView = animation.addView();
      return () => {
        unsubscribe();
        removeView();
      };
    },

    receiveMidi(message) {
      const reply = message[0] === SYSEX_START && getHandshakeReply(message, getIdentity());
      if (reply) midi.send([reply]);
      const result = decodeHostMessage(message, hostCommands);
      if (result !== 'ignored') setHostOnline(result === 'applied');
      animation.resumeTimer();
    },
    setDocument(nextDocument) {
      const previousModelId = getIdentity().modelId;
      // A held note can mean something else afterwards: Shift is Undo in Cubase.
      const isRemapped =
        nextDocument.daw !== document.daw ||
        nextDocument.controller.templateId !== document.controller.templateId;
      if (isRemapped) releaseAll();
      if (hasDifferentHostPort(document.controller, nextDocument.controller)) {
        hostCommands.clearSurface();
        setHostOnline(false);
      }
      document = nextDocument;
      settings = getDawSettings(document);
      updateLayers();
      // The host learns a new model id only from a new handshake.
      if (getIdentity().modelId !== previousModelId) requestRefresh();
    },
    handleResume() {
      setHostOnline(false);
      requestRefresh();
    },
    handleConnect() {
      isPortLost = false;
      releaseAll();
      requestRefresh();
    },
    handleDisconnect() {
      isPortLost = true;
      releaseAll();
      meters.clear();
      setHostOnline(false);
    },
    dispose() {
      animation.stopTimer();
      eventPlayer.cancelDelayed();
    },
  };
}
