import { createFixtureId, createFixturePage } from '@tests/modularFixtures';
import { createModularDocument } from '@tests/modularHarness';
import { createEvent } from '@/core/eventTypes/createEvent';
import { createModule } from '../layout/createModule';
import { createPlayableModule } from '../layout/createPlayableModule';
import { findDocumentProblems } from '../validation/documentValidation';
import { type ControlEvent, type EventType, eventTypeSchema } from '@/core/eventTypes/eventSchema';
import { eventSchema } from '@/core/eventTypes/eventValidation';
import { type ControlModule, moduleKindSchema } from '@/core/moduleKinds/moduleSchema';
import { moduleSchema } from '../validation/moduleValidation';

const describeProblems = (problems: readonly { path: PropertyKey[]; message: string }[] = []) =>
  problems.map(({ path, message }) => `${path.join('.')}: ${message}`);

describe('eventSchema', () => {
  test.each(eventTypeSchema.options)('accepts a new %s event', (type) => {
    expect(eventSchema.safeParse(createEvent('event', type)).error).toBeUndefined();
  });

  test.each<[EventType, Partial<ControlEvent>, string]>([
    ['cc', { number: 128 }, 'number: Choose a CC number from 0 to 127.'],
    ['cc', { min: 5, max: 5 }, 'max: Min and max must differ.'],
    ['cc', { max: 128 }, 'max: Choose a whole number from 0 to 127.'],
    [
      'cc',
      { number: 100, isHighResolution: true },
      'lsbNumber: Choose a second, different CC from 0 to 127.',
    ],
    ['note', { valueMode: 'fixed' }, 'fixedValue: Enter a value.'],
    ['sysex', { sysexHex: 'F0 7 F7' }, 'sysexHex: Each byte has two digits. Write 7 as 07.'],
    ['sysex', { sysexHex: 'F0 43 1 4 F7' }, 'sysexHex: Each byte has two digits. Write 1 as 01.'],
    [
      'sysex',
      { sysexHex: 'F0 431 4F7' },
      'sysexHex: Enter pairs of hex digits, and VV for the value: F0 7D VV F7.',
    ],
    ['cc', { number: undefined }, 'number: Choose a CC number from 0 to 127.'],
    ['note', { number: -1 }, 'number: Choose a note from 0 to 127.'],
    ['sysex', { sysexHex: '43 10' }, 'sysexHex: Start with F0 and end with F7.'],
    [
      'sysex',
      { sysexHex: 'F0 80 F7' },
      'sysexHex: 80 is too high. Bytes between F0 and F7 go up to 7F.',
    ],
    [
      'osc',
      { oscAddress: '/my\tfader' },
      'oscAddress: Remove the tab, line break or control character.',
    ],
    ['osc', { oscAddress: 'fader' }, 'oscAddress: Enter an address such as /synth/cutoff.'],
    [
      'osc',
      { oscArguments: [{ oscArgType: 'f', constant: 'a' }] },
      'oscArguments.0.constant: Enter a number.',
    ],
  ])('refuses %s with %j', (type, fields, expected) => {
    const result = eventSchema.safeParse(createEvent('event', type, fields));
    expect(describeProblems(result.error?.issues)).toEqual([expected]);
  });
});

describe('moduleSchema', () => {
  test.each(moduleKindSchema.options)('accepts a new %s', (kind) => {
    expect(
      moduleSchema.safeParse(createPlayableModule(createFixtureId, kind)).error
    ).toBeUndefined();
  });

  test.each<[Partial<ControlModule>, string]>([
    [{ min: 5, max: 5 }, 'max: Max must be greater than min.'],
    [{ min: 10 }, 'defaultValues.0: Choose a value from 10 to 127.'],
    [
      { displayRange: { min: 0, max: 1, unit: '', isLogarithmic: true } },
      'displayRange.max: A logarithmic range must stay above 0.',
    ],
    [
      {
        stepList: [
          { label: 'A', value: 1 },
          { label: 'B', value: 1 },
        ],
      },
      'stepList.1.value: Another step has this value.',
    ],
    [
      { events: [createEvent('event', 'cc', { trigger: 'axisX' })] },
      'events.0.trigger: Choose a trigger that this module has.',
    ],
    [
      { max: 1000, events: [createEvent('event', 'cc')] },
      "events.0.max: This message goes up to 127, but the module's max is 1000. Give the event its own range.",
    ],
  ])('refuses a fader with %j', (fields, expected) => {
    const result = moduleSchema.safeParse(createModule('fader', 'fader', fields));
    expect(describeProblems(result.error?.issues)).toEqual([expected]);
  });
});

describe('findDocumentProblems', () => {
  const listProblemPaths = (...pages: ControlModule[][]) =>
    findDocumentProblems(
      createModularDocument(pages.map((modules) => createFixturePage('Main', modules)))
    ).map(({ path }) => path.join('.'));

  test('lists every invalid event, also inside a keyswitch bank', () => {
    const events = [createEvent('event', 'note', { trigger: 'press', number: 200 })];
    const bank = createModule('bank', 'keyswitch', {
      keyswitch: { mode: 'tap', entries: [{ id: 'entry', label: 'Legato', events }] },
    });
    expect(listProblemPaths([createModule('pad', 'pad', { events })], [bank])).toEqual([
      'pages.0.modules.0.events.0.number',
      'pages.1.modules.0.keyswitch.entries.0.events.0.number',
    ]);
  });

  test('reports a module id that another page uses', () => {
    const fader = createModule('fader', 'fader');
    expect(listProblemPaths([fader], [fader])).toEqual(['pages.1.modules.0.id']);
  });

  test('reports a display whose source is gone', () => {
    const display = createModule('display', 'display', { sourceModuleId: 'deleted' });
    expect(listProblemPaths([display])).toEqual(['pages.0.modules.0.sourceModuleId']);
  });

  test('reports a modular controller without a page', () => {
    expect(listProblemPaths()).toEqual(['pages']);
  });
});
