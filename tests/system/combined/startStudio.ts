import fc from 'fast-check';

import { clearPreset } from '@/core/controllers/modular/presetEdits';
import type { ModularModel } from '@/core/controllers/modular/modularModel';
import { removeDestination } from '@/core/document/destinations/destinations';
import { flushPromises } from '../../manualClock';
import { startStageRig } from '../../stageRig';
import { createReceiverModel } from '../soak/receiverModel';
import { openSoakWindow } from '../soak/soakWindow';
import { connectSynth } from './simulatedSynth';
import {
  addStudioLayout,
  BUTTON_LABELS,
  NOTE_LABELS,
  PAGE_RULE_CC,
  PARAMETER_LABELS,
  SOUNDS,
} from './studioLayout';

const PORT_NAMES = ['Monitor', 'Keyboard'];
const THRU_NOTES = [60, 64];
/** Longer than a fade, a paced recall and the timeout of a patch request. */
const SETTLE_MS = 3_000;

/** The studio layout on screen, on the real runtime, with independent receivers on its ports. */
export async function startStudio() {
  const rig = await startStageRig([], addStudioLayout);
  const { clock, services, stores, runtime, id } = rig;
  const { midi } = services;
  midi.addPort('Keyboard');
  const model = runtime.model as ModularModel;
  const window = await openSoakWindow(stores, clock, id);
  const synth = connectSynth(midi, clock, 'Monitor');
  const receivers = new Map(PORT_NAMES.map((name) => [name, createReceiverModel('synthesizer')]));
  midi.addSendListener((message, portName) => receivers.get(portName)!.receive(message));
  const problems: string[] = [];
  model.onAppRequest((request) => request.type === 'problem' && problems.push(request.message));
  const editDocument = (edit) => stores.library.getState().updateDocument(id, edit);

  /** Each label has its own pointer. Does nothing unless the control is on the page that shows. */
  function touchControl(phase: 'down' | 'up', label: string) {
    const frame = window.renderFrame().controls.find(({ key }) => key === label)?.frame;
    if (!frame && phase === 'down') return;
    const { x = 0, y = 0, width = 0, height = 0 } = frame ?? {};
    const touch = { id: NOTE_LABELS.indexOf(label), x: x + width / 2, y: y + height * 0.8 };
    window.router.routeTouches(phase, [touch], clock.getTimeMs());
  }

  const commands = {
    wait: (durationMs: number) => clock.advance(durationMs),
    tap(label: string) {
      const state = model.findModuleState(label);
      if (state) model.pressModule(state, 1).release();
    },
    /** `value` is in 0..127. */
    drag(label: string, value: number) {
      const state = model.findModuleState(label);
      const touch = state && model.beginValueTouch(state);
      touch?.setPositions([value / 127]);
      touch?.release();
    },
    press: (label: string) => touchControl('down', label),
    lift: (label: string) => touchControl('up', label),
    recallPreset: (slot: number) => model.recallPreset(slot),
    selectSong: (name: string) => model.songs.selectSong(`${name}-song`),
    selectSynthPatch: synth.selectPatch,
    pressPedal: () => rig.receiveHex('B0 50 7F B0 50 00', 'Keyboard'),
    playThru: (note: number, velocity: number) =>
      midi.injectMessage([0x90, note, velocity], 'Keyboard'),
    sendPageRule: (pageIndex: number) =>
      midi.injectMessage([0xb0, PAGE_RULE_CC, pageIndex + 1], 'Keyboard'),
    panic: () => runtime.panic(),
    dropPort: (portName: string) => midi.dropPort(portName),
    restorePort: (portName: string) => midi.restorePort(portName),
    refund() {
      services.billing.ownedProductIds = [];
      return stores.plan.getState().refreshEntitlements();
    },
    deleteModule: (label: string) =>
      editDocument((document) => ({
        ...document,
        pages: document.pages.map((page) => ({
          ...page,
          modules: page.modules.filter((module) => module.id !== label),
        })),
      })),
    removeDevice: (destinationId: string) =>
      rig.editController((controller) => removeDestination(controller, destinationId)),
    clearPreset: (slot: number) => editDocument((document) => clearPreset(document, slot)),
  };

  async function runSteps(...steps: StudioStep[]) {
    for (const [name, ...parameters] of steps) {
      await commands[name](...parameters);
      await flushPromises();
      window.renderFrame();
    }
  }

  return {
    ...rig,
    model,
    synth,
    problems,
    runSteps,
    /** Lifts every finger and key, restores the ports, and waits for what is scheduled. */
    settle: () =>
      runSteps(
        ...NOTE_LABELS.map((label): StudioStep => ['lift', label]),
        ...THRU_NOTES.map((note): StudioStep => ['playThru', note, 0]),
        ...PORT_NAMES.map((name): StudioStep => ['restorePort', name]),
        ['wait', SETTLE_MS]
      ),
    listHeld: () => [...receivers.values()].flatMap((receiver) => receiver.listHeld()),
    /** The parameters whose control shows another value than the synthesizer has. */
    listMismatches() {
      const values = model.getPresetValues();
      return PARAMETER_LABELS.flatMap((label, index) => {
        const [shown, actual] = [values[label]?.[0], synth.parameters[index]];
        const isSame = shown === undefined || Math.abs(Number(shown) - actual) <= 0.5;
        return isSame ? [] : `${label} shows ${shown}, and is ${actual}`;
      });
    },
  };
}

/** The name of one of `commands`, and its parameters. */
export type StudioStep = [name: string, ...parameters: unknown[]];

const createStep = (name: string, ...parameters: fc.Arbitrary<unknown>[]) =>
  fc.tuple(fc.constant(name), ...parameters) as fc.Arbitrary<StudioStep>;
const slot = fc.integer({ min: 1, max: SOUNDS.length });
const portName = fc.constantFrom(...PORT_NAMES);

export const waitStep = createStep('wait', fc.constantFrom(1, 8, 20, 45, 120, 400));

/** What a musician and the devices do while nothing fails. A refund must not change any of it. */
export const playingStep = fc.oneof(
  { weight: 4, arbitrary: waitStep },
  { weight: 4, arbitrary: createStep('tap', fc.constantFrom(...BUTTON_LABELS)) },
  {
    weight: 2,
    arbitrary: createStep('drag', fc.constantFrom('Morph', 'Macro', 'P1', 'P63'), fc.nat(127)),
  },
  createStep('press', fc.constantFrom(...NOTE_LABELS)),
  createStep('lift', fc.constantFrom(...NOTE_LABELS)),
  createStep('recallPreset', slot),
  createStep('pressPedal'),
  createStep('playThru', fc.constantFrom(...THRU_NOTES), fc.constantFrom(0, 100)),
  createStep('sendPageRule', fc.nat(1)),
  createStep('refund')
);

/** A sequence has one kind, because a reply cannot be told from a dump that crosses its request. */
export const DUMP_STEPS = {
  requested: fc.constant<StudioStep>(['tap', 'GetPatch']),
  unrequested: createStep('selectSynthPatch', fc.nat(127)),
};

export const deletingStep = fc.oneof(
  createStep('deleteModule', fc.constantFrom('P1', 'P20', 'Morph', 'GetPatch', ...NOTE_LABELS)),
  createStep('clearPreset', slot)
);

export const deviceRemovalStep = createStep('removeDevice', fc.constantFrom('synth', 'keys'));

export const interruptingStep = fc.oneof(
  createStep('panic'),
  createStep('dropPort', portName),
  createStep('restorePort', portName)
);
