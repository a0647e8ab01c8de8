import { createFixtureModule, createFixturePage } from '@tests/modularFixtures';
import { createModuleRow, createWidePage, playPages } from '@tests/modularHarness';
import { createGraphFields } from '@/content/starters/dx7Parameters';
import type { StarterFields } from '@/content/starters/starterBuilder';
import { getEnvelopeGeometry } from '@/core/surface/controlGeometry/envelopeGeometry';
import {
  getRateLevelHandles,
  getRateTravel,
} from '@/core/surface/controlGeometry/rateLevelGeometry';
import { createPageSceneBuilder } from '../scene/pageScene';

/** The keys of the controls that the scene of `play` invalidates from now on. */
function recordInvalidations(play: ReturnType<typeof playPages>) {
  const keys = new Set<string>();
  play.getScene().subscribe((key) => keys.add(key));
  return keys;
}

describe('a rate/level graph', () => {
  /** The faders are on a second page: the rates on CC 20 to 23, and the levels on CC 24 to 27. */
  function playGraph({ faderFields = {} as StarterFields, deletedCount = 0 } = {}) {
    const faders = createModuleRow(
      Array.from({ length: 8 }, (_, index) => [
        'fader',
        `Fader ${index}`,
        { cc: 20 + index, max: 100, defaultValues: [50], ...faderFields },
      ])
    );
    const graph = createFixtureModule(
      'rateLevel',
      'Amp',
      [0, 0, 60, 30],
      createGraphFields(faders)
    );
    const pages = [createFixturePage('Graph', [graph]), createWidePage(faders.slice(deletedCount))];
    const play = playPages(pages);
    const { frame, getVisual } = play.getScene().controls[0]!;
    const { plot } = getEnvelopeGeometry(frame);

    /** `right` is a fraction of a rate's travel, and `up` of a level's. The finger stays down. */
    function dragHandle(stageIndex: number, right: number, up: number) {
      const handle = getRateLevelHandles(plot, getVisual(0).stages)[stageIndex]!;
      const start = { id: stageIndex, x: frame.x + handle.x, y: frame.y + handle.y };
      const end = {
        ...start,
        x: start.x + right * getRateTravel(plot),
        y: start.y - up * plot.height,
      };
      play.router.routeTouches('down', [start], play.clock.getTimeMs());
      play.router.routeTouches('move', [end], play.clock.getTimeMs());
    }

    return { ...play, graph, dragHandle, getGraphVisual: () => getVisual(0) };
  }

  test('sends a lower rate and a higher level for a drag to the upper right', () => {
    const play = playGraph();
    play.dragHandle(1, 0.3, 0.2);
    expect(play.sentMidi).toEqual(['B0 15 14', 'B0 19 46']);
  });

  test('leaves the rate during a drag that is almost vertical', () => {
    const play = playGraph();
    play.dragHandle(0, 0.04, -0.5);
    expect(play.sentMidi).toEqual(['B0 18 00']);
  });

  test('takes a finger on each handle', () => {
    const play = playGraph();
    play.dragHandle(0, 0, 0.5);
    play.dragHandle(3, -0.5, 0);
    expect(play.sentMidi).toEqual(['B0 18 64', 'B0 17 64']);
  });

  test('shows the feedback that arrived during a drag after the lift', () => {
    const play = playGraph();
    play.dragHandle(0, 0, 0.5);
    play.receive('B0 18 0A');
    play.lift(0);
    expect(play.getGraphVisual().stages[0]).toMatchObject({ levelText: '10', isTouched: false });
  });

  test('is redrawn when a source on another page receives a value', () => {
    const play = playGraph();
    const keys = recordInvalidations(play);
    play.receive('B0 1A 0A');
    expect([...keys]).toEqual([play.graph.id]);
  });

  test('gives a screen reader each rate and level to adjust', () => {
    const play = playGraph();
    play.getElement('Amp Release level').adjust?.(1);
    expect(play.sentMidi).toEqual(['B0 1B 36']);
  });

  test('does not present default values as known', () => {
    const { getGraphVisual } = playGraph({ faderFields: { startsUnknown: true } });
    expect(getGraphVisual().isUnknown).toBe(true);
  });

  test('counts a deleted source', () => {
    expect(playGraph({ deletedCount: 1 }).getGraphVisual().missingCount).toBe(1);
  });

  test('still sets the level of a stage whose rate was deleted', () => {
    const play = playGraph({ deletedCount: 1 });
    play.dragHandle(0, 0.3, 0.2);
    expect(play.sentMidi).toEqual(['B0 18 46']);
  });

  test('keeps its control, and so its fingers, in the next scene', () => {
    const { model, document } = playGraph();
    const buildScene = createPageSceneBuilder(model, { middleC: 'C3' });
    const [page] = document.pages;
    expect(buildScene(page!).controls[0]).toBe(buildScene({ ...page! }).controls[0]);
  });
});

