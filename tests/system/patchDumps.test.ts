import { GS_DUMP, PROPHET_08_DUMP, XG_DUMP } from '@/content/dumpFormats';
import { DX7_SETTINGS } from '@/content/starters/dx7';
import { GS_SETTINGS } from '@/content/starters/rolandGs';
import { REPLY_GAP_MS, REPLY_TIMEOUT_MS } from '@/core/controllers/modular/patchDump/dumpExchange';
import { formatHex, parseHex } from '@/core/protocols/midi/hex';
import { createModuleRow } from '../modularHarness';
import { createDx7Dump, listStarterModules } from '../sysexFixtures';
import { startSysexRig } from '../sysexRig';

const repeatByte = (hex, count) => Array(count).fill(hex).join(' ');
const createKnob = (label, event, fields = {}) => ['knob', label, { events: [event], ...fields }];

describe('the DX7 starter', () => {
  const OPERATOR_MAXIMA = [...Array(11).fill(99), 3, 3, 7, 3, 7, 99, 1, 31, 99, 14];
  const MAXIMA = [
    ...Array(6).fill(OPERATOR_MAXIMA).flat(),
    ...[...Array(8).fill(99), 31, 7, 1, 99, 99, 99, 99, 1, 5, 7, 48],
  ];
  const PARAMETERS = MAXIMA.map((max, index) => (index * 7 + 3) % (max + 1));
  const DUMP = createDx7Dump(PARAMETERS, 'GLASS TINE');
  const modules = listStarterModules('dx7');
  const startRig = () => startSysexRig(modules, DX7_SETTINGS);

  const getOffset = ({ events }) => events[0].dumpField.offset;
  const controls = modules
    .filter(({ events }) => events[0]?.dumpField && events[0].sends)
    .sort((first, second) => getOffset(first) - getOffset(second));

  test('has one control for each parameter, with its maximum', () => {
    expect(controls.map((module) => [getOffset(module), module.max])).toEqual([
      ...MAXIMA.entries(),
    ]);
  });

  test('has the defaults of INIT VOICE', () => {
    const operator = [99, 99, 99, 99, 99, 99, 99, 0, 39, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 0, 7];
    expect(controls.map(({ defaultValues }) => defaultValues[0])).toEqual([
      ...Array(5).fill(operator).flat(),
      ...operator.with(16, 99),
      ...[99, 99, 99, 99, 50, 50, 50, 50, 0, 0, 1, 35, 0, 0, 0, 1, 0, 3, 24],
    ]);
  });

  test('sends parameter 134 for the algorithm', async () => {
    const rig = await startRig();
    rig.enterValue('Algorithm', 31);
    expect(rig.listHex()).toEqual(['F0 43 10 01 06 1F F7']);
  });

  test('sends one request for a double tap', async () => {
    const rig = await startRig();
    rig.model.pressModule(rig.getState('Get patch'), 1).release();
    rig.model.pressModule(rig.getState('Get patch'), 1).release();
    rig.clock.advance(500);
    expect(rig.listHex()).toEqual(['F0 43 20 00 F7']);
  });

  test('accepts the checksum 36 for 145 zeros and INIT VOICE', async () => {
    const rig = await startRig();
    rig.receive(`F0 43 00 00 01 1B ${repeatByte('00', 145)} 49 4E 49 54 20 56 4F 49 43 45 36 F7`);
    expect(rig.getState('Voice name').text).toBe('INIT VOICE');
  });

  test('takes every parameter from an unrequested dump', async () => {
    const rig = await startRig();
    rig.receive(DUMP);
    rig.model.sendAllValues();
    rig.clock.advance(10_000);
    const expected = PARAMETERS.map((value, number) =>
      formatHex([0xf0, 0x43, 0x10, number >> 7, number & 127, value, 0xf7])
    );
    expect(rig.listHex().sort()).toEqual(expected);
  });

  test('echoes nothing', async () => {
    const rig = await startRig();
    rig.receive(DUMP);
    rig.clock.advance(10_000);
    expect([rig.listHex(), rig.messages]).toEqual([[], []]);
  });

  test('keeps the name when the synthesizer reports one letter', async () => {
    const rig = await startRig();
    rig.receive(`${DUMP} F0 43 10 01 11 41 F7`);
    expect(rig.getState('Voice name').text).toBe('GLASS TINE');
  });

  test('shows the name after a restart', async () => {
    const [before, after] = [await startRig(), await startRig()];
    before.receive(DUMP);
    after.model.restoreLiveState(before.model.getLiveState());
    expect(after.getState('Voice name').text).toBe('GLASS TINE');
  });

  test('shows its caption after a restart when no name was read', async () => {
    const [before, after] = [await startRig(), await startRig()];
    before.enterValue('Algorithm', 31);
    after.model.restoreLiveState(before.model.getLiveState());
    expect(after.getState('Voice name').text).toBe('Not read yet');
  });

  test('confirms a requested patch', async () => {
    const rig = await startRig();
    rig.model.requestPatch();
    rig.receive(DUMP);
    rig.clock.advance(10_000);
    expect(rig.messages).toEqual(['Patch read from Synth.']);
  });

  test.each([
    ['a wrong checksum', DUMP.replace('1B 03', '1B 04')],
    ['162 bytes instead of 163', DUMP.replace('1B 03', '1B')],
  ])('changes nothing, and explains %s', async (reason, dump) => {
    const rig = await startRig();
    rig.receive(dump);
    expect([rig.getState('Algorithm').isUnknown, rig.messages]).toEqual([
      true,
      [`The patch from Synth has ${reason}, so it was not used. Try again.`],
    ]);
  });

  test('explains a missing reply', async () => {
    const rig = await startRig();
    rig.model.requestPatch();
    rig.clock.advance(REPLY_TIMEOUT_MS + 100);
    expect(rig.messages).toEqual([expect.stringContaining('No reply from Synth')]);
  });

  test('starts the timeout when the request leaves, after a recall', async () => {
    const rig = await startRig();
    rig.receive(DUMP);
    rig.model.sendAllValues();
    rig.clock.advance(500);
    rig.model.requestPatch();
    rig.clock.advance(7_000);
    expect([rig.listHex().at(-1), rig.messages]).toEqual(['F0 43 20 00 F7', []]);
  });

  test('keeps showing a value that still waits for the interval when a dump arrives', async () => {
    const rig = await startRig();
    rig.enterValue('Feedback', 1);
    rig.enterValue('Algorithm', 31);
    rig.receive(DUMP);
    rig.clock.advance(1_000);
    expect([rig.listHex().at(-1), rig.getRawValue('Algorithm')]).toEqual([
      'F0 43 10 01 06 1F F7',
      31,
    ]);
  });

  test('explains that the port is lost', async () => {
    const rig = await startRig();
    rig.midi.dropPort();
    rig.model.requestPatch();
    expect(rig.messages).toEqual(['Synth is not connected.']);
  });

  test('explains that there is no input', async () => {
    const rig = await startSysexRig(modules, { ...DX7_SETTINGS, midiInPort: undefined });
    rig.model.requestPatch();
    expect(rig.messages).toEqual([expect.stringContaining('needs a MIDI input')]);
  });
});

