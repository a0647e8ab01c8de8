import { mergeTests, type Page } from '@playwright/test';

import { LOOPBACK_ADDRESS } from '@tests/loopbackNetwork';
import { expect, openApp } from '../../support/app';
import { connectPageToFluidSynth, test as fluidSynthTest } from '../support/fluidSynthPeer';
import { QLC_FADER_ADDRESS, QLC_OSC_PORT, type QlcPeer, startQlc } from '../support/qlcPeer';
import { test as networkTest } from './pageNetwork';

const test = mergeTests(networkTest, fluidSynthTest).extend<{ qlc: QlcPeer }>({
  qlc: async ({ fluidSynth: _fluidSynth }, runTest) => {
    const qlc = await startQlc();
    await runTest(qlc);
    await qlc.stop();
  },
});

/** CC 80 from Keys recalls the next preset. Each has a program for Module and a level for Lights. */
function createRig(page: Page) {
  const lights = { oscHost: LOOPBACK_ADDRESS, oscPort: QLC_OSC_PORT, oscReceivePort: 9100 };
  return page.evaluate(
    ({ lights, oscAddress }) =>
      devHarness.stores.library.getState().updateDocument('dev-controller', (document) => {
        const edited = structuredClone(document);
        const [keys] = edited.controller.destinations;
        const output = { midiOutPort: 'fake:Monitor 2', midiOutPortName: 'Monitor 2' };
        edited.controller.destinations = [
          { ...keys, name: 'Keys' },
          { id: 'module', name: 'Module', protocol: 'midi', baseChannel: 1, ...output },
          { id: 'lights', name: 'Lights', protocol: 'osc', isOscEnabled: true, ...lights },
        ];
        const common = { trigger: 'change', valueMode: 'direct', sends: true, receives: false };
        const [program, dimmer] = edited.pages[0].modules;
        const oscArguments = [{ oscArgType: 'f' }];
        program.events = [
          { ...common, id: 'program', type: 'programChange', destinationId: 'module' },
        ];
        dimmer.events = [
          { ...common, id: 'dimmer', type: 'osc', oscAddress, oscArguments, min: 0, max: 1 },
        ];
        edited.presets = [
          {
            id: 'organ',
            slot: 1,
            name: 'Organ',
            values: { [program.id]: [19], [dimmer.id]: [127] },
          },
          {
            id: 'violin',
            slot: 2,
            name: 'Violin',
            values: { [program.id]: [40], [dimmer.id]: [0] },
          },
        ];
        const next = { ...common, id: 'next', type: 'action', trigger: 'press' };
        edited.controller.remoteMappings = [
          {
            id: 'pedal',
            source: { type: 'cc', destinationId: keys.id, number: 80 },
            events: [{ ...next, action: { kind: 'nextPreset' } }],
          },
        ];
        return edited;
      }),
    { lights, oscAddress: QLC_FADER_ADDRESS }
  );
}

test('a pedal changes the program of FluidSynth and a level in QLC+', async ({
  page,
  fluidSynth,
  qlc,
  enableRealSockets,
}) => {
  await openApp(page, { plan: 'pro', open: 'modular', modules: 2 });
  await enableRealSockets();
  await createRig(page);
  await connectPageToFluidSynth(page, fluidSynth, 'Monitor 2');
  await expect(page.getByRole('button', { name: 'Connection: 3 devices' })).toBeVisible();
  const pressPedal = () =>
    page.evaluate(() => devHarness.midi.injectMessage([0xb0, 80, 127, 0xb0, 80, 0]));

  await pressPedal();
  await expect.poll(() => fluidSynth.getPresetName(1)).toBe('Church Organ');
  await expect.poll(qlc.getLevel).toBe(255);

  await pressPedal();
  await expect.poll(() => fluidSynth.getPresetName(1)).toBe('Violin');
  await expect.poll(qlc.getLevel).toBe(0);
});
