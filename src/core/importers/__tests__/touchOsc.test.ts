import { convertFile } from '@tests/convertFile';
import {
  CONSTANT_SOURCE,
  createMidiMessage,
  createMixerNodes,
  createMk1File,
  createMk2File,
  createOscMessage,
  createValueSource,
  type NodeSpec,
} from '@tests/importFixtures';
import { listRequiredFeatures } from '@/core/document/plans/requiredFeatures';
import { playFile } from './playFile';

const CC_7 = { type: 'CONTROLCHANGE', channel: 2, data1: 7 };

function createControl(type: string, messages: string[], properties = {}): NodeSpec {
  return {
    type,
    frame: [100, 100, 200, 200],
    messages,
    properties: { name: 'Target', ...properties },
  };
}

const playControl = (...parameters: Parameters<typeof createControl>) =>
  playFile(createMk2File([createControl(...parameters)]));

describe('a .tosc layout', () => {
  test.each([
    [
      'a CC in its range',
      createMidiMessage(CC_7, [CONSTANT_SOURCE, createValueSource(10, 100)]),
      'B2 07 64',
    ],
    [
      'a CC by its index',
      createMidiMessage(CC_7, [{ type: 'INDEX', scaleMin: 13, scaleMax: 14 }, createValueSource()]),
      'B2 0D 7F',
    ],
    [
      'pitch bend',
      createMidiMessage({ type: 'PITCHBEND', channel: 0 }, [createValueSource(0, 16383)]),
      'E0 7F 7F',
    ],
  ])('has a fader that sends %s', async (_, message, expected) => {
    const { dragToEnd, sentMidi } = await playControl('FADER', [message]);
    dragToEnd('Target');
    expect(sentMidi.at(-1)).toBe(expected);
  });

  test('has a button that plays a note', async () => {
    const { tap, sentMidi } = await playControl('BUTTON', [
      createMidiMessage({ type: 'NOTE_ON', channel: 9, data1: 36 }),
    ]);
    tap('Target');
    expect(sentMidi).toEqual(['99 24 7F', '89 24 00']);
  });

  test('has a button that sends only on the rise', async () => {
    const { tap, sentMidi } = await playControl('BUTTON', [
      createMidiMessage(CC_7, undefined, 'RISE'),
    ]);
    tap('Target');
    expect(sentMidi).toEqual(['B2 07 7F']);
  });

  test('has a radio whose cells send their index', async () => {
    const message = createMidiMessage(CC_7, [CONSTANT_SOURCE, createValueSource(0, 1)]);
    const { tap, sentMidi } = await playControl('RADIO', [message], { steps: 4 });
    tap('3');
    expect(sentMidi).toEqual(['B2 07 02']);
  });

  test('has an encoder that sends relative steps', async () => {
    const message = createMidiMessage(CC_7, [CONSTANT_SOURCE, createValueSource(65, 1, 'y')]);
    const { getElement, sentMidi } = await playControl('ENCODER', [message]);
    getElement('Target').adjust?.(-1);
    expect(sentMidi).toEqual(['B2 07 41']);
  });

  test('resolves an OSC address from the names of a control and its group', async () => {
    const createProperty = (value: string) => ({ type: 'PROPERTY', conversion: 'STRING', value });
    const button = createControl('BUTTON', [
      createOscMessage(['/', createProperty('parent.name'), '/', createProperty('name')]),
    ]);
    const group: NodeSpec = {
      type: 'GROUP',
      frame: [0, 0, 500, 500],
      properties: { name: 'deck' },
      children: [button],
    };
    const { press, getSentOsc } = await playFile(createMk2File([group]));
    press('Target');
    expect(getSentOsc()).toEqual([expect.stringMatching(/^\/deck\/Target 1/)]);
  });

  test('keeps pages, order, colors and captions', async () => {
    const { document } = await convertFile(createMk2File(createMixerNodes(2, 2)));
    expect(document.pages.map(({ name }) => name)).toEqual(['Mixer 1', 'Mixer 2']);
    const [first, second] = document.pages[0]!.modules;
    expect([first, second]).toMatchObject([
      { label: 'Ch 1', color: '#FF8000' },
      { label: 'Ch 2', x: first!.x + first!.w, y: first!.y },
    ]);
  });

  test('shows a label’s text until OSC replaces it', async () => {
    const label = {
      ...createControl('LABEL', [createOscMessage(['/title'], ['text'], 'STRING')]),
      text: 'No song',
    };
    const { modules } = await convertFile(createMk2File([label]));
    expect(modules).toMatchObject([
      { kind: 'display', caption: 'No song', events: [{ oscAddress: '/title', sends: false }] },
    ]);
  });

  test('turns a hidden group of controls into a page', async () => {
    const fader = createControl('FADER', [createMidiMessage(CC_7)]);
    const group: NodeSpec = {
      type: 'GROUP',
      frame: [0, 0, 500, 500],
      properties: { name: 'Shift', visible: 0 },
      children: Array(4).fill(fader),
    };
    const { document } = await convertFile(createMk2File([fader, group]));
    expect(document.pages.map(({ name }) => name)).toEqual(['Main', 'Shift']);
  });

  describe('with overlapping controls', () => {
    const createNamed = (type: string, name: string, frame: NodeSpec['frame']): NodeSpec => ({
      ...createControl(type, [createMidiMessage(CC_7)], { name }),
      frame,
    });
    const createGroup = (children: NodeSpec[]): NodeSpec => ({
      type: 'GROUP',
      frame: [0, 0, 500, 500],
      properties: { background: 1 },
      children,
    });
    const FADER = createNamed('FADER', 'Master', [40, 40, 80, 400]);

    test('reports a control that an opaque group of controls hides', async () => {
      const group = createGroup([createNamed('RADIAL', 'Drive', [0, 0, 160, 160])]);
      const { report } = await convertFile(createMk2File([FADER, group]));
      expect(report.entries).toContainEqual({
        category: 'item',
        name: 'Master',
        reason: 'It is hidden behind a group.',
      });
    });

    test('keeps a control behind a group that only decorates it', async () => {
      const { findModule } = await convertFile(createMk2File([FADER, createGroup([])]));
      expect(findModule('Master')).toBeDefined();
    });

    test('shrinks a button to the largest area that the controls on it leave', async () => {
      const { findModule } = await convertFile(
        createMk2File([
          createNamed('BUTTON', 'Select', [0, 0, 160, 320]),
          createNamed('FADER', 'Level', [96, 0, 64, 160]),
          createNamed('BUTTON', 'Solo', [0, 80, 96, 80]),
        ])
      );
      const { x, y, h } = findModule('Solo')!;
      expect(findModule('Select')).toMatchObject({ x, y: y + h, w: 20, h: 20 });
    });

    test('keeps the size of a piano key below another', async () => {
      const messages = [createMidiMessage({ type: 'NOTE_ON', channel: 0, data1: 60 })];
      const { findModule } = await convertFile(
        createMk2File([
          { ...createNamed('BUTTON', 'White', [0, 0, 80, 320]), messages },
          { ...createNamed('BUTTON', 'Black', [56, 0, 48, 200]), messages },
        ])
      );
      expect(findModule('White')).toMatchObject({ w: 10, h: 40 });
    });
  });

  test('reports a scripted control and its script by name', async () => {
    const { report } = await convertFile(createMk2File(createMixerNodes(1, 1)));
    expect(report.entries).toEqual([
      {
        category: 'item',
        name: 'pager › Mixer 1 › Randomize',
        reason: 'It works only through a script.',
      },
      { category: 'script', name: 'pager › Mixer 1 › Randomize', reason: 'Scripts are never run.' },
    ]);
  });

  test('is refused when it has only scripts', async () => {
    await expect(playControl('BUTTON', [], { script: 'sendMIDI()' })).rejects.toThrow(
      'only through scripts'
    );
  });

  test('has an Essential version that needs no expansion', async () => {
    const { document } = await convertFile(createMk2File(createMixerNodes(2, 2)), {
      isEssential: true,
    });
    expect(listRequiredFeatures(document)).toEqual([]);
  });

  test('leaves out the default CCs on request', async () => {
    const defaultMidi = createMidiMessage({ ...CC_7, channel: 0 }, [
      { type: 'INDEX', scaleMin: 0, scaleMax: 1 },
      createValueSource(),
    ]);
    const file = createMk2File([
      createControl('FADER', [defaultMidi, createOscMessage(['/level'])]),
    ]);
    const { modules } = await convertFile(file, { keepsDefaultMidi: false });
    expect(modules[0]?.events.map(({ type }) => type)).toEqual(['osc']);
  });

  test.each([
    ['pages', createMixerNodes(513, 1), 'limit of 512 pages'],
    ['modules on a page', createMixerNodes(1, 1001), 'A page holds up to 1000'],
  ])('is refused with too many %s', async (_, nodes, message) => {
    await expect(convertFile(createMk2File(nodes))).rejects.toThrow(message);
  });
});

