import { getRectCenter, type Rect } from '../../surface/geometry';
import type { ImportTask } from '../importTask';
import { isControlPart } from './layoutModel';
import { dropPlacement, type Placement } from './placement';
import { getArea, getCoveredRatio, getUnion } from './rectangles';

// TouchOSC controls have no captions: authors put separate labels on them or beside them.
// Distances are in the layout's pixels.

const MIN_COVERED_RATIO = 0.55;
const MAX_LABEL_GAP = 16;
const MAX_TITLE_OFFSET = 14;
const MIN_STACKED_BUTTON_HEIGHT = 64;

function findSmallest(candidates: readonly Placement[]): Placement | undefined {
  return candidates.reduce<Placement | undefined>(
    (best, candidate) =>
      !best || getArea(candidate.frame) < getArea(best.frame) ? candidate : best,
    undefined
  );
}

/** The control that `label` is written on. One that was converted wins over one that was not. */
function findHost({ frame }: Placement, controls: readonly Placement[]): Placement | undefined {
  const hosts = controls.filter(
    ({ part }) => getCoveredRatio(frame, part.frame) >= MIN_COVERED_RATIO
  );
  return findSmallest(hosts.filter(({ status }) => status === 'module')) ?? findSmallest(hosts);
}

function getVerticalGap(first: Rect, second: Rect): number {
  return Math.max(first.y - second.y - second.height, second.y - first.y - first.height);
}

/** The nearest fader or knob without a caption that `label` is centered above or below. */
function findNeighbor({ frame }: Placement, controls: readonly Placement[]): Placement | undefined {
  const centerX = getRectCenter(frame).x;
  return controls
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
  panels: readonly Placement[]
): Placement | undefined {
  return findSmallest(
    panels.filter(
      (panel) =>
        panel.captions.length === 0 &&
        Math.abs(frame.y - panel.frame.y) <= MAX_TITLE_OFFSET &&
        frame.height >= 24 &&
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

/** Shortens `host` so that `label`, which lies at its top or bottom end, covers none of it. */
function makeRoom(label: Rect, host: Placement): boolean {
  const { frame } = host;
  const above = { ...frame, height: label.y - frame.y };
  const below = {
    ...frame,
    y: label.y + label.height,
    height: frame.y + frame.height - label.y - label.height,
  };
  const remainder = above.height > below.height ? above : below;
  if (remainder.height < frame.height * 0.45) return false;
  host.frame = remainder;
  return true;
}

/** A label that receives text stays a display wherever it need not hide a control. */
function placeLiveLabel(label: Placement, host: Placement): void {
  const isButton = host.part.kind === 'button';
  const canShorten = !isButton || host.frame.height >= MIN_STACKED_BUTTON_HEIGHT;
  if (canShorten && makeRoom(label.frame, host)) return;
  if (isButton && label.part.text !== '') mergeLabel(label, host);
}

function attachToNeighbor(
  label: Placement,
  controls: readonly Placement[],
  panels: readonly Placement[]
): void {
  const neighbor = findNeighbor(label, controls);
  const host = neighbor ?? findTitledPanel(label, panels);
  if (host) mergeLabel(label, host);
  if (!neighbor) return;
  const { y, height } = getUnion(neighbor.frame, label.frame);
  neighbor.frame = { ...neighbor.frame, y, height };
}

/** Turns the labels of one page into captions of controls and titles of panels, where they are such. */
export async function attachLabels(
  placements: readonly Placement[],
  task: ImportTask
): Promise<void> {
  const controls = placements.filter(
    ({ part, status }) => isControlPart(part) && status !== 'merged'
  );
  const panels = placements.filter(
    ({ part, status }) => part.kind === 'panel' && status === 'module'
  );
  const labels = placements.filter(
    ({ part, status }) => part.kind === 'display' && status === 'module'
  );
  const freeLabels: Placement[] = [];
  for (const [index, label] of labels.entries()) {
    const host = findHost(label, controls);
    if (label.mappings.length > 0) {
      if (host?.status === 'module') placeLiveLabel(label, host);
    } else if (host) mergeLabel(label, host);
    else freeLabels.push(label);
    await task.reportProgress((0.5 * index) / labels.length);
  }
  for (const [index, label] of freeLabels.entries()) {
    attachToNeighbor(label, controls, panels);
    await task.reportProgress(0.5 + (0.5 * index) / freeLabels.length);
  }
}
