import { z } from 'zod';

import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import { DEFAULT_MIDI_ROUTE_ID } from '@/core/runtime/routes/routeIds';
import {
  findNoteDestination,
  getMidiDestination,
  NOTE_DESTINATION_ID,
} from '@/core/document/destinations/destinations';
import type { Controller, ControllerDocument } from '@/core/document/documentSchema';
import {
  areNoteSettingsEqual,
  billboardContentSchema,
  DEFAULT_NOTE_SETTINGS,
  isLiveHost,
  type NoteSettings,
  noteSettingsSchema,
} from '@/core/document/gridStateSchema';
import type { Hold } from '@/core/runtime/output/MessageOutput';
import { decodeHostMessage } from '@/core/protocols/launchpad/decoder';
import type { ModelContext, ControllerModel } from '@/core/runtime/ControllerModel';
import { hasDifferentHostPort } from '../hostPort';
import { applyHostMessage } from './applyHostMessage';
import { type BeatClock, createBeatClock } from './beatClock';
import { type BillboardPlayer, createBillboardPlayer } from './billboardPlayer';
import { createGridInput, type GridInput } from './gridInput';
import {
  createGridModelState,
  getNoteChannel,
  isDrumRackShown,
  type GridModelState,
  markHostUnconfirmed,
  selectLayout,
  setDawMode,
  setUserProgrammerMode,
} from './gridState';
import { createLiveHost, type LiveHost } from './live/liveHost';
import type { LiveSession } from './live/liveSession';
import { forgetHostMode } from './mixerMode';
import { getPadNote } from './noteLayouts';
import {
  IDENTITY_REPLY,
  isInstrumentLayout,
  type LayoutName,
  PAD_IDS,
} from '@/core/protocols/launchpad/protocol';
import { createTextScroller, type TextScroller } from './textScroller';

/** The state that decides which controls and cards are shown. Lighting and clock never change it. */
export interface GridSnapshot {
  layout: LayoutName;
  isMixer: boolean;
  hasHost: boolean;
  /** The pads show what a host drew before an interruption, and it has not drawn since. */
  isUnconfirmed: boolean;
  hasDrumRack: boolean;
  areFadersHorizontal: boolean;
  scrollingText: string | undefined;
  noteSettings: NoteSettings;
  noteChannel: number;
  hasNotePort: boolean;
}

export interface GridModel extends ControllerModel, GridInput, BillboardPlayer {
  type: 'grid';
  state: Readonly<GridModelState>;
  /** Idle unless the document's host is `live`. */
  live: LiveSession;
  liveHost: LiveHost;
  beatClock: Omit<BeatClock, 'receive'>;
  scroller: Omit<TextScroller, 'start' | 'update'>;
  /** Sends the inquiry reply, on which some hosts repeat their handshake. The protocol has no request. */
  requestRefresh: () => void;
  setProgrammerMode: (isOn: boolean) => void;
  /** Returns the same object until one of its fields changes. */
  getSnapshot: () => GridSnapshot;
  onSnapshot: (listener: () => void) => Unsubscribe;
  onLedChange: (listener: (ledId: number) => void) => Unsubscribe;
  onFaderChange: (listener: (faderIndex: number) => void) => Unsubscribe;
  /** Any control may look different. */
  onRedraw: (listener: () => void) => Unsubscribe;
  /** Called on each beat of the host's MIDI clock. */
  onBeat: (listener: () => void) => Unsubscribe;
}

/** The note settings as the buttons and the host left them, and the saved ones that they changed. */
const liveStateSchema = z.object({
  current: noteSettingsSchema,
  saved: noteSettingsSchema,
  lastBillboard: billboardContentSchema.optional(),
});

function getSavedNoteSettings({ grid }: ControllerDocument): NoteSettings {
  return grid?.noteSettings ?? DEFAULT_NOTE_SETTINGS;
}

function hasOwnNotePort(controller: Controller): boolean {
  const portId = findNoteDestination(controller)?.midiOutPort;
  return portId !== undefined && portId !== getMidiDestination(controller).midiOutPort;
}

function releaseHolds(holds: Set<Hold>): void {
  for (const hold of [...holds]) hold.release();
}

