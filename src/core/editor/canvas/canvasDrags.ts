import type { ControllerPage } from '@/core/document/documentSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { Point } from '@/core/surface/geometry';
import type { Viewport } from '@/core/surface/viewport';
import { toLayoutPoint } from './canvasCamera';
import { findHandle, findModuleAt, listMarqueeModules } from './canvasHitTest';
import type { LayoutEdit } from '../edits/edit';
import {
  clampFrame,
  getFrameBounds,
  type LayoutFrame,
  translateFrame,
} from '@/core/document/layout/layoutFrames';
import { addModule } from '../edits/insertEdits';
import { filterModules } from '../layout';
import { moveModules, updateModules } from '../edits/moduleEdits';
import { includePanelContents } from '@/core/document/layout/panelContents';
import {
  collectSnapEdges,
  type ResizeHandle,
  type SnapEdges,
  snapMove,
  snapResize,
} from './snapping';

export interface CanvasInput {
  page: ControllerPage;
  selectedIds: readonly string[];
  isMultiSelect: boolean;
  isSnapping: boolean;
}

/** What the canvas shows during a drag, before the draft changes. `frame` is in grid units. */
export type DragPreview =
  | { kind: 'move'; frame: LayoutFrame; modules: ReadonlySet<ControlModule>; offset: Point }
  | { kind: 'resize'; frame: LayoutFrame; module: ControlModule }
  | { kind: 'insert'; frame: LayoutFrame; module: ControlModule }
  | { kind: 'marquee'; frame: LayoutFrame };

export interface DragOutcome {
  edit?: LayoutEdit;
  selectedIds?: string[];
}

/** Maps the finger's position, in fractional grid units, to a preview and to what a lift does. */
export type CanvasDrag = (point: Point) => { preview: DragPreview; getOutcome: () => DragOutcome };

function getSnapEdges(
  { page, isSnapping }: CanvasInput,
  dragged: ReadonlySet<ControlModule>
): SnapEdges | undefined {
  if (!isSnapping) return undefined;
  return collectSnapEdges(page.modules.filter((module) => !dragged.has(module)));
}

function subtractPoints(end: Point, start: Point): Point {
  return { x: end.x - start.x, y: end.y - start.y };
}

function createMoveDrag(input: CanvasInput, selected: ControlModule[], start: Point): CanvasDrag {
  const moved = includePanelContents(input.page, selected);
  const modules = new Set(moved);
  const movedIds = moved.map((module) => module.id);
  const selectedIds = selected.map((module) => module.id);
  const bounds = getFrameBounds(selected);
  const edges = getSnapEdges(input, modules);
  return (point) => {
    const offset = snapMove(bounds, subtractPoints(point, start), input.page, edges);
    return {
      preview: { kind: 'move', frame: translateFrame(bounds, offset), modules, offset },
      getOutcome: () => ({ edit: moveModules(input.page.id, movedIds, offset), selectedIds }),
    };
  };
}

function createResizeDrag(
  input: CanvasInput,
  module: ControlModule,
  handle: ResizeHandle,
  start: Point
): CanvasDrag {
  const edges = getSnapEdges(input, new Set([module]));
  return (point) => {
    const frame = snapResize(module, handle, subtractPoints(point, start), input.page, edges);
    return {
      preview: { kind: 'resize', frame, module },
      getOutcome: () => ({ edit: updateModules(input.page.id, [module.id], frame) }),
    };
  };
}

function createMarqueeDrag({ page, selectedIds }: CanvasInput, start: Point): CanvasDrag {
  return (point) => {
    const frame = {
      x: Math.min(start.x, point.x),
      y: Math.min(start.y, point.y),
      w: Math.abs(point.x - start.x),
      h: Math.abs(point.y - start.y),
    };
    function getOutcome(): DragOutcome {
      const enclosedIds = listMarqueeModules(page, frame).map((module) => module.id);
      return { selectedIds: [...new Set([...selectedIds, ...enclosedIds])] };
    }
    return { preview: { kind: 'marquee', frame }, getOutcome };
  };
}

/** Drags `template` from the palette, centered under the finger. */
export function createInsertDrag(input: CanvasInput, template: ControlModule): CanvasDrag {
  const module = clampFrame({ ...template, x: 0, y: 0 }, input.page);
  const edges = getSnapEdges(input, new Set());
  return (point) => {
    const corner = { x: point.x - module.w / 2, y: point.y - module.h / 2 };
    const position = snapMove(module, corner, input.page, edges);
    return {
      preview: { kind: 'insert', frame: translateFrame(module, position), module },
      getOutcome: () => ({ edit: addModule(input.page.id, module, { position }) }),
    };
  };
}

/** The drag that begins at the view point `point`. Undefined: the finger pans the page. */
export function createCanvasDrag(
  input: CanvasInput,
  viewport: Viewport,
  point: Point
): CanvasDrag | undefined {
  const start = toLayoutPoint(viewport, point);
  const selected = filterModules(input.page, input.selectedIds);
  const [single] = selected.length === 1 && !input.isMultiSelect ? selected : [];
  const handle = single && findHandle(single, viewport, point);
  if (single && handle) return createResizeDrag(input, single, handle, start);

  const target = findModuleAt(input.page, viewport, point);
  if (target && selected.includes(target)) return createMoveDrag(input, selected, start);
  if (input.isMultiSelect) return createMarqueeDrag(input, start);
  // A panel moves only once it is selected, so that a page full of panels can still be panned.
  return target && target.kind !== 'panel' ? createMoveDrag(input, [target], start) : undefined;
}

/** The selection after a tap on module `moduleId`, or on the empty canvas. */
export function getSelectionAfterTap(
  { selectedIds, isMultiSelect }: Pick<CanvasInput, 'selectedIds' | 'isMultiSelect'>,
  moduleId: string | undefined
): string[] {
  if (moduleId === undefined) return [];
  if (!isMultiSelect) return [moduleId];
  return selectedIds.includes(moduleId)
    ? selectedIds.filter((id) => id !== moduleId)
    : [...selectedIds, moduleId];
}
