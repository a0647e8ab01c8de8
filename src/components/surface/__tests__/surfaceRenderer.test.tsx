import type { SkPicture } from '@shopify/react-native-skia';

import type { SurfaceControl } from '@/core/surface/scene';
import { IDENTITY_VIEWPORT } from '@/core/surface/viewport';
import type { DrawVisual } from '../drawing/Painter';
import { createSurfaceRenderer } from '../surfaceRenderer';
import { getTouchActivity } from '../touchActivity';
import { readPixels } from './readPixels';

const SIZE = { width: 100, height: 10 };
const RECORDING_COST_MS = 0.1;
const NO_IMAGES = { readImage: async () => undefined };

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

const advanceFrames = (frameCount: number) => jest.advanceTimersByTime(frameCount * 17);

/** 1,000 one-pixel controls, each drawn in its entry of `colors`. */
function startRenderer() {
  let timeMs = 0;
  const clock = { getTimeMs: () => timeMs };
  const colors = Array<string>(1000).fill('#FF0000');
  const drawnIndexes: number[] = [];
  const pictures: SkPicture[] = [];
  const listeners = new Set<(key: string) => void>();
  const controls = colors.map((_, index): SurfaceControl<number> => ({
    key: `${index}`,
    frame: { x: index % 100, y: Math.floor(index / 100), width: 1, height: 1 },
    getVisual: () => index,
  }));
  const drawVisual: DrawVisual<number> = (painter, index, size) => {
    drawnIndexes.push(index);
    timeMs += RECORDING_COST_MS;
    painter.fillRect({ ...size, x: 0, y: 0 }, colors[index]);
  };
  const subscribe = (listener: (key: string) => void) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
  const services = { clock, images: NO_IMAGES };
  const renderer = createSurfaceRenderer<number>(services, (picture) => pictures.push(picture));
  const scene = { ...SIZE, controls, subscribe };
  const content = {
    scene,
    drawVisual,
    themeId: 'default',
    viewport: IDENTITY_VIEWPORT,
    size: SIZE,
  } as const;
  renderer.setContent(content);
  drawnIndexes.length = 0;
  pictures.length = 0;
  const invalidate = (index: number) => listeners.forEach((listener) => listener(`${index}`));
  const { trackTouch } = getTouchActivity(clock);
  return {
    trackTouch,
    renderer,
    content,
    controls,
    colors,
    drawnIndexes,
    pictures,
    invalidate,
    listeners,
  };
}

test('an idle surface draws nothing', () => {
  const { pictures } = startRenderer();
  advanceFrames(60);
  expect([pictures.length, jest.getTimerCount()]).toEqual([0, 0]);
});

test('only changed controls are recorded, once per frame', () => {
  const { drawnIndexes, pictures, invalidate } = startRenderer();
  for (const index of [7, 700, 7, 7]) invalidate(index);
  advanceFrames(3);
  expect([drawnIndexes, pictures.length]).toEqual([[7, 700], 1]);
});

const BURST_INDEXES = [...Array(200).keys()];

test('a burst of feedback is recorded in the next frame', () => {
  const { drawnIndexes, pictures, invalidate } = startRenderer();
  BURST_INDEXES.forEach(invalidate);
  advanceFrames(10);
  expect([drawnIndexes, pictures.length]).toEqual([BURST_INDEXES, 1]);
});

test('while the user plays, the touched control is in a short first frame of a burst', () => {
  const { drawnIndexes, invalidate, trackTouch } = startRenderer();
  BURST_INDEXES.forEach(invalidate);
  trackTouch(() => invalidate(900));
  jest.advanceTimersToNextTimer();
  expect(drawnIndexes).toContain(900);
  expect(drawnIndexes.length * RECORDING_COST_MS).toBeLessThan(5);
});

test('while the user plays, the rest of a burst follows in later frames', () => {
  const { drawnIndexes, invalidate, trackTouch } = startRenderer();
  trackTouch(() => undefined);
  BURST_INDEXES.forEach(invalidate);
  advanceFrames(10);
  expect(drawnIndexes).toEqual(BURST_INDEXES);
});

test('the picture holds the changed control and the unchanged ones', () => {
  const { colors, pictures, invalidate } = startRenderer();
  colors[705] = '#00FF00';
  invalidate(705);
  advanceFrames(1);
  const { getColor } = readPixels(SIZE, (canvas) => canvas.drawPicture(pictures[0]));
  expect([getColor(5, 7), getColor(6, 7), getColor(0, 0)]).toEqual([
    '#00FF00',
    '#FF0000',
    '#FF0000',
  ]);
});

test('a new scene records only the controls that lost their identity', () => {
  const { renderer, content, controls, drawnIndexes } = startRenderer();
  const scene = { ...content.scene, controls: controls.with(40, { ...controls[40] }).slice(1) };
  renderer.setContent({ ...content, scene });
  expect(drawnIndexes).toEqual([40]);
});

test('the picture of a new scene holds a replaced control and the kept ones', () => {
  const { renderer, content, controls, colors, pictures } = startRenderer();
  colors[40] = '#00FF00';
  const scene = { ...content.scene, controls: controls.with(40, { ...controls[40] }) };
  renderer.setContent({ ...content, scene });
  const { getColor } = readPixels(SIZE, (canvas) => canvas.drawPicture(pictures[0]));
  expect([getColor(40, 0), getColor(41, 0), getColor(0, 9)]).toEqual([
    '#00FF00',
    '#FF0000',
    '#FF0000',
  ]);
});

test('a new viewport records no control', () => {
  const { renderer, content, drawnIndexes, pictures } = startRenderer();
  renderer.setContent({ ...content, viewport: { scale: 2, offsetX: 5, offsetY: 5 } });
  expect([drawnIndexes, pictures.length]).toEqual([[], 1]);
});

test('a new theme records every control', () => {
  const { renderer, content, drawnIndexes } = startRenderer();
  renderer.setContent({ ...content, themeId: 'retro' });
  expect(drawnIndexes).toHaveLength(1000);
});

test('an animating control is recorded on each frame until it stops', () => {
  const { controls, drawnIndexes, invalidate } = startRenderer();
  controls[3].isAnimating = () => drawnIndexes.length < 4;
  invalidate(3);
  advanceFrames(20);
  expect(drawnIndexes).toEqual([3, 3, 3, 3]);
});

test('a hidden surface draws its changes only when it is shown again', () => {
  const { renderer, drawnIndexes, invalidate } = startRenderer();
  renderer.setVisible(false);
  invalidate(3);
  advanceFrames(5);
  expect(drawnIndexes).toEqual([]);
  renderer.setVisible(true);
  advanceFrames(1);
  expect(drawnIndexes).toEqual([3]);
});

test('a released renderer leaves no listener and no pending frame', () => {
  const { renderer, invalidate, listeners } = startRenderer();
  invalidate(3);
  renderer.release();
  expect([listeners.size, jest.getTimerCount()]).toEqual([0, 0]);
});
