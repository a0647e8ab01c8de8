import { ClipOp } from '@shopify/react-native-skia';

import { drawLiveVisual } from '@/components/grid/live/drawLiveVisual';
import { createModule } from '@/core/document/layout/createModule';
import { type ThemeId, themeIdSchema } from '@/core/document/documentSchema';
import { moduleKindSchema } from '@/core/moduleKinds/moduleSchema';
import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';
import { createRestingVisual } from '@/core/moduleKinds/moduleVisual';
import { drawControlVisual } from '../drawing/drawControlVisual';
import { loadSurfaceFonts } from '../drawing/fonts';
import { type DrawVisual, Painter } from '../drawing/Painter';
import { recordPicture } from '../drawing/recordPicture';
import { createSurfaceRenderer } from '../surfaceRenderer';
import { GRID_VISUALS } from './gridVisuals';
import { readPixels } from './readPixels';
import { createTestLayers } from './testLayers';

// Reading a global is slow in the sandbox of Jest, and these run for every pixel.
const { abs, max, min } = Math;

const VIEW_SIZE = { width: 420, height: 330 };
const VIEWPORT = { scale: 0.613, offsetX: 11.3, offsetY: 7.7 };
const PIXEL_RATIO = 2;
const COLUMN_COUNT = 8;
const CHANGED_INDEXES = [0, 19, 20, 47];
const ACTIVE_FIELDS = {
  position: 1,
  isLit: true,
  isTouched: true,
  fill: 'bright',
  state: 'playing',
};
const SERVICES = { clock: { getTimeMs: () => 0 }, images: { readImage: async () => undefined } };

interface Style {
  themeId: ThemeId;
  drawVisual: DrawVisual<never>;
}

let clipRect: jest.SpyInstance;

beforeAll(async () => {
  await loadSurfaceFonts();
  recordPicture((canvas) => (clipRect = jest.spyOn(Object.getPrototypeOf(canvas), 'clipRect')));
});

const RESTING_VISUALS = moduleKindSchema.options.flatMap((kind) =>
  getModuleDefinition(kind).styles.map((style) =>
    createRestingVisual(
      createModule('module', kind, { color: '#38C8F2', ...(style && { style }) }),
      'C3'
    )
  )
);

const VISUAL_SETS = {
  module: { visuals: RESTING_VISUALS, drawVisual: drawControlVisual },
  grid: { visuals: GRID_VISUALS, drawVisual: drawLiveVisual },
};

/** Each of `visuals`, overlapping its neighbors, and every second one glowing. */
function createControls(visuals) {
  return Array.from({ length: 48 }, (_, index) => {
    const control = {
      key: `${index}`,
      frame: {
        x: (index % COLUMN_COUNT) * 78,
        y: Math.floor(index / COLUMN_COUNT) * 82,
        width: 90,
        height: 90,
      },
      isActive: index % 2 === 0,
      getVisual: () => ({
        ...visuals[index % visuals.length],
        ...(control.isActive && ACTIVE_FIELDS),
      }),
    };
    return control;
  });
}

function startSurface(style: Style, controls: ReturnType<typeof createControls>) {
  const layers = createTestLayers(VIEW_SIZE, PIXEL_RATIO);
  const renderer = createSurfaceRenderer(SERVICES, layers);
  let invalidate: (key: string) => void;
  function subscribe(listener: typeof invalidate) {
    invalidate = listener;
    return () => undefined;
  }
  function setControls(nextControls: typeof controls) {
    clipRect.mockClear();
    const scene = { width: 640, height: 500, controls: nextControls, subscribe };
    const placement = { viewport: VIEWPORT, size: VIEW_SIZE };
    renderer.setContent({ scene, ...style, ...placement });
  }
  function toggleControls(indexes: number[]) {
    clipRect.mockClear();
    for (const index of indexes) {
      controls[index].isActive = !controls[index].isActive;
      invalidate(controls[index].key);
    }
    jest.advanceTimersByTime(17);
  }
  setControls(controls);
  layers.publications.length = 0;
  return { layers, setControls, toggleControls };
}

/**
 * The largest difference of one color channel to a full redraw by a new renderer. Skia's software
 * rasterizer antialiases a curve differently once a clip cuts it, so inside each patch's rectangle
 * the full redraw is rasterized under that clip too.
 */
