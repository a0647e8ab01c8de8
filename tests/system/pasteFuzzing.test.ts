/** Text that the user types or pastes, and the knobs that Build by turning hears. */

import fc from 'fast-check';

import { findDocumentProblems } from '@/core/document/validation/documentValidation';
import { createPastedSongs, listTitleLines } from '@/core/editor/setLists/pastedSongs';
import { parsePastedRows } from '@/core/editor/table/parsePastedRows';
import { changeTableRows } from '@/core/editor/table/tableEdit';
import { listTableColumns, readTableRows } from '@/core/editor/table/tableRows';
import { addTurnedModules } from '@/core/editor/turning/addTurnedModules';
import { createParameterLearner } from '@/core/editor/turning/parameterLearner';
import { createKeyswitchEntry } from '@/core/moduleKinds/keyswitchEntries';
import { parseOscMessageText } from '@/core/protocols/osc/oscMessageText';
import { decodeOscPacket, encodeOscMessage } from '@/core/protocols/osc/oscPackets';
import { createManualClock } from '../manualClock';
import { createFixtureId, createFixtureModule, createFixturePage } from '../modularFixtures';
import { createModularDocument } from '../modularHarness';

const RUNS = { numRuns: 400 };

const UNUSUAL_CELLS = ['', ' ', '"', 'constructor', '🎻'.repeat(90), '\0', '\ud83c', '\u200b'];

/** Rows of `cells` and of unusual text, as a spreadsheet or a note holds them. */
function createTableArbitrary(cells: string[], delimiters: string[]) {
  const cell = fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom(...cells) },
    fc.constantFrom(...UNUSUAL_CELLS),
    fc.string({ unit: 'binary', maxLength: 4 })
  );
  return fc
    .tuple(
      fc.array(fc.array(cell, { maxLength: 4 }), { maxLength: 4 }),
      fc.constantFrom(...delimiters),
      fc.constantFrom('\n', '\r\n', '\r')
    )
    .map(([rows, delimiter, newline]) => rows.map((row) => row.join(delimiter)).join(newline));
}

/** The problems of the document that `edit` makes of `document`. Undefined when it is refused. */
function findProblemsAfterEdit(document, edit) {
  const { destinations } = document.controller;
  const layout = { themeId: 'default', baseChannel: 1, pages: document.pages };
  const result = edit(layout, { plan: 'pro', createId: createFixtureId, destinations });
  if (result.status !== 'applied') return undefined;
  return findDocumentProblems({ ...document, pages: result.layout.pages });
}

test('any pasted titles become valid songs', () => {
  const document = createModularDocument([createFixturePage('Main', [])]);
  const cells = ['Intro', '1.', '2 ', '- ', '•', '1)', 'F#m', '120', '19 bpm', '300,5', '99.99'];
  fc.assert(
    fc.property(createTableArbitrary(cells, ['\t', ' ', '']), (text) => {
      const songs = createPastedSongs(listTitleLines(text), document, createFixtureId);
      const setLists = [{ id: 'show', name: 'Show', songs }];
      expect(findDocumentProblems({ ...document, setLists })).toEqual([]);
    }),
    { numRuns: 2_000 }
  );
});

test.each([
  ['modules', 'button', { cc: 20 }],
  [
    'entries',
    'keyswitch',
    { keyswitch: { mode: 'tap', entries: [createKeyswitchEntry(createFixtureId, 'Long', 0)] } },
  ],
  [
    'steps',
    'knob',
    { cc: 20, stepList: ['Saw', 'Sine'].map((label, value) => ({ label, value })) },
  ],
])('any rows pasted as %s are refused, or give a valid layout', (kind, moduleKind, fields) => {
  const module = createFixtureModule(moduleKind, 'First', [0, 0, 12, 12], fields);
  const page = createFixturePage('Main', [module]);
  const document = createModularDocument([page]);
  const target = { kind, moduleId: module.id, moduleIds: [module.id] };
  const columns = listTableColumns(readTableRows(page, target));
  const context = { controller: document.controller, middleC: 'C3', findIcon: () => undefined };
  const cells = [
    ...['Label', 'Color', 'Channel', 'CC', 'Note', 'Device', 'Undo', 'red', '#12', 'rgb(300,0,-1)'],
    ...['0', '1', '16', '17', '128', '-1', '1.5', '1e9', 'C3', 'G9', 'Cb-2', 'cc 7', 'PC 200'],
  ];
  let appliedCount = 0;
  fc.assert(
    fc.property(createTableArbitrary(cells, ['\t', ',', ';']), fc.nat(1), (text, startIndex) => {
      const { rows } = parsePastedRows(text, columns, context);
      const edit = rows && changeTableRows(page.id, target, { startIndex, rows });
      const problems = edit && findProblemsAfterEdit(document, edit);
      if (problems) appliedCount++;
      expect(problems ?? []).toEqual([]);
    }),
    RUNS
  );
  expect(appliedCount).toBeGreaterThan(RUNS.numRuns / 10);
});

test('any typed OSC message is refused, or sent as one that decodes', () => {
  const unit = fc.constantFrom(...'/a*  "“.-09é', '\0', '999999999', '1e9');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 12 }), (text) => {
      const message = parseOscMessageText(`/${text}`);
      const decoded = message ? decodeOscPacket(encodeOscMessage(message)) : [];
      expect(decoded.map(({ address }) => address)).toEqual(message ? [message.address] : []);
    }),
    { numRuns: 2_000 }
  );
});

test('any MIDI that Build by turning hears gives valid modules', () => {
  const document = createModularDocument([createFixturePage('Main', [])]);
  const byte = fc.oneof(fc.constantFrom(0, 1, 15, 127), fc.nat(127));
  const header = fc.constantFrom([0x41, 0x10, 0x42, 0x12], [0x43, 0x10], [0x43, 0x10, 0x4c], []);
  const message = fc.oneof(
    fc.tuple(fc.constant(0xb0), fc.constantFrom(1, 33, 6, 38, 98, 99, 100, 101), byte),
    fc.tuple(header, fc.array(byte, { maxLength: 6 })).map((parts) => [0xf0, ...parts.flat(), 0xf7])
  );
  const { id: controllerId, destinations } = document.controller;
  const entry = {
    controllerId,
    destinationId: destinations[0].id,
    direction: 'in',
    protocol: 'midi',
  };
  let moduleCount = 0;
  fc.assert(
    fc.property(fc.array(message, { maxLength: 40, size: 'max' }), (messages) => {
      const clock = createManualClock();
      let parameters = [];
      const learner = createParameterLearner(
        clock,
        controllerId,
        (state) => ({ parameters } = state)
      );
      for (const bytes of messages)
        learner.receiveTraffic({ ...entry, bytes: Uint8Array.from(bytes) });
      clock.advance(1_000);
      moduleCount += parameters.length;
      const namedParameters = parameters.map((parameter) => ({ parameter, label: '' }));
      const edit = addTurnedModules(document.pages[0].id, namedParameters);
      expect(findProblemsAfterEdit(document, edit) ?? []).toEqual([]);
    }),
    { numRuns: 200 }
  );
  expect(moduleCount).toBeGreaterThan(100);
});
