import { createEvent } from '@/core/eventTypes/createEvent';
import { createModule } from '@/core/document/layout/createModule';
import { MAX_MODULES_PER_PAGE } from '@/core/common/limits';
import { containsFrame, intersectsFrame } from '@/core/document/layout/layoutFrames';
import { addModule, duplicateModules, pasteModules } from '../edits/insertEdits';
import { resizePage } from '../edits/pageEdits';
import { findDisplayLinks } from '../displayLinks';
import { deleteModules } from '../edits/moduleEdits';
import { addModuleRow } from '../edits/rowEdit';
import {
  applyEdits,
  createFader,
  createLayout,
  getModules,
  PAGE_ID,
  runEdit,
} from './editorFixtures';

const addFader = addModule(PAGE_ID, createFader('Fader'));
const listNumbers = (layout) => getModules(layout).map((module) => module.events[0].number);

describe('addModule', () => {
  test('gives each module the next unused CC', () => {
    expect(listNumbers(applyEdits(createLayout(), addFader, addFader))).toEqual([20, 21]);
  });

  test('skips the LSB controller of a 14-bit pair', () => {
    const events = [createEvent('e', 'cc', { number: 20, isHighResolution: true, lsbNumber: 21 })];
    const layout = applyEdits(createLayout(createFader('a', { events })), addFader);
    expect(listNumbers(layout)).toEqual([20, 22]);
  });

  test('continues on the next channel when every assignable CC is used', () => {
    const layout = applyEdits(createLayout(), ...Array(85).fill(addFader));
    expect(getModules(layout).at(-1).events[0]).toMatchObject({ channel: 2, number: 20 });
  });

  test('gives pads ascending notes from 36', () => {
    const addPad = addModule(
      PAGE_ID,
      createModule('p', 'pad', { events: [createEvent('e', 'note')] })
    );
    expect(listNumbers(applyEdits(createLayout(), addPad, addPad))).toEqual([36, 37]);
  });

  test('numbers the labels', () => {
    const modules = getModules(applyEdits(createLayout(), addFader, addFader));
    expect(modules.map((module) => module.label)).toEqual(['Fader 1', 'Fader 2']);
  });

  test('covers no other module while the page has room', () => {
    const modules = getModules(applyEdits(createLayout(), ...Array(26).fill(addFader)));
    const overlapping = modules.filter((first) =>
      modules.some((second) => first !== second && intersectsFrame(first, second))
    );
    expect(overlapping).toEqual([]);
  });

  test('adds inside the selected panel, in its color', () => {
    const panel = createModule('panel', 'panel', { x: 40, y: 10, w: 30, h: 30, color: '#38C8F2' });
    const edit = addModule(PAGE_ID, createFader('Fader'), { neighborId: 'panel' });
    const [, fader] = getModules(applyEdits(createLayout(panel), edit));
    expect(containsFrame(panel, fader)).toBe(true);
    expect(fader.color).toBe('#38C8F2');
  });

  test('inserts a panel behind the controls', () => {
    const layout = applyEdits(
      createLayout(createFader('a')),
      addModule(PAGE_ID, createModule('p', 'panel'))
    );
    expect(getModules(layout).map((module) => module.kind)).toEqual(['panel', 'fader']);
  });

  test('reports that a module covers others on a page without free space', () => {
    const layout = createLayout(createFader('a', { w: 96, h: 60 }));
    expect(runEdit(layout, addFader).notice).toMatch(/no free space/);
  });

  test('names the limit when the page is full', () => {
    const modules = Array.from({ length: MAX_MODULES_PER_PAGE }, (_, index) =>
      createFader(`m${index}`)
    );
    expect(runEdit(createLayout(...modules), addFader)).toEqual({
      status: 'refused',
      message: 'A page can have at most 1000 modules.',
    });
  });
});

describe.each([
  ['controlStyles', { style: 'slim' }],
  ['multiStep', { stepList: [{ label: 'Saw', value: 0 }] }],
  ['backgrounds', { texture: 'wood' }],
  ['notes', { helpText: 'Opens the filter' }],
  ['osc', { events: [createEvent('e', 'osc')] }],
  ['advancedMidi', { events: [createEvent('e', 'nrpn')] }],
] as const)('a module that needs %s, on Essential', (feature, fields) => {
  const module = createFader('a', fields);
  const expected = { status: 'locked', feature };

  test('cannot be pasted', () => {
    expect(runEdit(createLayout(), pasteModules(PAGE_ID, [module]), 'essential')).toEqual(expected);
  });

  test('cannot be duplicated', () => {
    const edit = duplicateModules(PAGE_ID, ['a']);
    expect(runEdit(createLayout(module), edit, 'essential')).toEqual(expected);
  });

  test('cannot be repeated in a row', () => {
    const edit = addModuleRow(PAGE_ID, 'a', { count: 2, ascending: 'number' });
    expect(runEdit(createLayout(module), edit, 'essential')).toEqual(expected);
  });
});

