import { DX7_SETTINGS, createDx7Pages } from '@/content/starters/dx7';
import { createNamedSteps, type StarterFields } from '@/content/starters/starterBuilder';
import { canRandomize, isRandomized } from '@/core/controllers/modular/soundDesign/randomizeRules';
import { MAX_STEP_LIST_ENTRIES } from '@/core/common/limits';
import { changeTableRows } from '@/core/editor/table/tableEdit';
import { createActionEvent } from '@/core/eventTypes/actionEvents';
import type { Action } from '@/core/eventTypes/actions/actionSchema';
import { createFixtureId, createFixtureModule, createFixturePage } from '../modularFixtures';
import { createDx7Dump } from '../sysexFixtures';
import { startSysexRig } from '../sysexRig';

const COMPARE = { kind: 'compare' } as const;
const UNDO = { kind: 'undoRandomize' } as const;

const createKnob = (label: string, x: number, fields: StarterFields) =>
  createFixtureModule('knob', label, [x, 4, 9, 10], { defaultValues: [27], ...fields });

async function startRig(...parameters: Parameters<typeof startSysexRig>) {
  const rig = await startSysexRig(...parameters);
  /** Returns what the action sent. */
  function runAction(action: Action) {
    rig.clock.advance(1_000);
    rig.sent.length = 0;
    rig.model.eventLists.press([createActionEvent('a', action, { trigger: 'press' })]).release();
    rig.clock.advance(1_000);
    return rig.listHex();
  }
  return { ...rig, runAction };
}

afterEach(() => jest.restoreAllMocks());

describe('Compare', () => {
  async function startEditedRig() {
    const modules = [createKnob('Cutoff', 0, { cc: 74 }), createKnob('Resonance', 10, { cc: 71 })];
    const values = { [modules[0]!.id]: [10], [modules[1]!.id]: [20] };
    const rig = await startRig(modules, {}, [{ id: 'preset', slot: 1, name: 'Pad', values }]);
    rig.model.recallPreset(1);
    rig.enterValue('Cutoff', 100);
    return rig;
  }

  test('sends only what differs from the recalled preset', async () => {
    expect((await startEditedRig()).runAction(COMPARE)).toEqual(['B0 4A 0A']);
  });

  test('returns to the edits the second time', async () => {
    const rig = await startEditedRig();
    rig.runAction(COMPARE);
    expect(rig.runAction(COMPARE)).toEqual(['B0 4A 64']);
  });

  test('keeps a control that was moved during the comparison', async () => {
    const rig = await startEditedRig();
    rig.runAction(COMPARE);
    rig.enterValue('Cutoff', 50);
    rig.runAction(COMPARE);
    expect(rig.getRawValue('Cutoff')).toBe(50);
  });

  test('sends the value of the patch that was read', async () => {
    const rig = await startRig(createDx7Pages(createFixtureId)[0]!.modules, DX7_SETTINGS);
    rig.receive(createDx7Dump(Array(145).fill(1), 'ONES      '));
    rig.enterValue('Algorithm', 31);
    expect(rig.runAction(COMPARE)).toEqual(['F0 43 10 01 06 01 F7']);
  });

  test('lights its button while the original sounds', async () => {
    const rig = await startRig(createDx7Pages(createFixtureId)[0]!.modules, DX7_SETTINGS);
    rig.receive(createDx7Dump(Array(145).fill(1), 'ONES      '));
    rig.enterValue('Algorithm', 31);
    rig.runAction(COMPARE);
    expect(rig.getVisual('Compare')).toMatchObject({ isLit: true });
    rig.runAction(COMPARE);
    expect(rig.getVisual('Compare')).toMatchObject({ isLit: false });
  });

  test('explains that there is no original', async () => {
    const rig = await startRig([createKnob('Cutoff', 0, { cc: 74 })]);
    rig.runAction(COMPARE);
    expect(rig.messages).toEqual(['Get a patch or recall a preset first, then compare.']);
  });
});

describe('Compare on a DX7', () => {
  const { modules } = createDx7Pages(createFixtureId)[0]!;
  const PARAMETERS = Array(145).fill(1);

  /** The algorithm was read as 1 and edited to 31. The original sounds. */
  async function startComparingRig() {
    const rig = await startRig(modules, DX7_SETTINGS);
    rig.receive(createDx7Dump(PARAMETERS, 'ONES'));
    rig.enterValue('Algorithm', 31);
    rig.runAction(COMPARE);
    return rig;
  }

  async function restartRig({ model }: Awaited<ReturnType<typeof startRig>>) {
    const rig = await startRig(modules, DX7_SETTINGS);
    rig.model.restoreLiveState?.(JSON.parse(JSON.stringify(model.getLiveState?.())));
    return rig;
  }

  test('returns to the edits after a restart', async () => {
    const rig = await restartRig(await startComparingRig());
    expect(rig.runAction(COMPARE)).toEqual(['F0 43 10 01 06 1F F7']);
  });

  test('plays the original after a restart during which the edits sounded', async () => {
    const before = await startComparingRig();
    before.runAction(COMPARE);
    expect((await restartRig(before)).runAction(COMPARE)).toEqual(['F0 43 10 01 06 01 F7']);
  });

  test('has no original after a restart with other modules', async () => {
    const before = await startComparingRig();
    before.runAction(COMPARE);
    const rig = await startRig([createKnob('Cutoff', 0, { cc: 74 })]);
    rig.model.restoreLiveState?.(before.model.getLiveState?.());
    rig.runAction(COMPARE);
    expect(rig.messages).toEqual(['Get a patch or recall a preset first, then compare.']);
  });

  test('is still lit after a restart', async () => {
    const rig = await restartRig(await startComparingRig());
    expect(rig.getState('Compare').isComparing).toBe(true);
  });

  test('still has the original after a restart', async () => {
    const rig = await restartRig(await startComparingRig());
    rig.runAction(COMPARE);
    expect(rig.runAction(COMPARE)).toEqual(['F0 43 10 01 06 01 F7']);
  });

  test('keeps the edits when the voice that sounds is read again', async () => {
    const rig = await startComparingRig();
    rig.enterValue('Feedback', 5);
    rig.receive(createDx7Dump(PARAMETERS.with(135, 5), 'ONES'));
    expect(rig.runAction(COMPARE)).toEqual(['F0 43 10 01 06 1F F7']);
  });

  test('ends when another voice arrives', async () => {
    const rig = await startComparingRig();
    rig.receive(createDx7Dump(PARAMETERS.with(135, 5), 'OTHER'));
    expect(rig.runAction(COMPARE)).toEqual([]);
  });

  test('has the value that was read while a finger held the control', async () => {
    const rig = await startRig(modules, DX7_SETTINGS);
    rig.press('OP1 Level');
    rig.receive(createDx7Dump(PARAMETERS, 'ONES'));
    rig.move('OP1 Level', 0.5, 3);
    rig.lift();
    expect(rig.runAction(COMPARE)).toEqual(['F0 43 10 00 79 01 F7']);
  });
});