describe('the Roland GS starter', () => {
  const startRig = () => startSysexRig(listStarterModules('roland-gs'), GS_SETTINGS);

  test.each([
    ['Reverb level', 12, 'F0 41 10 42 12 40 01 33 0C 00 F7'],
    ['Master tune', 1024 + 79, 'F0 41 10 42 12 40 00 00 00 04 04 0F 29 F7'],
    ['Part 1 mode', 2, 'F0 41 10 42 12 40 11 15 02 18 F7'],
    ['Part 10 level', 100, 'F0 41 10 42 12 40 10 19 64 33 F7'],
    ['Part 16 level', 100, 'F0 41 10 42 12 40 1F 19 64 24 F7'],
  ])('sends %s', async (label, value, expected) => {
    const rig = await startRig();
    rig.enterValue(label, value);
    expect(rig.listHex()).toEqual([expected]);
  });

  test('reads every control from a module that answers each request', async () => {
    const rig = await startRig();
    rig.model.requestPatch();
    for (let index = 0; index < rig.sent.length; index++) {
      const request = parseHex(rig.sent[index].hex);
      const body = [...request.subarray(5, 8), ...Array(request[10]).fill(1)];
      const checksum = -body.reduce((sum, byte) => sum + byte) & 0x7f;
      rig.receive(`F0 41 10 42 12 ${formatHex([...body, checksum])} F7`);
      rig.clock.advance(40);
    }
    const unknown = listStarterModules('roland-gs').filter(
      ({ label, startsUnknown }) => startsUnknown && rig.getState(label).isUnknown
    );
    expect([unknown, rig.messages]).toEqual([[], ['Patch read from Synth.']]);
  });

  test('takes no other parameter change for the reply', async () => {
    const rig = await startRig();
    rig.model.requestPatch();
    rig.receive('F0 41 10 42 12 40 01 30 04 04 00 40 47 F7');
    rig.clock.advance(REPLY_GAP_MS / 2);
    expect(rig.listHex()).toHaveLength(1);
  });

  test('explains a reply that lost a 00, which the checksum misses', async () => {
    const { patchDump } = GS_SETTINGS;
    const rig = await startSysexRig(listStarterModules('roland-gs'), {
      ...GS_SETTINGS,
      patchDump: { ...patchDump, requests: patchDump.requests.slice(0, 1) },
    });
    rig.model.requestPatch();
    rig.receive('F0 41 10 42 12 40 00 00 00 04 00 3C F7');
    rig.clock.advance(10_000);
    expect(rig.messages).toEqual(['Only a part of the patch came from Synth. Try again.']);
  });

  test('waits for a reply before the next request', async () => {
    const rig = await startRig();
    rig.model.requestPatch();
    rig.clock.advance(1_000);
    expect(rig.listHex()).toEqual(['F0 41 10 42 11 40 00 00 00 00 04 3C F7']);
  });
});

