import { getRectCenter, insetRect, type Rect } from '@/core/surface/geometry';
import type { SlicedTask } from '@/core/common/slicedTask';
import { hostAddressesSchema } from '@/core/moduleKinds/appearanceFields';
import { isControlPart } from './layoutModel';
import { dropPlacement, type Placement } from './placement/placement';
import { createPlacementIndex, type SearchPlacements } from './placement/placementIndex';
import { findLargestRemainder, getArea, getCoveredRatio, getUnion } from './placement/rectangles';

// TouchOSC controls have no captions: authors put separate labels on them or beside them.
// Distances are in the layout's pixels.

const MIN_COVERED_RATIO = 0.55;
const MAX_LABEL_GAP = 16;
const MAX_TITLE_OFFSET = 14;
const MIN_TITLE_HEIGHT = 24;
const MAX_TITLE_HEIGHT = 48;
const MIN_STACKED_BUTTON_HEIGHT = 64;
const MAX_STACKED_LABEL_HEIGHT = 32;

function findSmallest(candidates: readonly Placement[]): Placement | undefined {
  return candidates.reduce<Placement | undefined>(
    (best, candidate) =>
      !best || getArea(candidate.frame) < getArea(best.frame) ? candidate : best,
    undefined
  );
}

/** The control that `label` is written on. One that was converted wins over one that was not. */
function findHost({ frame }: Placement, searchControls: SearchPlacements): Placement | undefined {
  const hosts = searchControls(frame).filter(
    ({ part }) => getCoveredRatio(frame, part.frame) >= MIN_COVERED_RATIO
  );
  return findSmallest(hosts.filter(({ status }) => status === 'module')) ?? findSmallest(hosts);
}

function getVerticalGap(first: Rect, second: Rect): number {
  return Math.max(first.y - second.y - second.height, second.y - first.y - first.height);
}

/** The nearest fader or knob without a caption that `label` is centered above or below. */
function findNeighbor(
  { frame }: Placement,
  searchControls: SearchPlacements
): Placement | undefined {
  const centerX = getRectCenter(frame).x;
  return searchControls(insetRect(frame, 0, -MAX_LABEL_GAP))
    .filter(
      (control) =>
        control.part.kind !== 'button' &&
        control.captions.length === 0 &&
        Math.abs(getRectCenter(control.frame).x - centerX) <= control.frame.width / 4 &&
        frame.width <= control.frame.width * 2 &&
        getVerticalGap(frame, control.frame) <= MAX_LABEL_GAP
    )
    .sort(
      (first, second) => getVerticalGap(frame, first.frame) - getVerticalGap(frame, second.frame)
    )[0];
}

function findTitledPanel(
  { frame }: Placement,
  searchPanels: SearchPlacements
): Placement | undefined {
  return findSmallest(
    searchPanels(frame).filter(
      (panel) =>
        panel.captions.length === 0 &&
        Math.abs(frame.y - panel.frame.y) <= MAX_TITLE_OFFSET &&
        frame.height >= MIN_TITLE_HEIGHT &&
        frame.height <= MAX_TITLE_HEIGHT &&
        panel.frame.height >= frame.height * 2.5 &&
        frame.width >= panel.frame.width / 4 &&
        getCoveredRatio(frame, panel.frame) > 0.8
    )
  );
}

function mergeLabel(label: Placement, host: Placement): void {
  if (host.status === 'dropped')
    return dropPlacement(label, 'It is the caption of a control that was not converted.');
  if (label.part.text !== '') host.captions.push(label.part.text);
  label.status = 'merged';
}

/** Moves `label` to the nearer end of `host`, which gives up that much of its height. */
function stackLabel(label: Placement, host: Placement): boolean {
  const { x, y, width, height } = host.frame;
  const labelHeight = Math.min(label.frame.height, MAX_STACKED_LABEL_HEIGHT);
  const isInLowerHalf = getRectCenter(label.frame).y > y + height * 0.6;
  const frame = { x, y: isInLowerHalf ? y + height - labelHeight : y, width, height: labelHeight };
  const remainder = findLargestRemainder(host.frame, [frame]);
  if (remainder === host.frame) return false;
  host.frame = remainder;
  label.frame = frame;
  return true;
}