export function createGridModel(
  initialDocument: ControllerDocument,
  context: ModelContext
): GridModel {
  let document = initialDocument;
  const state = createGridModelState(getSavedNoteSettings(document));
  state.hasNotePort = hasOwnNotePort(document.controller);
  state.isOscHost = isLiveHost(document);
  if (state.isOscHost) selectLayout(state, 'note');
  const liveHost = createLiveHost(document, context);
  const holds = { pads: new Set<Hold>(), buttons: new Set<Hold>(), faders: new Set<Hold>() };
  const snapshots = createListeners();
  const ledChanges = createListeners<[number]>();
  const faderChanges = createListeners<[number]>();
  const redraws = createListeners();
  const beats = createListeners();
  const beatClock = createBeatClock(context.clock);
  const scroller = createTextScroller(context.clock, markAll);
  let snapshot = createSnapshot();
  let padNotes = listPadNotes();
  let faders = state.faders;

  function createSnapshot(): GridSnapshot {
    const { layout, isMixer, hasHost, areFadersHorizontal, noteSettings, hasNotePort } = state;
    return {
      layout,
      isMixer,
      hasHost,
      areFadersHorizontal,
      noteSettings,
      hasNotePort,
      isUnconfirmed: state.hasMissedMessages && !hasHost,
      hasDrumRack: isDrumRackShown(state),
      scrollingText: scroller.getText(),
      noteChannel: getNoteChannel(state),
    };
  }

  function listPadNotes(): (number | undefined)[] {
    return PAD_IDS.map((padId) => getPadNote(state, padId));
  }

  /** Releases the pads and faders that would now send something else, then notifies the views. */
  function markAll(): void {
    const previous = snapshot;
    const next = createSnapshot();
    const nextPadNotes = listPadNotes();
    const hasChanged = (field: keyof GridSnapshot): boolean => next[field] !== previous[field];
    const isCovered = hasChanged('layout') || hasChanged('scrollingText');
    const hasNewNotes = nextPadNotes.some((note, index) => note !== padNotes[index]);
    if (isCovered || hasNewNotes || hasChanged('noteChannel')) releaseHolds(holds.pads);
    if (isCovered || state.faders !== faders) releaseHolds(holds.faders);
    if (previous.hasHost && !next.hasHost) beatClock.resetTempo();
    padNotes = nextPadNotes;
    faders = state.faders;
    if ((Object.keys(next) as (keyof GridSnapshot)[]).some(hasChanged)) {
      snapshot = next;
      snapshots.emit();
    }
    redraws.emit();
  }

  const changes = {
    markAll,
    markLed: ledChanges.emit,
    markNote(note: number): void {
      if (!isInstrumentLayout(state.layout)) return;
      PAD_IDS.forEach((padId, index) => {
        if (padNotes[index] === note) ledChanges.emit(padId);
      });
    },
    markFader(controlNumber: number): void {
      state.faders.forEach((fader, index) => {
        if (fader?.controlNumber === controlNumber) faderChanges.emit(index);
      });
    },
  };
  const sendReply = (message: Uint8Array): void => context.midi.send([message]);
  const messageTarget = { ...changes, state, scroller, sendReply };
  const isTextShown = (): boolean => scroller.getText() !== undefined;
  const input = createGridInput({ ...changes, state, context, holds, isTextShown });
  const releaseAll = (): void => Object.values(holds).forEach(releaseHolds);
  const requestRefresh = (): void => sendReply(IDENTITY_REPLY);

  return {
    ...input,
    ...createBillboardPlayer(scroller, state),
    requestRefresh,
    type: 'grid',
    hostRouteIds: [DEFAULT_MIDI_ROUTE_ID],
    state,
    live: liveHost.session,
    liveHost,
    beatClock,
    scroller,
    getSnapshot: () => snapshot,
    onSnapshot: snapshots.subscribe,
    onLedChange: ledChanges.subscribe,
    onFaderChange: faderChanges.subscribe,
    onRedraw: redraws.subscribe,
    onBeat: beats.subscribe,
    setProgrammerMode(isOn) {
      setUserProgrammerMode(state, isOn);
      markAll();
    },
    setDocument(nextDocument) {
      const noteSettings = getSavedNoteSettings(nextDocument);
      // Other edits keep what the arrows and the host have changed since.
      if (noteSettings !== getSavedNoteSettings(document)) {
        state.noteSettings = noteSettings;
      }
      const hasNewHostKind = state.isOscHost !== isLiveHost(nextDocument);
      state.isOscHost = isLiveHost(nextDocument);
      if (hasNewHostKind) scroller.stop();
      if (hasNewHostKind || hasDifferentHostPort(document.controller, nextDocument.controller)) {
        // The new host has drawn nothing yet. With Live over OSC, these pads only play notes.
        setDawMode(state, false);
        selectLayout(state, state.isOscHost ? 'note' : 'session');
        beatClock.resetTempo();
      }
      state.hasNotePort = hasOwnNotePort(nextDocument.controller);
      document = nextDocument;
      liveHost.setDocument(document);
      markAll();
    },
    getLiveState: () => ({
      current: state.noteSettings,
      saved: getSavedNoteSettings(document),
      lastBillboard: state.lastBillboard,
    }),
    onLiveStateChange: snapshots.subscribe,
    restoreLiveState(liveState) {
      const { data } = liveStateSchema.safeParse(liveState);
      state.lastBillboard = data?.lastBillboard;
      // An edit that was saved after `liveState` was stored is the newer of the two.
      if (!data || !areNoteSettingsEqual(data.saved, getSavedNoteSettings(document))) return;
      state.noteSettings = data.current;
      markAll();
    },
    receiveOsc: liveHost.receivePacket,
    receiveMidi(message) {
      if (state.isOscHost) return;
      const hostMessage = decodeHostMessage(message);
      if (hostMessage) applyHostMessage(hostMessage, messageTarget);
      else if (beatClock.receive(message)) beats.emit();
      if (state.hasHost !== snapshot.hasHost || state.isMixer !== snapshot.isMixer) markAll();
      if (state.toggleRepeat === 'due') {
        state.toggleRepeat = 'used';
        input.selectMode('mixer');
      }
    },
    handleConnect() {
      state.isInterrupted = false;
      if (snapshot.isUnconfirmed && !state.isOscHost) requestRefresh();
      redraws.emit();
    },
    handleDisconnect() {
      state.isInterrupted = true;
      markHostUnconfirmed(state);
      forgetHostMode(state);
      beatClock.resetTempo();
      markAll();
    },
    handleResume() {
      if (state.isOscHost) return liveHost.restart();
      markHostUnconfirmed(state);
      markAll();
      requestRefresh();
    },
    setOnScreen(isOnScreen) {
      liveHost.setOnScreen(isOnScreen);
      if (!isOnScreen) releaseAll();
    },
    releaseAll,
    // On a channel of the DAW protocol, a host could read Panic's CCs as buttons or faders.
    listPanicChannels(routeId = DEFAULT_MIDI_ROUTE_ID) {
      const noteRouteId = state.hasNotePort ? NOTE_DESTINATION_ID : DEFAULT_MIDI_ROUTE_ID;
      return routeId === noteRouteId ? [getNoteChannel(state)] : [];
    },
    dispose() {
      scroller.stop();
      liveHost.setOnScreen(false);
    },
  };
}
