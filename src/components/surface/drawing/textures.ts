import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
  type SkPaint,
  TileMode,
} from '@shopify/react-native-skia';

import type { RgbChannels } from '@/core/common/color';
import type { PanelTexture } from '@/core/moduleKinds/moduleSchema';
import type { Rect } from '@/core/surface/geometry';
import { createBlurredImage } from './blurImage';
import { createSkiaCache } from './boundedCache';
import type { Painter } from './Painter';

/** One repeating tile: a base color whose brightness varies per pixel. */
interface TextureTile {
  width: number;
  height: number;
  pointsPerPixel: number;
  color: RgbChannels;
  getBrightness: (x: number, y: number) => number;
}

const TURN = 2 * Math.PI;

/** A repeatable pseudo-random number in -1..1. */
function getNoise(seed: number): number {
  const value = Math.sin(seed * 12.9898) * 43758.5453;
  return 2 * (value - Math.floor(value)) - 1;
}

const TILES: Record<PanelTexture, TextureTile> = {
  brushedMetal: {
    width: 32,
    height: 256,
    pointsPerPixel: 0.75,
    color: [56, 54, 51],
    getBrightness: (x, y) => 1 + 0.07 * getNoise(y) + 0.012 * getNoise(x + y * 32.3),
  },
  carbon: {
    width: 32,
    height: 32,
    pointsPerPixel: 0.5,
    color: [30, 31, 35],
    getBrightness(x, y) {
      const isWeft = (Math.floor(x / 8) + Math.floor(y / 8)) % 4 < 2;
      const bulge = Math.sin((((isWeft ? y : x) % 8) + 0.5) * (Math.PI / 8));
      return isWeft ? 0.75 + 0.6 * bulge : 0.45 + 0.35 * bulge;
    },
  },
  wood: {
    width: 160,
    height: 128,
    pointsPerPixel: 1.5,
    color: [76, 45, 23],
    getBrightness(x, y) {
      const ringX = x + 2.2 * Math.sin((y / 128 + x / 80) * TURN);
      const rings = Math.sin((ringX / 10) * TURN + 2.5 * Math.sin((ringX / 160) * 3 * TURN));
      return 1 + 0.1 * rings + 0.1 * getNoise(x) + 0.025 * getNoise(x + y * 160.7);
    },
  },
  grain: {
    width: 96,
    height: 96,
    pointsPerPixel: 0.75,
    color: [34, 34, 37],
    getBrightness: (x, y) => 1 + 0.26 * getNoise(x * 1.37 + y * 131.1),
  },
  perforated: {
    width: 24,
    height: 24,
    pointsPerPixel: 0.5,
    color: [44, 45, 49],
    getBrightness(x, y) {
      const distance = Math.min(Math.hypot(x - 5.5, y - 5.5), Math.hypot(x - 17.5, y - 17.5));
      return Math.min(1, Math.max(0.15, distance - 3.4));
    },
  },
};

const getCachedTexturePaint = createSkiaCache<SkPaint>(16);

function createTileImage({ width, height, color, getBrightness }: TextureTile): SkImage | null {
  const pixels = new Uint8Array(width * height * 4).fill(255);
  for (let index = 0; index < width * height; index++) {
    const brightness = getBrightness(index % width, Math.floor(index / width));
    pixels[index * 4] = color[0] * brightness;
    pixels[index * 4 + 1] = color[1] * brightness;
    pixels[index * 4 + 2] = color[2] * brightness;
  }
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  return Skia.Image.MakeImage(info, Skia.Data.fromBytes(pixels), width * 4);
}

function createTexturePaint(tile: TextureTile, blur: number): SkPaint {
  const paint = Skia.Paint();
  const sharpImage = createTileImage(tile);
  if (!sharpImage) return paint;
  // The smallest blur sigma for images would remove all of a tile's detail.
  const sigma = blur / 10 / tile.pointsPerPixel;
  const image = createBlurredImage(sharpImage, tile, sigma, TileMode.Repeat);
  const shader = image.makeShaderOptions(
    TileMode.Repeat,
    TileMode.Repeat,
    FilterMode.Linear,
    MipmapMode.Linear,
    Skia.Matrix().scale(tile.pointsPerPixel, tile.pointsPerPixel)
  );
  paint.setShader(shader);
  for (const resource of [shader, image, sharpImage]) resource.dispose();
  return paint;
}

export function drawTexture(painter: Painter, texture: PanelTexture, rect: Rect, blur = 0): void {
  const paint = getCachedTexturePaint(`${texture} ${blur}`, () =>
    createTexturePaint(TILES[texture], blur)
  );
  painter.canvas.drawRect(rect, paint);
}
