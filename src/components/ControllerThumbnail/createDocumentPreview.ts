import { CONTROLLER_TYPE_VIEWS } from '@/components/controllerTypeViews';
import type { SurfacePreview } from '@/components/surface/SurfacePreview';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { MiddleC } from '@/core/protocols/midi/noteNames';

export function createDocumentPreview(
  document: ControllerDocument,
  middleC: MiddleC,
  pageIndex?: number
): SurfacePreview {
  return CONTROLLER_TYPE_VIEWS[document.controller.type].createPreview(
    document,
    middleC,
    pageIndex
  );
}
