import { FontHinting, Skia, type SkFont, type SkTypeface } from '@shopify/react-native-skia';
import { createStore } from 'zustand/vanilla';

import { createSkiaCache } from './boundedCache';
import { loadTypefaces, type Typefaces } from './loadTypefaces';

declare module '@shopify/react-native-skia' {
  interface SkFont {
    /** The native binding of version 2.6 reads a number and throws on the declared boolean. */
    setSubpixel(isEnabled: 0 | 1): void;
  }
}

/** Loaded once and shared by every surface and window. */
export const typefaceStore = createStore<Typefaces | undefined>(() => undefined);

const getCachedFont = createSkiaCache<SkFont>(256);
let loading: Promise<void> | undefined;

/** Must resolve before anything is drawn. */
export function loadSurfaceFonts(): Promise<void> {
  loading ??= loadTypefaces().then((typefaces) => typefaceStore.setState(typefaces, true));
  return loading;
}

export function getTypeface(name: keyof Typefaces): SkTypeface | undefined {
  return typefaceStore.getState()?.[name] ?? undefined;
}

export function getFont(name: keyof Typefaces, size: number): SkFont | undefined {
  const typeface = getTypeface(name);
  if (!typeface) return undefined;
  return getCachedFont(`${name} ${size}`, () => {
    const font = Skia.Font(typeface, size);
    // A scene is drawn at any scale, so glyph advances must not snap to pixels.
    font.setHinting(FontHinting.None);
    font.setLinearMetrics(true);
    font.setSubpixel(1);
    return font;
  });
}
