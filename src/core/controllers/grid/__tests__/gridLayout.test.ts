import { intersectsRect } from '@tests/intersectsRect';
import { getBounds } from '@/core/surface/geometry';
import { divideRect } from '@/core/surface/splitRect';
import { computeGridLayout } from '../gridLayout';
import { getPadColumn, getPadRow, GRID_INDICES } from '@/core/protocols/launchpad/protocol';
import {
  getRotatedFaderIndex,
  getRotatedPadId,
  listRotatedSideButtons,
  listRotatedTopButtons,
} from '../rotation';

describe.each([
  ['hardware', 826, 760],
  ['hardware', 820, 864],
  ['hardware', 700, 440],
  ['stacked', 390, 660],
  ['stacked', 320, 530],
  ['flanked', 750, 369],
  ['flanked', 568, 320],
  ['compact', 390, 320],
  ['compact', 374, 315],
] as const)('the %s arrangement at %d × %d', (arrangement, width, height) => {
  describe.each([false, true])('(rotated: %s)', (isRotated) => {
    const layout = computeGridLayout({ width, height }, arrangement, isRotated);
    const pads = divideRect(layout.padArea, 8, 8, layout.gap);
    const frames = [...pads, ...layout.topButtons, ...layout.sideButtons];

    test('fits 80 controls', () => {
      const bounds = getBounds(layout);
      expect(frames).toHaveLength(80);
      for (const frame of frames) {
        expect(Math.min(frame.x, frame.y)).toBeGreaterThanOrEqual(0);
        expect(frame.x + frame.width).toBeLessThanOrEqual(bounds.width);
        expect(frame.y + frame.height).toBeLessThanOrEqual(bounds.height);
      }
    });

    test('has no overlapping controls', () => {
      for (const frame of frames) {
        expect(frames.filter((other) => intersectsRect(frame, other))).toEqual([frame]);
      }
    });

    test('keeps the notice off the pads', () => {
      expect(intersectsRect(layout.noticeArea, layout.padArea)).toBe(false);
    });
  });
});

test.each(['hardware', 'stacked', 'flanked'] as const)(
  'the %s arrangement shows the tempo in place of the Session and Note buttons',
  (arrangement) => {
    const layout = computeGridLayout(
      { width: 820, height: 760 },
      arrangement,
      false,
      'withoutModes'
    );
    const buttons = layout.topButtons.filter(Boolean);
    expect(layout.topButtons.slice(4, 6)).toEqual([undefined, undefined]);
    expect(buttons.filter((frame) => intersectsRect(frame, layout.tempo))).toEqual([]);
  }
);

test('the pads of a tablet take over 85% of its width', () => {
  const { padArea } = computeGridLayout({ width: 1180, height: 760 }, 'hardware', false);
  expect(padArea.width / 1180).toBeGreaterThan(0.85);
});

test.each([
  ['with a notch and a home bar', 750, 369],
  ['of 4.7 inches', 667, 375],
])('a phone in landscape %s has pads at a pitch of 44 points', (_phone, width, height) => {
  const { padArea, gap } = computeGridLayout({ width, height }, 'flanked', false);
  expect((Math.min(padArea.width, padArea.height) + gap) / 8).toBeGreaterThanOrEqual(44);
});

describe('rotation', () => {
  test.each([
    ['none', 11],
    ['right', 18],
    ['left', 81],
  ] as const)('%s puts pad %d at the bottom left', (rotation, expected) => {
    expect(getRotatedPadId(rotation, 0, 0)).toBe(expected);
  });

  test.each(['left', 'right'] as const)('%s puts each scene button below its pads', (rotation) => {
    expect(listRotatedSideButtons(rotation).map(getPadRow)).toEqual(
      GRID_INDICES.map((column) => getPadRow(getRotatedPadId(rotation, 0, column)))
    );
  });

  test.each(['left', 'right'] as const)('%s keeps each fader on its track', (rotation) => {
    expect(GRID_INDICES.map((slot) => getRotatedFaderIndex(rotation, false, slot))).toEqual(
      GRID_INDICES.map((slot) => getPadColumn(getRotatedPadId(rotation, 7 - slot, 0)))
    );
  });

  test('turning right makes the device’s Left button point up', () => {
    expect(listRotatedTopButtons('right')[0]).toBe(93);
  });
});
