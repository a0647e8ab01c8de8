import { createModule } from '@/core/document/layout/createModule';
import { createCanvasController } from '../canvas/canvasController';
import { convertToRect } from '@/core/document/layout/layoutFrames';
import { toViewRect } from '@/core/surface/viewport';
import { applyEdits, createFader, createLayout, getModules } from './editorFixtures';

/** The 96 × 62 page fits this view at 100%, 14 points from each edge. */
const VIEW_SIZE = { width: 1180, height: 772 };
const toViewPoint = (x: number, y: number) => ({ x: 14 + x * 12, y: 14 + y * 12 });

function startCanvas({
  selectedIds = [] as string[],
  isMultiSelect = false,
  isSnapping = false,
} = {}) {
  const state = {
    selectedIds,
    editCount: 0,
    layout: createLayout(
      createModule('panel', 'panel', { x: 0, y: 0, w: 60, h: 40 }),
      createFader('a', { x: 10, y: 10 }),
      createFader('b', { x: 31, y: 10 })
    ),
  };
  const controller = createCanvasController();
  controller.onOutcome((outcome) => {
    state.selectedIds = outcome.selectedIds ?? state.selectedIds;
    if (!outcome.edit) return;
    state.layout = applyEdits(state.layout, outcome.edit);
    state.editCount++;
  });
  const input = { page: state.layout.pages[0], selectedIds, isMultiSelect, isSnapping };
  controller.setInput(input, VIEW_SIZE);
  const sendTouch = (phase, x: number, y: number, id = 0) =>
    controller.routeTouches(phase, [{ id, ...toViewPoint(x, y) }]);
  function dragFinger(start: [number, number], end: [number, number], endPhase = 'up') {
    sendTouch('down', ...start);
    sendTouch('move', (start[0] + end[0]) / 2, (start[1] + end[1]) / 2);
    sendTouch('move', ...end);
    sendTouch(endPhase, ...end);
  }
  const getModule = (id: string) => getModules(state.layout).find((module) => module.id === id);
  return { controller, state, sendTouch, dragFinger, getModule };
}

test('a tap selects the control rather than the panel behind it', () => {
  const { dragFinger, state } = startCanvas();
  dragFinger([12, 20], [12, 20]);
  expect(state.selectedIds).toEqual(['a']);
});

test('a tap on the empty canvas clears the selection', () => {
  const { dragFinger, state } = startCanvas({ selectedIds: ['a'] });
  dragFinger([80, 50], [80, 50]);
  expect(state.selectedIds).toEqual([]);
});

test('a drag is one edit', () => {
  const { dragFinger, state, getModule } = startCanvas();
  dragFinger([12, 20], [17.2, 23]);
  expect(getModule('a')).toMatchObject({ x: 15, y: 13 });
  expect(state.editCount).toBe(1);
});

test('a drag moves the whole selection', () => {
  const { dragFinger, getModule } = startCanvas({ selectedIds: ['a', 'b'] });
  dragFinger([12, 20], [12, 25]);
  expect(getModule('b').y).toBe(15);
});

test('a dragged panel takes the modules on it along and stays the only selection', () => {
  const { dragFinger, getModule, state } = startCanvas({ selectedIds: ['panel'] });
  dragFinger([50, 20], [54, 25]);
  expect(['panel', 'a', 'b'].map(getModule)).toMatchObject([
    { x: 4, y: 5 },
    { x: 14, y: 15 },
    { x: 35, y: 15 },
  ]);
  expect(state.selectedIds).toEqual(['panel']);
});

test('a cancelled drag changes nothing', () => {
  const { dragFinger, state } = startCanvas();
  dragFinger([12, 20], [30, 30], 'cancel');
  expect(state.editCount).toBe(0);
});

test.each([
  ['a dot', 17.2, 16],
  ["a neighbor's edge", 26.7, 25],
])('snapping moves a module to %s', (_name, endX, expectedX) => {
  const { dragFinger, getModule } = startCanvas({ isSnapping: true });
  dragFinger([12, 20], [endX, 20]);
  expect(getModule('a').x).toBe(expectedX);
});

test('a corner handle resizes and keeps the opposite corner', () => {
  const { dragFinger, getModule } = startCanvas({ selectedIds: ['a'] });
  dragFinger([10, 10], [7, 14]);
  expect(getModule('a')).toMatchObject({ x: 7, y: 14, w: 9, h: 18 });
});

test('a handle dragged past the opposite edge leaves the minimum size', () => {
  const { dragFinger, getModule } = startCanvas({ selectedIds: ['a'] });
  dragFinger([16, 32], [0, 0]);
  expect(getModule('a')).toMatchObject({ x: 10, y: 10, w: 2, h: 2 });
});

test('a marquee selects the controls it touches and not the panel around them', () => {
  const { dragFinger, state } = startCanvas({ isMultiSelect: true });
  dragFinger([5, 5], [32, 12]);
  expect(state.selectedIds).toEqual(['a', 'b']);
});

test('a second finger abandons the drag and zooms', () => {
  const { sendTouch, state, controller } = startCanvas();
  sendTouch('down', 12, 20);
  sendTouch('move', 20, 20);
  sendTouch('down', 30, 20, 1);
  sendTouch('move', 40, 20, 1);
  sendTouch('up', 40, 20, 1);
  sendTouch('up', 20, 20);
  expect(controller.getRestingViewport().scale).toBeCloseTo(2);
  expect(state.editCount).toBe(0);
});

test('a module from the palette lands centered under the finger', () => {
  const { controller, state } = startCanvas();
  controller.dragTemplate(createFader('Fader'), toViewPoint(73, 31));
  controller.endTemplateDrag(true);
  expect(getModules(state.layout).at(-1)).toMatchObject({ x: 70, y: 20 });
});

test('a module dropped outside the canvas is not added', () => {
  const { controller, state } = startCanvas();
  controller.dragTemplate(createFader('Fader'), toViewPoint(40, 80));
  controller.endTemplateDrag(true);
  expect(state.editCount).toBe(0);
});

test('a revealed module is inside a view that a sheet has shrunk', () => {
  const { controller, getModule } = startCanvas();
  controller.setInput(controller.getSnapshot(), { width: 390, height: 200 });
  controller.revealFrame(getModule('b'), 0.8);
  const rect = toViewRect(controller.getRestingViewport(), convertToRect(getModule('b')));
  expect(rect.y).toBeGreaterThanOrEqual(0);
  expect(rect.y + rect.height).toBeLessThanOrEqual(200);
  expect(rect.height).toBeGreaterThan(150);
});
