import type { ControllerShortcut } from '@/core/document/links/shortcutCatalog';

/**
 * Android's widget is drawn by modules/app-integration from the published catalog, so it needs no
 * update from here. updateWidget.ios.tsx holds the iOS widget.
 */
export function updateWidget(_controllers: ControllerShortcut[]): void {}
