import { convertFile } from '@tests/convertFile';
import {
  createLocalMessage,
  createMidiMessage,
  createMk1File,
  createMk2File,
  createOscMessage,
  createPropertyMessage,
  type NodeSpec,
  setConnections,
} from '@tests/importFixtures';
import { listPanelContents } from '@/core/document/layout/panelContents';
import { listRequiredFeatures } from '@/core/document/plans/requiredFeatures';
import { encodeOscMessage } from '@/core/protocols/osc/oscPackets';
import { playFile } from './playFile';

const createCc = (data1: number) => createMidiMessage({ type: 'CONTROLCHANGE', channel: 0, data1 });

function createNode(type: string, name: string, x: number, messages: string[], properties = {}) {
  const frame: NodeSpec['frame'] = [x, 0, 100, 100];
  return { id: name, type, frame, messages, properties: { name, ...properties } };
}

const LEVEL = createNode('FADER', 'Level', 0, [createCc(7)]);
const SHOW_GROUP = createLocalMessage({ dstID: 'Extras', dstType: 'PROPERTY', dstVar: 'visible' });
const SHIFT = createNode('BUTTON', 'Shift', 200, [SHOW_GROUP], { buttonType: 2 });
const createHiddenGroup = (messages: string[] = []) => ({
  ...createNode('GROUP', 'Extras', 0, messages, { visible: 0 }),
  children: [createNode('FADER', 'Send', 0, [createCc(91)])],
});

describe('a local message', () => {
  test('with a constant sets another control, which sends', async () => {
    const message = createLocalMessage({ dstID: 'Level', type: 'CONSTANT', value: 0.5 });
    const file = createMk2File([LEVEL, createNode('BUTTON', 'Half', 200, [message])]);
    const { tap, sentMidi } = await playFile(file);
    tap('Half');
    expect(sentMidi).toEqual(['B0 07 40']);
  });

  test('between faders keeps its range', async () => {
    const message = createLocalMessage({ dstID: 'Level', scaleMin: 1, scaleMax: 0.5 });
    const file = createMk2File([LEVEL, createNode('FADER', 'Macro', 200, [message])]);
    const { findModule } = await convertFile(file);
    expect(findModule('Macro').events).toMatchObject([
      { action: { kind: 'setModule', targetId: findModule('Level').id }, min: 127, max: 64 },
    ]);
  });

  test('to a pager goes to that page', async () => {
    const createTab = (name: string) => ({
      ...createNode('GROUP', name, 0, []),
      children: [LEVEL],
    });
    const pager = { ...createNode('PAGER', 'Tabs', 0, []), children: ['A', 'B'].map(createTab) };
    const message = createLocalMessage({ dstID: 'Tabs', dstVar: 'page' }, 'RISE');
    const file = createMk2File([pager, createNode('BUTTON', 'Next', 200, [message])]);
    const { document, findModule } = await convertFile(file);
    expect(findModule('Next').events).toMatchObject([
      { trigger: 'press', action: { kind: 'goToPage', targetId: document.pages[1].id } },
    ]);
  });

  test('whose target is left out is reported, and its control is left out', async () => {
    const source = createNode('FADER', 'Macro', 200, [createLocalMessage({ dstID: 'Unused' })]);
    const file = createMk2File([LEVEL, source, createNode('FADER', 'Unused', 400, [])]);
    const { report, modules } = await convertFile(file);
    expect(modules.map(({ label }) => label)).toEqual(['Level']);
    expect(report.entries).toContainEqual({
      category: 'message',
      name: 'Macro: local message',
      reason: 'Its target was not converted.',
    });
  });
});

describe('a hidden group that a button shows', () => {
  const FILE = createMk2File([createHiddenGroup(), LEVEL, SHIFT]);

  test('becomes a panel with only its own controls', async () => {
    const { document, modules } = await convertFile(FILE);
    const panel = modules.find(({ startsHidden }) => startsHidden);
    expect(listPanelContents(document.pages[0], panel).map(({ label }) => label)).toEqual(['Send']);
  });

  test('follows the button', async () => {
    const { tap, model, modules } = await playFile(FILE);
    const { id } = modules.find(({ startsHidden }) => startsHidden);
    const hiddenStates = [1, 2].map(() => {
      tap('Shift');
      return model.visibility.isHidden(id);
    });
    expect(hiddenStates).toEqual([false, true]);
  });

  test('is in the Essential version', async () => {
    const { document, findModule } = await convertFile(FILE, { isEssential: true });
    expect([findModule('Send')?.kind, listRequiredFeatures(document)]).toEqual(['fader', []]);
  });
});

