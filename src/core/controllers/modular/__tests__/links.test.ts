import { createAction, createLink } from '@tests/actionFixtures';
import { type ModuleSpec, playModules } from '@tests/modularHarness';
import { createKeyswitchEntry } from '@/core/moduleKinds/keyswitchEntries';
import { createFixtureId } from '@tests/modularFixtures';
import { storePreset } from '../presetEdits';

const CUTOFF: ModuleSpec = ['fader', 'Cutoff', { id: 'cutoff', cc: 74, defaultValues: [10] }];
const KICK: ModuleSpec = ['pad', 'Kick', { id: 'kick', events: [{ type: 'note', number: 36 }] }];
const createMacro = (...events: ReturnType<typeof createLink>[]): ModuleSpec => [
  'fader',
  'Macro',
  { id: 'macro', defaultValues: [1], events },
];

function enterMacro(play: ReturnType<typeof playModules>, position: number) {
  play.clock.advance(20);
  play.model.enterPosition(play.model.findModuleState('macro')!, position);
}

test('moves the target, which sends its own events', () => {
  const play = playModules(createMacro(createLink('cutoff')), CUTOFF);
  play.dragToEnd('Macro');
  expect([play.getValue('Cutoff'), play.sentMidi]).toEqual([127, ['B0 4A 7F']]);
});

test.each([
  ['a range', { min: 20, max: 60 }, 30],
  ['a curve', { max: 80, curve: 'exponential' }, 5],
  ['inversion', { max: 100, isInverted: true }, 75],
  ['a range beyond that of the target', { min: 500, max: 900 }, 127],
] as const)('applies %s', (_name, fields, expectedValue) => {
  const play = playModules(createMacro(createLink('cutoff', fields)), CUTOFF);
  enterMacro(play, 0.25);
  expect(play.getValue('Cutoff')).toBe(expectedValue);
});

test('sets each module of a cycle once', () => {
  const play = playModules(
    ['fader', 'Macro', { id: 'macro', cc: 1, events: [createLink('second')] }],
    ['fader', 'Second', { id: 'second', cc: 2, events: [createLink('third')] }],
    ['fader', 'Third', { id: 'third', cc: 3, events: [createLink('macro', { isInverted: true })] }]
  );
  enterMacro(play, 1);
  play.clock.advance(100);
  expect(play.sentMidi).toEqual(['B0 01 7F', 'B0 02 7F', 'B0 03 7F']);
});

test('ends a cycle whose links are delayed', () => {
  const fields = { delayMs: 50, isInverted: true };
  const play = playModules(
    createMacro(createLink('second')),
    ['fader', 'Second', { id: 'second', cc: 2, events: [createLink('third', { delayMs: 50 })] }],
    ['fader', 'Third', { id: 'third', cc: 3, events: [createLink('second', fields)] }]
  );
  enterMacro(play, 1);
  play.clock.advance(1_000);
  expect(play.sentMidi).toEqual(['B0 02 7F', 'B0 03 7F']);
});

test('sets a module once when two paths lead to it', () => {
  const play = playModules(
    createMacro(createLink('second'), createLink('cutoff', { isInverted: true })),
    ['fader', 'Second', { id: 'second', events: [createLink('cutoff')] }],
    CUTOFF
  );
  enterMacro(play, 1);
  play.clock.advance(100);
  expect(play.sentMidi).toEqual(['B0 4A 7F']);
});

test('sets both axes of an XY pad from one control', () => {
  const play = playModules(
    createMacro(
      createLink('space'),
      createAction({ kind: 'setModule', targetId: 'space', axisIndex: 1 }, { max: 10 })
    ),
    ['xy', 'Space', { id: 'space', cc: [12, 13] }]
  );
  enterMacro(play, 1);
  expect(play.sentMidi).toEqual(['B0 0C 7F', 'B0 0D 0A']);
});

test('runs no link on feedback', () => {
  const play = playModules(['fader', 'Macro', { cc: 1, events: [createLink('cutoff')] }], CUTOFF);
  play.receive('B0 01 7F');
  expect([play.getValue('Cutoff'), play.sentMidi]).toEqual([10, []]);
});

test('leaves a target that is under a finger', () => {
  const play = playModules(createMacro(createLink('cutoff')), CUTOFF);
  play.press('Cutoff', 0.5, 0.5, 1);
  enterMacro(play, 1);
  expect(play.getValue('Cutoff')).toBe(10);
});

test('follows the return of a spring control', () => {
  const wheel = { hasSpringReturn: true, defaultValues: [64], events: [createLink('cutoff')] };
  const play = playModules(['fader', 'Wheel', wheel], CUTOFF);
  play.dragToEnd('Wheel');
  expect(play.getValue('Cutoff')).toBe(64);
});

test('sets a fixed value at a press, and keeps it after the release', () => {
  const link = createLink('cutoff', { trigger: 'press', valueMode: 'fixed', fixedValue: 90 });
  const play = playModules(['button', 'Bright', { events: [link] }], CUTOFF);
  play.tap('Bright');
  expect(play.getValue('Cutoff')).toBe(90);
});

test('turns a toggle on and off with another', () => {
  const play = playModules(
    ['button', 'All', { buttonMode: 'toggle', events: [createLink('mute')] }],
    ['button', 'Mute', { id: 'mute', buttonMode: 'toggle', cc: 9 }]
  );
  play.tap('All');
  play.tap('All');
  expect(play.sentMidi).toEqual(['B0 09 7F', 'B0 09 00']);
});

test('holds a pad for as long as the button', () => {
  const play = playModules(['button', 'Both', { events: [createLink('kick')] }], KICK);
  play.press('Both');
  expect(play.sentMidi).toEqual(['90 24 7F']);
  play.lift();
  expect(play.sentMidi).toEqual(['90 24 7F', '80 24 00']);
});

test('strikes a pad once when a fader leaves 0', () => {
  const play = playModules(createMacro(createLink('kick')), KICK);
  enterMacro(play, 1);
  enterMacro(play, 0.9);
  expect(play.sentMidi).toEqual(['90 24 7F', '80 24 00']);
});

test('selects a keyswitch by its number', () => {
  const entries = [24, 25].map((note) => createKeyswitchEntry(createFixtureId, `${note}`, note));
  const link = createLink('bank', { trigger: 'press', valueMode: 'fixed', fixedValue: 2 });
  const play = playModules(
    ['button', 'Short', { events: [link] }],
    ['keyswitch', 'Bank', { id: 'bank', keyswitch: { mode: 'tap', entries } }]
  );
  play.tap('Short');
  expect(play.model.findModuleState('bank')?.selectedIndex).toBe(1);
});

test('recalls a macro without overwriting the stored value of its target', () => {
  const play = playModules(createMacro(createLink('cutoff')), CUTOFF);
  const values = { macro: [100], cutoff: [20] };
  play.model.setDocument(storePreset(play.document, { id: 'p', slot: 1, name: 'Verse', values }));
  play.model.recallPreset(1);
  expect([play.getValue('Macro'), play.sentMidi]).toEqual([100, ['B0 4A 14']]);
});

test('reports a deleted target and still sends the other events', () => {
  const play = playModules(['button', 'Go', { events: [createLink('gone'), { type: 'cc' }] }]);
  const onRequest = jest.fn();
  play.model.onAppRequest?.(onRequest);
  play.press('Go');
  expect([onRequest.mock.calls, play.sentMidi.length]).toEqual([
    [[{ type: 'problem', message: 'The module of “Set a module” no longer exists.' }]],
    1,
  ]);
});
