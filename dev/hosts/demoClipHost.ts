import { clamp } from '@/core/common/math';
import {
  COMMAND_IDS,
  DAW_CHANNELS,
  encodeCommand,
  getPadColumn,
  getPadRow,
  GRID_SIZE,
  IDENTITY_REPLY,
  isButtonLed,
  LAYOUT_IDS,
  SIDE_BUTTONS,
  TOP_BUTTONS,
} from '@/core/protocols/launchpad/protocol';
import { parseHex } from '@/core/protocols/midi/hex';
import {
  CONTROL_CHANGE,
  encodeControlChange,
  encodeNoteOn,
  getMessageChannel,
  getMessageType,
  NOTE_ON,
  TIMING_CLOCK,
} from '@/core/protocols/midi/messages';
import { type DemoView, getTogglePage, listDemoLights, MIXER_PAGES } from './demoClipLighting';
import {
  captureClips,
  createDemoTracks,
  FADER_PAGES,
  queueScene,
  queueSlot,
  SCENE_COUNT,
  startQueuedClip,
} from './demoClipSet';
import type { CreateHost } from './SimulatedHost';

const INQUIRY_INTERVAL_MS = 200;
const TICK_MS = 60_000 / 124 / 24;
const TICKS_PER_BAR = 96;
const FIRST_FADER_CONTROL = 21;

/** A clip launcher that drives a Launchpad X: it sends the handshake and clock, and has a mixer. */
export const createDemoClipHost: CreateHost = (clock, send) => {
  const tracks = createDemoTracks();
  const view: DemoView = { firstScene: 0 };
  const sentLights = new Map<number, string>();
  let isDeviceFound = false;
  let isSessionShown = true;
  let nextTickMs = 0;
  let tickCount = 0;
  let cancelTimer = clock.startTimer(sendInquiry, 0);

  function sendInquiry(): void {
    cancelTimer = clock.startTimer(sendInquiry, INQUIRY_INTERVAL_MS);
    send(parseHex('F0 7E 7F 06 01 F7'));
  }

  function sendChangedLights(): void {
    for (const [ledId, [channel, paletteIndex]] of listDemoLights(tracks, view)) {
      const light = `${channel} ${paletteIndex}`;
      if (sentLights.get(ledId) === light) continue;
      sentLights.set(ledId, light);
      const encode = isButtonLed(ledId) ? encodeControlChange : encodeNoteOn;
      // A flash alternates with the color beneath it.
      if (channel === 2) send(encode(1, ledId, 0));
      send(encode(channel, ledId, paletteIndex));
    }
  }

  function sendDueTicks(): void {
    // A browser suspends timers in a hidden tab; the missed ticks are dropped.
    nextTickMs = Math.max(nextTickMs, clock.getTimeMs() - TICK_MS * TICKS_PER_BAR);
    for (; nextTickMs <= clock.getTimeMs(); nextTickMs += TICK_MS) {
      send(Uint8Array.of(TIMING_CLOCK));
      if (tickCount++ % TICKS_PER_BAR !== 0) continue;
      tracks.forEach(startQueuedClip);
      sendChangedLights();
    }
    cancelTimer = clock.startTimer(sendDueTicks, Math.ceil(nextTickMs - clock.getTimeMs()));
  }

  function showMixerPage(page: DemoView['mixerPage']): void {
    view.mixerPage = page;
    const faderPage = FADER_PAGES.find((candidate) => candidate === page);
    if (faderPage) {
      const isPan = Number(faderPage === 'pan');
      const entries = tracks.flatMap(({ paletteIndex }, index) => [
        index,
        isPan,
        FIRST_FADER_CONTROL + index,
        paletteIndex,
      ]);
      send(encodeCommand(COMMAND_IDS.faderBank, [0, isPan, ...entries]));
      tracks.forEach((track, index) => {
        const control = FIRST_FADER_CONTROL + index;
        send(encodeControlChange(DAW_CHANNELS.faderPosition, control, track[faderPage]));
      });
    }
    send(encodeCommand(COMMAND_IDS.layout, [LAYOUT_IDS[faderPage ? 'faders' : 'session']]));
  }

  function startSession(): void {
    isDeviceFound = true;
    isSessionShown = true;
    cancelTimer();
    sentLights.clear();
    send(encodeCommand(COMMAND_IDS.dawMode, [1]));
    showMixerPage(undefined);
    send(parseHex('FA'));
    tickCount = 0;
    nextTickMs = clock.getTimeMs();
    sendDueTicks();
  }

  function handlePad(padId: number): void {
    const track = tracks[getPadColumn(padId)];
    const row = getPadRow(padId);
    const togglePage = row === 0 ? getTogglePage(view) : undefined;
    if (!track) return;
    if (!togglePage) queueSlot(track, view.firstScene + GRID_SIZE - 1 - row);
    else if (togglePage === 'stop') track.queued = 'stop';
    else track[togglePage] = !track[togglePage];
  }

  function handleButton(buttonId: number): void {
    const sideIndex = SIDE_BUTTONS.indexOf(buttonId);
    if (sideIndex >= 0) {
      if (view.mixerPage) showMixerPage(MIXER_PAGES[sideIndex]);
      else queueScene(tracks, view.firstScene + sideIndex);
    } else if (buttonId === TOP_BUTTONS.session) {
      showMixerPage(isSessionShown && !view.mixerPage ? 'volume' : undefined);
      isSessionShown = true;
    } else if (buttonId === TOP_BUTTONS.note || buttonId === TOP_BUTTONS.custom) {
      isSessionShown = false;
    } else if (buttonId === TOP_BUTTONS.capture) {
      captureClips(tracks);
    } else if (buttonId === TOP_BUTTONS.up || buttonId === TOP_BUTTONS.down) {
      const step = buttonId === TOP_BUTTONS.up ? -1 : 1;
      view.firstScene = clamp(view.firstScene + step, 0, SCENE_COUNT - GRID_SIZE);
    }
  }

  function handleFader(control: number, value: number): void {
    const track = tracks[control - FIRST_FADER_CONTROL];
    const page = FADER_PAGES.find((candidate) => candidate === view.mixerPage);
    if (track && page) track[page] = value;
  }

  return {
    receive(message) {
      // As in Bitwig's extension, every inquiry reply repeats the handshake.
      if (message.join() === IDENTITY_REPLY.join()) return startSession();
      if (!isDeviceFound) return;
      const [, number = 0, value = 0] = message;
      const type = getMessageType(message);
      const channel = getMessageChannel(message);
      if (type === CONTROL_CHANGE && channel === DAW_CHANNELS.faderPosition) {
        handleFader(number, value);
      } else if (channel === DAW_CHANNELS.session && value > 0) {
        if (type === NOTE_ON) handlePad(number);
        else if (type === CONTROL_CHANGE) handleButton(number);
        sendChangedLights();
      }
    },
    stop: () => cancelTimer(),
  };
};
