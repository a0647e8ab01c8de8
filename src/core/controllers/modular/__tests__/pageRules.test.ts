import { createFixtureId, createFixturePage, createLargeBank } from '@tests/modularFixtures';
import { createModuleRow, createWidePage, type ModuleSpec, playPages } from '@tests/modularHarness';
import { createKeyboardFields } from '@/content/starters/starterBuilder';
import type { ControllerPage } from '@/core/document/documentSchema';
import type { PageRule } from '@/core/document/pageRuleSchema';
import { createActionEvent } from '@/core/eventTypes/actionEvents';
import { createEvent } from '@/core/eventTypes/createEvent';
import { DEFAULT_MPE } from '@/core/moduleKinds/keyboardFields';
import { createKeyswitchEntry } from '@/core/moduleKinds/keyswitchEntries';
import { encodeOscMessage } from '@/core/protocols/osc/oscPackets';

const createPage = (name: string, rule: PageRule, events?: ControllerPage['events']) => ({
  ...createFixturePage(name, []),
  id: name.replace(/\W/g, ''),
  rules: [rule],
  events,
});
const createCcRule = (value: number): PageRule => ({
  kind: 'midi',
  messageType: 'cc',
  channel: 1,
  number: 119,
  value,
});
const createCcEvent = (number: number, fixedValue: number) =>
  createEvent(`cc${number}`, 'cc', { trigger: 'press', number, valueMode: 'fixed', fixedValue });

function playRules(...pages: ControllerPage[]) {
  const play = playPages([createWidePage(createModuleRow([['fader', 'Dynamics']])), ...pages]);
  const shownIds: string[] = [];
  play.model.onPageRequest((pageId) => shownIds.push(pageId));
  return { ...play, shownIds };
}

describe('a MIDI rule', () => {
  test('shows the page of the value', () => {
    const play = playRules(
      createPage('Flute', createCcRule(1)),
      createPage('Oboe', createCcRule(2))
    );
    play.receive('B0 77 02');
    expect(play.shownIds).toEqual(['Oboe']);
  });

  test('ignores another channel', () => {
    const play = playRules(createPage('Flute', createCcRule(1)));
    play.receive('B1 77 01');
    expect(play.shownIds).toEqual([]);
  });

  test('ignores the end of a note', () => {
    const play = playRules(createPage('Flute', { kind: 'midi', messageType: 'note', number: 60 }));
    play.receive('90 3C 00', '80 3C 40');
    expect(play.shownIds).toEqual([]);
  });

  test('keeps the page when two pages match', () => {
    const play = playRules(
      createPage('Flute', createCcRule(1)),
      createPage('Oboe', createCcRule(1))
    );
    play.receive('B0 77 01');
    expect(play.shownIds).toEqual([]);
  });
});

test('an OSC rule compares the text with the name of its page', () => {
  const play = playRules(createPage('Flute', { kind: 'osc', address: '/track/name' }));
  const args = [{ type: 's', value: 'FLUTE' } as const];
  play.model.receiveOsc?.(encodeOscMessage({ address: '/track/name', args }));
  expect(play.shownIds).toEqual(['Flute']);
});

describe('a track rule', () => {
  const NAMES = ['Violins 1', 'Violins 2', 'Violins 12', 'Bassoon', 'Flûte', 'French Horn'];
  const pages = NAMES.map((name) => createPage(name, { kind: 'track' }));

  test.each([
    ['Flute', ['Flte']],
    ['Bassoo', ['Bassoon']],
    ['Vilns1', ['Violins1']],
    ['FrnchH', ['FrenchHorn']],
    ['Violin', []],
    ['Bass', []],
    ['', []],
  ])('reads "%s" as %j', (shownName, expectedIds) => {
    const play = playRules(...pages);
    play.model.receiveTrackName(shownName);
    expect(play.shownIds).toEqual(expectedIds);
  });

  test('prefers a learned name to the names that it could shorten', () => {
    const play = playRules(...pages, createPage('Solo', { kind: 'track', trackName: 'Violin' }));
    play.model.receiveTrackName('Violin');
    expect(play.shownIds).toEqual(['Solo']);
  });
});

test('waits for the finger to lift, and then shows the latest page', () => {
  const play = playRules(createPage('Flute', createCcRule(1)), createPage('Oboe', createCcRule(2)));
  play.press('Dynamics');
  play.receive('B0 77 01', 'B0 77 02');
  expect(play.shownIds).toEqual([]);
  play.lift();
  expect(play.shownIds).toEqual(['Oboe']);
});

