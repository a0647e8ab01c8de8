import type { CreateId } from '../../controller/createDocument';
import { createEvent } from '../../controller/createEvent';
import { createModule } from '../../controller/createModule';
import type { ControllerPage } from '../../controller/documentSchema';
import type { ControlModule } from '../../controller/moduleSchema';
import { clampFrame, MIN_MODULE_SIDE, scaleFrame } from '../../editor/gridFrames';
import { cleanText } from '../importText';
import type { Placement } from './placement';
import { getUnion } from './rectangles';

// In grid units. A finer grid would keep positions more exactly, but would shrink the text.
const MAX_LONG_SIDE = 108;
const MAX_SHORT_SIDE = 76;
const MIN_LONG_SIDE = 60;
const MIN_SHORT_SIDE = 36;
/** Keeps a few small controls from being enlarged to fill the page. */
const MIN_PIXELS_PER_UNIT = 8;

function getTextFields({ part, captions }: Placement): Partial<ControlModule> {
  if (part.kind === 'display') return { label: '', caption: part.text };
  if (part.kind !== 'button') return { label: cleanText(captions.join(' ')) || part.text };
  const [label = part.text, ...others] = captions;
  return { label, ...(others.length > 0 && { caption: cleanText(others.join(' ')) }) };
}

/** Crops the page to `placements`, which must not be empty, and keeps their proportions. */
export function createLayoutPage(
  name: string,
  placements: readonly Placement[],
  createId: CreateId
): ControllerPage {
  const bounds = placements.map(({ frame }) => frame).reduce(getUnion);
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
  const left = bounds.x - (width * pixelsPerUnit - bounds.width) / 2;
  const top = bounds.y - (height * pixelsPerUnit - bounds.height) / 2;

  const modules = placements.map((placement) => {
    const { part, frame, mappings } = placement;
    const pixels = { x: frame.x - left, y: frame.y - top, w: frame.width, h: frame.height };
    const { x, y, w, h } = scaleFrame(pixels, 1 / pixelsPerUnit);
    const gridFrame = { x, y, w: Math.max(MIN_MODULE_SIDE, w), h: Math.max(MIN_MODULE_SIDE, h) };
    return createModule(createId(), part.kind, {
      ...part.fields,
      ...clampFrame(gridFrame, { width, height }),
      ...getTextFields(placement),
      color: part.color,
      events: mappings.flatMap(({ events }) =>
        events.map((event) => createEvent(createId(), event.type, event))
      ),
    });
  });
  const panels = modules.filter(({ kind }) => kind === 'panel');
  const others = modules.filter(({ kind }) => kind !== 'panel');
  return { id: createId(), name, width, height, modules: [...panels, ...others] };
}
