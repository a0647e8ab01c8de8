import { createEvent } from '@/core/eventTypes/createEvent';
import { eventTypeSchema } from '@/core/eventTypes/eventSchema';
import { listEventProblems } from '@/core/eventTypes/eventValidation';
import { formatHexByte } from '@/core/protocols/midi/hex';
import { annotateMessages } from '../annotateEvent';
import { changeEventType, createListEvent } from '../edits/eventEdits';
import { createEntryBatch, createEntryBatchSchema } from '../edits/keyswitchEntries';
import { combineParameterBytes, parseParameterHex } from '../parameterNumber';
import { previewEvent } from '../previewEvent';
import { appendStep, createStepList } from '../edits/stepListEdits';

const RANGE = { min: 0, max: 127 };

describe.each([RANGE, { min: 0, max: 16383 }])('on a module with the range %j', (range) => {
  test.each(eventTypeSchema.options)('a new or converted %s event is valid', (type) => {
    const events = [
      createListEvent('e', type, 'change', range),
      createListEvent('e', type, 'press', range),
      changeEventType(createEvent('e', 'pitchBend'), type, range),
      changeEventType(createListEvent('e', 'pitchBend', 'press', range), type, range),
    ];
    expect(events.flatMap((event) => listEventProblems(event, range))).toEqual([]);
  });
});

test.each([
  [createEvent('e', 'cc', { number: 74 }), ['B0 CC, ch 1|4A no. 74|7F value 127']],
  [createEvent('e', 'note', { channel: 10 }), ['99 On, ch 10|3C C3|7F velocity 127']],
  [
    createEvent('e', 'programChange', { bankMsb: 2 }),
    ['B0 CC, ch 1|00 bank MSB|02 2', 'C0 Program, ch 1|7F no. 127'],
  ],
  [createEvent('e', 'nrpn'), expect.arrayContaining(['B0 CC, ch 1|06 data MSB|7F value 127'])],
])('annotates the bytes of event %#', (event, expected) => {
  const messages = annotateMessages(event, previewEvent(event, { ...RANGE, baseChannel: 1 }), 'C3');
  const texts = messages.map((bytes) =>
    bytes.map(({ byte, caption }) => `${formatHexByte(byte)} ${caption}`).join('|')
  );
  expect(texts).toEqual(expected);
});

describe('a parameter number', () => {
  test('is MSB times 128 plus LSB', () => {
    expect(combineParameterBytes(1, 32)).toBe(160);
  });

  test.each([
    ['01 20', 160],
    ['A0', 160],
    ['0xa0', 160],
    ['01h 20h', 160],
    ['80 00', Number.NaN],
    ['G1', Number.NaN],
    ['', Number.NaN],
  ])('in hex "%s" is %d', (text, expected) => {
    expect(parseParameterHex(text)).toBe(expected);
  });
});

describe('appendStep', () => {
  test('keeps evenly spread steps evenly spread', () => {
    expect(appendStep(createStepList(RANGE), RANGE).map(({ value }) => value)).toEqual([
      0, 42, 85, 127,
    ]);
  });

  test('keeps values that the user typed', () => {
    const steps = [3, 9].map((value) => ({ label: '', value }));
    expect(appendStep(steps, RANGE).map(({ value }) => value)).toEqual([3, 9, 10]);
  });
});

describe('a batch of keyswitch entries', () => {
  test('has one entry per name, on ascending notes', () => {
    const entries = createEntryBatch({ names: ' Legato \n\nTremolo', firstNote: 24 }, () => 'id');
    expect(entries.map(({ label, events }) => [label, events[0].number])).toEqual([
      ['Legato', 24],
      ['Tremolo', 25],
    ]);
  });

  test.each([
    [0, { names: ' \n', firstNote: 0 }, /at least one name/],
    [511, { names: 'A\nB', firstNote: 0 }, /at most 512 entries/],
    [0, { names: 'A\nB', firstNote: 127 }, /above note 127/],
  ])('is refused for a bank of %i as %j', (entryCount, batch, message) => {
    expect(createEntryBatchSchema(entryCount).safeParse(batch).error.issues[0].message).toMatch(
      message
    );
  });
});
