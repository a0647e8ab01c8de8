import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { zipSync, zlibSync } from 'fflate';

import { findDocumentProblems } from '@/core/document/validation/documentValidation';
import { FileProblemError } from '@/core/document/file/FileProblemError';
import { createStreamParser } from '@/core/protocols/midi/streamParser';
import { exportText, importFile, openFile, parseControllerFile } from '../controllerFiles';
import { convertFile } from '../convertFile';
import { createDamageArbitrary } from '../damageArbitrary';
import {
  createMixerNodes,
  createMk1Xml,
  createMk2Xml,
  type Mk1Control,
  toBytes,
} from '../importFixtures';
import { flushPromises } from '../manualClock';
import { restartApp, startStores, type TestApp } from '../testStores';
import { addStudioLayout } from './combined/studioLayout';
import { openSoakWindow } from './soak/soakWindow';

const VERSION_1_BYTES = readFileSync(
  'src/core/document/file/__tests__/fixtures/version-1.faderloom.json'
);
const MK1_FADER: Mk1Control = [
  { type: 'faderv', name: 'Level', osc_cs: '/level', scalef: 0, scalet: 1 },
  { var: 'x', type: 0, channel: 1, data1: 7, data2f: 0, data2t: 127 },
];

/** Undefined when the file is refused with a message. Any other error fails the test. */
async function readOrRefuse<TResult>(read: () => TResult) {
  try {
    return await read();
  } catch (error) {
    if (error instanceof FileProblemError) return undefined;
    throw error;
  }
}

/** Drags every control of the first page and reads what it shows. */
async function playEveryControl({ stores, clock }: TestApp, controllerId: string) {
  await stores.library.getState().configurePorts(controllerId, { midiOutPort: 'fake:Monitor' });
  const window = await openSoakWindow(stores, clock, controllerId);
  await flushPromises();
  for (const { frame, getVisual } of window.renderFrame().controls) {
    const touch = { id: 0, x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 };
    window.router.routeTouches('down', [touch], clock.getTimeMs());
    clock.advance(20);
    window.router.routeTouches('move', [{ ...touch, y: touch.y - 60 }], clock.getTimeMs());
    window.router.routeTouches('up', [touch], clock.getTimeMs());
    getVisual(clock.getTimeMs());
  }
  window.close();
}

test('a controller file with damaged bytes is refused or still valid', async () => {
  await fc.assert(
    fc.asyncProperty(createDamageArbitrary(fc.constant(VERSION_1_BYTES)), async (bytes) => {
      const file = await readOrRefuse(() => parseControllerFile(bytes));
      expect(file?.controllers.flatMap(findDocumentProblems) ?? []).toEqual([]);
    }),
    { numRuns: 300 }
  );
});

test('a backup of a whole rig with any one value replaced is refused, or plays after a restart', async () => {
  const source = await startStores();
  const id = await source.addController();
  await source.stores.library.getState().updateDocument(id, (document) => {
    const studio = addStudioLayout(document);
    const pages = studio.pages.map((page) => ({ ...page, modules: page.modules.slice(0, 16) }));
    return {
      ...studio,
      pages,
      presets: studio.presets.map((preset) => ({ ...preset, values: { P1: [5] } })),
    };
  });
  const backup = JSON.parse((await exportText(source)).text);
  let valueCount = 0;
  JSON.stringify(backup, (_key, value) => (valueCount++, value));
  const replacement = fc.constantFrom(
    undefined,
    0,
    1,
    127,
    -1,
    1e308,
    '',
    'keys',
    'Play',
    'P1',
    true,
    []
  );
  let openedFileCount = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.integer({ min: 1, max: valueCount })),
      replacement,
      async (valueIndex, value) => {
        let visitCount = 0;
        const text = JSON.stringify(backup, (_key, original) =>
          visitCount++ === valueIndex ? value : original
        );
        const opened = await readOrRefuse(() => openFile(text));
        if (!opened?.entries.length) return;
        openedFileCount++;
        const original = await startStores();
        await importFile(original, opened);
        await playEveryControl(await restartApp(original), opened.entries[0]!.controller.id);
      }
    ),
    { numRuns: 200 }
  );
  expect(openedFileCount).toBeGreaterThan(10);
});

// Damage to the compressed bytes rarely gets as far as the XML reader.
test.each([
  ['Mk1', createMk1Xml([[MK1_FADER]]), (xml: Uint8Array) => zipSync({ 'index.xml': xml })],
  ['Mk2', createMk2Xml(createMixerNodes(2, 2)), (xml: Uint8Array) => zlibSync(xml)],
])(
  'a TouchOSC %s layout with damaged XML is refused or still valid',
  async (_name, xml, compress) => {
    await fc.assert(
      fc.asyncProperty(createDamageArbitrary(fc.constant(toBytes(xml))), async (bytes) => {
        const conversion = await readOrRefuse(() => convertFile(compress(bytes)));
        expect(conversion ? findDocumentProblems(conversion.document) : []).toEqual([]);
      }),
      { numRuns: 300 }
    );
  }
);

test('a controller file that opens with other numbers is stored, and sends valid MIDI', async () => {
  const file = JSON.parse(VERSION_1_BYTES.toString());
  const modularText = JSON.stringify({ ...file, controllers: file.controllers.slice(0, 1) });
  const numberPattern = /(?<=[:[,])\d+(?=[,\]}])/g;
  const numberCount = modularText.match(numberPattern)!.length;
  const change = fc.tuple(
    fc.noBias(fc.nat(numberCount - 1)),
    fc.constantFrom(0, 1, 2, 16, 127, 128, 1024, 16383, -1, 0.5, 1e308)
  );
  let openedFileCount = 0;

  await fc.assert(
    fc.asyncProperty(fc.array(change, { minLength: 1, maxLength: 2 }), async (changes) => {
      const replacements = new Map(changes);
      let numberIndex = 0;
      const text = modularText.replace(numberPattern, (digits) =>
        String(replacements.get(numberIndex++) ?? digits)
      );
      const opened = await readOrRefuse(() => openFile(text));
      if (!opened) return;
      openedFileCount++;
      const original = await startStores();
      await importFile(original, opened);
      const app = await restartApp(original);
      await playEveryControl(app, 'synth');

      const { sentMessages } = app.services.midi;
      const parsedMessages: number[][] = [];
      const parser = createStreamParser((message) => parsedMessages.push([...message]));
      parser.parse(Uint8Array.from(sentMessages.flat()));
      expect(parsedMessages).toEqual(sentMessages);
    }),
    { numRuns: 300 }
  );
  expect(openedFileCount).toBeGreaterThan(50);
});
