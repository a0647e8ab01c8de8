import type { ComponentType } from 'react';
import { AppState, Platform } from 'react-native';

import { App } from '@/App';
import { deviceStorage } from '@/services/storage/deviceStorage';
import { getAppStores } from '@/stores/appStores';
import { addPreviewStyles } from './addPreviewStyles';
import { createDevServices, devOptionsSchema } from './createDevServices';
import { forwardBrowserKeys } from './forwardBrowserKeys';
import { seedLibrary } from './seedLibrary';
import { simulateFontScale } from './simulateFontScale';
import { suppressSurfaceClicks } from './suppressSurfaceClicks';
import { openThumbnailCache } from './thumbnailCache';

export async function createDevRoot(): Promise<ComponentType> {
  if (Platform.OS === 'web') {
    addPreviewStyles();
    suppressSurfaceClicks();
  }
  const query = new URLSearchParams(Platform.OS === 'web' ? globalThis.location.search : '');
  const options = devOptionsSchema.parse(Object.fromEntries(query));
  if (options.fontScale) simulateFontScale(options.fontScale);
  const services = createDevServices(
    options,
    options.storage === 'memory'
      ? {}
      : { storage: deviceStorage, thumbnails: await openThumbnailCache() }
  );
  if (Platform.OS === 'web') forwardBrowserKeys(services.keys);
  AppState.addEventListener('change', (state) => {
    services.windows.setAppFocused(state === 'active');
    services.windows.setAppActive(state !== 'background');
  });
  const initialState = await seedLibrary(services, options);
  Object.assign(globalThis, { devHarness: { ...services, stores: getAppStores(services) } });
  return function DevRoot() {
    return <App services={services} initialState={initialState} />;
  };
}