describe('connection numbers', () => {
  const createFile = (...masks: string[]) =>
    createMk2File(
      masks.map((mask, index) =>
        createNode('FADER', `Part ${index}`, 200 * index, [setConnections(createCc(index), mask)])
      )
    );

  test('become devices, and a message on all of them goes to each', async () => {
    const { document, modules } = await convertFile(createFile('00001', '00100', '11111'));
    expect(document.controller.destinations.map(({ name }) => name)).toEqual(['MIDI 1', 'MIDI 3']);
    expect(modules.map(({ events }) => events.map(({ destinationId }) => destinationId))).toEqual([
      [undefined],
      ['midi-2'],
      [undefined, 'midi-2'],
    ]);
  });

  test('that carry the same messages are one device', async () => {
    const { document } = await convertFile(createFile('00011', '11111'));
    expect(document.controller.destinations).toHaveLength(1);
  });

  test('are one device in the Essential version', async () => {
    const { document } = await convertFile(createFile('00001', '00100'), { isEssential: true });
    expect(listRequiredFeatures(document)).toEqual([]);
  });
});

describe('a host sets', () => {
  test.each(['color', 'visible'])('the %s property of a control', async (property) => {
    const messages = [createCc(7), createPropertyMessage('/level/state', property)];
    const { modules } = await convertFile(createMk2File([{ ...LEVEL, messages }]));
    expect(modules[0].hostAddresses).toEqual({ [property]: '/level/state' });
  });

  test('the visibility of a hidden group', async () => {
    const group = createHiddenGroup([createPropertyMessage('/extras', 'visible')]);
    const { modules } = await convertFile(createMk2File([LEVEL, group]));
    expect(modules.filter(({ startsHidden }) => startsHidden)).toMatchObject([
      { kind: 'panel', hostAddresses: { visible: '/extras' } },
    ]);
  });

  test('the label of a button, through the label on it', async () => {
    const label = createNode('LABEL', 'Caption', 0, [
      createOscMessage(['/cue'], ['text'], 'STRING'),
    ]);
    const file = createMk2File([createNode('BUTTON', 'Go', 0, [createCc(1)]), label]);
    const { modules } = await convertFile(file);
    expect(modules).toMatchObject([{ kind: 'button', hostAddresses: { label: '/cue' } }]);
  });

  test('the color and visibility of any Mk1 control', async () => {
    const { modules } = await convertFile(createMk1File([[[{ type: 'push', osc_cs: '/go' }]]]));
    expect(modules[0].hostAddresses).toEqual({ color: '/go/color', visible: '/go/visible' });
  });
});

describe('an imported layout receives', () => {
  const encodeText = (address: string, value: string) =>
    encodeOscMessage({ address, args: [{ type: 's', value }] });

  test('the color of a control', async () => {
    const messages = [createCc(7), createPropertyMessage('/level/color', 'color')];
    const { model, getVisual } = await playFile(createMk2File([{ ...LEVEL, messages }]));
    model.receiveOsc(encodeText('/level/color', 'FF8000FF'));
    expect(getVisual('Level').color).toBe('#FF8000');
  });

  test('the label of a button', async () => {
    const label = createNode('LABEL', 'Go', 0, [createOscMessage(['/cue'], ['text'], 'STRING')]);
    const file = createMk2File([createNode('BUTTON', 'Go', 0, [createCc(1)]), label]);
    const { model, getVisual } = await playFile(file);
    model.receiveOsc(encodeText('/cue', 'Reel 2'));
    expect(getVisual('Go').label).toBe('Reel 2');
  });

  test('the visibility of a hidden group', async () => {
    const group = createHiddenGroup([createPropertyMessage('/extras', 'visible')]);
    const { model, modules } = await playFile(createMk2File([LEVEL, group]));
    model.receiveOsc(encodeOscMessage({ address: '/extras', args: [{ type: 'f', value: 1 }] }));
    const { id } = modules.find(({ startsHidden }) => startsHidden);
    expect(model.visibility.isHidden(id)).toBe(false);
  });
});
