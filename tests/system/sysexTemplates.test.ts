import { copyModules } from '@/core/document/copyWithNewIds';
import { listModuleProblems } from '@/core/document/validation/moduleValidation';
import { createFixtureId } from '../modularFixtures';
import { createModuleRow } from '../modularHarness';
import { startSysexRig } from '../sysexRig';

const ROLAND_LEVEL = 'F0 41 {id} 42 12 [40 01 33 VV] {negsum} F7';

function createFader(label, sysexHex, fields = {}, eventFields = {}) {
  return ['fader', label, { events: [{ type: 'sysex', sysexHex, ...eventFields }], ...fields }];
}

function createSharingModules() {
  const [feedback, sync] = createModuleRow([
    createFader('Feedback', 'F0 7D VV F7', { max: 7 }),
    createFader('Sync', 'F0 7D VV F7', { max: 1 }),
  ]);
  feedback.events[0].sysexHex = `F0 7D {v:0-2+@${sync.id}:0-0<<3} F7`;
  sync.events[0].sysexHex = `F0 7D {@${feedback.id}:0-2+v:0-0<<3} F7`;
  return [feedback, sync];
}

describe('a template', () => {
  test("sends its device's id, and the checksum", async () => {
    const modules = createModuleRow([createFader('Level', ROLAND_LEVEL)]);
    const rig = await startSysexRig(modules, { sysexDeviceId: 0x10 });
    rig.enterValue('Level', 12);
    expect(rig.listHex()).toEqual(['F0 41 10 42 12 40 01 33 0C 00 F7']);
  });

  test('follows a change of the device id', async () => {
    const rig = await startSysexRig(createModuleRow([createFader('Level', ROLAND_LEVEL)]));
    const { id } = rig.runtime.getController();
    await rig.app.stores.library.getState().configurePorts(id, { sysexDeviceId: 0x11 });
    rig.enterValue('Level', 12);
    expect(rig.listHex()).toEqual(['F0 41 11 42 12 40 01 33 0C 00 F7']);
  });

  test("sends its device's channel", async () => {
    const modules = createModuleRow([createFader('Level', 'F0 42 {30+ch} VV F7')]);
    const rig = await startSysexRig(modules, { baseChannel: 16 });
    rig.enterValue('Level', 1);
    expect(rig.listHex()).toEqual(['F0 42 3F 01 F7']);
  });

  test('moves its control, and sends nothing back', async () => {
    const modules = createModuleRow([createFader('Level', ROLAND_LEVEL)]);
    const rig = await startSysexRig(modules, { sysexDeviceId: 0x10 });
    rig.receive('F0 41 10 42 12 40 01 33 0C 00 F7');
    expect([rig.getRawValue('Level'), rig.listHex()]).toEqual([12, []]);
  });

  test('reaches 21 bits with a range of its own', async () => {
    const fader = createFader(
      'Start',
      'F0 7D {v:14-20} {v:7-13} VV F7',
      {},
      { min: 0, max: 100000 }
    );
    const rig = await startSysexRig(createModuleRow([fader]));
    rig.enterValue('Start', 127);
    expect(rig.listHex()).toEqual(['F0 7D 06 0D 20 F7']);
  });
});

describe('a negative minimum', () => {
  const createModules = (range) => createModuleRow([createFader('Tune', 'F0 7D VV F7', {}, range)]);

  test("sends two's complement", async () => {
    const rig = await startSysexRig(createModules({ min: -64, max: 63 }));
    rig.enterValue('Tune', 52);
    expect(rig.listHex()).toEqual(['F0 7D 74 F7']);
  });

  test("receives two's complement", async () => {
    const rig = await startSysexRig(createModules({ min: -64, max: 63 }));
    rig.receive('F0 7D 74 F7');
    expect(rig.getRawValue('Tune')).toBe(52);
  });

  test('is refused at the field when the value bytes cannot hold the range', () => {
    expect(listModuleProblems(createModules({ min: -64, max: 64 })[0])).toEqual([
      { path: ['events', 0, 'max'], message: 'Choose a whole number from -64 to 63.' },
    ]);
  });
});

describe('a shared byte', () => {
  test('has the values of both modules', async () => {
    const rig = await startSysexRig(createSharingModules());
    rig.enterValue('Sync', 1);
    rig.enterValue('Feedback', 5);
    rig.clock.advance(10);
    expect(rig.listHex()).toEqual(['F0 7D 08 F7', 'F0 7D 0D F7']);
  });

  test('moves both modules', async () => {
    const rig = await startSysexRig(createSharingModules());
    rig.receive('F0 7D 0D F7');
    expect([rig.getRawValue('Feedback'), rig.getRawValue('Sync')]).toEqual([5, 1]);
  });

  test('ends on the last values when both modules wait for the interval', async () => {
    const rig = await startSysexRig(createSharingModules(), { sysexIntervalMs: 50 });
    for (const value of [1, 2]) rig.enterValue('Feedback', value);
    rig.enterValue('Sync', 1);
    rig.enterValue('Feedback', 5);
    rig.clock.advance(500);
    expect(rig.listHex()).toEqual(['F0 7D 01 F7', 'F0 7D 0D F7']);
  });

  test('is shared by the copies of both modules', () => {
    const [feedback, sync] = copyModules(createSharingModules(), createFixtureId);
    expect(feedback.events[0].sysexHex).toBe(`F0 7D {v:0-2+@${sync.id}:0-0<<3} F7`);
  });
});

