import type { ThemeId } from '@/core/document/documentSchema';
import { getBounds, type Size } from '@/core/surface/geometry';
import { fitViewport, type Viewport } from '@/core/surface/viewport';
import { palette } from '@/theme/tokens';
import type { Painter } from './Painter';
import { drawTexture } from './textures';

/** The width of each wooden side panel of the Retro theme, including its gap to the scene. */
const SIDE_PANEL_WIDTH = 14;
const SIDE_PANEL_GAP = 3;

export const BACKGROUND_COLORS: Record<ThemeId, string> = {
  default: palette.surfaceBase,
  minimal: '#000000',
  modern: '#0B0B12',
  retro: '#131110',
};

/** Like `fitViewport`, with a margin for what the theme draws beside the scene. */
export function fitThemedViewport(scene: Size, view: Size, themeId: ThemeId, margin = 0): Viewport {
  const sideWidth = themeId === 'retro' ? SIDE_PANEL_WIDTH : 0;
  const outerSize = { width: scene.width + 2 * sideWidth, height: scene.height };
  const viewport = fitViewport(outerSize, view, margin);
  return { ...viewport, offsetX: viewport.offsetX + sideWidth * viewport.scale };
}

function drawSidePanels(painter: Painter, { width, height }: Size): void {
  for (const x of [-SIDE_PANEL_WIDTH, width + SIDE_PANEL_GAP]) {
    const rect = { x, y: 0, width: SIDE_PANEL_WIDTH - SIDE_PANEL_GAP, height };
    painter.drawClipped(rect, 4, () => {
      drawTexture(painter, 'wood', rect);
      painter.fillRect(rect, {
        colors: ['#00000060', '#FF9A4A38', '#00000060'],
        from: rect,
        to: { x: x + rect.width, y: 0 },
      });
    });
  }
}

/** Fills the view with the theme's background, then runs `drawControls` in scene coordinates. */
export function drawOnBackdrop(
  painter: Painter,
  { scene, view, viewport }: { scene: Size; view: Size; viewport: Viewport },
  drawControls: () => void
): void {
  painter.fillRect(getBounds(view), BACKGROUND_COLORS[painter.themeId]);
  painter.drawAt({ x: viewport.offsetX, y: viewport.offsetY }, () =>
    painter.drawScaled(viewport.scale, () => {
      if (painter.themeId === 'retro') {
        painter.drawCached(`sidePanels ${scene.width} ${scene.height}`, (part) =>
          drawSidePanels(part, scene)
        );
      }
      drawControls();
    })
  );
}
