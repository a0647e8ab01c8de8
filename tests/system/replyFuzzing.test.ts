/** Patch dumps, HUI and AbletonOSC, as valid messages with a few bytes changed. */

import { inspect } from 'node:util';

import fc from 'fast-check';

import { DUMP_EXAMPLES } from '@/content/dumpFormats';
import { computeLiveLayout } from '@/core/controllers/grid/live/scene/liveLayout';
import { createLiveScene } from '@/core/controllers/grid/live/scene/liveScene';
import { createDumpLearner } from '@/core/editor/sysex/dumpLearner';
import { listConsecutive } from '@/core/protocols/mackie/protocol';
import { parseHex } from '@/core/protocols/midi/hex';
import { decodeOscPacket, encodeOscMessage } from '@/core/protocols/osc/oscPackets';
import { createDamageArbitrary } from '../damageArbitrary';
import { createLiveRig } from '../liveRig';
import { createTestDaw } from '../mackieHost';
import { createModuleRow } from '../modularHarness';
import { createDx7Dump } from '../sysexFixtures';
import { startSysexRig } from '../sysexRig';

const createMessages = (hexTexts: string[]) => {
  const message = fc.constantFrom(...hexTexts.map(parseHex));
  return fc.array(fc.oneof(message, createDamageArbitrary(message)), { maxLength: 8 });
};

const DUMPS = {
  'Yamaha DX7': createDx7Dump(Array(145).fill(120), 'BRASS'),
  'Roland GS': 'F0 41 00 42 12 00 00 00 7F 7F 7F 03 F7',
  'Yamaha XG': 'F0 43 00 4C 00 03 00 00 00 7F 7F 7F 00 F7',
  'Prophet ’08': `F0 01 23 03 ${'7F '.repeat(439)}F7`,
};

describe.each(DUMP_EXAMPLES)('a damaged $name dump', ({ name, patchDump }) => {
  const messages = createMessages([DUMPS[name]]);

  test('keeps every control in range, and causes no send', async () => {
    const dumpFields = [{ offset: 0 }, { offset: 1, pattern: '{v:7-13} VV' }];
    const modules = createModuleRow(
      dumpFields.map((dumpField) => [
        'knob',
        'Knob',
        { max: 99, events: [{ type: 'cc', dumpField }] },
      ])
    );
    const { model, midi, listHex } = await startSysexRig(modules, { patchDump, sysexDeviceId: 0 });
    const listPositions = () => modules.flatMap(({ id }) => model.findModuleState(id)!.positions);
    fc.assert(
      fc.property(messages, (sequence) => {
        for (const message of sequence) midi.injectMessage(message);
        return listPositions().every((position) => position >= 0 && position <= 1);
      })
    );
    expect([listPositions(), listHex()]).toEqual([[1, 1], []]);
  });

  test('is never learned as a field outside the dump', () => {
    const search = { range: { min: 0, max: 127 }, isText: false };
    const { dataLength = 128 ** 3 } = patchDump.replies[0]!;
    fc.assert(
      fc.property(messages, (sequence) => {
        const learnDump = createDumpLearner(patchDump.replies, { deviceId: 0, channel: 1 }, search);
        const offsets = sequence.flatMap((message) => learnDump(message)?.field?.offset ?? []);
        return offsets.every((offset) => offset >= 0 && offset < dataLength);
      })
    );
  });
});

test('damaged HUI messages keep every value in range, and are answered only with pings', () => {
  const messages = createMessages([
    '90 00 00 B0 0C 02 B0 2C 43',
    'B0 02 7F B0 22 7F',
    'B0 10 7B B0 1B 3F',
    'A0 07 1C A0 00 0C',
    'F0 00 00 66 05 00 10 08 56 6F 78 7F F7',
    'F0 00 00 66 05 00 11 1F 09 0A 01 F7',
    'F0 00 00 66 05 00 12 07 41 42 43 44 45 46 47 48 49 4A F7',
  ]);
  fc.assert(
    fc.property(messages, (sequence) => {
      const { model, receiveStream, sentMidi } = createTestDaw('proTools');
      for (const bytes of sequence) receiveStream(Buffer.from(bytes).toString('hex'));
      const strips = listConsecutive(0, 8);
      expect([
        ...strips
          .map(model.faders.getFaderValue)
          .filter((value) => !(value >= 0 && value < 2 ** 14)),
        ...strips.map(model.getMeter).filter(({ level }) => !(level >= 0 && level <= 12)),
        ...strips.map(model.indicators.getRing).filter(({ first, last }) => first < 1 || last > 11),
        ...sentMidi.filter((hex) => hex !== '90 00 7F'),
      ]).toEqual([]);
    }),
    { numRuns: 300 }
  );
});

test.each(['session', 'mixer', 'device'] as const)(
  'AbletonOSC replies with other values leave the %s page drawable',
  (page) => {
    const layout = computeLiveLayout({ width: 390, height: 640 }, page);
    const value = fc.constantFrom(
      ...[0, -1, 1, 2 ** 31 - 1].map((number) => ({ type: 'i', value: number })),
      ...[NaN, Infinity, -1e30, 0.5].map((number) => ({ type: 'f', value: number })),
      { type: 's', value: '' },
      { type: 'T', value: 1 },
      { type: 'other', value: undefined }
    );
    const changes = fc.array(fc.option(value, { freq: 2 }), { minLength: 7, maxLength: 23 });
    fc.assert(
      fc.property(changes, fc.integer({ min: 1, max: 9 }), (values, interval) => {
        const { clock, session, network } = createLiveRig(undefined, layout.request);
        const { controls } = createLiveScene(session, layout, () => undefined);
        session.launchScene(0);
        clock.advance(800);
        session.launchScene(0);
        let replyCount = 0;
        network.changeReply = (packet) => {
          const [{ address, args }] = decodeOscPacket(packet);
          const replacement = ++replyCount % interval === 0 && values[replyCount % values.length];
          return replacement
            ? encodeOscMessage({ address, args: args.with(-1, replacement) })
            : packet;
        };
        const invalidKeys = new Set<string>();
        for (let roundCount = 0; roundCount < 12; roundCount++) {
          clock.advance(100);
          for (const { key, getVisual } of controls) {
            const text = inspect(getVisual(0), { depth: null });
            if (/NaN|Infinity/.test(text)) invalidKeys.add(`${key} ${text}`);
          }
        }
        expect([...invalidKeys]).toEqual([]);
      }),
      { numRuns: 25 }
    );
  }
);
