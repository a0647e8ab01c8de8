import type { SurfaceControl } from '@/core/surface/scene';
import { IDENTITY_VIEWPORT } from '@/core/surface/viewport';
import type { DrawVisual } from '../drawing/Painter';
import { createSurfaceRenderer } from '../surfaceRenderer';
import { getTouchActivity } from '../touchActivity';
import { createTestLayers } from './testLayers';

const CONTROL_SIZE = 10;
const SIZE = { width: 100 * CONTROL_SIZE, height: 10 * CONTROL_SIZE };
const RECORDING_COST_MS = 0.1;
const NO_IMAGES = { readImage: async () => undefined };

const advanceFrames = (frameCount: number) => jest.advanceTimersByTime(frameCount * 17);
const waitForMicrotasks = () => new Promise<void>(queueMicrotask);

/** 1,000 square controls, each drawn in its entry of `colors`. */
function startRenderer() {
  let timeMs = 0;
  const clock = { getTimeMs: () => timeMs };
  const colors = Array<string>(1000).fill('#FF0000');
  const drawnIndexes: number[] = [];
  const listeners = new Set<(key: string) => void>();
  const controls = colors.map((_, index): SurfaceControl<number> => ({
    key: `${index}`,
    frame: {
      x: (index % 100) * CONTROL_SIZE,
      y: Math.floor(index / 100) * CONTROL_SIZE,
      width: CONTROL_SIZE,
      height: CONTROL_SIZE,
    },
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
  const layers = createTestLayers(SIZE);
  const renderer = createSurfaceRenderer<number>(services, layers);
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
  const { publications } = layers;
  publications.length = 0;
  const invalidate = (index: number) => listeners.forEach((listener) => listener(`${index}`));
  const { trackTouch } = getTouchActivity(clock);
  return {
    trackTouch,
    renderer,
    content,
    controls,
    colors,
    drawnIndexes,
    layers,
    publications,
    advanceClock: (durationMs: number) => (timeMs += durationMs),
    invalidate,
    listeners,
  };
}

test('an idle surface draws nothing', () => {
  const { publications } = startRenderer();
  advanceFrames(60);
  expect([publications.length, jest.getTimerCount()]).toEqual([0, 0]);
});

test('only changed controls are recorded, once per frame', () => {
  const { drawnIndexes, publications, invalidate } = startRenderer();
  for (const index of [7, 700, 7, 7]) invalidate(index);
  advanceFrames(3);
  expect([drawnIndexes, publications.length]).toEqual([[7, 700], 1]);
});

const BURST_INDEXES = [...Array(200).keys()];

test('a burst of feedback is recorded in the next frame', () => {
  const { drawnIndexes, publications, invalidate } = startRenderer();
  BURST_INDEXES.forEach(invalidate);
  advanceFrames(10);
  expect([drawnIndexes, publications.length]).toEqual([BURST_INDEXES, 1]);
});

test('while the user plays, the first frame of a burst is short', () => {
  const { drawnIndexes, invalidate, trackTouch } = startRenderer();
  trackTouch(() => undefined);
  BURST_INDEXES.forEach(invalidate);
  jest.advanceTimersToNextTimer();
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
  const { colors, layers, invalidate } = startRenderer();
  colors[705] = '#00FF00';
  invalidate(705);
  advanceFrames(1);
  const { getColor } = layers.readPixels();
  expect([getColor(55, 75), getColor(65, 75), getColor(0, 0)]).toEqual([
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
  const { renderer, content, controls, colors, layers } = startRenderer();
  colors[40] = '#00FF00';
  const scene = { ...content.scene, controls: controls.with(40, { ...controls[40] }) };
  renderer.setContent({ ...content, scene });
  const { getColor } = layers.readPixels();
  expect([getColor(405, 5), getColor(415, 5), getColor(5, 95)]).toEqual([
    '#00FF00',
    '#FF0000',
    '#FF0000',
  ]);
});

test('a new viewport records no control', () => {
  const { renderer, content, drawnIndexes, publications } = startRenderer();
  renderer.setContent({ ...content, viewport: { scale: 2, offsetX: 5, offsetY: 5 } });
  expect([drawnIndexes, publications.length]).toEqual([[], 1]);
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

test('a touched control is published at the end of its task, without pending feedback', async () => {
  const { drawnIndexes, publications, invalidate, trackTouch } = startRenderer();
  BURST_INDEXES.forEach(invalidate);
  trackTouch(() => invalidate(900));
  await waitForMicrotasks();
  expect([drawnIndexes, publications]).toEqual([[900], ['patches']]);
});

test('further touch tasks within one display frame share one picture', async () => {
  const { publications, invalidate, trackTouch } = startRenderer();
  for (const index of [100, 200, 300]) {
    trackTouch(() => invalidate(index));
    await waitForMicrotasks();
  }
  advanceFrames(3);
  expect(publications).toEqual(['patches', 'patches']);
});

test('a control that keeps moving never redraws the base', () => {
  const { publications, invalidate, advanceClock } = startRenderer();
  for (let frameIndex = 0; frameIndex < 300; frameIndex++) {
    invalidate(505);
    advanceClock(17);
    advanceFrames(1);
  }
  expect(publications).not.toContain('base');
});

test('a change of every control redraws only the base', () => {
  const { publications, controls, invalidate } = startRenderer();
  controls.forEach((_, index) => invalidate(index));
  advanceFrames(1);
  expect(publications).toEqual(['base']);
});

test('controls that stopped changing move into the base once', () => {
  const { publications, invalidate, advanceClock } = startRenderer();
  BURST_INDEXES.forEach(invalidate);
  for (let frameIndex = 0; frameIndex < 100; frameIndex++) {
    invalidate(905);
    advanceClock(17);
    advanceFrames(1);
  }
  expect(publications.filter((layer) => layer === 'base')).toHaveLength(1);
});

test('a scene with one moved control keeps the base', () => {
  const { renderer, content, controls, publications } = startRenderer();
  const moved = { ...controls[40], frame: controls[777].frame };
  const scene = { ...content.scene, controls: controls.with(40, moved) };
  renderer.setContent({ ...content, scene, viewport: { ...content.viewport } });
  expect(publications).toEqual(['patches']);
});

describe('returning to a page', () => {
  /** Shows a page of one control, another page, and the first again. Counts its recordings. */
  function countRecordings(getVisual: () => object, changes = {}) {
    const drawVisual = jest.fn();
    const services = { clock: { getTimeMs: () => 0 }, images: NO_IMAGES };
    const renderer = createSurfaceRenderer(services, createTestLayers(SIZE));
    const content = { drawVisual, themeId: 'default', viewport: IDENTITY_VIEWPORT, size: SIZE };
    const createScene = (key: string) => ({
      ...SIZE,
      controls: [{ key, frame: { x: 0, y: 0, ...SIZE }, getVisual }],
      subscribe: () => () => undefined,
    });
    renderer.setContent({ ...content, scene: createScene('first') });
    renderer.setContent({ ...content, ...changes, scene: createScene('second') });
    drawVisual.mockClear();
    renderer.setContent({ ...content, ...changes, scene: createScene('first') });
    return drawVisual.mock.calls.length;
  }

  test('reuses the picture of an unchanged control', () => {
    expect(countRecordings(() => ({ position: 0.5 }))).toBe(0);
  });

  test('records a control whose value changed meanwhile', () => {
    let position = 0;
    expect(countRecordings(() => ({ position: position++ }))).toBe(1);
  });

  test('records a control whose visual holds a mutable list', () => {
    const heldNotes = [60];
    expect(countRecordings(() => ({ heldNotes }))).toBe(1);
  });

  test('records a control after a change of theme', () => {
    expect(countRecordings(() => ({ position: 0.5 }), { themeId: 'retro' })).toBe(1);
  });
});
