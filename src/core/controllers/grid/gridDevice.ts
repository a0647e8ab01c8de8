import { z } from 'zod';

import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import type { Controller, ControllerDocument } from '@/core/document/documentSchema';
import {
  areNoteSettingsEqual,
  type BillboardContent,
  DEFAULT_NOTE_SETTINGS,
  type NoteSettings,
  noteSettingsSchema,
} from '@/core/document/gridStateSchema';
import type { Hold } from '@/core/runtime/output/MessageOutput';
import { SYSEX_START } from '@/core/protocols/midi/messages';
import type { DeviceContext, DeviceModel } from '@/core/runtime/DeviceModel';
import { type BeatClock, createBeatClock } from './beatClock';
import { getPadsPerSecond } from './billboardText';
import { decodeChannelMessage } from './decodeChannelMessage';
import { decodeSysex } from './decodeSysex';
import { createGridInput, type GridInput } from './gridInput';
import {
  createGridDeviceState,
  getNoteChannel,
  isDrumRackShown,
  type GridDeviceState,
  setDawMode,
  setProgrammerMode,
} from './gridState';
import { getPadNote } from './noteLayouts';
import { isInstrumentLayout, type LayoutName, PAD_IDS } from '@/core/protocols/launchpad/protocol';
import { createTextScroller, type TextScroller } from './textScroller';

/** The state that decides which controls and cards are shown. Lighting and clock never change it. */
export interface GridSnapshot {
  layout: LayoutName;
  isMixer: boolean;
  hasHost: boolean;
  hasDrumRack: boolean;
  areFadersHorizontal: boolean;
  scrollingText: string | undefined;
  noteSettings: NoteSettings;
  noteChannel: number;
  hasNotePort: boolean;
}

export interface GridDevice extends DeviceModel, GridInput {
  type: 'grid';
  state: Readonly<GridDeviceState>;
  beatClock: Omit<BeatClock, 'receive'>;
  scroller: Omit<TextScroller, 'start' | 'update'>;
  startBillboard: (content: BillboardContent) => void;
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
const liveStateSchema = z.object({ current: noteSettingsSchema, saved: noteSettingsSchema });

function getSavedNoteSettings({ grid }: ControllerDocument): NoteSettings {
  return grid?.noteSettings ?? DEFAULT_NOTE_SETTINGS;
}

function hasOwnNotePort({ noteOutPort, midiOutPort }: Controller): boolean {
  return noteOutPort !== undefined && noteOutPort !== midiOutPort;
}

function releaseHolds(holds: Set<Hold>): void {
  for (const hold of [...holds]) hold.release();
}

export function createGridDevice(
  initialDocument: ControllerDocument,
  context: DeviceContext
): GridDevice {
  let document = initialDocument;
  const state = createGridDeviceState(getSavedNoteSettings(document));
  state.hasNotePort = hasOwnNotePort(document.controller);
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
  const sysexTarget = { ...changes, state, scroller, sendReply };
  const isTextShown = (): boolean => scroller.getText() !== undefined;

  return {
    ...createGridInput({ ...changes, state, context, holds, isTextShown }),
    type: 'grid',
    state,
    beatClock,
    scroller,
    getSnapshot: () => snapshot,
    onSnapshot: snapshots.subscribe,
    onLedChange: ledChanges.subscribe,
    onFaderChange: faderChanges.subscribe,
    onRedraw: redraws.subscribe,
    onBeat: beats.subscribe,
    startBillboard({ text, speed, color, look, loop }) {
      const padsPerSecond = getPadsPerSecond(speed);
      scroller.start({ text, color, look, padsPerSecond, isLooping: loop });
    },
    setProgrammerMode(isOn) {
      setProgrammerMode(state, isOn);
      markAll();
    },
    setDocument(nextDocument) {
      const noteSettings = getSavedNoteSettings(nextDocument);
      // Other edits keep what the arrows and the host have changed since.
      if (noteSettings !== getSavedNoteSettings(document)) {
        state.noteSettings = noteSettings;
      }
      if (nextDocument.controller.midiInPort !== document.controller.midiInPort) {
        // Another port has another host, which has drawn nothing yet.
        setDawMode(state, false);
        state.layout = 'session';
      }
      state.hasNotePort = hasOwnNotePort(nextDocument.controller);
      document = nextDocument;
      markAll();
    },
    getLiveState: () => ({ current: state.noteSettings, saved: getSavedNoteSettings(document) }),
    restoreLiveState(liveState) {
      const { data } = liveStateSchema.safeParse(liveState);
      // An edit that was saved after `liveState` was stored is the newer of the two.
      if (!data || !areNoteSettingsEqual(data.saved, getSavedNoteSettings(document))) return;
      state.noteSettings = data.current;
      markAll();
    },
    receiveMidi(message) {
      const status = message[0] ?? 0;
      if (status < SYSEX_START) decodeChannelMessage(state, message, changes);
      else if (status === SYSEX_START) decodeSysex(message, sysexTarget);
      else if (beatClock.receive(message)) beats.emit();
      if (state.hasHost !== snapshot.hasHost) markAll();
    },
    handleConnect() {
      state.isInterrupted = false;
      redraws.emit();
    },
    // The host's state is kept, because a host may not repeat its handshake after a loss.
    handleDisconnect() {
      state.isInterrupted = true;
      state.receivedNotes.fill(0);
      markAll();
    },
    releaseAll: () => Object.values(holds).forEach(releaseHolds),
    // On a channel of the DAW protocol, a host could read Panic's CCs as buttons or faders.
    listPanicChannels: () => [getNoteChannel(state)],
    dispose: scroller.stop,
  };
}
