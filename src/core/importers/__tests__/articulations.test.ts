import { convertFile } from '@tests/convertFile';
import { createArticulationSet, createExpressionMap } from '@tests/importFixtures';
import { playFile } from './playFile';

const MAP = createExpressionMap([
  {
    name: 'Legato',
    remoteKey: 12,
    channelIndex: 2,
    outputs: [
      [144, 24, 120],
      [176, 32, 5],
      [192, 9, 0],
    ],
  },
  { name: 'Pizzicato', transpose: 12, outputs: [[144, 25, 64]] },
]);

describe('a Cubase expression map', () => {
  test('sends a slot’s output in order, with its velocity and channel', async () => {
    const { tap, sentMidi } = await playFile(MAP, { keyswitchTarget: 'direct' });
    tap('Legato');
    expect(sentMidi).toEqual(['92 18 78', 'B2 20 05', 'C2 09', '82 18 00']);
  });

  test('sends only the remote key when Cubase is the target', async () => {
    const { tap, sentMidi } = await playFile(MAP, { keyswitchTarget: 'remote' });
    tap('Legato');
    expect(sentMidi).toEqual(['90 0C 64', '80 0C 00']);
  });

  test('reports a slot that has no remote key', async () => {
    const { report } = await convertFile(MAP, { keyswitchTarget: 'remote' });
    expect(report.entries).toEqual([
      { category: 'item', name: 'Pizzicato', reason: 'It has no remote key in Cubase.' },
    ]);
  });

  test('reports a transposition that only Cubase can apply', async () => {
    const { report } = await convertFile(MAP);
    expect(report.entries).toContainEqual({
      category: 'adjustment',
      name: 'Pizzicato',
      reason: expect.stringContaining('transposition'),
    });
  });

  test('has faders for dynamics and expression', async () => {
    const { dragToEnd, sentMidi } = await playFile(MAP);
    dragToEnd('Dynamics');
    dragToEnd('Expression', -1);
    expect(sentMidi).toEqual(['B0 01 7F', 'B0 0B 00']);
  });

  test('is refused with more slots than a bank holds', async () => {
    const map = createExpressionMap(Array(513).fill({ name: 'Long', outputs: [[144, 1, 1]] }));
    await expect(convertFile(map)).rejects.toThrow(
      '513 articulations. A keyswitch bank holds up to 512.'
    );
  });
});

describe('a Logic articulation set', () => {
  const createSet = (output) => createArticulationSet([{ Name: 'Spiccato', Output: output }]);

  test('sends every output of an articulation', async () => {
    const { tap, sentMidi } = await playFile(
      createSet([
        { Status: 'Note ON', MB1: 3, ValueLow: 17 },
        { Status: 'Controller', MB1: 32, ValueLow: 42 },
      ])
    );
    tap('Spiccato');
    expect(sentMidi).toEqual(['90 03 11', 'B0 20 2A', '80 03 00']);
  });

  test('raises velocity 0 to 1 and says so', async () => {
    const { tap, sentMidi, report } = await playFile(
      createSet({ Status: 'Note On', MB1: 12, ValueLow: 0 })
    );
    tap('Spiccato');
    expect(sentMidi[0]).toBe('90 0C 01');
    expect(report.entries).toMatchObject([{ category: 'adjustment', name: 'Spiccato' }]);
  });

  test('reports an output of an unsupported kind', async () => {
    const { report } = await convertFile(
      createSet([
        { Status: 'Note On', MB1: 1, ValueLow: 1 },
        { Status: 'Pitch Bend', MB1: 1, ValueLow: 1 },
      ])
    );
    expect(report.entries).toMatchObject([{ category: 'message', name: 'Spiccato, message 2' }]);
  });

  test('is named without the extension that the file stores', async () => {
    const { document } = await convertFile(createSet({ Status: 'Note On' }));
    expect(document.controller.name).toBe('Cello');
  });
});
