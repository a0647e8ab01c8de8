import { DEMO_SYNTHS, type DemoKnob, listSweepValues } from '@dev/hosts/demoSynths';
import { createPage } from '@/core/document/createDocument';
import type { ControllerPage } from '@/core/document/documentSchema';
import { listModuleProblems } from '@/core/document/validation/moduleValidation';
import { applyLearnedMessage } from '@/core/editor/learn/applyLearnedMessage';
import { createControlLearner, type LearnListeners } from '@/core/editor/learn/controlLearner';
import { SYSEX_LEARN_PAUSE_MS } from '@/core/editor/learn/learnSysex';
import { addTurnedModules } from '@/core/editor/turning/addTurnedModules';
import type { TurnedParameter } from '@/core/editor/learn/TurnedParameter';
import { createParameterLearner } from '@/core/editor/turning/parameterLearner';
import { formatHex } from '@/core/protocols/midi/hex';
import { createPortDestination } from '../clockRig';
import { createFixtureId, createFixtureModule, createFixturePage } from '../modularFixtures';
import { startSysexRig } from '../sysexRig';

const CONTROLLER = { destinations: [createPortDestination('synth', 'Monitor')] };

async function startListening() {
  const rig = await startSysexRig([]);
  const { stores } = rig.app;
  const [controllerId] = stores.runtime.getState().runtimes.keys();
  function turnKnob(knob: DemoKnob) {
    for (const value of listSweepValues(knob)) {
      for (const message of knob.encodeValue(value)) rig.midi.injectMessage(message);
      rig.clock.advance(10);
    }
  }
  return { ...rig, controllerId: controllerId!, turnKnob, ...stores.runtime.getState() };
}

/** There is no pause between two knobs. */
async function turnKnobs(knobs: DemoKnob[]) {
  const { clock, controllerId, onTraffic, turnKnob } = await startListening();
  let parameters: TurnedParameter[] = [];
  const learner = createParameterLearner(clock, controllerId, (state) => ({ parameters } = state));
  onTraffic(learner.receiveTraffic);
  knobs.forEach(turnKnob);
  clock.advance(500);
  return parameters.map((parameter, index) => ({ parameter, label: knobs[index]?.name ?? '' }));
}

function buildPages(
  namedParameters: Awaited<ReturnType<typeof turnKnobs>>,
  page: ControllerPage = createPage('page', 'Main'),
  plan: 'pro' | 'daw' = 'pro'
) {
  const layout = { themeId: 'default' as const, baseChannel: 1, pages: [page] };
  const context = { ...CONTROLLER, plan, createId: createFixtureId };
  const result = addTurnedModules(page.id, namedParameters)(layout, context);
  return { result, pages: result.status === 'applied' ? result.layout.pages : [] };
}

describe.each(Object.entries(DEMO_SYNTHS))('%s', (_portName, knobs) => {
  test('gives one valid module for each knob, with its range', async () => {
    const { modules } = buildPages(await turnKnobs(knobs)).pages[0]!;
    expect(modules.map(({ label, min, max }) => [label, min, max])).toEqual(
      knobs.map(({ name, min, max }) => [name, min, max])
    );
    expect(modules.flatMap((module) => listModuleProblems(module))).toEqual([]);
  });

  test('gives controls that send exactly what the synthesizer sent', async () => {
    const rig = await startSysexRig(buildPages(await turnKnobs(knobs)).pages[0]!.modules);
    for (const knob of knobs) {
      for (const value of listSweepValues(knob)) {
        rig.sent.length = 0;
        rig.enterValue(knob.name, value);
        rig.clock.advance(100);
        expect(rig.listHex()).toEqual(knob.encodeValue(value).map((bytes) => formatHex(bytes)));
      }
    }
  });
});

test('a signed value keeps its bytes', async () => {
  const encodeValue = (value: number) => [[0xf0, 0x7d, 0x01, value & 0x7f, 0xf7]];
  const { pages } = buildPages(await turnKnobs([{ name: 'Pan', min: -12, max: 12, encodeValue }]));
  const rig = await startSysexRig(pages[0]!.modules);
  rig.enterValue('Pan', 0);
  expect(rig.listHex()).toEqual(['F0 7D 01 74 F7']);
});

describe('the page', () => {
  const knobs = DEMO_SYNTHS['Demo Roland'];

  test('that has modules stays as it is', async () => {
    const page = createFixturePage('Main', [createFixtureModule('fader', 'Level', [0, 0, 6, 20])]);
    const { pages } = buildPages(await turnKnobs(knobs), page);
    expect(pages[0]).toBe(page);
    expect(pages[1]!.modules).toHaveLength(knobs.length);
  });

  test('continues on another when it is full', async () => {
    const page = { ...createPage('page', 'Main'), width: 30, height: 30 };
    const { pages } = buildPages(await turnKnobs(knobs), page);
    expect(pages.map(({ modules }) => modules.length)).toEqual([4, 1]);
  });

  test('needs PRO', async () => {
    const { result } = buildPages(await turnKnobs(knobs), undefined, 'daw');
    expect(result).toEqual({ status: 'locked', feature: 'synthEditing' });
  });
});

describe('Learn', () => {
  async function startLearning() {
    const rig = await startListening();
    const onLearn = jest.fn<void, Parameters<LearnListeners['onLearn']>>();
    const listeners = { onLearn, onReselectionRequest: jest.fn() };
    rig.onTraffic(createControlLearner(rig.clock, rig.controllerId, listeners).receiveTraffic);
    return { ...rig, onLearn };
  }

  test('gives an event the template and the range of a SysEx knob', async () => {
    const { turnKnob, clock, onLearn } = await startLearning();
    turnKnob(DEMO_SYNTHS['Demo Roland'][2]!);
    clock.advance(SYSEX_LEARN_PAUSE_MS);
    const module = createFixtureModule('knob', 'Tune', [0, 0, 9, 10], { cc: 1 });
    const owner = { module, baseChannel: 1, min: 0, max: 127 };
    expect(
      applyLearnedMessage(module.events[0]!, onLearn.mock.calls[0]![0], owner, CONTROLLER)
    ).toMatchObject({
      type: 'sysex',
      sysexHex: 'F0 41 10 42 12 [40 00 00 {v:12-15} {v:8-11} {v:4-7} {v:0-3}] {negsum} F7',
      min: 24,
      max: 2024,
    });
  });

  test('ignores SysEx that never changes', async () => {
    const { receive, clock, onLearn } = await startLearning();
    receive('F0 00 00 66 14 00 F7');
    clock.advance(SYSEX_LEARN_PAUSE_MS);
    expect(onLearn).not.toHaveBeenCalled();
  });
});
