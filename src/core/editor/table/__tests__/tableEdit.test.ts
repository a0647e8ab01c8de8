import { createModule } from '@/core/document/layout/createModule';
import { createPlayableModule } from '@/core/document/layout/createPlayableModule';
import { intersectsFrame } from '@/core/document/layout/layoutFrames';
import { createEvent } from '@/core/eventTypes/createEvent';
import { createKeyswitchEntry } from '@/core/moduleKinds/keyswitchEntries';
import { createFixtureId } from '@tests/modularFixtures';
import {
  applyEdits,
  createFader,
  createLayout,
  getModules,
  PAGE_ID,
  runEdit,
} from '../../__tests__/editorFixtures';
import { addModuleRow } from '../../edits/rowEdit';
import { setModuleChannel } from '../../edits/selectionEdits';
import { createStepList } from '../../edits/stepListEdits';
import { changeTableRows } from '../tableEdit';

const createButton = (id, events = [createEvent(`${id}-cc`, 'cc', { number: 20 })]) =>
  createModule(id, 'button', { label: id, x: 2, y: 2, events });
const createLabels = (count) =>
  Array.from({ length: count }, (_, index) => ({ label: `L${index}` }));
const changeRows = (module, kind, rows, startIndex = 0) =>
  changeTableRows(
    PAGE_ID,
    { kind, moduleId: module.id, moduleIds: [module.id] },
    { startIndex, rows }
  );
const pasteRows = (module, kind, rows, startIndex = 0) =>
  getModules(applyEdits(createLayout(module), changeRows(module, kind, rows, startIndex)));
const listAddresses = (modules) =>
  modules.map(({ events: [{ channel = 1, number }] }) => `${channel}/${number}`);
const hasOverlap = (modules) =>
  modules.some((one) => modules.some((other) => one !== other && intersectsFrame(one, other)));

describe('modules', () => {
  test('100 rows on one button fit its page', () => {
    const buttons = pasteRows(createButton('a'), 'modules', createLabels(100));
    expect(buttons.filter(({ x, y, w, h }) => x + w <= 96 && y + h <= 62)).toHaveLength(100);
    expect(hasOverlap(buttons)).toBe(false);
  });

  test('rows on a tab ignore the contents of the tab behind it', () => {
    const frame = { x: 0, y: 0, w: 96, h: 62 };
    const button = createButton('a');
    const layout = createLayout(
      createModule('back', 'panel', frame),
      createModule('covered', 'pad', { x: 16, y: 1, w: 79, h: 60 }),
      createModule('front', 'panel', { ...frame, startsHidden: true }),
      button
    );
    const added = getModules(applyEdits(layout, changeRows(button, 'modules', createLabels(2))));
    expect(added.at(-1).y).toBe(button.y);
  });

  test('a row moves its events to a device', () => {
    const device = { protocol: 'midi', destinationId: 'drums' };
    const [{ events }] = pasteRows(createButton('a'), 'modules', [{ device }]);
    expect(events).toMatchObject([{ destinationId: 'drums' }]);
  });

  test('rows without a number get distinct messages, on further channels when needed', () => {
    const buttons = pasteRows(createButton('a'), 'modules', createLabels(300));
    expect(new Set(listAddresses(buttons)).size).toBe(300);
  });

  test('a blank number avoids the numbers of later rows', () => {
    const buttons = pasteRows(createButton('a'), 'modules', [{}, {}, { number: 21 }]);
    expect(listAddresses(buttons)).toEqual(['1/20', '1/22', '1/21']);
  });

  test('the page grows when the rows do not fit, and says so', () => {
    const button = createButton('a');
    const result = runEdit(createLayout(button), changeRows(button, 'modules', createLabels(300)));
    expect(result.layout.pages[0].height).toBeGreaterThan(62);
    expect(result.notice).toMatch(/higher/);
  });

  test('added modules leave other controls uncovered', () => {
    const button = createButton('a');
    const layout = createLayout(button, createFader('fader', { x: 30, y: 0 }));
    const edit = changeRows(button, 'modules', createLabels(20));
    expect(hasOverlap(getModules(applyEdits(layout, edit)))).toBe(false);
  });

  test('added modules avoid a panel that is on every page', () => {
    const button = createButton('a');
    const layout = createLayout(button);
    const panel = createModule('panel', 'panel', { x: 48, w: 48, h: 62, isOnEveryPage: true });
    const pages = [...layout.pages, { ...layout.pages[0], id: 'other', modules: [panel] }];
    const edit = changeRows(button, 'modules', createLabels(20));
    expect(hasOverlap([...getModules(applyEdits({ ...layout, pages }, edit)), panel])).toBe(false);
  });

  test('a number changes a press and its release together', () => {
    const events = ['press', 'release'].map((trigger) =>
      createEvent(trigger, 'cc', { trigger, number: 20 })
    );
    const [button] = pasteRows(createButton('a', events), 'modules', [{ number: 30 }]);
    expect(button.events.map(({ number }) => number)).toEqual([30, 30]);
  });

  test.each([
    ['note', { type: 'note', number: 5 }],
    ['programChange', { type: 'programChange', trigger: 'press', fixedValue: 5 }],
  ])('a row converts a CC to %s', (messageType, expected) => {
    const [button] = pasteRows(createButton('a'), 'modules', [{ number: 5, messageType }]);
    expect(button.events).toMatchObject([expected]);
  });

  test('an OSC button counts up its address, whatever the number column says', () => {
    const events = [createEvent('osc', 'osc', { oscAddress: '/cue/1' })];
    const buttons = pasteRows(createButton('a', events), 'modules', [{ number: 1 }, { number: 2 }]);
    expect(buttons.map((button) => button.events[0].oscAddress)).toEqual(['/cue/1', '/cue/2']);
  });

  test('a number above 127 is refused with its row', () => {
    const button = createButton('a');
    const edit = changeRows(button, 'modules', [{ number: 1 }, { number: 200 }]);
    expect(runEdit(createLayout(button), edit).message).toMatch(/^Row 2: .* 0 to 127/);
  });

  test('icons and pasted rows need no paid plan', () => {
    const button = createButton('a');
    const edit = changeRows(button, 'modules', [{ icon: 'undo' }, { icon: 'redo' }]);
    expect(runEdit(createLayout(button), edit, 'essential').status).toBe('applied');
  });
});

