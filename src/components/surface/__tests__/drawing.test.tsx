import { Skia } from '@shopify/react-native-skia';
import fc from 'fast-check';

import { formatHexColor, getContrastRatio } from '@/core/common/color';
import { createModule } from '@/core/document/layout/createModule';
import { type ThemeId, themeIdSchema } from '@/core/document/documentSchema';
import {
  type ControlModule,
  type ModuleKind,
  moduleKindSchema,
  textureSchema,
} from '@/core/moduleKinds/moduleSchema';
import { getEnvelopeGeometry } from '@/core/surface/controlGeometry/envelopeGeometry';
import { getRateLevelHandles } from '@/core/surface/controlGeometry/rateLevelGeometry';
import { FM_ALGORITHM_COUNT } from '@/core/surface/fmAlgorithms';
import type { ControlVisual, RateLevelVisual } from '@/core/surface/visuals';
import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';
import { createRestingVisual } from '@/core/moduleKinds/moduleVisual';
import { drawControlVisual } from '../drawing/drawControlVisual';
import { loadSurfaceFonts } from '../drawing/fonts';
import { Painter } from '../drawing/Painter';
import { createPanelImages, type PanelImages } from '../drawing/panelImages';
import { rasterizeImage } from '../drawing/recordPicture';
import { getShades } from '../drawing/shades';
import { readPixels } from './readPixels';

const SIZE = { width: 160, height: 160 };
const HUE = '#38C8F2';
const NO_IMAGES = { readImage: async () => undefined };

beforeAll(loadSurfaceFonts);

function createVisual(kind: ModuleKind, fields: Partial<ControlModule> = {}) {
  return createRestingVisual(createModule('module', kind, { color: HUE, ...fields }), 'C3');
}

function drawPixels(
  visual: ControlVisual,
  themeId: ThemeId = 'default',
  images: PanelImages = createPanelImages(NO_IMAGES),
  size = SIZE
) {
  return readPixels(SIZE, (canvas) =>
    drawControlVisual(new Painter(canvas, { themeId, images }), visual, size)
  );
}

const countDistinct = (pictures: { signature: string }[]) =>
  new Set(pictures.map(({ signature }) => signature)).size;

describe('controls', () => {
  test.each(moduleKindSchema.options)('a %s differs in each theme', (kind) => {
    const pictures = themeIdSchema.options.map((themeId) =>
      drawPixels(createVisual(kind), themeId)
    );
    expect(countDistinct(pictures)).toBe(4);
  });

  test('the notice of an incomplete graph does not cover a handle', () => {
    const emptyVisual = createVisual('rateLevel') as RateLevelVisual;
    const stages = emptyVisual.stages.map((stage) => ({ ...stage, level: 0.5 }));
    const { plot, handleRadius } = getEnvelopeGeometry(SIZE);
    const sustainHandle = getRateLevelHandles(plot, stages)[2]!;
    // On the outline of the handle.
    const [x, y] = [Math.round(sustainHandle.x), Math.round(sustainHandle.y - handleRadius)];
    const [withNotice, withoutNotice] = [8, 0].map((missingCount) =>
      drawPixels({ ...emptyVisual, stages, missingCount }).getColor(x, y)
    );
    expect(getContrastRatio(withNotice, withoutNotice)).toBeLessThan(1.5);
  });

  test.each(themeIdSchema.options)('the %s theme shows every style, value and touch', (themeId) => {
    const pictures = (['fader', 'knob', 'button'] as const).flatMap((kind) =>
      getModuleDefinition(kind).styles.flatMap((style) => {
        const visual = { ...createVisual(kind, { style }), valueText: '' };
        const variants = [{}, { position: 0.8, isLit: true }, { isTouched: true }];
        return variants.map((variant) => drawPixels({ ...visual, ...variant }, themeId));
      })
    );
    expect(countDistinct(pictures)).toBe(30);
  });

  test('each algorithm has its own diagram', () => {
    const pictures = Array.from({ length: FM_ALGORITHM_COUNT }, (_, index) =>
      drawPixels({ kind: 'algorithm', color: HUE, algorithmNumber: index + 1 })
    );
    expect(countDistinct(pictures)).toBe(FM_ALGORITHM_COUNT);
  });

  test('a panel shows each state of its connection', () => {
    const dots = [undefined, 'connected', 'waiting', 'lost', 'closed'];
    const pictures = dots.map((connectionDot) =>
      drawPixels({ ...createVisual('panel'), connectionDot })
    );
    expect(countDistinct(pictures)).toBe(dots.length);
  });

  test('a Modern fader is filled up to its position', () => {
    const pixels = drawPixels({ ...createVisual('fader'), position: 0.5 }, 'modern');
    expect(pixels.getColor(50, 76)).toBe(getShades(HUE).border);
    expect(getContrastRatio(pixels.getColor(50, 84), HUE)).toBeLessThan(1.3);
  });

  test('a bipolar fader is lit from its middle, not from its bottom', () => {
    const visual = { ...createVisual('fader', { isBipolar: true }), position: 1 };
    const pixels = drawPixels(visual, 'minimal');
    expect(pixels.getColor(80, 60)).toBe(HUE);
    expect(pixels.getColor(80, 100)).not.toBe(HUE);
  });

  test('a keyboard lights only the sounding key', () => {
    const keyboard = { firstNote: 48, keyCount: 5, hasGlide: true, hasOctaveButtons: false };
    const visual = createVisual('keyboard', { keyboard });
    const silent = drawPixels(visual);
    const sounding = drawPixels({ ...visual, activeNotes: new Set([50]) });
    const changedKeys = [26, 80, 134].map(
      (x) => sounding.getColor(x, 110) !== silent.getColor(x, 110)
    );
    expect(changedKeys).toEqual([false, true, false]);
  });

  test.each(['W'.repeat(120), '日本語のとても長いラベル'.repeat(4)])(
    'a long label stays inside a narrow frame (%#)',
    (label) => {
      const size = { width: 60, height: 160 };
      const pixels = drawPixels(createVisual('fader', { label }), 'minimal', undefined, size);
      const hasInk = (x: number) =>
        [...Array(20).keys()].some((y) => pixels.getAlpha(x, 140 + y) > 0);
      const inkedColumns = [...Array(160).keys()].filter(hasInk);
      expect(inkedColumns.length).toBeGreaterThan(10);
      expect(Math.max(...inkedColumns)).toBeLessThanOrEqual(60);
    }
  );

  test('every kind draws in a frame of any size', () => {
    const side = fc.oneof(fc.integer({ min: 6, max: 60 }), fc.integer({ min: 6, max: 3000 }));
    const kinds = fc.constantFrom(...moduleKindSchema.options);
    const themeIds = fc.constantFrom(...themeIdSchema.options);
    fc.assert(
      fc.property(
        kinds,
        themeIds,
        fc.record({ width: side, height: side }),
        (kind, themeId, size) => {
          for (const style of getModuleDefinition(kind).styles) {
            const visual = createVisual(kind, { style });
            expect(() => drawPixels(visual, themeId, undefined, size)).not.toThrow();
          }
        }
      )
    );
  });

  test('text on a lit control of any color has a contrast of 4.5', () => {
    fc.assert(
      fc.property(fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255)), (channels) => {
        const { active, dark } = getShades(formatHexColor(channels));
        expect(getContrastRatio(active, dark)).toBeGreaterThanOrEqual(4.5);
      })
    );
  });
});

