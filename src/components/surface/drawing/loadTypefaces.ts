import iconFontAsset from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { type DataSourceParam, loadData, Skia, type SkTypeface } from '@shopify/react-native-skia';

import { fontAssets } from '@/theme/fontAssets';
import { fontFamilies } from '@/theme/tokens';

export type SurfaceFont = keyof typeof fontFamilies;

/** A typeface that failed to load is null, and its text is drawn in a system font. */
export type Typefaces = Record<SurfaceFont | 'icons', SkTypeface | null>;

function loadTypeface(source: DataSourceParam): Promise<SkTypeface | null> {
  return loadData(source, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data)).catch(() => null);
}

export async function loadTypefaces(): Promise<Typefaces> {
  const loadFamily = (font: SurfaceFont): Promise<SkTypeface | null> =>
    loadTypeface(fontAssets[fontFamilies[font]]);
  const [light, medium, semibold, bold, extrabold, mono, icons] = await Promise.all([
    loadFamily('light'),
    loadFamily('medium'),
    loadFamily('semibold'),
    loadFamily('bold'),
    loadFamily('extrabold'),
    loadFamily('mono'),
    loadTypeface(iconFontAsset),
  ]);
  return { light, medium, semibold, bold, extrabold, mono, icons };
}
