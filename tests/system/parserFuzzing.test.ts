import fc from 'fast-check';

import { getStarterLayout } from '@dev/sampleDocuments';
import { STARTER_LAYOUTS } from '@/content/starters/starterLayouts';
import { parseNumberText } from '@/components/fields/numberText';
import { parseSysexTemplate } from '@/core/protocols/sysex/parseTemplate';
import { parseParameterHex } from '@/core/editor/parameterNumber';
import { formatHex, parseHex } from '@/core/protocols/midi/hex';
import { createOscAddressMatcher } from '@/core/protocols/osc/oscAddress';
import { DamagedRecordError } from '@/services/storage/storedJson';
import { canTypeValue } from '@/core/moduleKinds/moduleProperties';
import { parseValueText } from '@/core/moduleKinds/valueText';
import { flushPromises } from '../manualClock';
import { startStores } from '../testStores';

// Wire formats, links and files are fuzzed beside their code and in the other *Fuzzing files.

const MANY_RUNS = { numRuns: 2_000 };

/** Text from `tokens`, which reaches deeper than random text does, or any Unicode text. */
function createTextArbitrary(...tokens: string[]) {
  return fc.oneof(
    { weight: 4, arbitrary: fc.string({ unit: fc.constantFrom(...tokens), maxLength: 12 }) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) }
  );
}

const numberText = createTextArbitrary(...'0179.,-+e ', 'Infinity', '0x');
const hexText = createTextArbitrary(...'07Ff$h, \n', 'VV', 'F0', '0x');

function assertForAnyText(arbitrary: fc.Arbitrary<string>, checkText: (text: string) => boolean) {
  fc.assert(fc.property(arbitrary, checkText), MANY_RUNS);
}

test('parseNumberText never yields an infinite number', () => {
  assertForAnyText(numberText, (text) => Math.abs(parseNumberText(text) ?? 0) !== Infinity);
});

test('parseParameterHex yields NaN or an integer that is not negative', () => {
  assertForAnyText(hexText, (text) => {
    const number = parseParameterHex(text);
    return Number.isNaN(number) || (Number.isInteger(number) && number >= 0);
  });
});

test('parseSysexTemplate yields only bytes, or a problem', () => {
  assertForAnyText(hexText, (text) => {
    const { template, problem } = parseSysexTemplate(text);
    return template?.bytes.every(({ constant }) => constant <= 0xff) ?? problem !== undefined;
  });
});

test('parseHex reads whatever formatHex writes', () => {
  fc.assert(
    fc.property(fc.uint8Array(), (bytes) => void expect(parseHex(formatHex(bytes))).toEqual(bytes))
  );
});

test('parseValueText yields a position in 0..1 or nothing', () => {
  const modules = STARTER_LAYOUTS.flatMap(({ createPages }) => createPages(() => 'id'))
    .flatMap((page) => page.modules)
    .filter(canTypeValue);
  fc.assert(
    fc.property(fc.constantFrom(...modules), numberText, (module, text) => {
      const position = parseValueText(module, text) ?? 0;
      return position >= 0 && position <= 1;
    }),
    MANY_RUNS
  );
});

test('an OSC pattern without a separator of its own never matches across one', () => {
  const part = createTextArbitrary(...'ab*?[]{},!-\\(').filter((text) => !text.includes('/'));
  assertForAnyText(part, (pattern) => !createOscAddressMatcher(`/${pattern}`)('/a/b'));
});

test('a modular controller takes any bytes as feedback without sending or losing its range', async () => {
  const { services, stores, addController } = await startStores();
  const id = await addController({
    pages: getStarterLayout('poly-synth').createPages(services.createId),
  });
  await stores.library
    .getState()
    .configurePorts(id, { midiInPort: 'fake:Monitor', midiOutPort: 'fake:Monitor' });
  const { model } = await stores.runtime.getState().startRuntime(id);
  await flushPromises();
  const modules = stores.library
    .getState()
    .documents.get(id)!
    .pages.flatMap((page) => page.modules);
  const byte = fc.oneof(fc.constantFrom(0xb0, 0xe0, 0x90, 6, 38, 98, 99, 100, 101), fc.nat(0xff));
  fc.assert(
    fc.property(fc.array(byte, { minLength: 50, maxLength: 200 }), (bytes) => {
      services.midi.injectMessage(bytes);
      const positions = modules.flatMap((module) =>
        model.type === 'modular' ? model.findModuleState(module.id)!.positions : NaN
      );
      return positions.every((position) => position >= 0 && position <= 1);
    })
  );
  expect(services.midi.sentMessages).toEqual([]);
});

test('with any one stored record corrupted, the app starts and the other controller opens', async () => {
  const corruption = fc.record({
    keyIndex: fc.nat(),
    offset: fc.nat(),
    length: fc.nat(20),
    insertion: createTextArbitrary(...'{}[]",:0-9', 'null'),
  });
  await fc.assert(
    fc.asyncProperty(corruption, async ({ keyIndex, offset, length, insertion }) => {
      const original = await startStores();
      const { storage } = original.services;
      const [corruptedId, otherId] = [
        await original.addController(),
        await original.addController(),
      ];
      original.stores.settings.getState().updateSettings({ middleC: 'C4' });
      original.stores.network.getState().setJoinsAutomatically(true);
      original.stores.library.getState().markOpened(corruptedId);
      await original.stores.runtime.getState().startRuntime(corruptedId);
      original.stores.runtime.getState().attachView(corruptedId)();
      await flushPromises();

      const keys = (await storage.listKeys()).filter((key) => !key.split('/').includes(otherId));
      const key = keys[keyIndex % keys.length]!;
      const [text = ''] = await storage.readValues([key]);
      const start = offset % text.length;
      await storage.writeValue(key, text.slice(0, start) + insertion + text.slice(start + length));

      const { stores } = await startStores('pro', { storage });
      const { startRuntime } = stores.runtime.getState();
      expect(stores.startup.getState().status).toBe('ready');
      await startRuntime(otherId);
      for (const { controller } of stores.library.getState().entries) {
        await startRuntime(controller.id).catch((error) =>
          expect(error).toBeInstanceOf(DamagedRecordError)
        );
      }
    }),
    { numRuns: 300 }
  );
});