describe('a .touchosc layout', () => {
  test('counts channels from 1 and sends MIDI and OSC', async () => {
    const midi = { var: 'x', type: 0, channel: 3, data1: 7, data2f: 0, data2t: 100 };
    const { dragToEnd, sentMidi, getSentOsc } = await playFile(
      createMk1File([[[{ type: 'faderv', name: 'Volume', scalet: 5 }, midi]]])
    );
    dragToEnd('Volume');
    expect(sentMidi.at(-1)).toBe('B2 07 64');
    expect(getSentOsc().at(-1)).toMatch(/^\/1\/Volume 5/);
  });

  test('has a button that sends SysEx once', async () => {
    const { tap, sentMidi } = await playFile(
      createMk1File([
        [
          [
            { type: 'push', name: 'Dump' },
            { var: 'x', type: 9, sysex: 'F07D01F7' },
          ],
        ],
      ])
    );
    tap('Dump');
    expect(sentMidi).toEqual(['F0 7D 01 F7']);
  });

  test('is rotated when it is stored as vertical', async () => {
    const fader = { type: 'faderh', y: 0, w: 200, h: 50 };
    const { findModule } = await convertFile(
      createMk1File(
        [[[{ ...fader, name: 'Low', x: 0 }], [{ ...fader, name: 'High', x: 400 }]]],
        'vertical'
      )
    );
    expect(findModule('High')).toMatchObject({
      isHorizontal: false,
      y: 0,
      x: findModule('Low')?.x,
    });
  });

  test('gives each cell of a multifader its own address and CC', async () => {
    const { modules } = await convertFile(
      createMk1File([
        [
          [
            { type: 'multifaderv', name: 'eq', number: 2 },
            { var: 'x2', type: 0, channel: 1, data1: 9 },
          ],
        ],
      ])
    );
    expect(
      modules.map(({ events }) => events.map((event) => event.oscAddress ?? event.number))
    ).toEqual([['/1/eq/1'], [9, '/1/eq/2']]);
  });
});
