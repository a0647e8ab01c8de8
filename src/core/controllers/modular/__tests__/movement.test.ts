import { createPortDestination, startClockRig } from '@tests/clockRig';
import { createFixtureModule } from '@tests/modularFixtures';
import { copyDocument } from '@/core/document/copyWithNewIds';
import { findDocumentProblems } from '@/core/document/validation/documentValidation';
import { createActionEvent } from '@/core/eventTypes/actionEvents';
import { DEFAULT_LFO } from '@/core/moduleKinds/lfoSchema';

const CABLE_BYTES_PER_SECOND = 3_125;

const createControl = (kind, id, fields = {}) => ({
  ...createFixtureModule(kind, id, [0, 0, 10, 10], fields),
  id,
});
const createLfoFader = (lfo = {}, fields = {}, id = 'wobble') =>
  createControl('fader', id, {
    cc: 74,
    defaultValues: [64],
    lfo: { ...DEFAULT_LFO, rateHz: 1, ...lfo },
    ...fields,
  });
const createPreset = (slot, values, fields = {}) => ({
  id: `preset-${slot}`,
  slot,
  name: `Sound ${slot}`,
  values,
  ...fields,
});
const createLfoFaders = (count, lfo = {}) =>
  Array.from({ length: count }, (_, index) => createLfoFader(lfo, { cc: index }, `lfo-${index}`));

async function startRig(modules, presets = [], destinations?) {
  const rig = await startClockRig({ modules, presets, destinations });
  const { model } = rig.runtime;
  const listValues = (prefix) =>
    rig.listHex().flatMap((hex) => (hex.startsWith(prefix) ? parseInt(hex.slice(-2), 16) : []));
  function touchControl(id, ...positions) {
    const touch = model.beginValueTouch(model.findModuleState(id));
    touch.setPositions(positions);
    return touch;
  }
  function moveControl(id, ...positions) {
    touchControl(id, ...positions).release();
    rig.clock.advance(50);
  }
  const getDocument = () => [...rig.app.stores.library.getState().documents.values()][0];
  return { ...rig, model, listValues, touchControl, moveControl, getDocument };
}

function getPeakBytesPerSecond(sent) {
  const countBytes = (startMs) =>
    sent
      .filter(({ timeMs }) => timeMs >= startMs && timeMs < startMs + 1_000)
      .reduce((count, { hex }) => count + hex.split(' ').length, 0);
  return Math.max(...[...new Set(sent.map(({ timeMs }) => timeMs))].map(countBytes));
}

const getRange = (values) => [Math.min(...values), Math.max(...values)];

describe('an LFO', () => {
  test('swings by its depth around the value', async () => {
    const rig = await startRig([createLfoFader()]);
    rig.clock.advance(1_000);
    expect(getRange(rig.listValues('B0 4A'))).toEqual([32, 95]);
  });

  test('keeps its whole depth at the end of the range', async () => {
    const rig = await startRig([createLfoFader({}, { defaultValues: [0] })]);
    rig.clock.advance(1_000);
    expect(getRange(rig.listValues('B0 4A'))).toEqual([0, 63]);
  });

  test('follows the tempo when its rate is in beats', async () => {
    const rig = await startRig([
      createLfoFader({ shape: 'square', rateMode: 'beats', beatCount: 1 }),
    ]);
    rig.midiClock.setTempo(60);
    rig.midiClock.start();
    rig.clock.advance(1_900);
    expect(rig.listValues('B0 4A')).toEqual([95, 32, 95, 32]);
  });

  test('moves only its axis', async () => {
    const lfo = { ...DEFAULT_LFO, axisIndex: 1 };
    const rig = await startRig([createControl('xy', 'pad', { cc: [1, 2], lfo })]);
    rig.clock.advance(500);
    expect(new Set(rig.listHex().map((hex) => hex.slice(0, 5)))).toEqual(new Set(['B0 02']));
  });

  test('never moves a spring control', async () => {
    const rig = await startRig([createLfoFader({}, { hasSpringReturn: true })]);
    rig.clock.advance(500);
    expect(rig.sent).toEqual([]);
  });

  test('yields to a finger', async () => {
    const rig = await startRig([createLfoFader()]);
    rig.touchControl('wobble', 0.7);
    rig.clock.advance(1_000);
    expect(rig.listHex()).toEqual(['B0 4A 59']);
  });

  test('goes on around the value that the finger left', async () => {
    const rig = await startRig([createLfoFader({ depth: 20 })]);
    rig.moveControl('wobble', 0.8);
    rig.clock.advance(2_000);
    expect(getRange(rig.listValues('B0 4A'))).toEqual([89, 114]);
  });

  test('is stored at its center, also when the device echoes', async () => {
    const rig = await startRig([createLfoFader()]);
    rig.clock.advance(250);
    rig.receive('B0 4A 5F');
    expect(rig.model.getPresetValues()).toEqual({ wobble: [63.5] });
  });

  test('does not cause saves', async () => {
    const rig = await startRig([createLfoFader()]);
    const onChange = jest.fn();
    rig.model.onLiveStateChange(onChange);
    rig.clock.advance(1_000);
    expect(onChange).not.toHaveBeenCalled();
  });

  test.each([
    ['Panic', (rig) => rig.runtime.panic()],
    ['leaving', (rig) => rig.detachView()],
  ])('returns to its center and stops at %s', async (_name, act) => {
    const rig = await startRig([createLfoFader()]);
    rig.clock.advance(250);
    rig.sent.length = 0;
    act(rig);
    rig.clock.advance(1_000);
    expect(rig.listValues('B0 4A')).toEqual([64]);
  });

  test('starts again after Panic when its control is moved', async () => {
    const rig = await startRig([createLfoFader()]);
    rig.runtime.panic();
    rig.moveControl('wobble', 0.6);
    rig.clock.advance(1_000);
    expect(rig.listValues('B0 4A').length).toBeGreaterThan(30);
  });

  test('cannot be saved on a module that sends programs', async () => {
    const rig = await startRig([]);
    const modules = [createLfoFader({}, { events: [{ type: 'programChange' }] })];
    const document = rig.getDocument();
    expect(
      findDocumentProblems({ ...document, pages: [{ ...document.pages[0], modules }] })
    ).toMatchObject([{ message: expect.stringContaining('An LFO cannot') }]);
  });

  test('is refused as the 33rd', async () => {
    const document = (await startRig([])).getDocument();
    const pages = [{ ...document.pages[0], modules: createLfoFaders(33) }];
    expect(findDocumentProblems({ ...document, pages })).toMatchObject([
      { message: 'A controller can run at most 32 LFOs.' },
    ]);
  });
});