describe('the SysEx interval', () => {
  const startRig = (...others) =>
    startSysexRig(
      createModuleRow([
        ...['01', '02', '03', '04'].map((address) =>
          createFader(address, `F0 7D ${address} VV F7`)
        ),
        ...others,
      ]),
      { sysexIntervalMs: 50 }
    );
  const listTimes = (rig) => rig.sent.map(({ timeMs }) => timeMs - rig.sent[0].timeMs);

  test('thins out a drag, which ends on its last value', async () => {
    const rig = await startRig();
    rig.press('01');
    for (const y of [0.4, 0.3, 0.2, 0.1, -2]) rig.move('01', 0.5, y);
    rig.lift();
    rig.clock.advance(500);
    expect([listTimes(rig), rig.listHex().at(-1)]).toEqual([[0, 50, 100], 'F0 7D 01 7F F7']);
  });

  test('spaces a recall, also after leaving', async () => {
    const rig = await startRig();
    rig.model.sendAllValues();
    rig.detachView();
    rig.clock.advance(500);
    expect(listTimes(rig)).toEqual([0, 50, 100, 150]);
  });

  test('spaces a recall, also through the background', async () => {
    const rig = await startRig();
    rig.model.sendAllValues();
    rig.app.services.windows.setAppActive(false);
    rig.app.services.windows.setAppActive(true);
    rig.clock.advance(500);
    expect(listTimes(rig)).toEqual([0, 50, 100, 150]);
  });

  test('ignores the echo of a value while a newer one waits', async () => {
    const rig = await startRig();
    rig.enterValue('01', 1);
    rig.enterValue('01', 2);
    rig.receive('F0 7D 01 01 F7');
    expect(rig.getRawValue('01')).toBe(2);
  });

  test('spaces a morph, which ends on the last values', async () => {
    const modules = createModuleRow([
      createFader('01', 'F0 7D 01 VV F7'),
      createFader('02', 'F0 7D 02 VV F7'),
      ['fader', 'Morph', { morphPresetIds: ['low', 'high'] }],
    ]);
    const presets = Object.entries({ low: 0, high: 100 }).map(([id, value], index) => {
      const values = { [modules[0].id]: [value], [modules[1].id]: [value] };
      return { id, name: id, slot: index + 1, values };
    });
    const rig = await startSysexRig(modules, { sysexIntervalMs: 50 }, presets);
    rig.press('Morph');
    for (const y of [0.4, 0.3, 0.2, 0.1, -2]) rig.move('Morph', 0.5, y);
    rig.lift();
    rig.clock.advance(500);
    expect(listTimes(rig)).toEqual(rig.sent.map((_, index) => index * 50));
    expect(rig.listHex().slice(-2).sort()).toEqual(['F0 7D 01 64 F7', 'F0 7D 02 64 F7']);
  });

  test('lets a drag overtake a recall, which does not undo it', async () => {
    const rig = await startRig();
    rig.model.sendAllValues();
    rig.enterValue('04', 9);
    rig.clock.advance(500);
    expect(rig.listHex().map((hex) => hex.slice(6, 11))).toEqual([
      '01 00',
      '04 09',
      '02 00',
      '03 00',
    ]);
  });

  test('moves no value past a command', async () => {
    const events = [{ type: 'sysex', trigger: 'press', sysexHex: 'F0 7D 7F 7F F7' }];
    const rig = await startRig(['button', 'Store', { events }]);
    rig.enterValue('01', 1);
    rig.enterValue('01', 2);
    rig.tap('Store');
    rig.enterValue('01', 3);
    rig.clock.advance(500);
    expect(rig.listHex().map((hex) => hex.slice(6, 11))).toEqual([
      '01 01',
      '01 02',
      '7F 7F',
      '01 03',
    ]);
  });

  test.each([
    ['a note', { type: 'note', number: 60 }, '90 3C 7F'],
    ['a transport command', { type: 'mmc', trigger: 'press' }, 'F0 7F 7F 06 02 F7'],
  ])('does not delay %s', async (_name, event, expected) => {
    const rig = await startRig(['button', 'Go', { events: [event] }]);
    rig.model.sendAllValues();
    rig.press('Go');
    expect(rig.listHex()).toEqual(['F0 7D 01 00 F7', expected]);
  });

  test('lets Panic stop a recall', async () => {
    const rig = await startRig();
    rig.model.sendAllValues();
    rig.runtime.panic();
    rig.clock.advance(500);
    expect(rig.listHex().filter((hex) => hex.startsWith('F0'))).toEqual(['F0 7D 01 00 F7']);
  });

  test('sends nothing that waited when the port was lost', async () => {
    const rig = await startRig();
    rig.model.sendAllValues();
    rig.midi.dropPort();
    rig.midi.restorePort();
    rig.clock.advance(500);
    expect(rig.listHex()).toEqual(['F0 7D 01 00 F7']);
  });
});
