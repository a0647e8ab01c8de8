import { useEffect } from 'react';
import { useStore } from 'zustand';

import { loadSurfaceFonts, typefaceStore } from './drawing/fonts';

/** Starts to load the fonts of every surface, and returns whether drawing can begin. */
export function useSurfaceFonts(): boolean {
  useEffect(() => void loadSurfaceFonts(), []);
  return useStore(typefaceStore, (typefaces) => typefaces !== undefined);
}
