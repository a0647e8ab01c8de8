import { type ReactElement, useCallback } from 'react';

import type { ControllerDocument } from '@/core/document/documentSchema';
import { useAppContext, useAppStore } from '@/hooks/useAppContext';
import { renderPreviewPng } from '@/components/surface/SurfacePreview';
import { createDocumentPreview } from './createDocumentPreview';
import { type LoadPreviewUri, PreviewImage, toPngUri } from './PreviewImage';
import { enqueuePreview } from './previewQueue';

const PREVIEW_PIXELS = 900;

export interface DocumentPreviewProps {
  /** Memoize it: a different object is drawn again. */
  document: ControllerDocument;
  pageIndex?: number;
  /** Resolves to base64, for images that are not stored yet. Memoize it too. */
  readImage?: (imageUri: string, signal: AbortSignal) => Promise<string | undefined>;
}

/** A picture of a document that need not be saved. It fills its parent. */
export function DocumentPreview({
  document,
  pageIndex,
  readImage: readUnstoredImage,
}: DocumentPreviewProps): ReactElement {
  const { services } = useAppContext();
  const middleC = useAppStore('settings', (state) => state.settings.middleC);

  const loadUri = useCallback<LoadPreviewUri>(
    (signal) => {
      const readImage = async (imageUri: string): Promise<string | undefined> =>
        (await readUnstoredImage?.(imageUri, signal)) ?? services.images.readImage(imageUri);
      const drawPreview = (): Promise<string> =>
        renderPreviewPng(createDocumentPreview(document, middleC, pageIndex), {
          themeId: document.controller.themeId,
          longSidePixels: PREVIEW_PIXELS,
          images: { readImage },
        }).then(toPngUri);
      return enqueuePreview(services.clock, signal, drawPreview);
    },
    [services, document, middleC, pageIndex, readUnstoredImage]
  );

  return <PreviewImage loadUri={loadUri} />;
}
