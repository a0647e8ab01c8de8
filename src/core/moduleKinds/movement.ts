/** Which modules an LFO, a fade or a morph may move, and by how much. */

import { clamp } from '@/core/common/math';
import { isLink } from '@/core/eventTypes/actionEvents';
import { getEventDefinition } from '@/core/eventTypes/eventDefinitions';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import type { LfoRange, MorphShare } from '@/core/surface/visuals';
import type { Lfo } from './lfoSchema';
import type { ControlModule, ModuleKind } from './moduleSchema';
import type { ModuleState } from './moduleState';

const LFO_KINDS: readonly ModuleKind[] = ['fader', 'knob', 'xy', 'envelope'];
const MORPH_PRESET_COUNTS: Partial<Record<ModuleKind, number>> = { fader: 2, xy: 4 };

/** Stand for the presets of a morph where their names are not known, as in a thumbnail. */
const MORPH_LETTERS = ['A', 'B', 'C', 'D'];

/** A spring control must be at rest without a finger, also on a port that is lost or left. */
export function canHaveLfo({ kind, isEndless, hasSpringReturn }: ControlModule): boolean {
  return LFO_KINDS.includes(kind) && !isEndless && !hasSpringReturn;
}

export function findLfo(module: ControlModule): Lfo | undefined {
  return module.lfo && canHaveLfo(module) ? module.lfo : undefined;
}

/** Undefined for a kind that cannot morph. */
export function getMorphPresetCount({ kind }: ControlModule): number | undefined {
  return MORPH_PRESET_COUNTS[kind];
}

export function findMorphPresetIds(module: ControlModule): readonly string[] | undefined {
  const { morphPresetIds } = module;
  return morphPresetIds?.length === getMorphPresetCount(module) ? morphPresetIds : undefined;
}

/** False for an event that only the user's own gesture may send. */
export function isMovableEvent(event: ControlEvent): boolean {
  const { type } = event;
  if (!event.sends || isLink(event)) return true;
  return type !== 'note' && type !== 'programChange' && getEventDefinition(type).role !== 'command';
}

/** The lowest position of `lfo` around `center`. Near an end the range shifts, so no wave is cut. */
export function getLfoStart(lfo: Lfo, center: number): number {
  const depth = lfo.depth / 100;
  return clamp(center - depth / 2, 0, 1 - depth);
}

export function findLfoRange(state: ModuleState): LfoRange | undefined {
  const lfo = findLfo(state.module);
  if (!lfo) return undefined;
  const axisIndex = lfo.axisIndex ?? 0;
  const centers = state.isLfoRunning ? state.userPositions : state.positions;
  const start = getLfoStart(lfo, centers[axisIndex] ?? 0);
  return { start, end: start + lfo.depth / 100, axisIndex, isRunning: state.isLfoRunning === true };
}

/**
 * The share of each preset. A fader has its low end first. An XY pad has its top left, top right,
 * bottom left and bottom right corner.
 */
export function getMorphWeights([x = 0, y]: readonly number[]): number[] {
  return y === undefined ? [1 - x, x] : [(1 - x) * y, x * y, (1 - x) * (1 - y), x * (1 - y)];
}

/** Of equal weights, the last. */
export function findHeaviestIndex(weights: readonly number[]): number {
  return weights.lastIndexOf(Math.max(...weights));
}

export function listMorphShares(state: ModuleState): MorphShare[] | undefined {
  if (!findMorphPresetIds(state.module)) return undefined;
  const weights = getMorphWeights(state.positions);
  const heaviestIndex = findHeaviestIndex(weights);
  return weights.map((weight, index) => ({
    name: (state.morphNames ?? MORPH_LETTERS)[index] ?? '',
    shareText: `${Math.round(weight * 100)} %`,
    isHeaviest: index === heaviestIndex,
  }));
}