describe('Randomize', () => {
  /** Every random value is the highest. Only "Outside" is not on the panel. */
  async function startPanelRig(fields: StarterFields = {}) {
    const panel = createFixtureModule('panel', 'Filter', [0, 0, 40, 20]);
    const knobs = [
      createKnob('Cutoff', 1, { cc: 74, ...fields }),
      createKnob('Outside', 50, { cc: 71 }),
    ];
    const rig = await startRig([panel, ...knobs]);
    jest.spyOn(Math, 'random').mockReturnValue(0.999);
    const randomize = (amountPercent: number) =>
      rig.runAction({ kind: 'randomizePanel', targetId: panel.id, amountPercent });
    return { ...rig, randomize };
  }

  test('moves the controls of a panel by the amount', async () => {
    expect((await startPanelRig()).randomize(25)).toEqual(['B0 4A 34']);
  });

  test('moves every control of a page', async () => {
    const rig = await startPanelRig();
    const [document] = rig.app.stores.library.getState().documents.values();
    const targetId = document!.pages[0]!.id;
    expect(rig.runAction({ kind: 'randomizePage', targetId, amountPercent: 100 })).toEqual([
      'B0 4A 7F',
      'B0 47 7F',
    ]);
  });

  test('moves a control outside the panel that a graph on the panel shows', async () => {
    const rate = createKnob('Rate', 50, { cc: 73 });
    const panel = createFixtureModule('panel', 'Amp', [0, 0, 44, 26]);
    const stages = [{ rateId: rate.id }, {}, {}, {}];
    const graph = createFixtureModule('rateLevel', 'Envelope', [1, 3, 40, 20], { stages });
    const rig = await startRig([panel, graph, rate]);
    jest.spyOn(Math, 'random').mockReturnValue(0.999);
    const action = { kind: 'randomizePanel', targetId: panel.id, amountPercent: 100 } as const;
    expect(rig.runAction(action)).toEqual(['B0 49 7F']);
  });

  test('leaves the release levels of a DX7, at which a note would sound forever', () => {
    const modules = createDx7Pages(createFixtureId).flatMap((page) => page.modules);
    const releaseLevels = modules.filter(({ label }) => /^OP\d L4$/.test(label));
    expect(releaseLevels.map(isRandomized)).toEqual(Array(6).fill(false));
  });

  test('is undone step by step', async () => {
    const rig = await startPanelRig();
    rig.randomize(25);
    rig.randomize(100);
    expect([rig.runAction(UNDO), rig.runAction(UNDO), rig.runAction(UNDO)]).toEqual([
      ['B0 4A 34'],
      ['B0 4A 1B'],
      [],
    ]);
  });

  test.each(['isExcludedFromRandomize', 'isExcludedFromPresets', 'startsUnknown'])(
    'leaves a module with %s',
    async (flag) => {
      expect((await startPanelRig({ [flag]: true })).randomize(100)).toEqual([]);
    }
  );

  test.each<[string, StarterFields]>([
    ['Out', { cc: 7 }],
    ['Sound', { events: [{ type: 'programChange' }] }],
    ['Amp volume', { cc: 20 }],
    [
      'Piano',
      { events: [{ type: 'sysex', sysexHex: 'F0 41 {id} 42 12 [40 11 19 VV] {negsum} F7' }] },
    ],
    ['Strings', { events: [{ type: 'sysex', sysexHex: 'F0 43 {10+id} 4C 08 00 0B VV F7' }] }],
  ])('never touches the volume or program "%s"', (label, fields) => {
    expect(canRandomize(createKnob(label, 0, fields))).toBe(false);
  });
});

test.each([
  [MAX_STEP_LIST_ENTRIES, 'applied'],
  [MAX_STEP_LIST_ENTRIES + 1, 'refused'],
])('pasting %i named values is %s', (count, status) => {
  const module = createKnob('Wave', 0, { max: 2_000, stepList: createNamedSteps(['A', 'B']) });
  const page = createFixturePage('Main', [module]);
  const rows = Array.from({ length: count }, (_, index) => ({ label: `Wave ${index}` }));
  const target = { kind: 'steps', moduleId: module.id } as const;
  const edit = changeTableRows(page.id, target, { startIndex: 0, rows });
  const layout = { themeId: 'default' as const, baseChannel: 1, pages: [page] };
  expect(edit(layout, { plan: 'pro', createId: createFixtureId }).status).toBe(status);
});
