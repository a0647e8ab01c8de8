import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import { LAYOUT_UNIT } from '@/core/common/limits';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { TAP_SLOP } from '@/core/surface/behaviors/dragBehavior';
import {
  containsPoint,
  getBounds,
  getDistance,
  getRectCenter,
  type Point,
  type Size,
} from '@/core/surface/geometry';
import type { SurfaceTouch, TouchPhase } from '@/core/surface/pointerRouter';
import { IDENTITY_VIEWPORT, type Viewport } from '@/core/surface/viewport';
import {
  type CameraBounds,
  type FingerPair,
  fitPage,
  panCamera,
  pinchCamera,
  revealRect,
  toLayoutPoint,
  zoomCamera,
} from './canvasCamera';
import {
  type CanvasDrag,
  type CanvasInput,
  createCanvasDrag,
  createInsertDrag,
  type DragOutcome,
  type DragPreview,
  getSelectionAfterTap,
} from './canvasDrags';
import { findModuleAt } from './canvasHitTest';
import { convertToRect, type LayoutFrame } from '@/core/document/layout/layoutFrames';
import { addModule } from '../edits/insertEdits';

const VIEWPORT_KEYS = ['scale', 'offsetX', 'offsetY'] as const;

export interface CanvasSnapshot extends CanvasInput {
  viewSize: Size;
  viewport: Viewport;
  preview: DragPreview | undefined;
}

/** Turns touches into previews, viewport changes and, on lift, one outcome. It holds no React state. */
export interface CanvasController {
  setInput: (input: CanvasInput, viewSize: Size) => void;
  routeTouches: (phase: TouchPhase, touches: readonly SurfaceTouch[]) => void;
  /** Does what a tap on the module does. */
  tapModule: (moduleId: string) => void;
  /** Adds a module from the palette at a free position near the selection. */
  addTemplate: (template: ControlModule) => void;
  /** Previews a module from the palette at the view point `point`. */
  dragTemplate: (template: ControlModule, point: Point) => void;
  /** Adds the previewed module when `isDropped` and it is over the canvas. */
  endTemplateDrag: (isDropped: boolean) => void;
  zoomBy: (factor: number) => void;
  showWholePage: () => void;
  revealFrame: (frame: LayoutFrame, minScale: number) => void;
  getSnapshot: () => CanvasSnapshot | undefined;
  /** The viewport as of the last moment when no finger was down. */
  getRestingViewport: () => Viewport;
  subscribe: (listener: () => void) => Unsubscribe;
  onOutcome: (listener: (outcome: DragOutcome) => void) => Unsubscribe;
}

type CanvasGesture =
  | { kind: 'tap'; start: Point }
  | { kind: 'drag'; drag: CanvasDrag }
  | { kind: 'pan'; start: Point; viewport: Viewport }
  | { kind: 'pinch'; start: FingerPair; viewport: Viewport };

