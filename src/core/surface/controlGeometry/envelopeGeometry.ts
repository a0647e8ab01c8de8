import { getDistance, insetRect, type Point, type Rect, type Size } from '../geometry';
import type { SliderAxis } from '../behaviors/sliderBehavior';

export const ENVELOPE_STAGE_NAMES = ['Attack', 'Decay', 'Sustain', 'Release'] as const;

const SUSTAIN_INDEX = 2;
const READOUT_HEIGHT = 44;
// Fractions of the curve's width. The sustain takes whatever attack and decay leave.
const MIN_STAGE_WIDTH = 0.02;
const STAGE_TRAVEL = 0.28;
const RELEASE_START = 0.7;

export interface EnvelopeGeometry {
  /** The row with the stages' names and values. Absent in a small frame. */
  readout?: Rect;
  field: Rect;
  /** The bounds of the curve, which starts at the bottom left. */
  plot: Rect;
  handleRadius: number;
}

export function getEnvelopeGeometry({ width, height }: Size): EnvelopeGeometry {
  const top = width >= 140 && height >= 120 ? READOUT_HEIGHT : 0;
  const field = { x: 0, y: top, width, height: height - top };
  const handleRadius = Math.min(8, Math.min(field.width, field.height) / 10);
  return {
    readout: top ? { x: 0, y: 0, width, height: top - 6 } : undefined,
    field,
    plot: insetRect(field, handleRadius * 1.75),
    handleRadius,
  };
}

/** The center of each stage's handle, for `positions` in the order of ENVELOPE_STAGE_NAMES. */
export function getEnvelopeHandles(
  { plot }: EnvelopeGeometry,
  [attack = 0, decay = 0, sustain = 0, release = 0]: readonly number[]
): [Point, Point, Point, Point] {
  const getStageWidth = (position: number): number =>
    (MIN_STAGE_WIDTH + position * STAGE_TRAVEL) * plot.width;
  const attackX = plot.x + getStageWidth(attack);
  const decayX = attackX + getStageWidth(decay);
  const sustainX = plot.x + RELEASE_START * plot.width;
  const sustainY = plot.y + (1 - sustain) * plot.height;
  return [
    { x: attackX, y: plot.y },
    { x: decayX, y: sustainY },
    { x: sustainX, y: sustainY },
    { x: sustainX + getStageWidth(release), y: plot.y + plot.height },
  ];
}

export function findNearestHandleIndex(handles: readonly Point[], point: Point): number {
  const distances = handles.map((handle) => getDistance(handle, point));
  return distances.indexOf(Math.min(...distances));
}

/** The index of the stage whose handle is nearest to `point`. */
export function findEnvelopeStage(
  geometry: EnvelopeGeometry,
  positions: readonly number[],
  point: Point
): number {
  return findNearestHandleIndex(getEnvelopeHandles(geometry, positions), point);
}

/** The slider axis that keeps the handle of a stage under the finger. */
export function getEnvelopeAxis({ plot }: EnvelopeGeometry, stageIndex: number): SliderAxis {
  return stageIndex === SUSTAIN_INDEX
    ? { isHorizontal: false, travel: plot.height }
    : { isHorizontal: true, travel: STAGE_TRAVEL * plot.width };
}