describe('pasteModules', () => {
  const display = createModule('display', 'display', { x: 10, sourceModuleId: 'a' });

  test('puts a duplicate beside its original, with new ids and the same message', () => {
    const [original, copy] = getModules(
      applyEdits(createLayout(createFader('a')), duplicateModules(PAGE_ID, ['a']))
    );
    expect(copy).toMatchObject({ x: 7, y: 0, events: [{ number: 7 }] });
    expect(copy.id).not.toBe(original.id);
    expect(copy.events[0].id).not.toBe(original.events[0].id);
  });

  test('binds a copied display to the copy of its source', () => {
    const [fader, copy] = getModules(
      applyEdits(createLayout(), pasteModules(PAGE_ID, [createFader('a'), display]))
    );
    expect(copy.sourceModuleId).toBe(fader.id);
  });

  test('binds a display to its source again after a cut', () => {
    const fader = createFader('a');
    const layout = createLayout(fader, display);
    const paste = pasteModules(PAGE_ID, [fader], findDisplayLinks(layout, [fader]));
    const [shown, pasted] = getModules(applyEdits(layout, deleteModules(PAGE_ID, ['a']), paste));
    expect(shown.sourceModuleId).toBe(pasted.id);
  });

  test('unbinds a display whose source is in another controller', () => {
    const [copy] = getModules(applyEdits(createLayout(), pasteModules(PAGE_ID, [display])));
    expect(copy.sourceModuleId).toBeUndefined();
  });

  test('scales modules down to a smaller page without distortion', () => {
    const layout = applyEdits(
      createLayout(),
      resizePage(PAGE_ID, { width: 32, height: 58 }),
      pasteModules(PAGE_ID, [createModule('k', 'keyboard', { w: 64, h: 14 })])
    );
    expect(getModules(layout)[0]).toMatchObject({ x: 0, w: 32, h: 7 });
  });
});

describe('addModuleRow', () => {
  const createRow = (source, count: number, ascending: 'number' | 'channel' = 'number') =>
    getModules(applyEdits(createLayout(source), addModuleRow(PAGE_ID, 'a', { count, ascending })));

  test('ascends labels, numbers and positions', () => {
    const row = createRow(createFader('a', { label: 'Level 1' }), 3);
    expect(row.map(({ label, x, events }) => [label, x, events[0].number])).toEqual([
      ['Level 1', 0, 7],
      ['Level 2', 7, 8],
      ['Level 3', 14, 9],
    ]);
  });

  test('ascends channels and keeps the number', () => {
    const [, second] = createRow(createFader('a'), 2, 'channel');
    expect(second.events[0]).toMatchObject({ channel: 2, number: 7 });
  });

  test('ascends the last number of an OSC address', () => {
    const events = [createEvent('e', 'osc', { oscAddress: '/bus/2/track/9/volume' })];
    const [, second] = createRow(createFader('a', { events }), 2);
    expect(second.events[0].oscAddress).toBe('/bus/2/track/10/volume');
  });

  test('advances past every number of a module with several', () => {
    const events = [20, 21].map((number) => createEvent(`e${number}`, 'cc', { number }));
    const [, second] = createRow(createFader('a', { events }), 2);
    expect(second.events.map((event) => event.number)).toEqual([22, 23]);
  });

  const createCcFader = (id: string, fields, y = 0) =>
    createFader(id, { y, h: 8, events: [createEvent('e', 'cc', fields)] });
  const listNumbers = (modules) => modules.map(({ events }) => events[0].number);

  test('skips the numbers of other modules', () => {
    const sources = [20, 21, 22].map((number, index) =>
      createCcFader(`m${index}`, { number }, index * 10)
    );
    const edits = sources.map(({ id }) =>
      addModuleRow(PAGE_ID, id, { count: 4, ascending: 'number' })
    );
    const numbers = listNumbers(getModules(applyEdits(createLayout(...sources), ...edits)));
    expect(numbers).toEqual([20, 21, 22, 23, 24, 25, 26, 27, 28, 29, 30, 31]);
  });

  test.each([
    ['channel mode messages', { number: 116 }, [116, 117, 118, 119, 20, 21, 22, 23]],
    ['bank select', { number: 30 }, [30, 31, 33, 34]],
    ['data entry and volume', { number: 4, isHighResolution: true }, [4, 5, 8, 9]],
  ])('skips %s', (_name, fields, expected) => {
    expect(listNumbers(createRow(createCcFader('a', fields), expected.length))).toEqual(expected);
  });

  test.each([
    ['/ch/01/mix/fader', '/ch/02/mix/fader'],
    ['/ch/09/mix/fader', '/ch/10/mix/fader'],
  ])('keeps the digit count of %s', (oscAddress, expected) => {
    const events = [createEvent('e', 'osc', { oscAddress })];
    const [, second] = createRow(createFader('a', { events }), 2);
    expect(second.events[0].oscAddress).toBe(expected);
  });

  test('ascends the programs of a button that sends its value', () => {
    const events = [createEvent('e', 'programChange')];
    const [, ...copies] = createRow(createModule('a', 'button', { max: 4, events }), 3);
    expect(copies.map(({ events }) => events[0])).toMatchObject([
      { trigger: 'press', valueMode: 'fixed', fixedValue: 5 },
      { trigger: 'press', valueMode: 'fixed', fixedValue: 6 },
    ]);
  });

  test('wraps at the edge of the page', () => {
    expect(createRow(createFader('a'), 14).at(-1)).toMatchObject({ x: 0, y: 23 });
  });

  test.each([
    [{ count: 9, ascending: 'number' }, /not enough free numbers/],
    [{ count: 17, ascending: 'channel' }, /past channel 16/],
    [{ count: 1, ascending: 'number' }, /from 2 to 128/],
  ] as const)('refuses %j', (options, message) => {
    const source = createFader('a', { events: [createEvent('e', 'note', { number: 120 })] });
    expect(runEdit(createLayout(source), addModuleRow(PAGE_ID, 'a', options))).toEqual({
      status: 'refused',
      message: expect.stringMatching(message),
    });
  });
});

test('a keyboard added to a page for a phone in portrait has one octave at full height', () => {
  const template = createModule('keys', 'keyboard');
  const layout = applyEdits(
    createLayout(),
    resizePage(PAGE_ID, { width: 32, height: 58 }),
    addModule(PAGE_ID, template)
  );
  expect(getModules(layout)).toMatchObject([{ w: 32, h: template.h, keyboard: { keyCount: 13 } }]);
});
