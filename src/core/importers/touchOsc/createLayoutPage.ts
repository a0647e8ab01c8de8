import { retargetEvent } from '@/core/eventTypes/actionEvents';
import { createEvent } from '@/core/eventTypes/createEvent';
import { createModule } from '@/core/document/layout/createModule';
import type { ControllerPage } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import {
  clampFrame,
  type LayoutFrame,
  MIN_MODULE_SIDE,
  scaleFrame,
} from '@/core/document/layout/layoutFrames';
import type { Point } from '@/core/surface/geometry';
import type { ConversionContext } from '../importSource';
import { cleanText } from '../importText';
import type { IdentifiedPage, TargetIds } from './actionTargets';
import { deriveCaption } from './captionText';
import type { Mapping, Placement } from './placement/placement';
import { getUnion } from './placement/rectangles';
import { stackModules } from './placement/stackModules';

// In grid units. A finer grid would keep positions more exactly, but would shrink the text.
const MAX_LONG_SIDE = 108;
const MAX_SHORT_SIDE = 76;
const MIN_LONG_SIDE = 60;
const MIN_SHORT_SIDE = 36;
const EMPTY_BOUNDS = { x: 0, y: 0, width: 0, height: 0 };
const FIXED_TEXT_HEIGHT = 3;
/** Keeps a few small controls from being enlarged to fill the page. */
const MIN_PIXELS_PER_UNIT = 8;

/** A label for a control that has neither a caption nor a name, from what it sends. */
function describeMappings(mappings: readonly Mapping[]): string {
  const sentEvents = mappings.flatMap(({ events }) => events).filter(({ sends }) => sends);
  const oscAddress = sentEvents.find(({ type }) => type === 'osc')?.oscAddress ?? '';
  const ccEvent = sentEvents.find(({ type }) => type === 'cc');
  return deriveCaption(oscAddress) || (ccEvent ? `CC ${ccEvent.number}` : '');
}

function getTextFields({ part, captions, mappings }: Placement): Partial<ControlModule> {
  if (part.kind === 'display') return { label: '', caption: part.text };
  const fallback = part.text || describeMappings(mappings);
  if (part.kind !== 'button') return { label: cleanText(captions.join(' ')) || fallback };
  const [label = fallback, ...others] = captions;
  return { label, ...(others.length > 0 && { caption: cleanText(others.join(' ')) }) };
}

function getHostFields({ hostMappings }: Placement): Partial<ControlModule> {
  if (hostMappings.length === 0) return {};
  const addressSets = hostMappings.map(({ addresses }) => addresses);
  return { hostAddresses: addressSets.reduce((all, addresses) => ({ ...all, ...addresses })) };
}

/** A display's text grows with its height, so fixed text gets one height. */
function getTextFrame(frame: LayoutFrame): LayoutFrame {
  const h = Math.min(frame.h, FIXED_TEXT_HEIGHT);
  return { ...frame, y: frame.y + Math.floor((frame.h - h) / 2), h };
}

function getLayoutFrame(
  { part, frame, mappings }: Placement,
  origin: Point,
  pixelsPerUnit: number
): LayoutFrame {
  const pixels = { x: frame.x - origin.x, y: frame.y - origin.y, w: frame.width, h: frame.height };
  const { x, y, w, h } = scaleFrame(pixels, 1 / pixelsPerUnit);
  const gridFrame = { x, y, w: Math.max(MIN_MODULE_SIDE, w), h: Math.max(MIN_MODULE_SIDE, h) };
  const isFixedText = part.kind === 'display' && mappings.length === 0;
  return isFixedText ? getTextFrame(gridFrame) : gridFrame;
}

/**
 * Crops the page to `placements`, and keeps their proportions.
 * `firstTargetIds` resolves the actions whose target is on another page.
 */
export async function createLayoutPage(
  { id, name, placements, targetIds }: IdentifiedPage,
  firstTargetIds: TargetIds,
  { createId, task }: ConversionContext
): Promise<ControllerPage> {
  const bounds = placements
    .map(({ frame }) => frame)
    .reduce(getUnion, placements[0]?.frame ?? EMPTY_BOUNDS);
  const isPortrait = bounds.height > bounds.width;
  const [longSide, shortSide] = isPortrait
    ? [bounds.height, bounds.width]
    : [bounds.width, bounds.height];
  const pixelsPerUnit = Math.max(
    MIN_PIXELS_PER_UNIT,
    longSide / MAX_LONG_SIDE,
    shortSide / MAX_SHORT_SIDE
  );
  const width = Math.max(
    isPortrait ? MIN_SHORT_SIDE : MIN_LONG_SIDE,
    Math.round(bounds.width / pixelsPerUnit)
  );
  const height = Math.max(
    isPortrait ? MIN_LONG_SIDE : MIN_SHORT_SIDE,
    Math.round(bounds.height / pixelsPerUnit)
  );
  const origin = {
    x: bounds.x - (width * pixelsPerUnit - bounds.width) / 2,
    y: bounds.y - (height * pixelsPerUnit - bounds.height) / 2,
  };

  const gridPlacements = placements.map((placement) => {
    const { x, y, w, h } = clampFrame(getLayoutFrame(placement, origin, pixelsPerUnit), {
      width,
      height,
    });
    return { ...placement, frame: { x, y, width: w, height: h } };
  });
  const modules = (await stackModules(gridPlacements, task)).map((placement) => {
    const { part, frame, mappings } = placement;
    return createModule(placement.id, part.kind, {
      ...part.fields,
      x: frame.x,
      y: frame.y,
      w: frame.width,
      h: frame.height,
      ...getTextFields(placement),
      ...getHostFields(placement),
      color: part.color,
      events: mappings
        .flatMap(({ events }) => events)
        .map((template) => createEvent(createId(), template.type, template))
        .map((event) => retargetEvent(retargetEvent(event, targetIds), firstTargetIds)),
    });
  });
  const contentHeight = Math.max(...modules.map(({ y, h }) => y + h));
  return { id, name, width, height: Math.max(height, contentHeight), modules };
}