describe('a Roland reply', () => {
  const createRolandKnob = (address) =>
    createKnob(address, {
      type: 'sysex',
      sysexHex: `F0 41 {id} 42 12 [${address} VV] {negsum} F7`,
    });
  const startRig = (...addresses) =>
    startSysexRig(createModuleRow(addresses.map(createRolandKnob)), {
      sysexDeviceId: 0x10,
      patchDump: GS_DUMP,
    });

  test('sets the controls whose addresses it covers', async () => {
    const addresses = ['40 01 10', '40 01 11', '40 01 19', '40 01 20'];
    const rig = await startRig(...addresses);
    rig.receive('F0 41 10 42 12 40 01 10 02 06 02 02 02 02 02 02 02 02 00 00 00 00 00 00 17 F7');
    expect(addresses.map(rig.getRawValue)).toEqual([2, 6, 2, 0]);
  });

  test('counts addresses in base 128', async () => {
    const rig = await startRig('40 02 00');
    rig.receive('F0 41 10 42 12 40 01 7F 01 02 3D F7');
    expect(rig.getRawValue('40 02 00')).toBe(2);
  });

  test('can come in several messages', async () => {
    const rig = await startRig('40 01 10', '40 01 11');
    rig.model.requestPatch();
    rig.receive('F0 41 10 42 12 40 01 10 02 2D F7');
    rig.clock.advance(40);
    rig.receive(`F0 41 10 42 12 40 01 11 06 ${repeatByte('00', 14)} 28 F7`);
    rig.clock.advance(2 * REPLY_GAP_MS);
    expect([rig.getRawValue('40 01 11'), rig.messages]).toEqual([6, ['Patch read from Synth.']]);
  });
});

describe('an XG reply', () => {
  const startRig = () =>
    startSysexRig(
      createModuleRow([
        createKnob('Size', { type: 'sysex', sysexHex: 'F0 43 {10+id} 4C 02 01 12 VV F7' }),
      ]),
      { patchDump: XG_DUMP }
    );

  test('sets the controls whose addresses it covers', async () => {
    const rig = await startRig();
    rig.receive('F0 43 00 4C 00 06 02 01 10 01 02 03 04 05 06 52 F7');
    expect(rig.getRawValue('Size')).toBe(3);
  });

  test('is refused when it lost a 00, which the checksum misses', async () => {
    const rig = await startRig();
    rig.receive('F0 43 00 4C 00 06 02 01 10 02 03 04 05 06 53 F7');
    expect(rig.messages).toEqual([expect.stringContaining('16 bytes instead of 17')]);
  });
});

test('a Prophet 08 dump is unpacked for NRPN controls', async () => {
  const createNrpnKnob = (label, offset) =>
    createKnob(
      label,
      { type: 'nrpn', number: offset, isHighResolution: true, max: 254, dumpField: { offset } },
      { max: 254 }
    );
  const modules = createModuleRow([createNrpnKnob('Cutoff', 15), createNrpnKnob('Amount', 20)]);
  const rig = await startSysexRig(modules, { patchDump: PROPHET_08_DUMP });
  rig.receive(
    `F0 01 23 03 ${repeatByte('00', 16)} 40 00 52 00 13 00 01 01 ${repeatByte('00', 415)} F7`
  );
  expect(['Cutoff', 'Amount'].map(rig.getRawValue)).toEqual([82, 129]);
});

describe('a dump in several messages', () => {
  const startRig = (replies, dumpField) =>
    startSysexRig(createModuleRow([createKnob('Level', { type: 'cc', dumpField })]), {
      patchDump: { requests: ['F0 7D 00 F7'], replies },
    });
  const JOINED = [{ id: 'all', header: 'F0 7D ??', dataLength: 2, messageCount: 2 }];
  const SPLIT = [
    { id: 'common', header: 'F0 7D 01', dataLength: 2 },
    { id: 'tone', header: 'F0 7D 02', dataLength: 2 },
  ];

  test('joins the data under one header', async () => {
    const rig = await startRig(JOINED, { offset: 1, pattern: '{v:4-7} {v:0-3}' });
    rig.receive('F0 7D 01 00 02 F7 F0 7D 02 05 00 F7');
    expect(rig.getRawValue('Level')).toBe(0x25);
  });

  test('changes nothing when its second message is missing', async () => {
    const rig = await startRig(JOINED, { offset: 0 });
    rig.receive('F0 7D 01 09 09 F7');
    rig.clock.advance(REPLY_TIMEOUT_MS + 100);
    expect([rig.getRawValue('Level'), rig.messages]).toEqual([
      0,
      [expect.stringContaining('Only a part')],
    ]);
  });

  test('reads a field from its own reply', async () => {
    const rig = await startRig(SPLIT, { replyId: 'tone', offset: 0 });
    rig.receive('F0 7D 02 07 00 F7 F0 7D 01 09 09 F7');
    expect(rig.getRawValue('Level')).toBe(7);
  });

  test('explains a reply that never came', async () => {
    const rig = await startRig(SPLIT, { offset: 0 });
    rig.model.requestPatch();
    rig.receive('F0 7D 01 09 09 F7');
    rig.clock.advance(2 * REPLY_TIMEOUT_MS);
    expect(rig.messages).toEqual([expect.stringContaining('Only a part')]);
  });
});
