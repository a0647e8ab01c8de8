import { createAction } from '@tests/actionFixtures';
import { createFixtureModule, createFixturePage } from '@tests/modularFixtures';
import {
  createModuleRow,
  createWidePage,
  type ModuleSpec,
  playModules,
  playPages,
} from '@tests/modularHarness';
import { composePage } from '@/core/document/layout/composePage';
import { createActionEvent } from '@/core/eventTypes/actionEvents';
import type { Action, PanelMode } from '@/core/eventTypes/actions/actionSchema';
import type { EventFields } from '@/core/eventTypes/eventSchema';
import { createModularModel } from '../modularModel';

const createButton = (label: string, action: Action, fields?: EventFields): ModuleSpec => [
  'button',
  label,
  { events: [createAction(action, fields)] },
];

function listRequests({ model }: ReturnType<typeof playModules>) {
  const requests: unknown[] = [];
  model.onAppRequest?.((request) => requests.push(request));
  return requests;
}

describe('presets', () => {
  function playPresets(...buttons: ModuleSpec[]) {
    const play = playModules(['fader', 'Volume', { id: 'volume', cc: 7 }], ...buttons);
    const presets = [2, 5].map((slot) => ({
      id: `preset-${slot}`,
      slot,
      name: `${slot}`,
      values: { volume: [slot] },
    }));
    play.model.setDocument({ ...play.document, presets });
    return play;
  }

  test('recalls a preset by its id', () => {
    const play = playPresets(createButton('Go', { kind: 'recallPreset', targetId: 'preset-5' }));
    play.tap('Go');
    expect(play.sentMidi).toEqual(['B0 07 05']);
  });

  test('steps over empty slots', () => {
    const play = playPresets(
      createButton('Next', { kind: 'nextPreset' }),
      createButton('Back', { kind: 'previousPreset' })
    );
    for (const label of ['Next', 'Next', 'Back']) play.tap(label);
    expect(play.sentMidi).toEqual(['B0 07 02', 'B0 07 05', 'B0 07 02']);
  });

  test('reports a cleared preset', () => {
    const play = playPresets(createButton('Go', { kind: 'recallPreset', targetId: 'preset-9' }));
    const requests = listRequests(play);
    play.tap('Go');
    expect(requests).toEqual([
      { type: 'problem', message: 'The preset of “Recall a preset” no longer exists.' },
    ]);
  });
});

test('goes to a page', () => {
  const second = createFixturePage('Mix', []);
  const row = createModuleRow([createButton('Mix', { kind: 'goToPage', targetId: second.id })]);
  const play = playPages([createWidePage(row), second]);
  play.tap('Mix');
  expect(play.model.getLastPageId()).toBe(second.id);
});

test('starts and stops the clock', () => {
  const play = playModules(createButton('Run', { kind: 'clock', command: 'toggle' }));
  play.tap('Run');
  expect(play.context.midiClock.getState().isRunning).toBe(true);
  play.tap('Run');
  expect(play.context.midiClock.getState().isRunning).toBe(false);
});

test('runs a release action when the finger lifts', () => {
  const play = playModules(createButton('Stop', { kind: 'panic' }, { trigger: 'release' }));
  const requests = listRequests(play);
  play.press('Stop');
  expect(requests).toEqual([]);
  play.lift();
  expect(requests).toEqual([{ type: 'panic' }]);
});

test('runs no release action when the surface is left', () => {
  const play = playModules(createButton('Stop', { kind: 'panic' }, { trigger: 'release' }));
  const requests = listRequests(play);
  play.press('Stop');
  play.model.setOnScreen?.(false);
  expect(requests).toEqual([]);
});

test('drops a delayed action at Panic', () => {
  const play = playModules(createButton('Stop', { kind: 'panic' }, { delayMs: 100 }));
  const requests = listRequests(play);
  play.tap('Stop');
  play.model.releaseAll();
  play.clock.advance(200);
  expect(requests).toEqual([]);
});

test('runs a list that belongs to no module', () => {
  const play = playModules(['fader', 'Volume', { id: 'volume', cc: 7 }]);
  const link = createActionEvent('link', { kind: 'setModule', targetId: 'volume' });
  play.model.eventLists.sendValue([link], 1);
  expect(play.sentMidi).toEqual(['B0 07 7F']);
});

describe('panels', () => {
  function playTabs(mode: PanelMode, targetId: string) {
    const events = [createAction({ kind: 'showPanel', targetId, mode })];
    const page = createFixturePage('Main', [
      createFixtureModule('button', 'Switch', [0, 0, 10, 10], { events }),
      createFixtureModule('panel', 'Drums', [20, 0, 40, 40], { id: 'drums' }),
      createFixtureModule('pad', 'Kick', [22, 4, 10, 10], {
        isVelocitySensitive: false,
        events: [{ type: 'note', number: 36 }],
      }),
      createFixtureModule('panel', 'Mix', [20, 0, 40, 40], { id: 'mix', startsHidden: true }),
      createFixtureModule('fader', 'Level', [40, 4, 10, 30]),
    ]);
    const play = playPages([page]);
    const listShown = (model = play.model) =>
      composePage([page], page, model.visibility.getOverrides()).modules.map(({ label }) => label);
    return { ...play, listShown };
  }

  test('starts without a hidden panel and its contents', () => {
    expect(playTabs('show', 'mix').listShown()).toEqual(['Switch', 'Drums', 'Kick']);
  });

  test('shows a tab in place of the others', () => {
    const play = playTabs('tab', 'mix');
    play.tap('Switch');
    expect(play.listShown()).toEqual(['Switch', 'Mix', 'Level']);
  });

  test('shows a panel only while the button is held', () => {
    const play = playTabs('follow', 'mix');
    play.press('Switch');
    expect(play.listShown()).toContain('Level');
    play.lift();
    expect(play.listShown()).not.toContain('Level');
  });

  test('releases a held pad when its panel hides', () => {
    const play = playTabs('toggle', 'drums');
    play.showPage(composePage([play.document.pages[0]!], play.document.pages[0]!));
    play.press('Kick', 0.5, 0.5, 1);
    play.tap('Switch');
    expect(play.sentMidi).toEqual(['90 24 7F', '80 24 00']);
  });

  test('keeps the shown tab between launches', () => {
    const play = playTabs('tab', 'mix');
    play.tap('Switch');
    const restarted = createModularModel(play.document, play.context);
    restarted.restoreLiveState?.(play.model.getLiveState?.());
    expect(play.listShown(restarted)).toEqual(['Switch', 'Mix', 'Level']);
  });
});
