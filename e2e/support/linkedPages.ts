import { HUES } from '@/content/starters/starterBuilder';
import type { ControllerPage } from '@/core/document/documentSchema';
import { createAction, createLink } from '@tests/actionFixtures';
import { createFixtureModule, createFixturePage } from '@tests/modularFixtures';

const createTabButton = (label: string, x: number, targetId: string, isOn: boolean) =>
  createFixtureModule('button', label, [x, 1, 16, 6], {
    buttonMode: 'toggle',
    exclusiveGroup: 'Tabs',
    defaultValues: [isOn ? 127 : 0],
    events: [createAction({ kind: 'showPanel', targetId, mode: 'tab' })],
  });

/** A macro knob with two links, and two tabs with a button each. */
export function createLinkedPage(): ControllerPage {
  const events = [createLink('cutoff', { min: 20, max: 100 }), createLink('resonance')];
  return createFixturePage('Main', [
    createFixtureModule('knob', 'Macro', [2, 20, 20, 22], { color: HUES.pink, events }),
    createTabButton('Show filter', 28, 'filter', true),
    createTabButton('Show drums', 45, 'drums', false),
    createFixtureModule('panel', 'Drums', [28, 8, 66, 52], {
      id: 'drums',
      color: HUES.yellow,
      startsHidden: true,
    }),
    createFixtureModule('pad', 'Kick', [32, 14, 24, 24], {
      color: HUES.yellow,
      events: [{ type: 'note', number: 36 }],
    }),
    createFixtureModule('panel', 'Filter', [28, 8, 66, 52], { id: 'filter' }),
    createFixtureModule('knob', 'Cutoff', [36, 12, 18, 20], { id: 'cutoff', cc: 74 }),
    createFixtureModule('fader', 'Resonance', [72, 24, 10, 34], { id: 'resonance', cc: 71 }),
  ]);
}

/** A page for each track, with a fader that all share. Page `index` has a pad named after its track. */
export function createTrackPages(trackNames: readonly string[]): ControllerPage[] {
  const sharedModules = [
    createFixtureModule('panel', 'Expression', [0, 0, 18, 62], { isOnEveryPage: true }),
    createFixtureModule('fader', 'Dynamics', [3, 5, 12, 54], { cc: 1 }),
  ];
  return trackNames.map((name, index) => ({
    ...createFixturePage(name, [
      ...(index === 0 ? sharedModules : []),
      createFixtureModule('pad', `${name} legato`, [20, 0, 30, 20], { color: HUES.purple }),
    ]),
    rules: [{ kind: 'track' }],
  }));
}
