import type { ViewStyle } from 'react-native';

import { fitThemedViewport } from '@/components/surface/drawing/backdrop';
import type { ThemeId } from '@/core/document/documentSchema';
import type { Rect, Size } from '@/core/surface/geometry';
import { toViewRect, type Viewport } from '@/core/surface/viewport';

/** A theme with side panels scales the scene down; a taller scene still fills the height. */
export function getSceneSize(viewSize: Size, themeId: ThemeId): Size {
  const { scale } = fitThemedViewport(viewSize, viewSize, themeId);
  return { width: viewSize.width, height: viewSize.height / scale };
}

/** Puts a view over `area` of the scene. */
export function getOverlayStyle(viewport: Viewport, area: Rect): ViewStyle {
  const { x, y, width, height } = toViewRect(viewport, area);
  return { position: 'absolute', zIndex: 1, left: x, top: y, width, minHeight: height };
}
