import { type ReactElement, useCallback } from 'react';

import type { Controller } from '@/core/document/documentSchema';
import { useAppContext } from '@/hooks/useAppContext';
import { renderPreviewPng } from '@/components/surface/SurfacePreview';
import { createDocumentPreview } from './createDocumentPreview';
import { type LoadPreviewUri, PreviewImage, toPngUri } from './PreviewImage';
import { enqueuePreview } from './previewQueue';

const THUMBNAIL_PIXELS = 560;

/** A picture of a saved controller's layout, drawn once per edit. It fills its parent. */
export function ControllerThumbnail({ controller }: { controller: Controller }): ReactElement {
  const { services, stores } = useAppContext();
  const { id, updatedAt, themeId } = controller;

  const loadUri = useCallback<LoadPreviewUri>(
    async (signal) => {
      const { images, clock } = services;
      async function drawThumbnail(): Promise<string> {
        const document = await stores.library.getState().readDocument(id, 'preview');
        const preview = createDocumentPreview(
          document,
          stores.settings.getState().settings.middleC
        );
        const options = { themeId, longSidePixels: THUMBNAIL_PIXELS, images };
        const png = await renderPreviewPng(preview, options);
        // On a full disk the picture is still shown, and drawn again next time.
        return images.writeThumbnail(id, updatedAt, png).catch(() => toPngUri(png));
      }
      const cachedUri = await images.findThumbnail(id, updatedAt);
      return cachedUri ?? enqueuePreview(clock, signal, drawThumbnail);
    },
    [services, stores, id, updatedAt, themeId]
  );

  return <PreviewImage loadUri={loadUri} />;
}
