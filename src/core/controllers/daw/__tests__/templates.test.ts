import { createDawDocument, createTestDaw } from '@tests/mackieHost';
import { DAW_TEMPLATES, getDawTemplate } from '../dawTemplates';
import { createEvent } from '@/core/eventTypes/createEvent';
import { getButtonName } from '../buttonMap';
import { createCheatSheet, searchCheatSheet } from '../cheatSheet';
import { getDawSettings } from '../dawSettings';
import { getConflictWarning } from '../eventConflicts';
import { BUTTON_IDS } from '@/core/protocols/dawSurface/buttonIds';
import { findSwitchAddress } from '@/core/protocols/hui/switches';
import { MACKIE_BUTTON_IDS } from '@/core/protocols/mackie/buttonNoteNumbers';

describe.each(DAW_TEMPLATES)('$name', (template) => {
  const ids =
    template.protocolId === 'hui' ? BUTTON_IDS.filter(findSwitchAddress) : MACKIE_BUTTON_IDS;
  const rowIds = template.rows.flatMap((row) => Object.keys(row.labels));

  test('gives every button its own name', () => {
    const names = ids.map((id) => getButtonName(template, id));
    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });

  test('has rows that do not overlap, of buttons that its protocol has', () => {
    expect(rowIds).toEqual([...new Set(rowIds)]);
    expect(ids).toEqual(expect.arrayContaining(rowIds));
  });

  test('describes every button that a layer relabels', () => {
    expect(rowIds).toEqual(
      expect.arrayContaining(template.layers.flatMap((layer) => Object.keys(layer.labels)))
    );
  });
});

test.each([
  ['logic', 0x51, 'Undo'],
  ['cubase', 0x49, 'Revert'],
  ['cubase', 0x53, 'Shift'],
  ['live', 0x4c, 'Undo'],
  ['waveform', 0x28, 'Pan'],
  ['waveform', 0x3d, 'Delete'],
  ['flStudio', 0x54, 'Shift'],
  ['resolve', 0x36, 'F1'],
] as const)('%s names note %i %s', (templateId, note, expectedName) => {
  expect(getButtonName(getDawTemplate(templateId), MACKIE_BUTTON_IDS[note]!)).toBe(expectedName);
});

test.each([
  ['an LED', ['90 54 7F'], 'Marker mode'],
  ['a blinking LED', ['90 65 01'], 'Shuttle mode'],
  ['the assignment display', ['B0 4B 10', 'B0 4A 31'], 'Insert slot view'],
])('%s activates a layer', (_description, messages, expectedName) => {
  const { model, receive } = createTestDaw('logic');
  receive(...messages);
  expect(model.getActiveLayers().map((layer) => layer.name)).toEqual([expectedName]);
});

describe('Cheat Sheet', () => {
  const listEntries = (templateId, query) => {
    const sections = createCheatSheet(getDawSettings(createDawDocument(templateId)));
    return searchCheatSheet(sections, query).flatMap((section) => section.entries);
  };

  test('finds a button by its function in a layer', () => {
    expect(listEntries('logic', 'REDO shift')).toEqual([
      expect.objectContaining({
        labels: ['Undo'],
        variants: expect.arrayContaining([{ name: 'Shift', text: 'Redo' }]),
      }),
    ]);
  });

  test.each(DAW_TEMPLATES)('finds Rec for "arm" in $name', ({ id }) => {
    expect(listEntries(id, 'arm').flatMap(({ labels }) => labels)).toContain('Rec');
  });

  test('ranks Play above the entries that mention a display', () => {
    expect(listEntries('logic', 'play')[0].labels).toContain('Play');
  });

  test('leaves out buttons whose function is unknown', () => {
    expect(listEntries('resolve', 'F1')).toEqual([]);
  });
});

describe('getConflictWarning', () => {
  const getWarning = (type, fields) =>
    getConflictWarning(createEvent('event', type, fields), 1, getDawTemplate('cubase'));

  test.each([
    ['note', { number: 0x49 }, 'the Revert button'],
    ['note', { number: 0x70 }, 'a touch on the master fader'],
    ['cc', { number: 17 }, 'V-pot 2'],
    ['cc', { number: 28, isHighResolution: true }, 'the jog wheel'],
    ['pitchBend', { channel: 3 }, 'fader 3'],
    ['mmc', {}, 'SysEx and MMC'],
  ])('warns that %s %j is read as %s', (type, fields, expectedText) => {
    expect(getWarning(type, fields)).toContain(expectedText);
  });

  test.each([
    ['note', { channel: 10 }],
    ['cc', { number: 7 }],
    ['pitchBend', { channel: 10 }],
    ['osc', {}],
  ])('accepts %s %j', (type, fields) => {
    expect(getWarning(type, fields)).toBeUndefined();
  });
});
