import {
  createModuleRow,
  createWidePage,
  type ModuleSpec,
  playModules,
  playPages,
} from '@tests/modularHarness';
import { createKeyboardFields } from '@/content/starters/starterBuilder';
import { createPageSceneBuilder } from '../scene/pageScene';

const PAD: ModuleSpec = ['pad', 'Kick', { isVelocitySensitive: false, events: [{ type: 'note' }] }];
const DRONE: ModuleSpec = ['button', 'Drone', { buttonMode: 'toggle', events: [{ type: 'note' }] }];
const LEVEL: ModuleSpec = ['fader', 'Level', { cc: 7 }];

describe('an edit that another window saves', () => {
  function playTwoPages(spec: ModuleSpec) {
    const play = playPages(
      [[spec, LEVEL], [LEVEL]].map((row) => createWidePage(createModuleRow(row)))
    );
    const buildScene = createPageSceneBuilder(play.model, { middleC: 'C3' });
    play.router.setScene(buildScene(play.document.pages[0]), 0);
    function renameModule(pageIndex: number, moduleIndex: number) {
      const page = play.document.pages[pageIndex];
      const modules = page.modules.with(moduleIndex, {
        ...page.modules[moduleIndex],
        label: 'New',
      });
      const pages = play.document.pages.with(pageIndex, { ...page, modules });
      play.model.setDocument({ ...play.document, pages });
      play.router.setScene(buildScene(pages[0]), 0);
    }
    return { ...play, renameModule };
  }

  test.each([
    ['another page', 1, 0],
    ['another module of the same page', 0, 1],
  ])('to %s keeps a held note sounding until the lift', (_name, pageIndex, moduleIndex) => {
    const play = playTwoPages(PAD);
    play.press('Kick');
    play.renameModule(pageIndex, moduleIndex);
    expect(play.sentMidi).toEqual(['90 3C 7F']);
    play.lift();
    expect(play.sentMidi).toEqual(['90 3C 7F', '80 3C 00']);
  });

  test('to another module keeps a latched note', () => {
    const play = playTwoPages(DRONE);
    play.tap('Drone');
    play.renameModule(1, 0);
    expect([play.sentMidi, play.isChecked('Drone')]).toEqual([['90 3C 7F'], true]);
  });

  test('to the held module releases it', () => {
    const play = playTwoPages(PAD);
    play.press('Kick');
    play.renameModule(0, 0);
    expect(play.sentMidi).toEqual(['90 3C 7F', '80 3C 00']);
  });
});

test('a fader that has already sent uses its new CC number after an edit', () => {
  const play = playModules(LEVEL);
  play.dragToEnd('Level');
  const [page] = play.document.pages;
  const [fader] = page.modules;
  const events = [{ ...fader.events[0], number: 11 }];
  const editedPage = { ...page, modules: [{ ...fader, events }] };
  play.model.setDocument({ ...play.document, pages: [editedPage] });
  play.showPage(editedPage);
  play.dragToEnd('Level', -1);
  expect(play.sentMidi.at(-1)).toBe('B0 0B 00');
});

test('a latched note is not among the live values, because a restart does not sound it', () => {
  const play = playModules(DRONE);
  play.tap('Drone');
  expect(play.model.getLiveState().values).toEqual({});
});

describe('a finger that rests with 0.6 points of tremor', () => {
  /** The most messages that resting causes, over offsets that include a value boundary. */
  function getMaxMessageCount(spec: ModuleSpec, axis: 'x' | 'y') {
    const messageCounts = Array.from({ length: 160 }, (_, index) => {
      const play = playModules(spec);
      const start = { id: 0, x: 150, y: 200 };
      const moveTo = (offset: number) => {
        play.clock.advance(20);
        play.router.routeTouches('move', [{ ...start, [axis]: start[axis] - offset }], 0);
      };
      const restOffset = 10 + index * 0.4;
      play.router.routeTouches('down', [start], 0);
      moveTo(restOffset);
      play.sentMidi.length = 0;
      for (let step = 0; step < 10; step++) moveTo(restOffset + (step % 2 ? -0.6 : 0.6));
      return play.sentMidi.filter((hex) => !hex.startsWith('80')).length;
    });
    return Math.max(...messageCounts);
  }

  test.each([
    ['a fader', LEVEL, 'y'],
    ['a knob', ['knob', 'Pan', { cc: 10 }], 'y'],
    ['an XY pad', ['xy', 'Space', { cc: [12, 13] }], 'x'],
    ['the edge of a key', ['keyboard', 'Keys', createKeyboardFields(60, 12, true)], 'x'],
  ])('sends at most one message on %s', (_name, spec, axis) => {
    expect(getMaxMessageCount(spec, axis)).toBe(1);
  });
});
