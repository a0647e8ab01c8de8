import { STARTER_LAYOUTS, type StarterLayout } from '@/content/starters/starterLayouts';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { LAYOUT_UNIT } from '@/core/common/limits';
import type { Feature } from '@/core/document/plans/features';
import { listRequiredFeatures } from '@/core/document/plans/requiredFeatures';
import type { Size } from '@/core/surface/geometry';
import { createPreviewDocument } from './createPreviewDocument';

export interface StarterChoice {
  starter: StarterLayout;
  document: ControllerDocument;
  /** A feature that the layout uses. */
  feature: Feature | undefined;
}

/** A page that is shrunk further has controls that are hard to hit. */
const MIN_PAGE_SCALE = 0.75;

const getShortSide = ({ width, height }: Size): number => Math.min(width, height);

/** The starter layouts, beginning with those that suit `windowSize` in either orientation. */
export function listStarterChoices(windowSize: Size): StarterChoice[] {
  const choices = STARTER_LAYOUTS.map((starter) => {
    const document = createPreviewDocument('modular', starter);
    return { starter, document, feature: listRequiredFeatures(document)[0] };
  });
  const fitsWindow = ({ document }: StarterChoice): boolean =>
    document.pages.every(
      (page) => getShortSide(page) * LAYOUT_UNIT * MIN_PAGE_SCALE <= getShortSide(windowSize)
    );
  return [...choices.filter(fitsWindow), ...choices.filter((choice) => !fitsWindow(choice))];
}