function measureDifference(layers, style: Style, controls) {
  const patchRects = clipRect.mock.calls.map(([rect]) => rect);
  const reference = startSurface(style, controls).layers;
  const redrawPatches = recordPicture((canvas) => {
    for (const rect of patchRects) {
      canvas.save();
      canvas.clipRect(rect, ClipOp.Intersect, false);
      canvas.drawPicture(reference.pictures.base);
      canvas.restore();
    }
  });
  reference.publishPatches(redrawPatches);
  const expected = reference.readPixels().bytes;
  const { bytes } = layers.readPixels();
  let maxDifference = 0;
  for (let index = 0; index < bytes.length; index++) {
    maxDifference = max(maxDifference, abs(bytes[index] - expected[index]));
  }
  return maxDifference;
}

test('a patch is clipped at whole points', () => {
  const style = { themeId: 'default', drawVisual: drawControlVisual } as const;
  startSurface(style, createControls(RESTING_VISUALS)).toggleControls([19]);
  const [[{ x, y, width, height }]] = clipRect.mock.calls;
  expect([x, y, width, height].filter((value) => !Number.isInteger(value))).toEqual([]);
});

const CASES = Object.keys(VISUAL_SETS).flatMap((setName) =>
  themeIdSchema.options.map((themeId) => [setName, themeId] as const)
);

describe.each(CASES)('%s visuals in the %s theme', (setName, themeId) => {
  const { visuals: restingVisuals, drawVisual } = VISUAL_SETS[setName];
  const style = { themeId, drawVisual };

  test('patches of changed values equal a full redraw', () => {
    const controls = createControls(restingVisuals);
    const { layers, toggleControls } = startSurface(style, controls);
    toggleControls(CHANGED_INDEXES.slice(0, 2));
    toggleControls(CHANGED_INDEXES.slice(2));
    expect(layers.publications).toEqual(['patches', 'patches']);
    expect(measureDifference(layers, style, controls)).toBe(0);
  });

  test('patches of a dragged and a removed control equal a full redraw', () => {
    const controls = createControls(restingVisuals);
    const { layers, setControls } = startSurface(style, controls);
    const dragTo = (x: number) =>
      controls.with(8, { ...controls[8], frame: { ...controls[8].frame, x } }).slice(0, -1);
    setControls(dragTo(150));
    setControls(dragTo(400));
    expect(layers.publications).toEqual(['patches', 'patches']);
    expect(measureDifference(layers, style, dragTo(400))).toBe(0);
  });

  test('a changed stacking order equals a full redraw', () => {
    const controls = createControls(restingVisuals);
    const { layers, setControls } = startSurface(style, controls);
    const reordered = [...controls.slice(1), controls[0]];
    setControls(reordered);
    expect(measureDifference(layers, style, reordered)).toBe(0);
  });

  test.each([
    { width: 30, height: 30 },
    { width: 40, height: 160 },
    { width: 160, height: 40 },
    { width: 160, height: 160 },
  ])('no $width by $height control draws beyond the overhang that it reports', (size) => {
    const origin = { x: 50, y: 50 };
    const imageSize = { width: size.width + 100, height: size.height + 100 };
    const visuals = restingVisuals.flatMap((visual) => [visual, { ...visual, ...ACTIVE_FIELDS }]);
    const overflowing = visuals.filter((visual) => {
      let overhang = 0;
      const { getAlpha } = readPixels(imageSize, (canvas) => {
        const painter = new Painter(canvas, { themeId, images: { getImage: () => 'missing' } });
        painter.drawAt(origin, () => drawVisual(painter, visual, size));
        overhang = Math.ceil(painter.getOverhang());
      });
      const margin = origin.x - overhang;
      for (let y = 0; y < imageSize.height; y++) {
        for (let x = 0; x < imageSize.width; x++) {
          const edgeDistance = min(x, y, imageSize.width - 1 - x, imageSize.height - 1 - y);
          if (edgeDistance < margin && getAlpha(x, y) > 0) return true;
        }
      }
      return false;
    });
    expect(overflowing.map(({ kind, style }) => `${kind} ${style}`)).toEqual([]);
  });
});