/** Lets the text that `label` receives set the label of `button`. False when it cannot. */
function passTextAddress(label: Placement, button: Placement): boolean {
  const [mapping] = label.mappings;
  const [event] = mapping?.events ?? [];
  const { data: addresses } = hostAddressesSchema.safeParse({ label: event?.oscAddress });
  const isTaken = button.hostMappings.some((other) => other.addresses.label);
  if (!mapping || !addresses || isTaken || event?.oscArguments?.length !== 1) return false;
  button.hostMappings.push({ message: mapping.message, addresses });
  return true;
}

/** A label that receives text stays a display, or becomes the label that a host sets on a button. */
function placeLiveLabel(label: Placement, host: Placement): void {
  if (host.part.kind !== 'button') return void stackLabel(label, host);
  const isName = label.mappings.some(({ message }) => /name/i.test(message.name));
  if (isName && host.frame.height >= MIN_STACKED_BUTTON_HEIGHT && stackLabel(label, host)) return;
  const sharesAddress = host.mappings.some(
    ({ message }) => message.name === label.mappings[0]?.message.name
  );
  if (sharesAddress || passTextAddress(label, host) || label.part.text !== '')
    mergeLabel(label, host);
}

/** A number toward the edge of a fader or knob, such as "-12". */
function isScaleMark({ frame, part }: Placement, host: Placement): boolean {
  const offset = Math.abs(getRectCenter(frame).x - getRectCenter(host.frame).x);
  return (
    host.part.kind !== 'button' &&
    /^[-+.\d\s]+[kK]?$/.test(part.text) &&
    offset > host.frame.width / 8
  );
}

/** Displays cannot be rotated, so sideways text becomes the caption of the fader beside it. */
function attachSidewaysLabel(label: Placement, searchControls: SearchPlacements): void {
  const reach = insetRect(label.frame, -MAX_LABEL_GAP, 0);
  const fader = searchControls(reach).find(
    ({ part, frame, captions }) =>
      part.kind === 'fader' && captions.length === 0 && getCoveredRatio(reach, frame) > 0.1
  );
  if (fader) mergeLabel(label, fader);
  else dropPlacement(label, 'It is written sideways.');
}

function attachToNeighbor(
  label: Placement,
  searchControls: SearchPlacements,
  searchPanels: SearchPlacements
): void {
  const neighbor = findNeighbor(label, searchControls);
  const host = neighbor ?? findTitledPanel(label, searchPanels);
  if (host) mergeLabel(label, host);
  if (!neighbor) return;
  const { y, height } = getUnion(neighbor.frame, label.frame);
  neighbor.frame = { ...neighbor.frame, y, height };
}

/** Turns the labels of one page into captions of controls and titles of panels, where they are such. */
export async function attachLabels(
  placements: readonly Placement[],
  task: SlicedTask
): Promise<void> {
  const searchControls = createPlacementIndex(
    placements.filter(({ part, status }) => isControlPart(part) && status !== 'merged')
  );
  const searchPanels = createPlacementIndex(
    placements.filter(({ part, status }) => part.kind === 'panel' && status === 'module')
  );
  const labels = placements.filter(
    ({ part, status }) => part.kind === 'display' && status === 'module'
  );
  const freeLabels: Placement[] = [];
  for (const [index, label] of labels.entries()) {
    const host = findHost(label, searchControls);
    if (label.mappings.length > 0) {
      if (host?.status === 'module') placeLiveLabel(label, host);
    } else if (!host) freeLabels.push(label);
    else if (isScaleMark(label, host)) dropPlacement(label, 'It is a mark on a scale.');
    else mergeLabel(label, host);
    await task.reportProgress((0.5 * index) / labels.length);
  }
  for (const [index, label] of freeLabels.entries()) {
    const isSideways = label.frame.height > label.frame.width * 1.5 && label.part.text.length > 2;
    if (isSideways) attachSidewaysLabel(label, searchControls);
    else attachToNeighbor(label, searchControls, searchPanels);
    await task.reportProgress(0.5 + (0.5 * index) / freeLabels.length);
  }
}