describe('a bank', () => {
  const entries = [createKeyswitchEntry(createFixtureId, 'Legato', 24)];
  const bank = createModule('bank', 'keyswitch', { keyswitch: { mode: 'tap', entries } });

  test('keeps the id of a changed entry, which presets hold', () => {
    const [{ keyswitch }] = pasteRows(bank, 'entries', [{ label: 'Long', icon: 'violin' }]);
    expect(keyswitch.entries).toMatchObject([{ id: entries[0].id, label: 'Long', icon: 'violin' }]);
  });

  test('adds entries on ascending notes', () => {
    const [{ keyswitch }] = pasteRows(bank, 'entries', createLabels(2), 1);
    expect(keyswitch.entries.map(({ events }) => events[0].number)).toEqual([24, 25, 26]);
  });

  test('refuses an entry above note 127', () => {
    const result = runEdit(createLayout(bank), changeRows(bank, 'entries', createLabels(105)));
    expect(result.message).toMatch(/^Row 105: /);
  });
});

describe('a step list', () => {
  const knob = createFader('knob', { stepList: createStepList({ min: 0, max: 127 }) });

  test('stays evenly spread when the rows have no values', () => {
    const [{ stepList }] = pasteRows(knob, 'steps', createLabels(128));
    expect(stepList.map(({ value }) => value)).toEqual(stepList.map((_, index) => index));
  });

  describe('of a 14-bit module', () => {
    const range = { min: 0, max: 16383 };
    const events = [createEvent('patch', 'nrpn', { isHighResolution: true })];
    const wideKnob = createFader('knob', { ...range, events, stepList: createStepList(range) });

    test('takes 1,024 steps', () => {
      const [{ stepList }] = pasteRows(wideKnob, 'steps', createLabels(1024));
      expect(new Set(stepList.map(({ value }) => value)).size).toBe(1024);
    });

    test('refuses 1,025 steps', () => {
      const edit = changeRows(wideKnob, 'steps', createLabels(1025));
      expect(runEdit(createLayout(wideKnob), edit).message).toMatch(/1,?024/);
    });
  });

  test('refuses more steps than the module has values', () => {
    const result = runEdit(createLayout(knob), changeRows(knob, 'steps', createLabels(129)));
    expect(result.message).toMatch(/only 128 values/);
  });

  test('refuses a value that another step has', () => {
    const result = runEdit(createLayout(knob), changeRows(knob, 'steps', [{ number: 64 }]));
    expect(result.message).toBe('Row 2: Another step has this value.');
  });
});

describe('a grid', () => {
  const createGrid = (count, rowCount) => {
    const edit = addModuleRow(PAGE_ID, 'a', { count, rowCount, ascending: 'number' });
    return getModules(applyEdits(createLayout(createButton('a')), edit));
  };

  test('has the rows and columns that were asked for', () => {
    const positions = createGrid(2, 2).map(({ x, y }) => `${x},${y}`);
    expect(positions).toEqual(['2,2', '15,2', '2,8', '15,8']);
  });

  test('shrinks its cells to fit the page', () => {
    expect(createGrid(10, 12).at(-1)).toMatchObject({ x: 83, y: 57, w: 8, h: 4 });
  });

  test('has a distinct message in each cell', () => {
    expect(new Set(listAddresses(createGrid(10, 12))).size).toBe(120);
  });
});

test('the channel of a selection reaches the entries of a bank', () => {
  const bank = createPlayableModule(createFixtureId, 'keyswitch');
  const edit = setModuleChannel(PAGE_ID, [bank.id], 5);
  const [{ keyswitch }] = getModules(applyEdits(createLayout(bank), edit));
  expect(keyswitch.entries.map(({ events }) => events[0].channel)).toEqual([5, 5, 5, 5]);
});