export function createCanvasController(): CanvasController {
  const outcomes = createListeners<[DragOutcome]>();
  const changes = createListeners();
  const fingers = new Map<number, Point>();
  let input: CanvasInput | undefined;
  let bounds: CameraBounds = { scene: { width: 1, height: 1 }, view: { width: 1, height: 1 } };
  let viewport = IDENTITY_VIEWPORT;
  let restingViewport = viewport;
  let gesture: CanvasGesture | undefined;
  let dragState: ReturnType<CanvasDrag> | undefined;
  let templateDrag: CanvasDrag | undefined;

  function publishChange(nextViewport = viewport): void {
    viewport = nextViewport;
    // An equal viewport keeps its identity, so that React has nothing to render.
    const hasMoved = VIEWPORT_KEYS.some((key) => viewport[key] !== restingViewport[key]);
    if (fingers.size === 0 && hasMoved) restingViewport = viewport;
    changes.emit();
  }

  function finishDrag(isApplied: boolean): void {
    const outcome = isApplied ? dragState?.getOutcome() : undefined;
    dragState = undefined;
    if (outcome) outcomes.emit(outcome);
  }

  /** A second finger cancels the drag. When it lifts, the remaining finger pans. */
  function restartGesture(phase: TouchPhase): void {
    const [first, second] = fingers.values();
    dragState = undefined;
    if (!first) gesture = undefined;
    else if (second) gesture = { kind: 'pinch', start: [first, second], viewport };
    else if (phase === 'down') gesture = { kind: 'tap', start: first };
    else gesture = { kind: 'pan', start: first, viewport };
  }

  function moveGesture(current: CanvasInput): void {
    const [first, second] = fingers.values();
    if (!first) return;
    if (gesture?.kind === 'tap' && getDistance(gesture.start, first) > TAP_SLOP) {
      const drag = createCanvasDrag(current, viewport, gesture.start);
      gesture = drag ? { kind: 'drag', drag } : { kind: 'pan', start: gesture.start, viewport };
    }
    if (gesture?.kind === 'drag') {
      dragState = gesture.drag(toLayoutPoint(viewport, first));
    } else if (gesture?.kind === 'pan') {
      const offset = { x: first.x - gesture.start.x, y: first.y - gesture.start.y };
      viewport = panCamera(gesture.viewport, offset, bounds);
    } else if (gesture?.kind === 'pinch' && second) {
      viewport = pinchCamera(gesture.viewport, gesture.start, [first, second], bounds);
    }
  }

  function tapModule(moduleId: string | undefined): void {
    if (input) outcomes.emit({ selectedIds: getSelectionAfterTap(input, moduleId) });
  }

  function liftFinger(current: CanvasInput): void {
    if (gesture?.kind === 'drag') finishDrag(true);
    if (gesture?.kind === 'tap') tapModule(findModuleAt(current.page, viewport, gesture.start)?.id);
  }

  return {
    setInput(nextInput, view) {
      const { id, width, height } = nextInput.page;
      const previousPage = input?.page;
      const isSamePage =
        previousPage?.id === id && previousPage.width === width && previousPage.height === height;
      const isSameView = view.width === bounds.view.width && view.height === bounds.view.height;
      const wasFitted = viewport.scale === fitPage(bounds).scale;
      input = nextInput;
      if (isSamePage && isSameView) return publishChange();
      bounds = { scene: { width: width * LAYOUT_UNIT, height: height * LAYOUT_UNIT }, view };
      const keepsZoom = isSamePage && !wasFitted;
      publishChange(keepsZoom ? zoomCamera(viewport, 1, { x: 0, y: 0 }, bounds) : fitPage(bounds));
    },

    routeTouches(phase, touches) {
      const knownTouches = touches.filter(({ id }) => phase === 'down' || fingers.has(id));
      if (!input || knownTouches.length === 0) return;
      for (const { id, x, y } of knownTouches) {
        if (phase === 'down' || phase === 'move') fingers.set(id, { x, y });
        else fingers.delete(id);
      }
      if (phase === 'up') liftFinger(input);
      if (phase === 'move') moveGesture(input);
      else restartGesture(phase);
      publishChange();
    },

    tapModule,

    addTemplate(template) {
      if (!input) return;
      const [neighborId] = input.selectedIds;
      outcomes.emit({ edit: addModule(input.page.id, template, { neighborId }) });
    },

    dragTemplate(template, point) {
      if (!input) return;
      templateDrag ??= createInsertDrag(input, template);
      const isOverCanvas = containsPoint(getBounds(bounds.view), point);
      dragState = isOverCanvas ? templateDrag(toLayoutPoint(viewport, point)) : undefined;
      publishChange();
    },

    endTemplateDrag(isDropped) {
      templateDrag = undefined;
      finishDrag(isDropped);
      publishChange();
    },

    zoomBy: (factor) =>
      publishChange(zoomCamera(viewport, factor, getRectCenter(getBounds(bounds.view)), bounds)),
    showWholePage: () => publishChange(fitPage(bounds)),
    revealFrame: (frame, minScale) =>
      publishChange(revealRect(viewport, convertToRect(frame), minScale, bounds)),
    getSnapshot: () =>
      input && { ...input, viewSize: bounds.view, viewport, preview: dragState?.preview },
    getRestingViewport: () => restingViewport,
    subscribe: changes.subscribe,
    onOutcome: outcomes.subscribe,
  };
}