describe('a rule under a finger', () => {
  const KEYS = createKeyboardFields(60, 13, false);
  const createBank = (mode: 'tap' | 'latch' | 'hold'): ModuleSpec => [
    'keyswitch',
    'Bank',
    { keyswitch: { mode, entries: [createKeyswitchEntry(createFixtureId, 'Legato', 0)] } },
  ];

  /** Holds the element with `label` while the rule of the page "Flute" matches. */
  function requestWhileHolding(spec: ModuleSpec, label: string) {
    const pages = [createWidePage(createModuleRow([spec])), createPage('Flute', createCcRule(1))];
    const play = playPages(pages);
    play.press(label, 0.5, 0.9);
    play.receive('B0 77 01');
    return play;
  }

  describe.each<[string, ModuleSpec, string]>([
    ['a tap keyswitch', createBank('tap'), 'Legato'],
    ['a latch keyswitch', createBank('latch'), 'Legato'],
    ['a hold keyswitch', createBank('hold'), 'Legato'],
    [
      'a bank that scrolls',
      ['keyswitch', 'Bank', { keyswitch: createLargeBank(200).keyswitch }],
      'Bank',
    ],
    ['a key', ['keyboard', 'Keys', KEYS], 'Keys C3'],
    ['an MPE key', ['keyboard', 'Keys', { ...KEYS, mpe: DEFAULT_MPE }], 'Keys C3'],
  ])('on %s', (_name, spec, label) => {
    test('keeps the page', () => {
      expect(requestWhileHolding(spec, label).model.getLastPageId()).toBeUndefined();
    });

    test('shows its page at the lift', () => {
      const play = requestWhileHolding(spec, label);
      play.lift();
      expect(play.model.getLastPageId()).toBe('Flute');
    });
  });

  test('keeps the page during a glide to the next key', () => {
    const play = requestWhileHolding(['keyboard', 'Keys', KEYS], 'Keys C3');
    play.move('Keys D3', 0.5, 0.9);
    expect(play.model.getLastPageId()).toBeUndefined();
  });

  test('keeps the page until the last finger lifts', () => {
    const play = requestWhileHolding(['keyboard', 'Keys', KEYS], 'Keys C3');
    play.press('Keys E3', 0.5, 0.9, 1);
    play.lift(0);
    expect(play.model.getLastPageId()).toBeUndefined();
  });

  test('shows its page when the touch is cancelled', () => {
    const play = requestWhileHolding(createBank('tap'), 'Legato');
    play.cancelAll();
    expect(play.model.getLastPageId()).toBe('Flute');
  });
});

describe('banks with the same notes on pages with rules', () => {
  function playInstruments() {
    const pages = ['Violins', 'Horns'].map((name) => {
      const entries = ['Long', 'Short'].map((label, note) =>
        createKeyswitchEntry(createFixtureId, label, note)
      );
      const modules = createModuleRow([
        ['keyswitch', name, { keyswitch: { mode: 'tap', entries } }],
      ]);
      return { ...createPage(name, { kind: 'track' }), modules };
    });
    const play = playPages(pages);
    const listSelections = () =>
      pages.map(({ modules }) => play.model.findModuleState(modules[0].id).selectedIndex);
    return { ...play, listSelections };
  }

  test('keep their own selections', () => {
    const play = playInstruments();
    play.tap('Short');
    expect(play.listSelections()).toEqual([1, 0]);
  });

  test('follow the host only while their page is open', () => {
    const play = playInstruments();
    play.model.receiveTrackName('Horns');
    play.receive('90 01 7F');
    expect(play.listSelections()).toEqual([0, 1]);
  });
});

describe('opening events', () => {
  const flute = createPage('Flute', createCcRule(1), [createCcEvent(20, 5)]);

  test('are sent once while the page stays open', () => {
    const play = playRules(flute);
    play.receive('B0 77 01', 'B0 77 01');
    expect(play.sentMidi).toEqual(['B0 14 05']);
  });

  test('are sent when the user turns to the page', () => {
    const play = playRules(flute);
    play.model.openPage('Flute');
    expect(play.sentMidi).toEqual(['B0 14 05']);
  });

  test('are not sent off screen', () => {
    const play = playRules(flute);
    play.model.setOnScreen?.(false);
    play.receive('B0 77 01');
    expect(play.sentMidi).toEqual([]);
  });

  test('select no page when the host echoes them', () => {
    const play = playRules(
      createPage('Flute', createCcRule(1), [createCcEvent(119, 2)]),
      createPage('Oboe', createCcRule(2), [createCcEvent(119, 1)])
    );
    play.receive('B0 77 01');
    play.receive(...play.sentMidi);
    expect(play.shownIds).toEqual(['Flute']);
  });

  test('end a cycle of pages that go to each other', () => {
    const goTo = (targetId: string) => [
      createActionEvent('go', { kind: 'goToPage', targetId }, { trigger: 'press' }),
    ];
    const play = playRules(
      createPage('Flute', createCcRule(1), goTo('Oboe')),
      createPage('Oboe', createCcRule(2), goTo('Flute'))
    );
    play.receive('B0 77 01');
    expect(play.shownIds).toEqual(['Flute', 'Oboe', 'Flute']);
  });
});
