import type { StarterEvent } from '@/content/starters/starterBuilder';
import type { ModularModel } from '@/core/controllers/modular/modularModel';
import { createPageScene } from '@/core/controllers/modular/scene/pageScene';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { createPortDestination, startClockRig } from '../clockRig';
import { flushPromises } from '../manualClock';
import { createFixtureModule, createFixturePage } from '../modularFixtures';

const TO_KEYS: StarterEvent = { type: 'cc' };
const TO_MODULE: StarterEvent = { type: 'cc', destinationId: 'module' };

const createFader = (x: number, events: StarterEvent[]) =>
  createFixtureModule('fader', 'Level', [x, 3, 6, 20], { events });

/** A panel, 20 wide, behind `otherModules`. "Keys" is on Monitor, and "Module" on Monitor 2. */
async function startRig(otherModules: ControlModule[]) {
  const modules = [
    createFixtureModule('panel', 'Rack', [0, 0, 20, 30], {
      caption: 'Ch 3',
      showsConnection: true,
    }),
    ...otherModules,
  ];
  const destinations = [
    createPortDestination('keys', 'Monitor'),
    createPortDestination('module', 'Monitor 2'),
  ];
  const { runtime, midi } = await startClockRig({ destinations, modules });
  const options = { middleC: 'C3', connections: runtime } as const;
  const scene = createPageScene(
    runtime.model as ModularModel,
    createFixturePage('Main', modules),
    options
  );
  async function dropModulePort() {
    midi.dropPort('Monitor 2');
    await flushPromises();
  }
  return { scene, panel: scene.controls[0]!, dropModulePort };
}

const startPanelRig = (events: StarterEvent[]) => startRig([createFader(1, events)]);

test('the dot is green beside the caption while the device is connected', async () => {
  const { panel } = await startPanelRig([TO_MODULE]);
  expect(panel.getVisual(0)).toMatchObject({ connectionDot: 'connected', detail: 'Ch 3' });
});

test('the dot is red when one of two devices is lost', async () => {
  const { panel, dropModulePort } = await startPanelRig([TO_KEYS, TO_MODULE]);
  await dropModulePort();
  expect(panel.getVisual(0)).toMatchObject({ connectionDot: 'lost', detail: 'Missing' });
});

test('the dot stays green when a device that the panel does not use is lost', async () => {
  const { panel, dropModulePort } = await startPanelRig([TO_KEYS]);
  await dropModulePort();
  expect(panel.getVisual(0)).toMatchObject({ connectionDot: 'connected' });
});

test('the dot is a ring when no control on the panel has a device', async () => {
  const { panel } = await startPanelRig([]);
  expect(panel.getVisual(0)).toMatchObject({ connectionDot: 'closed', detail: 'No device' });
});

test('the dot shows the device of a fader elsewhere that a graph on the panel moves', async () => {
  const fader = createFader(30, [TO_MODULE]);
  const stages = [{ levelId: fader.id }, {}, {}, {}];
  const graph = createFixtureModule('rateLevel', 'Amp', [1, 3, 18, 20], { stages });
  const { panel } = await startRig([graph, fader]);
  expect(panel.getVisual(0)).toMatchObject({ connectionDot: 'connected' });
});

test('a loss redraws the panel', async () => {
  const { scene, panel, dropModulePort } = await startPanelRig([TO_MODULE]);
  const invalidate = jest.fn();
  scene.subscribe(invalidate);
  await dropModulePort();
  expect(invalidate).toHaveBeenCalledWith(panel.key);
});

test('a screen reader hears the state', async () => {
  const { panel } = await startPanelRig([TO_MODULE]);
  expect(panel.accessibility?.[0]?.getState().text).toBe('Connected');
});
