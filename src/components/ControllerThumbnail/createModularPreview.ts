import type { ControllerDocument, ControllerPage } from '@/core/document/documentSchema';
import { LAYOUT_UNIT } from '@/core/common/limits';
import type { MiddleC } from '@/core/protocols/midi/noteNames';
import { palette } from '@/theme/tokens';
import { drawControlVisual } from '@/components/surface/drawing/drawControlVisual';
import { createScenePreview, type SurfacePreview } from '@/components/surface/SurfacePreview';
import { getModuleFrame } from '@/core/controllers/modular/scene/moduleFrame';
import {
  createModuleFinder,
  createRestingVisual,
  type FindModule,
} from '@/core/moduleKinds/moduleVisual';
import { composePage } from '@/core/document/layout/composePage';

const EMPTY_PAGE_PREVIEW: SurfacePreview = {
  width: 240,
  height: 156,
  draw(painter) {
    painter.drawIcon('view-grid-plus-outline', { x: 120, y: 64 }, 36, palette.textTertiary);
    const style = { font: 'medium', size: 14, color: palette.textTertiary } as const;
    painter.drawText('No controls yet', { x: 0, y: 90, width: 240, height: 24 }, style);
  },
};

function createPagePreview(
  page: ControllerPage,
  middleC: MiddleC,
  findModule: FindModule
): SurfacePreview {
  const controls = page.modules.map((module) => ({
    frame: getModuleFrame(module),
    getVisual: () => createRestingVisual(module, middleC, findModule),
  }));
  const size = { width: page.width * LAYOUT_UNIT, height: page.height * LAYOUT_UNIT };
  return createScenePreview({ ...size, controls }, drawControlVisual);
}

/** Without `pageIndex`, shows the first page that has modules. */
export function createModularPreview(
  document: ControllerDocument,
  middleC: MiddleC,
  pageIndex = document.pages.findIndex((page) => page.modules.length > 0)
): SurfacePreview {
  const ownPage = document.pages[pageIndex];
  const page = ownPage && composePage(document.pages, ownPage);
  return page?.modules.length
    ? createPagePreview(page, middleC, createModuleFinder(document.pages))
    : EMPTY_PAGE_PREVIEW;
}
