import type { EventFields, EventType } from '@/core/eventTypes/eventSchema';
import { MAX_PAGE_COUNT } from '@/core/common/limits';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { FileProblemError } from '@/core/document/file/FileProblemError';
import type { HostAddresses } from '@/core/moduleKinds/appearanceFields';
import type { Rect } from '@/core/surface/geometry';
import type { ReportEntry } from '../importReport';

// Both generations of TouchOSC are read into this model, which one conversion turns into pages.

export type EventTemplate = EventFields & { type: EventType };

export type PartKind = 'fader' | 'knob' | 'button' | 'xy' | 'display' | 'panel';

/** What becomes one module, or the caption of one. */
export interface LayoutPart {
  kind: PartKind;
  /** In the layout's pixels, from its top-left corner. */
  frame: Rect;
  color: string;
  /** A display's text. For a control: its label when the layout has no caption for it. */
  text: string;
  fields: Partial<ControlModule>;
  /** A panel that hides what lies behind it. */
  isOpaqueGroup?: boolean;
  /** A panel that an action or a host shows and hides. */
  isHideable?: boolean;
  /** The `targetId` of the actions that target it, until modules have ids. */
  targetKey?: string;
}

export interface LayoutMessage {
  name: string;
  /** By part index. Empty when there is a `problem`. */
  eventsByPart: EventTemplate[][];
  /** For the user: why it cannot be converted. */
  problem?: string;
  /** For the user: how the converted message differs. */
  adjustment?: string;
  isDefaultMidi?: boolean;
  /** One-based. Absent: every connection. */
  connectionNumbers?: number[];
  /** Where a host sets the appearance of every part. */
  hostAddresses?: HostAddresses;
  /** It sends the same with every tap of a button, whatever the button's state. */
  followsTouch?: boolean;
}

/** One node of the file. A radio or a multi-control has several parts, and a container may have none. */
export interface LayoutItem {
  name: string;
  parts: LayoutPart[];
  messages: LayoutMessage[];
  /** `container` is converted by flattening it. `synthetic` has no node of its own in the file. */
  role?: 'container' | 'synthetic';
  hasScript?: boolean;
  nodeId?: string;
  /** The item of the innermost hideable panel that it is on. */
  hideablePanel?: LayoutItem;
  /** For the user: why it cannot be converted. */
  problem?: string;
}

export interface LayoutPage {
  name: string;
  /** Back to front. An item outside the pager is on every page. */
  items: LayoutItem[];
}

export interface TouchOscLayout {
  formatName: string;
  pages: LayoutPage[];
  /** Each once, including those that are on no page. */
  items: LayoutItem[];
  notes: ReportEntry[];
}

/** Larger positions and sizes are clamped, so that arithmetic on them stays finite. */
export const MAX_COORDINATE = 100_000;

export const EMPTY_PAGE_PROBLEM = 'It has no control that would send or receive.';

const GENERATED_NAME =
  /^(button|push|toggle|fader|radial|rotary|encoder|radio|xy|radar|led|label|text|group|multi[a-z]+)?[\s_]*\d*$/i;

export function createProblemMessage(name: string, problem: string): LayoutMessage {
  return { name, problem, eventsByPart: [] };
}

/** Names a part of a node by its index, the panel that hides the node, or the node's page. */
export function getTargetKey(nodeId: string, target: number | 'panel' | 'page'): string {
  return `${nodeId} ${target}`;
}

/** The hideable panels that `item` is on, from the innermost. */
export function listHideablePanels({ hideablePanel }: LayoutItem): LayoutItem[] {
  return hideablePanel ? [hideablePanel, ...listHideablePanels(hideablePanel)] : [];
}

/** False for the names that TouchOSC gives new controls, such as "fader12". */
export function isDescriptiveName(name: string): boolean {
  return !GENERATED_NAME.test(name);
}

export function isControlPart({ kind }: LayoutPart): boolean {
  return kind !== 'display' && kind !== 'panel';
}

export function isTogglePart({ fields }: LayoutPart): boolean {
  return fields.buttonMode === 'toggle';
}

export function listMessageEvents({ eventsByPart }: LayoutMessage): EventTemplate[] {
  return eventsByPart.flat();
}

export function isSendingMessage({ eventsByPart }: LayoutMessage): boolean {
  return eventsByPart.some((events) => events.some(({ sends }) => sends));
}

export function isSendingItem({ messages, problem }: LayoutItem): boolean {
  return !problem && messages.some(isSendingMessage);
}

export function checkPageCount(pageCount: number): void {
  if (pageCount <= MAX_PAGE_COUNT) return;
  throw new FileProblemError(`This layout has more than the limit of ${MAX_PAGE_COUNT} pages.`);
}

/** Cell `column`, `row` of `frame` divided evenly. */
export function getCellRect(
  frame: Rect,
  column: number,
  row: number,
  columnCount: number,
  rowCount: number
): Rect {
  const width = frame.width / columnCount;
  const height = frame.height / rowCount;
  return { x: frame.x + column * width, y: frame.y + row * height, width, height };
}
