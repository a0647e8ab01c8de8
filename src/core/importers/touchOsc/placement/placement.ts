import type { HostAddresses } from '@/core/moduleKinds/appearanceFields';
import type { Rect } from '@/core/surface/geometry';
import type { EventTemplate, LayoutItem, LayoutMessage, LayoutPart } from '../layoutModel';

export interface Mapping {
  message: LayoutMessage;
  events: EventTemplate[];
}

export interface HostMapping {
  message: LayoutMessage;
  addresses: HostAddresses;
}

/** A part on one page. Arranging the page changes its frame, texts, mappings and status. */
export interface Placement {
  item: LayoutItem;
  part: LayoutPart;
  frame: Rect;
  /** The texts of the labels that were merged into it. */
  captions: string[];
  mappings: Mapping[];
  hostMappings: HostMapping[];
  /** `merged` became part of another placement. */
  status: 'module' | 'merged' | 'dropped';
  /** For the user: why it was dropped. */
  problem?: string;
}

export function dropPlacement(placement: Placement, problem: string): void {
  placement.status = 'dropped';
  placement.problem = problem;
}

export function listModulePlacements(placements: readonly Placement[]): Placement[] {
  return placements.filter(({ status }) => status === 'module');
}

export function isSending({ mappings }: Placement): boolean {
  return mappings.some(({ events }) => events.some(({ sends }) => sends));
}
