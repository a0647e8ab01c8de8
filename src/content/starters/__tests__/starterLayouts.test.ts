import { intersectsRect } from '@tests/intersectsRect';
import { createFixtureId } from '@tests/modularFixtures';
import { createModularDocument } from '@tests/modularHarness';
import { findDocumentProblems } from '@/core/document/validation/documentValidation';
import { convertToRect } from '@/core/document/layout/layoutFrames';
import { listUncoveredModules } from '@/core/document/layout/panelContents';
import { getEventAddress } from '@/core/eventTypes/eventAddress';
import { listRequiredFeatures } from '@/core/document/plans/requiredFeatures';
import { STARTER_LAYOUTS } from '../starterLayouts';

const starters = STARTER_LAYOUTS.map(({ id, themeId, createPages, completeDocument }) => {
  const document = createModularDocument(createPages(createFixtureId), { themeId });
  return { id, document: completeDocument?.(document, createFixtureId) ?? document };
});

describe.each(starters)('$id', ({ document }) => {
  test('is valid', () => {
    expect(findDocumentProblems(document)).toEqual([]);
  });

  test('keeps every module on its page', () => {
    const outside = document.pages.flatMap(({ width, height, modules }) =>
      modules.filter(({ x, y, w, h }) => x + w > width || y + h > height)
    );
    expect(outside).toEqual([]);
  });

  test('has no overlapping controls', () => {
    const overlapping = document.pages.flatMap((page) => {
      const controls = listUncoveredModules(page).filter(({ kind }) => kind !== 'panel');
      return controls.filter((first) =>
        controls.some(
          (second) =>
            first !== second && intersectsRect(convertToRect(first), convertToRect(second))
        )
      );
    });
    expect(overlapping).toEqual([]);
  });

  test('uses each CC of a device once per page', () => {
    for (const { modules } of document.pages) {
      const events = modules.flatMap((module) => module.events).filter(({ type }) => type === 'cc');
      expect(
        new Set(events.map((event) => `${event.destinationId} ${getEventAddress(event, 1)}`)).size
      ).toBe(events.length);
    }
  });
});

test('the other starters need no paid plan', () => {
  const paid = starters.filter(({ document }) => listRequiredFeatures(document).length > 0);
  expect(paid.map(({ id }) => id)).toEqual([
    'mono-lead',
    'scoring-desk',
    'mpe',
    'live-rig',
    'dx7',
    'roland-gs',
  ]);
});