describe('a fade', () => {
  const MODULES = [
    createControl('fader', 'level', { cc: 7 }),
    createControl('knob', 'wave', { cc: 70, steps: 4 }),
    createControl('stepper', 'program', { events: [{ type: 'programChange' }] }),
  ];
  const PRESETS = [
    createPreset(1, { level: [100], wave: [127], program: [5] }, { fadeMs: 1_000 }),
    createPreset(2, { level: [10] }),
  ];

  async function startFade(elapsedMs, modules = MODULES) {
    const rig = await startRig(modules, PRESETS);
    rig.model.recallPreset(1);
    rig.clock.advance(elapsedMs);
    return rig;
  }

  test('sends the program first', async () => {
    expect((await startFade(0)).listHex()).toEqual(['C0 05']);
  });

  test('is halfway after half its time, and exact at its end', async () => {
    const rig = await startFade(510);
    expect(rig.listValues('B0 07').at(-1)).toBe(51);
    rig.clock.advance(600);
    expect(rig.listValues('B0 07').at(-1)).toBe(100);
  });

  test('switches a stepped value midway', async () => {
    const rig = await startFade(490);
    expect(rig.listValues('B0 46')).toEqual([]);
    rig.clock.advance(600);
    expect(rig.listValues('B0 46')).toEqual([127]);
  });

  test.each([
    ['a finger', (rig) => rig.moveControl('level', 10 / 127)],
    ['another recall', (rig) => rig.model.recallPreset(2)],
  ])('gives way to %s', async (_name, act) => {
    const rig = await startFade(500);
    act(rig);
    rig.clock.advance(1_000);
    expect(rig.listValues('B0 07').at(-1)).toBe(10);
  });

  test('goes on after leaving', async () => {
    const rig = await startFade(500);
    rig.detachView();
    rig.clock.advance(600);
    expect(rig.listValues('B0 07').at(-1)).toBe(100);
  });

  test('jumps to its end in the background, where timers stop', async () => {
    const rig = await startFade(500);
    rig.detachView();
    rig.app.services.windows.setAppActive(false);
    expect(rig.listValues('B0 07').at(-1)).toBe(100);
  });

  test('stays where Panic found it', async () => {
    const rig = await startFade(510);
    rig.runtime.panic();
    rig.clock.advance(1_000);
    expect(rig.listValues('B0 07').at(-1)).toBe(51);
  });

  test('runs no link, so that the target ends at its own stored value', async () => {
    const link = createActionEvent('link', { kind: 'setModule', targetId: 'level' });
    const macro = { ...createControl('knob', 'wave'), events: [link] };
    const rig = await startFade(1_100, [MODULES[0], macro]);
    expect(rig.listValues('B0 07').at(-1)).toBe(100);
  });
});