describe('a display', () => {
  function playDisplay(style: StarterFields['style'], sourceFields: StarterFields = {}) {
    const source = createFixtureModule('stepper', 'Source', [0, 0, 20, 6], {
      cc: 20,
      max: 31,
      ...sourceFields,
    });
    const display = createFixtureModule('display', 'View', [30, 0, 20, 20], {
      style,
      sourceModuleId: source.id,
    });
    return playPages([createWidePage([source, display])]);
  }

  test('draws the algorithm that its source selects', () => {
    const play = playDisplay('fmAlgorithm');
    play.receive('B0 14 04');
    expect(play.getVisual('View')).toMatchObject({ kind: 'algorithm', algorithmNumber: 5 });
  });

  test('describes the routing to a screen reader', () => {
    expect(playDisplay('fmAlgorithm', { defaultValues: [28] }).getText('View')).toBe(
      'Algorithm 29. Carriers 1, 2, 3, 5. 4 modulates 3. 6 modulates 5. Feedback from 6 to 6.'
    );
  });

  test('fills its bar to the value of its source', () => {
    const play = playDisplay('bar', { max: 100 });
    play.receive('B0 14 19');
    expect(play.getVisual('View')).toMatchObject({ kind: 'bar', level: 0.25 });
  });

  test.each(['bar', 'fmAlgorithm'] as const)(
    'in the style %s says that a value is unknown',
    (style) => {
      expect(playDisplay(style, { startsUnknown: true }).getVisual('View').notice).toBe('Unknown');
    }
  );

  test.each(['bar', 'fmAlgorithm'] as const)(
    'in the style %s says that it has no source',
    (style) => {
      const play = playPages([createWidePage(createModuleRow([['display', 'View', { style }]]))]);
      expect(play.getVisual('View').notice).toBe('No source');
    }
  );
});

describe('a tab button', () => {
  function playTabs() {
    const level = createFixtureModule('fader', 'Level', [60, 0, 6, 20], {
      max: 100,
      defaultValues: [75],
    });
    const panels = [false, true].map((startsHidden) =>
      createFixtureModule('panel', 'Tab', [0, 10, 40, 20], { startsHidden })
    );
    const buttons = panels.map(({ id }, index) =>
      createFixtureModule('button', `Tab ${index + 1}`, [index * 12, 0, 12, 5], {
        style: 'bar',
        sourceModuleId: level.id,
        events: [
          {
            type: 'action',
            trigger: 'press',
            action: { kind: 'showPanel', targetId: id, mode: 'tab' },
          },
        ],
      })
    );
    return { ...playPages([createWidePage([...panels, ...buttons, level])]), buttons };
  }

  test('is lit while its tab is shown', () => {
    const play = playTabs();
    play.tap('Tab 2');
    expect([play.getVisual('Tab 1').isLit, play.getVisual('Tab 2').isLit]).toEqual([false, true]);
  });

  test('is redrawn when another tab replaces its own', () => {
    const play = playTabs();
    const keys = recordInvalidations(play);
    play.tap('Tab 2');
    expect(keys).toContain(play.buttons[0]!.id);
  });

  test('has the level of its source', () => {
    expect(playTabs().getVisual('Tab 2').level).toBe(0.75);
  });

  test('tells a screen reader its state and its level', () => {
    const play = playTabs();
    expect([play.getText('Tab 1'), play.getText('Tab 2')]).toEqual(['Selected, 75', '75']);
  });
});

test('a toggle whose value is unknown is not lit by its default', () => {
  const fields = { buttonMode: 'toggle', defaultValues: [127], startsUnknown: true };
  const play = playPages([createWidePage(createModuleRow([['button', 'Sync', fields]]))]);
  expect(play.getVisual('Sync').isLit).toBe(false);
});