describe('panel backgrounds', () => {
  const imageUri = 'images/picture.png';

  /** Red on the left and blue on the right. */
  function createImageBase64() {
    return rasterizeImage({ width: 64, height: 64 }, (canvas) => {
      canvas.clear(Skia.Color('#FF0000'));
      const painter = new Painter(canvas, {
        themeId: 'default',
        images: createPanelImages(NO_IMAGES),
      });
      painter.fillRect({ x: 32, y: 0, width: 32, height: 64 }, '#0000FF');
    }).encodeToBase64();
  }

  async function drawPanel(readImage: () => Promise<string | undefined>, blur = 0, tint = 0) {
    const images = createPanelImages({ readImage });
    images.getImage(imageUri, 0);
    await images.waitUntilLoaded();
    return drawPixels(
      createVisual('panel', { imageUri, effect: { blur, tint } }),
      'default',
      images
    );
  }

  test('each texture is different', () => {
    const pictures = textureSchema.options.map((texture) =>
      drawPixels(createVisual('panel', { texture }))
    );
    expect(countDistinct(pictures)).toBe(5);
  });

  test('an image covers the panel', async () => {
    const pixels = await drawPanel(async () => createImageBase64());
    expect([pixels.getColor(74, 100), pixels.getColor(86, 100)]).toEqual(['#FF0000', '#0000FF']);
  });

  test('a blur mixes colors across an edge only', async () => {
    const pixels = await drawPanel(async () => createImageBase64(), 40);
    expect(pixels.getColor(74, 100)).not.toBe('#FF0000');
    expect(pixels.getColor(10, 100)).toBe('#FF0000');
  });

  test('a full tint hides the image', async () => {
    const pixels = await drawPanel(async () => createImageBase64(), 0, 100);
    expect(pixels.getColor(20, 100)).toBe(pixels.getColor(140, 100));
  });

  test('a missing, unreadable or undecodable image shows the same notice', async () => {
    const pictures = [
      await drawPanel(async () => undefined),
      await drawPanel(() => Promise.reject(new Error('read failed'))),
      await drawPanel(async () => 'AAAA'),
    ];
    expect(countDistinct(pictures)).toBe(1);
    expect(countDistinct([...pictures, drawPixels(createVisual('panel'))])).toBe(2);
  });
});
