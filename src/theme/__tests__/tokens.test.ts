import { getContrastRatio } from '@/core/common/color';
import { palette } from '../tokens';

type ColorName = keyof typeof palette;

const SURFACES: ColorName[] = [
  'surfaceSunken',
  'surfaceBase',
  'surfaceField',
  'surfaceCard',
  'surfaceRaised',
  'surfaceControl',
  'headerGradient',
  'accentSurface',
  'errorSurface',
];

const BACKGROUNDS_BY_TEXT_COLOR: [ColorName, ColorName[]][] = [
  ['textPrimary', SURFACES],
  ['textSecondary', SURFACES],
  ['textTertiary', SURFACES],
  ['textError', SURFACES],
  ['accent', SURFACES],
  ['accentText', SURFACES],
  ['accentLink', SURFACES],
  ['statusConnected', SURFACES],
  ['textPlaceholder', ['surfaceField']],
  ['onAccent', ['accent']],
];

test.each(BACKGROUNDS_BY_TEXT_COLOR)(
  '%s has a contrast of at least 4.5:1 on each of its backgrounds',
  (textColor, backgrounds) => {
    const failingBackgrounds = backgrounds.filter(
      (background) => getContrastRatio(palette[textColor], palette[background]) < 4.5
    );
    expect(failingBackgrounds).toEqual([]);
  }
);
