import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense } from 'react';
import { Platform } from 'react-native';

const LazyRoot = lazy(async () => {
  if (Platform.OS === 'web') {
    // A dynamic import, because canvaskit.js requires "fs", which phone bundles cannot resolve.
    const { loadCanvasKit } = await import('./loadCanvasKit');
    await loadCanvasKit();
  }
  // Skia reads global.CanvasKit when its module is evaluated, so the app is imported afterwards.
  const { createDevRoot } = await import('./createDevRoot');
  return { default: await createDevRoot() };
});

registerRootComponent(() => createElement(Suspense, { fallback: null }, createElement(LazyRoot)));
