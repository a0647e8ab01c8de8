import { getBounds, type Size } from '@/core/surface/geometry';
import { splitColumns } from '@/core/surface/splitRect';
import type { DawSettings } from '../dawSettings';
import { BUTTON_HEIGHT, type DawElement, layoutButtons } from './elements';
import { PANELS } from './panels';

const TIMECODE_WIDTH = 224;
const ASSIGNMENTS_WIDTH = 356;
const SECTION_GAP = 8;

export function getToolbarWidth(hasAssignments: boolean): number {
  return hasAssignments ? ASSIGNMENTS_WIDTH + SECTION_GAP + TIMECODE_WIDTH : TIMECODE_WIDTH;
}

/** The timecode, and with `hasAssignments` the V-pot assignments before it. */
export function layoutToolbar(
  { protocolId }: DawSettings,
  hasAssignments: boolean
): Size & { elements: DawElement[] } {
  const size = { width: getToolbarWidth(hasAssignments), height: BUTTON_HEIGHT };
  const [assignments, timecode] = splitColumns(
    getBounds(size),
    ['fill', TIMECODE_WIDTH],
    SECTION_GAP
  );
  const buttons = hasAssignments
    ? layoutButtons(assignments, PANELS[protocolId].assignmentIds)
    : [];
  return { ...size, elements: [...buttons, { kind: 'timecode', frame: timecode }] };
}
