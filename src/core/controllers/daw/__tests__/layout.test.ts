import { intersectsRect } from '@tests/intersectsRect';
import { createDawDocument } from '@tests/mackieHost';
import { insetRect, type Size } from '@/core/surface/geometry';
import { getDawSettings } from '../dawSettings';
import { type DawArrangement, layoutDawSurface } from '../layout/dawLayout';
import { type DawElement, type DawViewState, INITIAL_VIEW_STATE } from '../layout/elements';
import { listConsecutive, NOTES } from '@/core/protocols/mackie/protocol';

const TOUCHABLE_KINDS = ['button', 'fader', 'vpot', 'jog', 'timecode', 'viewSwitch'];

const AREAS: [DawArrangement, Size][] = [
  ['wide', { width: 1156, height: 745 }],
  ['wide', { width: 1352, height: 957 }],
  ['medium', { width: 796, height: 1105 }],
  ['medium', { width: 1000, height: 660 }],
  ['tall', { width: 573, height: 755 }],
  ['tall', { width: 671, height: 967 }],
  ['tall', { width: 728, height: 1050 }],
  ['portrait', { width: 374, height: 700 }],
  ['portrait', { width: 304, height: 575 }],
  ['landscape', { width: 734, height: 304 }],
  ['landscape', { width: 651, height: 260 }],
  ['landscape', { width: 804, height: 518 }],
  ['square', { width: 374, height: 310 }],
  ['square', { width: 358, height: 304 }],
];

/** The layouts of every view that the surface's own switches lead to, with and without More. */
function listReachableLayouts(arrangement: DawArrangement, area: Size, isExtender = false) {
  const settings = getDawSettings(createDawDocument('generic', { isExtender }));
  const views = new Map<string, DawViewState>();
  const addView = (view: DawViewState) => views.set(JSON.stringify(view), view);
  addView(INITIAL_VIEW_STATE);
  addView({ ...INITIAL_VIEW_STATE, showsMore: true });
  const layouts = [];
  for (const view of views.values()) {
    const layout = layoutDawSurface(arrangement, area, view, settings);
    layouts.push(layout);
    for (const element of layout.elements) {
      if (element.kind === 'viewSwitch') addView({ ...view, ...element.change });
    }
  }
  return layouts;
}

const listNotes = (elements: DawElement[]) =>
  elements.flatMap((element) => (element.kind === 'button' ? [element.note] : []));

const listFaderIndexes = (elements: DawElement[]) =>
  elements.flatMap((element) => (element.kind === 'fader' ? [element.index] : []));

describe.each(AREAS)('%s in %j', (arrangement, area) => {
  const layouts = listReachableLayouts(arrangement, area);
  const allElements = layouts.flatMap((layout) => layout.elements);

  test('reaches every button and fader', () => {
    // A V-pot is pushed by tapping it, and SMPTE/Beats by tapping the timecode.
    const expectedNotes = [...listConsecutive(0, 0x20), ...listConsecutive(0x28, 62)].filter(
      (note) => note !== NOTES.timeFormat
    );
    expect(new Set(listNotes(allElements))).toEqual(new Set(expectedNotes));
    expect(new Set(listFaderIndexes(allElements))).toEqual(new Set(listConsecutive(0, 9)));
  });

  test('always shows the transport', () => {
    for (const { elements } of layouts) {
      expect(listNotes(elements)).toEqual(expect.arrayContaining(listConsecutive(NOTES.rewind, 5)));
    }
  });

  test('never shows a button twice', () => {
    for (const { elements } of layouts) {
      expect(listNotes(elements)).toEqual([...new Set(listNotes(elements))]);
    }
  });

  test('keeps controls inside the scene and apart', () => {
    for (const { elements, width, height } of layouts) {
      // The round jog wheel shares the corners of its frame with Zoom and Scrub.
      const frames = elements
        .filter(({ kind }) => TOUCHABLE_KINDS.includes(kind) && kind !== 'jog')
        .map(({ frame }) => insetRect(frame, 0.01));
      const misplacedFrames = frames.filter(
        (frame, index) =>
          Math.min(frame.width, frame.height) < 30 ||
          frame.x + frame.width > width ||
          frame.y + frame.height > height ||
          frames.slice(index + 1).some((other) => intersectsRect(frame, other))
      );
      expect(misplacedFrames).toEqual([]);
    }
  });

  test('gives an extender eight strips and nothing else', () => {
    const elements = listReachableLayouts(arrangement, area, true).flatMap(
      (layout) => layout.elements
    );
    expect(new Set(listNotes(elements))).toEqual(new Set(listConsecutive(0, 0x20)));
    expect(new Set(listFaderIndexes(elements))).toEqual(new Set(listConsecutive(0, 8)));
  });
});

test('Bank and Cycle keep their frames in every view of an upright phone', () => {
  const shortcutNotes: number[] = [NOTES.bankLeft, NOTES.bankRight, NOTES.cycle];
  const [expected, ...others] = listReachableLayouts('portrait', { width: 374, height: 700 }).map(
    ({ elements }) =>
      elements.filter(
        (element) => element.kind === 'button' && shortcutNotes.includes(element.note)
      )
  );
  for (const shortcuts of others) expect(shortcuts).toEqual(expected);
});

test('half of a tablet shows every fader, with strip buttons of 44 points', () => {
  const [{ elements }] = listReachableLayouts('tall', { width: 573, height: 755 });
  const buttonSides = elements
    .filter((element) => element.kind === 'button' && element.note < 0x20)
    .flatMap(({ frame }) => [frame.width, frame.height]);
  expect(listFaderIndexes(elements)).toEqual(listConsecutive(0, 9));
  expect(Math.min(...buttonSides)).toBeGreaterThanOrEqual(44);
});
