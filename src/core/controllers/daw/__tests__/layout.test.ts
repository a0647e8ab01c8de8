import { intersectsRect } from '@tests/intersectsRect';
import { createDawDocument } from '@tests/mackieHost';
import { insetRect, type Size } from '@/core/surface/geometry';
import { getDawSettings, setSixteenStrips } from '../dawSettings';
import { type DawArrangement, layoutDawSurface } from '../layout/dawLayout';
import { type DawElement, type DawViewState, INITIAL_VIEW_STATE } from '../layout/elements';
import { BUTTON_GROUPS, BUTTON_IDS, findStripButton } from '@/core/protocols/dawSurface/buttonIds';
import { findSwitchAddress } from '@/core/protocols/hui/switches';
import { MACKIE_BUTTON_IDS } from '@/core/protocols/mackie/buttonNoteNumbers';
import { listConsecutive } from '@/core/protocols/mackie/protocol';
import { MASTER_FADER_INDEX } from '../controlIndexes';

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
function listReachableLayouts(
  arrangement: DawArrangement,
  area: Size,
  document = createDawDocument('generic')
) {
  const settings = getDawSettings(document);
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

const listIds = (elements: DawElement[]) =>
  elements.flatMap((element) => (element.kind === 'button' ? [element.id] : []));

const listFaderIndexes = (elements: DawElement[]) =>
  elements.flatMap((element) => (element.kind === 'fader' ? [element.index] : []));

const STRIP_IDS = MACKIE_BUTTON_IDS.slice(0, 0x20);
const listSecondUnitIds = (ids) =>
  ids.flatMap((id) => (findStripButton(id) ? id.replace(/\d/, (digit) => +digit + 8) : []));
// A V-pot or a parameter knob is pushed by tapping it, and SMPTE/Beats by tapping the timecode.
const hasOwnKey = (id) => !/^(vpot|parameter|timeFormat)/.test(id);

const SURFACES = [
  {
    templateId: 'generic',
    ids: MACKIE_BUTTON_IDS.filter(hasOwnKey),
    masterIndexes: [MASTER_FADER_INDEX],
  },
  {
    templateId: 'proTools',
    ids: BUTTON_IDS.filter(findSwitchAddress).filter(hasOwnKey),
    masterIndexes: [],
  },
] as const;

const CASES = SURFACES.flatMap((surface) => [
  ...AREAS.flatMap(([arrangement, area]) =>
    [8, 16].map((stripCount) => ({ ...surface, arrangement, area, stripCount }))
  ),
  {
    ...surface,
    arrangement: 'sixteen' as const,
    area: { width: 1156, height: 745 },
    stripCount: 16,
  },
]);

describe.each(CASES)(
  '$templateId, $stripCount strips, $arrangement in $area',
  ({ templateId, ids, masterIndexes, arrangement, area, stripCount }) => {
    const layouts = listReachableLayouts(
      arrangement,
      area,
      setSixteenStrips(createDawDocument(templateId), stripCount === 16)
    );
    const allElements = layouts.flatMap((layout) => layout.elements);

    test('reaches every button and fader', () => {
      const expectedIds = stripCount === 16 ? [...ids, ...listSecondUnitIds(ids)] : ids;
      expect(new Set(listIds(allElements))).toEqual(new Set(expectedIds));
      expect(new Set(listFaderIndexes(allElements))).toEqual(
        new Set([...listConsecutive(0, stripCount), ...masterIndexes])
      );
    });

    test('always shows the transport', () => {
      for (const { elements } of layouts) {
        expect(listIds(elements)).toEqual(expect.arrayContaining([...BUTTON_GROUPS.transport]));
      }
    });

    test('never shows a button twice', () => {
      for (const { elements } of layouts) {
        expect(listIds(elements)).toEqual([...new Set(listIds(elements))]);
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
  }
);

test.each(AREAS)(
  '%s in %j gives an extender eight strips and nothing else',
  (arrangement, area) => {
    const document = createDawDocument('generic', { isExtender: true });
    const elements = listReachableLayouts(arrangement, area, document).flatMap(
      (layout) => layout.elements
    );
    expect(new Set(listIds(elements))).toEqual(new Set(STRIP_IDS));
    expect(new Set(listFaderIndexes(elements))).toEqual(new Set(listConsecutive(0, 8)));
  }
);

test('Bank and Cycle keep their frames in every view of an upright phone', () => {
  const shortcutIds = ['bankLeft', 'bankRight', 'cycle'];
  const [expected, ...others] = listReachableLayouts('portrait', { width: 374, height: 700 }).map(
    ({ elements }) =>
      elements.filter((element) => element.kind === 'button' && shortcutIds.includes(element.id))
  );
  for (const shortcuts of others) expect(shortcuts).toEqual(expected);
});

test('half of a tablet shows every fader, with strip buttons of 44 points', () => {
  const [{ elements }] = listReachableLayouts('tall', { width: 573, height: 755 });
  const buttonSides = elements
    .filter((element) => element.kind === 'button' && findStripButton(element.id))
    .flatMap(({ frame }) => [frame.width, frame.height]);
  expect(listFaderIndexes(elements)).toEqual([...listConsecutive(0, 8), MASTER_FADER_INDEX]);
  expect(Math.min(...buttonSides)).toBeGreaterThanOrEqual(44);
});