describe('a morph', () => {
  const TARGETS = [
    createControl('fader', 'level', { cc: 7 }),
    createControl('button', 'chorus', { cc: 93, buttonMode: 'toggle' }),
    createControl('button', 'drone', { buttonMode: 'toggle', events: [{ type: 'note' }] }),
    createControl('stepper', 'program', { events: [{ type: 'programChange' }] }),
    createControl('fader', 'master', { cc: 11, isExcludedFromPresets: true }),
  ];
  const PRESETS = [0, 100, 40, 60].map((level, index) => {
    const others = [index === 0 ? 0 : 127];
    const values = { chorus: others, drone: others, program: others, master: others };
    return createPreset(index + 1, { level: [level], ...values });
  });
  const createMorphControl = (kind, slots) =>
    createControl(kind, 'morph', { morphPresetIds: slots.map((slot) => `preset-${slot}`) });
  const startMorph = (kind, slots) =>
    startRig([...TARGETS, createMorphControl(kind, slots)], PRESETS);

  test('blends two presets along a fader', async () => {
    const rig = await startMorph('fader', [1, 2]);
    rig.moveControl('morph', 0.25);
    expect(rig.listHex()).toEqual(['B0 07 19']);
  });

  test('switches a toggle past the middle, and never a program, note or excluded module', async () => {
    const rig = await startMorph('fader', [1, 2]);
    rig.moveControl('morph', 1);
    expect(rig.listHex()).toEqual(['B0 07 64', 'B0 5D 7F']);
  });

  test.each([
    ['top right', [1, 1], 100],
    ['bottom left', [0, 0], 40],
    ['center', [0.5, 0.501], 50],
  ])('blends four presets at the %s of an XY pad', async (_name, positions, expectedLevel) => {
    const rig = await startMorph('xy', [1, 2, 3, 4]);
    rig.moveControl('morph', ...positions);
    expect(rig.listValues('B0 07')).toEqual([expectedLevel]);
  });

  test('leaves a module under a finger alone', async () => {
    const rig = await startMorph('fader', [1, 2]);
    rig.touchControl('level', 1);
    rig.moveControl('morph', 0.25);
    expect(rig.listValues('B0 07')).toEqual([127]);
  });

  test('names a cleared preset and sends nothing', async () => {
    const rig = await startMorph('fader', [1, 9]);
    rig.moveControl('morph', 1);
    expect(rig.model.findModuleState('morph').morphNames).toEqual(['Sound 1', 'Preset cleared']);
    expect(rig.sent).toEqual([]);
  });

  test('keeps its presets in a copy of the controller', async () => {
    const document = (await startMorph('fader', [1, 2])).getDocument();
    let idCount = 0;
    const copy = copyDocument(document, () => `copy-${++idCount}`, document.controller.createdAt);
    expect(copy.pages[0].modules.at(-1).morphPresetIds).toEqual(
      copy.presets.slice(0, 2).map(({ id }) => id)
    );
  });
});

describe('the budget of a device', () => {
  const LEVELS = Array.from({ length: 400 }, (_, index) =>
    createControl('fader', `level-${index}`, {
      events: [{ type: 'cc', number: 32 + (index % 60), channel: 2 + Math.floor(index / 60) }],
    })
  );
  const createLevels = (value) => Object.fromEntries(LEVELS.map(({ id }) => [id, [value]]));

  test('holds for 32 LFOs, a morph, a fade and the clock together', async () => {
    const morph = createControl('fader', 'morph', { morphPresetIds: ['preset-1', 'preset-2'] });
    const rig = await startRig(
      [...createLfoFaders(32, { depth: 100, rateHz: 3 }), ...LEVELS, morph],
      [createPreset(1, createLevels(0)), createPreset(2, createLevels(127), { fadeMs: 2_000 })]
    );
    rig.midiClock.start();
    for (let step = 1; step <= 30; step++) rig.moveControl('morph', step / 60);
    rig.model.recallPreset(2);
    rig.clock.advance(3_000);
    expect(getPeakBytesPerSecond(rig.sent)).toBeLessThanOrEqual(CABLE_BYTES_PER_SECOND);
    expect(rig.model.getPresetValues()).toMatchObject(createLevels(127));
  });

  test('is shared evenly', async () => {
    const rig = await startRig(createLfoFaders(32, { depth: 100, shape: 'rampUp' }));
    rig.clock.advance(2_000);
    const counts = ['B0 00', 'B0 0F', 'B0 1F'].map((prefix) => rig.listValues(prefix).length);
    expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(1);
  });

  test('does not slow another device', async () => {
    const events = [{ type: 'cc', number: 1, destinationId: 'module' }];
    const lfo = { depth: 100, shape: 'rampUp' };
    const rig = await startRig(
      [...createLfoFaders(31, lfo), createLfoFader(lfo, { cc: [], events })],
      [],
      [createPortDestination('keys', 'Monitor'), createPortDestination('module', 'Monitor 2')]
    );
    rig.clock.advance(1_000);
    expect(rig.listSent('Monitor 2')).toHaveLength(58);
  });

  test('covers the targets of a linked LFO', async () => {
    const events = LEVELS.slice(0, 30).map(({ id }) =>
      createActionEvent(id, { kind: 'setModule', targetId: id })
    );
    const rig = await startRig([{ ...createLfoFader({ depth: 100 }), events }, ...LEVELS]);
    rig.clock.advance(2_000);
    expect(getPeakBytesPerSecond(rig.sent)).toBeGreaterThan(2_000);
    expect(getPeakBytesPerSecond(rig.sent)).toBeLessThanOrEqual(CABLE_BYTES_PER_SECOND);
  });
});
